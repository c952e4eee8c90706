import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@transom/domain/calendar';
import { LOGINS } from '../../../dev/workedExample.js';
import { counts, noted, openOffice, places, today } from './support/office.js';

const { addSchool } = await openOffice();

const staff = (row) => ['email,name,role,active', row];

test('deactivating a member of staff signs them out for good', async () => {
  const school = await addSchool({ upTo: 'classrooms' });
  const coach = await school.as(LOGINS.coach);
  await school.import('staff', staff(`${LOGINS.coach},,,no`));
  assert.equal((await coach.send('GET', '/me')).status, 401);

  assert.deepEqual(counts(await school.import('staff', staff(`${LOGINS.coach},,,`))), [0, 0, 1]);
  assert.deepEqual(counts(await school.import('staff', staff(`${LOGINS.coach},,,Y`))), [0, 1, 0]);
  assert.equal((await coach.send('GET', '/me')).status, 401);
});

test('a role changes only for someone who belongs to no other school', async () => {
  const [one, other] = [await addSchool({ upTo: 'staff' }), await addSchool({ upTo: 'staff' })];
  const as = (role) => staff(`ida@example.org,Ida Berg,${role},`);
  await one.import('staff', as('teacher'));
  await one.import('staff', as('Coach Manager'));
  assert.deepEqual(places(await other.refusal('staff', as('principal'))), [[2, 'role']]);
  await other.import('staff', as('coachManager'));
  assert.match((await one.refusal('staff', as('principal'))).message, /another school/);
});

test('a school that someone has left neither holds nor changes their role and name', async () => {
  const [left, joined] = [await addSchool({ upTo: 'staff' }), await addSchool({ upTo: 'staff' })];
  await left.import('staff', staff('uma@example.org,Uma Roy,teacher,no'));
  await joined.import('staff', staff('uma@example.org,Uma Sand,principal,'));
  assert.match(await joined.export('staff'), /Uma Sand,principal/);
  const refusal = await left.refusal('staff', staff('uma@example.org,Uma Roy,teacher,no'));
  assert.deepEqual(places(refusal), [[2, 'role']]);
});

test('one school does not rename someone who also belongs to another', async () => {
  const [one, other] = [await addSchool({ upTo: 'staff' }), await addSchool({ upTo: 'staff' })];
  await one.import('staff', staff('eli@example.org,Eli Moss,coach,'));
  for (const expected of [
    [1, 0, 0],
    [0, 0, 1],
  ]) {
    const report = await other.import('staff', staff('eli@example.org,Elly Mos,coach,'));
    assert.deepEqual(counts(report), expected);
    assert.deepEqual(noted(report, /Name kept/), ['eli@example.org: Eli Moss']);
  }
  assert.match(await one.export('staff'), /Eli Moss/);
});

test('a new role ends the person’s sessions and empties their feed', async () => {
  const school = await addSchool({ upTo: 'results' });
  const email = 'ola@example.org';
  const feedLength = async (caller) => (await caller.get('/notifications')).items.length;
  await school.import('staff', staff(`${email},Ola Nes,principal,`));
  await (await school.as(LOGINS.coach)).post(`/students/${await school.childId('0101')}/enroll`);
  const ola = await school.as(email);
  await school.import('staff', staff(`${email},Ola Ness,principal,`));
  assert.equal(await feedLength(ola), 1);

  const report = await school.import('staff', staff(`${email},,teacher,`));
  assert.deepEqual(noted(report, /new role and signed out/), [email]);
  assert.equal((await ola.send('GET', '/me')).status, 401);
  assert.equal(await feedLength(await school.as(email)), 0);
  assert.equal(await feedLength(await school.as()), 1);
});

test('a room’s stage changes are dated, and one in the future does not count yet', async () => {
  const school = await addSchool({ upTo: 'periods' });
  const nextWeek = addDays(today(), 7);
  for (const cells of ['4,', '3,2026-10-05', `5,${nextWeek}`, '4,']) {
    const header = 'classroom,grade,program_model,journey_stage,stage_since';
    await school.import('classrooms', [header, `MAPLE,,,${cells}`]);
  }
  const maple = (await school.records('classrooms')).filter((room) => room.classroom === 'Maple');
  assert.deepEqual(
    maple.map((room) => `${room.journey_stage} ${room.stage_since}`),
    ['2 2026-07-01', '3 2026-10-05', `4 ${today()}`, `5 ${nextWeek}`],
  );
  assert.equal((await school.profile('Maple')).classroom.journeyStage, 4);
});

test('CLEAR empties a room’s teacher, fidelity level and strategies', async () => {
  const school = await addSchool({ upTo: 'periods' });
  const header = 'classroom,grade,program_model,teacher,foi_level,strategies';
  await school.import('classrooms', [header, 'Cedar,,,CLEAR,clear,CLEAR']);
  assert.match(await school.export('classrooms'), /^Cedar,Pre-K,NM,,1,,,$/m);
});

test('a room’s teacher must be on this school’s staff', async () => {
  const school = await addSchool({ upTo: 'staff' });
  const file = ['classroom,grade,program_model,teacher', `Oak,K,NM,${LOGINS.mapleTeacher}`];
  assert.deepEqual(places(await school.refusal('classrooms', file)), [[2, 'teacher']]);
});

test('a period can’t end before it starts, and one outside the year is pointed out', async () => {
  const school = await addSchool({ upTo: 'students' });
  const fallEnding = (end) => ['period,start,end', `Fall,,${end}`];
  assert.deepEqual(places(await school.refusal('periods', fallEnding('2026-09-01'))), [[2, 'end']]);
  const report = await school.import('periods', fallEnding('2027-10-02'));
  assert.deepEqual(noted(report, /outside the year/), ['Fall: 2026-09-08 to 2027-10-02']);
});
