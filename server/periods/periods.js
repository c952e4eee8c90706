import { PROGRAM_MODELS } from '@transom/domain/classrooms';
import { sum } from '@transom/domain/figures';
import {
  ASSESSMENT_STATUSES,
  extensionProblems,
  periodState,
  VALIDATIONS,
} from '@transom/domain/periods';
import { bestStatus, byChildName } from '@transom/domain/scores';
import { compareText } from '@transom/domain/text';
import { readRoomsWithChildren } from '../classrooms/queries.js';
import { sql } from '../db/sql.js';
import { conflict, found, refuseProblems } from '../http/refusals.js';
import { recordChange } from '../records/changes.js';
import { periodsJson } from './queries.js';

const countsIn = (rooms, { id }) =>
  Object.fromEntries(
    ASSESSMENT_STATUSES.map((status) => [
      status,
      sum(rooms.map((room) => room.statusesByPeriod[id]?.[status] ?? 0)),
    ]),
  );

/** Periods with their state, and how many of today's children stand where in each. */
export async function readPeriods({ db, figuresFor }, viewer, filters) {
  const [{ periods }, figures] = await Promise.all([
    db.row(sql`SELECT ${periodsJson(viewer, filters)} AS periods`),
    figuresFor(viewer),
  ]);
  const rooms = [...figures.values()];
  const roomsOf = (program) => rooms.filter(({ programModel }) => programModel === program);
  return periods.map((period) => ({
    id: period.id,
    environmentId: viewer.environmentId,
    name: period.name,
    start: period.start,
    end: period.end,
    state: periodState(period, viewer.today),
    counts: countsIn(rooms, period),
    countsByProgram: Object.fromEntries(
      PROGRAM_MODELS.map((program) => [program, countsIn(roomsOf(program), period)]),
    ),
  }));
}

export async function readPeriod(app, viewer, id) {
  const [period] = await readPeriods(app, viewer, { id, year: viewer.year });
  return found(period, 'period');
}

/**
 * Makes `statusOf(studentId)` for the period. Its results are read in one pass, because a lookup for
 * each child costs more with every school in the database.
 */
export async function readStatuses(db, period) {
  const rows = await db.rows(sql`
    SELECT validation, json_agg(student_id) AS student_ids FROM assessments
    WHERE period_id = ${period.id} GROUP BY validation`);
  const having = new Map(rows.map((row) => [row.validation, new Set(row.studentIds)]));
  return (id) => bestStatus(VALIDATIONS.filter((one) => having.get(one)?.has(id)));
}

/** Every room's children, each with where they stand in the period. */
export async function readPeriodRooms(db, viewer, period) {
  const [rooms, statusOf] = await Promise.all([
    readRoomsWithChildren(db, viewer),
    readStatuses(db, period),
  ]);
  return rooms
    .sort((a, b) => compareText(a.name, b.name))
    .map(({ children, ...room }) => ({
      ...room,
      children: children.sort(byChildName).map((child) => ({
        id: child.id,
        displayName: child.displayName,
        status: statusOf(child.id),
      })),
    }));
}

/** `decide` sees the locked period, and returns the columns to set and the fields that change. */
const changePeriod = (db, viewer, id, decide) =>
  db.transaction(async (tx) => {
    await tx.rows(sql`
      SELECT FROM periods WHERE id = ${id} AND environment_id = ${viewer.environmentId}
      FOR NO KEY UPDATE`);
    const { periods } = await tx.row(
      sql`SELECT ${periodsJson(viewer, { id, year: viewer.year })} AS periods`,
    );
    const period = found(periods[0], 'period');
    const { set, fields = ['state'] } = decide(period, periodState(period, viewer.today));
    await tx.rows(sql`UPDATE periods SET ${set} WHERE id = ${id}`);
    await recordChange(tx, viewer, `/periods/${id}`, { fields });
  });

export const extendPeriod = (db, viewer, id, { end }) =>
  changePeriod(db, viewer, id, (period) => {
    refuseProblems(extensionProblems(period, end, viewer.today));
    return { set: sql`extended_to = ${end}, reopened = false`, fields: ['end', 'state'] };
  });

export const reopenPeriod = (db, viewer, id) =>
  changePeriod(db, viewer, id, ({ name }, state) => {
    if (state !== 'closed') throw conflict(`${name} is not closed, so it can’t be reopened.`);
    return { set: sql`reopened = true` };
  });

export const closePeriod = (db, viewer, id) =>
  changePeriod(db, viewer, id, ({ name }, state) => {
    if (state === 'closed') throw conflict(`${name} is already closed.`);
    if (state !== 'reopened') throw conflict(`${name} closes by itself after its end date.`);
    return { set: sql`reopened = false` };
  });
