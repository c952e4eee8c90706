import { SIGN_IN } from '@transom/domain/limits';
import { ROUTES } from '@/config/routes';
import { createSavedRecords } from './savedRecords';
import { isCodeRequest, isEndedSession, isSession } from './storedShapes';

const CURRENT = 'current';

/** Names one user in one environment. Cached reads and drafts are kept under it. */
export const scopeOf = (signedIn) =>
  signedIn && `${signedIn.profile.uid}/${signedIn.environmentId}`;

function environmentFor({ environmentIds }, wanted) {
  if (environmentIds.includes(wanted)) return wanted;
  return environmentIds.length === 1 ? environmentIds[0] : null;
}

/** Who is signed in, and where. `onLeave` runs whenever what was read must be forgotten. */
export function createSession({ storage, request, onLeave }) {
  const saved = createSavedRecords(storage, 'transom.session.', isSession);
  // Tokens signed out of without a connection, which the server has yet to hear about.
  const ended = createSavedRecords(storage, 'transom.ended.', isEndedSession);
  // A phone may close the app while its user is reading the mail.
  const codeRequest = createSavedRecords(storage, 'transom.codeRequest.', isCodeRequest);
  const current = () => saved.get(CURRENT) ?? null;

  function become(next) {
    const leaving = current() && scopeOf(current()) !== scopeOf(next);
    const stored = next ? saved.put(CURRENT, next) : saved.remove(CURRENT);
    return Promise.all([stored, leaving && onLeave()]);
  }

  async function readProfile(wanted) {
    const token = current()?.token;
    const profile = token && (await request(ROUTES.me, { token }));
    if (!profile || current()?.token !== token) return;
    const environmentId = environmentFor(profile, wanted ?? current().environmentId);
    await become({ token, profile, environmentId });
  }

  async function revokeEnded() {
    for (const { token } of ended.all()) {
      const failure = await request(ROUTES.signOut, { method: 'POST', token }).then(
        () => null,
        (error) => error,
      );
      if (!failure || failure.status === 401) await ended.remove(token);
    }
  }

  return {
    store: saved.store,
    current,
    revokeEnded,
    scope: () => scopeOf(current()),
    load: () => Promise.all([saved.load(), ended.load(), codeRequest.load()]),

    async requestCode(email) {
      await request(ROUTES.requestCode, { method: 'POST', body: { email } });
      await codeRequest.put(CURRENT, { email, at: new Date().toISOString() });
    },

    /** The address that was sent a code which may still work. */
    awaitedAddress() {
      const { email, at } = codeRequest.get(CURRENT) ?? {};
      return Date.now() - Date.parse(at) < SIGN_IN.codeMinutes * 60_000 ? email : null;
    },

    stopAwaiting: () => codeRequest.remove(CURRENT),

    async verifyCode(email, code) {
      const { token, profile } = await request(ROUTES.verifyCode, {
        method: 'POST',
        body: { email, code },
      });
      await become({ token, profile, environmentId: environmentFor(profile) });
      await codeRequest.remove(CURRENT);
    },

    /** The server must answer first, because switching empties what could be read offline. */
    switchTo: readProfile,

    /** Picks up a changed role, or a school added or taken away. */
    refreshProfile: () => readProfile(),

    expire: (token) => current()?.token === token && become(null),

    async signOut() {
      const { token } = current();
      await Promise.allSettled([ended.put(token, { token }), become(null)]);
      await revokeEnded();
    },
  };
}
