import { userInfo } from 'node:os';
import pg from 'pg';

// pg takes the user from $USER, which services and containers often lack.
pg.defaults.user ??= userInfo().username;
// A date has no time zone, and no count here outgrows a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const CONNECT_TIMEOUT_MS = 5000;
const MAX_PREPARED_STATEMENTS = 400;

const statementNames = new Map();

/** A named statement is planned once per connection, which halves the cost of a screen's read. */
function statementName(text) {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `transom_${statementNames.size}`);
  }
  return statementNames.get(text);
}

const camelCase = (column) => column.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

/** Runs `sql` templates on a pool or client. Rows come back with camelCase keys. */
function queriesOn(connection) {
  async function rows({ text, values }) {
    const name = statementName(text);
    const result = await connection.query({ name, text, values, rowMode: 'array' });
    const keys = result.fields.map((field) => camelCase(field.name));
    return result.rows.map((cells) => {
      const row = {};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row;
    });
  }
  return { rows, row: async (query) => (await rows(query))[0] };
}

export function openDatabase(connectionString, { onError = () => {} } = {}) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Compiling a plan takes longer than running any statement here.
    // A school's rows are in memory, where an index beats a scan. Dates are read as ISO text.
    options: '-c jit=off -c random_page_cost=1.1 -c datestyle=ISO',
  });
  // Without both listeners, a database restart would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', onError));

  async function transaction(work) {
    const client = await pool.connect();
    let broken;
    try {
      await client.query('BEGIN');
      const result = await work(queriesOn(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { ...queriesOn(pool), transaction, pool, close: () => pool.end() };
}
