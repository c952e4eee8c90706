import { dotted } from '@transom/domain/text';
import { TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Line } from '@/components/Flow';
import { Refused } from '@/components/outbox/Refused';
import { UnsentTag } from '@/components/outbox/UnsentTag';
import { Page } from '@/components/pages/Page';
import { Blank } from '@/components/states/Blank';
import { Text } from '@/components/Text';
import { useQueuedItems } from '@/hooks/useOutbox';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { capitalized } from '@/utils/words';

// These are shown on the screen of the record they belong to.
const PARTS = ['comment', 'response', 'photo'];
const ACTION_WORDS = { create: 'New', edit: 'Edited', remove: 'Removed' };

const excerpt = ({ title, body, request, text, studentName, type, classroomName }) =>
  title || body || request || text || dotted(studentName, type, classroomName);

export function UnsentScreen({ navigation }) {
  const items = useQueuedItems();
  const { when } = useSchoolClock();
  const open = ({ kind, recordId, parentId, body }) =>
    PARTS.includes(kind)
      ? navigation.navigate(capitalized(body.parentType ?? 'observation'), { id: parentId })
      : navigation.navigate(capitalized(kind), { id: recordId });

  return (
    <Page title="Unsent work" subtitle="Kept on this phone until the server has it">
      {items.map((item) => (
        <Card
          key={item.key}
          title={`${ACTION_WORDS[item.action]} ${item.kind}`}
          aside={<UnsentTag item={item} />}
        >
          <Text numberOfLines={3}>{excerpt(item.preview)}</Text>
          <Refused item={item} />
          <Line spread>
            <Text kind="small">{capitalized(when(item.key))}</Text>
            <TextButton snug title="Open" icon="chevron-forward" onPress={() => open(item)} />
          </Line>
        </Card>
      ))}
      {items.length === 0 && (
        <Blank
          icon="cloud-done"
          title="Everything is sent"
          text="What you write without a connection waits here, and is sent by itself."
        />
      )}
    </Page>
  );
}
