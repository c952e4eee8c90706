import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ROUTES } from '@/config/routes';
import { useServices } from '@/contexts/ServicesContext';
import { toast } from '@/utils/toast';
import { useOnline } from './useOnline';
import { useSession } from './useSession';

/** The push that was last tapped, once its school is open. It waits here until `forget` is called. */
export function useTappedPush() {
  const { push, cache, session } = useServices();
  const signedIn = useSession();
  const [tapped, setTapped] = useState(null);
  const wanted = tapped?.environmentId;
  const elsewhere =
    wanted !== signedIn?.environmentId && signedIn?.profile.environmentIds.includes(wanted);

  useEffect(() => push.onOpen(setTapped), [push]);
  useEffect(
    () =>
      push.onReceive((message) => {
        // A phone shows no banner of its own while the app is open.
        toast.news(message.body, () => setTapped(message));
        cache.refresh();
      }),
    [push, cache],
  );
  useEffect(() => {
    if (!elsewhere) return;
    session.switchTo(wanted).catch(() => {
      toast.problem('That is from another school, and switching needs a connection.');
      setTapped(null);
    });
  }, [elsewhere, session, wanted]);

  return { tapped: elsewhere ? null : tapped, forget: () => setTapped(null) };
}

/** Registers this phone for the signed-in user. If that fails, the feed still polls. */
export function usePushRegistration() {
  const { push, call } = useServices();
  const online = useOnline();
  const [token, setToken] = useState(null);
  const [registered, setRegistered] = useState(false);

  useEffect(() => {
    push.register().then(setToken, () => setToken(null));
  }, [push]);

  useEffect(() => {
    if (!token || !online || registered) return;
    const body = { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    call(ROUTES.pushToken, { method: 'PUT', body }).then(
      () => setRegistered(true),
      () => setRegistered(false),
    );
  }, [token, online, registered, call]);
}
