import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../db/sql.js';
import { counts, openOffice, places } from './support/office.js';

const { db, addSchool } = await openOffice();

const shelved = (school) =>
  db.rows(sql`
    SELECT id, entry FROM library_entries WHERE environment_id = ${school.id} ORDER BY position`);

test('a school’s own strategy takes the starter’s place in a profile', async () => {
  const school = await addSchool();
  await school.import('strategies', [
    'Skill,Type,Title,Steps,Minutes,Look for',
    'Memory,Whole class,Tray game,Show five things | Hide one,10,Children name it',
  ]);
  assert.deepEqual((await shelved(school))[0].entry, {
    topic: 'Memory',
    kind: 'wholeClass',
    title: 'Tray game',
    steps: ['Show five things', 'Hide one'],
    minutes: 10,
    frequency: null,
    lookFor: 'Children name it',
  });
  assert.equal((await school.profile('Maple')).strategies[0].title, 'Tray game');
});

test('a strategy needs steps, and a teaching practice an FOI domain', async () => {
  const school = await addSchool({ upTo: 'staff' });
  const file = ['topic,kind,title,steps', 'Memory,practice,Bell,Ring', 'time,practice,Bell,'];
  assert.deepEqual(places(await school.refusal('strategies', file)), [
    [2, 'topic'],
    [3, 'steps'],
  ]);
});

test('an activity with no topic is a general one', async () => {
  const school = await addSchool({ upTo: 'staff' });
  await school.import('activities', ['topic,band,title,steps', ',Yellow,Freeze,Dance|Stop']);
  const entry = { topic: null, band: 'amber', title: 'Freeze', steps: ['Dance', 'Stop'] };
  assert.deepEqual((await shelved(school))[0].entry, { ...entry, minutes: null });
});

test('questions keep their ids through edits and a new order, and go only when removed', async () => {
  const school = await addSchool({ upTo: 'staff' });
  const ask = (...rows) =>
    school.import('questions', ['stage,question,required,choices,remove', ...rows]);
  await ask('1,Is it posted?,yes,Yes|No,', '1,What did you see?,,,');
  const [posted, seen] = await shelved(school);
  assert.deepEqual(seen.entry, {
    stage: 1,
    text: 'What did you see?',
    required: false,
    choices: [],
  });

  await ask('1,What did you see?,,,', 'Stage 1,is it posted?,,CLEAR,');
  const open = { id: posted.id, entry: { ...posted.entry, choices: [] } };
  assert.deepEqual(await shelved(school), [seen, open]);

  assert.deepEqual(counts(await ask('1,What did you see?,,,yes')), [0, 1, 0]);
  assert.deepEqual(counts(await ask('1,What did you see?,,,yes')), [0, 0, 1]);
  assert.deepEqual(await shelved(school), [open]);
});
