import { messageProblems, observationProblems } from '@transom/domain/forms';
import { requireAuthor, requireLinks } from '../access/records.js';
import { commentCount, COMMENTS } from '../comments/comments.js';
import { ORDER } from '../db/paging.js';
import { empty, isoTime, matching, raw, sql } from '../db/sql.js';
import { refuseProblems } from '../http/refusals.js';
import { id as idSchema } from '../http/schemas.js';
import { NOTES } from '../notes/collection.js';
import { attachmentIds, setPhotos } from '../photos/attachments.js';
import { recordChange } from '../records/changes.js';
import { embedded, nameOf, readRecord } from '../records/reads.js';
import {
  applyEdit,
  createOnce,
  requireUnchanged,
  withLockedRecord,
  writtenAt,
} from '../records/writes.js';

const RESPONSES = {
  table: 'observation_responses',
  what: 'response',
  order: ORDER.oldestFirst,
  select: (viewer, { observationId }) => sql`
    SELECT r.id, r.author_id AS uid, ${nameOf('r.author_id')} AS "authorName", r.text,
      ${isoTime('r.at')} AS at, r.at AS sort_key
    FROM observation_responses r
    WHERE r.environment_id = ${viewer.environmentId} ${matching({ 'r.observation_id': observationId })}`,
};

const THIS_ONE = raw('o.id');

const wholeColumns = (viewer) => sql`,
  ${embedded(NOTES, viewer, { observationId: THIS_ONE })} AS notes,
  ${embedded(COMMENTS, viewer, { parentId: THIS_ONE })} AS comments`;

export const OBSERVATIONS = {
  table: 'observations',
  what: 'observation',
  permission: 'readSchool',
  filters: { classroomId: idSchema },
  order: ORDER.newestFirst,
  select: (viewer, { classroomId, whole }) => sql`
    SELECT o.id, o.classroom_id, (SELECT name FROM classrooms WHERE id = o.classroom_id) AS classroom_name,
      o.author_id AS author_uid, ${nameOf('o.author_id')} AS author_name, o.request,
      ${embedded(RESPONSES, viewer, { observationId: THIS_ONE })} AS responses,
      ${attachmentIds('observation_id', 'o.id')} AS attachment_ids,
      ${commentCount('o.id')} AS comment_count, ${isoTime('o.at')} AS at, o.version, o.at AS sort_key
      ${whole ? wholeColumns(viewer) : empty}
    FROM observations o
    WHERE o.environment_id = ${viewer.environmentId} ${matching({ 'o.classroom_id': classroomId })}`,
};

export const startObservation = (db, viewer, observation) =>
  createOnce(db, viewer, OBSERVATIONS, observation, async (tx, insert, id) => {
    refuseProblems(observationProblems(observation));
    await insert({
      classroom_id: observation.classroomId,
      request: observation.request,
      at: writtenAt(observation.at),
    });
    await setPhotos(tx, viewer, 'observation_id', id, observation.attachmentIds ?? []);
    await recordChange(tx, viewer, `/observations/${id}`, { action: 'created' });
  });

export async function respondToObservation(db, viewer, observationId, response) {
  await requireLinks(db, viewer, { observationId });
  await createOnce(db, viewer, RESPONSES, response, (tx, insert) => {
    refuseProblems(messageProblems(response));
    return insert({
      observation_id: observationId,
      text: response.text,
      at: writtenAt(response.at),
    });
  });
  return readRecord(db, viewer, OBSERVATIONS, observationId);
}

/** Any principal may add photos, and `addAttachmentIds` does so without knowing the present ones. */
export const editObservation = (db, viewer, id, { addAttachmentIds = [], ...edit }) =>
  withLockedRecord(db, viewer, OBSERVATIONS, id, (tx, stored) => {
    const { request, attachmentIds: kept } = { ...stored, ...edit };
    if (request !== stored.request || stored.attachmentIds.some((photo) => !kept.includes(photo))) {
      requireAuthor(viewer, stored.authorUid, 'observation');
    }
    requireUnchanged(stored, edit, { classroomId: 'An observation’s classroom can’t be changed.' });
    const photos = [...new Set([...kept, ...addAttachmentIds])];
    return applyEdit(
      tx,
      viewer,
      OBSERVATIONS,
      stored,
      { ...edit, attachmentIds: photos },
      async (edited) => {
        refuseProblems(observationProblems(edited));
        await setPhotos(tx, viewer, 'observation_id', id, photos);
        return { request };
      },
    );
  });
