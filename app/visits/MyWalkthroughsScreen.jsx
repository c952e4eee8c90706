import { Page } from '@/components/pages/Page';
import { Blank } from '@/components/states/Blank';
import { PagedCards } from '@/components/states/PagedCards';
import { WalkthroughSummary } from '@/components/walkthroughs/WalkthroughSummary';
import { ROUTES } from '@/config/routes';
import { useListWithUnsent } from '@/hooks/useOutbox';

export function MyWalkthroughsScreen() {
  return (
    <Page wide title="My walkthroughs" subtitle="Every room, newest first">
      <PagedCards
        read={useListWithUnsent('walkthrough', ROUTES.walkthroughs.list({ mine: true }))}
        renderItem={(walkthrough) => <WalkthroughSummary acrossRooms walkthrough={walkthrough} />}
        empty={
          <Blank
            icon="walk"
            title="No walkthroughs yet"
            text="Open a classroom from the dashboard and tap Start walkthrough."
          />
        }
      />
    </Page>
  );
}
