import { BAND_LABELS } from '@transom/domain/figures';
import { dotted } from '@transom/domain/text';
import { Card } from '../Card';
import { Stack } from '../Flow';
import { Foldout } from '../Foldout';
import { Steps } from '../Steps';
import { Text } from '../Text';

export function ActivitiesCard({ activities }) {
  return (
    <Card title="This week’s activities">
      <Stack>
        {activities.map(({ title, topic, band, minutes, steps, source }) => (
          <Foldout
            key={title}
            tone={band}
            title={title}
            subtitle={dotted(`${topic}, ${BAND_LABELS[band]}`, minutes && `${minutes} min`)}
          >
            <Steps steps={steps} />
            <Text kind="small">{source}</Text>
          </Foldout>
        ))}
        {activities.length === 0 && (
          <Text kind="quiet">
            Activities are chosen from EF scores, and this child has none yet.
          </Text>
        )}
      </Stack>
    </Card>
  );
}
