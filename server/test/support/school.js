// Every school, person and score in these tests is made up.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { addDays, todayIn } from '@transom/domain/calendar';
import { startTestServer } from '../../../dev/testing/testServer.js';
import { loadWorkedExample, LOGINS, RIVERBEND } from '../../../dev/workedExample.js';
import { importFile } from '../../admin/importFile.js';

/** One server for a test file. */
export async function openServer(options) {
  const server = await startTestServer(options);
  after(() => server.stop());
  return server;
}

/** A day at the worked example's school, counted from today. */
export const dayFromToday = (days) => addDays(todayIn(RIVERBEND.timeZone), days);

export const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** Stops this process's clock at an instant until the test ends. The database keeps its own. */
export function setClock(t, instant = Date.now()) {
  t.mock.timers.reset();
  t.mock.timers.enable({ apis: ['Date'], now: new Date(instant).getTime() });
}

export async function importLines(db, environmentId, kind, lines) {
  const folder = await mkdtemp(join(tmpdir(), 'transom-test-'));
  try {
    const file = join(folder, `${kind}.csv`);
    await writeFile(file, `${lines.join('\n')}\n`);
    return await importFile(db, { environmentId, kind, file });
  } finally {
    await rm(folder, { recursive: true });
  }
}

/**
 * A new copy of the worked example: a caller for each of LOGINS, and the ids of its `rooms` by name
 * and its `children` by student number. All copies share their staff.
 */
export async function addSchool(server, id = randomUUID()) {
  await loadWorkedExample(server.db, id);
  const school = {
    id,
    server,
    /** A new session for someone in this role. */
    signIn: (role) => server.as(LOGINS[role === 'teacher' ? 'mapleTeacher' : role], id),
    import: (kind, ...lines) => importLines(server.db, id, kind, lines),
    async idsBy(field, list) {
      const { items } = await school.principal.get(`${list}?limit=200`);
      return Object.fromEntries(items.map((item) => [item[field], item.id]));
    },
    /** A child in Maple with no records. */
    async addChild() {
      const number = randomUUID();
      await school.import('students', 'student_id,name,classroom', `${number},Wren Abara,Maple`);
      return (await school.idsBy('studentNumber', '/students'))[number];
    },
  };
  for (const [who, email] of Object.entries(LOGINS)) school[who] = await server.as(email, id);
  school.rooms = await school.idsBy('name', '/classrooms');
  school.children = await school.idsBy('studentNumber', '/students');
  return school;
}

export const itemsOf = async (caller, list) => (await caller.get(list)).items;

export const historyOf = (caller, path) => itemsOf(caller, `/changes?recordPath=${path}`);

export const profileOf = (school, room, query = '') =>
  school.principal.get(`/classrooms/${school.rooms[room]}/profile${query}`);

export const cardOf = async (school, room) =>
  (await school.principal.get('/dashboard')).classrooms.find(({ name }) => name === room);
