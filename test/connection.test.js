import { createRequest } from '@/services/api';
import { createConnection } from '@/services/connection';
import { keepInSync } from '@/services/keepInSync';

test('a network that passes reads and loses writes sets off one catch-up, not a storm', async () => {
  const connection = createConnection('');
  const answered = (online) => Promise.resolve().then(() => connection.report(online));
  // Bounded, so that a storm fails the test and doesn't hang it.
  const flush = jest.fn(() => flush.mock.calls.length < 50 && answered(false));
  const refresh = jest.fn(() => answered(true));
  const stop = keepInSync({
    connection,
    session: { refreshProfile() {}, revokeEnded() {}, store: { subscribe: () => () => {} } },
    minimumVersion: { check: async () => {} },
    outbox: { retryCrashed: async () => {}, flush },
    cache: { refresh },
  });
  await new Promise(setImmediate);
  connection.report(true);
  await new Promise(setImmediate);
  stop();
  expect(refresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['a guest network’s login page counts as offline', 200, 0],
  ['a proxy that has lost the server counts as offline', 502, 0],
  ['a proxy’s size limit is a refusal, so it holds up nothing else', 413, 413],
])('%s', async (name, given, status) => {
  globalThis.fetch = async () => new Response('<html></html>', { status: given });
  const request = createRequest({ apiUrl: '', onReachability() {} });
  await expect(request('/attachments')).rejects.toMatchObject({ status });
});
