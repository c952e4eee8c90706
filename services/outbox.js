import { createSavedRecords } from './savedRecords';

const isWhole = ({ key, uid, environmentId, kind, recordId, action, body, preview, photoIds }) =>
  key &&
  uid &&
  environmentId &&
  kind &&
  recordId &&
  action &&
  body &&
  preview &&
  Array.isArray(photoIds);

/** Trying again can't help with these. Anything else is the network's or the server's bad moment. */
const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);

/** Whether an edit was refused because the record had been changed elsewhere. */
export const isConflict = (item) => item.refusal?.code === 'stale_version';

/** The first item that neither was refused nor waits on one that was. */
function nextToSend(items) {
  const heldUp = new Set();
  return items.find(({ refusal, recordId, parentId }) => {
    const waits = refusal || heldUp.has(recordId) || heldUp.has(parentId);
    if (waits) heldUp.add(recordId);
    return !waits;
  });
}

/** A record's last items, which the server certainly hasn't stored and so can still be rewritten. */
function rewritable(items) {
  const first = items.findIndex(({ tried, refusal }) => !tried || refusal);
  return first < 0 ? [] : items.slice(first);
}

function combine([first, ...later]) {
  const last = later[later.length - 1];
  if (last.action === 'remove') return { ...last, key: first.key };
  const body = Object.assign({}, first.body, ...later.map((item) => item.body));
  // The edits still start from the first one's version, unless the author has seen the conflict.
  if (!isConflict(first)) body.version = first.body.version;
  const preview = { ...last.preview, version: (body.version ?? 0) + 1 };
  return { ...last, key: first.key, action: first.action, body, preview };
}

/**
 * The one queue for everything written on the phone. An item is saved before it is shown as queued,
 * and removed only once the server has it. `send(item)` delivers one as the signed-in user.
 */
export function createOutbox({ storage, currentUid, send, onSettled }) {
  const saved = createSavedRecords(storage, 'transom.outbox.', isWhole);
  const inOrder = () => saved.all().sort((a, b) => a.key - b.key);
  const ofRecord = ({ uid, kind, recordId }) =>
    inOrder().filter(
      (item) => item.uid === uid && item.kind === kind && item.recordId === recordId,
    );
  const removeAll = (items) => Promise.all(items.map(({ key }) => saved.remove(key)));

  /** Queues `{ uid, environmentId, kind, recordId, parentId, action, body, photoIds, preview }`. */
  async function add(write) {
    const key = Math.max(Date.now(), ...saved.all().map((item) => item.key + 1));
    const item = { photoIds: [], ...write, key, tried: false, refusal: null };
    const earlier = rewritable(ofRecord(item));
    if (earlier.length === 0) {
      await saved.put(key, item).catch((error) => {
        saved.forget(key);
        throw error;
      });
    } else if (item.action === 'remove' && earlier[0].action === 'create') {
      await removeAll(earlier);
    } else {
      await Promise.all([
        saved.put(earlier[0].key, combine([...earlier, item])),
        removeAll(earlier.slice(1)),
      ]);
    }
  }

  async function deliver(item) {
    // Marked first: from here on the server may have it, even if no answer ever comes.
    if (!item.tried) await saved.put(item.key, { ...item, tried: true });
    const failure = await send(item).then(
      () => null,
      (error) => error,
    );
    if (failure && !isRefusal(failure)) throw failure;
    const outcome = failure
      ? { refusal: { code: failure.code, message: failure.message } }
      : { stored: true };
    // Its author may have discarded it meanwhile.
    if (saved.get(item.key)) await saved.put(item.key, { ...item, tried: true, ...outcome });
    // Screens are read again before the item leaves them, so nothing blinks out of sight.
    await onSettled();
    if (!failure) await saved.remove(item.key);
  }

  const next = () => nextToSend(inOrder().filter(({ uid }) => uid === currentUid()));

  async function deliverAll() {
    for (let item = next(); item; item = next()) await deliver(item);
  }

  let flushing = null;

  return {
    store: saved.store,
    load: saved.load,
    all: inOrder,
    add,

    /** Sends what it can, in order, and stops at the first failure that a later try might not meet. */
    flush() {
      flushing ??= deliverAll()
        .catch(() => {})
        .finally(() => (flushing = null));
      return flushing;
    },

    retry: (item) => saved.put(item.key, { ...saved.get(item.key), refusal: null }),

    /** Drops an item, and the later changes to the same record. */
    discard: (item) => removeAll(ofRecord(item).filter(({ key }) => key >= item.key)),

    discardAllOf: (uid) => removeAll(saved.all().filter((item) => item.uid === uid)),
  };
}
