import { EnrolledSummary } from '@/components/behavior/EnrolledSummary';
import { IncidentSummary } from '@/components/behavior/IncidentSummary';
import { RequestSummary } from '@/components/behavior/RequestSummary';
import { Button, TextButton } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { TabPage } from '@/components/pages/TabPage';
import { Blank } from '@/components/states/Blank';
import { useViewer } from '@/contexts/ViewerContext';
import { useBehaviorLists } from '@/hooks/useBehavior';
import { useRouteChoice } from '@/hooks/useRouteChoice';

const REQUEST = { title: 'Request consultation', screen: 'RequestForm' };
const SEGMENTS = {
  Requests: {
    renderItem: (request) => <RequestSummary request={request} />,
    empty: (
      <Blank
        icon="checkmark-done"
        title="No requests waiting"
        text="When a teacher asks for help with a child, the request comes here for a decision."
      />
    ),
    action: REQUEST,
  },
  Enrolled: {
    renderItem: (consultation) => <EnrolledSummary consultation={consultation} />,
    empty: (
      <Blank
        icon="heart"
        title="Nobody is enrolled"
        text="A child is enrolled when a request is approved, or by a behavior coach."
      />
    ),
    action: REQUEST,
  },
  Incidents: {
    renderItem: (incident) => <IncidentSummary incident={incident} />,
    empty: (
      <Blank
        icon="sunny"
        title="No incidents"
        text="Recorded incidents appear here, and their patterns on each room’s profile."
      />
    ),
    action: { title: 'Record incident', screen: 'IncidentForm' },
  },
};

export function BehaviorScreen({ navigation }) {
  const { isPrincipal } = useViewer();
  const [segment, setSegment] = useRouteChoice('list', Object.keys(SEGMENTS));
  const { read, counts } = useBehaviorLists(segment);
  const { action, ...list } = SEGMENTS[segment];
  const chips = Object.keys(SEGMENTS).map((value) => ({
    value,
    label: counts[value] ? `${value} · ${counts[value]}` : value,
  }));
  return (
    <TabPage
      title="Behavior"
      read={read}
      {...list}
      footer={
        segment === 'Requests' ? (
          <TextButton
            title="Request history"
            icon="chevron-forward"
            onPress={() => navigation.navigate('PastRequests')}
          />
        ) : null
      }
      action={
        isPrincipal && (
          <Button
            icon="add"
            title={action.title}
            onPress={() => navigation.navigate(action.screen)}
          />
        )
      }
    >
      <Chips label="List" options={chips} value={segment} onChange={setSegment} />
    </TabPage>
  );
}
