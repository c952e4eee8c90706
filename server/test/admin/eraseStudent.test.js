import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LOGINS } from '../../../dev/workedExample.js';
import { raw, sql } from '../../db/sql.js';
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

test('erasing a child leaves the database as if they had never come', async () => {
  const school = await addSchool();
  await recordEverything(school, '0101');
  const before = await everyRow();

  await school.import('students', ['student_id,name,classroom', '0900,Pia Lund,Maple']);
  await recordEverything(school, '0900');
  const added = (await everyRow()).filter((row) => !before.includes(row)).join('\n');
  for (const table of ['notes', 'attachments', 'notifications', 'changes', '_private_jobs']) {
    assert.ok(added.includes(`.${table} `), table);
  }

  assert.match((await erase(school, '0900')).stdout, /Erased 0900/);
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
  await principal.post('/incidents', { studentId, type: 'Push', behavior: "Pushed Eloise D'Arcy" });
  await coach.post('/recommendations', {
    studentId,
    secondaryFields: { Peers: 'Mei\nÉloïse D’Arcy' },
  });

  assert.match((await erase(school, '0900')).stdout, /in 4 other records/);
  assert.doesNotMatch((await everyRow()).join('\n'), /arcy/i);
  const { body } = await principal.get(`/notes/${note.id}`);
  assert.equal(body, "Amara sat with [erased]'s group.");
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
