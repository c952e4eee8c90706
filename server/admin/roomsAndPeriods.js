// An import matches a room or period by its name, so it can neither rename nor remove one.
import { counted, fold, listed } from '@transom/domain/text';
import { raw, sql } from '../db/sql.js';
import { changeEnvironment } from './environments.js';
import { directory, notInThisYear } from './kinds/directories.js';
import { AdminRefusal, quoted, Unreadable } from './refusal.js';
import { readCell } from './table/readRows.js';

/** A focus's figures carry the name of the period that they were taken in. */
const renameInFocuses = ({ id, name }, environment) =>
  ['baseline', 'outcome'].map(raw).map(
    (figure) => sql`
      UPDATE focuses SET ${figure} = ${figure} || jsonb_build_object('period', ${name}::text)
      WHERE environment_id = ${environment.id} AND ${figure} ->> 'sourceId' = ${id}`,
  );

// `holds` names the tables whose rows keep one from being removed, and what to call a row of each.
const NAMED = {
  classroom: {
    table: raw('classrooms'),
    holds: {
      enrollments: 'enrollment',
      walkthroughs: 'walkthrough',
      observations: 'observation',
      notes: 'note',
      focuses: ['focus', 'focuses'],
    },
    deleteHistory: ({ id }) => sql`DELETE FROM journey_stages WHERE classroom_id = ${id}`,
    renameCopies: () => [],
  },
  period: {
    table: raw('periods'),
    holds: { assessments: 'result' },
    deleteHistory: ({ id }) => sql`DELETE FROM changes WHERE record_path = ${`/periods/${id}`}`,
    renameCopies: renameInFocuses,
  },
};

/** This year's record of that name, and a directory of the others. */
async function findNamed(tx, environment, what, name) {
  const all = await tx.rows(sql`
    SELECT id, name FROM ${NAMED[what].table}
    WHERE environment_id = ${environment.id} AND year = ${environment.year} ORDER BY name`);
  const byName = (records) => directory(records, (one) => one.name, fold);
  const record = byName(all).find(name);
  if (!record) throw new AdminRefusal(notInThisYear(what, name, all, environment));
  return { record, others: byName(all.filter((other) => other !== record)) };
}

/** Read as a file's cell is, so that every later file can give the name. */
function readNewName(what, text, others) {
  const name = readCell(text, { read: others.admit, clearable: true });
  if (name instanceof Unreadable) throw new AdminRefusal(name.cause);
  if (!name)
    throw new AdminRefusal(`${quoted(text)} can’t be a name: an import reads it as empty.`);
  const taken = others.find(name);
  if (taken) throw new AdminRefusal(`There is already a ${what} called ${quoted(taken.name)}.`);
  return name;
}

export const renameRoomOrPeriod = (db, { environmentId, what, name, newName }) =>
  changeEnvironment(db, environmentId, async (tx, environment) => {
    const { table, renameCopies } = NAMED[what];
    const { record, others } = await findNamed(tx, environment, what, name);
    const renamed = { id: record.id, name: readNewName(what, newName, others) };
    await tx.rows(sql`UPDATE ${table} SET name = ${renamed.name} WHERE id = ${record.id}`);
    for (const update of renameCopies(renamed, environment)) await tx.rows(update);
    return { what, name: record.name, newName: renamed.name };
  });

async function refuseIfInUse(tx, { yearStartsOn }, what, { id, name }) {
  const held = {};
  for (const [table, words] of Object.entries(NAMED[what].holds)) {
    const { count } = await tx.row(
      sql`SELECT count(*) FROM ${raw(table)} WHERE ${raw(`${what}_id`)} = ${id}`,
    );
    if (count > 0) held[table] = counted(count, ...[words].flat());
  }
  if (Object.keys(held).length === 0) return;
  const lines = [
    `${quoted(name)} was not removed, because it has ${listed(Object.values(held))}. To correct its name, use rename-${what}.`,
    held.enrollments &&
      `Past enrollments count too. To undo one, import the child in their right room, with since as the day it began (${yearStartsOn} for a first room).`,
  ];
  throw new AdminRefusal(lines.filter(Boolean).join('\n'));
}

export const removeRoomOrPeriod = (db, { environmentId, what, name }) =>
  changeEnvironment(db, environmentId, async (tx, environment) => {
    const { table, deleteHistory } = NAMED[what];
    const { record } = await findNamed(tx, environment, what, name);
    // Waits for a write from the app that is under way, so that it is counted.
    await tx.rows(sql`SELECT FROM ${table} WHERE id = ${record.id} FOR UPDATE`);
    await refuseIfInUse(tx, environment, what, record);
    await tx.rows(deleteHistory(record));
    await tx.rows(sql`DELETE FROM ${table} WHERE id = ${record.id}`);
    return { what, name: record.name };
  });
