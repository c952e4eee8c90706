import { RequestSummary } from '@/components/behavior/RequestSummary';
import { Page } from '@/components/pages/Page';
import { Blank } from '@/components/states/Blank';
import { PagedCards } from '@/components/states/PagedCards';
import { ROUTES } from '@/config/routes';
import { usePagedRead } from '@/hooks/useRead';

export function PastRequestsScreen() {
  return (
    <Page wide tint="purple" title="Request history" subtitle="Every request, newest first">
      <PagedCards
        read={usePagedRead(ROUTES.requests.list())}
        renderItem={(request) => <RequestSummary request={request} />}
        empty={
          <Blank
            icon="heart"
            title="No requests yet"
            text="Consultation requests stay here after they are decided."
          />
        }
      />
    </Page>
  );
}
