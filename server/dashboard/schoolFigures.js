import { roomFigures } from '@transom/domain/profile/roomFigures';
import { HEADLINE_SCORES, rosterJson, thisYearsRooms } from '../classrooms/queries.js';
import { jsonRows, sql } from '../db/sql.js';
import { periodsJson } from '../periods/queries.js';

const readRosters = (db, viewer) =>
  db.row(sql`
    SELECT ${periodsJson(viewer)} AS periods, ${jsonRows(sql`
      SELECT c.id, c.program_model AS "programModel", ${rosterJson(viewer, HEADLINE_SCORES)} AS children
      FROM ${thisYearsRooms(viewer)}`)} AS rooms`);

async function workOut(db, viewer) {
  const { periods, rooms } = await readRosters(db, viewer);
  return new Map(
    rooms.map(({ id, programModel, children }) => [
      id,
      { programModel, ...roomFigures(children, periods) },
    ]),
  );
}

/**
 * Makes `figuresFor(viewer)`: each room's figures, by room id. They follow from what the back office
 * imported and from the day, so they are worked out again only when one of those has moved on. Every
 * request reads the revision from the database, which keeps several servers in step.
 */
export function rememberSchoolFigures(db) {
  const remembered = new Map();
  return function figuresFor(viewer) {
    const { environmentId, revision, rosterDay } = viewer;
    const stamp = `${revision} ${rosterDay}`;
    if (remembered.get(environmentId)?.stamp !== stamp) {
      const figures = workOut(db, viewer);
      remembered.set(environmentId, { stamp, figures });
      figures.catch(() => remembered.delete(environmentId));
    }
    return remembered.get(environmentId).figures;
  };
}
