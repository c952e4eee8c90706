import { partAOf, rateFidelity, ratingsOf } from '@transom/domain/fidelity';
import { questionsIn, walkthroughProblems } from '@transom/domain/forms';
import { z } from 'zod';
import { requireAuthor } from '../access/records.js';
import { currentStage } from '../classrooms/queries.js';
import { commentCount, COMMENTS } from '../comments/comments.js';
import { ORDER } from '../db/paging.js';
import { empty, isoTime, matching, raw, sql } from '../db/sql.js';
import { found, invalid, refuseProblems } from '../http/refusals.js';
import { id as idSchema } from '../http/schemas.js';
import { isSchoolQuestionId, readQuestionSets, setForStage } from '../library/questions.js';
import { recordChange } from '../records/changes.js';
import { embedded, nameOf } from '../records/reads.js';
import {
  applyEdit,
  createOnce,
  requireUnchanged,
  withLockedRecord,
  writtenAt,
} from '../records/writes.js';

const wholeColumns = (viewer) => sql`,
  (SELECT strategy FROM focuses WHERE id = w.focus_id) AS "focusStrategy",
  ${embedded(COMMENTS, viewer, { parentId: raw('w.id') })} AS comments`;

export const WALKTHROUGHS = {
  table: 'walkthroughs',
  what: 'walkthrough',
  permission: 'readSchool',
  filters: { classroomId: idSchema, mine: z.stringbool() },
  order: ORDER.newestFirst,
  select: (viewer, { classroomId, mine, whole }) => sql`
    SELECT w.id, w.classroom_id, (SELECT name FROM classrooms WHERE id = w.classroom_id) AS classroom_name,
      w.author_id AS author_uid, ${nameOf('w.author_id')} AS author_name, 'submitted' AS status,
      w.stage, w.ratings, w.part_b, w.focus_id, w.focus_seen, w.version,
      ${isoTime('w.observed_at')} AS observed_at, ${isoTime('w.submitted_at')} AS submitted_at,
      ${commentCount('w.id')} AS comment_count, w.observed_at AS sort_key
      ${whole ? wholeColumns(viewer) : empty}
    FROM walkthroughs w WHERE w.environment_id = ${viewer.environmentId}
      ${matching({ 'w.classroom_id': classroomId, 'w.author_id': mine ? viewer.uid : undefined })}`,
  present: ({ ratings, ...walkthrough }) => ({ ...walkthrough, ...rateFidelity(ratings) }),
};

export async function readStage(db, viewer, classroomId) {
  const room = sql`SELECT ${currentStage(viewer)} AS stage FROM classrooms c WHERE c.id = ${classroomId}`;
  return (await db.row(room)).stage;
}

/** Part B as it is stored: every question in its wording of that day, with its answer. */
function withAnswers(questions, answers) {
  if (answers.some(({ questionId }) => !questions.some(({ id }) => id === questionId))) {
    throw invalid({ partB: 'An answer belongs to none of this walkthrough’s questions.' });
  }
  return questions.map(({ id, text, required, choices }) => ({
    questionId: id,
    text,
    required,
    choices,
    answer: answers.find(({ questionId }) => questionId === id)?.answer ?? '',
  }));
}

/**
 * A draft keeps the questions it began with, so its answers say which set that was. A school can
 * rewrite its own questions meanwhile, so for those a draft may bring the wording that it had.
 */
async function questionsAsked(tx, viewer, { classroomId, partB, stage }) {
  const bringsWording = ({ questionId, text }) => text && isSchoolQuestionId(questionId);
  if (stage && partB.length > 0 && partB.every(bringsWording)) {
    return questionsIn(partB).map((asked) => ({ required: false, choices: [], ...asked, stage }));
  }
  const sets = await readQuestionSets(tx, viewer);
  const answered = sets.find((set) => set.some(({ id }) => id === partB[0]?.questionId));
  return answered ?? setForStage(sets, await readStage(tx, viewer, classroomId));
}

export const submitWalkthrough = (db, viewer, walkthrough) =>
  createOnce(db, viewer, WALKTHROUGHS, walkthrough, async (tx, insert, id) => {
    const { classroomId, partA, partB, observedAt, focusId = null, focusSeen = null } = walkthrough;
    const questions = await questionsAsked(tx, viewer, walkthrough);
    refuseProblems(walkthroughProblems(walkthrough, questions));
    if (focusId) {
      const focus = sql`SELECT id FROM focuses WHERE id = ${focusId} AND classroom_id = ${classroomId}`;
      found(await tx.row(focus), 'focus');
    }
    await insert({
      classroom_id: classroomId,
      stage: questions[0].stage,
      ratings: ratingsOf(partA),
      part_b: JSON.stringify(withAnswers(questions, partB)),
      focus_id: focusId,
      focus_seen: focusId && focusSeen,
      observed_at: writtenAt(observedAt),
    });
    await recordChange(tx, viewer, `/walkthroughs/${id}`, { action: 'created' });
  });

export const correctWalkthrough = (db, viewer, id, edit) =>
  withLockedRecord(db, viewer, WALKTHROUGHS, id, (tx, stored) => {
    requireAuthor(viewer, stored.authorUid, 'walkthrough');
    requireUnchanged(stored, edit, { classroomId: 'A walkthrough’s classroom can’t be changed.' });
    const questions = questionsIn(stored.partB);
    const { partA, partB, focusSeen } = { ...stored, ...edit };
    const tidied = {
      version: edit.version,
      partA: partAOf(ratingsOf(partA)),
      partB: withAnswers(questions, partB),
      focusSeen: stored.focusId && focusSeen,
    };
    return applyEdit(tx, viewer, WALKTHROUGHS, stored, tidied, (edited) => {
      refuseProblems(walkthroughProblems(edited, questions));
      return {
        ratings: ratingsOf(edited.partA),
        part_b: JSON.stringify(edited.partB),
        focus_seen: edited.focusSeen,
      };
    });
  });
