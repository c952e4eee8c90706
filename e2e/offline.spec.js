import { sum } from '@transom/domain/figures';
import { LOGINS } from '../dev/workedExample.js';
import { picture } from '../server/test/support/photos.js';
import { add } from '../server/test/support/records.js';
import { itemsOf } from '../server/test/support/school.js';
import { expect, test } from './support/fixtures.js';

const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

async function openAndFetchAhead({ page, phone, school }) {
  await phone.open('/', school.principal);
  const { classrooms } = await school.principal.get('/dashboard');
  await expect
    .poll(async () => (await storedKeys(page)).filter((key) => key.includes('/profile')))
    .toHaveLength(sum(classrooms.map(({ belowCount }) => 1 + belowCount)));
  await phone.loseSignal();
}

test('offline, a child who needs help opens, and any other is at least named', async ({
  page,
  phone,
  school,
}) => {
  await openAndFetchAhead({ page, phone, school });
  await phone.tap(/^Maple/);
  await phone.tap(/^Mateo Ruiz/, phone.group('Below 50'));
  await expect(phone.card('Executive function')).toContainText('Inhibitory control');
  await phone.tap('Back');
  await phone.tap(/^Amara Okafor/, phone.card('Children'));
  await expect(phone.heading('This couldn’t be loaded')).toBeVisible();
  await expect(phone.heading('Amara Okafor')).toBeVisible();
});

test('a room never opened is walked offline, through a restart and a change of stage', async ({
  page,
  phone,
  school,
}) => {
  await openAndFetchAhead({ page, phone, school });
  await page.reload();
  await phone.tap(/^Cedar/);
  await expect(phone.text(/^Offline · updated/)).toBeVisible();
  await expect(phone.card('Growth')).toContainText('−1.9%');
  await phone.tap('Start walkthrough');
  await phone.rate({ Time: 2, Environment: 2, Materials: 2 });

  await school.import(
    'classrooms',
    'classroom,grade,program_model,journey_stage',
    'Cedar,Pre-K,NM,4',
  );
  await phone.open(`/classrooms/${school.rooms.Cedar}`);
  await phone.tap('Resume walkthrough');
  await phone.rate({ Instruction: 1, Interactions: 3 });
  await phone.answerRequired();
  await phone.tap('Continue to review');
  await phone.tap('Submit walkthrough');
  await phone.type('Write a comment', 'Calmer than last week');
  await phone.tap('Send comment');
  await expect(phone.card('Comments')).toContainText(/Queued.*Calmer than last week/);

  await phone.regainSignal();
  await expect
    .poll(() => itemsOf(school.principal, '/walkthroughs'))
    .toMatchObject([{ stage: 1, mean: 2, commentCount: 1 }]);
  await expect(phone.text(/^Queued$/)).toHaveCount(0);
});

test('a queued note with a photo survives a restart and an expired session', async ({
  page,
  phone,
  school,
}) => {
  await openAndFetchAhead({ page, phone, school });
  await phone.tab('Notes');
  await phone.tap('New note');
  await phone.type('Title', 'Block corner');
  await phone.attach(await picture(300, 200).jpeg().toBuffer());
  await expect(phone.button('Photo 1 of 1')).toBeVisible();
  await phone.tap('Save note');
  await expect(phone.button(/^Block corner/)).toContainText('Queued');
  await page.reload();
  await phone.tap(/^Block corner/);
  await expect(phone.button('Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 300);

  await school.principal.post('/auth/sign-out');
  await phone.regainSignal();
  await phone.signIn(LOGINS.principal);
  const principal = await school.signIn('principal');
  await expect
    .poll(() => itemsOf(principal, '/notes'))
    .toMatchObject([{ title: 'Block corner', attachmentIds: [expect.any(String)] }]);
});

test('an incident is queued offline, while decisions wait for a connection', async ({
  page,
  phone,
  school,
}) => {
  const request = await add(school, 'requests');
  await phone.open(request.path, school.principal);
  await expect(phone.card('Request')).toBeVisible();
  await phone.open('/periods');
  await expect(phone.card('Fall')).toBeVisible();
  await openAndFetchAhead({ page, phone, school });

  for (const [path, action] of [
    [request.path, 'Approve'],
    [request.path, 'Decline'],
    ['/periods', 'Extend'],
    ['/periods', 'Reopen'],
  ]) {
    await phone.open(path);
    await expect(phone.button(action).first()).toHaveCSS('border-top-style', 'dashed');
    await phone.button(action).first().click();
    await expect(phone.text('You’re offline. This needs a connection.')).toBeVisible();
  }

  await phone.open('/behavior');
  await phone.choose('Incidents');
  await phone.tap('Record incident');
  await phone.tap('Child: Choose a child');
  await phone.type('Search by name or room', 'mateo');
  await phone.choose('Mateo Ruiz Maple');
  await phone.choose('Left the group');
  await phone.type('What did the child do?', 'Ran to the door');
  await phone.choose('Transition');
  await phone.tap('Save incident');
  await expect(phone.button(/^Mateo Ruiz/)).toContainText('Queued');

  await phone.regainSignal();
  await expect
    .poll(() => itemsOf(school.principal, '/incidents'))
    .toMatchObject([
      { studentName: 'Mateo Ruiz', type: 'Left the group', antecedent: 'Transition' },
    ]);
  expect(await school.principal.get(request.path)).toMatchObject({ state: 'pending' });
});

test('an edit that meets a newer one keeps both texts, and undoes nothing else', async ({
  phone,
  school,
}) => {
  const { path } = await add(school, 'notes', { visibility: 'public' });
  const elsewhere = {
    visibility: 'private',
    attachmentIds: [(await add(school, 'attachments')).id],
  };
  await phone.open(path, school.principal);
  await phone.tap('Edit');
  await phone.type('Note', 'Written on the phone');
  await school.principal.patch(path, { ...elsewhere, body: 'Written at the desk' });
  await phone.tap('Save note');
  await expect(phone.text('Not sent')).toBeVisible();
  await expect(phone.text('Written on the phone')).toBeVisible();
  await expect(phone.card('The other version')).toContainText('Written at the desk');

  await phone.tap('Back');
  await phone.tap('1 item couldn’t be sent');
  await expect(phone.card('Edited note')).toContainText('changed elsewhere');
  await phone.tap('Open');
  await phone.tap('Edit and resend');
  await phone.tap('Add it to my text');
  await phone.tap('Save note');
  await expect
    .poll(() => school.principal.get(path))
    .toMatchObject({ ...elsewhere, body: 'Written on the phone\n\nWritten at the desk' });
  await expect(phone.text('Not sent')).toHaveCount(0);
});

test('a photo and then an edit of one observation, both offline, both arrive', async ({
  phone,
  school,
}) => {
  const { path } = await add(school, 'observations');
  await phone.open(path, school.principal);
  await expect(phone.card('What to observe')).toBeVisible();
  await phone.loseSignal();
  await phone.attach(await picture().jpeg().toBuffer());
  await expect(phone.card('Photos')).toContainText('Queued');
  await phone.tap('Edit');
  await phone.type('What do you want to observe?', 'Watch snack time');
  await phone.tap('Save observation');
  await phone.regainSignal();
  await expect
    .poll(() => school.principal.get(path))
    .toMatchObject({ request: 'Watch snack time', attachmentIds: [expect.any(String)] });
});

test('a draft left for weeks doesn’t backdate today’s record', async ({ page, phone, school }) => {
  const walkthroughForm = `/write/walkthrough?classroomId=${school.rooms.Maple}`;
  const incidentForm = `/write/incident?studentId=${school.children['0106']}`;
  const now = new Date();
  await page.clock.setFixedTime(now - 21 * 24 * 3_600_000);
  await phone.open(walkthroughForm, school.principal);
  await phone.rate({ Time: 3 });
  await phone.open(incidentForm);
  await phone.choose('Tantrum');

  await page.clock.setFixedTime(now);
  await page.reload();
  await phone.type('What did the child do?', 'Lay on the floor');
  await phone.tap('Save incident');
  await expect
    .poll(() => itemsOf(school.principal, '/incidents'))
    .toMatchObject([{ at: now.toISOString() }]);
  await phone.open(walkthroughForm);
  await phone.rate({ Environment: 0, Materials: 0, Instruction: 0, Interactions: 0 });
  await phone.answerRequired();
  await phone.tab('Review');
  await phone.tap('Submit walkthrough');
  await expect
    .poll(() => itemsOf(school.principal, '/walkthroughs'))
    .toMatchObject([{ observedAt: now.toISOString() }]);
});
