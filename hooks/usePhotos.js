import { useQuery } from '@tanstack/react-query';
import { LIMITS } from '@transom/domain/limits';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { PermissionDenied } from '@/services/photos';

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

/** Picks photos for a record that has `count` already. `denied` names a source whose permission was refused. */
export function usePhotoPicker(count, onKept) {
  const { photos } = useServices();
  const [state, setState] = useState({});

  async function pick(source) {
    setState({ busy: source });
    const failure = await photos
      .pick(source, LIMITS.photosPerRecord - count, onKept)
      .catch((error) => error);
    setState(
      failure instanceof PermissionDenied ? { denied: source } : { problem: failure?.message },
    );
  }
  return { ...state, pick };
}
