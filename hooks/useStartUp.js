import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { FONT_FILES } from '@/constants/fonts';
import { keepInSync } from '@/services/keepInSync';

function startUp(services) {
  const fonts = Promise.allSettled([loadAsync(FONT_FILES)]);
  // A browser swaps a font in when it arrives. A phone would keep the text as first drawn.
  return Promise.all([services.start(), Platform.OS !== 'web' && fonts]);
}

/** Whether the phone's stored state and the fonts are ready. From then on the app keeps in sync. */
export function useStartUp(services) {
  const [ready, setReady] = useState(false);
  useEffect(() => void startUp(services).then(() => setReady(true)), [services]);
  useEffect(() => (ready ? keepInSync(services) : undefined), [ready, services]);
  return ready;
}
