import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Logger, runOnce } from 'graphile-worker';
import { LOGINS } from '../../../dev/workedExample.js';
import { FREE_TEXT } from '../../admin/eraseMentions.js';
import { raw, sql } from '../../db/sql.js';
import { pushTask } from '../../push/deliver.js';
import { assertExpectedFigures } from './support/expectedFigures.js';
import { openOffice, today } from './support/office.js';

const { db, addSchool, admin } = await openOffice();

const erase = (school, id) => admin(['erase-student', id, '--environment', school.id, '--yes']);

// These change with every back-office write and every request, whoever they are about.
const BOOKKEEPING = ['environments', 'sessions', '_private_tasks'];

/** Every row in the database, so that a table added later is covered too. */
async function everyRow() {
  const tables = await db.rows(sql`
    SELECT schemaname || '.' || tablename AS name FROM pg_tables
    WHERE schemaname IN ('public', 'graphile_worker') AND tablename <> ALL (${BOOKKEEPING})`);
  const found = [];
  for (const { name } of tables) {
    const rows = await db.rows(sql`SELECT to_json(t)::text AS json FROM ${raw(name)} t`);
    found.push(...rows.map(({ json }) => `${name} ${json}`));
  }
  return found.sort();
}

/** Gives a child one of every kind of record, with staff whose phones take pushes. */
async function recordEverything(school, studentNumber) {
  const studentId = await school.childId(studentNumber);
  const logins = [LOGINS.principal, LOGINS.coach, LOGINS.mapleTeacher];
  const staff = await Promise.all(logins.map((email) => school.as(email)));
  for (const one of staff)
    await one.put('/me/push-token', { token: randomUUID(), platform: 'ios' });
  const [principal, coach, teacher] = staff;

  await school.import('bom', ['student_id,date,title', `${studentNumber},2026-09-14,Screen`]);
  const request = await teacher.post('/requests', { studentId, reason: 'Hard mornings' });
  await principal.post(`/requests/${request.id}/approve`);
  await teacher.post('/absences', { studentId, date: today() });
  const visit = await coach.post('/visits', { studentId, scheduledAt: new Date().toISOString() });
  await coach.patch(`/visits/${visit.id}`, { status: 'done' });
  const draft = await coach.post('/recommendations', { studentId, strengths: 'Kind' });
  await coach.post(`/recommendations/${draft.id}/share`);
  const incident = await principal.post('/incidents', { studentId, type: 'Ran', behavior: 'Ran' });
  await principal.post(`/incidents/${incident.id}/withdraw`);

  const photo = await db.row(sql`
    INSERT INTO attachments (environment_id, author_id, image, thumbnail)
    VALUES (${school.id}, ${principal.uid}, '', '') RETURNING id`);
  const note = await principal.post('/notes', {
    studentId,
    title: 'Call',
    attachmentIds: [photo.id],
  });
  await principal.post(`/notes/${note.id}/share`, { uids: [coach.uid] });
}

/** Works through the queue, and returns the pushes that went out. */
async function sendQueuedPushes() {
  const sent = [];
  async function send(push) {
    sent.push(push);
    return { outcome: 'sent' };
  }
  await runOnce({
    pgPool: db.pool,
    logger: new Logger(() => () => {}),
    taskList: { push: pushTask({ db, gateway: { send } }) },
  });
  return sent;
}

test('erasing a child leaves the database as if they had never come', async () => {
  const school = await addSchool();
  await recordEverything(school, '0101');
  assert.notDeepEqual(await sendQueuedPushes(), []);
  const before = await everyRow();

  await school.import('students', ['student_id,name,classroom', '0900,Pia Lund,Maple']);
  await recordEverything(school, '0900');
  const added = (await everyRow()).filter((row) => !before.includes(row)).join('\n');
  for (const table of ['notes', 'attachments', 'notifications', 'changes', '_private_jobs']) {
    assert.ok(added.includes(`.${table} `), table);
  }

  assert.match((await erase(school, '0900')).stdout, /Erased 0900/);
  assert.deepEqual(await sendQueuedPushes(), []);
  assert.deepEqual(await everyRow(), before);
});

test('an erased child leaves the figures, and another school keeps its child of that id', async () => {
  const [school, other] = [await addSchool(), await addSchool()];
  const id = await school.childId('0106');
  assert.ok(JSON.stringify(await school.profile('Maple')).includes(id));

  assert.match((await erase(school, '106')).stderr, /Did you mean "0106"/);
  await erase(school, '0106');
  assert.ok(!JSON.stringify([await school.profile('Maple'), await everyRow()]).includes(id));
  assert.equal((await (await school.as()).send('GET', `/students/${id}/profile`)).status, 404);
  await assertExpectedFigures(other);
});

test('their name goes from records about others, however staff typed it', async () => {
  const school = await addSchool();
  await school.import('students', ['student_id,name,classroom', '0900,Éloïse D’Arcy,Maple']);
  const [principal, coach] = [await school.as(), await school.as(LOGINS.coach)];
  const studentId = await school.childId('0101');
  const note = await principal.post('/notes', {
    title: 'ÉLOÏSE D’ARCY',
    body: "Amara sat with eloise  d'arcy's group.",
    visibility: 'shared',
    sharedWith: [coach.uid],
  });
  await principal.post('/incidents', {
    studentId,
    type: 'Bit Éloïse D’Arcy',
    behavior: "Pushed Eloise D'Arcy",
  });
  await coach.post('/recommendations', {
    studentId,
    primaryFunctions: ['Escape', 'Éloïse D’Arcy', 'A "turn", like Eloise D’Arcy'],
    secondaryFields: { Peers: 'Mei\nÉloïse D’Arcy' },
  });

  assert.match((await erase(school, '0900')).stdout, /in 4 other records/);
  assert.doesNotMatch((await everyRow()).join('\n'), /arcy/i);
  const { body } = await principal.get(`/notes/${note.id}`);
  assert.equal(body, "Amara sat with [erased]'s group.");
  const { items } = await coach.get('/recommendations?state=draft');
  assert.deepEqual(items[0].primaryFunctions, ['Escape', '[erased]', 'A "turn", like [erased]']);
});

// Names of other things, and values that the product writes itself.
const NOT_FREE_TEXT = {
  assessments: ['persona', 'skills', 'ef', 'areas'],
  changes: ['record_path', 'fields'],
  classrooms: ['year', 'name', 'grade'],
  enrollments: ['restated_on', 'replaced_rooms'],
  focuses: ['baseline', 'outcome'],
  notifications: ['kind', 'target_path'],
  periods: ['year', 'name'],
  students: ['student_number', 'name', 'grade'],
};

test('every column of a school’s records that can hold free text is searched', async () => {
  const columns = await db.rows(sql`
    SELECT table_name, column_name FROM information_schema.columns c
    WHERE table_schema = 'public' AND udt_name ~ 'text|char|json'
      AND table_name IN (SELECT table_name FROM information_schema.columns WHERE column_name = 'environment_id')
      AND column_name <> 'environment_id'
      AND NOT EXISTS (SELECT FROM pg_constraint WHERE conrelid::regclass::text = c.table_name
        AND pg_get_constraintdef(oid) LIKE '%(' || c.column_name || ' = ANY %')`);
  const known = (table) => [Object.values(FREE_TEXT[table] ?? {}), NOT_FREE_TEXT[table]].flat(2);
  assert.ok(columns.some(({ columnName }) => columnName === 'primary_functions'));
  assert.deepEqual(
    columns.filter(({ tableName, columnName }) => !known(tableName).includes(columnName)),
    [],
  );
});

test('a name that could mean someone or something else is left in other records', async () => {
  const school = await addSchool();
  const namesakes = ['0900,Mei Tanaka,Cedar', '0901,Will,Cedar'];
  await school.import('students', ['student_id,name,classroom', ...namesakes]);
  const principal = await school.as();
  const note = await principal.post('/notes', { body: 'Mei Tanaka will lead.' });
  for (const id of ['0900', '0901']) assert.match((await erase(school, id)).stdout, /someone else/);
  assert.equal((await principal.get(`/notes/${note.id}`)).body, 'Mei Tanaka will lead.');
});
