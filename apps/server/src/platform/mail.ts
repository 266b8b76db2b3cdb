import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<void>;

const TIMEOUT_MS = 10_000;

/** Most mail servers accept only their own user's address as the sender. */
function defaultSender({ username, hostname }: URL): string {
  const user = decodeURIComponent(username);
  return `Veteran Fitness <${user.includes('@') ? user : `no-reply@${hostname}`}>`;
}

export function createMailer({ mode, SMTP_URL = '', MAIL_FROM }: Settings): SendMail {
  if (mode !== 'production') return async ({ to, subject }) => console.log(`For ${to}: ${subject}`);

  const from = MAIL_FROM ?? defaultSender(new URL(SMTP_URL));
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    // As an object, the address is never parsed as a list or a group.
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
  };
}
