import { APP_ROLES } from '@transom/domain/roles';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ROUTES } from '@/config/routes';
import { FONT_FILES } from '@/constants/fonts';
import { keepInSync } from '@/services/keepInSync';

async function startUp({ load, session, cache }) {
  await load();
  const signedIn = session.current();
  // Asked for now, the dashboard arrives while the navigator is being built.
  if (signedIn?.environmentId && APP_ROLES.includes(signedIn.profile.role)) {
    cache.client.prefetchQuery(cache.query(session.scope(), ROUTES.dashboard));
  }
  const fonts = Promise.allSettled([loadAsync(FONT_FILES)]);
  // A browser swaps a font in when it arrives. A phone would keep the text as first drawn.
  if (Platform.OS !== 'web') await fonts;
}

/** Whether the phone's stored state and the fonts are ready. From then on the app keeps in sync. */
export function useStartUp(services) {
  const [ready, setReady] = useState(false);
  useEffect(() => void startUp(services).then(() => setReady(true)), [services]);
  useEffect(() => (ready ? keepInSync(services) : undefined), [ready, services]);
  return ready;
}
