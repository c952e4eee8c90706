import { attentionReasons } from '@transom/domain/dashboard';
import { roomFidelity } from '@transom/domain/fidelity';
import { currentPeriod, periodState } from '@transom/domain/periods';
import { compareText } from '@transom/domain/text';
import { describeRoom } from '@transom/domain/profile/classroomProfile';
import { roomFigures } from '@transom/domain/profile/roomFigures';
import { roomColumns, thisYearsRooms } from '../classrooms/queries.js';
import { sql } from '../db/sql.js';
import { route } from '../http/schemas.js';
import { periodsJson } from '../periods/queries.js';

// For a room imported while this request was under way.
const NO_FIGURES = roomFigures([], []);

const readRooms = (db, viewer) =>
  db.rows(sql`
    SELECT ${roomColumns(viewer)},
      (SELECT review_on FROM focuses WHERE classroom_id = c.id AND ended_at IS NULL) AS focus_review_on
    FROM ${thisYearsRooms(viewer)} ORDER BY c.name`);

const readSchool = (db, viewer) =>
  db.row(sql`
    SELECT ${periodsJson(viewer)} AS periods, (
      SELECT coalesce(json_object_agg(classroom_id, pending), '{}') FROM (
        SELECT e.classroom_id, count(*) AS pending FROM requests r JOIN enrollments e USING (student_id)
        WHERE r.environment_id = ${viewer.environmentId} AND r.state = 'pending'
          AND e.during @> ${viewer.rosterDay}::date
        GROUP BY e.classroom_id) counts) AS pending_by_room`);

export async function dashboardRoutes(app) {
  app.get(
    '/dashboard',
    route('readSchool', 'Every room’s headline figures'),
    async ({ viewer }) => {
      const { today } = viewer;
      const [rooms, { periods, pendingByRoom }, figures] = await Promise.all([
        readRooms(app.db, viewer),
        readSchool(app.db, viewer),
        app.figuresFor(viewer),
      ]);
      const period = currentPeriod(periods, today);

      const classrooms = rooms.map((room) => {
        const { statusesByPeriod, ...scores } = figures.get(room.id) ?? NO_FIGURES;
        const foi = roomFidelity(room);
        const card = Object.assign(describeRoom(room), scores, {
          assessed: statusesByPeriod[period?.id]?.validated ?? 0,
          foiLevel: foi.level,
          foiRatings: room.latestWalkthrough?.ratings ?? null,
          walkedOn: foi.date,
          pendingRequests: pendingByRoom[room.id] ?? 0,
          focusReviewOn: room.focusReviewOn,
        });
        return Object.assign(card, { reasons: attentionReasons(card, today) });
      });
      return {
        today,
        period: period && { ...period, state: periodState(period, today) },
        classrooms: classrooms.sort((a, b) => compareText(a.name, b.name)),
      };
    },
  );
}
