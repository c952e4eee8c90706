import { StyleSheet, View } from 'react-native';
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

/** The darker shape in the corner of a page's header. */
export function CornerBlob({ fill }) {
  return (
    <Svg aria-hidden width={170} height={62} viewBox="0 0 170 62" style={styles.corner}>
      <Path d="M6 0C0 22 22 30 48 30 84 30 88 62 124 62 148 62 164 52 170 40V0Z" fill={fill} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, height: 260, pointerEvents: 'none' },
  corner: { position: 'absolute', top: 0, right: 0 },
});
