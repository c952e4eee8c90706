import { z } from 'zod';
import { byId, id, listQuery, route } from '../http/schemas.js';
import { listClassrooms, readClassroom, readDetailedProfile, readProfile } from './profiles.js';

const periodChoice = z.object({ from: id, to: id }).partial();

export async function classroomRoutes(app) {
  const { db } = app;

  app.get(
    '/classrooms',
    route('readSchool', 'This year’s classrooms, by name', { querystring: listQuery() }),
    ({ viewer, query }) => listClassrooms(db, viewer, query),
  );

  app.get(
    '/classrooms/:id',
    route('readSchool', 'A classroom', { params: byId }),
    ({ viewer, params }) => readClassroom(db, viewer, params.id),
  );

  app.get(
    '/classrooms/:id/profile',
    route('readSchool', 'The classroom profile', { params: byId, querystring: periodChoice }),
    ({ viewer, params, query }) => readProfile(db, viewer, params.id, query),
  );

  app.get(
    '/classrooms/:id/details',
    route('readSchool', 'The detailed profile: journey, FOI history, EF and personas', {
      params: byId,
    }),
    ({ viewer, params }) => readDetailedProfile(db, viewer, params.id),
  );
}
