import assert from 'node:assert/strict';
import { test } from 'node:test';
import { partAOf } from '@transom/domain/fidelity';
import { showChange, showScore } from '@transom/domain/figures';
import { growthOutlook } from '@transom/domain/profile/wording';
import { getDocumentProxy } from 'unpdf';
import { assertRefused, pluck } from './support/checks.js';
import { add } from './support/records.js';
import { addSchool, openServer, profileOf } from './support/school.js';

// PDF.js expects this global, whose prototype Node 20 has without naming it.
globalThis.Iterator ??= { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) };

const US_LETTER = [0, 0, 612, 792];
const PRINTER_MARGIN = 18;

const server = await openServer();
const school = await addSchool(server);

const askForBrief = ({ principal, rooms }, room, query = '') =>
  principal.send('GET', `/classrooms/${rooms[room]}/brief.pdf${query}`);

function assertClean(items) {
  const boxes = items.map(({ str, width, height, transform: [, , , , left, bottom] }) => {
    return { str, left, bottom, right: left + width - 0.5, top: bottom + height * 0.75 };
  });
  for (const [index, box] of boxes.entries()) {
    const clearance = [box.left, box.bottom, US_LETTER[2] - box.right, US_LETTER[3] - box.top];
    assert.ok(Math.min(...clearance) >= PRINTER_MARGIN, `“${box.str}” runs off the page`);
    const covers = ({ left, right, bottom, top }) =>
      left < box.right && box.left < right && bottom < box.top && box.bottom < top;
    assert.equal(boxes.slice(index + 1).find(covers)?.str, undefined, `“${box.str}” is covered`);
  }
}

/** The brief's text, once it has proved to be one US Letter page on which no text overlaps. */
async function readBrief(...request) {
  const { status, headers, body } = await askForBrief(...request);
  assert.deepEqual([status, headers['content-type']], [200, 'application/pdf']);
  const pdf = await getDocumentProxy(new Uint8Array(body));
  const page = await pdf.getPage(1);
  assert.deepEqual([pdf.numPages, page.view], [1, US_LETTER]);
  const items = (await page.getTextContent()).items.filter(({ str }) => str.trim());
  assertClean(items);
  return pluck(items, 'str')
    .join(' ')
    .replace(/(?<=\w-) /g, '');
}

function assertSays(text, ...phrases) {
  for (const phrase of phrases) assert.ok(text.includes(phrase), `“${phrase}” is not in: ${text}`);
}

const range = (count) => Array.from({ length: count }, (_, index) => index);

/** A new school whose room Birch holds these children, all of them below 50. */
async function schoolWithBirch(names, skills = ['Memory']) {
  const other = await addSchool(server);
  const children = names.map((name, n) => `9${n},${name},Birch`);
  await other.import('students', 'student_id,name,classroom', ...children);
  const results = ['Fall,2026-09-14', 'Winter,2026-12-02'].flatMap((period, round) =>
    names.map((name, n) => {
      const scores = skills.map((skill, s) => 12 + ((n + s * 4) % 80) + round * 3);
      return `9${n},${period},${15 + (n % 30) + round * 4},${scores}`;
    }),
  );
  const columns = skills.map((skill) => `skill: ${skill}`);
  await other.import('results', `student_id,period,date,brain_score,${columns}`, ...results);
  return other;
}

const walk = (where, room, given) =>
  add(where, 'walkthroughs', {
    classroomId: where.rooms[room],
    partA: partAOf([1, 2, 1, 0, 2]),
    ...given,
  });

test('Maple’s brief says what its profile says', async () => {
  const text = await readBrief(school, 'Maple');
  const { summary, skillScores, strategies } = await profileOf(school, 'Maple');
  assertSays(text, 'Riverbend Early Learning', 'Maple NM', '14 children', summary);
  assertSays(text, '+11.5% +5.8 points, same 10 children', '50.5 Fall 56.3 Winter');
  assertSays(text, '8 rose 1 held 1 fell', '4 of 13', 'Moderate Fidelity');
  assert.deepEqual([skillScores.length, strategies.length], [5, 2]);
  for (const { skill, value, change } of skillScores) {
    assertSays(text, `${skill} ${showScore(value)} ${showChange(change)}`);
  }
  for (const { title, why, steps, lookFor } of strategies) {
    assertSays(text, title, why, ...steps, lookFor);
  }
});

test('children are named only when names are turned on', async () => {
  const { children, needsImprovement, fellSharply, noScore } = await profileOf(school, 'Maple');
  const anyName = new RegExp(pluck(children, 'displayName').join(' ').replaceAll(' ', '|'));
  assert.doesNotMatch(await readBrief(school, 'Maple'), anyName);
  assert.doesNotMatch(await readBrief(school, 'Maple', '?names=false'), anyName);

  const named = await readBrief(school, 'Maple', '?names=true');
  assertSays(named, ...pluck([...needsImprovement, ...fellSharply, ...noScore], 'displayName'));
  assertSays(named, 'Zoë Lindqvist lowest in Memory 49.9', 'Keep it confidential');
});

test('a name in the school’s own wording is hidden too, in a focus as well', async () => {
  const other = await addSchool(server);
  const wordings = {
    'Seat Mateo Ruiz by the teacher': 'Seat [child] by the teacher',
    'Check jose’s cubby and ZOE’s': 'Check [child]’s cubby and [child]’s',
    'The job Caleb left goes to Liam O’Connell': 'The job [child] left goes to [child]',
    'Pair Harp with Cora from Cedar': 'Pair [child] with [child] from Cedar',
  };
  const written = Object.keys(wordings);
  await other.import(
    'classrooms',
    'classroom,grade,program_model,strategies',
    `Maple,Pre-K,NM,${written.join('|')}`,
  );
  await other.import(
    'strategies',
    'topic,kind,title,steps,look_for',
    'Memory,whole class,Echo game,Let Hương lead,Omar joins in',
  );
  const hidden = await readBrief(other, 'Maple');
  assertSays(hidden, ...Object.values(wordings), 'Let [child] lead', '[child] joins in');
  assertSays(await readBrief(other, 'Maple', '?names=true'), ...written, 'Let Hương lead');

  await add(other, 'focuses', { title: written[0] });
  assertSays(await readBrief(other, 'Maple'), 'Focus', wordings[written[0]]);
});

test('names print in their own letters, or else are marked and given by ID', async () => {
  const printable = ['Nguyễn Thị Hương', 'Łukasz Wałęsa', 'Jiří Dvořák', 'Софія Коваль'];
  const other = await schoolWithBirch([...printable, '王小明', 'Noa כהן']);
  const text = await readBrief(other, 'Birch', '?names=true');
  assertSays(text, ...printable, '[?] (ID 94)', 'Noa [?] (ID 95)', 'this page can’t print');
  assert.doesNotMatch(await readBrief(other, 'Birch'), /\[\?\]/);
});

test('a focus takes the strategies’ place, with its before and after', async () => {
  const other = await addSchool(server);
  await walk(other, 'Maple');
  const [chosen, passedOver] = (await profileOf(other, 'Maple')).strategies;
  const focus = await add(other, 'focuses', { title: chosen.title });
  const partA = partAOf([2, 2, 2, 2, 3]);
  await walk(other, 'Maple', { partA, focusId: focus.id, focusSeen: 'partly' });

  const text = await readBrief(other, 'Maple');
  assertSays(text, chosen.title, ...chosen.steps, '0 of 3 Before', '2 of 3 After', 'partly on 1');
  assertSays(text, '2.2 of 3', 'Moderate Fidelity', 'Interactions 3 of 3');
  assert.ok(!text.includes(passedOver.title));
});

test('a full room with long names and many skills loses nothing', async () => {
  const names = range(30).map((n) => `Maximiliana Guadalupe Villaseñor Echeverría ${n}`);
  const skills = range(12).map((n) => `Phonological awareness ${n}`);
  const other = await schoolWithBirch(names, skills);
  await walk(other, 'Birch');
  const { needsImprovement, strategies } = await profileOf(other, 'Birch');
  const text = await readBrief(other, 'Birch', '?names=true');
  assertSays(text, '30 of 30', ...skills, ...strategies.flatMap(({ steps }) => steps));
  for (const child of needsImprovement)
    assertSays(text, `${child.displayName} ${child.brainScore}`);
});

test('more than a page can hold is cut short, and the page says so', async () => {
  const long = (label, length) => `${label} ${'and so on '.repeat(length / 10)}`.slice(0, length);
  const names = range(60).map((n) => long(`Child ${n}`, 190));
  const other = await schoolWithBirch(
    names,
    range(30).map((n) => long(`Skill ${n}`, 150)),
  );
  const own = range(20)
    .map((n) => long(`Idea ${n}`, 1900))
    .join('|');
  await other.import(
    'classrooms',
    'classroom,grade,program_model,strategies',
    `Birch,1,Startup,${own}`,
  );
  await other.import(
    'strategies',
    'topic,kind,title,steps',
    `Instruction,practice,${'W'.repeat(190)},${own}`,
  );
  await walk(other, 'Birch');
  assertSays(await readBrief(other, 'Birch', '?names=true'), '60 of 60', 'And 20 more', '…');
});

test('rooms with a baseline only, no results or no children say why', async () => {
  const states = {
    Willow: 'Baseline recorded',
    Aspen: 'Nobody assessed',
    Birch: 'No children yet',
  };
  for (const [room, state] of Object.entries(states)) {
    const profile = await profileOf(school, room);
    const text = await readBrief(school, room);
    assertSays(text, state, profile.summary, growthOutlook(profile));
    assert.doesNotMatch(text, /null|undefined|NaN|false|%/);
  }
});

test('the brief follows the chosen periods', async () => {
  const { Fall, Winter } = await school.idsBy('name', '/periods');
  assertSays(await readBrief(school, 'Maple', `?to=${Fall}`), 'Baseline recorded in Fall');
  await assertRefused(askForBrief(school, 'Maple', `?from=${Winter}&to=${Fall}`), 422);
  await assertRefused(askForBrief(school, 'Maple', '?names=perhaps'), 422);
});
