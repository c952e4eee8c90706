import { Fragment } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { Card } from '../Card';
import { Row } from '../Row';
import { Sheet } from '../sheets/Sheet';
import { Subheading } from '../Subheading';
import { BrainScores, LatestScores } from './ScoreCards';

const GROUPS = [
  ['Executive function', 'ef'],
  ['Skills', 'skills'],
  ['Intelligence areas', 'areas'],
];

const yearSheet = (scores) => (
  <Sheet title={scores.year}>
    <Subheading title="Brain score" />
    <BrainScores periods={scores.periods} />
    {GROUPS.filter(([, group]) => scores[group].length > 0).map(([title, group]) => (
      <Fragment key={group}>
        <Subheading title={title} />
        <LatestScores scores={scores[group]} />
      </Fragment>
    ))}
  </Sheet>
);

export function EarlierYearsCard({ years }) {
  const [sheet, open] = useSheet();
  return (
    <Card title="Earlier years">
      {years.map((scores) => (
        <Row
          key={scores.year}
          icon="archive-outline"
          title={scores.year}
          onPress={() => open(yearSheet(scores))}
        />
      ))}
      {sheet}
    </Card>
  );
}
