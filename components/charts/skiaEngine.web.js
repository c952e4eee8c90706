// Apart from the charts, so that the engine's loader stays out of the entry script.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import engine from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

export const loadSkiaEngine = () => LoadSkiaWeb({ locateFile: () => Asset.fromModule(engine).uri });
