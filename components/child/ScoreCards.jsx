import { isGiven, showAge, showChangeBetween, showScore } from '@transom/domain/figures';
import { ASSESSMENT_STATUS } from '@/constants/labels';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { showDate } from '@/utils/dates';
import { brainScoreTone } from '@/utils/tones';
import { Card } from '../Card';
import { ScoreBars } from '../charts/ScoreBars';
import { ScoreLine } from '../charts/ScoreLine';
import { Text } from '../Text';
import { Tile, Tiles } from '../Tile';

export function ScoreTiles({ student: { brainScore, neuroAge }, onPress, children }) {
  return (
    <Tiles>
      <Tile
        figure={isGiven(brainScore) ? showScore(brainScore) : 'No'}
        caption="brain score"
        tone={brainScoreTone(brainScore)}
        onPress={onPress}
      />
      {isGiven(neuroAge) && (
        <Tile figure={showAge(neuroAge)} caption="neuro age" onPress={onPress} />
      )}
      {children}
    </Tiles>
  );
}

export function BrainScores({ periods }) {
  const { today } = useSchoolClock();
  const points = periods.map(({ name, brainScore, start, status }) => ({
    name,
    score: brainScore,
    gap:
      start > today
        ? `Opens ${showDate(start)}`
        : status === 'validated'
          ? 'No score'
          : ASSESSMENT_STATUS[status].label,
  }));
  if (points.some(({ score }) => isGiven(score)))
    return <ScoreLine label="Brain score" points={points} />;
  return (
    <Text kind="quiet">
      {['No validated brain score yet.', ...points.map(({ name, gap }) => `${name}: ${gap}`)].join(
        '\n',
      )}
    </Text>
  );
}

export function BrainScoreCard({ profile: { student, periods }, ref }) {
  const { neuroAge, ageWhenAssessed } = student;
  return (
    <Card ref={ref} title="Brain score" aside="By period">
      <BrainScores periods={periods} />
      {isGiven(neuroAge) && isGiven(ageWhenAssessed) && (
        <Tiles>
          <Tile figure={showAge(neuroAge)} caption="neurocognitive age" />
          <Tile tone="plain" figure={showAge(ageWhenAssessed)} caption="actual age when assessed" />
        </Tiles>
      )}
    </Card>
  );
}

const periodsOf = (scores) => [...new Set(scores.map(({ period }) => period))];

/** A child's latest scores. Where they come from different periods, each names its own. */
export function LatestScores({ scores }) {
  const mixed = periodsOf(scores).length > 1;
  const bars = scores.map(({ name, value, previous, period }) => ({
    name: mixed ? `${name} (${period})` : name,
    value,
    change: isGiven(previous) ? showChangeBetween(previous, value) : null,
  }));
  return <ScoreBars bars={bars} />;
}

export function ScoreCard({ title, scores }) {
  const periods = periodsOf(scores);
  return (
    <Card title={title} aside={periods.length === 1 && periods[0]}>
      {scores.length ? <LatestScores scores={scores} /> : <Text kind="quiet">No scores yet.</Text>}
    </Card>
  );
}
