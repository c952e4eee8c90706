import { id, instant, text } from '../http/schemas.js';
import { readRoutes, writeRoutes } from '../records/routes.js';
import { createBody, editBody } from '../records/writes.js';
import { correctIncident, INCIDENTS, recordIncident, withdrawIncident } from './incidents.js';

const fields = {
  at: instant.optional(),
  type: text,
  antecedent: text.optional(),
  behavior: text,
  consequence: text.optional(),
};
const recorded = createBody({ studentId: id, ...fields });

export async function incidentRoutes(app) {
  readRoutes(app, INCIDENTS);
  writeRoutes(app, [
    ['POST /incidents', 'lead', 'Record an incident', recordIncident, recorded],
    ['PATCH /incidents/:id', 'lead', 'Correct your incident', correctIncident, editBody(fields)],
    ['POST /incidents/:id/withdraw', 'lead', 'Withdraw your incident', withdrawIncident],
  ]);
}
