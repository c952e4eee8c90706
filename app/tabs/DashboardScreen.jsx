import { PROGRAM_MODELS } from '@transom/domain/classrooms';
import { Button } from '@/components/Button';
import { warmCharts } from '@/components/charts/SkiaShapes';
import { Chips } from '@/components/Chips';
import { ProgramOverview } from '@/components/dashboard/ProgramOverview';
import { RoomCard } from '@/components/dashboard/RoomCard';
import { RoomListControls } from '@/components/dashboard/RoomListControls';
import { SummaryCards } from '@/components/dashboard/SummaryCards';
import { TabPage } from '@/components/pages/TabPage';
import { Blank } from '@/components/states/Blank';
import { useDashboard } from '@/hooks/useDashboard';

const PROGRAM_CHIPS = [{ value: null, label: 'All' }, ...PROGRAM_MODELS];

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
  const { read, rooms, chosen, summary, programs, program, setProgram } = dashboard;
  return (
    <TabPage
      title="Dashboard"
      read={read}
      items={rooms}
      renderItem={(room) => <RoomCard room={room} />}
      empty={<NoRooms {...dashboard} />}
    >
      <Chips label="Program model" options={PROGRAM_CHIPS} value={program} onChange={setProgram} />
      {chosen.length > 0 && (
        <>
          <SummaryCards rooms={chosen} summary={summary} period={read.data.period} />
          <ProgramOverview programs={programs} period={read.data.period} />
          <RoomListControls {...dashboard} />
        </>
      )}
    </TabPage>
  );
}
