import { ROUTES } from '@/config/routes';

/** The lists that show each kind of record. */
const LISTED_AT = {
  note: ({ classroomId }) => [ROUTES.notes.list(), ROUTES.notes.list({ classroomId })],
  walkthrough: ({ classroomId }) => [
    ROUTES.walkthroughs.list({ mine: true }),
    ROUTES.walkthroughs.list({ classroomId }),
  ],
  observation: ({ classroomId }) => [ROUTES.observations.list({ classroomId })],
  incident: ({ studentId }) => [ROUTES.incidents.list(), ROUTES.incidents.list({ studentId })],
};

/** The single reads that show an item: its own page or its parent's, its child's, and a walked room's. */
function pagesOf({ kind, action, recordId, parentId, preview }) {
  const { parentType = 'observation', studentId, classroomId } = preview;
  return [
    LISTED_AT[kind] && action !== 'remove' && ROUTES[`${kind}s`].one(recordId),
    parentId && ROUTES[`${parentType}s`].one(parentId),
    studentId && ROUTES.students.one(studentId, 'profile'),
    kind === 'walkthrough' && ROUTES.classrooms.one(classroomId, 'profile'),
  ].filter(Boolean);
}

/**
 * Reads the screen again, and every place that shows a `sent` item. The item is about to leave the
 * outbox, and would be missing from those places if the signal then dropped.
 */
export function readAfterSending({ cache, session }, sent) {
  const onScreen = cache.refresh();
  if (!sent || sent.environmentId !== session.current()?.environmentId) return onScreen;
  const scope = session.scope();
  const lists = LISTED_AT[sent.kind]?.(sent.preview) ?? [];
  return Promise.all([
    onScreen,
    ...lists.map((path) => cache.readAhead(cache.pagedQuery(scope, path))),
    ...pagesOf(sent).map((path) => cache.readAhead(cache.query(scope, path))),
  ]);
}
