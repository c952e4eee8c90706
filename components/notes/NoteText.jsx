import { Text } from '../Text';
import { noteTitle } from './NoteSummary';

export function NoteText({ note }) {
  return (
    <>
      <Text kind="heading" heading={2} selectable>
        {noteTitle(note)}
      </Text>
      {note.body ? <Text selectable>{note.body}</Text> : null}
    </>
  );
}
