import { listed } from '@transom/domain/text';
import { AskFirst } from '@/components/AskFirst';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Flow';
import { HistoryRow } from '@/components/HistoryRow';
import { NoteTags } from '@/components/notes/NoteSummary';
import { NoteText } from '@/components/notes/NoteText';
import { ShareNoteSheet } from '@/components/notes/ShareNoteSheet';
import { OtherVersion } from '@/components/outbox/OtherVersion';
import { Refused } from '@/components/outbox/Refused';
import { Page } from '@/components/pages/Page';
import { Fact } from '@/components/Panel';
import { Photos } from '@/components/photos/Photos';
import { Row } from '@/components/Row';
import { Loaded } from '@/components/states/Loaded';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useRecordWithUnsent } from '@/hooks/useOutbox';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { useSheet } from '@/hooks/useSheet';

export function NoteScreen({ route, navigation }) {
  const { id } = route.params;
  const { uid, isPrincipal } = useViewer();
  const { when } = useSchoolClock();
  const [sheet, open] = useSheet();
  const record = useRecordWithUnsent('note', ROUTES.notes, id);
  const note = record.data;
  const isOwn = isPrincipal && note?.authorUid === uid;
  const edit = () => navigation.navigate('NoteForm', { id });
  const link = (icon, title, screen, linkedId) =>
    linkedId && (
      <Row
        icon={icon}
        title={title}
        onPress={() => navigation.navigate(screen, { id: linkedId })}
      />
    );

  function remove() {
    navigation.goBack();
    record.remove('Note deleted.');
  }
  const actions = isOwn && (
    <>
      <Button grows icon="pencil" title="Edit" onPress={edit} />
      {!note.unsent && (
        <Button
          grows
          needsConnection
          kind="outline"
          icon="people-outline"
          title="Share"
          onPress={() => open(<ShareNoteSheet note={note} />)}
        />
      )}
    </>
  );
  return (
    <Page
      title="Note"
      subtitle={note && `${note.authorName} · ${when(note.updatedAt)}`}
      actions={actions}
    >
      <Loaded read={record}>
        {() => (
          <>
            <Refused item={note.unsent} onEdit={edit} onDiscarded={navigation.goBack} />
            <Card>
              <NoteTags note={note} />
              <NoteText note={note} />
              <Photos ids={note.attachmentIds} />
              {note.visibility === 'shared' && (
                <Fact label="Shared with" text={listed(note.sharedWithNames ?? [])} />
              )}
              <Stack>
                {link(
                  'grid-outline',
                  note.classroomName ?? 'Classroom',
                  'Classroom',
                  note.classroomId,
                )}
                {link('person-outline', note.studentName ?? 'Child', 'Child', note.studentId)}
                {link('eye-outline', 'Observation', 'Observation', note.observationId)}
                <HistoryRow of="note" record={note} />
              </Stack>
            </Card>
            <OtherVersion record={record}>{(stored) => <NoteText note={stored} />}</OtherVersion>
            {isOwn && (
              <AskFirst
                title="Delete note"
                question="Delete this note?"
                warning="Its photos and history go with it. This can’t be undone."
                onConfirm={remove}
              />
            )}
          </>
        )}
      </Loaded>
      {sheet}
    </Page>
  );
}
