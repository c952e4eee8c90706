import { IncidentSummary } from '@/components/behavior/IncidentSummary';
import { Page } from '@/components/pages/Page';
import { Blank } from '@/components/states/Blank';
import { PagedCards } from '@/components/states/PagedCards';
import { ROUTES } from '@/config/routes';
import { useListWithUnsent } from '@/hooks/useOutbox';

export function ChildIncidentsScreen({ route }) {
  const studentId = route.params.id;
  const read = useListWithUnsent(
    'incident',
    ROUTES.incidents.list({ studentId }),
    (incident) => incident.studentId === studentId,
  );
  return (
    <Page wide tint="purple" title="Behavior history" subtitle={read.data?.[0]?.studentName}>
      <PagedCards
        read={read}
        renderItem={(incident) => <IncidentSummary incident={incident} />}
        empty={
          <Blank
            icon="sunny"
            title="No incidents"
            text="Incidents recorded for this child appear here."
          />
        }
      />
    </Page>
  );
}
