import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * Answers on loopback as gorush does with `core.sync` on. `onPush` gets `{ token, message }`, then
 * the request as it was sent; an error that it throws is reported as Apple's or Google's would be.
 */
export async function startPushGateway({ onPush, port = 0 }) {
  async function deliver(request) {
    const { notifications } = await json(request);
    const answer = { success: 'ok', counts: 0, logs: [] };
    for (const notification of notifications) {
      for (const token of notification.tokens) {
        answer.counts += 1;
        try {
          const sent = { notification, headers: request.headers };
          await onPush({ token, message: notification.data.body }, sent);
        } catch (error) {
          answer.logs.push({ type: 'failed-push', token: '*****', error: error.message });
        }
      }
    }
    return answer;
  }

  const server = createServer((request, response) => {
    const reply = (status, body) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    if (request.method !== 'POST' || request.url !== '/api/push') return reply(404, { code: 404 });
    deliver(request).then(
      (answer) => reply(200, answer),
      () => reply(400, { code: 400, message: 'Send notifications, each with its tokens.' }),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
  };
}
