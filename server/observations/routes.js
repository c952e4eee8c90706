import { id, ids, instant, text } from '../http/schemas.js';
import { readRoutes, writeRoutes } from '../records/routes.js';
import { createBody, editBody } from '../records/writes.js';
import {
  editObservation,
  OBSERVATIONS,
  respondToObservation,
  startObservation,
} from './observations.js';

const started = createBody({
  classroomId: id,
  request: text,
  attachmentIds: ids.optional(),
  at: instant.optional(),
});
const edit = editBody({
  classroomId: id,
  request: text,
  attachmentIds: ids,
  addAttachmentIds: ids,
});
const response = createBody({ text, at: instant.optional() });

export async function observationRoutes(app) {
  readRoutes(app, OBSERVATIONS);
  writeRoutes(app, [
    ['POST /observations', 'lead', 'Start an observation', startObservation, started],
    ['PATCH /observations/:id', 'lead', 'Change its request or photos', editObservation, edit],
    ['POST /observations/:id/responses', 'lead', 'Add a response', respondToObservation, response],
  ]);
}
