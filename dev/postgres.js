import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { openDatabase } from '@transom/server/db/database';
import { raw, sql } from '@transom/server/db/sql';
import { loadVariables } from '@transom/server/settings';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const INSUFFICIENT_PRIVILEGE = '42501';
const OBJECT_IN_USE = '55006';

/** A failure the developer can fix, shown without a stack trace. */
class SetupProblem extends Error {}

export function exitOnSetupProblem(error) {
  if (!(error instanceof SetupProblem)) throw error;
  console.error(`\n${error.message}\n`);
  process.exit(1);
}

export const givenDatabaseUrl = () => loadVariables().DATABASE_URL || null;

/** The address of the database `name`, on the server in DATABASE_URL or else the local one. */
export function databaseUrl(name) {
  // On Debian the socket trusts the operating-system user, while the TCP port wants a password.
  const socket = existsSync(`${DEBIAN_SOCKETS}/.s.PGSQL.5432`) ? `?host=${DEBIAN_SOCKETS}` : '';
  const local = `postgres://${encodeURIComponent(userInfo().username)}@localhost/${socket}`;
  const url = new URL(givenDatabaseUrl() ?? local);
  url.pathname = name;
  return url.href;
}

async function onServer(query) {
  const db = openDatabase(databaseUrl('postgres'));
  try {
    return await db.rows(query);
  } catch (error) {
    throw new SetupProblem(
      [
        `PostgreSQL could not be used: ${error.message || error.code}`,
        '',
        'Start PostgreSQL, then either give your account a role that may create databases:',
        `  sudo -u postgres createuser --createdb ${userInfo().username}`,
        'or name such a role in DATABASE_URL:',
        '  export DATABASE_URL=postgres://USER:PASSWORD@localhost/transom_dev',
      ].join('\n'),
      { cause: error },
    );
  } finally {
    await db.close();
  }
}

const quoted = (name) => raw(`"${name.replaceAll('"', '""')}"`);

export async function ensureDatabase(name, template = 'template0') {
  const [existing] = await onServer(sql`SELECT datname FROM pg_database WHERE datname = ${name}`);
  if (!existing) {
    await onServer(
      sql`CREATE DATABASE ${quoted(name)} TEMPLATE ${quoted(template)} ENCODING 'UTF8'`,
    );
  }
  return databaseUrl(name);
}

export async function dropDatabase(name, triesLeft = 50) {
  try {
    await onServer(sql`DROP DATABASE IF EXISTS ${quoted(name)} WITH (FORCE)`);
  } catch (error) {
    // Only a superuser may cut short an autovacuum, so any other role has to wait for it.
    const isBusy = [INSUFFICIENT_PRIVILEGE, OBJECT_IN_USE].includes(error.cause?.code);
    if (!isBusy || triesLeft === 0) throw error;
    await pause(200);
    await dropDatabase(name, triesLeft - 1);
  }
}
