import {
  AMBER_FROM,
  BAND_LABELS,
  bandOf,
  GREEN_FROM,
  showScore,
  sum,
} from '@transom/domain/figures';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space, tone } from '@/constants/theme';
import { useWidth } from '@/hooks/useWidth';
import { Line } from '../Flow';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { PlainShapes } from './PlainShapes';

const THICKNESS = 14;
const BELOW_BAR = space.sm;
const THRESHOLDS = [AMBER_FROM, GREEN_FROM];

function barShapes(value, y, width) {
  const track = { x: 0, y, width, height: THICKNESS, r: THICKNESS / 2, color: color.row };
  const at = (score) => (width * score) / 100;
  const marks = THRESHOLDS.map((score) => ({
    x: at(score),
    y: y - 2,
    width: 1,
    height: THICKNESS + 4,
    r: 0,
    color: color.outline,
  }));
  return [track, { ...track, width: at(value), color: tone[bandOf(value)].fill }, ...marks];
}

function Axis() {
  return (
    <Line spread aria-hidden>
      <Text kind="tiny">0</Text>
      {THRESHOLDS.map((score) => (
        <Text key={score} kind="tiny" centered style={[styles.tick, { left: `${score}%` }]}>
          {score}
        </Text>
      ))}
      <Text kind="tiny">100</Text>
    </Line>
  );
}

/**
 * Bars on a 0 to 100 axis in the band colors, each `{ name, value, change }`. The words are real
 * text, and `Drawing` paints the bars behind them once their rows are measured.
 */
export function ScoreBars({ bars, onPress, Drawing = PlainShapes }) {
  const [width, onLayout] = useWidth();
  const [rowHeights, setRowHeights] = useState({});
  const heights = bars.map(({ name }) => rowHeights[name]);
  const shapes = bars.flatMap(({ value }, index) =>
    barShapes(value, sum(heights.slice(0, index + 1)) - THICKNESS - BELOW_BAR, width),
  );
  const measure = (name, { height }) => setRowHeights((known) => ({ ...known, [name]: height }));

  return (
    <View onLayout={onLayout}>
      <View aria-hidden style={styles.drawing}>
        {width > 0 && heights.every((height) => height > 0) && (
          <Drawing shapes={shapes} width={width} height={sum(heights)} />
        )}
      </View>
      {bars.map((bar) => (
        <Tap
          key={bar.name}
          label={`${bar.name}: ${showScore(bar.value)}, in the band ${BAND_LABELS[bandOf(bar.value)]}${bar.change ? `, change ${bar.change}` : ''}`}
          onPress={onPress && (() => onPress(bar.name))}
          onLayout={({ nativeEvent }) => measure(bar.name, nativeEvent.layout)}
          style={styles.row}
        >
          <Text fills>{bar.name}</Text>
          {bar.change ? <Text kind="small">{bar.change}</Text> : null}
          <Text kind="strong" style={styles.value}>
            {showScore(bar.value)}
          </Text>
          {onPress && <Icon name="chevron-forward" size={14} color={color.outline} />}
        </Tap>
      ))}
      <Axis />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingBottom: THICKNESS + BELOW_BAR + 5,
  },
  value: { minWidth: 44, textAlign: 'right' },
  tick: { position: 'absolute', width: 40, marginLeft: -20 },
});
