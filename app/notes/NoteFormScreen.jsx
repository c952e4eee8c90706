import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { DirectoryField } from '@/components/forms/DirectoryField';
import { Field } from '@/components/forms/Field';
import { NoteText } from '@/components/notes/NoteText';
import { OtherVersion } from '@/components/outbox/OtherVersion';
import { FormPage } from '@/components/pages/FormPage';
import { DraftPhotos } from '@/components/photos/AddPhotos';
import { Text } from '@/components/Text';
import { VISIBILITY } from '@/constants/labels';
import { useJumps } from '@/hooks/useJumps';
import { useNoteForm } from '@/hooks/useNoteForm';

export function NoteFormScreen({ route: { params = {} }, navigation }) {
  const { original, draft, save, wasDeleted, linkRoom, classroomName, studentName } =
    useNoteForm(params);
  const { values, change, field } = draft;
  const jumps = useJumps();
  // A note becomes shared by choosing its readers, from the note's own page.
  const visibilities = Object.entries(VISIBILITY)
    .filter(([value]) => value !== 'shared' || original.stored?.visibility === 'shared')
    .map(([value, { label }]) => ({ value, label }));
  const keepBoth = (stored) =>
    change({
      body: `${values.body}\n\n${stored.body}`,
    });
  // The page of a deleted note is no place to go back to.
  const leave = () =>
    wasDeleted ? navigation.popTo('Tabs', { screen: 'Notes' }) : navigation.goBack();
  const submit = () => draft.submit(save, { onSaved: leave, onProblem: jumps.to });

  return (
    <FormPage
      title={params.id ? 'Edit note' : 'New note'}
      draft={draft}
      jumps={jumps}
      waitingFor={original.awaited}
      actions={
        <Button
          grows
          title={wasDeleted ? 'Save as a new note' : 'Save note'}
          busy={draft.busy}
          onPress={submit}
        />
      }
    >
      <Card>
        <Field label="Title" problemRef={jumps.place('title')} {...field('title')} />
        <Field label="Note" lines={6} problemRef={jumps.place('body')} {...field('body')} />
      </Card>
      <OtherVersion record={original}>
        {(stored) => (
          <>
            <NoteText note={stored} />
            {!values.body.includes(stored.body) && (
              <Button kind="outline" title="Add it to my text" onPress={() => keepBoth(stored)} />
            )}
          </>
        )}
      </OtherVersion>
      <DraftPhotos draft={draft} />
      <Card title="Who can read it">
        <Chips onCard label="Visibility" options={visibilities} {...field('visibility')} />
        <Text kind="small">{VISIBILITY[values.visibility].about}</Text>
      </Card>
      <Card title="Link it to">
        {!values.observationId && (
          <DirectoryField
            optional
            of="rooms"
            value={values.classroomId}
            shown={classroomName}
            onChoose={({ value }) => linkRoom(value)}
          />
        )}
        <DirectoryField
          optional
          of="children"
          inRoom={values.classroomId}
          value={values.studentId}
          shown={studentName}
          onChoose={({ value }) => change({ studentId: value })}
        />
      </Card>
    </FormPage>
  );
}
