import { Pressable, StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '@/constants/theme';
import { singleTap } from '@/utils/singleTap';

/** Anything that can be pressed. Without `onPress` it is a plain view. */
export function Tap({ onPress, label, style, ...props }) {
  if (!onPress) return <View style={style} {...props} />;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={singleTap(onPress)}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  hovered: { opacity: 0.94 },
  pressed: { opacity: 0.65 },
});
