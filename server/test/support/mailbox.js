import { once } from 'node:events';
import { after } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './checks.js';

export const codeIn = ({ text }) => /\b\d{6}\b/.exec(text)[0];

/** A real SMTP listener on loopback for a test file. `stop` takes it down, `start` brings it back. */
export async function openMailbox() {
  const messages = [];
  let listener;
  let port = 0;

  async function start() {
    listener = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      async onData(stream, session, done) {
        messages.push(await simpleParser(stream));
        done();
      },
    });
    // A server that is killed drops its connection.
    listener.on('error', () => {});
    await once(listener.listen(port, '127.0.0.1'), 'listening');
    port = listener.server.address().port;
  }
  const stop = () => new Promise((resolve) => listener.close(resolve));

  await start();
  after(stop);
  return {
    url: `smtp://127.0.0.1:${port}`,
    start,
    stop,
    next: () => eventually(() => messages.shift()),
  };
}
