// What holds for every kind of record: repeatable creates, versions, history and text limits.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { partAOf } from '@transom/domain/fidelity';
import { raw, sql } from '../db/sql.js';
import { assertLike, assertRefused, countStatuses, times } from './support/checks.js';
import { add, asPayload, authorOf, fieldsFor, KINDS, tryToAdd } from './support/records.js';
import { addSchool, historyOf, openServer } from './support/school.js';

const server = await openServer();
const [school, otherSchool] = [await addSchool(server), await addSchool(server)];

const PEERS = { principal: 'secondPrincipal', coach: 'coachManager', mapleTeacher: 'cedarTeacher' };

const countRows = (table) =>
  server.db.row(sql`
    SELECT (SELECT count(*) FROM ${raw(table)}) AS records, (SELECT count(*) FROM changes) AS changes,
      (SELECT count(*) FROM notifications) AS notifications`);

for (const [kind, [author]] of Object.entries(KINDS)) {
  const send = (who, fields) => school[who].send('POST', `/${kind}`, asPayload(kind, fields));

  test(`${kind}: a create sent many times is stored once`, async () => {
    const fields = await fieldsFor(school, kind, { id: randomUUID() });
    const before = await countRows(kind);
    const answers = await times(4, () => send(author, fields));
    const stored = await countRows(kind);
    answers.push(await send(author, { ...fields, id: fields.id.toUpperCase() }));
    for (const answer of answers)
      assertLike(answer, { status: 200, body: { ...answers[0].body, id: fields.id } });
    assert.equal(stored.records, before.records + 1);
    assert.deepEqual(await countRows(kind), stored);
  });

  test(`${kind}: its id gives a bare 409 to another author, and in another school`, async () => {
    const { id } = await add(school, kind);
    const theirs = await fieldsFor(school, kind, { id, studentId: school.children['0201'] });
    const bare = { code: 'conflict', message: 'This id is already in use.' };
    assert.deepEqual(await assertRefused(send(PEERS[author], theirs), 409), bare);
    assert.deepEqual(await assertRefused(tryToAdd(otherSchool, kind, { id }), 409), bare);
  });
}

for (const [kind, field, ...values] of [
  ['notes', 'body', 'First wording', 'Second wording'],
  ['observations', 'request', 'First wording', 'Second wording'],
  ['incidents', 'behavior', 'First wording', 'Second wording'],
  ['recommendations', 'strengths', 'First wording', 'Second wording'],
  ['visits', 'status', 'done', 'cancelled'],
  ['walkthroughs', 'partA', partAOf([0, 0, 0, 0, 0]), partAOf([3, 3, 3, 3, 3])],
]) {
  test(`${kind}: of two edits of one version, one is stored and the other is stale`, async () => {
    const author = authorOf(school, kind);
    const { path, version } = await add(school, kind);
    const edit = (value) => author.send('PATCH', path, { version, [field]: value });
    const answers = await Promise.all(values.map(edit));
    assert.deepEqual(countStatuses(answers), { 200: 1, 409: 1 });
    const winner = answers.findIndex(({ status }) => status === 200);
    assert.equal(answers[1 - winner].body.code, 'stale_version');

    const sentAgain = await edit(values[winner]);
    assertLike(sentAgain, { status: 200, body: { [field]: values[winner], version: 2 } });
    const edits = (await historyOf(author, path)).filter(({ action }) => action === 'edited');
    assertLike(edits, [{ recordPath: path, uid: author.uid, fields: [field], at: /^\d{4}-.*Z$/ }]);
    assert.ok(!JSON.stringify(edits).includes(JSON.stringify(values[winner])));
  });
}

test('an edit whose history entry can’t be written is not stored either', async (t) => {
  const { path, title } = await add(school, 'notes');
  await server.db.rows(sql`ALTER TABLE changes ADD CONSTRAINT broken CHECK (false) NOT VALID`);
  t.after(() => server.db.rows(sql`ALTER TABLE changes DROP CONSTRAINT broken`));
  await assertRefused(school.principal.send('PATCH', path, { title: 'Changed' }), 500);
  assertLike(await school.principal.get(path), { title, version: 1 });
});

for (const [kind, field, most] of [
  ['notes', 'title', 120],
  ['notes', 'body', 10_000],
  ['comments', 'text', 2000],
  ['observations', 'request', 2000],
  ['incidents', 'type', 200],
  ['incidents', 'behavior', 2000],
  ['requests', 'reason', 2000],
  ['absences', 'note', 2000],
  ['recommendations', 'strengths', 2000],
]) {
  test(`${kind}: ${field} keeps ${most} characters as typed, and names its limit`, async () => {
    const start = `<b>"Zoë"</b>'; -- \\ $1 {a,b}\n`;
    const text = start + '🙂'.repeat(most - start.length);
    assertLike(await add(school, kind, { [field]: text }), { [field]: text });
    const { fields } = await assertRefused(tryToAdd(school, kind, { [field]: `${text}!` }), 422);
    assert.match(fields[field], new RegExp(`at most ${most.toLocaleString('en')} characters`));
  });
}
