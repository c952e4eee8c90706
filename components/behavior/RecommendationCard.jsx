import { useSchoolClock } from '@/hooks/useSchoolClock';
import { Card } from '../Card';
import { Stack } from '../Flow';
import { HistoryRow } from '../HistoryRow';
import { Fact, Panel } from '../Panel';
import { Subheading } from '../Subheading';
import { Tag, Tags } from '../Tag';
import { Text } from '../Text';

export function RecommendationCard({ recommendation }) {
  const { day } = useSchoolClock();
  const {
    coachName,
    sharedAt,
    primaryFunctions,
    secondaryFields,
    preferredReinforcer,
    strengths,
    areasOfFocus,
    interventionsAttempted,
  } = recommendation;
  return (
    <Card title="Recommendation" aside={`${coachName} · ${day(sharedAt)}`}>
      {primaryFunctions.length > 0 && (
        <Stack gap="xs">
          <Text kind="small">Primary functions</Text>
          <Tags>
            {primaryFunctions.map((text) => (
              <Tag key={text} text={text} />
            ))}
          </Tags>
        </Stack>
      )}
      {Object.entries(secondaryFields).map(([label, text]) => (
        <Fact key={label} label={label} text={text} />
      ))}
      {preferredReinforcer ? (
        <Panel tone="highlight" edged>
          <Fact label="Preferred reinforcer" text={preferredReinforcer} />
        </Panel>
      ) : null}
      <Subheading title="Student summary" />
      <Fact label="Strengths" text={strengths || 'Not given'} />
      <Fact label="Areas of focus" text={areasOfFocus || 'Not given'} />
      <Fact label="Interventions attempted" text={interventionsAttempted || 'Not given'} />
      <HistoryRow of="recommendation" record={recommendation} />
    </Card>
  );
}
