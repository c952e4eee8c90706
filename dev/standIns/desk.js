import { once } from 'node:events';
import { createServer } from 'node:http';

/** Passes what the mail and push listeners receive to the dev entry. `GET /5` gives the events after the fifth. */
export async function startDesk({ host, appPort }) {
  const events = [];
  const server = createServer(({ url, headers: { origin = '' } }, reply) => {
    // Other pages open in the developer's browser must not read sign-in codes.
    if (origin.endsWith(`:${appPort}`)) reply.setHeader('Access-Control-Allow-Origin', origin);
    reply.end(JSON.stringify({ seen: events.length, events: events.slice(Number(url.slice(1))) }));
  });
  await once(server.listen(0, host), 'listening');
  return { port: server.address().port, post: (event) => events.push(event) };
}
