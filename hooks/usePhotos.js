import { useQuery } from '@tanstack/react-query';
import { LIMITS } from '@transom/domain/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { pickPhotos, resumePicking } from '@/services/pickPhotos';
import { PermissionDenied } from '@/services/pictures';

/** A photo's local address, at the "thumbnail" or "full" size. */
export function usePhoto(id, size) {
  const { photos } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['photo', useViewer().scope, id, size],
    queryFn: () => photos.locate(id, size),
    // The photo box keeps the bytes. An address is good for this launch only.
    persister: undefined,
    staleTime: Infinity,
  });
  return { uri: data, missing: isError };
}

/** Picks photos for an `owner` that has `count` already. `denied` names a source whose permission was refused. */
export function usePhotoPicker({ owner, count, onKept }) {
  const services = useServices();
  const { scope } = useViewer();
  const [state, setState] = useState({});
  const target = { owner: `${scope}/${owner}`, most: LIMITS.photosPerRecord - count, onKept };

  const resume = useEffectEvent(() => resumePicking(services, target));
  useEffect(() => void resume().catch(({ message }) => setState({ problem: message })), []);

  /** Says whether every chosen photo was kept. */
  async function pick(source) {
    setState({ busy: source });
    const failure = await pickPhotos(services, source, target).catch((error) => error);
    setState(
      failure instanceof PermissionDenied ? { denied: source } : { problem: failure?.message },
    );
    return !failure;
  }
  return { ...state, pick };
}
