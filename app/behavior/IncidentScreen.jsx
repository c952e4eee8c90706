import { AskFirst } from '@/components/AskFirst';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChildRow } from '@/components/ChildRow';
import { HistoryRow } from '@/components/HistoryRow';
import { OtherVersion } from '@/components/outbox/OtherVersion';
import { Refused } from '@/components/outbox/Refused';
import { UnsentTag } from '@/components/outbox/UnsentTag';
import { Page } from '@/components/pages/Page';
import { Fact, Notice } from '@/components/Panel';
import { Loaded } from '@/components/states/Loaded';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useRecordWithUnsent } from '@/hooks/useOutbox';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { capitalized } from '@/utils/words';

function Account({ incident: { at, type, antecedent, behavior, consequence } }) {
  const { when } = useSchoolClock();
  return (
    <>
      <Fact label="Type" text={type} />
      <Fact label="When" text={capitalized(when(at))} />
      <Fact label="What came before" text={antecedent} />
      <Fact label="What the child did" text={behavior} />
      <Fact label="What came after" text={consequence} />
    </>
  );
}

export function IncidentScreen({ route, navigation }) {
  const { id } = route.params;
  const { uid, isPrincipal } = useViewer();
  const record = useRecordWithUnsent('incident', ROUTES.incidents, id);
  const incident = record.data;
  const correct = () => navigation.navigate('IncidentForm', { id });

  function withdraw() {
    navigation.goBack();
    record.remove('Incident withdrawn.');
  }
  const actions = (
    <>
      <Button grows icon="pencil" title="Correct" onPress={correct} />
      <AskFirst
        as={Button}
        grows
        title="Withdraw"
        question="Withdraw this incident?"
        warning="Do this if it was recorded for the wrong child. It leaves their history and every count."
        onConfirm={withdraw}
      />
    </>
  );
  return (
    <Page
      tint="purple"
      title="Incident"
      subtitle={incident && `Recorded by ${incident.recordedByName}`}
      corner={<UnsentTag item={incident?.unsent} />}
      actions={isPrincipal && incident?.recordedBy === uid && !incident.withdrawn && actions}
    >
      <Loaded read={record}>
        {({ studentId, studentName, classroomName, withdrawn, unsent }) => (
          <>
            <Refused item={unsent} onEdit={correct} onDiscarded={navigation.goBack} />
            {withdrawn && (
              <Notice
                tone="amber"
                text="This incident was withdrawn, and is not counted anywhere."
              />
            )}
            <Card>
              <ChildRow child={{ id: studentId, displayName: studentName }} note={classroomName} />
              <Account incident={incident} />
              <HistoryRow of="incident" record={incident} />
            </Card>
            <OtherVersion record={record}>{(stored) => <Account incident={stored} />}</OtherVersion>
          </>
        )}
      </Loaded>
    </Page>
  );
}
