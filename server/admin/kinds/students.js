import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { sql } from '../../db/sql.js';
import { DATE_COLUMN } from '../cells/dates.js';
import { grade } from '../cells/grades.js';
import { groupBy } from '../groupBy.js';
import { updated } from '../changes.js';
import { AdminRefusal, Unreadable } from '../refusal.js';
import {
  ANY_STUDENT_ID,
  childLabel,
  loadChildren,
  loadRooms,
  notInThisYear,
  ROOM_SYNONYMS,
} from './directories.js';
import { CHILD_SYNONYMS, nameColumns, nameIn } from './names.js';
import { applyPlacements } from './placements.js';
import { RoomHistory } from './roomHistory.js';
import { checkBirthDate, checkIdentity, checkStatus } from './studentChecks.js';

const knownRoom = (text, { rooms, environment }) =>
  rooms.find(text) ??
  rooms.lookalikeFault(text) ??
  new Unreadable(notInThisYear('classroom', text, rooms.all, environment));

const columns = {
  student_id: ANY_STUDENT_ID,
  ...nameColumns(CHILD_SYNONYMS),
  classroom: { required: true, read: knownRoom, synonyms: ROOM_SYNONYMS },
  grade: { clearable: true, read: grade, synonyms: ['grade level', 'gr'] },
  birth_date: {
    ...DATE_COLUMN,
    clearable: true,
    synonyms: ['dob', 'date of birth', 'birthday', 'born'],
  },
  since: {
    ...DATE_COLUMN,
    datesHistory: true,
    synonyms: ['moved on', 'move date', 'effective date', 'in room since'],
  },
  left_on: {
    ...DATE_COLUMN,
    clearable: true,
    synonyms: ['left', 'date left', 'exit date', 'leave date', 'withdrawal date', 'withdrawn on'],
  },
};

async function load(tx, environment) {
  const enrollments = await tx.rows(sql`
    SELECT e.student_id, e.classroom_id, e.starts_on, e.ends_on, e.restated_on, e.replaced_rooms
    FROM classrooms c JOIN enrollments e ON e.classroom_id = c.id
    WHERE c.environment_id = ${environment.id} AND c.year = ${environment.year}
    ORDER BY e.starts_on`);
  const byChild = groupBy(enrollments, (enrollment) => enrollment.studentId);
  const rooms = await loadRooms(tx, environment);
  return {
    rooms,
    roomNames: new Map(rooms.all.map(({ id, name }) => [id, name])),
    children: await loadChildren(tx, environment),
    staysOf: (child) => (byChild.get(child.id) ?? []).map(({ studentId, ...stay }) => stay),
  };
}

/** The day a stay ends, unless another room follows at once. */
const leavingDay = (stays, index) =>
  stays[index].endsOn === stays[index + 1]?.startsOn ? null : stays[index].endsOn;

/** A child as the report compares them: restating a room is no change. */
const withRooms = (child, stays, roomNames) => ({
  ...child,
  rooms: stays.flatMap(({ classroomId, startsOn }, index) => {
    const leftOn = leavingDay(stays, index);
    const entry = `${roomNames.get(classroomId)} from ${startsOn}`;
    return leftOn ? [entry, `left on ${leftOn}`] : entry;
  }),
});

function planChild(run, row, { children, staysOf, roomNames }) {
  const { student_id: studentNumber, grade, birth_date: birthDate, since } = row.values;
  const stored = children.find(studentNumber);
  const name = nameIn(run, row, { isNew: !stored, what: 'child' });
  if (!stored && !since) run.requireForNew(row, 'child', ['classroom']);

  const blank = { id: randomUUID(), environmentId: run.environment.id, studentNumber };
  const given = { name, grade, birthDate };
  const child = updated(stored ?? { ...blank, grade: null, birthDate: null }, given);
  const storedStays = staysOf(child);
  const history = new RoomHistory(storedStays, child.withdrawnOn);
  applyPlacements(run, history, childLabel(child), row.rows);
  checkBirthDate(run, row, child);
  checkIdentity(run, stored, child, children);
  checkStatus(run, row, child, history);

  const { stays } = history;
  child.withdrawnOn = history.withdrawnOn;
  const before = stored && withRooms(stored, storedStays, roomNames);
  const changed = run.count(childLabel(child), before, withRooms(child, stays, roomNames));
  return changed || !isDeepStrictEqual(stays, storedStays) ? [{ child, stays }] : [];
}

/** Reports the children on the roster whom the file leaves out, and withdraws them if asked to. */
function planAbsent(run, rows, { children, staysOf, roomNames }) {
  const { withdrawAbsent } = run.options;
  if (withdrawAbsent && rows.length === 0) {
    run.problems.refuseIfAny();
    throw new AdminRefusal('The file lists nobody, so --withdraw-absent would empty the school.');
  }
  const inFile = new Set(rows.map((row) => row.values.student_id));
  return children.all.flatMap((child) => {
    if (inFile.has(child.studentNumber)) return [];
    const history = new RoomHistory(staysOf(child), child.withdrawnOn);
    const room = roomNames.get(history.roomOn(run.environment.rosterDay));
    if (!room) return [];
    const line = `${childLabel(child)} (${room})`;
    if (!withdrawAbsent) {
      run.note(
        'On the roster but not in this file, and kept (--withdraw-absent withdraws them)',
        line,
      );
      return [];
    }
    run.note('Withdrawn, because they are not in this file', line);
    run.report.changed += 1;
    history.withdraw(run.environment.rosterDay);
    return [{ child: { ...child, withdrawnOn: history.withdrawnOn }, stays: history.stays }];
  });
}

async function plan(run, rows, school) {
  const undated = ['name', 'first_name', 'last_name', 'grade', 'birth_date'];
  const changes = run
    .merge(rows, (values) => values.student_id, undated)
    .flatMap((row) => planChild(run, row, school))
    .concat(planAbsent(run, rows, school));

  return async () => {
    const children = changes.map(({ child }) => child);
    const enrollments = changes.flatMap(({ child, stays }) =>
      stays.map((stay) => ({ environmentId: child.environmentId, studentId: child.id, ...stay })),
    );
    await run.store('students', 'id', children);
    await run.tx.rows(sql`
      DELETE FROM enrollments e USING classrooms c
      WHERE c.id = e.classroom_id AND c.year = ${run.environment.year}
        AND e.student_id = ANY (${children.map(({ id }) => id)})`);
    await run.store('enrollments', 'student_id, starts_on', enrollments);
  };
}

/** One row for each room a child has been in this year. */
async function exportRows(tx, environment) {
  const { children, staysOf, roomNames } = await load(tx, environment);
  return children.all.flatMap((child) =>
    staysOf(child).map(({ classroomId, startsOn }, index, stays) => ({
      student_id: child.studentNumber,
      name: child.name,
      classroom: roomNames.get(classroomId),
      grade: child.grade,
      birth_date: child.birthDate,
      // Left blank, a room edited in the export is a move on that day and rewrites no history.
      since: stays.length === 1 && startsOn === environment.yearStartsOn ? null : startsOn,
      left_on: leavingDay(stays, index),
    })),
  );
}

export const students = { columns, load, plan, exportRows };
