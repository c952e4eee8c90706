import { isGiven, showChangeBetween, showScore } from '@transom/domain/figures';
import {
  growthHeadline,
  growthOutlook,
  growthPoints,
  NO_GROWTH_TITLES,
} from '@transom/domain/profile/wording';
import { countedChildren } from '@transom/domain/text';
import { StyleSheet } from 'react-native';
import { color, DIRECTION_TONE, growthTone, space, tone } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';
import { SmallDoorway } from '../art/SmallDoorway';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { ScoreLine } from '../charts/ScoreLine';
import { Line, Stack } from '../Flow';
import { ChildrenSheet } from '../sheets/ChildrenSheet';
import { Headcount, Tag, Tags } from '../Tag';
import { Text } from '../Text';
import { CountingSheet } from './CountingSheet';
import { PeriodChoice } from './PeriodChoice';

function Headline({ growth }) {
  const { figure, caption, caution } = growthHeadline(growth);
  return (
    <Line wraps style={styles.headline}>
      <Text kind="title" color={tone[growthTone(growth.points)].text}>
        {figure}
      </Text>
      <Text kind="small">{caption}</Text>
      {caution && <Tag tone="amber" text={caution} />}
    </Line>
  );
}

function movers({ growth, children }, direction) {
  const rows = growth.moves
    .filter((move) => move.direction === direction)
    .sort((a, b) => Math.abs(b.to - b.from) - Math.abs(a.to - a.from))
    .map(({ id, from, to }) => ({
      child: children.find((child) => child.id === id),
      score: to,
      note: `${showScore(from)} to ${showScore(to)} · ${showChangeBetween(from, to)}`,
    }));
  return {
    title: `${countedChildren(rows.length)} ${direction}`,
    subtitle: `Brain score, ${growth.from.name} to ${growth.to.name}`,
    rows,
  };
}

export function GrowthCard({ profile, onChoosePeriods, ref }) {
  const { growth, growthState, line } = profile;
  const [sheet, open] = useSheet();
  const unassessed = growthState === 'unassessed';
  return (
    <Card
      ref={ref}
      title="Growth"
      aside={<PeriodChoice profile={profile} onChoose={onChoosePeriods} />}
    >
      {growth ? (
        <Headline growth={growth} />
      ) : (
        <Stack gap="xs">
          {unassessed && <SmallDoorway icon="trending-up" />}
          <Text kind="heading" color={color.link} centered={unassessed}>
            {NO_GROWTH_TITLES[growthState]}
          </Text>
          <Text kind="quiet" centered={unassessed}>
            {growthOutlook(profile)}
          </Text>
        </Stack>
      )}
      {line.some(({ mean }) => isGiven(mean)) && (
        <ScoreLine label="Mean brain score" points={growthPoints(profile)} />
      )}
      <Line wraps spread gap="none" style={styles.foot}>
        <Tags>
          {growth &&
            Object.entries(DIRECTION_TONE).map(([direction, shade]) => (
              <Headcount
                key={direction}
                tone={shade}
                count={growth[direction]}
                words={direction}
                onPress={() => open(<ChildrenSheet {...movers(profile, direction)} />)}
              />
            ))}
        </Tags>
        <TextButton
          title="How it’s counted"
          onPress={() => open(<CountingSheet profile={profile} />)}
        />
      </Line>
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { rowGap: 0, marginVertical: -space.xs },
  foot: { marginVertical: -space.sm },
});
