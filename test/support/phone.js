import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import ReactNative, { AppState, Dimensions } from 'react-native';
import { App } from '@/app/App';
import { createFakePush } from '@/dev/standIns/fakePush';
import { createServices } from '@/services/createServices';
import { RIVERBEND } from './server';
import { never, storageOn } from './storage';

export const SESSION_ROW = 'transom.session.current';

configure({ asyncUtilTimeout: 40_000 });

// The read cache's timers would keep Jest running for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (...timer) => setTimeout(...timer).unref(),
  setInterval: (...timer) => setInterval(...timer).unref(),
  clearTimeout,
  clearInterval,
});

// A phone's fetch sends a File as a form part. Node's wants a Blob.
globalThis.FormData = class extends FormData {
  append(name, part) {
    super.append(name, part instanceof File ? new Blob([part.bytesSync()]) : part);
  }
};

// Jest lays nothing out, so a list would never grow past its first few rows to fill the screen.
const { FlatList } = ReactNative;
const FilledList = (props) => <FlatList {...props} initialNumToRender={12} />;
jest.spyOn(ReactNative, 'FlatList', 'get').mockReturnValue(FilledList);

const nodeFetch = fetch;

/** A phone that each test gets new. `rows` is its storage, and `network` stands before the server. */
export function holdPhone(server) {
  let running;

  const phone = {
    /** Loses every request but those that `passes` picks. */
    letThrough(passes) {
      phone.network = (url, request) =>
        passes(request) ? nodeFetch(url, request) : Promise.reject(new TypeError('No network'));
    },
    goOffline: () => phone.letThrough(() => false),
    goOnline: () => phone.letThrough(() => true),

    kill() {
      if (running) screen.unmount();
      running = null;
    },

    launch({ push = createFakePush(), width = 390 } = {}) {
      phone.kill();
      const size = { width, height: 844, scale: 3, fontScale: 1 };
      Dimensions.set({ window: size, screen: size });
      AppState.addEventListener.mockClear();
      const storage = storageOn(phone.rows, async (change) =>
        services === running ? change() : never(),
      );
      const services = (running = createServices({ push, apiUrl: server.url, storage }));
      render(<App services={services} />);
    },

    /** Launches with a session in storage, as an earlier launch would have left it. */
    async openAs(email, options) {
      const session = { ...(await server.signIn(email)), environmentId: RIVERBEND };
      phone.rows.set(SESSION_ROW, JSON.stringify(session));
      phone.launch(options);
    },

    bringToFront: () =>
      act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'))),

    keysUnder: (prefix) => [...phone.rows.keys()].filter((key) => key.startsWith(prefix)),

    allSent: () => waitFor(() => expect(phone.keysUnder('transom.outbox.')).toEqual([])),
  };

  beforeEach(() => {
    // A real server answers when it is ready, which no act() can wrap.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    globalThis.fetch = (...request) => phone.network(...request);
    phone.rows = new Map();
    phone.goOnline();
  });
  afterEach(() => {
    running = null;
    phone.goOffline();
  });
  return phone;
}
