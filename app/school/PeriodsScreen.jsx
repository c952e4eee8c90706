import { byRelevance } from '@transom/domain/periods';
import { Page } from '@/components/pages/Page';
import { PeriodCard } from '@/components/periods/PeriodCard';
import { PROGRAM_CHOICES, ProgramChips } from '@/components/ProgramChips';
import { Blank } from '@/components/states/Blank';
import { PagedCards } from '@/components/states/PagedCards';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { usePagedRead } from '@/hooks/useRead';
import { useRouteChoice } from '@/hooks/useRouteChoice';
import { useSchoolClock } from '@/hooks/useSchoolClock';

export function PeriodsScreen() {
  const read = usePagedRead(ROUTES.periods.list());
  const [program, setProgram] = useRouteChoice('program', PROGRAM_CHOICES);
  const { today } = useSchoolClock();
  const periods = read.data ?? [];
  return (
    <Page wide title="Assessment periods" subtitle={useViewer().school.year}>
      {periods.length > 0 && <ProgramChips value={program} onChange={setProgram} />}
      <PagedCards
        read={{ ...read, data: read.data && byRelevance(read.data, today) }}
        renderItem={(period) => (
          <PeriodCard
            period={period}
            next={periods[periods.indexOf(period) + 1]}
            program={program}
          />
        )}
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
