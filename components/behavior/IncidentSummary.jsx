import { useNavigation } from '@react-navigation/native';
import { dotted } from '@transom/domain/text';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { Avatar } from '../Avatar';
import { ListCard } from '../ListCard';
import { UnsentTag } from '../outbox/UnsentTag';
import { Tag, Tags } from '../Tag';
import { Text } from '../Text';

export function IncidentSummary({
  incident: { id, studentName, classroomName, at, type, behavior, unsent },
}) {
  const navigation = useNavigation();
  const { when } = useSchoolClock();
  return (
    <ListCard
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={dotted(classroomName, when(at))}
      onPress={() => navigation.navigate('Incident', { id })}
    >
      <Text numberOfLines={2}>{behavior}</Text>
      <Tags>
        <UnsentTag item={unsent} />
        <Tag text={type} />
      </Tags>
    </ListCard>
  );
}
