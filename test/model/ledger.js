export const ABSENT = 0;

const refusal = (status, code) => ({ status, answer: { code, message: code } });
const STORED = { status: 200, answer: {} };
const FAULTS = { down: refusal(503, 'unavailable'), refused: refusal(403, 'forbidden') };

/**
 * The model: what each user was told is saved, beside what a server that keeps Transom's rules for
 * writes holds. Each text is a rising number, so an older one is known when it arrives late.
 */
export function createLedger() {
  const records = [];
  const uploads = new Set();
  const tokens = new Map();
  const breaches = [];
  const insist = (holds, rule, { id }) => holds || breaches.push(`${id}: ${rule}`);

  function store(record, text) {
    insist(text > record.newestStored, 'stored twice, or an older text over a newer', record);
    Object.assign(record, { held: text, newestStored: text, version: record.version + 1 });
    return STORED;
  }

  const stillToCome = (record) =>
    !record.version && !record.possible.includes(ABSENT) && !wasRefused(record);
  const wasRefused = ({ refused, parent }) => refused || parent?.refused;

  const WRITES = {
    POST(record, text) {
      if (record.held) return STORED;
      const earlier = records.slice(0, records.indexOf(record));
      const overtook = earlier.some((other) => other.uid === record.uid && stillToCome(other));
      insist(!overtook, 'sent ahead of an earlier record', record);
      return store(record, text);
    },
    PATCH(record, text, version) {
      if (text === record.held) return STORED;
      if (version === record.version) return store(record, text);
      insist(record.refused, 'in conflict with its own earlier edit', record);
      return refusal(409, 'stale_version');
    },
    DELETE(record) {
      record.held = ABSENT;
      return STORED;
    },
  };

  function write(record, { method, upload, body }) {
    if (upload) return uploads.add(upload) && STORED;
    insist(!record.hasPhoto || method === 'DELETE' || uploads.has(record.id), 'no photo', record);
    const needed = method === 'POST' ? record.parent : record;
    if (!needed || needed.held) return WRITES[method](record, Number(body.text), body.version);
    insist(method === 'DELETE' || needed.discarded, 'sent ahead of what it needs', record);
    return refusal(404, 'not_found');
  }

  return {
    records,
    tokens,
    breaches,

    add(fields) {
      const id = `record${records.length}`;
      const fresh = { possible: [ABSENT], held: ABSENT, newestStored: 0, version: 0 };
      return records[records.push({ id, ...fresh, ...fields }) - 1];
    },

    answer(request, fault) {
      if (!tokens.has(request.token)) return refusal(401, 'unauthorized');
      const record = records.find(({ id }) => id === (request.upload ?? request.body.id));
      insist(tokens.get(request.token) === record.uid, 'sent as another user', record);
      insist(request.school === record.school, 'sent to another school', record);
      if (fault === 'refused') record.refused = true;
      const reply = FAULTS[fault] ?? write(record, request);
      if (reply.status === 404) record.refused = true;
      return reply;
    },
  };
}
