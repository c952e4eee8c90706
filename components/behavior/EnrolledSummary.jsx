import { useNavigation } from '@react-navigation/native';
import { CONSULTATION_LABELS } from '@transom/domain/behavior';
import { dotted } from '@transom/domain/text';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { useSheet } from '@/hooks/useSheet';
import { capitalized } from '@/utils/words';
import { Avatar } from '../Avatar';
import { ChildRow } from '../ChildRow';
import { Stack } from '../Flow';
import { ListCard } from '../ListCard';
import { Fact } from '../Panel';
import { Row } from '../Row';
import { Sheet } from '../sheets/Sheet';
import { Subheading } from '../Subheading';
import { Tag, Tags } from '../Tag';
import { Text } from '../Text';

const VISIT_STATUS = {
  scheduled: { text: 'Scheduled', tone: 'purple' },
  done: { text: 'Done', tone: 'green' },
  cancelled: { text: 'Canceled', tone: 'red' },
};

export const coachLabel = ({ coachName }) => (coachName ? `Coach ${coachName}` : 'No coach yet');

export function VisitRows({ visits }) {
  const { when } = useSchoolClock();
  return (
    <Stack>
      {visits.map(({ id, scheduledAt, coachName, status }) => (
        <Row
          key={id}
          title={capitalized(when(scheduledAt))}
          subtitle={coachName}
          trailing={<Tag {...VISIT_STATUS[status]} />}
        />
      ))}
      {visits.length === 0 && <Text kind="quiet">The coach has not scheduled a visit yet.</Text>}
    </Stack>
  );
}

export function EnrolledSummary({ consultation }) {
  const navigation = useNavigation();
  const { day, when } = useSchoolClock();
  const [sheet, open] = useSheet();
  const { studentId, studentName, classroomName, status, enrolledAt, nextVisitAt, visits } =
    consultation;
  const { reason, recommendationId } = consultation;
  const details = (
    <Sheet
      title="Consultation"
      subtitle={dotted(`Enrolled ${day(enrolledAt)}`, coachLabel(consultation))}
    >
      <ChildRow
        child={{ id: studentId, displayName: studentName }}
        note={dotted(classroomName, 'Open the child’s profile')}
      />
      <Fact label="Why it was requested" text={reason} />
      {recommendationId ? (
        <Row
          icon="bulb-outline"
          title="The coach’s recommendation"
          onPress={() => navigation.navigate('Recommendation', { id: recommendationId })}
        />
      ) : (
        <Text kind="quiet">No recommendation has been shared yet.</Text>
      )}
      <Subheading title="Visits" count={visits.length} />
      <VisitRows visits={visits} />
    </Sheet>
  );
  return (
    <>
      <ListCard
        leading={<Avatar name={studentName} />}
        title={studentName}
        subtitle={dotted(classroomName, coachLabel(consultation))}
        onPress={() => open(details)}
      >
        <Tags>
          <Tag tone="green" text={CONSULTATION_LABELS[status]} />
          {nextVisitAt ? (
            <Tag icon="calendar" text={`Next visit ${when(nextVisitAt)}`} />
          ) : (
            <Tag tone="amber" text="No visit scheduled" />
          )}
        </Tags>
      </ListCard>
      {sheet}
    </>
  );
}
