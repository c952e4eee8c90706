import { isDeepStrictEqual } from 'node:util';
import { raw, sql } from '../db/sql.js';
import { keyOf as headingKey, oneLine } from './cells/text.js';
import { describeChanges, snakeCase } from './changes.js';
import { quoted } from './refusal.js';

const ROWS_PER_STATEMENT = 2500;

/** One import under way: what every kind needs to check its rows, count them and store them. */
export class ImportRun {
  report = { added: 0, changed: 0, unchanged: 0, notes: {} };
  #ignoredByHeadings = new Map();

  constructor({ tx, environment, table: { columns, ignored }, problems, options, onProgress }) {
    Object.assign(this, { tx, environment, columns, ignored, problems, options, onProgress });
  }

  column(name) {
    return this.columns.find((column) => column.name === name);
  }

  /** A row's text in the ignored column that has one of `headings`, to check the rest against. */
  ignoredCell(row, headings) {
    if (!this.#ignoredByHeadings.has(headings)) {
      const keys = headings.map(headingKey);
      const column = this.ignored.find(({ heading }) => keys.includes(headingKey(heading)));
      this.#ignoredByHeadings.set(headings, column);
    }
    return oneLine(row.cells[this.#ignoredByHeadings.get(headings)?.index] ?? '');
  }

  problem(row, name, cause) {
    this.problems.add({ row: row.number, column: this.column(name)?.heading ?? name, cause });
  }

  /** Adds a line to the report, under a heading. */
  note(heading, line) {
    (this.report.notes[heading] ??= []).push(line);
  }

  /** A blank cell leaves a stored record as it is, but a new record has nothing to keep. */
  requireForNew(row, what, names) {
    for (const name of names) {
      if (row.values[name] === undefined && !row.unreadable.includes(name)) {
        this.problem(row, name, `it is blank, and a new ${what} needs it.`);
      }
    }
  }

  /**
   * One row per record, as `keyOf(values)` tells them apart. Rows about the same record fill each
   * other's blanks and must agree on the rest. `names` narrows that to some of the columns.
   */
  merge(rows, keyOf, names) {
    const columns = this.columns.filter(({ name }) => !names || names.includes(name));
    const records = new Map();
    for (const row of rows) {
      const key = keyOf(row.values);
      const record = records.get(key);
      if (record) this.#absorb(record, row, columns);
      else records.set(key, { ...row, rows: [row] });
    }
    return [...records.values()];
  }

  #absorb(record, row, columns) {
    record.values = { ...record.values };
    record.sources ??= {};
    for (const { name, index, spec } of columns) {
      const [held, value] = [record.values[name], row.values[name]];
      if (value === undefined || spec.identifies) continue;
      if (held === undefined) {
        record.values[name] = value;
        record.sources[name] = row;
      } else if (!isDeepStrictEqual(held, value)) {
        const other = record.sources[name] ?? record;
        const [here, there] = [row, other].map(({ cells }) => quoted(cells[index].trim()));
        const cause = `${here} disagrees with ${there} in row ${other.number}, which is about the same record.`;
        this.problem(row, name, cause);
      }
    }
    record.rows.push(row);
  }

  /** Counts a record as added, changed or left alone, and says whether it needs storing. */
  count(label, stored, record) {
    if (!stored) {
      this.report.added += 1;
      return true;
    }
    const changes = describeChanges(stored, record);
    const isChanged = changes.length > 0;
    this.report[isChanged ? 'changed' : 'unchanged'] += 1;
    if (isChanged) this.note('Changed', `${label}: ${changes.join('; ')}`);
    return isChanged;
  }

  /** Inserts records in bulk, or updates those that the columns in `matchedBy` find. */
  async store(table, matchedBy, records) {
    if (records.length === 0) return;
    const fields = Object.keys(records[0]);
    const names = fields.map(snakeCase);
    const columns = raw(names.join(', '));
    const updates = raw(names.map((name) => `${name} = excluded.${name}`).join(', '));
    const asRow = (record) =>
      Object.fromEntries(fields.map((field, at) => [names[at], record[field]]));

    for (let done = 0; done < records.length;) {
      const batch = records.slice(done, done + ROWS_PER_STATEMENT).map(asRow);
      await this.tx.rows(sql`
        INSERT INTO ${raw(table)} (${columns})
        SELECT ${columns} FROM jsonb_populate_recordset(NULL::${raw(table)}, ${JSON.stringify(batch)})
        ON CONFLICT (${raw(matchedBy)}) DO UPDATE SET ${updates}`);
      done += batch.length;
      this.onProgress({
        step: 'Written',
        done,
        total: records.length,
        what: table.replaceAll('_', ' '),
      });
    }
  }
}
