import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns, Stack } from '@/components/Flow';
import { HistoryRow } from '@/components/HistoryRow';
import { OtherVersion } from '@/components/outbox/OtherVersion';
import { Refused } from '@/components/outbox/Refused';
import { UnsentTag } from '@/components/outbox/UnsentTag';
import { Page } from '@/components/pages/Page';
import { Row } from '@/components/Row';
import { Loaded } from '@/components/states/Loaded';
import { Thread } from '@/components/Thread';
import { WalkthroughAnswers } from '@/components/walkthroughs/WalkthroughAnswers';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useRecordWithUnsent } from '@/hooks/useOutbox';
import { useSchoolClock } from '@/hooks/useSchoolClock';

export function WalkthroughScreen({ route, navigation }) {
  const { id } = route.params;
  const { uid, isPrincipal } = useViewer();
  const { when } = useSchoolClock();
  const record = useRecordWithUnsent('walkthrough', ROUTES.walkthroughs, id);
  const walkthrough = record.data;
  const correct = () => navigation.navigate('WalkthroughForm', { id });
  return (
    <Page
      wide
      title={walkthrough ? `${walkthrough.classroomName} walkthrough` : 'Walkthrough'}
      subtitle={walkthrough && `${walkthrough.authorName} · ${when(walkthrough.observedAt)}`}
      corner={<UnsentTag item={walkthrough?.unsent} />}
    >
      <Loaded read={record} skeleton="profile">
        {() => (
          <Columns>
            <>
              <Refused item={walkthrough.unsent} onEdit={correct} onDiscarded={navigation.goBack} />
              <WalkthroughAnswers walkthrough={walkthrough} />
              <OtherVersion record={record}>
                {(stored) => <WalkthroughAnswers walkthrough={stored} />}
              </OtherVersion>
            </>
            <>
              <Thread
                kind="comment"
                parentType="walkthrough"
                parentId={id}
                messages={walkthrough.comments}
              />
              <Card>
                <Stack>
                  <Row
                    icon="grid-outline"
                    title={`${walkthrough.classroomName}’s profile`}
                    onPress={() =>
                      navigation.navigate('Classroom', { id: walkthrough.classroomId })
                    }
                  />
                  <HistoryRow of="walkthrough" record={walkthrough} />
                </Stack>
                {isPrincipal && walkthrough.authorUid === uid && (
                  <Button
                    kind="outline"
                    icon="pencil"
                    title="Correct this walkthrough"
                    onPress={correct}
                  />
                )}
              </Card>
            </>
          </Columns>
        )}
      </Loaded>
    </Page>
  );
}
