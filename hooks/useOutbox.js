import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { layOver, unsentRecords } from '@/services/unsent';
import { toast } from '@/utils/toast';
import { STORAGE_FULL } from './useDraft';
import { usePagedRead, useRead } from './useRead';

/** The viewer's queued items for the open school, oldest first. */
export function useQueuedItems() {
  const { uid, school } = useViewer();
  return Object.values(useStore(useServices().outbox.store))
    .filter((item) => item.uid === uid && item.environmentId === school.id)
    .sort((a, b) => a.key - b.key);
}

export const useUnsent = (kind) =>
  unsentRecords(useQueuedItems().filter((item) => item.kind === kind));

/**
 * Gives `queue(write, { draft, done })`, which says whether the write is safely in the outbox. The
 * write's `body` is what the server gets: with a `version` it is an edit. `shown` adds what the
 * server would, so that the record can be displayed meanwhile.
 */
export function useQueue(kind) {
  const { outbox, connection } = useServices();
  const { uid, school } = useViewer();

  return async function queue({ body, shown, ...write }, { draft, done } = {}) {
    const item = {
      uid,
      environmentId: school.id,
      kind,
      recordId: body.id,
      action: body.version ? 'edit' : 'create',
      body,
      preview: { ...body, ...shown, version: (body.version ?? 0) + 1 },
      ...write,
    };
    const saved = await outbox.add(item).then(
      () => true,
      () => false,
    );
    if (!saved) {
      toast.problem(STORAGE_FULL);
      return false;
    }
    draft?.discard();
    outbox.flush();
    if (done)
      toast.done(connection.isOnline() ? done : 'Queued. It will be sent when you’re back online.');
    return true;
  };
}

/** A paged list, newest first, with the unsent records that `belong` in it on top. */
export function useListWithUnsent(kind, path, belongs = () => true, options) {
  const read = usePagedRead(path, options);
  const { known, added } = layOver(read.data ?? [], useUnsent(kind));
  const items = [...added.filter(belongs).reverse(), ...known];
  return { ...read, data: read.data || items.length ? items : undefined };
}

/** One record with its unsent changes. `stored` is the server's own copy. */
export function useRecordWithUnsent(kind, routes, id) {
  const unsent = useUnsent(kind).find((record) => record.id === id);
  const onServer = !unsent?.isNew || unsent.unsent.stored;
  const read = useRead(routes.one(id), { enabled: Boolean(id && onServer) });
  return { ...read, stored: read.data, data: unsent ? { ...read.data, ...unsent } : read.data };
}
