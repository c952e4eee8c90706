import { noteProblems } from '@transom/domain/forms';
import { useState } from 'react';
import { ROUTES } from '@/config/routes';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { newId } from '@/utils/newId';
import { useDirectory } from './useDirectory';
import { useDraft } from './useDraft';
import { useQueue, useRecordWithUnsent } from './useOutbox';

export const noteDraftName = ({ id, about, observationId, studentId, classroomId } = {}) =>
  `note/${id ?? about ?? observationId ?? studentId ?? classroomId ?? 'new'}`;

const BLANK_NOTE = {
  title: '',
  body: '',
  visibility: 'private',
  attachmentIds: [],
  classroomId: null,
  studentId: null,
  observationId: null,
};

/** Edits the note `id`, or else writes a new one with the given links. */
export function useNoteForm({ id, ...links }) {
  const viewer = useViewer();
  const { outbox, photos } = useServices();
  const queue = useQueue('note');
  const { rooms, children } = useDirectory();
  const original = useRecordWithUnsent('note', ROUTES.notes, id);
  // Remembered, since each new try at reading clears the error.
  const [wasDeleted, setWasDeleted] = useState(false);
  if (original.error?.status === 404 && !wasDeleted) setWasDeleted(true);
  const draft = useDraft(
    noteDraftName({ id, ...links }),
    original.formValues(BLANK_NOTE, links),
    noteProblems,
  );
  const nameIn = (options, link) =>
    options.find(({ value }) => value === draft.values[`${link}Id`])?.name ??
    (draft.values[`${link}Id`] && original.data?.[`${link}Name`]);
  const names = {
    classroomName: nameIn(rooms, 'classroom'),
    studentName: nameIn(children, 'student'),
  };

  /** A child of another room is unlinked. */
  function linkRoom(classroomId) {
    const child = children.find(({ value }) => value === draft.values.studentId);
    const stays = [null, draft.values.classroomId, child?.classroomId].includes(classroomId);
    draft.change({ classroomId, ...(!stays && { studentId: null }) });
  }

  /** An edit of a note that was deleted elsewhere. Its stored photos went with it. */
  async function saveAsNew({ version, attachmentIds, ...values }) {
    const onPhone = await Promise.all(attachmentIds.map(photos.unsent.uri));
    const saved = await save({
      ...values,
      id: newId(),
      visibility: values.visibility === 'shared' ? 'private' : values.visibility,
      attachmentIds: attachmentIds.filter((photo, index) => onPhone[index]),
    });
    if (saved && original.data) await outbox.discard(original.data.unsent);
    return saved;
  }

  function save(body) {
    const shown = {
      ...names,
      authorUid: viewer.uid,
      authorName: viewer.name,
      updatedAt: new Date().toISOString(),
    };
    return queue(
      { body, shown, photoIds: body.attachmentIds, parentId: body.observationId ?? undefined },
      { draft, done: 'Note saved.' },
    );
  }
  return { original, draft, save: wasDeleted ? saveAsNew : save, wasDeleted, linkRoom, ...names };
}
