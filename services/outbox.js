import { takingTurns } from './inTurn';
import { createSavedRecords } from './savedRecords';
import { isQueuedItem } from './storedShapes';

const MOST_CRASHES = 3;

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

/** A record's last items, which are untried or refused and so can still be rewritten. */
function rewritable(items) {
  const first = items.findIndex(({ tried, refusal }) => !tried || refusal);
  return first < 0 ? [] : items.slice(first);
}

/** Whether the server may hold an earlier text of a new record, from a try whose answer was lost. */
const mayBeCreated = ({ action, tried, amends }) => action === 'create' && Boolean(tried || amends);

/** One item in the first one's place, which stands for them all `upTo` the last. */
function combine([first, ...later]) {
  const last = later[later.length - 1];
  const combined = { ...last, key: first.key, upTo: last.key };
  if (last.action === 'remove') return combined;
  const body = Object.assign({}, first.body, ...later.map((item) => item.body));
  // The edits still start from the first one's version, unless the author has seen the conflict.
  if (!isConflict(first)) body.version = first.body.version;
  const preview = { ...last.preview, version: (body.version ?? 0) + 1 };
  // Editing takes back a refused removal, of a record that the server may or may not hold.
  const action = first.action === 'remove' ? 'create' : first.action;
  return { ...combined, action, body, preview, amends: mayBeCreated({ ...first, action }) };
}

/** The server answers a repeated create without reading it, so the new text follows as an edit. */
const amendmentOf = ({ amends, ...item }) => ({
  ...item,
  action: 'edit',
  body: { ...item.body, version: 1 },
});

/**
 * The one queue for everything written on the phone. An item is saved before it is shown as queued,
 * and removed only once the server has it. `send(item)` delivers one as the signed-in user.
 */
export function createOutbox({ storage, currentUid, send, onSettled }) {
  const saved = createSavedRecords(storage, 'transom.outbox.', isQueuedItem);
  // Each change reads the queue and then saves it, so none may start while another is saving.
  const inTurn = takingTurns();
  const arriving = new Set();
  const inOrder = () => saved.all().sort((a, b) => a.key - b.key);
  const ofRecord = ({ uid, kind, recordId }) =>
    inOrder().filter(
      (item) => item.uid === uid && item.kind === kind && item.recordId === recordId,
    );
  const removeAll = (items) => saved.remove(...items.map(({ key }) => key));

  async function load() {
    await saved.load();
    // The app may have been killed between saving a combined item and dropping its parts.
    const isReplaced = (item) =>
      ofRecord(item).some(({ key, upTo }) => key < item.key && item.key <= upTo);
    removeAll(saved.all().filter(isReplaced)).catch(() => {});
  }

  async function enqueue(write) {
    const key = Math.max(Date.now(), ...saved.all().map((item) => (item.upTo ?? item.key) + 1));
    const item = { photoIds: [], ...write, key, tried: false, refusal: null };
    const earlier = rewritable(ofRecord(item));
    const [first, ...later] = earlier;
    if (!first) return saved.commit(key, item);
    if (item.action === 'remove' && first.action === 'create' && !mayBeCreated(first)) {
      return removeAll(earlier);
    }
    await saved.commit(first.key, combine([...earlier, item]));
    return removeAll(later);
  }

  /** Marked before it is sent: from then on the server may have it, even if no answer ever comes. */
  async function takeNext() {
    const item = nextToSend(inOrder().filter(({ uid }) => uid === currentUid()));
    if (item && !item.tried) await saved.commit(item.key, { ...item, tried: true });
    return item && saved.get(item.key);
  }

  /** Unless its author has discarded it. A mark that can't be saved only means one more try. */
  const mark = (key, marked) =>
    inTurn(() => saved.get(key) && saved.put(key, marked(saved.get(key))).catch(() => {}));

  const retry = (item) => mark(item.key, (queued) => ({ ...queued, refusal: null }));

  const crashesOn = {};

  /** An item that the server crashes on again and again must not hold up the rest for good. */
  function keepsBreaking({ key }, { status }) {
    if (status !== 500) return false;
    crashesOn[key] = (crashesOn[key] ?? 0) + 1;
    return crashesOn[key] >= MOST_CRASHES;
  }

  async function deliver(item) {
    try {
      if (!item.stored) await send(item);
    } catch (failure) {
      if (!isRefusal(failure) && !keepsBreaking(item, failure)) throw failure;
      const refusal = { code: failure.code, message: failure.message };
      await mark(item.key, (queued) => ({ ...queued, refusal }));
      return onSettled();
    }
    if (item.amends) return mark(item.key, amendmentOf);
    await mark(item.key, (queued) => ({ ...queued, stored: true }));
    // Screens are read again before the item leaves them, so nothing blinks out of sight.
    await onSettled(item);
    return inTurn(() => removeAll([item]));
  }

  async function deliverAll() {
    for (let item; (item = await inTurn(takeNext));) await deliver(item);
  }

  let flushing = null;

  return {
    store: saved.store,
    load,
    all: inOrder,
    photoIds: async () =>
      [...(await saved.allAnywhere()), ...arriving, ...saved.all()].flatMap(
        ({ photoIds = [] }) => photoIds,
      ),

    /** Queues `{ uid, environmentId, kind, recordId, parentId, action, body, photoIds, preview }`. */
    add(write) {
      arriving.add(write);
      return inTurn(() => enqueue(write)).finally(() => arriving.delete(write));
    },

    /** Sends what it can, in order, and stops at the first failure that a later try might not meet. */
    flush() {
      flushing ??= deliverAll()
        .catch(() => {})
        .finally(() => (flushing = null));
      return flushing;
    },

    retry,

    /** The server may have been mended since. */
    retryCrashed: () =>
      Promise.all(
        saved
          .all()
          .filter(({ refusal }) => refusal?.code === 'server_error')
          .map(retry),
      ),

    /** Drops an item, and the later changes to the same record. */
    discard: (item) => inTurn(() => removeAll(ofRecord(item).filter(({ key }) => key >= item.key))),

    discardAllOf: (uid) => inTurn(() => removeAll(saved.all().filter((item) => item.uid === uid))),
  };
}
