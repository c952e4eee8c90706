import { tone } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { isConflict } from '@/services/outbox';
import { AskFirst } from '../AskFirst';
import { TextButton } from '../Button';
import { Line } from '../Flow';
import { Panel } from '../Panel';
import { Text } from '../Text';

export function Discard({ onConfirm }) {
  return (
    <AskFirst
      snug
      title="Discard"
      question="Discard what wasn’t sent?"
      warning="It exists only on this phone, so it will be lost."
      onConfirm={onConfirm}
    />
  );
}

/** Why the server refused a queued item, and what can be done with it. Nothing for any other item. */
export function Refused({ item, onEdit, onDiscarded }) {
  const { outbox } = useServices();
  if (!item?.refusal) return null;

  function discard() {
    if (item.action === 'create') onDiscarded?.();
    outbox.discard(item);
  }
  return (
    <Panel tone="red" edged>
      <Text kind="label" color={tone.red.text}>
        {item.refusal.message}
      </Text>
      <Line wraps gap="xl">
        {onEdit && <TextButton snug title="Edit and resend" onPress={onEdit} />}
        {!isConflict(item) && (
          <TextButton snug title="Retry" onPress={() => outbox.retry(item).then(outbox.flush)} />
        )}
        <Discard onConfirm={discard} />
      </Line>
    </Panel>
  );
}
