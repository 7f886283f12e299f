import { getAccount, requestCode, signOut, verifyCode } from '@shuttle/domain/contract/accounts';
import { listRuns } from '@shuttle/domain/contract/runs';
import { expect } from 'vitest';
import { createHttpClient, signInByEmail } from '@shuttle/dev/testing/http-client';
import { test } from '@shuttle/dev/testing/server-test';

const email = 'ana@example.com';

async function receiveCode(server, call = server.call) {
  await call(requestCode, { body: { email } });
  return server.mailCatcher.getLatestCode(email);
}

async function requestCodesAsStrangers(server, count) {
  for (let host = 1; host <= count; host++) {
    server.clock.advance({ seconds: 1 });
    await receiveCode(server, createHttpClient(server.url, { ip: `203.0.113.${host}` }));
  }
}

/** The error code of a verification, or "signed_in". */
function tryCode(call, code) {
  return call(verifyCode, { body: { email, code } }).then(
    () => 'signed_in',
    (error) => error.code,
  );
}

async function guessWrongly(call, rightCode, count) {
  const wrongCode = rightCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => tryCode(call, wrongCode)));
}

test('creates a rider without a name or card at the first sign-in', async ({ server }) => {
  const { account } = await signInByEmail(server, email);

  expect(account).toMatchObject({ email, role: 'rider', name: null, card: null });
});

test('accepts an email and a code as people type them', async ({ server }) => {
  await server.call(requestCode, { body: { email: '  Ana@Example.COM ' } });
  const code = server.mailCatcher.getLatestCode(email);

  expect(await tryCode(server.call, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).toBe('signed_in');
});

test('accepts a code once', async ({ server }) => {
  const code = await receiveCode(server);

  const outcomes = await Promise.all([tryCode(server.call, code), tryCode(server.call, code)]);

  expect(new Set(outcomes)).toEqual(new Set(['signed_in', 'wrong_code']));
});

test('rejects a code after ten minutes', async ({ server }) => {
  const code = await receiveCode(server);

  server.clock.advance({ minutes: 10 });

  expect(await tryCode(server.call, code)).toBe('wrong_code');
});

test('checks only five of many concurrent guesses', async ({ server }) => {
  const outcomes = await guessWrongly(server.call, await receiveCode(server), 12);

  expect(outcomes.filter((outcome) => outcome === 'wrong_code')).toHaveLength(5);
});

test('does not reset the guess limit for a new code', async ({ server }) => {
  await guessWrongly(server.call, await receiveCode(server), 5);

  expect(await tryCode(server.call, await receiveCode(server))).toBe('rate_limited');
});

test('lifts the guess limit after an hour', async ({ server }) => {
  await guessWrongly(server.call, await receiveCode(server), 5);

  server.clock.advance({ hours: 1 });

  expect(await tryCode(server.call, await receiveCode(server))).toBe('signed_in');
});

test('lets a rider in after a stranger has guessed all day', async ({ server }) => {
  const callAsStranger = createHttpClient(server.url, { ip: '203.0.113.9' });
  for (let hour = 0; hour < 23; hour++) {
    await guessWrongly(callAsStranger, null, 5);
    server.clock.advance({ hours: 1 });
  }

  expect(await tryCode(server.call, await receiveCode(server))).toBe('signed_in');
});

test("keeps a rider's code valid when strangers request others", async ({ server }) => {
  const code = await receiveCode(server);

  await requestCodesAsStrangers(server, 3);

  expect(await tryCode(server.call, code)).toBe('signed_in');
});

test('accepts a code after the phone has changed networks', async ({ server }) => {
  const code = await receiveCode(server, createHttpClient(server.url, { ip: '198.51.100.1' }));

  expect(await tryCode(server.call, code)).toBe('signed_in');
});

test('accepts only the two newest codes from another network', async ({ server }) => {
  const code = await receiveCode(server, createHttpClient(server.url, { ip: '198.51.100.1' }));

  await requestCodesAsStrangers(server, 2);

  expect(await tryCode(server.call, code)).toBe('wrong_code');
});

test('caps the guesses from many networks at 80 a day', async ({ server }) => {
  const outcomes = [];
  for (let host = 1; host <= 18; host++) {
    outcomes.push(
      ...(await guessWrongly(createHttpClient(server.url, { ip: `203.0.113.${host}` }), null, 5)),
    );
  }

  expect(outcomes.filter((outcome) => outcome === 'wrong_code')).toHaveLength(80);
});

test('counts the addresses of one IPv6 /64 together', async ({ server }) => {
  await guessWrongly(createHttpClient(server.url, { ip: '2001:db8::1' }), null, 5);

  expect(await guessWrongly(createHttpClient(server.url, { ip: '2001:db8::2' }), null, 1)).toEqual([
    'rate_limited',
  ]);
});

test('sends one address at most ten mails an hour from one network', async ({ server }) => {
  await Promise.allSettled(Array.from({ length: 15 }, () => receiveCode(server)));

  expect(server.mailCatcher.mails).toHaveLength(10);
});

test('signs in a whole office behind one address', async ({ server }) => {
  const emails = Array.from({ length: 60 }, (_, index) => `colleague${index}@example.com`);

  const sessions = await Promise.all(emails.map((address) => signInByEmail(server, address)));

  expect(sessions.map(({ account }) => account.email)).toEqual(emails);
});

test('does not count requests that a mail outage defeated', async ({ server }) => {
  server.mailCatcher.setAvailable(false);
  for (let count = 0; count < 10; count++) {
    await expect(receiveCode(server)).rejects.toMatchObject({ code: 'mail_unavailable' });
  }
  server.mailCatcher.setAvailable(true);

  expect(await tryCode(server.call, await receiveCode(server))).toBe('signed_in');
});

test.for([
  [false, 'fulfilled'],
  [true, 'rejected'],
])(
  "signing out with everywhere=%s leaves another device's request %s",
  async ([everywhere, expected], { server }) => {
    const phone = await signInByEmail(server, email);
    const laptop = await signInByEmail(server, email);

    await phone.call(signOut, { body: { everywhere } });

    const results = await Promise.allSettled([phone.call(getAccount), laptop.call(getAccount)]);
    expect(results.map((result) => result.status)).toEqual(['rejected', expected]);
  },
);

test('expires a session that is unused for 90 days', async ({ server, rider }) => {
  server.clock.advance({ days: 90 });

  await expect(rider.call(getAccount)).rejects.toMatchObject({ status: 401 });
});

test('extends a session that is in use', async ({ server, rider }) => {
  server.clock.advance({ days: 60 });
  await rider.call(getAccount);
  server.clock.advance({ days: 60 });

  expect((await rider.call(getAccount)).id).toBe(rider.id);
});

test("decides by the profile's role and not the token's", async ({ server, driver }) => {
  await server.runAsOperator(`update profile set role = 'rider'`);

  await expect(driver.call(listRuns)).rejects.toMatchObject({ status: 403 });
});
