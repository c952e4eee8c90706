import { LIMITS } from '@transom/domain/limits';
import { z } from 'zod';
import { filledTextUpTo, id, optionalText, textUpTo } from '../http/schemas.js';
import { readRoutes, writeRoutes } from '../records/routes.js';
import { createBody, editBody } from '../records/writes.js';
import {
  draftRecommendation,
  editDraft,
  RECOMMENDATIONS,
  shareDraft,
  stateSchema,
} from './recommendations.js';

const label = filledTextUpTo(LIMITS.phrase);
const paragraph = textUpTo(LIMITS.paragraph);
const fields = {
  studentId: id,
  state: stateSchema,
  primaryFunctions: z.array(label).max(20),
  secondaryFields: z.record(label, paragraph),
  preferredReinforcer: optionalText(paragraph),
  strengths: optionalText(paragraph),
  areasOfFocus: optionalText(paragraph),
  interventionsAttempted: optionalText(paragraph),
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
