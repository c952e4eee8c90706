import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, todayIn } from '@transom/domain/calendar';
import { PHOTO_TOO_LARGE } from '@transom/domain/forms';
import { LIMITS } from '@transom/domain/limits';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import moment from 'moment';
import {
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Linking,
  Platform,
} from 'react-native';
import Toast from 'react-native-toast-message';
import { singleTap } from '@/utils/singleTap';
import { holdPhone } from './support/phone';
import { offerPicture } from './support/camera';
import { openServer, PRINCIPAL } from './support/server';
import { never } from './support/storage';
import { openModals, see, seeNo, tap, type } from './support/user';

const SCHOOL_ZONE = 'America/Chicago';

const server = openServer();
const phone = holdPhone(server);

describe('photos', () => {
  const unsentPhotos = () => new Directory(Paths.document, 'unsent-photos').list();

  beforeEach(async () => {
    await phone.openAs(PRINCIPAL);
    await tap('Notes', 'New note');
  });

  test.each([
    ['Camera', ImagePicker.requestCameraPermissionsAsync, /needs the camera/],
    ['Gallery', ImagePicker.requestMediaLibraryPermissionsAsync, /needs your photo library/],
  ])('%s, denied, says why it is needed and opens Settings', async (source, ask, why) => {
    Linking.openSettings.mockClear();
    ask.mockResolvedValue({ granted: false });
    await tap(source);
    await see(why);
    await tap('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('one taken offline is shrunk, outlives the cache and a restart, and leaves once sent', async () => {
    const image = offerPicture();
    phone.goOffline();
    await type('Title', 'Block corner');
    await tap('Camera');
    await screen.findByLabelText('Photo 1 of 1');
    expect(image.resize).toHaveBeenCalledWith({ width: 2048 });
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect(image.release).toHaveBeenCalled();
    await tap('Save note');
    await see('Queued', '1 photo');

    expect([image.picked, image.saved].map((uri) => new File(uri).exists)).toEqual([false, false]);
    phone.goOnline();
    phone.launch();
    await phone.allSent();
    expect((await server.list('/notes'))[0]).toMatchObject({
      title: 'Block corner',
      attachmentIds: [unsentPhotos()[0].name.replace('.jpg', '')],
    });
    phone.launch();
    await waitFor(() => expect(unsentPhotos()).toEqual([]));
  });

  test('too large a file is refused from the gallery, but not from the phone’s own camera', async () => {
    offerPicture({ fileSize: LIMITS.photoBytes + 1 });
    await tap('Gallery');
    await see(PHOTO_TOO_LARGE);
    await tap('Camera');
    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  /** Saves a note while its second photo is being shrunk. Gives the function that lets that finish. */
  async function saveEarly(title) {
    const image = offerPicture();
    image.assets.push(...image.assets);
    let finishSecond;
    const second = new Promise((resolve) => (finishSecond = () => resolve(image)));
    image.renderAsync = jest.fn().mockResolvedValueOnce(image).mockReturnValueOnce(second);
    await type('Title', title);
    await tap('Gallery');
    await screen.findByLabelText('Photo 1 of 1');
    await tap('Save note');
    return finishSecond;
  }

  test('discarding calls off a save that is waiting for a photo', async () => {
    const finishSecond = await saveEarly('Never mind');
    await tap('Discard draft', 'Discard draft');
    finishSecond();
    await waitFor(() => expect(phone.keysUnder('transom.draft.')).toEqual([]));
    await phone.allSent();
    expect((await server.list('/notes'))[0].title).not.toBe('Never mind');
  });

  test('saving waits for the photos that are still being shrunk', async () => {
    const finishSecond = await saveEarly('Both easels');
    finishSecond();
    await see('Note saved.');
    await phone.allSent();
    expect((await server.list('/notes'))[0].attachmentIds).toHaveLength(2);
    expect(phone.keysUnder('transom.draft.')).toEqual([]);
  });

  test('one taken while the system closed the app joins its own draft and no other', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: offerPicture().assets });
    ImagePicker.launchCameraAsync.mockClear().mockReturnValue(never());
    await tap('Camera');
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());

    phone.launch();
    await tap('Maple', 'Observe');
    await see('Photos');
    await tap('Back', 'Back', 'Notes', 'New note');
    await screen.findByLabelText('Photo 1 of 1');
    expect(phone.keysUnder('transom.draft.')).toEqual([expect.stringMatching(/note\/new$/)]);
  });

  test('removing one asks first, without stacking modals on iOS', async () => {
    offerPicture();
    await tap('Gallery', 'Photo 1 of 1', 'Remove photo', 'Cancel', 'Remove photo');
    expect(openModals().length).toBe(Platform.select({ ios: 1, android: 2 }));
    await tap('Remove photo');
    expect(openModals().length).toBe(0);
    expect(screen.queryByLabelText('Photo 1 of 1')).toBeNull();
  });
});

test('a brief goes to the share sheet, and it and the photos seen leave at sign-out', async () => {
  await phone.openAs(PRINCIPAL);
  await tap('Maple', 'Share a one-page brief', 'Share the brief');
  await seeNo('One-page brief');
  const brief = new File(shareAsync.mock.lastCall[0]);
  expect(brief.name).toBe('maple-brief.pdf');
  expect(brief.textSync()).toMatch(/^%PDF-/);

  const seen = new Directory(Paths.cache, 'seen-photos');
  await tap('Notes', 'Rosa’s clean-up cards');
  await waitFor(() => expect(seen.list()).toHaveLength(1));
  await tap('Back', 'Back', 'Settings', 'Sign out', 'Sign out');
  await see('Email me a code');
  expect(brief.exists).toBe(false);
  expect(seen.list()).toEqual([]);
});

describe('the date picker', () => {
  /** `clock` has no zone, so it is read in the phone's, as a picker gives it. */
  async function pick(field, clock) {
    const date = new Date(clock);
    if (Platform.OS === 'android') mockAndroidDialogDateChange(date);
    await tap(field);
    if (Platform.OS === 'android') return;
    const nativeEvent = { timestamp: date.getTime() };
    fireEvent(screen.root.findByType('RNDateTimePicker'), 'change', { nativeEvent });
    await tap(field);
  }

  beforeEach(() => phone.openAs(PRINCIPAL));

  test('sets an incident’s day and time on the school’s clock', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await tap('Maple', 'Zoë Lindqvist', 'Record incident', 'Refusal');
    await type('What did the child do?', 'Hid in the tent');
    const day = addDays(todayIn(SCHOOL_ZONE), -10);
    await pick(/^Date: /, `${day}T00:00`);
    await see(moment(day).format('ddd, MMM D, YYYY'));
    await pick(/^Time: /, `${day}T23:40`);
    await see('11:40 PM');
    expect(dismiss).toHaveBeenCalled();
    await tap('Save incident');
    await see('Behavior history');
    await phone.allSent();
    const [{ clock }] = await server.query(`
      SELECT (at AT TIME ZONE '${SCHOOL_ZONE}')::text AS clock
      FROM incidents WHERE behavior LIKE '%the tent'`);
    expect(clock).toBe(`${day} 23:40:00`);
  });

  test('extends a period', async () => {
    const { id, end: last } = (await server.list('/periods')).at(-2);
    const end = addDays(last, 20);
    await tap('Children assessed', 'Extend');
    await pick(/^New end date: /, `${end}T00:00`);
    await tap('Extend period');
    await see('Extended');
    expect(await server.get(`/periods/${id}`)).toMatchObject({ end });
  });
});

if (Platform.OS === 'android') {
  const emit = (...event) => act(async () => DeviceEventEmitter.emit(...event));

  test('the back button closes a sheet, a screen and the code step before the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await phone.openAs(PRINCIPAL);
    await tap('Settings', 'Sign out');
    fireEvent(openModals()[0], 'requestClose');
    await seeNo('Sign out?');
    await emit('hardwareBackPress');
    await tap('Settings', 'Sign out', 'Sign out');
    await type('School email', PRINCIPAL);
    await tap('Email me a code');
    await see('Six-digit code');
    await emit('hardwareBackPress');
    await see('School email');
    expect(exitApp).not.toHaveBeenCalled();
    await emit('hardwareBackPress');
    expect(exitApp).toHaveBeenCalled();
  });

  test('the back button steps back through a walkthrough', async () => {
    await phone.openAs(PRINCIPAL);
    await tap('Maple', 'Start walkthrough', 'Continue to Part B');
    await see(/Starter library/);
    await emit('hardwareBackPress');
    await see('Rating guide');
    await emit('hardwareBackPress');
    await seeNo('Rating guide');
  });

  test('a tab and its toasts make room for the keyboard', async () => {
    await phone.openAs(PRINCIPAL);
    await see('Classrooms');
    const page = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
    fireEvent(page, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 780 } } });
    await emit('keyboardDidShow', { endCoordinates: { screenY: 544, height: 300 } });
    expect(page).toHaveStyle({ paddingBottom: 780 - 544 });
    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
    await emit('keyboardDidHide');
  });

  test('an open date dialog is left alone while its form changes', async () => {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    await phone.openAs(PRINCIPAL);
    await tap('Behavior', 'Incidents', 'Record incident', /^Date: /, 'Tantrum');
    expect(open).toHaveBeenCalledTimes(1);
    open.mockRestore();
  });
}

test('the second half of a double tap is dropped, and a later or distant tap is not', () => {
  const onPress = jest.fn();
  const touch = (timestamp, pageY) =>
    singleTap(() => onPress(timestamp))({ nativeEvent: { timestamp, pageX: 100, pageY } });
  [
    [1000, 700],
    [1200, 704],
    [1500, 704],
    [1600, 300],
  ].forEach((tapAt) => touch(...tapAt));
  expect(onPress.mock.calls.flat()).toEqual([1000, 1500, 1600]);
});
