import { View } from 'react-native';

/** Draws rounded rectangles as views. */
export function PlainShapes({ shapes }) {
  return shapes.map(({ x, y, width, height, r, color }, index) => (
    <View
      key={index}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        width,
        height,
        borderRadius: r,
        backgroundColor: color,
      }}
    />
  ));
}
