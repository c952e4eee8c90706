import { LoadSkiaWeb, WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import engine from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { Boundary } from '../states/Boundary';
import { PlainShapes } from './PlainShapes';

const ENGINE = { locateFile: () => Asset.fromModule(engine).uri };
const loadCanvas = () => import('./SkiaCanvas');

let webGl;
const hasWebGl = () => (webGl ??= Boolean(document.createElement('canvas').getContext('webgl2')));

/** Fetches Skia ahead of the first chart. If that fails, charts keep their plain drawing. */
export function warmCharts() {
  if (hasWebGl())
    LoadSkiaWeb(ENGINE)
      .then(loadCanvas)
      .catch(() => {});
}

/** The same shapes are drawn as views until Skia arrives, and wherever it can't run. */
export function SkiaShapes(props) {
  const plain = <PlainShapes {...props} />;
  if (!hasWebGl()) return plain;
  return (
    <Boundary fallback={() => plain}>
      <WithSkiaWeb
        opts={ENGINE}
        getComponent={loadCanvas}
        componentProps={props}
        fallback={plain}
      />
    </Boundary>
  );
}
