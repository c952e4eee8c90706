import { LIMITS } from '@transom/domain/limits';
import { picture } from '../server/test/support/photos.js';
import { add } from '../server/test/support/records.js';
import { itemsOf } from '../server/test/support/school.js';
import { expect, test } from './support/fixtures.js';

test('over-long text, an 11 MB file and a non-image are refused, and nothing typed is lost', async ({
  page,
  phone,
  school,
}) => {
  const tooLong = 'word '.repeat(LIMITS.noteBody / 5) + 'more';
  await phone.open('/write/note', school.principal);
  await phone.type('Note', tooLong);
  await phone.tap('Save note');
  await expect(phone.text('The note can be at most 10,000 characters. Remove 4.')).toBeInViewport();

  const jpeg = await picture().jpeg().toBuffer();
  for (const [bytes, type, message] of [
    [Buffer.from('plain words'), 'image/jpeg', 'This file is not a photo.'],
    [Buffer.concat([jpeg], 11 * 1024 * 1024), 'image/jpeg', 'A photo can be at most 10 MB.'],
    [Buffer.from('%PDF-1.4'), 'application/pdf', 'This file is not a photo.'],
  ]) {
    await phone.attach(bytes, type);
    await expect(phone.card('Photos')).toContainText(message);
  }
  await page.reload();
  await expect(phone.field('Note')).toHaveValue(tooLong);
});

test('a note’s room and child belong together', async ({ phone, school }) => {
  await phone.open(`/write/note?studentId=${school.children['0106']}`, school.principal);
  await expect(phone.button('Child: Mateo Ruiz')).toBeVisible();
  await phone.tap(/^Classroom:/);
  await phone.choose('Cedar');
  await phone.tap('Child: None');
  await expect(phone.sheet('Choose a child')).toContainText('Cedar');
  await expect(phone.sheet('Choose a child')).not.toContainText('Maple');
});

test('a note is linked, edited, shared, found and deleted', async ({ phone, school }) => {
  await phone.open(`/students/${school.children['0106']}`, school.principal);
  await phone.tap('Add note');
  await phone.type('Title', '<b>Café</b> visit');
  await phone.tap('Save note');
  await expect
    .poll(() => itemsOf(school.principal, '/notes'))
    .toMatchObject([{ studentName: 'Mateo Ruiz', visibility: 'private' }]);
  await phone.tap(/^<b>Café<\/b> visit/);
  await phone.tap('Edit');
  await phone.type('Note', 'He ordered for himself');
  await phone.tap('Save note');

  await phone.tap('Share');
  await phone.tick(/^Priya Raman/);
  await phone.tap('Share note');
  await expect
    .poll(() => itemsOf(school.coach, '/notes'))
    .toMatchObject([{ body: 'He ordered for himself' }]);
  await phone.tap('Version history');
  await expect(phone.text(/^Dana Whitfield/)).toHaveText([
    /changed the visibility and who it is shared with/,
    /changed the text/,
    /created it/,
  ]);

  // Enough newer notes to push it off the first page.
  for (let count = 0; count < 55; count += 1) await add(school, 'notes');
  await phone.open('/notes');
  await phone.type('Search notes', 'cafe');
  await phone.tap(/^<b>Café/);
  await phone.tap('Delete note');
  await phone.tap('Delete note', phone.sheet('Delete this note?'));
  await expect(phone.heading('No matching notes')).toBeVisible();
  await expect.poll(() => itemsOf(school.coach, '/notes')).toEqual([]);
});

test('an observation gathers a response, a photo, a note and a coach’s comment', async ({
  phone,
  school,
}) => {
  await phone.open(`/classrooms/${school.rooms.Maple}`, school.principal);
  await phone.tap('Observe');
  await phone.type('What do you want to observe?', 'How does clean-up go?');
  await phone.tap('Start observation');
  await phone.type('Add a response', 'Eight finished unprompted');
  await phone.tap('Send response');
  await phone.attach(await picture().jpeg().toBuffer());
  await expect(phone.button('Photo 1 of 1')).toBeVisible();
  await phone.tap('Add note');
  await phone.type('Title', 'Ask about the bins');
  await phone.tap('Save note');
  await expect(phone.card('Notes')).toContainText('Ask about the bins');
  await expect.poll(() => itemsOf(school.principal, '/notes')).toHaveLength(1);

  await phone.open(`/classrooms/${school.rooms.Maple}`, school.coach);
  await expect(phone.card('Recommended strategies')).toBeVisible();
  await expect(phone.button(/walkthrough$|^Observe$|focus/)).toHaveCount(0);
  await phone.tab('Observations');
  await phone.tap(/How does clean-up go\?.*Eight finished unprompted.*1 photo/);
  await expect(phone.card('Notes')).toContainText('No notes yet.');
  await expect(phone.button(/Send response|Gallery|Add note|Edit/)).toHaveCount(0);
  await phone.type('Write a comment', 'Try a song');
  await phone.tap('Send comment');
  await expect.poll(() => itemsOf(school.coach, '/comments')).toHaveLength(1);

  await phone.open('/notifications', await school.signIn('principal'));
  await phone.tap(/^Priya Raman commented.*New$/);
  await expect(phone.card('Comments')).toContainText('Try a song');
  await phone.tap('Back');
  await phone.tab('Notifications, 1 unread');
  await phone.tap('Mark all read');
  await expect(phone.text(/^New$/)).toHaveCount(0);
});

test('a walkthrough is corrected, and an incident corrected and withdrawn', async ({
  phone,
  school,
}) => {
  await add(school, 'walkthroughs');
  await phone.open('/', school.principal);
  await phone.tap('My walkthroughs');
  await phone.tap(/^Maple/);
  await phone.tap('Correct this walkthrough');
  await phone.rate({ Time: 0, Materials: 0 });
  await phone.tab('Review');
  await phone.tap('Save correction');
  await expect(phone.card('Part A · Ratings')).toContainText('Low Fidelity');
  await phone.tap('Version history');
  await expect(phone.text(/^Dana Whitfield changed the ratings$/)).toBeVisible();

  const { path } = await add(school, 'incidents');
  await phone.open(path);
  await phone.tap('Correct');
  await phone.choose('Calm corner');
  await phone.tap('Save incident');
  await expect
    .poll(() => school.principal.get(path))
    .toMatchObject({ consequence: 'Calm corner', version: 2 });
  await phone.tap('Withdraw');
  await phone.tap('Withdraw', phone.sheet('Withdraw this incident?'));
  await expect.poll(() => itemsOf(school.principal, '/incidents')).toEqual([]);
});

test('a principal requests a consultation, and learns if a colleague decided first', async ({
  phone,
  school,
}) => {
  await phone.open(`/students/${school.children['0106']}`, school.principal);
  await phone.tap('Request consultation');
  await phone.type('Why does this child need a consultation?', 'Leaves the room daily');
  await phone.tap('Submit request');
  await expect(phone.card('Request')).toContainText(/Pending.*Leaves the room daily/);

  const [{ id }] = await itemsOf(school.principal, '/requests');
  await school.secondPrincipal.post(`/requests/${id}/decline`, { reason: 'Met the family today' });
  await phone.tap('Approve');
  await phone.tap('Approve request');
  await expect(phone.text('Marcus Oyelaran already declined this request.')).toBeVisible();
  await expect(phone.card('Request')).toContainText('Met the family today');
});

test('a double tap never presses what its first half brought up', async ({ phone, school }) => {
  await phone.open(`/write/walkthrough?classroomId=${school.rooms.Maple}`, school.principal);
  await phone.button('Continue to Part B').dblclick();
  await expect(phone.button('Continue to review')).toBeVisible();
});

test('a draft is found again under unsent work, and pasted control characters are dropped', async ({
  phone,
  school,
}) => {
  await phone.open(`/write/note?studentId=${school.children['0106']}`, school.principal);
  await phone.type('Title', 'Half\0 a thought 🙂');
  await phone.open('/settings');
  await phone.tap('Unsent work 1 draft');
  await phone.tap('Open');
  await phone.tap('Save note');
  await expect(phone.heading('Everything is sent')).toBeVisible();
  expect(await itemsOf(school.principal, '/notes')).toMatchObject([
    { title: 'Half a thought 🙂', studentName: 'Mateo Ruiz' },
  ]);

  await phone.open('/write/note', school.coach);
  await expect(phone.heading('Dashboard')).toBeVisible();
});

test.describe(() => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('dates and times are the school’s, wherever the phone is', async ({ phone, school }) => {
    const { path } = await add(school, 'incidents', { at: '2026-12-02T04:30:00Z' });
    await phone.open(path, school.principal);
    await expect(phone.text(/^Dec 1(, 2026)?, 10:30 PM$/)).toBeVisible();
    await phone.tap('Correct');
    await phone.type('Time', '09:15');
    await phone.tap('Save incident');
    await expect
      .poll(() => school.principal.get(path))
      .toMatchObject({ at: '2026-12-01T15:15:00.000Z' });

    await phone.open('/periods');
    await expect(phone.card('Fall')).toContainText(/Sep 8(, 2026)? to Oct 2/);
  });
});

test('a photo can be enlarged past the screen', async ({ page, phone, sample }) => {
  await phone.open('/notes', await sample());
  await phone.tap(/^Rosa’s clean-up cards/);
  await phone.tap('Photo 1 of 1');
  const photo = phone.sheet('Photo 1 of 1').locator('img');
  await expect.poll(async () => (await photo.boundingBox()).width).toBeLessThan(390);
  await phone.tap('Zoom in');
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(3 * page.viewportSize().width);
});
