import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { API_URL } from '@/config/server';
import { readAfterSending } from './afterSending';
import { createRequest } from './api';
import { createConnection } from './connection';
import { firstRead } from './firstRead';
import { createMinimumVersion } from './minimumVersion';
import { createOutbox } from './outbox';
import { createPhotos } from './photos';
import { createReadCache } from './readCache';
import { createSavedRecords } from './savedRecords';
import { createSender } from './sendQueued';
import { createSession } from './session';
import { forgetSharedPdfs } from './sharePdf';
import { isDraft } from './storedShapes';

/** Wires up everything that the screens use. An entry point hands in the PushService. */
export function createServices({ push, apiUrl = API_URL, storage = AsyncStorage }) {
  const { version } = Constants.expoConfig;
  const connection = createConnection(apiUrl);
  const request = createRequest({
    apiUrl,
    onReachability: connection.report,
    onUnauthorized: (token) => session.expire(token),
  });

  /** A request as the signed-in user, to the open school. */
  function call(path, options) {
    const { token, environmentId } = session.current() ?? {};
    return request(path, { ...options, token, environmentId });
  }

  const session = createSession({
    storage,
    request,
    onLeave: () =>
      Promise.allSettled([
        cache.clear(),
        photos.forgetSeen(),
        dropSentPhotos(),
        forgetSharedPdfs(),
      ]),
  });
  const cache = createReadCache({ storage, version, call, currentScope: session.scope });
  const photos = createPhotos(call);
  const minimumVersion = createMinimumVersion({ storage, request });
  const drafts = createSavedRecords(storage, 'transom.draft.', isDraft);
  const outbox = createOutbox({
    storage,
    currentUid: () => session.current()?.profile.uid,
    send: createSender({ request, currentSession: session.current, unsentPhotos: photos.unsent }),
    onSettled: (sent) => readAfterSending({ cache, session }, sent),
  });

  // Drafts first: a photo moves from a draft to the outbox, never back.
  const dropSentPhotos = async () =>
    photos.unsent.keepOnly([
      ...(await drafts.allAnywhere()).flatMap(({ values }) => values.attachmentIds ?? []),
      ...(await outbox.photoIds()),
    ]);

  /** The app may have been killed between queueing a new record and dropping its draft. */
  function dropQueuedDrafts() {
    const created = outbox.all().filter(({ action }) => action === 'create');
    const isQueued = ({ values }) =>
      !values.version && created.some(({ recordId }) => recordId === values.id);
    return Promise.all(
      drafts
        .all()
        .filter(isQueued)
        .map(({ key }) => drafts.remove(key)),
    );
  }

  /** Reads what the phone has stored. The app opens even if some of it can't be read. */
  async function load() {
    const outcomes = await Promise.allSettled(
      [session, minimumVersion, drafts, outbox].map((part) => part.load()),
    );
    if (outcomes.every(({ status }) => status === 'fulfilled')) {
      Promise.allSettled([dropQueuedDrafts(), dropSentPhotos()]);
    }
  }

  let started;
  const start = () => (started ??= load().then(() => firstRead({ session, cache })));

  return {
    version,
    push,
    storage,
    connection,
    call,
    session,
    cache,
    photos,
    minimumVersion,
    drafts,
    outbox,
    start,
  };
}
