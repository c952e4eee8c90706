import { followDesk } from './followDesk';

function channel() {
  const handlers = new Set();
  return {
    fire: (message) => handlers.forEach((handler) => handler(message)),
    listen(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

/** A PushService with a fixed token. `receive` and `open` fire it by hand, and the desk feeds it what the server sends. */
export function createFakePush(deskUrl) {
  const received = channel();
  const opened = channel();
  if (deskUrl) followDesk(deskUrl, ({ message }) => message && received.fire(message));
  return {
    register: async () => 'fake-push-token',
    onReceive: received.listen,
    onOpen: opened.listen,
    receive: received.fire,
    open: opened.fire,
  };
}
