import { AppState } from 'react-native';

const RESEND_EVERY_MS = 15_000;

/** Catches up at launch, in the foreground and on reconnecting. Returns a function that stops it. */
export function keepInSync({ connection, session, minimumVersion, outbox, cache }) {
  const catchUp = () =>
    Promise.allSettled([
      minimumVersion.check(),
      session.refreshProfile(),
      session.revokeEnded(),
      outbox.flush(),
    ]);
  const comeBack = () => Promise.all([catchUp(), cache.refresh()]);

  catchUp();
  const stopWatching = connection.watch(() => minimumVersion.check().catch(() => {}));
  const stopFollowing = connection.store.subscribe(({ online }) => online && comeBack());
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && comeBack(),
  );
  const stopOnSignIn = session.store.subscribe(outbox.flush);
  const resending = setInterval(outbox.flush, RESEND_EVERY_MS);

  return () => {
    stopWatching();
    stopFollowing();
    stopOnSignIn();
    foreground.remove();
    clearInterval(resending);
  };
}
