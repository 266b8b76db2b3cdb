import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A local SMTP server that keeps what it is sent, and refuses any address at refused.test. */
export async function startMailbox() {
  const messages: { to: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@refused.test') ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope }, done) {
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    codeFor: (email: string) =>
      messages.findLast(({ to }) => to.includes(email))!.source.match(/code is (\d{6})/)![1]!,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

/** For a production server that is never asked to send mail. */
export const UNUSED_SMTP_URL = 'smtp://mail.invalid';
