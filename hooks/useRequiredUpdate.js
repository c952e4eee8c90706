import { isOlderVersion } from '@transom/domain/versions';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';

/** The server's config when it demands a newer app than this one, otherwise null. */
export function useRequiredUpdate() {
  const { minimumVersion, version } = useServices();
  const config = useStore(minimumVersion.store, ({ current }) => current);
  return config && isOlderVersion(version, config.minVersion) ? config : null;
}
