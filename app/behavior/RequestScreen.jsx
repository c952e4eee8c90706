import { dotted } from '@transom/domain/text';
import { Avatar } from '@/components/Avatar';
import { DeclineSheet } from '@/components/behavior/DeclineSheet';
import { RequestDetails } from '@/components/behavior/RequestDetails';
import { Button } from '@/components/Button';
import { Page } from '@/components/pages/Page';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Loaded } from '@/components/states/Loaded';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useAction } from '@/hooks/useAction';
import { useRead } from '@/hooks/useRead';
import { useSheet } from '@/hooks/useSheet';

export function RequestScreen({ route }) {
  const { id } = route.params;
  const { isPrincipal } = useViewer();
  const [sheet, open] = useSheet();
  const read = useRead(ROUTES.requests.one(id));
  const request = read.data;
  const approve = useAction({
    path: ROUTES.requests.one(id, 'approve'),
    done: `${request?.studentName} is enrolled, and the coaches are notified.`,
  });
  const askToApprove = () =>
    open(
      <ConfirmSheet
        title={`Enroll ${request?.studentName}?`}
        text="The coaches are notified, and only a coach can close the consultation."
        kind="primary"
        confirm="Approve request"
        onConfirm={approve.run}
      />,
    );
  const actions = (
    <>
      <Button
        grows
        needsConnection
        icon="checkmark"
        title="Approve"
        busy={approve.busy}
        onPress={askToApprove}
      />
      <Button
        grows
        needsConnection
        kind="outline"
        title="Decline"
        onPress={() => open(<DeclineSheet request={request} />)}
      />
    </>
  );
  return (
    <Page
      tint="purple"
      leading={request && <Avatar large name={request.studentName} />}
      title={request?.studentName ?? 'Request'}
      subtitle={dotted('Consultation request', request?.classroomName)}
      actions={isPrincipal && request?.state === 'pending' && actions}
    >
      <Loaded read={read}>{() => <RequestDetails request={request} />}</Loaded>
      {sheet}
    </Page>
  );
}
