import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type CaughtMail = { to: string; subject: string; text: string };

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void) {
  const mails: CaughtMail[] = [];
  let isAvailable = true;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) => callback(isAvailable ? undefined : new Error('Unavailable')),
    onData: async (stream, session, callback) => {
      // The stream fails if the sender disconnects mid-message.
      const message = await buffer(stream).catch(() => null);
      if (!message) return;

      const { subject = '', text = '' } = await PostalMime.parse(message);
      for (const { address } of session.envelope.rcptTo) {
        const mail = { to: address, subject, text };
        mails.push(mail);
        onMail?.(mail);
      }
      callback();
    },
  });
  // A sender that is killed mid-message resets its connection, which must not end this process.
  smtp.on('error', () => {});
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  function getLatestCode(email: string): string {
    const code = mails.findLast((mail) => mail.to === email)?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No sign-in code was sent to ${email}.`);
    return code;
  }

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    getLatestCode,
    setAvailable: (available: boolean) => void (isAvailable = available),
    stop: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
  };
}
export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;
