import { SIGN_IN } from '@transom/domain/limits';
import nodemailer from 'nodemailer';

export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport(SMTP_URL, { from: MAIL_FROM });
  return { send: (message) => transport.sendMail(message) };
}

export const codeMessage = (email, code) => ({
  to: email,
  subject: `${code} is your Transom code`,
  text: [
    `Enter ${code} in Transom to sign in.`,
    `The code works once, for ${SIGN_IN.codeMinutes} minutes.`,
    'If you didn’t ask for it, you can ignore this message.',
  ].join('\n\n'),
});
