import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { color, space } from '@/constants/theme';
import { useWidth } from '@/hooks/useWidth';
import { showDate } from '@/utils/dates';
import { Line, Stack } from '../Flow';
import { Text } from '../Text';
import { SkiaShapes } from './SkiaShapes';

const HEIGHT = 108;
const TALLEST = 84;
const EMPTY_WEEK = 3;
// So that a single incident doesn't tower.
const SMALLEST_SCALE = 4;

/** A count for each week, as `{ weekOf, count }`. */
export function WeeklyBars({ label, weeks }) {
  const [width, onLayout] = useWidth();
  const scale = Math.max(SMALLEST_SCALE, ...weeks.map(({ count }) => count));
  const slot = width / weeks.length;
  const shapes = weeks.map(({ count }, index) => {
    const height = Math.max(EMPTY_WEEK, (TALLEST * count) / scale);
    return {
      x: slot * index + space.xs,
      y: HEIGHT - height,
      width: slot - space.sm,
      height,
      r: 6,
      color: count ? color.purple : color.page,
    };
  });
  const inWords = weeks.map(({ weekOf, count }) => `${count} in the week of ${showDate(weekOf)}`);

  return (
    <Stack gap="xs" accessible role="img" aria-label={`${label}: ${inWords.join(', ')}`}>
      <View onLayout={onLayout} style={styles.plot}>
        <View style={styles.drawing}>
          {width > 0 && <SkiaShapes shapes={shapes} width={width} height={HEIGHT} />}
        </View>
        {weeks.map(({ weekOf, count }, index) => (
          <Text
            key={weekOf}
            kind="smallLabel"
            centered
            fills
            maxFontSizeMultiplier={1.2}
            style={{ marginBottom: shapes[index].height + 2 }}
          >
            {count}
          </Text>
        ))}
      </View>
      <Line gap="none">
        {weeks.map(({ weekOf }) => (
          <Text key={weekOf} kind="tiny" centered fills allowFontScaling={false}>
            {moment.utc(weekOf).format('MMM[\n]D')}
          </Text>
        ))}
      </Line>
      <Text kind="small" centered>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', alignItems: 'flex-end', height: HEIGHT },
  drawing: { position: 'absolute', inset: 0 },
});
