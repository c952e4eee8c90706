import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  LOGINS,
  RIVERBEND,
  WORKED_EXAMPLE_FILES,
  workedExamplePath,
} from '../../dev/workedExample.js';
import { assertLike, pluck } from './support/checks.js';
import { codeIn, openMailbox } from './support/mailbox.js';
import { runAdmin, settingsFor, SIGNED_OUT, spawnServer } from './support/processes.js';
import { openServer } from './support/school.js';

const EXPECTED = JSON.parse(readFileSync(workedExamplePath('expected.json'), 'utf8'));

// Whole class, small group, left out of growth, no score yet, fell 10 or more.
const BEYOND = {
  Maple: ['Memory', 'Memory: 0106,0112,0102,0105', '0111,0112,0113,0206', '0113', '0107'],
  Cedar: ['Self-control', 'Self-control: 0201,0204', '', '', ''],
  Willow: ['Memory', 'Memory: 0304,0301', '', '', ''],
  Aspen: ['', '', '', '0401,0402', ''],
  Birch: ['', '', '', '', ''],
};

function beyond({ children, strategies, growth, noScore, fellSharply }) {
  const numbers = (ids) => ids.map((id) => children.find((child) => child.id === id).studentNumber);
  const group = strategies.find(({ kind }) => kind === 'smallGroup');
  return [
    strategies.find(({ kind }) => kind === 'wholeClass')?.topic ?? '',
    group ? `${group.topic}: ${numbers(group.studentIds)}` : '',
    ...[growth?.leftOut ?? [], noScore, fellSharply].map((list) =>
      numbers(pluck(list, 'id')).sort().join(),
    ),
  ];
}

const toFourDecimals = (figures) =>
  JSON.parse(JSON.stringify(figures), (key, value) =>
    typeof value === 'number' ? Number(value.toFixed(4)) : value,
  );

const mailbox = await openMailbox();
const settings = settingsFor(await openServer(), mailbox);

test('the worked example, from the admin command to a principal signed in by mail', async (t) => {
  const { name, schoolName, timeZone, year } = RIVERBEND;
  const school = ['--name', name, '--school', schoolName, '--time-zone', timeZone, '--year', year];
  await runAdmin(['add-environment', 'riverbend', ...school], settings);
  for (const { kind, file } of WORKED_EXAMPLE_FILES) {
    await runAdmin(['import', kind, file, '--environment', 'riverbend'], settings);
  }

  const { send } = await spawnServer(t, settings);
  const email = LOGINS.principal;
  await send(SIGNED_OUT, 'POST', '/auth/code', { email });
  const mail = await mailbox.next();
  assertLike(mail, { to: { text: email }, from: { text: /transom@example\.org/ }, html: false });
  const { body: session } = await send(SIGNED_OUT, 'POST', '/auth/verify', {
    email,
    code: codeIn(mail),
  });
  const headers = { authorization: `Bearer ${session.token}`, 'x-environment': 'riverbend' };
  const get = async (path) => (await send({ headers }, 'GET', path)).body;

  const profiles = {};
  for (const room of (await get('/classrooms')).items) {
    profiles[room.name] = await get(`/classrooms/${room.id}/profile`);
  }
  for (const [room, expected] of Object.entries(EXPECTED)) {
    await t.test(room, () => {
      assertLike(toFourDecimals(profiles[room]), expected);
      assert.deepEqual(beyond(profiles[room]), BEYOND[room]);
    });
  }

  await t.test('groups, stored fidelity and the room’s own strategies', () => {
    const sizes = ({ groups }) =>
      groups.map((group) => `${group.name} ${group.studentIds.length}`).join();
    assert.equal(sizes(profiles.Cedar), 'Not Regulated 2,Regulated 3');
    assert.equal(sizes(profiles.Willow), 'Explorer 2,Helper 1,Observer 1,No persona yet 1');
    assertLike(profiles.Cedar, {
      classroom: { foiLevel: 'Low' },
      strategies: ['school', 'school', 'wholeClass', 'smallGroup'].map((kind) => ({ kind })),
    });
  });
});
