import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeRoomOrPeriod, renameRoomOrPeriod } from '../../admin/roomsAndPeriods.js';
import { startYear } from '../../admin/startYear.js';
import { sql } from '../../db/sql.js';
import { assertLike, pluck } from '../support/checks.js';
import { add, answersFor } from '../support/records.js';
import { addSchool, cardOf, dayFromToday, itemsOf, profileOf } from '../support/school.js';
import { openOffice } from './support/office.js';

const { server, db, admin } = await openOffice();

async function openSchool() {
  const school = await addSchool(server);
  const environmentId = school.id;
  return {
    ...school,
    run: (...args) => admin([...args, '--environment', environmentId]),
    rename: (what, name, newName) => renameRoomOrPeriod(db, { environmentId, what, name, newName }),
    remove: (what, name) => removeRoomOrPeriod(db, { environmentId, what, name }),
    names: async (list) => pluck(await itemsOf(school.principal, list), 'name'),
    revision: async () =>
      (await db.row(sql`SELECT revision FROM environments WHERE id = ${environmentId}`)).revision,
  };
}

test('a renamed room keeps its figures, and another school keeps its own name', async () => {
  const [school, other] = [await openSchool(), await openSchool()];
  const [card, revision] = [await cardOf(school, 'Maple'), await school.revision()];
  assertLike(await school.run('rename-classroom', 'maple', ' Red  Maple '), {
    code: 0,
    stdout: /^Renamed the classroom "Maple" to "Red Maple"\.\nChange it in your files/,
  });
  assert.deepEqual(await cardOf(school, 'Red Maple'), { ...card, name: 'Red Maple' });
  assert.equal(await school.revision(), revision + 1);
  assertLike(await cardOf(other, 'Maple'), { id: other.rooms.Maple });
});

test('a renamed period has its new name in the profile and in a focus’s figures', async () => {
  const school = await openSchool();
  const { growth, children } = await profileOf(school, 'Maple');
  const { path } = await add(school, 'focuses');
  assertLike(await school.run('rename-period', 'Winter', 'Midyear'), { code: 0 });
  assertLike((await profileOf(school, 'Maple')).growth, {
    to: { name: 'Midyear' },
    rate: growth.rate,
  });

  const rows = children.map(({ studentNumber }) => `${studentNumber},Spring,2027-04-14,70,75`);
  await school.import('results', 'student_id,period,date,brain_score,skill: Memory', ...rows);
  await school.principal.post(`${path}/end`);
  await school.rename('period', 'Spring', 'Final');
  assertLike(await school.principal.get(`/classrooms/${school.rooms.Maple}/details`), {
    focuses: [{ baseline: { period: 'Midyear' }, after: { period: 'Final', value: 75 } }],
  });
});

test('a new name must be one that a file can give and tell from the others', async () => {
  const school = await openSchool();
  await school.rename('classroom', 'Birch', '07');
  for (const [what, name, newName, cause] of [
    ['classroom', 'Mapel', 'Oak', /unknown classroom in 2026-27\. It has 07, Aspen/],
    ['classroom', 'Maple', 'cedar', /already a classroom called "Cedar"/],
    ['classroom', 'Maple', '7', /leading zeros/],
    ['classroom', 'Maple', ' ', /reads it as empty/],
    ['classroom', 'Maple', 'M'.repeat(201), /longer than 200/],
    ['period', 'Fall', 'WINTER', /already a period called "Winter"/],
    ['period', 'Fall', 'N/A', /reads it as empty/],
    ['period', 'Fall', 'Clear', /reads it as empty/],
  ]) {
    await assert.rejects(school.rename(what, name, newName), cause);
  }
  await school.rename('period', 'Fall', 'FALL');
  assert.deepEqual(await school.names('/periods'), ['FALL', 'Winter', 'Spring']);
});

test('an unused room goes with its stages, and an unused period with its history', async () => {
  const school = await openSchool();
  const today = dayFromToday(0);
  await school.import('classrooms', 'classroom,grade,program_model,journey_stage', 'Birch,,,3');
  await school.import('periods', 'period,start,end', `Wnter,${today},${today}`);
  const { period } = await school.principal.get('/dashboard');
  assert.equal(period.name, 'Wnter');
  const path = `/periods/${period.id}`;
  await school.principal.post(`${path}/extend`, { end: dayFromToday(7) });
  const revision = await school.revision();

  assertLike(await school.run('remove-classroom', 'Birch'), { code: 0, stdout: /^Removed.*Birch/ });
  assertLike(await school.run('remove-period', 'Wnter'), { code: 0, stdout: /^Removed.*Wnter/ });
  const { classrooms } = await school.principal.get('/dashboard');
  assert.deepEqual(pluck(classrooms, 'name'), ['Aspen', 'Cedar', 'Maple', 'Willow']);
  assert.deepEqual(await school.names('/periods'), ['Fall', 'Winter', 'Spring']);
  assert.deepEqual(await db.rows(sql`SELECT id FROM changes WHERE record_path = ${path}`), []);
  assert.equal(await school.revision(), revision + 2);
});

test('a refusal to remove counts what is stored', async () => {
  const school = await openSchool();
  const classroomId = school.rooms.Birch;
  await add(school, 'walkthroughs', { classroomId, partB: await answersFor(school, classroomId) });
  for (const kind of ['observations', 'notes', 'notes']) await add(school, kind, { classroomId });
  await add(school, 'focuses');
  await assert.rejects(
    school.remove('classroom', 'Birch'),
    /has 1 walkthrough, 1 observation and 2 notes\./,
  );
  await assert.rejects(school.remove('classroom', 'Maple'), /has 15 enrollments and 1 focus\./);
  await school.import(
    'results',
    'student_id,period,date,validation',
    '0101,Spring,2027-04-14,invalid',
  );
  assert.deepEqual(await school.run('remove-period', 'Spring'), {
    code: 1,
    stdout: '',
    stderr:
      '"Spring" was not removed, because it has 1 result. To correct its name, use rename-period.\n',
  });
});

test('a room that children were put in by mistake can be removed as the refusal advises', async () => {
  const school = await openSchool();
  const moveToBirch = (since) =>
    school.import(
      'students',
      'student_id,name,classroom,since',
      `0401,,Birch,${since}`,
      `0402,,Birch,${since}`,
    );
  await moveToBirch('');
  await assert.rejects(school.remove('classroom', 'Aspen'), /2 enrollments[^]*since.*2026-07-01/);
  await moveToBirch('2026-07-01');
  await school.remove('classroom', 'Aspen');
  assert.deepEqual(await school.names('/classrooms'), ['Birch', 'Cedar', 'Maple', 'Willow']);
  assertLike(await cardOf(school, 'Birch'), { enrolled: 2 });
});

test('an earlier year’s rooms and periods are out of reach', async () => {
  const school = await openSchool();
  await startYear(db, { environmentId: school.id, year: '2027-28' });
  await assert.rejects(school.remove('classroom', 'Birch'), /unknown classroom in 2027-28/);
  await assert.rejects(school.rename('period', 'Fall', 'Autumn'), /unknown period in 2027-28/);
});
