import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '@shuttle/dev/stand-ins/mail-catcher';
import { getTransportOptions } from './mailer';

/** Sends with the options for `smtpUrl` to a local server without TLS. Returns what arrived. */
async function sendToPlaintextServer(smtpUrl) {
  const mailCatcher = await startMailCatcher();
  onTestFinished(mailCatcher.stop);
  const { hostname: host, port } = new URL(mailCatcher.url);
  const transport = createTransport({ ...getTransportOptions(smtpUrl), host, port });
  await transport.sendMail({ from: 'shuttle@example.com', to: 'ana@example.com', text: 'Code' });
  return mailCatcher.mails;
}

test.for(['smtp://localhost', 'smtp://127.0.0.1:25', 'smtp://[::1]'])(
  'sends without TLS to %s',
  async (smtpUrl) => {
    expect(await sendToPlaintextServer(smtpUrl)).toHaveLength(1);
  },
);

test.for([
  ['smtp://mail.example.com', 'ETLS'],
  ['smtp://mail.example.com?requireTLS=false&ignoreTLS=true', 'ETLS'],
  ['smtp://127.0.0.1.example.com', 'ETLS'],
  ['smtp://mail.example.com:465', 'ESOCKET'],
  ['smtps://mail.example.com', 'ESOCKET'],
])('refuses to send without TLS to %s', async ([smtpUrl, code]) => {
  await expect(sendToPlaintextServer(smtpUrl)).rejects.toMatchObject({ code });
});

test('decodes the user and password', () => {
  const { auth } = getTransportOptions('smtp://ana%40example.com:100%25@mail.example.com');

  expect(auth).toEqual({ user: 'ana@example.com', pass: '100%' });
});
