import { addDays, todayIn } from '@transom/domain/calendar';
import { FOI_DOMAINS, partAOf } from '@transom/domain/fidelity';
import { setMinVersion } from '@transom/server/admin/minVersion';
import { startPushWorker } from '@transom/server/push/worker';
import { startPushGateway } from '../dev/standIns/pushGateway.js';
import { LOGINS, RIVERBEND } from '../dev/workedExample.js';
import { picture } from '../server/test/support/photos.js';
import { add } from '../server/test/support/records.js';
import { itemsOf } from '../server/test/support/school.js';
import { expect, test } from './support/fixtures.js';

const requestForMateo = (school) => add(school, 'requests', { studentId: school.children['0106'] });

test('1. the NM chip leaves only NM rooms and recomputes the summary', async ({
  phone,
  school,
}) => {
  await phone.open('/', school.principal);
  const rooms = phone.button(/^(Maple|Cedar|Willow|Aspen|Birch)/);
  await expect(rooms).toHaveCount(5);
  await expect(phone.card('Summary')).toContainText('of 26');

  await phone.loseSignal();
  await phone.choose('NM');
  await expect(rooms).toHaveText([/^CedarNM/, /^MapleNM/]);
  await expect(phone.card('Summary')).toContainText('of 19');
  await expect(phone.card('Summary').getByRole('img')).toHaveAccessibleName(
    '1 room at stage 1 and 1 room at stage 2',
  );
});

test('2. an NM room shows three regulated and two unregulated children', async ({
  phone,
  school,
}) => {
  await phone.open('/', school.principal);
  await phone.tap(/^Cedar/);
  for (const [name, count] of [
    ['Regulated', 3],
    ['Not Regulated', 2],
  ]) {
    await expect(phone.group(name).getByRole('button')).toHaveCount(count);
    await expect(phone.group(name).getByText(`${count}`, { exact: true })).toBeVisible();
  }
});

test('3. a walkthrough with four domains rated is blocked at the fifth', async ({
  page,
  phone,
  school,
}) => {
  await phone.open(`/classrooms/${school.rooms.Maple}`, school.principal);
  await phone.tap('Start walkthrough');
  await phone.rate({ Time: 3, Environment: 2, Materials: 2, Instruction: 1 });
  await phone.answerRequired();
  await phone.tap('Continue to review');
  await phone.tap('Submit walkthrough');

  await expect(phone.card('Interactions').getByRole('alert')).toContainText(
    'Rate Interactions to submit.',
  );
  await expect(phone.card('Interactions')).toBeInViewport();
  await expect(page.locator('[aria-invalid=true]')).toHaveAccessibleName('Interactions');
  expect(await itemsOf(school.principal, '/walkthroughs')).toEqual([]);
});

test('4. ratings that average 1.2 show Low Fidelity, with the domains in order', async ({
  phone,
  school,
}) => {
  await add(school, 'walkthroughs', { partA: partAOf([1, 2, 1, 0, 2]).reverse() });
  await phone.open(`/classrooms/${school.rooms.Maple}`, school.principal);
  const fidelity = phone.card('Fidelity (FOI)');
  await expect(fidelity).toContainText(/Low Fidelity.*mean 1\.2 of 3/);
  await expect(fidelity.getByRole('listitem')).toContainText(FOI_DOMAINS);
});

test('5. declining needs a reason', async ({ phone, school }) => {
  const { path } = await requestForMateo(school);
  await phone.open(path, school.principal);
  await phone.tap('Decline');
  await phone.tap('Decline request');
  await expect(phone.text('Give a reason of at least 5 characters.')).toBeVisible();
  expect(await school.principal.get(path)).toMatchObject({ state: 'pending' });

  await phone.type('Reason', 'Try the visual schedule first');
  await phone.tap('Decline request');
  await expect(phone.card('Request')).toContainText('Declined by Dana Whitfield');
  await expect(phone.text('Request declined.')).toBeVisible();
  expect(await school.principal.get(path)).toMatchObject({
    state: 'declined',
    declineReason: 'Try the visual schedule first',
  });
});

test('6. approving a request enrolls the child', async ({ phone, school }) => {
  await requestForMateo(school);
  await phone.open('/behavior', school.principal);
  await phone.tap(/^Mateo Ruiz/);
  await phone.tap('Approve');
  await phone.tap('Approve request');
  await expect(phone.card('Request')).toContainText('Approved by Dana Whitfield');
  await phone.tap('Back');
  await expect(phone.heading('No requests waiting')).toBeVisible();
  await phone.choose('Enrolled · 1');
  await expect(phone.button(/^Mateo Ruiz/)).toContainText('Enrolled');
});

test('7. a recommendation appears only once it is shared', async ({ page, phone, school }) => {
  const summary = {
    strengths: 'Builds with care',
    areasOfFocus: 'Transitions',
    interventionsAttempted: 'A sand timer',
    preferredReinforcer: 'Line leader',
  };
  const { path, studentId } = await add(school, 'recommendations', summary);
  await phone.open(`/students/${studentId}`, school.principal);
  await expect(phone.card('Consultation')).toBeVisible();
  await expect(phone.text(/recommendation|Builds with care/i)).toHaveCount(0);

  await school.coach.post(`${path}/share`);
  await page.reload();
  for (const text of Object.values(summary))
    await expect(phone.card('Recommendation')).toContainText(text);
  await phone.tap('Version history');
  await expect(phone.text('Priya Raman shared it')).toBeVisible();
});

test('8. a private note with a photo is hidden from the next principal on the phone', async ({
  page,
  phone,
  school,
}) => {
  await phone.open('/notes', school.principal);
  await expect(phone.heading('No notes')).toBeVisible();
  await phone.tap('New note');
  await phone.type('Title', 'For my eyes');
  await phone.attach(await picture().png().toBuffer(), 'image/png');
  await expect(phone.button('Photo 1 of 1')).toBeVisible();
  await phone.tap('Save note');
  await expect(phone.button(/^For my eyes/)).toContainText(/Private.*1 photo/);
  await expect.poll(() => itemsOf(school.principal, '/notes')).toHaveLength(1);

  await phone.signOut();
  await phone.signIn(LOGINS.secondPrincipal);
  await phone.tab('Notes');
  await expect(phone.heading('No notes')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('For my eyes');

  const [{ id, attachmentIds }] = await itemsOf(await school.signIn('principal'), '/notes');
  for (const path of [
    `/notes/${id}`,
    `/attachments/${attachmentIds[0]}`,
    `/changes?recordPath=/notes/${id}`,
  ]) {
    expect(await school.secondPrincipal.send('GET', path)).toMatchObject({ status: 403 });
  }
  await phone.open(`/notes/${id}`);
  await expect(phone.text('This note is private.')).toBeVisible();
});

test('9. a closed period reopens, and can’t be extended into the past', async ({
  phone,
  school,
}) => {
  const today = todayIn(RIVERBEND.timeZone);
  await phone.open('/', school.principal);
  await phone.tap(/^Children assessed/);
  await expect(phone.card('Fall')).toContainText('Closed');
  await phone.tap('Reopen', phone.card('Fall'));
  await phone.tap('Reopen period');
  await expect(phone.card('Fall')).toContainText('Reopened');

  await phone.tap('Extend', phone.card('Fall'));
  await phone.type('New end date', addDays(today, -1));
  await phone.tap('Extend period');
  await expect(phone.text('The new end date can’t be in the past.')).toBeVisible();
  expect((await itemsOf(school.principal, '/periods'))[0]).toMatchObject({
    state: 'reopened',
    end: '2026-10-02',
  });

  await phone.type('New end date', addDays(today, 3650));
  await expect(phone.text('Check the year.')).toBeVisible();
  await phone.type('New end date', addDays(today, 3));
  await expect(phone.text(/^That overlaps Winter/)).toBeVisible();
  await phone.tap('Extend period');
  await expect(phone.card('Fall')).toContainText('Extended');
});

test('10. a note written in airplane mode is queued, then sent', async ({
  context,
  phone,
  school,
}) => {
  await phone.open('/notes', school.principal);
  await expect(phone.heading('No notes')).toBeVisible();
  await context.setOffline(true);
  await phone.tap('New note');
  await phone.type('Title', 'No signal here');
  await phone.tap('Save note');
  await expect(phone.button(/^No signal here/)).toContainText('Queued');
  expect(await itemsOf(school.principal, '/notes')).toEqual([]);

  await context.setOffline(false);
  await expect(phone.button(/^No signal here/)).not.toContainText('Queued');
  expect(await itemsOf(school.principal, '/notes')).toMatchObject([{ title: 'No signal here' }]);
});

test('11. a minimum version above the app’s blocks it', async ({ page, phone, server, school }) => {
  await setMinVersion(server.db, { version: '1.10.0', iosUrl: `${server.url}/health` });
  await phone.open('/', school.principal);
  await expect(phone.heading('Update Transom')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  const [store] = await Promise.all([page.waitForEvent('popup'), phone.tap('Open the App Store')]);
  await expect(store).toHaveURL(`${server.url}/health`);

  await phone.loseSignal();
  await page.reload();
  await expect(phone.heading('Update Transom')).toBeVisible();
});

test.describe(() => {
  test.use({ entry: 'dev' });

  test('12. a teacher’s reminder arrives by push, and a tap opens the request', async ({
    page,
    phone,
    server,
    school,
  }) => {
    const { path } = await requestForMateo(school);
    const gateway = await startPushGateway({
      onPush: ({ message }) => page.evaluate((sent) => globalThis.fakePush.receive(sent), message),
    });
    const worker = startPushWorker(
      { DATABASE_URL: server.databaseUrl, PUSH_GATEWAY_URL: gateway.url },
      server.app.log,
    );
    try {
      await phone.open('/', school.principal);
      await expect
        .poll(() => school.principal.get('/me'))
        .toMatchObject({ pushToken: 'fake-push-token' });

      await fetch(`${server.url}${path}/remind`, {
        method: 'POST',
        headers: school.mapleTeacher.headers,
      });
      await phone.tap('A teacher sent a reminder about a consultation request.');
      await expect(phone.heading('Mateo Ruiz')).toBeVisible();
      await expect(phone.card('Request')).toContainText('Reminder sent today');
    } finally {
      await Promise.all([worker.stop(), gateway.close()]);
    }
  });
});
