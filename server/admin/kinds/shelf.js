import { randomUUID } from 'node:crypto';
import { sql } from '../../db/sql.js';
import { yesOrNo } from '../cells/keywords.js';
import { spellingKey } from '../cells/text.js';

// A row missing from a file removes nothing, so taking an entry off the shelf has its own column.
const remove = { read: yesOrNo(['remove', 'x'], ['keep']), synonyms: ['delete'] };

/**
 * The kind of file that fills one shelf of the library. Each column is a field of the entry, and may
 * give the `field`'s name, its `empty` value and how to `write` it.
 */
export function shelfKind({ shelf, columns, matchedBy, neededWhenNew = [], check }) {
  const fields = Object.entries(columns).map(([name, spec]) => ({
    name,
    field: name,
    empty: null,
    ...spec,
  }));
  const identity = fields.filter(({ name }) => matchedBy.includes(name));
  const keyOf = (parts) => parts.map((part) => spellingKey(String(part ?? ''))).join('\n');
  const rowKey = (values) => keyOf(identity.map(({ name }) => values[name]));
  const entryKey = (entry) => keyOf(identity.map(({ field }) => entry[field]));

  const load = async (tx, environment) => ({
    shelved: await tx.rows(sql`
      SELECT id, position, entry FROM library_entries
      WHERE environment_id = ${environment.id} AND shelf = ${shelf} ORDER BY position`),
  });

  function entryAfter(run, row, stored) {
    if (!stored) run.requireForNew(row, 'entry', neededWhenNew);
    const entry = {};
    for (const { name, field, empty } of fields) {
      const keeps = stored && (row.values[name] === undefined || matchedBy.includes(name));
      entry[field] = keeps ? stored[field] : (row.values[name] ?? empty);
    }
    return check ? check(run, row, entry) : entry;
  }

  async function plan(run, rows, { shelved }) {
    const byKey = new Map(shelved.map((record) => [entryKey(record.entry), record]));
    const matches = run.merge(rows, rowKey).map((row) => ({
      row,
      stored: byKey.get(rowKey(row.values)),
      label: row.values[matchedBy.at(-1)],
    }));
    const kept = matches.filter(({ row }) => !row.values.remove);
    const removed = matches
      .filter(({ row }) => row.values.remove)
      .filter(({ label, stored }) => run.count(label, { removed: !stored }, { removed: true }));

    // The file's entries share out the places they hold in the file's order. Other entries keep theirs.
    let last = shelved.at(-1)?.position ?? 0;
    const places = kept.map(({ stored }) => stored?.position ?? (last += 1)).sort((a, b) => a - b);
    const changed = kept.flatMap(({ row, stored, label }, index) => {
      const [entry, position] = [entryAfter(run, row, stored?.entry), places[index]];
      const before = stored && { ...stored.entry, position: stored.position };
      if (!run.count(label, before, { ...entry, position })) return [];
      const id = stored?.id ?? randomUUID();
      return [{ id, environmentId: run.environment.id, shelf, position, entry }];
    });

    return async () => {
      const ids = removed.map(({ stored }) => stored.id);
      await run.tx.rows(sql`DELETE FROM library_entries WHERE id = ANY (${ids})`);
      await run.store('library_entries', 'id', changed);
    };
  }

  async function exportRows(tx, environment) {
    const { shelved } = await load(tx, environment);
    return shelved.map(({ entry }) =>
      Object.fromEntries(
        fields.map(({ name, field, write }) => [name, write ? write(entry[field]) : entry[field]]),
      ),
    );
  }

  return { columns: { ...columns, remove }, load, plan, exportRows };
}
