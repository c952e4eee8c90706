import { startSession } from '@transom/server/account/sessions';
import { sql } from '@transom/server/db/sql';

/**
 * Calls a server built in this process with these headers. `send` returns the status and body;
 * `get`, `post`, `patch` and `delete` return the body and throw on a refusal.
 */
export function callerWith(app, headers) {
  async function send(method, url, payload) {
    const reply = await app.inject({ method, url, payload, headers });
    const isJson = reply.headers['content-type']?.includes('json');
    const body = isJson ? reply.json() : reply.rawPayload;
    return { status: reply.statusCode, headers: reply.headers, body };
  }

  const expecting = (method) => async (url, payload) => {
    const { status, body } = await send(method, url, payload);
    if (status >= 400) throw new Error(`${method} ${url} answered ${status}: ${body.message}`);
    return body;
  };

  return {
    headers,
    send,
    get: expecting('GET'),
    post: expecting('POST'),
    put: expecting('PUT'),
    patch: expecting('PATCH'),
    delete: expecting('DELETE'),
  };
}

/** A caller signed in as one member of staff. */
export async function callerFor(app, email, environmentId) {
  const { id: uid } = await app.db.row(sql`SELECT id FROM users WHERE email = ${email}`);
  const token = await startSession(app.db, uid);
  const headers = { authorization: `Bearer ${token}`, 'x-environment': environmentId };
  return { uid, token, ...callerWith(app, headers) };
}
