import { waitFor } from '@testing-library/react-native';
import { FOI_DOMAINS } from '@transom/domain/fidelity';
import { holdPhone } from './support/phone';
import { openServer, PRINCIPAL } from './support/server';
import { choose, see, seeNo, tap, type } from './support/user';

const server = openServer();
const phone = holdPhone(server);

beforeEach(() => phone.openAs(PRINCIPAL));

const noteCalled = async (title) =>
  (await server.list('/notes')).filter((note) => note.title === title);

test('a walkthrough is blocked at its gap, survives a restart, and is commented on and corrected', async () => {
  await tap('Cedar', 'Start walkthrough', 'Rating guide', '2 · Mostly in place');
  await tap('Review', 'Submit walkthrough');
  await see('Rate Environment to submit.');

  phone.launch();
  await tap('Cedar', 'Resume walkthrough');
  for (const domain of FOI_DOMAINS.slice(1)) await choose(domain, '3');
  await tap('Continue to Part B');
  for (const { text, choices } of await server.list('/questions?stage=1')) {
    await (choices.length ? choose(text, choices[0]) : type(text, 'A calm start'));
  }
  await tap('Continue to review', 'Submit walkthrough');
  await see('Comments', 'High Fidelity', 'Mean 2.8 of 3');
  await type('Write a comment', 'Best morning yet');
  await tap('Send comment', 'Correct this walkthrough');
  await choose('Time', '1');
  await tap('Review', 'Save correction');
  await see('Best morning yet', 'Mean 2.6 of 3');

  await phone.allSent();
  expect((await server.list('/walkthroughs'))[0]).toMatchObject({ mean: 2.6, commentCount: 1 });
});

test('an observation and its response wait offline, through a restart', async () => {
  await tap('Maple', 'Observe');
  await type('What do you want to observe?', 'Who leads clean-up?');
  phone.goOffline();
  await tap('Start observation');
  await type('Add a response', 'Two children did.');
  await tap('Send response');
  await see('Two children did.', 'Queued');

  phone.launch();
  await tap('2 items waiting for a connection');
  await see('New observation', 'New response');
  phone.goOnline();
  phone.bringToFront();
  await see('Everything is sent');
  expect((await server.list('/observations'))[0]).toMatchObject({
    request: 'Who leads clean-up?',
    responses: [{ text: 'Two children did.' }],
  });
});

test('a note is linked, shared and deleted, and a draft is discarded', async () => {
  await tap('Notes', 'New note');
  await type('Title', 'Fire drill');
  await tap('Classroom: None', 'Cedar', 'Save note', 'Fire drill');
  await tap('Share', 'Priya Raman', 'Share note');
  await see('Shared with');
  expect(await noteCalled('Fire drill')).toMatchObject([
    { classroomName: 'Cedar', sharedWithNames: ['Priya Raman'] },
  ]);
  await tap('Delete note', 'Delete note');
  await seeNo('Fire drill');
  await phone.allSent();
  expect(await noteCalled('Fire drill')).toEqual([]);

  await tap('New note');
  await type('Note', 'Never mind');
  await tap('Discard draft', 'Discard draft');
  expect(phone.keysUnder('transom.draft.')).toEqual([]);
});

test('an edit that meets a newer one keeps both texts', async () => {
  const [{ id }] = await noteCalled('Call with Mateo’s mother');
  await tap('Notes', 'Call with Mateo’s mother', 'Edit');
  await type('Note', 'From the phone');
  await server.patch(`/notes/${id}`, { body: 'From the office' });
  await tap('Save note');
  await see('Not sent', 'From the phone', 'From the office');

  // Resent with the other text out of sight, it must be refused again.
  phone.kill();
  phone.keysUnder('transom.cache.').forEach((key) => phone.rows.delete(key));
  phone.goOffline();
  phone.launch();
  await tap('Notes', 'From the phone', 'Edit and resend', 'Save note');
  await see('Queued');
  phone.goOnline();
  phone.bringToFront();
  await see('Not sent', 'From the phone', 'From the office');

  await tap('Edit and resend', 'Add it to my text', 'Save note');
  await phone.allSent();
  expect((await server.get(`/notes/${id}`)).body).toBe('From the phone\n\nFrom the office');
});

test('an edit of a note deleted elsewhere is saved as a new note', async () => {
  await tap('Notes', 'Rosa’s clean-up cards', 'Edit');
  await type('Title', 'Kept after all');
  await server.query("DELETE FROM notes WHERE title = 'Rosa’s clean-up cards'");
  await tap('Save note', 'Edit and resend', 'Save as a new note');
  await phone.allSent();
  expect(await noteCalled('Kept after all')).toMatchObject([{ version: 1, attachmentIds: [] }]);
});

test('a note stored without an answer, then refused, then edited, ends with its last text', async () => {
  const setAccess = (active) => server.query(`UPDATE memberships SET active = ${active}`);
  const { network } = phone;
  await tap('Notes', 'New note');
  await type('Title', 'First text');
  phone.network = (...request) => network(...request).then(() => Promise.reject(new TypeError()));
  await tap('Save note', 'First text');
  await waitFor(async () => expect(await noteCalled('First text')).toHaveLength(1));

  await setAccess(false);
  phone.letThrough(({ method }) => method !== 'GET');
  phone.bringToFront();
  await tap('Edit and resend');
  await setAccess(true);
  await type('Title', 'Last text');
  await tap('Save note');
  await phone.allSent();
  expect(await noteCalled('First text')).toHaveLength(0);
  expect(await noteCalled('Last text')).toHaveLength(1);
});

test('an incident is recorded for one of two namesakes, corrected and withdrawn', async () => {
  await tap('Behavior', 'Incidents', 'Record incident', 'Save incident');
  await see('Choose the child.');
  await tap('Choose a child');
  await type('Search by name or room', 'sofia martinez');
  await tap('Juniper', 'Tantrum');
  await type('What did the child do?', 'Kicked the easel');
  await tap('Save incident', 'Kicked the easel', 'Correct', 'Refusal', 'Save incident');
  await see('Recorded by Dana Whitfield', 'Refusal');
  await phone.allSent();
  const [incident] = await server.list('/incidents');
  expect(incident).toMatchObject({ classroomName: 'Juniper', type: 'Refusal' });

  await tap('Withdraw', 'Withdraw');
  await seeNo('Kicked the easel');
  await phone.allSent();
  expect(await server.get(`/incidents/${incident.id}`)).toMatchObject({ withdrawn: true });
});

test('a consultation is requested and approved, and another is declined with a reason', async () => {
  await tap('Maple', 'José Pérez', 'Request consultation');
  await see('José Pérez · Maple');
  await seeNo('Child');
  await type('Why does this child need a consultation?', 'Hard mornings');
  await tap('Submit request', 'Approve', 'Approve request');
  await see(/^Approved by Dana Whitfield/);

  await tap('Back', 'Back', 'Back', 'Behavior', 'Ben Adeyemi', 'Decline', 'Decline request');
  await see('Give a reason of at least 5 characters.');
  await type('Reason', 'Give it two weeks');
  await tap('Decline request');
  await see(/^Declined by Dana Whitfield/, 'Give it two weeks');
  await tap('Back', 'Request history');
  await see('Declined today', 'Approved today');
});

test('a strategy becomes the room’s focus from a skill’s sheet, and the focus ends', async () => {
  await tap('Maple', /^Memory: /, 'Say it, show it, do it', 'Make this the focus', 'Set the focus');
  await seeNo('Set the focus');
  await tap('Close', 'End focus', 'End focus');
  await seeNo('This is the focus');
  await tap('Detailed profile');
  await see('Focus: Say it, show it, do it');
});
