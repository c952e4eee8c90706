import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { devicePush } from '@/services/devicePush';
import { holdPhone } from './support/phone';
import { HILLCREST, openServer, PRINCIPAL, RIVERBEND } from './support/server';
import { see, seeNo, signIn, tap, type } from './support/user';

const server = openServer();
const phone = holdPhone(server);

describe('signing in', () => {
  test('a principal enters a mailed code, chooses a school, switches and signs out', async () => {
    phone.launch();
    await signIn(server, PRINCIPAL);
    await tap('Lakeside Primary School');
    await see('No classrooms yet');
    await tap('Settings', 'Switch school', 'Hillcrest Children’s Center');
    await see('Robin', 'Heron', 'Wren');
    await tap('Settings', 'Sign out');
    await see('Sign out?');
    await tap('Sign out');
    await see('Email me a code');
    await waitFor(() => expect(phone.keysUnder('transom.')).toEqual(['transom.config.current']));
  });

  test('an unreachable server and a wrong code each say so', async () => {
    phone.goOffline();
    phone.launch();
    await type('School email', 'nobody@example.org');
    await tap('Email me a code');
    await see(/can’t reach the server/);
    phone.goOnline();
    await tap('Retry');
    await type('Six-digit code', '123456');
    await see('Code not valid');
  });

  test('a teacher is told whom the app is for', async () => {
    await phone.openAs('maple.teacher@example.org');
    await see('For principals and coaches');
  });
});

describe('push', () => {
  const options = { push: devicePush };
  const notificationOf = (data) => ({ request: { content: { data } } });
  const registered = () =>
    server.query("SELECT push_platform FROM sessions WHERE push_token = 'device-token'");
  let lastTap;

  beforeEach(() => {
    lastTap = null;
    Notifications.getLastNotificationResponse.mockImplementation(() => lastTap);
    Notifications.clearLastNotificationResponse.mockImplementation(() => (lastTap = null));
    Notifications.requestPermissionsAsync.mockClear().mockResolvedValue({ granted: true });
    Notifications.getDevicePushTokenAsync.mockClear().mockResolvedValue({ data: 'device-token' });
  });

  test('the device’s own token reaches the server', async () => {
    await phone.openAs(PRINCIPAL, options);
    await waitFor(async () => expect(await registered()).toEqual([{ push_platform: Platform.OS }]));
  });

  test('with permission refused no token is taken, and the feed still works', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    await phone.openAs(PRINCIPAL, options);
    await tap('Notifications');
    await see(/reminder about the request for Mateo Ruiz/);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  test('the tap that started the app opens its record, once', async () => {
    const [{ id, reason }] = await server.list('/requests');
    lastTap = {
      notification: notificationOf({ targetPath: `/requests/${id}`, environmentId: RIVERBEND }),
    };
    await phone.openAs(PRINCIPAL, options);
    await see(reason);
    phone.launch(options);
    await see('Classrooms');
    await seeNo(reason);
  });

  test('a tap waits through sign-in, and opens the school that it came from', async () => {
    const [{ id, title }] = await server.list('/notes', HILLCREST);
    lastTap = {
      notification: notificationOf({ targetPath: `/notes/${id}`, environmentId: HILLCREST }),
    };
    phone.launch(options);
    await signIn(server, PRINCIPAL);
    await see(title);
    await tap('Back');
    await see('Hillcrest Children’s Center');

    const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    const [{ id: noteId, title: other }] = await server.list('/notes');
    act(() =>
      onTap({
        notification: notificationOf({ targetPath: `/notes/${noteId}`, environmentId: RIVERBEND }),
      }),
    );
    await see(other);
    await tap('Back');
    await see('Riverbend Early Learning');
  });

  test('a push that arrives in the open app is a toast that opens its record', async () => {
    await phone.openAs(PRINCIPAL, options);
    await see('Classrooms');
    const [onPush] = Notifications.addNotificationReceivedListener.mock.lastCall;
    act(() =>
      onPush(
        notificationOf({
          body: 'Results are in.',
          targetPath: '/periods',
          environmentId: RIVERBEND,
        }),
      ),
    );
    await tap('Results are in.');
    await see('Assessment periods', 'Round 4');
  });
});

test('a raised minimum version blocks the app on its return to the front, and offline too', async () => {
  const links = { iosUrl: 'https://example.org/ios', androidUrl: 'https://example.org/android' };
  await phone.openAs(PRINCIPAL);
  await tap('Notes', 'New note');
  await type('Title', 'Half written');
  await server.setMinVersion({ version: '999.0.0', ...links });
  phone.bringToFront();
  await tap(Platform.select({ ios: 'Open the App Store', android: 'Open Google Play' }));
  expect(Linking.openURL).toHaveBeenCalledWith(links[`${Platform.OS}Url`]);

  phone.goOffline();
  phone.launch();
  await see('Update Transom');

  await server.setMinVersion({ version: '0.9.0' });
  phone.goOnline();
  phone.bringToFront();
  await tap('Notes');
  await see('Resume note');
});
