import { deleteAccount, signOut, updateAccount } from '@shuttle/domain/contract/accounts';
import { clientMessage, SOCKET_CLOSE_CODES } from '@shuttle/domain/contract/live';
import { expect } from 'vitest';
import { createDriver, createRider } from '@shuttle/dev/testing/people';
import { bookTrip, createRunControls, getPointAtKm } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/shared-server-test';
import { openAuthenticatedSocket, openSocket } from '@shuttle/dev/testing/socket-client';
import { createTokenCodec } from '../accounts/tokens';

const UNAUTHENTICATED = {
  closeCode: SOCKET_CLOSE_CODES.unauthenticated,
  messages: [expect.objectContaining({ type: 'error', code: 'unauthenticated' })],
};

const PROTECTED_MESSAGE_TYPES = clientMessage.options
  .map((option) => option.shape.type.value)
  .filter((type) => type !== 'authenticate');

async function sendFirstMessage(server, message) {
  const client = await openSocket(server);
  client.sendMessage(message);
  return { closeCode: await client.closeCode, messages: client.messages };
}

test.for(PROTECTED_MESSAGE_TYPES)(
  'refuses "%s" from nobody',
  async (type, { server, rider, route }) => {
    const { run_id } = await bookTrip(rider, route);

    expect(await sendFirstMessage(server, { type, run_id })).toEqual(UNAUTHENTICATED);
  },
);

test('refuses a revoked sign-in', async ({ server, rider }) => {
  await rider.call(signOut, { body: { everywhere: false } });

  expect(await sendFirstMessage(server, { type: 'authenticate', token: rider.token })).toEqual(
    UNAUTHENTICATED,
  );
});

test('refuses a token that another secret signed', async ({ server, rider }) => {
  const claims = createTokenCodec(server.settings.SESSION_SECRET).verify(rider.token);
  const token = createTokenCodec('another secret').sign(claims);

  expect(await sendFirstMessage(server, { type: 'authenticate', token })).toEqual(UNAUTHENTICATED);
});

test.for([
  ['signing out', (rider) => rider.call(signOut, { body: { everywhere: true } })],
  ['deleting the account', (rider) => rider.call(deleteAccount)],
])('%s closes an open socket', async ([, revoke], { server, rider }) => {
  const client = await openAuthenticatedSocket(server, rider);

  await revoke(rider);

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthenticated);
});

test.for([
  ['rider', createRider],
  ['driver', createDriver],
])(
  'shows a van to its rider and not to another %s',
  async ([, createStranger], { server, rider, driver, route }) => {
    const { run_id, pickup_at } = await bookTrip(rider, route);
    const controls = createRunControls(server, driver, run_id);
    server.clock.set(pickup_at);
    await controls.startRun();
    const owner = await openAuthenticatedSocket(server, rider);
    const stranger = await openAuthenticatedSocket(server, await createStranger(server));
    for (const client of [owner, stranger]) {
      client.sendMessage({ type: 'watch', run_id });
      await client.waitForPong();
    }

    await controls.sendFix(getPointAtKm(1));

    let position = null;
    while (!position) ({ position } = (await owner.readMessage('tracking')).tracking);
    await stranger.waitForPong();
    expect(stranger.messages).toContainEqual(expect.objectContaining({ code: 'not_found' }));
    expect(stranger.messages.filter(({ type }) => type === 'tracking')).toEqual([]);
  },
);

test('tells only the owner of a change to an account', async ({ server, rider }) => {
  const owner = await openAuthenticatedSocket(server, rider);
  const stranger = await openAuthenticatedSocket(server, await createRider(server, { card: null }));

  await rider.call(updateAccount, { body: { name: 'Ana Lima' } });

  await owner.readMessage('changed');
  await stranger.waitForPong();
  expect(stranger.messages).toEqual([{ type: 'ready' }, { type: 'pong' }]);
});
