import { Page } from '@/components/pages/Page';
import { PeriodCard } from '@/components/periods/PeriodCard';
import { Blank } from '@/components/states/Blank';
import { PagedCards } from '@/components/states/PagedCards';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { usePagedRead } from '@/hooks/useRead';

export function PeriodsScreen() {
  return (
    <Page wide title="Assessment periods" subtitle={useViewer().school.year}>
      <PagedCards
        read={usePagedRead(ROUTES.periods.list())}
        renderItem={(period) => <PeriodCard period={period} />}
        empty={
          <Blank
            icon="calendar"
            title="No periods yet"
            text="They appear here once your school office imports this year’s assessment periods."
          />
        }
      />
    </Page>
  );
}
