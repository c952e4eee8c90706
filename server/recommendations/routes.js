import { LIMITS } from '@transom/domain/limits';
import { z } from 'zod';
import { filledTextUpTo, id, textUpTo } from '../http/schemas.js';
import { readRoutes, writeRoutes } from '../records/routes.js';
import { createBody, editBody } from '../records/writes.js';
import { draftRecommendation, editDraft, RECOMMENDATIONS, shareDraft } from './recommendations.js';

const label = filledTextUpTo(LIMITS.phrase);
const paragraph = textUpTo(LIMITS.paragraph);
const fields = {
  primaryFunctions: z.array(label).max(20),
  secondaryFields: z.record(label, paragraph),
  preferredReinforcer: paragraph,
  strengths: paragraph,
  areasOfFocus: paragraph,
  interventionsAttempted: paragraph,
};
const draft = createBody(fields).partial().extend({ studentId: id });

export async function recommendationRoutes(app) {
  readRoutes(app, RECOMMENDATIONS);
  writeRoutes(app, [
    ['POST /recommendations', 'coach', 'Start a draft', draftRecommendation, draft],
    ['PATCH /recommendations/:id', 'coach', 'Edit a draft', editDraft, editBody(fields)],
    ['POST /recommendations/:id/share', 'coach', 'Share a draft', shareDraft],
  ]);
}
