import { useNavigation } from '@react-navigation/native';
import { VISIBILITY } from '@/constants/labels';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { ListCard } from '../ListCard';
import { UnsentTag } from '../outbox/UnsentTag';
import { CountTag, Tag, Tags } from '../Tag';
import { Text } from '../Text';

export const noteTitle = ({ title }) => title.trim() || 'Untitled note';

export function NoteTags({ note, children }) {
  const { label, icon, tone } = VISIBILITY[note.visibility];
  return (
    <Tags>
      <UnsentTag item={note.unsent} />
      <Tag tone={tone} icon={icon} text={label} />
      {children}
    </Tags>
  );
}

export function NoteSummary({ note }) {
  const navigation = useNavigation();
  const { day } = useSchoolClock();
  return (
    <ListCard
      title={noteTitle(note)}
      subtitle={`${note.authorName} · ${day(note.updatedAt)}`}
      onPress={() => navigation.navigate('Note', { id: note.id })}
    >
      {note.body ? <Text numberOfLines={3}>{note.body.replace(/\s+/g, ' ')}</Text> : null}
      <NoteTags note={note}>
        {note.classroomName && <Tag tone="plain" text={note.classroomName} />}
        {note.studentName && <Tag tone="plain" text={note.studentName} />}
        <CountTag icon="image" count={note.attachmentIds.length} of="photo" />
      </NoteTags>
    </ListCard>
  );
}
