import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { color } from '@/constants/theme';

/** The soft shape behind a tab's title. */
export function PageBlob({ style }) {
  return (
    <View aria-hidden style={[styles.page, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="none">
        <Path d="M0 0H390V118C338 182 262 150 198 198 140 244 66 286 0 232Z" fill={color.blob} />
      </Svg>
    </View>
  );
}

const SHADES = { plum: color.deepPlum, purple: color.link };
const [ABOVE_SEAM, BELOW_SEAM] = [160, 64];

/** The darker shape in a header's corner. The title bar and the tabs under it each show a `half`. */
export function CornerBlob({ tint, half, fold }) {
  return (
    <Animated.View
      aria-hidden
      style={[styles.corner, styles[half], fold && { opacity: fold.between(1, 0) }]}
    >
      <Svg width={190} height={ABOVE_SEAM + BELOW_SEAM}>
        <Path
          d="M120 0C116 56 22 70 12 122 5 160 48 164 82 178 122 194 142 234 190 214V0Z"
          fill={SHADES[tint]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, height: 260, pointerEvents: 'none' },
  corner: { position: 'absolute', right: 0, pointerEvents: 'none' },
  upper: { bottom: -BELOW_SEAM },
  lower: { top: -ABOVE_SEAM },
});
