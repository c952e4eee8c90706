import { screen, waitFor } from '@testing-library/react-native';
import { takeLogged } from './support/cleanConsole';
import { holdPhone, SESSION_ROW } from './support/phone';
import { restore, SAVED_DATABASE } from './support/savedPhone';
import { openServer } from './support/server';
import { see, tap } from './support/user';

const server = openServer(SAVED_DATABASE);
const phone = holdPhone(server);

beforeEach(() => restore(phone, server));

const typed = async (text) => expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();

describe('damaged rows', () => {
  const replacing = (names, wrong) => (text) =>
    JSON.stringify(JSON.parse(text), (name, value) => (names.includes(name) ? wrong : value));

  const EVERY_ROW = {
    'cut short': (text) => text.slice(0, -9),
    null: () => 'null',
    'a list': () => '[7]',
    'an empty object': () => '{}',
  };

  /** Launches once, so that there is a cache to damage too. Writes stay queued. */
  async function relaunchWith(damage, suits) {
    phone.rows.set('transom.ended.old', '{"token":"old"}');
    const { network } = phone;
    const busy = () => Response.json({ code: 'unavailable', message: 'Later' }, { status: 503 });
    phone.network = (url, request) => (request.method === 'GET' ? network(url, request) : busy());
    phone.launch();
    await tap('Maple');
    await waitFor(() => expect(phone.keysUnder('transom.cache.').join()).toContain('/profile'));
    phone.kill();
    for (const [key, text] of phone.rows) if (suits(key)) phone.rows.set(key, damage(text));
    phone.launch();
  }

  test.each(
    Object.entries({
      ...EVERY_ROW,
      'emptied inside': replacing(['values', 'preview', 'state', 'minVersion', 'token'], {}),
      'of unknown kinds': replacing(['kind', 'key'], 7),
      'with fields of the wrong type': replacing(
        ['title', 'partA', 'request', 'at', 'text', 'queryHash'],
        [null],
      ),
    }),
  )('%s are passed over', async (name, damage) => {
    await relaunchWith(damage, (key) => key !== SESSION_ROW);
    await tap('Maple', 'Observations', 'Watch clean-up');
    await see('Took six minutes');
    await tap('Back', 'Start walkthrough', 'Back', 'Back', 'Behavior', 'Incidents');
    await see('Hit a peer');
    await tap('Notes', 'New note', 'Back');
    await see('Family call');
  });

  test.each(
    Object.entries({
      ...EVERY_ROW,
      'with broken schools': replacing(['environments'], [null]),
      'in an unknown school': replacing(['environmentId'], 'elsewhere'),
    }),
  )('a session %s asks for sign-in, and costs no unsent work', async (name, damage) => {
    const unsent = phone.keysUnder('transom.outbox.');
    phone.rows.set(SESSION_ROW, damage(phone.rows.get(SESSION_ROW)));
    phone.launch();
    await see('Email me a code');
    expect(phone.keysUnder('transom.outbox.')).toEqual(unsent);
  });

  test('a saved answer that crashes its screen gives the recovery screen, which mends it', async () => {
    await relaunchWith(replacing(['skillScores'], null), (key) => key.includes('/profile'));
    await tap('Maple');
    await see('Something went wrong', 'Go back');
    expect(takeLogged().join()).toContain('TypeError');
    await tap('Try again');
    await see('Skill development', 'Resume walkthrough');
  });
});

describe('a phone saved by release 1.0.0', () => {
  test('opens with a draft in each form', async () => {
    await server.query(
      "UPDATE requests SET state = 'pending', decided_by = NULL, decided_at = NULL",
    );
    phone.keysUnder('transom.outbox.').forEach((key) => phone.rows.delete(key));
    phone.launch();
    await tap('Maple', 'Resume walkthrough', 'Review');
    await see('Mean 3 of 3', 'Yes');
    await tap('Back', 'Observe');
    await typed('Draft observation');
    await tap('Back', 'Observations', 'Watch clean-up');
    await typed('Draft response');
    await typed('Draft comment');
    await tap('Back', 'Back', 'Notes', 'Resume note', 'Photo 1 of 1', 'Close');
    await typed('Draft note');
    await tap('Back', 'Behavior', 'Request consultation');
    await typed('Draft request');
    await tap('Back', 'José Pérez', 'Decline');
    await typed('Draft decline');
    await tap('Close', 'Back', 'Incidents', 'Record incident');
    await typed('Draft incident');
  });

  test('gives up its drafts and unsent work at sign-out, when asked to', async () => {
    phone.goOffline();
    phone.launch();
    await tap('Settings', 'Sign out', 'Discard 24 drafts and unsent items', 'Sign out');
    await see('Email me a code');
    expect(['transom.draft.', 'transom.outbox.'].flatMap(phone.keysUnder)).toEqual([]);
  });

  test('sends what was queued, and what was refused once it is retried', async () => {
    phone.launch();
    await tap('7 items couldn’t be sent');
    for (let refused = 7; refused > 0; refused--) {
      await waitFor(() => expect(screen.queryAllByText('Retry').length).toBe(refused));
      await tap('Retry');
    }
    await waitFor(() => expect(phone.keysUnder('transom.outbox.')).toEqual([]));
    expect(screen.getAllByText('Draft')).toHaveLength(8);

    const all = async (path, field) =>
      (await server.list(path, 'riverbend')).map((record) => record[field]).sort();
    expect(await all('/notes', 'title')).toEqual(['Queued edit', 'Queued note', 'Refused note']);
    expect(await all('/walkthroughs', 'mean')).toEqual([0, 1, 2.4]);
    expect(await all('/incidents', 'behavior')).toEqual(['Queued incident', 'Refused incident']);
    expect(await all('/comments', 'text')).toEqual([
      'A calm start',
      'Queued comment',
      'Refused comment',
    ]);
    expect(await all('/observations', 'request')).toEqual([
      'Queued observation',
      'Refused observation',
      'Watch clean-up',
    ]);
    expect((await all('/observations', 'responses')).flat()).toHaveLength(3);
    expect((await all('/observations', 'attachmentIds')).flat()).toHaveLength(2);
    expect((await all('/notes', 'attachmentIds')).flat()).toHaveLength(3);
  });
});
