import { StyleSheet, View } from 'react-native';
import { color, radius, tone as tones } from '@/constants/theme';

/** A thin bar of `parts`, each `{ value, tone }`, out of `total`. Its figures stand beside it in words. */
export function Meter({ parts, total, track = color.row }) {
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: track }]}>
      {parts.map(({ value, tone }) => (
        <View
          key={tone}
          style={{
            width: `${total ? (100 * value) / total : 0}%`,
            backgroundColor: tones[tone].fill,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: radius.round, overflow: 'hidden' },
});
