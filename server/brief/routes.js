import { z } from 'zod';
import { readProfile } from '../classrooms/profiles.js';
import { byId, id, route } from '../http/schemas.js';
import { withoutNames } from './withoutNames.js';

const choices = z.object({ names: z.stringbool(), from: id, to: id }).partial();

export async function briefRoutes(app) {
  app.get(
    '/classrooms/:id/brief.pdf',
    route('readSchool', 'The profile on one page, for a meeting with the teacher', {
      params: byId,
      querystring: choices,
    }),
    async ({ viewer, params, query: { names = false, ...periods } }, reply) => {
      const whole = await readProfile(app.db, viewer, params.id, periods);
      const profile = names ? whole : await withoutNames(app.db, viewer, whole);
      // The PDF library and its fonts are large, so a server loads them with its first brief.
      const { drawBrief } = await import('./drawBrief.js');
      const pdf = await drawBrief({ ...profile, names, schoolName: viewer.schoolName });
      return reply.type('application/pdf').send(pdf);
    },
  );
}
