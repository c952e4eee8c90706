import { useNavigation } from '@react-navigation/native';
import { CONSULTATION_LABELS } from '@transom/domain/behavior';
import { dotted } from '@transom/domain/text';
import { CONSULTATION_STATUS } from '@/constants/labels';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { coachLabel, VisitRows } from '../behavior/EnrolledSummary';
import { Card } from '../Card';
import { Row } from '../Row';
import { Subheading } from '../Subheading';
import { Tag } from '../Tag';
import { Text } from '../Text';

export function ConsultationCard({ profile: { student, request, consultation, visits }, ref }) {
  const navigation = useNavigation();
  const { day } = useSchoolClock();
  const status = student.consultationStatus;
  return (
    <Card
      ref={ref}
      title="Consultation"
      aside={<Tag tone={CONSULTATION_STATUS[status].tone} text={CONSULTATION_LABELS[status]} />}
    >
      {status === 'none' && <Text kind="quiet">No behavior consultation has been requested.</Text>}
      {status === 'closed' && <Text kind="quiet">The coach closed this consultation.</Text>}
      {consultation && (
        <Text>{dotted(`Enrolled ${day(consultation.enrolledAt)}`, coachLabel(consultation))}</Text>
      )}
      {request && (
        <Row
          icon="hand-left-outline"
          title={`Requested by ${request.requesterName}`}
          subtitle={dotted(
            `Sent ${day(request.at)}`,
            request.decidedByName && `${request.state} by ${request.decidedByName}`,
          )}
          onPress={() => navigation.navigate('Request', { id: request.id })}
        />
      )}
      {(consultation || visits.length > 0) && (
        <>
          <Subheading title="Visits" />
          <VisitRows visits={visits} />
        </>
      )}
    </Card>
  );
}
