import { rateFidelity } from '@transom/domain/fidelity';
import { buildClassroomProfile } from '@transom/domain/profile/classroomProfile';
import { ORDER, readPage } from '../db/paging.js';
import { sql } from '../db/sql.js';
import { found, invalid } from '../http/refusals.js';
import { strategyFinder } from '../library/shelves.js';
import { historyColumns, profileColumns, thisYearsRooms } from './queries.js';

const findRoom = (db, viewer, id, columns = profileColumns(viewer)) =>
  db.row(sql`SELECT ${columns} FROM ${thisYearsRooms(viewer)} AND c.id = ${id}`);

const readRoom = async (db, viewer, id, columns) =>
  found(await findRoom(db, viewer, id, columns), 'classroom');

const profileOf = (room, { today }, choice) =>
  buildClassroomProfile({
    room,
    periods: room.periods,
    findStrategies: strategyFinder(room.library),
    today,
    choice,
  });

function checkChoice(periods, choice) {
  const [from, to] = [choice.from, choice.to].map(
    (id) =>
      id &&
      periods.indexOf(
        found(
          periods.find((period) => period.id === id),
          'period',
        ),
      ),
  );
  if (from >= to) throw invalid({ from: 'The first period must come before the second.' });
}

export async function readProfile(db, viewer, id, choice = {}) {
  const room = await readRoom(db, viewer, id);
  checkChoice(room.periods, choice);
  return profileOf(room, viewer, choice);
}

/** The present focus as the profile shows it. An earlier year's room has no profile. */
export async function readPresentFocus(db, viewer, id) {
  const room = await findRoom(db, viewer, id);
  return room && profileOf(room, viewer).focus;
}

export async function readDetailedProfile(db, viewer, id) {
  const room = await readRoom(
    db,
    viewer,
    id,
    sql`${profileColumns(viewer)}, ${historyColumns(viewer)}`,
  );
  const { today, classroom, compared, children, groups, ef, foi, focus } = profileOf(room, viewer);
  return {
    today,
    classroom,
    compared,
    children,
    groups,
    ef,
    foi,
    stages: room.stages,
    focuses: room.focuses.map((stored) => (stored.endedOn ? stored : focus)),
    foiHistory: room.walkthroughs.map(({ ratings, ...visit }) => ({
      ...visit,
      ...rateFidelity(ratings),
    })),
  };
}

/** The specification's Classroom. */
function asClassroom(room, viewer) {
  const { classroom, skillScores } = profileOf(room, viewer);
  return {
    ...classroom,
    skillScores: skillScores.map(({ skill, value }) => ({ skill, value })),
    strategies: room.strategies,
  };
}

export const readClassroom = async (db, viewer, id) =>
  asClassroom(await readRoom(db, viewer, id), viewer);

export async function listClassrooms(db, viewer, paging) {
  const rooms = sql`SELECT ${profileColumns(viewer)}, c.name AS sort_key FROM ${thisYearsRooms(viewer)}`;
  const { items, next } = await readPage(db, rooms, ORDER.byName, paging);
  return { items: items.map((room) => asClassroom(room, viewer)), next };
}
