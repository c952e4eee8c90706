import { thisYearsRooms } from '../classrooms/queries.js';
import { jsonRows, sql } from '../db/sql.js';
import { byId, route } from '../http/schemas.js';
import { readRoutes } from '../records/routes.js';
import { readChildProfile } from './childProfile.js';
import { ASSESSMENTS, STUDENTS } from './students.js';

const readDirectory = (db, viewer) =>
  db.rows(sql`
    SELECT c.id, c.name, ${jsonRows(sql`
      SELECT s.id, s.name AS "displayName", s.student_number AS "studentNumber"
      FROM enrollments e JOIN students s ON s.id = e.student_id
      WHERE e.classroom_id = c.id AND e.during @> ${viewer.rosterDay}::date`)} AS children
    FROM ${thisYearsRooms(viewer)} ORDER BY c.name`);

export async function studentRoutes(app) {
  readRoutes(app, STUDENTS);
  readRoutes(app, ASSESSMENTS);

  app.get(
    '/students/:id/profile',
    route('readSchool', 'The child profile', { params: byId }),
    ({ viewer, params }) => readChildProfile(app.db, viewer, params.id),
  );

  app.get(
    '/directory',
    route('readSchool', 'Every room with its children’s names'),
    async ({ viewer }) => ({
      classrooms: await readDirectory(app.db, viewer),
    }),
  );
}
