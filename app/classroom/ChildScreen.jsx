import { gradeLabel } from '@transom/domain/classrooms';
import { regulationLabel } from '@transom/domain/profile/roster';
import { dotted } from '@transom/domain/text';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ChildOverview } from '@/components/child/ChildOverview';
import { Page } from '@/components/pages/Page';
import { Loaded } from '@/components/states/Loaded';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useListedChild } from '@/hooks/useDirectory';
import { useJumps } from '@/hooks/useJumps';
import { useRead } from '@/hooks/useRead';
import { isGone } from '@/services/readCache';

const describe = ({ classroomName, grade, onRoster, programModel, regulated, persona }) =>
  dotted(
    classroomName,
    grade && gradeLabel(grade),
    programModel === 'NM' ? regulationLabel(regulated) : persona,
    !onRoster && 'Not on the roster',
  );

export function ChildScreen({ route, navigation }) {
  const studentId = route.params.id;
  const { isPrincipal } = useViewer();
  const read = useRead(ROUTES.students.one(studentId, 'profile'));
  const jumps = useJumps();
  const { student, request } = read.data ?? {};
  const listed = useListedChild(studentId, read);
  const name = (student ?? listed)?.displayName;
  const status = student?.consultationStatus;

  const actions = (
    <>
      <Button
        grows
        title="Record incident"
        onPress={() => navigation.navigate('IncidentForm', { studentId })}
      />
      {status === 'requested' && (
        <Button
          grows
          kind="outline"
          title="View request"
          onPress={() => navigation.navigate('Request', { id: request.id })}
        />
      )}
      {student && status !== 'requested' && status !== 'enrolled' && (
        <Button
          grows
          kind="outline"
          title="Request consultation"
          onPress={() => navigation.navigate('RequestForm', { studentId })}
        />
      )}
    </>
  );
  return (
    <Page
      wide
      tint="purple"
      leading={name && <Avatar large name={name} />}
      title={name ?? 'Child'}
      subtitle={student ? describe(student) : listed?.classroomName}
      actions={isPrincipal && !isGone(read.error) && actions}
      jumps={jumps}
    >
      <Loaded read={read} skeleton="profile">
        {(profile) => <ChildOverview profile={profile} jumps={jumps} />}
      </Loaded>
    </Page>
  );
}
