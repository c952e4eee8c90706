import { useNavigation } from '@react-navigation/native';
import { dotted } from '@transom/domain/text';
import { VISIBILITY } from '@/constants/labels';
import { useViewer } from '@/contexts/ViewerContext';
import { useWithUnsent } from '@/hooks/useOutbox';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { Stack } from '../Flow';
import { UnsentTag } from '../outbox/UnsentTag';
import { Row } from '../Row';
import { Text } from '../Text';
import { noteTitle } from './NoteSummary';

/** The notes about a child or an observation. A new one gets `link`, of which the field `by` ties it here. */
export function LinkedNotes({ notes: stored, link, by }) {
  const navigation = useNavigation();
  const { isPrincipal } = useViewer();
  const { day } = useSchoolClock();
  const notes = useWithUnsent('note', stored, (note) => note[by] === link[by]);
  return (
    <Card
      title="Notes"
      aside={
        isPrincipal && (
          <TextButton
            snug
            title="Add note"
            icon="add"
            onPress={() => navigation.navigate('NoteForm', link)}
          />
        )
      }
    >
      <Stack>
        {notes.map((note) => (
          <Row
            key={note.id}
            title={noteTitle(note)}
            subtitle={dotted(
              VISIBILITY[note.visibility].label,
              note.authorName,
              day(note.updatedAt),
            )}
            trailing={note.unsent && <UnsentTag item={note.unsent} />}
            onPress={() => navigation.navigate('Note', { id: note.id })}
          />
        ))}
        {notes.length === 0 && <Text kind="quiet">No notes yet.</Text>}
      </Stack>
    </Card>
  );
}
