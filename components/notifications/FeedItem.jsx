import { useSchoolClock } from '@/hooks/useSchoolClock';
import { capitalized } from '@/utils/words';
import { IconCircle } from '../Avatar';
import { Card } from '../Card';
import { Line, Stack } from '../Flow';
import { Tag } from '../Tag';
import { Text } from '../Text';

const LOOKS = {
  request: { icon: 'hand-left', tone: 'amber' },
  reminder: { icon: 'alarm', tone: 'red' },
  approval: { icon: 'checkmark-circle', tone: 'green' },
  decline: { icon: 'close-circle', tone: 'plain' },
  enrollment: { icon: 'heart', tone: 'green' },
  visit: { icon: 'calendar' },
  recommendation: { icon: 'bulb', tone: 'amber' },
  absence: { icon: 'home', tone: 'plain' },
  validation: { icon: 'bar-chart', tone: 'green' },
  comment: { icon: 'chatbubble' },
  note: { icon: 'document-text' },
};

export function FeedItem({ notification: { kind, body, at, read }, onPress }) {
  const { when } = useSchoolClock();
  return (
    <Card onPress={onPress}>
      <Line gap="md">
        <IconCircle icon="notifications" {...LOOKS[kind]} />
        <Stack gap="none" fills>
          <Text kind={read ? 'body' : 'label'}>{body}</Text>
          <Line spread>
            <Text kind="small">{capitalized(when(at))}</Text>
            {!read && <Tag tone="amber" text="New" />}
          </Line>
        </Stack>
      </Line>
    </Card>
  );
}
