import { useNavigation } from '@react-navigation/native';
import { gradeLabel } from '@transom/domain/classrooms';
import { belowLabel, growthLabel } from '@transom/domain/dashboard';
import { foiLabel } from '@transom/domain/fidelity';
import { dotted } from '@transom/domain/text';
import { FOI_TONE, growthTone } from '@/constants/theme';
import { ListCard } from '../ListCard';
import { ProgramBadge, Tag, Tags } from '../Tag';
import { Text } from '../Text';

/** Three figures in a fixed order, then any other reasons for attention. A reason is flagged. */
function tagsFor(room) {
  const { reasons, foiLevel, growthPoints, belowCount } = room;
  const tags = {
    fidelity: foiLevel && { tone: FOI_TONE[foiLevel], text: foiLabel(foiLevel) },
    growth: { tone: growthTone(growthPoints), text: growthLabel(room) },
    below: belowCount > 0 && { tone: 'plain', text: belowLabel(room) },
  };
  for (const { kind, text } of reasons) tags[kind] = { tone: 'red', icon: 'flag', text };
  return Object.entries(tags).filter(([, tag]) => tag);
}
export function RoomCard({ room }) {
  const navigation = useNavigation();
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
        {tagsFor(room).map(([kind, tag]) => (
          <Tag key={kind} {...tag} />
        ))}
      </Tags>
    </ListCard>
  );
}
