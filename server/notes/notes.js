import { noteProblems } from '@transom/domain/forms';
import { fold } from '@transom/domain/text';
import { requireAuthor } from '../access/records.js';
import { selectColleagues } from '../account/queries.js';
import { sql } from '../db/sql.js';
import { invalid, notFound, refuseProblems } from '../http/refusals.js';
import { notify } from '../notifications/notify.js';
import { setPhotos } from '../photos/attachments.js';
import { recordChange } from '../records/changes.js';
import { readRecord } from '../records/reads.js';
import { applyEdit, createOnce, withLockedRecord } from '../records/writes.js';
import { NOTES } from './collection.js';
import { requireLinksAgree } from './links.js';

const BLANK_NOTE = {
  title: '',
  body: '',
  visibility: 'private',
  sharedWith: [],
  attachmentIds: [],
  classroomId: null,
  studentId: null,
  observationId: null,
};

function columnsOf(note) {
  refuseProblems(noteProblems(note));
  if (note.visibility === 'private' && note.sharedWith.length > 0) {
    throw invalid({ sharedWith: 'A private note is its author’s alone. Make it shared instead.' });
  }
  if (note.visibility === 'shared' && note.sharedWith.length === 0) {
    throw invalid({ sharedWith: 'Choose at least one colleague to share the note with.' });
  }
  return {
    title: note.title,
    body: note.body,
    search_text: fold(`${note.title} ${note.body}`),
    visibility: note.visibility,
    shared_with: note.sharedWith,
    classroom_id: note.classroomId,
    student_id: note.studentId,
    observation_id: note.observationId,
    updated_at: sql`now()`,
  };
}

/** Tells the note's new readers, and takes the news back from those who lost it. */
async function updateReaders(tx, viewer, note, before) {
  const added = note.sharedWith.filter((uid) => !before.sharedWith.includes(uid));
  if (note.visibility !== 'public') {
    await tx.rows(sql`
      DELETE FROM notifications WHERE note_id = ${note.id} AND user_id <> ALL (${note.sharedWith})`);
  }
  if (added.length === 0) return;
  const colleagues = await tx.rows(sql`${selectColleagues(viewer)} AND u.id = ANY (${added})`);
  if (colleagues.length < added.length) throw notFound('colleague');
  await notify(tx, viewer, {
    to: { uids: added },
    kind: 'note',
    targetPath: `/notes/${note.id}`,
    body: `${viewer.name} shared ${note.title ? `the note “${note.title}”` : 'a note'} with you.`,
    noteId: note.id,
  });
}

export const addNote = (db, viewer, given) =>
  createOnce(db, viewer, NOTES, given, async (tx, insert, id) => {
    const note = { ...BLANK_NOTE, ...given, id };
    await requireLinksAgree(tx, note, BLANK_NOTE);
    await insert(columnsOf(note));
    await setPhotos(tx, viewer, 'note_id', id, note.attachmentIds);
    await updateReaders(tx, viewer, note, BLANK_NOTE);
    await recordChange(tx, viewer, `/notes/${id}`, { action: 'created', noteId: id });
  });

const changeNote = (db, viewer, id, editOf) =>
  withLockedRecord(db, viewer, NOTES, id, (tx, stored) => {
    requireAuthor(viewer, stored.authorUid, 'note');
    return applyEdit(tx, viewer, NOTES, stored, editOf(stored), async (note) => {
      await requireLinksAgree(tx, note, stored);
      const columns = columnsOf(note);
      await setPhotos(tx, viewer, 'note_id', id, note.attachmentIds);
      await updateReaders(tx, viewer, note, stored);
      return columns;
    });
  });

export const editNote = (db, viewer, id, edit) =>
  changeNote(db, viewer, id, () =>
    edit.visibility === 'private' ? { sharedWith: [], ...edit } : edit,
  );

export const shareNote = (db, viewer, id, { uids }) =>
  changeNote(db, viewer, id, ({ visibility, sharedWith }) => ({
    visibility: visibility === 'private' ? 'shared' : visibility,
    sharedWith: [...new Set([...sharedWith, ...uids])],
  }));

/** Its photos, history and notifications go with it. */
export async function deleteNote(db, viewer, id) {
  const note = await readRecord(db, viewer, NOTES, id);
  requireAuthor(viewer, note.authorUid, 'note');
  await db.rows(sql`DELETE FROM notes WHERE id = ${id}`);
  return note;
}
