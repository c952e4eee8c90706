import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { LOGINS } from '../../dev/workedExample.js';
import { migrate } from '../db/migrate.js';
import { sql } from '../db/sql.js';
import { pluck } from './support/checks.js';
import { importLines, itemsOf, openServer } from './support/school.js';

async function restoreWithWithdrawnChild(db) {
  await migrate(db, { count: 6 });
  await db.pool.query(await readFile(new URL('saved/1.0.0.sql', import.meta.url), 'utf8'));
  await db.rows(sql`
    INSERT INTO students (environment_id, student_number, name) VALUES ('riverbend', '0501', 'Pia Lund')`);
}

const server = await openServer({ beforeMigrating: restoreWithWithdrawnChild });

test('a child whom 1.0.0 stored without a stay is not enrolled by an old file', async () => {
  const oldFile = ['student_id,name,classroom', '0102,José Pérez,Maple', '0501,Pia Lund,Maple'];
  await importLines(server.db, 'riverbend', 'students', oldFile);
  const roster = await itemsOf(await server.as(LOGINS.principal), '/students');
  assert.deepEqual(pluck(roster, 'studentNumber'), ['0102']);
});
