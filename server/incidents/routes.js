import { id, instant, optionalText, text } from '../http/schemas.js';
import { readRoutes, writeRoutes } from '../records/routes.js';
import { createBody, editBody } from '../records/writes.js';
import { correctIncident, INCIDENTS, recordIncident, withdrawIncident } from './incidents.js';

const fields = {
  studentId: id,
  at: instant.optional(),
  type: text,
  antecedent: optionalText(),
  behavior: text,
  consequence: optionalText(),
};
const recorded = createBody(fields);

export async function incidentRoutes(app) {
  readRoutes(app, INCIDENTS);
  writeRoutes(app, [
    ['POST /incidents', 'lead', 'Record an incident', recordIncident, recorded],
    ['PATCH /incidents/:id', 'lead', 'Correct your incident', correctIncident, editBody(fields)],
    ['POST /incidents/:id/withdraw', 'lead', 'Withdraw your incident', withdrawIncident],
  ]);
}
