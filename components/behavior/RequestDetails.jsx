import { useNavigation } from '@react-navigation/native';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { capitalized } from '@/utils/words';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { ScoreBars } from '../charts/ScoreBars';
import { BehaviorHistoryCard } from '../child/BehaviorCards';
import { ScoreTiles } from '../child/ScoreCards';
import { Fact, Panel } from '../Panel';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { REQUEST_TONE, WaitingTags } from './RequestSummary';

export function RequestDetails({ request }) {
  const navigation = useNavigation();
  const { when } = useSchoolClock();
  const {
    state,
    requesterName,
    at,
    reason,
    decidedByName,
    decidedAt,
    declineReason,
    student,
    incidents,
  } = request;
  return (
    <>
      <Card title="Request" aside={<Tag tone={REQUEST_TONE[state]} text={capitalized(state)} />}>
        <Text kind="small">
          From {requesterName} · {when(at)}
        </Text>
        <Text kind="lead" selectable>
          {reason}
        </Text>
        {state === 'pending' ? (
          <WaitingTags request={request} />
        ) : (
          <Panel tone={REQUEST_TONE[state]}>
            <Text kind="label">
              {capitalized(state)} by {decidedByName} · {when(decidedAt)}
            </Text>
            <Fact label="Reason" text={declineReason} />
          </Panel>
        )}
      </Card>
      <BehaviorHistoryCard title="Recent incidents" studentId={student.id} incidents={incidents} />
      <Card
        title="Latest scores"
        aside={
          <TextButton
            snug
            title="Child profile"
            icon="chevron-forward"
            onPress={() => navigation.navigate('Child', { id: student.id })}
          />
        }
      >
        <ScoreTiles student={student} />
        {student.efScores.length > 0 && (
          <ScoreBars
            bars={student.efScores.map(({ domain, score }) => ({ name: domain, value: score }))}
          />
        )}
      </Card>
    </>
  );
}
