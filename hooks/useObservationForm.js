import { observationProblems } from '@transom/domain/forms';
import { ROUTES } from '@/config/routes';
import { useViewer } from '@/contexts/ViewerContext';
import { useClassroom } from './useClassroom';
import { useDraft } from './useDraft';
import { useQueue, useRecordWithUnsent, useUnsent } from './useOutbox';

/** Edits the observation `id`, or else starts one in a room. */
export function useObservationForm({ id, classroomId }) {
  const viewer = useViewer();
  const queue = useQueue('observation');
  const original = useRecordWithUnsent('observation', ROUTES.observations, id);
  const { profile, room } = useClassroom(classroomId);
  const blank = {
    classroomId,
    classroomName: room?.name,
    request: '',
    attachmentIds: [],
    at: null,
  };
  const start = original.formValues(blank);
  // Each photo still queued will have made a new version by the time this edit is sent.
  const queued = useUnsent('photo').filter(
    ({ unsent }) => unsent.parentId === id && !start.attachmentIds.includes(unsent.recordId),
  );
  const withQueued = queued.length > 0 && {
    version: start.version + queued.length,
    attachmentIds: [...start.attachmentIds, ...queued.map((photo) => photo.id)],
  };
  const draft = useDraft(
    `observation/${id ?? classroomId}`,
    { ...start, ...withQueued },
    observationProblems,
  );

  function save({ classroomName, at, ...values }) {
    const body = { ...values, at: at ?? new Date().toISOString() };
    const shown = { classroomName, authorUid: viewer.uid, authorName: viewer.name };
    return queue(
      { body, shown, photoIds: body.attachmentIds },
      { draft, done: id ? 'Observation saved.' : 'Observation started.' },
    );
  }
  return { draft, save, waitingFor: id ? original.awaited : !room && profile };
}
