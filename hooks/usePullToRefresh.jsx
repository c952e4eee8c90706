import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { color } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';

/** A scroll view's `refreshControl`: sends what is queued and reads the screen again. */
export function usePullToRefresh() {
  const { cache, outbox } = useServices();
  const [pulling, setPulling] = useState(false);

  async function refresh() {
    setPulling(true);
    outbox.flush();
    await cache.refresh();
    setPulling(false);
  }
  return (
    <RefreshControl
      refreshing={pulling}
      onRefresh={refresh}
      tintColor={color.plum}
      colors={[color.plum]}
    />
  );
}
