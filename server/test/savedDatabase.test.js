import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { partAOf } from '@transom/domain/fidelity';
import sharp from 'sharp';
import { LOGINS } from '../../dev/workedExample.js';
import { migrate } from '../db/migrate.js';
import { raw, sql } from '../db/sql.js';
import { assertLike } from './support/checks.js';
import { historyOf, itemsOf, openServer, setClock } from './support/school.js';

const RELEASE = { file: 'saved/1.0.0.sql', migrations: 6, readOn: '2027-01-08T18:00Z' };

const savedRows = {};

async function restore(db) {
  await migrate(db, { count: RELEASE.migrations });
  await db.pool.query(await readFile(new URL(RELEASE.file, import.meta.url), 'utf8'));
  // Otherwise the saved session would have run out by now.
  await db.rows(sql`UPDATE sessions SET last_used_at = now()`);
  const tables = await db.rows(sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  for (const { tablename } of tables) {
    savedRows[tablename] = (await db.row(sql`SELECT count(*) FROM ${raw(tablename)}`)).count;
  }
}

const server = await openServer({ beforeMigrating: restore });
const principal = server.withHeaders({
  authorization: 'Bearer saved-session',
  'x-environment': 'riverbend',
});

const LISTS = {
  '/environments': [
    { schoolName: 'Riverbend Early Learning', timeZone: 'America/Chicago', year: '2026-27' },
  ],
  '/colleagues': [{ name: 'Priya Raman', role: 'coach' }],
  '/classrooms': [{ name: 'Maple', programModel: 'NM', teacherName: 'Rosa Alvarez' }],
  '/students': [{ studentNumber: '0102', displayName: 'José Pérez', classroomName: 'Maple' }],
  '/periods': [
    { name: 'Fall', end: '2026-10-02', state: 'reopened' },
    { name: 'Winter', end: '2027-01-29', state: 'extended' },
  ],
  '/assessments': [
    { date: '2026-12-02', brainScore: 44, neuroAge: 47, persona: 'Explorer', regulated: true },
    { skills: { Memory: 22 }, ef: { 'Working memory': 28 }, areas: { Verbal: 45 } },
  ],
  '/questions?stage=2': [{ text: 'Is the schedule posted?', choices: ['Yes', 'No'] }],
  '/walkthroughs': [{ partA: partAOf([3, 2, 2, 3, 2]), partB: [{ answer: 'Yes' }] }],
  '/comments': [{ parentType: 'walkthrough', text: 'A calm start', authorName: 'Priya Raman' }],
  '/observations': [{ request: 'Watch clean-up', responses: [{ text: 'Took six minutes' }] }],
  '/notes?search=bedtime': [
    { title: 'Family call', studentName: 'José Pérez', sharedWithNames: ['Priya Raman'] },
  ],
  '/incidents': [{ at: '2027-01-05T16:15:00.000Z', type: 'Hitting', consequence: 'Calm corner' }],
  '/absences': [{ date: '2027-01-06', note: 'Fever' }],
  '/requests': [{ reason: 'Hard mornings', state: 'approved', decidedByName: 'Dana Whitfield' }],
  '/consultations': [{ status: 'enrolled', coachName: 'Priya Raman' }],
  '/visits': [{ scheduledAt: '2027-01-20T15:00:00.000Z', status: 'scheduled' }],
  '/recommendations': [
    { primaryFunctions: ['Escape'], secondaryFields: { 'Hardest time': 'Clean-up' } },
  ],
  '/notifications': ['absence', 'recommendation', 'visit', 'request', 'comment', 'validation'].map(
    (kind) => ({ kind }),
  ),
};

const pathOfFirst = async (list) => `${list}/${(await itemsOf(principal, list))[0].id}`;

test('the saved database has a row in every table of its release', () => {
  assert.equal(savedRows.migrations, RELEASE.migrations);
  assert.deepEqual(
    Object.keys(savedRows).filter((table) => savedRows[table] === 0),
    [],
  );
});

test('its session, settings and every list read back', async (t) => {
  setClock(t, RELEASE.readOn);
  assertLike(await principal.get('/me'), { name: 'Dana Whitfield', pushToken: 'saved-phone' });
  assertLike(await principal.get('/config'), { minVersion: '1.0.0', iosUrl: /ios$/ });
  for (const [list, items] of Object.entries(LISTS))
    assertLike(await principal.get(list), { items });
});

test('its profiles, photo, history and draft read back', async (t) => {
  setClock(t, RELEASE.readOn);
  const room = await pathOfFirst('/classrooms');
  assertLike(await principal.get('/dashboard'), { classrooms: [{ growthRate: 10, assessed: 1 }] });
  assertLike(await principal.get(`${room}/profile`), {
    strategies: [{ title: 'Greet each child at the door' }, { title: 'Tray game' }, {}],
    focus: {
      strategy: { steps: ['Show three things', 'Hide one'] },
      baseline: { period: 'Winter', value: 27 },
      reviewOn: '2027-02-04',
      sightings: ['partly'],
    },
  });
  assertLike(await principal.get(`${room}/details`), {
    stages: [{ stage: 2, since: '2026-10-05' }],
  });
  assertLike(await principal.get(`${await pathOfFirst('/students')}/profile`), {
    student: { birthDate: '2022-05-03' },
    activities: [{ title: 'Two-step errands' }],
    bomReports: [{ summary: 'Settling in', entries: [{ label: 'On task', value: '6 minutes' }] }],
  });

  const coach = await server.as(LOGINS.coach);
  const note = await pathOfFirst('/notes');
  const photo = await coach.get(`/attachments/${(await coach.get(note)).attachmentIds[0]}`);
  assertLike(await sharp(photo).metadata(), { width: 8, height: 4 });
  assertLike(await historyOf(coach, note), [
    { fields: ['visibility', 'sharedWith'] },
    { action: 'created' },
  ]);
  assertLike(await itemsOf(coach, '/recommendations?state=draft'), [{ strengths: 'Takes turns' }]);
});

test('its records can still be edited', async () => {
  const edit = { version: 1, behavior: 'Pushed a peer' };
  assertLike(await principal.patch(await pathOfFirst('/incidents'), edit), { ...edit, version: 2 });
});
