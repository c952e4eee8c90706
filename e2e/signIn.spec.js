import { LOGINS } from '../dev/workedExample.js';
import { add } from '../server/test/support/records.js';
import { addSchool } from '../server/test/support/school.js';
import { expect, test } from './support/fixtures.js';

test('a wrong code is refused, and a new one works', async ({ phone, school }) => {
  await phone.open(`/classrooms/${school.rooms.Cedar}`);
  const code = await phone.askForCode(LOGINS.principal.toUpperCase());
  await phone.type('Six-digit code', code === '000000' ? '111111' : '000000');
  await expect(phone.text('Code not valid')).toBeVisible();
  await phone.tap('Send a new code');
  await expect(phone.text('A new code is on its way.')).toBeVisible();
  await phone.type('Six-digit code', await phone.nextCode());
  await expect(phone.heading('Cedar')).toBeVisible();
});

test('the code can still be entered after the app was closed', async ({ page, phone, school }) => {
  await phone.open(`/classrooms/${school.rooms.Cedar}`);
  const code = await phone.askForCode(LOGINS.principal);
  await expect(phone.field('Six-digit code')).toBeVisible();
  await page.reload();
  await phone.type('Six-digit code', code);
  await phone.tap('Back');
  await phone.signOut();
  await expect(phone.field('School email')).toBeEmpty();
});

test('an unreachable server and a slow one each say so, and offer a retry', async ({
  page,
  phone,
}) => {
  await phone.open('/');
  await phone.loseSignal();
  await phone.type('School email', LOGINS.principal);
  await phone.tap('Email me a code');
  await expect(phone.text('can’t reach the server')).toBeVisible();

  await phone.regainSignal();
  await page.route('**/auth/code', () => {}, { times: 1 });
  await phone.tap('Retry');
  await expect(phone.text('taking too long')).toBeVisible({ timeout: 30_000 });
  await phone.tap('Retry');
  await expect(phone.field('Six-digit code')).toBeVisible();
});

test('a principal of several schools chooses one, and switching forgets its records', async ({
  page,
  phone,
  sample,
}) => {
  await sample();
  await phone.open('/');
  await phone.signIn(LOGINS.principal);
  await phone.tap(/^Riverbend/);
  await expect(phone.button(/^Cedar/)).toBeVisible();
  await phone.tap('Settings');
  await phone.tap(/^Switch school/);

  await phone.loseSignal();
  await phone.tap(/^Lakeside/);
  await expect(phone.text('Switching schools needs a connection.')).toBeVisible();
  await phone.regainSignal();
  await phone.tap(/^Lakeside/);
  await expect(phone.heading('No classrooms yet')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Cedar');
});

test('a teacher is told who the app is for', async ({ phone, school }) => {
  await phone.open('/', school.mapleTeacher);
  await expect(phone.heading('For principals and coaches')).toBeVisible();
  await phone.tap('Sign out');
  await expect(phone.field('School email')).toBeVisible();
  await expect.poll(() => school.mapleTeacher.send('GET', '/me')).toMatchObject({ status: 401 });
});

test.describe(() => {
  test.use({ entry: 'dev' });

  test('a tapped push waits for sign-in, and opens in its own school', async ({
    page,
    phone,
    server,
    school,
  }) => {
    const other = await addSchool(server);
    const tapPush = (message) =>
      page.evaluate((tapped) => globalThis.fakePush.open(tapped), message);
    const { path } = await add(other, 'requests');
    await phone.open('/');
    await expect(phone.field('School email')).toBeVisible();
    await tapPush({ targetPath: path, environmentId: other.id });
    await phone.signIn(LOGINS.principal);
    await expect(phone.heading('Wren Abara')).toBeVisible();

    const note = await add(school, 'notes');
    await tapPush({ targetPath: note.path, environmentId: school.id });
    await expect(phone.heading(note.title)).toBeVisible();
    await school.principal.delete(note.path);
    await tapPush({ targetPath: note.path, environmentId: school.id });
    await expect(phone.heading('No longer available')).toBeVisible();
  });
});
