import { after } from 'node:test';
import { codeIn, startMailListener } from '../../../dev/standIns/mailListener.js';
import { eventually } from './checks.js';

export { codeIn };

/** Keeps a test file's mail. `stop` takes its listener down, and `start` brings it back. */
export async function openMailbox() {
  const messages = [];
  const listen = (port) => startMailListener({ port, onMail: (mail) => messages.push(mail) });
  let listener = await listen();
  const { url } = listener;
  const stop = () => listener.close();

  after(stop);
  return {
    url,
    stop,
    async start() {
      listener = await listen(Number(new URL(url).port));
    },
    next: () => eventually(() => messages.shift()),
  };
}
