import { messageProblems } from '@transom/domain/forms';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { useDraft } from '@/hooks/useDraft';
import { useQueue, useUnsent } from '@/hooks/useOutbox';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { layOver } from '@/services/unsent';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Card } from './Card';
import { Line, Stack } from './Flow';
import { Field } from './forms/Field';
import { Refused } from './outbox/Refused';
import { UnsentTag } from './outbox/UnsentTag';
import { Panel } from './Panel';
import { Text } from './Text';

const WORDS = {
  comment: {
    title: 'Comments',
    none: 'No comments yet. Coaches and principals can discuss it here.',
    label: 'Write a reply',
    first: 'Write a comment',
  },
  response: {
    title: 'Responses',
    none: 'No responses yet. What was seen in the room goes here.',
    label: 'Add a response',
    first: 'Add a response',
  },
};

function Message({ message: { authorName, at, text, unsent }, onEdit }) {
  const { when } = useSchoolClock();
  return (
    <Line top>
      <Avatar name={authorName} />
      <Stack fills>
        <Panel>
          <Line wraps spread gap="none">
            <Text kind="smallLabel">
              {authorName} <Text kind="small">· {when(at)}</Text>
            </Text>
            <UnsentTag item={unsent} />
          </Line>
          <Text selectable>{text}</Text>
        </Panel>
        <Refused item={unsent} onEdit={onEdit} />
      </Stack>
    </Line>
  );
}

/** A record's comments or responses, oldest first, and the box for writing one. */
export function Thread({ kind, parentType, parentId, messages: stored = [], readOnly }) {
  const { outbox } = useServices();
  const { name } = useViewer();
  const queue = useQueue(kind);
  const draft = useDraft(
    `${kind}/${parentId}`,
    { parentType, parentId, text: '' },
    messageProblems,
  );
  const { known, added } = layOver(
    stored,
    useUnsent(kind).filter((message) => message.parentId === parentId),
  );
  const messages = [...known, ...added];
  const words = WORDS[kind];
  const label = messages.length ? words.label : words.first;

  function send(values) {
    const body = { ...values, at: new Date().toISOString() };
    return queue({ body, parentId, shown: { authorName: name } }, { draft });
  }
  async function takeBack({ text, unsent }) {
    await draft.change((values) => ({ text: `${values.text}\n${text}`.trim() }));
    await outbox.discard(unsent);
  }
  return (
    <Card title={words.title}>
      {messages.map((message) => (
        <Message key={message.id} message={message} onEdit={() => takeBack(message)} />
      ))}
      {messages.length === 0 && <Text kind="quiet">{words.none}</Text>}
      {!readOnly && (
        <Line top>
          <Stack fills>
            <Field
              unlabelled
              label={label}
              placeholder={label}
              lines={1}
              {...draft.field('text')}
            />
          </Stack>
          <Button
            title="Send"
            label={`Send ${kind}`}
            busy={draft.busy}
            onPress={() => draft.submit(send)}
          />
        </Line>
      )}
    </Card>
  );
}
