import { isGiven, showScore } from '@transom/domain/figures';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polygon, Polyline } from 'react-native-svg';
import { color, space } from '@/constants/theme';
import { useWidth } from '@/hooks/useWidth';
import { Line, Stack } from '../Flow';
import { Text } from '../Text';

const HEIGHT = 100;
const HEADROOM = 28;
const AXIS_WIDTH = 24;
const LEAST_PER_PERIOD = 58;
// A year with more periods than fit a phone shows only those that have a score.
const PERIODS_THAT_FIT = 4;

/** Whole tens around the scores, and at least 20 apart, so that a small change looks small. */
function axisFor(scores) {
  const low = Math.max(0, Math.min(80, Math.floor((Math.min(...scores) - 4) / 10) * 10));
  return [low, Math.min(100, Math.max(low + 20, Math.ceil(Math.max(...scores) / 10) * 10))];
}

/** A score across periods. Each point is `{ name, note, score, gap }`, where `gap` says why it has no score. */
export function ScoreLine({ label, points: all }) {
  const points = all.filter(({ score }) => all.length <= PERIODS_THAT_FIT || isGiven(score));
  const [width, onLayout] = useWidth();
  const [low, high] = axisFor(points.map(({ score }) => score).filter(isGiven));
  const yOf = (score) => HEIGHT - ((score - low) / (high - low)) * (HEIGHT - HEADROOM);
  const dots = points.flatMap(({ score }, index) =>
    isGiven(score) ? [[(width * (index + 0.5)) / points.length, yOf(score)]] : [],
  );
  const inWords = points.map(
    ({ name, score, gap }) => `${name} ${isGiven(score) ? showScore(score) : gap}`,
  );

  return (
    <View style={styles.chart}>
      {[low, high].map((score) => (
        <Text
          key={score}
          aria-hidden
          kind="tiny"
          allowFontScaling={false}
          style={[styles.axis, { top: yOf(score) - 8 }]}
        >
          {score}
        </Text>
      ))}
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={{ width: '100%', minWidth: points.length * LEAST_PER_PERIOD }}
      >
        <Stack gap="xs" fills accessible role="img" aria-label={`${label}: ${inWords.join(', ')}`}>
          <View onLayout={onLayout} style={styles.plot}>
            <Svg aria-hidden width={width} height={HEIGHT + 8} style={styles.drawing}>
              <Path d={`M0 ${HEADROOM}H${width}`} stroke={color.page} strokeDasharray="3 4" />
              <Polygon
                points={`${dots[0][0]},${HEIGHT} ${dots.join(' ')} ${dots[dots.length - 1][0]},${HEIGHT}`}
                fill={color.purpleTint}
              />
              <Path d={`M0 ${HEIGHT}H${width}`} stroke={color.page} />
              <Polyline
                points={dots.join(' ')}
                fill="none"
                stroke={color.purple}
                strokeWidth={3}
                strokeLinejoin="round"
              />
              {dots.map(([x, y], index) => (
                <Circle key={index} cx={x} cy={y} r={6} fill={color.purple} />
              ))}
            </Svg>
            {points.map(({ name, score, gap }) => (
              <View
                key={name}
                style={[
                  styles.column,
                  { paddingBottom: isGiven(score) ? HEIGHT - yOf(score) + 7 : space.xs },
                ]}
              >
                <Text
                  kind={isGiven(score) ? 'strong' : 'tiny'}
                  centered
                  maxFontSizeMultiplier={1.2}
                  style={styles.whole}
                >
                  {isGiven(score) ? showScore(score) : gap}
                </Text>
              </View>
            ))}
          </View>
          <Line gap="none" top>
            {points.map(({ name, note }) => (
              <Text key={name} kind="small" centered fills maxFontSizeMultiplier={1.2}>
                {name}
                {note && <Text kind="tiny">{`\n${note}`}</Text>}
              </Text>
            ))}
          </Line>
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: AXIS_WIDTH },
  axis: { position: 'absolute', left: 0 },
  plot: { flexDirection: 'row', height: HEIGHT },
  drawing: { position: 'absolute' },
  column: { flex: 1, justifyContent: 'flex-end' },
  whole: { flexShrink: 0 },
});
