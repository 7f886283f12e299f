import ipaddr from 'ipaddr.js';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export type Mailer = {
  send: (mail: { to: string; subject: string; text: string }) => Promise<void>;
  close: () => void;
};

const SMTP_TIMEOUT_MS = 8000;

// Reusing a connection saves the greeting, TLS and login.
const POOL_OPTIONS = { pool: true, maxConnections: 20, maxMessages: 1000, maxRequeues: 1 } as const;

function isLoopback(host: string): boolean {
  return (
    host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')
  );
}

/** Built from the URL's parts, because nodemailer would let its query string switch TLS off. */
export function getTransportOptions(smtpUrl: string) {
  const url = new URL(smtpUrl);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const secure = url.protocol === 'smtps:' || url.port === '465';
  return {
    host,
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLoopback(host),
    ignoreTLS: isLoopback(host),
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({ ...getTransportOptions(SMTP_URL), ...POOL_OPTIONS });
  return {
    send: async (mail) => {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
    close: () => transport.close(),
  };
}
