import { isConflict } from './outbox';

/** Each record with unsent changes, as it will be once they are sent. `unsent` is the item to show. */
export function unsentRecords(items) {
  const records = new Map();
  for (const item of items) {
    const earlier = records.get(item.recordId);
    const unsent = earlier?.unsent.refusal ? earlier.unsent : item;
    records.set(item.recordId, {
      ...earlier,
      ...item.preview,
      id: item.recordId,
      isNew: earlier?.isNew ?? item.action === 'create',
      removed: item.action === 'remove' && !item.refusal,
      unsent,
      // The next version went to the other edit, which claiming it would overwrite unseen.
      ...(isConflict(unsent) && { version: unsent.body.version }),
    });
  }
  return [...records.values()];
}

/**
 * A record with its unsent changes. Where they met a newer version, only the fields that were edited
 * stand, and no photo is dropped, so that resending undoes nothing done elsewhere.
 */
export function withUnsent(stored, unsent) {
  if (!stored || !unsent || !isConflict(unsent.unsent)) return { ...stored, ...unsent };
  const { edited = Object.keys(unsent) } = unsent;
  const own = Object.fromEntries(edited.map((field) => [field, unsent[field]]));
  own.attachmentIds &&= [...new Set([...stored.attachmentIds, ...own.attachmentIds])];
  return { ...unsent, ...stored, ...own };
}

/** A list from the server with unsent changes laid over it. `added` are the records it lacks. */
export function layOver(records, unsent) {
  const changed = (record) =>
    withUnsent(
      record,
      unsent.find(({ id }) => id === record.id),
    );
  const isKept = ({ removed }) => !removed;
  return {
    known: unsent.length ? records.map(changed).filter(isKept) : records,
    added: unsent.filter((one) => isKept(one) && !records.some(({ id }) => id === one.id)),
  };
}
