import { isConflict } from '@/services/outbox';
import { unsentRecords } from '@/services/unsent';
import { ABSENT } from './ledger';

const AT = '2026-01-05T15:00:00.000Z';
// What a screen needs to show a note, an observation or a response.
const SHOWN = { title: '', body: '', request: '', authorName: '', visibility: 'private' };

/** What people do on the phone, queued as the screens queue it, and entered in the ledger. */
export function createStaff(phone, ledger) {
  let lastText = 0;
  const outbox = () => phone.services.outbox;
  const session = () => phone.services.session;
  const unsentOf = (record) => unsentRecords(outbox().all()).find(({ id }) => id === record.id);

  const isShown = (record) => (unsentOf(record) ? !unsentOf(record).removed : record.held);
  const isRefused = (record) => unsentOf(record)?.unsent.refusal;
  const inReach = ({ uid, school, savingIn }) =>
    `${uid}/${school}` === session().scope() && savingIn !== phone.services;

  /** An event that acts on one of the records that it suits, if there is any. */
  const onOne = (suits, act) => (pick) => {
    const records = ledger.records.filter((record) => inReach(record) && suits(record));
    return records.length && act(records[pick % records.length]);
  };
  const onShown = (kinds, act) => onOne((one) => kinds.includes(one.kind) && isShown(one), act);

  /** Until the phone says how a save went, the record may end up either way. */
  async function save(record, outcome, saving) {
    const before = record.possible;
    Object.assign(record, { possible: [...before, outcome], savingIn: phone.services });
    const possible = await saving.then(
      () => [outcome],
      () => before,
    );
    Object.assign(record, { possible, savingIn: null });
    outbox().flush();
  }

  function queue(record, action, text, version) {
    const { id, kind, uid, school: environmentId, parent, hasPhoto } = record;
    const photoIds = hasPhoto && action !== 'remove' ? [id] : [];
    const body = { id, text: String(text), attachmentIds: photoIds, version };
    const preview = { ...SHOWN, ...body, at: AT, updatedAt: AT, version: (version ?? 0) + 1 };
    const item = { uid, environmentId, kind, action, body, preview, photoIds };
    return save(record, text, outbox().add({ ...item, recordId: id, parentId: parent?.id }));
  }

  function edit(record) {
    const unsent = unsentOf(record);
    const { version } = unsent && !isConflict(unsent.unsent) ? unsent : record;
    return queue(record, 'edit', ++lastText, version);
  }

  function discard(record) {
    record.discarded = true;
    return save(record, record.held, outbox().discard(unsentOf(record).unsent));
  }

  function create(fields) {
    const { profile, environmentId: school } = session().current() ?? {};
    if (!school) return undefined;
    const record = ledger.add({ uid: profile.uid, school, ...fields });
    if (record.hasPhoto) phone.services.photos.unsent.keepBytes(record.id, new Uint8Array(1));
    return queue(record, 'create', ++lastText);
  }

  return {
    writeNote: (pick) => create({ kind: 'note', hasPhoto: pick % 4 === 0 }),
    observe: () => create({ kind: 'observation' }),
    respond: onShown(['observation'], (parent) => create({ kind: 'response', parent })),
    edit: onShown(['note', 'observation'], edit),
    remove: onShown(['note'], (record) => queue(record, 'remove', ABSENT)),
    discard: onOne(isRefused, discard),
    resend: onOne(isRefused, (record) => {
      const { unsent: item, removed } = unsentOf(record);
      if (!isConflict(item)) return outbox().retry(item).then(outbox().flush);
      return removed ? discard(record) : edit(record);
    }),
  };
}
