import { AppState } from 'react-native';

const RESEND_EVERY_MS = 15_000;

/** Catches up at launch, in the foreground and on reconnecting. Returns a function that stops it. */
export function keepInSync({ connection, session, minimumVersion, outbox, cache }) {
  const catchUp = () =>
    Promise.allSettled([
      minimumVersion.check(),
      session.refreshProfile(),
      session.revokeEnded(),
      outbox.retryCrashed().then(outbox.flush),
    ]);

  let underWay = 0;
  async function comeBack() {
    underWay += 1;
    await Promise.allSettled([catchUp(), cache.refresh()]);
    underWay -= 1;
  }

  catchUp();
  const stopWatching = connection.watch(() => minimumVersion.check().catch(() => {}));
  // Where only some requests get through, a catch-up's own would otherwise start the next.
  const stopFollowing = connection.store.subscribe(
    ({ online }) => online && !underWay && comeBack(),
  );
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
