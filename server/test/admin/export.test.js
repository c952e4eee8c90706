import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { LOGINS } from '../../../dev/workedExample.js';
import { KINDS } from '../../admin/kinds/index.js';
import { assertExpectedFigures } from './support/expectedFigures.js';
import { counts, openOffice, today } from './support/office.js';

const { server, addSchool } = await openOffice();

const FORMULA_NAMES = ['=1+1', '+Pia', '-Rex', '@Sol'];
const FURTHER_FILES = {
  staff: ['email,name,role,active', `${LOGINS.cedarTeacher},"Tom Beckett, Jr.",,no`],
  classrooms: [
    'classroom,grade,program_model,stage,since',
    'Birch,K/1,,2,2026-10-05',
    '=Oak,K,NM,,',
  ],
  students: [
    'student_id,name,classroom,since,left_on',
    ...FORMULA_NAMES.map((name, index) => `050${index},${name},=Oak,,`),
    '0401,,Aspen,,2026-10-01',
    '0401,,Aspen,2026-11-02,',
  ],
  bom: [
    'student_id,date,title,summary,value: Sway,value: Grip',
    '0101,2026-09-14,Screen,"Said ""again"";\nsteady, too",,firm',
    '0102,2026-09-14,Screen,,-2,007',
  ],
  strategies: ['topic,kind,title,steps', 'time,practice,On the bell,- Ring|- Begin'],
  activities: ['topic,band,title,steps,minutes', ',red,Freeze,Dance|Stop,5'],
  questions: ['stage,question,choices', '2,Who leads?,Teacher|Children', '1,What did you see?,'],
};

const school = await addSchool();
for (const [kind, file] of Object.entries(FURTHER_FILES)) await school.import(kind, file);
const empty = await addSchool({ upTo: 'staff' });

async function exportThroughNpm(kind) {
  const { stdout } = await promisify(exec)(
    `npm run admin -- export ${kind} --environment ${school.id}`,
    {
      cwd: new URL('../../..', import.meta.url),
      env: { ...process.env, DATABASE_URL: server.databaseUrl, npm_config_loglevel: 'notice' },
    },
  );
  assert.match(stdout, /^\s*> /);
  return stdout;
}

for (const kind of Object.keys(KINDS)) {
  test(`the ${kind} export imports back with no changes, under npm’s own lines too`, async () => {
    const exported = await school.export(kind);
    for (const file of [exported, await exportThroughNpm(kind)]) {
      const { added, changed, unchanged, ignoredColumns, notes } = await school.import(kind, file);
      assert.deepEqual([added, changed, ignoredColumns, notes], [0, 0, [], {}]);
      assert.ok(unchanged > 0);
      assert.equal(await school.export(kind), exported);
    }
  });

  test(`with no rows, the ${kind} export is a template`, async () => {
    const template = await empty.export(kind);
    assert.ok((await school.export(kind)).includes(template));
    assert.deepEqual(counts(await empty.import(kind, template)), [0, 0, 0]);
  });
}

test('the exports rebuild the school in a new environment', async () => {
  const copy = await addSchool({ upTo: 'staff' });
  for (const kind of Object.keys(KINDS)) {
    await copy.import(kind, await school.export(kind));
    assert.equal(await copy.export(kind), await school.export(kind));
  }
  await assertExpectedFigures(copy);
});

test('a name that starts like a formula stays text in a spreadsheet', async () => {
  const names = (await school.records('students')).slice(-4).map(({ name }) => name);
  assert.deepEqual(
    names,
    FORMULA_NAMES.map((name) => `'${name}`),
  );
});

test('a room edited in an export is a move today, and rewrites no history', async () => {
  const other = await addSchool({ upTo: 'results' });
  const edited = (await other.export('students')).replace('Okafor,Maple', 'Okafor,Cedar');
  await other.import('students', edited);
  const days = (await other.recordsOf('students', '0101')).map(({ since }) => since);
  assert.deepEqual(days, ['2026-07-01', today()]);
});
