import { APP_ROLES } from '@transom/domain/roles';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ROUTES } from '@/config/routes';
import { FONT_FILES } from '@/constants/fonts';
import { keepInSync } from '@/services/keepInSync';

const LONGEST_WAIT_MS = 300;

/** A dashboard that is saved, or quick to arrive, is drawn in one pass with no skeleton before it. */
function awaitDashboardBriefly({ session, cache }) {
  const signedIn = session.current();
  if (!signedIn?.environmentId || !APP_ROLES.includes(signedIn.profile.role)) return null;
  return Promise.race([
    cache.client.prefetchQuery(cache.query(session.scope(), ROUTES.dashboard)),
    new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS)),
  ]);
}

async function startUp(services) {
  await services.load();
  const dashboard = awaitDashboardBriefly(services);
  const fonts = Promise.allSettled([loadAsync(FONT_FILES)]);
  // A browser swaps a font in when it arrives. A phone would keep the text as first drawn.
  await Promise.all([dashboard, Platform.OS !== 'web' && fonts]);
}

/** Whether the phone's stored state and the fonts are ready. From then on the app keeps in sync. */
export function useStartUp(services) {
  const [ready, setReady] = useState(false);
  useEffect(() => void startUp(services).then(() => setReady(true)), [services]);
  useEffect(() => (ready ? keepInSync(services) : undefined), [ready, services]);
  return ready;
}
