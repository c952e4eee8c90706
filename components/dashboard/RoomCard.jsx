import { useNavigation } from '@react-navigation/native';
import { gradeLabel } from '@transom/domain/classrooms';
import { growthLabel } from '@transom/domain/dashboard';
import { NEEDS_IMPROVEMENT_BELOW } from '@transom/domain/figures';
import { dotted } from '@transom/domain/text';
import { growthTone } from '@/constants/theme';
import { ListCard } from '../ListCard';
import { FidelityTag, ProgramBadge, Tag, Tags } from '../Tag';
import { Text } from '../Text';

/** A room's reasons for attention come first, flagged. Its other figures follow. */
export function RoomCard({ room }) {
  const navigation = useNavigation();
  const { reasons, foiLevel, belowCount } = room;
  const unflagged = (kind) => !reasons.some((reason) => reason.kind === kind);
  const about = (
    <>
      <ProgramBadge program={room.programModel} />
      <Text kind="small">{dotted(gradeLabel(room.grade), room.teacherName)}</Text>
    </>
  );
  return (
    <ListCard
      dense
      title={room.name}
      beside={about}
      onPress={() => navigation.navigate('Classroom', { id: room.id })}
    >
      <Tags>
        {reasons.map(({ kind, text }) => (
          <Tag key={kind} tone="red" icon="flag" text={text} />
        ))}
        {foiLevel && unflagged('fidelity') && <FidelityTag level={foiLevel} />}
        {unflagged('growth') && (
          <Tag tone={growthTone(room.growthPoints)} text={growthLabel(room)} />
        )}
        {belowCount > 0 && unflagged('below') && (
          <Tag tone="plain" text={`${belowCount} below ${NEEDS_IMPROVEMENT_BELOW}`} />
        )}
      </Tags>
    </ListCard>
  );
}
