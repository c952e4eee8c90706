import { Canvas, RoundedRect } from '@shopify/react-native-skia';

export default function SkiaCanvas({ shapes, width, height }) {
  return (
    // A browser blanks its oldest canvas once 16 hold a context.
    <Canvas style={{ width, height }} colorSpace="srgb" __destroyWebGLContextAfterRender>
      {shapes.map((shape, index) => (
        <RoundedRect key={index} {...shape} />
      ))}
    </Canvas>
  );
}
