import { TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Flow';
import { LinkedNotes } from '@/components/notes/LinkedNotes';
import { ObservationPhotos } from '@/components/observations/ObservationPhotos';
import { OtherVersion } from '@/components/outbox/OtherVersion';
import { Refused } from '@/components/outbox/Refused';
import { UnsentTag } from '@/components/outbox/UnsentTag';
import { Page } from '@/components/pages/Page';
import { Loaded } from '@/components/states/Loaded';
import { Text } from '@/components/Text';
import { Thread } from '@/components/Thread';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useRecordWithUnsent } from '@/hooks/useOutbox';
import { useSchoolClock } from '@/hooks/useSchoolClock';

export function ObservationScreen({ route, navigation }) {
  const { id } = route.params;
  const { uid, isPrincipal } = useViewer();
  const { when } = useSchoolClock();
  const record = useRecordWithUnsent('observation', ROUTES.observations, id);
  const observation = record.data;
  const edit = () => navigation.navigate('ObservationForm', { id });
  return (
    <Page
      wide
      title={observation ? `${observation.classroomName} observation` : 'Observation'}
      subtitle={observation && `${observation.authorName} · ${when(observation.at)}`}
      corner={<UnsentTag item={observation?.unsent} />}
    >
      <Loaded read={record}>
        {({ request, authorUid, classroomId, responses, notes = [], comments, unsent }) => (
          <Columns>
            <>
              <Refused item={unsent} onEdit={edit} onDiscarded={navigation.goBack} />
              <Card
                title="What to observe"
                aside={
                  isPrincipal &&
                  authorUid === uid && <TextButton snug title="Edit" icon="pencil" onPress={edit} />
                }
              >
                <Text kind="lead" selectable>
                  {request}
                </Text>
              </Card>
              <OtherVersion record={record}>
                {(stored) => <Text selectable>{stored.request}</Text>}
              </OtherVersion>
              <Thread
                kind="response"
                parentType="observation"
                parentId={id}
                messages={responses}
                readOnly={!isPrincipal}
              />
              <ObservationPhotos observation={observation} />
            </>
            <>
              <LinkedNotes
                notes={notes}
                by="observationId"
                link={{ observationId: id, classroomId }}
              />
              <Thread kind="comment" parentType="observation" parentId={id} messages={comments} />
            </>
          </Columns>
        )}
      </Loaded>
    </Page>
  );
}
