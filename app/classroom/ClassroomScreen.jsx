import { gradeLabel } from '@transom/domain/classrooms';
import { countedChildren, dotted } from '@transom/domain/text';
import { Button } from '@/components/Button';
import { RoomOverview } from '@/components/classroom/RoomOverview';
import { RoomNotes, RoomObservations, RoomWalkthroughs } from '@/components/classroom/RoomRecords';
import { ShareBrief } from '@/components/classroom/ShareBrief';
import { UnsentBanner } from '@/components/outbox/UnsentBanner';
import { Page } from '@/components/pages/Page';
import { Loaded } from '@/components/states/Loaded';
import { ProgramBadge } from '@/components/Tag';
import { color } from '@/constants/theme';
import { useViewer } from '@/contexts/ViewerContext';
import { useClassroom } from '@/hooks/useClassroom';
import { useSavedDraft } from '@/hooks/useDraft';
import { useJumps } from '@/hooks/useJumps';
import { useRouteChoice } from '@/hooks/useRouteChoice';

const RECORD_TABS = {
  Walkthroughs: RoomWalkthroughs,
  Observations: RoomObservations,
  Notes: RoomNotes,
};
const TAB_NAMES = ['Overview', ...Object.keys(RECORD_TABS)];

export function ClassroomScreen({ route, navigation }) {
  const classroomId = route.params.id;
  const { isPrincipal } = useViewer();
  const { profile, room, choosePeriods } = useClassroom(classroomId);
  const [tab, setTab] = useRouteChoice('tab', TAB_NAMES);
  const jumps = useJumps();
  const resumes = Boolean(useSavedDraft(`walkthrough/${classroomId}`));
  const Records = RECORD_TABS[tab];

  const actions = (
    <>
      <Button
        grows={12}
        icon="walk"
        title={resumes ? 'Resume walkthrough' : 'Start walkthrough'}
        onPress={() => navigation.navigate('WalkthroughForm', { classroomId })}
      />
      <Button
        grows
        kind="outline"
        title="Observe"
        onPress={() => navigation.navigate('ObservationForm', { classroomId })}
      />
    </>
  );
  const size = profile.data?.children.length ?? room?.enrolled;

  return (
    <Page
      wide
      title={room?.name ?? 'Classroom'}
      badge={room && <ProgramBadge program={room.programModel} on={color.plum} />}
      subtitle={
        room &&
        dotted(
          gradeLabel(room.grade),
          room.teacherName,
          countedChildren(size),
          `Stage ${room.journeyStage}`,
        )
      }
      tabs={{ names: TAB_NAMES, chosen: tab, onChoose: setTab }}
      corner={profile.data && <ShareBrief profile={profile.data} />}
      actions={isPrincipal && room && actions}
      jumps={jumps}
    >
      <UnsentBanner />
      {Records ? (
        <Records classroomId={classroomId} />
      ) : (
        <Loaded read={profile} skeleton="profile">
          {(data) => <RoomOverview profile={data} jumps={jumps} onChoosePeriods={choosePeriods} />}
        </Loaded>
      )}
    </Page>
  );
}
