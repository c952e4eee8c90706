import { LIMITS } from '@transom/domain/limits';
import { day, id, optionalText, textUpTo } from '../http/schemas.js';
import { readRoutes, writeRoutes } from '../records/routes.js';
import { createBody } from '../records/writes.js';
import { ABSENCES, recordAbsence } from './absences.js';

const absence = createBody({
  studentId: id,
  date: day,
  note: optionalText(textUpTo(LIMITS.paragraph)).default(''),
});

export async function absenceRoutes(app) {
  readRoutes(app, ABSENCES);
  writeRoutes(app, [['POST /absences', 'teach', 'Record an absence', recordAbsence, absence]]);
}
