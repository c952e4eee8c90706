import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { LOGINS, RIVERBEND, WORKED_EXAMPLE_FILES } from '../../dev/workedExample.js';
import { addEnvironment } from '../admin/environments.js';
import { importLines, itemsOf, openServer } from './support/school.js';

const server = await openServer();

const FILES = WORKED_EXAMPLE_FILES.map(({ kind, file }) => {
  const [header, ...rows] = readFileSync(file, 'utf8').trim().split(/\r?\n/);
  return { kind, header, rows };
});
const [MOVE, RESULTS] = FILES.slice(-2);

/** Every room's profile in a new school made from `files`, without ids or the `ignored` fields. */
async function profilesFrom(files, ignored = []) {
  const { id } = await addEnvironment(server.db, { id: randomUUID(), ...RIVERBEND });
  for (const { kind, header, rows } of files)
    await importLines(server.db, id, kind, [header, ...rows]);
  const principal = await server.as(LOGINS.principal, id);
  const profiles = [];
  for (const room of await itemsOf(principal, '/classrooms')) {
    profiles.push(await principal.get(`/classrooms/${room.id}/profile`));
  }
  const text = JSON.stringify(profiles).replace(/[\da-f-]{36}/g, 'id');
  return JSON.parse(text, (key, value) => (['today', ...ignored].includes(key) ? null : value));
}

const forAnyDraw = (check) =>
  fc.assert(fc.asyncProperty(fc.gen(), check), { seed: 2026, numRuns: 10, endOnFailure: true });

test('neither the order of rows nor the order of imports changes a profile', async () => {
  const expected = await profilesFrom(FILES);
  await forAnyDraw(async (draw) => {
    const shuffled = (items) => draw(fc.shuffledSubarray, items, { minLength: items.length });
    const roster = FILES.slice(0, -2).map((file) => ({ ...file, rows: shuffled(file.rows) }));
    const results = shuffled(RESULTS.rows);
    const parts = [0, 1, 2].map((part) => ({
      ...RESULTS,
      rows: results.filter((row, index) => index % 3 === part),
    }));
    const later = shuffled([MOVE, ...parts, parts[0]]);
    assert.deepEqual(await profilesFrom([...roster, ...later]), expected);
  });
});

test('later pending and invalid results change no figure', async () => {
  const wordsAboutValidation = ['statuses', 'reason', 'gap'];
  const expected = await profilesFrom(FILES, wordsAboutValidation);
  const retest = fc.tuple(
    fc.constantFrom('Fall,2026-10-02', 'Winter,2026-12-18'),
    fc.constantFrom('pending', 'invalid'),
    fc.integer({ min: 2, max: 100 }),
    fc.integer({ min: 2, max: 100 }),
  );
  const header = 'student_id,period,date,validation,brain_score,skill: Memory';
  const students = FILES.find(({ kind }) => kind === 'students').rows;
  await forAnyDraw(async (draw) => {
    const rows = students.map((row) => [row.split(',')[0], ...draw(() => retest)].join());
    const files = [...FILES, { kind: 'results', header, rows }];
    assert.deepEqual(await profilesFrom(files, wordsAboutValidation), expected);
  });
});
