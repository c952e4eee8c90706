import { act, waitFor } from '@testing-library/react-native';
import { createFakePush } from '@/dev/standIns/fakePush';
import { holdPhone } from './support/phone';
import { HILLCREST, openServer, PRINCIPAL } from './support/server';
import { see, tap, type } from './support/user';

const server = openServer();
const phone = holdPhone(server);
const push = createFakePush();

beforeEach(async () => {
  await phone.openAs(PRINCIPAL, { push });
  const { studentId } = (await server.list('/consultations')).at(-1);
  await waitFor(() => expect(phone.keysUnder('transom.cache.').join()).toContain(studentId));
  phone.goOffline();
});

async function writeNote(title) {
  await tap('Notes', 'New note');
  await type('Title', title);
  await tap('Save note');
  await see(title);
}

test('listed notes and open cases can be read offline without having been opened', async () => {
  await tap('Notes', 'Call with Mateo’s mother');
  await see('Version history');
  await tap('Back', 'Behavior', 'Ben Adeyemi');
  await see('Recent incidents');
  await tap('Back', /^Enrolled/, 'Theo Marsh', 'Theo Marsh');
  await see('This week’s activities');
});

test('a note sent in a moment of signal is still listed once the signal is gone', async () => {
  await writeNote('Sent in the hallway');
  await tap('Dashboard', 'Maple');
  phone.goOnline();
  phone.bringToFront();
  await phone.allSent();
  phone.goOffline();
  await tap('Back', 'Notes');
  await see('Sent in the hallway');
});

test('after a relaunch too, a sent note leaves the outbox only once its list has been read', async () => {
  await writeNote('Sent at launch');
  phone.kill();
  phone.goOnline();
  const { network } = phone;
  let listsRead = 0;
  phone.network = async (url, request) => {
    if (request.method !== 'GET' || !url.endsWith('/notes')) return network(url, request);
    await new Promise((resolve) => setTimeout(resolve, 300));
    return network(url, request).finally(() => (listsRead += 1));
  };
  phone.launch();
  await phone.allSent();
  expect(listsRead).toBeGreaterThan(0);
});

test('another school’s push, tapped with no signal, leaves this school readable', async () => {
  act(() => push.open({ targetPath: '/periods', environmentId: HILLCREST }));
  await see(/switching needs a connection/);
  await tap('Maple');
  await see('Skill development');
});

test('a note that the server keeps failing on stops holding up the rest', async () => {
  await writeNote('Unlucky');
  await writeNote('Next in line');
  phone.goOnline();
  const { network } = phone;
  const crash = () =>
    Response.json({ code: 'server_error', message: 'It broke.' }, { status: 500 });
  phone.network = (url, request) =>
    request.body?.includes('Unlucky') ? crash() : network(url, request);
  await waitFor(async () => {
    phone.bringToFront();
    expect((await server.list('/notes'))[0].title).toBe('Next in line');
  });
  await see('1 item couldn’t be sent', 'Unlucky');

  phone.goOnline();
  phone.bringToFront();
  await phone.allSent();
});
