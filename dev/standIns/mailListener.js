import { once } from 'node:events';
import { SIGN_IN } from '@transom/domain/limits';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE = new RegExp(`\\b\\d{${SIGN_IN.codeDigits}}\\b`);

export const codeIn = ({ text }) => text?.match(CODE)?.[0];

/**
 * Takes mail by SMTP on loopback. It hands each message to `onMail`, and each sign-in code to
 * `onCode({ email, code })`.
 */
export async function startMailListener({ onMail, onCode, port = 0 }) {
  async function read(stream, { envelope }) {
    const mail = await simpleParser(stream);
    onMail?.(mail);
    const code = codeIn(mail);
    if (!code) return;
    for (const { address } of envelope.rcptTo) await onCode?.({ email: address, code });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => read(stream, session).then(() => done(), done),
  });
  // A sender that hangs up is no reason to stop. A port in use still fails the start, just below.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
