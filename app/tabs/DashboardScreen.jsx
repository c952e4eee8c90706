import { Button } from '@/components/Button';
import { warmCharts } from '@/components/charts/SkiaShapes';
import { ProgramCard } from '@/components/dashboard/ProgramOverview';
import { RoomCard } from '@/components/dashboard/RoomCard';
import { RoomListControls } from '@/components/dashboard/RoomListControls';
import { Shortcuts, WalkthroughsShortcut } from '@/components/dashboard/Shortcuts';
import { SummaryCards } from '@/components/dashboard/SummaryCards';
import { Stack } from '@/components/Flow';
import { TabPage } from '@/components/pages/TabPage';
import { ProgramChips } from '@/components/ProgramChips';
import { Blank } from '@/components/states/Blank';
import { useDashboard } from '@/hooks/useDashboard';
import { useLayout } from '@/hooks/useLayout';

function NoRooms({ read, chosen, program, search, setSearch, setProgram }) {
  if (chosen.length > 0) {
    return (
      <Blank
        icon="search"
        title="No matching classrooms"
        text={`No room or teacher matches “${search}”.`}
      >
        <Button kind="outline" title="Show all" onPress={() => setSearch('')} />
      </Blank>
    );
  }
  if (read.data.classrooms.length > 0) {
    return (
      <Blank
        icon="grid"
        title={`No ${program} classrooms`}
        text="No room runs this program this year."
      >
        <Button kind="outline" title="Show all" onPress={() => setProgram(null)} />
      </Blank>
    );
  }
  return (
    <Blank
      icon="grid"
      title="No classrooms yet"
      text="Rooms appear here once your school office imports the roster."
    >
      <Button kind="outline" title="Check again" onPress={read.refresh} />
    </Blank>
  );
}

export function DashboardScreen() {
  const dashboard = useDashboard(warmCharts);
  const { read, rooms, chosen, summary, programs, program, setProgram, search } = dashboard;
  const { twoColumns } = useLayout();
  const Programs = twoColumns ? ProgramCard : Shortcuts;
  return (
    <TabPage
      title="Dashboard"
      aboveList={450}
      corner={<WalkthroughsShortcut />}
      read={read}
      items={rooms}
      renderItem={(room) => <RoomCard room={room} />}
      empty={<NoRooms {...dashboard} />}
    >
      <ProgramChips value={program} onChange={setProgram} />
      {chosen.length > 0 && (
        <>
          {/* On a phone, the matches would be under the keyboard. */}
          {(twoColumns || !search) && (
            <Stack gap={twoColumns ? 'md' : 'sm'}>
              <SummaryCards
                rooms={chosen}
                summary={summary}
                program={program}
                period={read.data.period}
              />
              <Programs programs={programs} program={program} period={read.data.period} />
            </Stack>
          )}
          <RoomListControls {...dashboard} />
        </>
      )}
    </TabPage>
  );
}
