import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense } from 'react';
import { Boundary } from '../states/Boundary';
import { PlainShapes } from './PlainShapes';

async function loadCanvas() {
  const { loadSkiaEngine } = await import('./skiaEngine.web');
  await loadSkiaEngine();
  return import('./SkiaCanvas');
}
const SkiaCanvas = lazy(() => loadCanvas().catch(() => ({ default: PlainShapes })));

let webGl;
const hasWebGl = () => (webGl ??= Boolean(document.createElement('canvas').getContext('webgl2')));

/** Fetches Skia ahead of the first chart. If that fails, charts keep their plain drawing. */
export function warmCharts() {
  if (hasWebGl()) loadCanvas().catch(() => {});
}

/** The same shapes are drawn as views until Skia arrives, and wherever it can't run. */
export function SkiaShapes(props) {
  const plain = <PlainShapes {...props} />;
  // A screen out of sight has no size, and Skia throws on drawing to nothing.
  if (!useIsFocused() || !hasWebGl()) return plain;
  return (
    <Boundary fallback={() => plain}>
      <Suspense fallback={plain}>
        <SkiaCanvas {...props} />
      </Suspense>
    </Boundary>
  );
}
