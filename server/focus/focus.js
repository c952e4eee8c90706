import { figureFor, reviewDateProblems } from '@transom/domain/focus';
import { readPresentFocus, readProfile } from '../classrooms/profiles.js';
import { selectFocuses } from '../classrooms/queries.js';
import { sql } from '../db/sql.js';
import { conflict, refuseProblems } from '../http/refusals.js';
import { recordChange } from '../records/changes.js';
import { createOnce, withLockedRecord } from '../records/writes.js';

export const FOCUSES = { table: 'focuses', what: 'focus', select: selectFocuses };

// now() is when the transaction began, which may be before the focus it waited for and replaces.
const THIS_INSTANT = sql`clock_timestamp()`;

/** Keeps the figure `after`, which later results and walkthroughs would otherwise move. */
async function endPresentFocus(tx, viewer, classroomId, after = null) {
  const ended = await tx.row(sql`
    UPDATE focuses SET ended_at = ${THIS_INSTANT}, outcome = ${after && JSON.stringify(after)}
    WHERE classroom_id = ${classroomId} AND ended_at IS NULL RETURNING id`);
  if (ended) await recordChange(tx, viewer, `/focuses/${ended.id}`, { fields: ['endedOn'] });
}

/** Pins one of the strategies that the room's profile offers, in place of its present focus. */
export const setFocus = (db, viewer, focus) =>
  createOnce(db, viewer, FOCUSES, focus, async (tx, insert) => {
    const { classroomId, title, topic, reviewOn } = focus;
    refuseProblems(reviewDateProblems(reviewOn, viewer.today));
    await tx.rows(sql`SELECT FROM classrooms WHERE id = ${classroomId} FOR NO KEY UPDATE`);
    const profile = await readProfile(tx, viewer, classroomId);
    const offered = [profile, ...profile.skillScores].flatMap(({ strategies }) => strategies);
    const chosen = offered.find((one) => one.title === title && (!topic || one.topic === topic));
    if (!chosen) throw conflict('This strategy is not among those for the room’s latest results.');

    // Without the children, so that erasing one leaves nothing here.
    const { studentIds, ...strategy } = chosen;
    const baseline = figureFor(strategy, profile);
    await endPresentFocus(tx, viewer, classroomId, profile.focus?.after);
    await insert({
      classroom_id: classroomId,
      strategy: JSON.stringify(strategy),
      baseline: baseline && JSON.stringify(baseline),
      review_on: reviewOn,
      started_at: THIS_INSTANT,
    });
  });

export const endFocus = (db, viewer, id) =>
  withLockedRecord(db, viewer, FOCUSES, id, async (tx, { classroomId, endedOn }) => {
    if (endedOn) return;
    const present = await readPresentFocus(tx, viewer, classroomId);
    await endPresentFocus(tx, viewer, classroomId, present?.after);
  });
