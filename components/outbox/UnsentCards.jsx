import { useNavigation } from '@react-navigation/native';
import { dotted } from '@transom/domain/text';
import { useServices } from '@/contexts/ServicesContext';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { capitalized } from '@/utils/words';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { Line } from '../Flow';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Discard, Refused } from './Refused';
import { UnsentTag } from './UnsentTag';

// These are shown on the screen of the record they belong to.
const PARTS = ['comment', 'response', 'photo'];
const ACTION_WORDS = { create: 'New', edit: 'Edited', remove: 'Removed' };
/** How each form is told what a new record is about. */
const SUBJECT_PARAM = {
  note: 'about',
  incident: 'studentId',
  request: 'studentId',
  walkthrough: 'classroomId',
  observation: 'classroomId',
};

const parentScreen = ({ parentType = 'observation', parentId }) => [
  capitalized(parentType),
  { id: parentId },
];

function draftScreen({ kind, subject, values }) {
  if (PARTS.includes(kind)) return parentScreen(values);
  if (kind === 'decline') return ['Request', { id: subject }];
  const param = values.version ? 'id' : SUBJECT_PARAM[kind];
  return [`${capitalized(kind)}Form`, subject === 'new' ? {} : { [param]: subject }];
}

function WorkCard({ content, screen, onDiscard, children, ...card }) {
  const navigation = useNavigation();
  const { title, body, request, text, reason, studentName, type, classroomName } = content;
  const excerpt =
    title || body || request || text || reason || dotted(studentName, type, classroomName);
  return (
    <Card {...card}>
      {excerpt ? <Text numberOfLines={3}>{excerpt}</Text> : null}
      {children}
      <Line gap="xl">
        <TextButton
          snug
          title="Open"
          icon="chevron-forward"
          onPress={() => navigation.navigate(...screen)}
        />
        {onDiscard && <Discard onConfirm={onDiscard} />}
      </Line>
    </Card>
  );
}

export function QueuedCard({ item }) {
  const { outbox } = useServices();
  const { when } = useSchoolClock();
  const { kind, action, recordId, parentId, body, preview, refusal } = item;
  return (
    <WorkCard
      title={`${ACTION_WORDS[action]} ${kind}`}
      aside={<UnsentTag item={item} />}
      content={preview}
      screen={
        PARTS.includes(kind)
          ? parentScreen({ ...body, parentId })
          : [capitalized(kind), { id: recordId }]
      }
      onDiscard={!refusal && (() => outbox.discard(item))}
    >
      <Text kind="small">{capitalized(when(item.key))}</Text>
      <Refused item={item} />
    </WorkCard>
  );
}

export function DraftCard({ draft }) {
  const { drafts } = useServices();
  return (
    <WorkCard
      title={draft.kind === 'decline' ? 'Reason for declining' : capitalized(draft.kind)}
      aside={<Tag icon="pencil" text="Draft" />}
      content={draft.values}
      screen={draftScreen(draft)}
      onDiscard={() => drafts.remove(draft.key)}
    />
  );
}
