import { keepPreviousData } from '@tanstack/react-query';
import { noteProblems } from '@transom/domain/forms';
import { filterBySearch } from '@transom/domain/text';
import { useState } from 'react';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useDirectory } from './useDirectory';
import { useDraft } from './useDraft';
import { useListWithUnsent, useQueue, useRecordWithUnsent } from './useOutbox';

/** The Notes tab. The notes on the phone answer at once, offline too, and the server adds older matches. */
export function useNotes() {
  const { uid } = useViewer();
  const [scope, setScope] = useState(null);
  const [search, setSearch] = useState('');
  const latest = useListWithUnsent('note', ROUTES.notes.list());
  const asksServer = Boolean(latest.readMore && (scope || search.trim()));
  const older = useListWithUnsent(
    'note',
    ROUTES.notes.list({ scope, search: search.trim() }),
    null,
    {
      enabled: asksServer,
      ...(asksServer && { persister: undefined, placeholderData: keepPreviousData }),
    },
  );

  const inScope = (note) =>
    ({
      mine: note.authorUid === uid,
      shared: note.sharedWith?.includes(uid),
      public: note.visibility === 'public',
    })[scope];
  const known = latest.data ?? [];
  const more =
    (asksServer && older.data?.filter(({ id }) => !known.some((note) => note.id === id))) || [];
  const notes = filterBySearch(
    [...known, ...more],
    search,
    ({ title, body }) => `${title} ${body}`,
  ).filter((note) => !scope || inScope(note));
  const paging = asksServer && { readMore: older.readMore, readingMore: older.readingMore };
  return { read: { ...latest, ...paging }, notes, scope, setScope, search, setSearch };
}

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
  const queue = useQueue('note');
  const { rooms, children } = useDirectory();
  const original = useRecordWithUnsent('note', ROUTES.notes, id);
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
  return { original, draft, save, linkRoom, ...names };
}
