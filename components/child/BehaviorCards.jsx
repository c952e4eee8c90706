import { useNavigation } from '@react-navigation/native';
import { TREND_WEEKS } from '@transom/domain/behavior';
import { dotted } from '@transom/domain/text';
import { useState } from 'react';
import { useWithUnsent } from '@/hooks/useOutbox';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { capitalized } from '@/utils/words';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { WeeklyBars } from '../charts/WeeklyBars';
import { Stack } from '../Flow';
import { UnsentTag } from '../outbox/UnsentTag';
import { Row } from '../Row';
import { Text } from '../Text';

const ABSENCES_AT_FIRST = 3;

export function TrendsCard({ trend }) {
  return (
    <Card title="Behavior trends" aside={`Last ${TREND_WEEKS} weeks`}>
      {trend.some(({ count }) => count > 0) ? (
        <WeeklyBars label="Incidents per week" weeks={trend} />
      ) : (
        <Text kind="quiet">No incidents in any of these weeks.</Text>
      )}
    </Card>
  );
}

export function BehaviorHistoryCard({ title = 'Behavior history', studentId, incidents: stored }) {
  const navigation = useNavigation();
  const { when } = useSchoolClock();
  const incidents = useWithUnsent(
    'incident',
    stored,
    (incident) => incident.studentId === studentId,
  );
  const seeAll = (
    <TextButton
      snug
      title="See all"
      onPress={() => navigation.navigate('ChildIncidents', { id: studentId })}
    />
  );
  return (
    <Card title={title} aside={incidents.length > 0 && seeAll}>
      <Stack>
        {incidents.map(({ id, type, at, antecedent, unsent }) => (
          <Row
            key={id}
            title={type}
            subtitle={capitalized(dotted(when(at), antecedent && `Just before: ${antecedent}`))}
            trailing={unsent && <UnsentTag item={unsent} />}
            onPress={() => navigation.navigate('Incident', { id })}
          />
        ))}
        {incidents.length === 0 && <Text kind="quiet">No incidents recorded.</Text>}
      </Stack>
    </Card>
  );
}

export function AbsencesCard({ absences }) {
  const { date } = useSchoolClock();
  const [shown, setShown] = useState(ABSENCES_AT_FIRST);
  const showAll = (
    <TextButton snug title={`Show all ${absences.length}`} onPress={() => setShown(Infinity)} />
  );
  return (
    <Card title="Absences" aside={absences.length > shown && showAll}>
      <Stack>
        {absences.slice(0, shown).map((absence) => (
          <Row
            key={absence.id}
            icon="calendar-outline"
            title={date(absence.date)}
            subtitle={absence.note}
          />
        ))}
        {absences.length === 0 && <Text kind="quiet">No absences recorded.</Text>}
      </Stack>
    </Card>
  );
}
