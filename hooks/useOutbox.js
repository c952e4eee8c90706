import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useViewer } from '@/contexts/ViewerContext';
import { isConflict } from '@/services/outbox';
import { isGone } from '@/services/readCache';
import { layOver, unsentRecords, withUnsent } from '@/services/unsent';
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

  return async function queue({ body: values, shown, ...write }, { draft, done } = {}) {
    const { edited, ...body } = values;
    const item = {
      uid,
      environmentId: school.id,
      kind,
      recordId: body.id,
      action: body.version ? 'edit' : 'create',
      body,
      preview: { ...values, ...shown, version: (body.version ?? 0) + 1 },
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

/** Records, newest first, with the unsent ones that `belong` among them on top. */
export function useWithUnsent(kind, records, belongs) {
  const { known, added } = layOver(records, useUnsent(kind));
  return [...added.filter((record) => !belongs || belongs(record)).reverse(), ...known];
}

export function useListWithUnsent(kind, path, belongs, options) {
  const read = usePagedRead(path, options);
  const items = useWithUnsent(kind, read.data ?? [], belongs);
  return { ...read, data: read.data || items.length ? items : undefined };
}

// Until they are read by themselves, these open from a list's copy. The others' lists leave out their comments.
const LISTED_WHOLE = ['note', 'incident'];

/** One record with its unsent changes, or none where there is no `id`. `stored` is the server's own copy. */
export function useRecordWithUnsent(kind, routes, id) {
  const { cache } = useServices();
  const queue = useQueue(kind);
  const unsent = useUnsent(kind).find((record) => record.id === id);
  const onServer = !unsent?.isNew || unsent.unsent.stored;
  const read = useRead(routes.one(id), { enabled: Boolean(id && onServer) });
  const fromList = !isGone(read.error) && LISTED_WHOLE.includes(kind);
  const stored = read.data ?? (fromList ? cache.listed(routes.list(), id) : undefined);
  const conflicted = Boolean(stored && unsent && isConflict(unsent.unsent));
  const data = unsent ? withUnsent(stored, unsent) : stored;

  /** What a form starts from: the fields of `blank`, filled from the record or else from `given`. */
  function formValues(blank, given) {
    const filled = Object.entries(blank).map(([field, value]) => [
      field,
      data ? data[field] : (given?.[field] ?? value),
    ]);
    // Whoever has seen the other version edits on from that one.
    return {
      ...Object.fromEntries(filled),
      ...(data && { id, version: (conflicted ? stored : data).version, edited: data.edited ?? [] }),
    };
  }

  function remove(done) {
    const { unsent: item, ...shown } = data;
    return queue({ action: 'remove', body: { id }, shown }, { done });
  }
  return { ...read, data, stored, conflicted, awaited: id && !data && read, formValues, remove };
}
