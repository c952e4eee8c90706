import { declineProblems } from '@transom/domain/forms';
import { ROUTES } from '@/config/routes';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { Button } from '../Button';
import { Field, Problem } from '../forms/Field';
import { Sheet } from '../sheets/Sheet';

export function DeclineSheet({ request: { id, requesterName }, onClose }) {
  const draft = useDraft(`decline/${id}`, { reason: '' }, declineProblems);
  const decline = useAction({
    path: ROUTES.requests.one(id, 'decline'),
    done: 'Request declined.',
    inline: true,
    onDone() {
      onClose();
      draft.discard();
    },
  });
  return (
    <Sheet
      title="Decline this request?"
      subtitle={`${requesterName} will see your reason.`}
      onClose={onClose}
      footer={
        <Button
          grows
          needsConnection
          kind="danger"
          title="Decline request"
          busy={decline.busy}
          onPress={() => draft.submit(decline.run)}
        />
      }
    >
      <Field label="Reason" lines={3} {...draft.field('reason')} />
      <Problem text={decline.problem} />
    </Sheet>
  );
}
