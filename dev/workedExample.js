// A made-up school whose right figures are known: see worked-example/README.md.
import { fileURLToPath } from 'node:url';
import { addEnvironment } from '@transom/server/admin/environments';
import { importFile } from '@transom/server/admin/importFile';

export const LOGINS = {
  principal: 'principal@example.org',
  secondPrincipal: 'second.principal@example.org',
  coach: 'coach@example.org',
  coachManager: 'coach.manager@example.org',
  mapleTeacher: 'maple.teacher@example.org',
  cedarTeacher: 'cedar.teacher@example.org',
};

export const RIVERBEND = {
  name: 'Riverbend',
  schoolName: 'Riverbend Early Learning',
  timeZone: 'America/Chicago',
  year: '2026-27',
};

export const workedExamplePath = (name) =>
  fileURLToPath(new URL(`worked-example/${name}`, import.meta.url));

/** In the order they are imported. */
export const WORKED_EXAMPLE_FILES = [
  ['staff', 'staff.csv'],
  ['classrooms', 'classrooms.csv'],
  ['periods', 'periods.csv'],
  ['students', 'students.csv'],
  ['students', 'students-november.csv'],
  ['results', 'results.csv'],
].map(([kind, name]) => ({ kind, file: workedExamplePath(name) }));

export async function loadWorkedExample(db, environmentId = 'riverbend') {
  await addEnvironment(db, { id: environmentId, ...RIVERBEND });
  for (const { kind, file } of WORKED_EXAMPLE_FILES) {
    await importFile(db, { environmentId, kind, file });
  }
}
