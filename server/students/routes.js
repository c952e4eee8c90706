import { readRoomsWithChildren } from '../classrooms/queries.js';
import { byId, route } from '../http/schemas.js';
import { readRoutes } from '../records/routes.js';
import { readChildProfile } from './childProfile.js';
import { ASSESSMENTS, STUDENTS } from './students.js';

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
      classrooms: await readRoomsWithChildren(app.db, viewer),
    }),
  );
}
