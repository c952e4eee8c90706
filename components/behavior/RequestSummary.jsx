import { useNavigation } from '@react-navigation/native';
import { RECENT_DAYS } from '@transom/domain/behavior';
import { dayOf, daysBetween } from '@transom/domain/calendar';
import { counted, dotted } from '@transom/domain/text';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { capitalized } from '@/utils/words';
import { Avatar } from '../Avatar';
import { ListCard } from '../ListCard';
import { Panel } from '../Panel';
import { Tag, Tags } from '../Tag';
import { Text } from '../Text';

export const REQUEST_TONE = { pending: 'amber', approved: 'green', declined: 'red' };

export function WaitingTags({ request: { at, reminderAt, recentIncidentCount } }) {
  const { today, timeZone, day } = useSchoolClock();
  const waited = daysBetween(dayOf(at, timeZone), today);
  return (
    <Tags>
      {reminderAt && <Tag tone="red" text={`Reminder sent ${day(reminderAt)}`} />}
      {waited > 1 ? (
        <Tag tone="amber" text={`Waiting ${waited} days`} />
      ) : (
        <Tag text={`Sent ${day(at)}`} />
      )}
      {recentIncidentCount > 0 && (
        <Tag
          tone="amber"
          text={`${counted(recentIncidentCount, 'incident')} in ${RECENT_DAYS} days`}
        />
      )}
    </Tags>
  );
}

export function RequestSummary({ request }) {
  const navigation = useNavigation();
  const { day } = useSchoolClock();
  const { id, studentName, classroomName, requesterName, reason, state, decidedAt } = request;
  return (
    <ListCard
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={dotted(classroomName, `from ${requesterName}`)}
      onPress={() => navigation.navigate('Request', { id })}
    >
      <Panel>
        <Text numberOfLines={3}>{reason}</Text>
      </Panel>
      {state === 'pending' ? (
        <WaitingTags request={request} />
      ) : (
        <Tags>
          <Tag tone={REQUEST_TONE[state]} text={`${capitalized(state)} ${day(decidedAt)}`} />
        </Tags>
      )}
    </ListCard>
  );
}
