import { JOURNEY_STAGES } from '@transom/domain/classrooms';
import { FOI_DOMAINS, TOP_RATING } from '@transom/domain/fidelity';
import { SIGHTING_LABELS } from '@transom/domain/focus';
import { z } from 'zod';
import { pageOfList } from '../db/paging.js';
import { found } from '../http/refusals.js';
import { id, instant, listQuery, optionalText, route, text } from '../http/schemas.js';
import { readQuestionSets, setForStage } from '../library/questions.js';
import { readRoutes, writeRoutes } from '../records/routes.js';
import { createBody, editBody } from '../records/writes.js';
import { correctWalkthrough, readStage, submitWalkthrough, WALKTHROUGHS } from './walkthroughs.js';

const oncePer = (field, entry) =>
  z
    .array(entry)
    .refine((entries) => new Set(entries.map((one) => one[field])).size === entries.length, {
      error: `names a ${field} twice`,
    });

const rating = z.int().min(0).max(TOP_RATING).nullable();
const wording = z.object({ text, required: z.boolean(), choices: z.array(text) }).partial();
const fields = {
  classroomId: id,
  status: z
    .literal('submitted', { error: 'must be submitted, because drafts stay on the phone' })
    .optional(),
  partA: oncePer('domain', z.object({ domain: z.enum(FOI_DOMAINS), rating })),
  partB: oncePer(
    'questionId',
    wording.extend({ questionId: text, answer: optionalText().default('') }),
  ),
  focusSeen: z.enum(Object.keys(SIGHTING_LABELS)).nullish(),
};
const submitted = createBody({
  observedAt: instant.optional(),
  stage: z.literal(JOURNEY_STAGES).optional(),
  focusId: id.nullish(),
  ...fields,
});
const questionFilters = {
  classroomId: id,
  stage: z.coerce.number().pipe(z.literal(JOURNEY_STAGES)),
};

export async function walkthroughRoutes(app) {
  const { db } = app;
  readRoutes(app, WALKTHROUGHS);
  writeRoutes(app, [
    ['POST /walkthroughs', 'lead', 'Submit a walkthrough', submitWalkthrough, submitted],
    ['PATCH /walkthroughs/:id', 'lead', 'Correct your own', correctWalkthrough, editBody(fields)],
  ]);

  app.get(
    '/questions',
    route('readSchool', 'List Part B questions', { querystring: listQuery(questionFilters) }),
    async ({ viewer, query }) => {
      const sets = await readQuestionSets(db, viewer);
      const only = query.classroomId ? await readStage(db, viewer, query.classroomId) : query.stage;
      const stages = only ? [only] : JOURNEY_STAGES;
      return pageOfList(
        stages.flatMap((stage) => setForStage(sets, stage)),
        query,
      );
    },
  );

  app.get(
    '/questions/:id',
    route('readSchool', 'Get one question', { params: z.object({ id: text }) }),
    async ({ viewer, params }) => {
      const questions = (await readQuestionSets(db, viewer)).flat();
      return found(
        questions.find((question) => question.id === params.id),
        'question',
      );
    },
  );
}
