import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { RIVERBEND } from '../../../dev/workedExample.js';
import { addEnvironment } from '../../admin/environments.js';
import { sql } from '../../db/sql.js';
import { openOffice } from './support/office.js';

const { server, db, save, addSchool, admin } = await openOffice();

const longRoster = () =>
  save([
    'student_id,name,classroom',
    ...Array.from({ length: 6000 }, (_, index) => `S${index},Child ${index},Birch`),
  ]);

test('a school is added, tried with --dry-run, imported and exported', async () => {
  const options = ['--name', 'Oak', '--school', 'Oak Hill', '--time-zone', 'Europe/Paris'];
  const added = await admin(['add-environment', 'oak', ...options, '--year', '2026/2027']);
  assert.match(added.stdout, /2026-27, which starts on 2026-07-01/);

  const file = await save(['Label;Opens;end;Owner', 'Fall;08/09/2026;02/10/2026;Ida']);
  const columns = ['--column', 'period=Label', '--column', 'start=Opens'];
  const args = [
    'import',
    'periods',
    file,
    '--environment',
    'oak',
    '--date-order',
    'dmy',
    ...columns,
  ];
  assert.match((await admin([...args, '--dry-run'])).stdout, /1 added[^]*Nothing was stored/);
  assert.deepEqual(await admin(args), {
    code: 0,
    stdout: 'Imported periods: 1 added, 0 changed, 0 left alone.\nIgnored columns: "Owner".\n',
    stderr: '',
  });
  const exported = await admin(['export', 'periods', '--environment', 'oak']);
  assert.equal(exported.stdout, 'period,start,end\nFall,2026-09-08,2026-10-02\n');
});

test('a refusal is a plain sentence and a non-zero exit', async () => {
  const { id } = await addSchool({ upTo: 'results' });
  const school = ['--environment', id];
  const noSuchDatabase = server.databaseUrl.replace('transom_test_', 'transom_absent_');
  for (const [args, cause, variables] of [
    [['import', 'staff', 'absent.csv', ...school], /no such file/],
    [['import', 'pupils', 'absent.csv', ...school], /kinds are: staff/],
    [['import', 'staff', 'absent.csv', '--column', 'email', ...school], /OURS=THEIRS/],
    [['export', 'staff', '--environment', 'nowhere'], /no environment "nowhere"/],
    [['erase-student', '0101', ...school], /Amara Okafor.*--yes/],
    [['start-year', '2026-27', ...school], /already/],
    [['set-min-version', 'latest'], /like 1\.2\.0/],
    [['set-min-version', '1.0.0', '--ios-url', 'store'], /not a store link/],
    [['export', 'staff', ...school], /DATABASE_URL is missing/, { DATABASE_URL: '' }],
    [['export', 'staff', ...school], /can’t be used/, { DATABASE_URL: noSuchDatabase }],
  ]) {
    const { code, stdout, stderr } = await admin(args, variables);
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, cause);
    assert.doesNotMatch(stderr, /^\s+at /m);
  }
});

test('add-environment checks what it is given', async () => {
  const { id: taken } = await addSchool({ upTo: 'staff' });
  for (const [wrong, cause] of [
    [{ id: taken }, /already exists/],
    [{ id: 'oak hill' }, /letters, digits/],
    [{ name: ' ' }, /--name/],
    [{ timeZone: 'America/Springfield' }, /not a time zone/],
    [{ timeZone: 'EST' }, /not a time zone/],
    [{ year: '2026-28' }, /not a school year/],
    [{ startsOn: '8/15/2026' }, /--starts/],
    [{ startsOn: '2025-08-15' }, /can’t start/],
  ]) {
    await assert.rejects(addEnvironment(db, { id: 'elm', ...RIVERBEND, ...wrong }), cause);
  }
});

test('set-min-version reaches the app, and keeps a link that is not given again', async () => {
  await admin(['set-min-version', '1.2.0', '--ios-url', 'https://example.org/ios']);
  await admin(['set-min-version', '1.10.0']);
  const { minVersion, iosUrl } = (await server.app.inject('/config')).json();
  assert.deepEqual([minVersion, iosUrl], ['1.10.0', 'https://example.org/ios']);
});

test('--help gives columns and examples without a database', async () => {
  const { code, stdout } = await admin(['import', '--help'], { DATABASE_URL: '' });
  assert.equal(code, 0);
  assert.match(stdout, /periods +period, start, end[^]*Examples:\n +npm run admin -- import staff/);
});

test('an import killed halfway leaves nothing, and a second try shows its progress', async () => {
  const school = await addSchool({ upTo: 'students' });
  const args = ['import', 'students', await longRoster(), '--environment', school.id];
  const waiting = sql`SELECT pid FROM pg_locks WHERE relation = 'enrollments'::regclass AND NOT granted`;

  // The lock holds the import between writing the children and writing their rooms.
  await db.transaction(async (tx) => {
    await tx.rows(sql`LOCK TABLE enrollments IN SHARE MODE`);
    const running = admin(args);
    while (running.child.exitCode === null && !(await db.row(waiting))) await pause(20);
    running.child.kill('SIGKILL');
    assert.match((await running).stderr, /Written 5000 of 6000/);
  });

  const { stdout, stderr } = await admin(args);
  assert.match(stderr, /Checked 5000 of 6000 rows/);
  assert.match(stdout, /6000 added, 0 changed, 0 left alone/);
});
