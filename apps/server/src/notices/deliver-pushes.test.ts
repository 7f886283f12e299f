import { randomUUID } from 'node:crypto';
import { signOut } from '@shuttle/domain/contract/accounts';
import { PUSH_CHANNEL_ID, savePushToken } from '@shuttle/domain/contract/notices';
import { expect } from 'vitest';
import { createRider, getNotices, signInDirectly } from '@shuttle/dev/testing/people';
import { bookTrip } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/server-test';
import { sql } from '../database/database';
import { readPushReceipts } from './deliver-pushes';

/** Signs `rider` in on a new device. `behavior` tells the push server how to answer for it. */
async function addDevice(server, rider, behavior = 'working') {
  const token = `ExponentPushToken[${behavior}-${randomUUID()}]`;
  const { call } = await signInDirectly(server, rider.id);
  await call(savePushToken, { body: { token } });
  return {
    call,
    token,
    listPushes: () => server.pushServer.messages.filter(({ to }) => to === token),
  };
}

async function pushNotices(server, rider, { kind = 'operator_message', count = 1 } = {}) {
  await server.db.query(sql`
    select app.send_notice(${rider.id}, ${kind}, 'Title', 'Body', null) from generate_series(1, ${count}::int)`);
  await server.jobs.run('send_pushes');
}

async function pushDuringOutage(server, rider, options) {
  server.pushServer.setAvailable(false);
  const pushing = pushNotices(server, rider, options).finally(() =>
    server.pushServer.setAvailable(true),
  );
  await expect(pushing).rejects.toMatchObject({ statusCode: 503 });
}

async function listTokens(server) {
  return (await server.db.query(sql`select token from push_token`)).map(({ token }) => token);
}

test('pushes a notice once, with the link to its trip', async ({ server, rider, route }) => {
  const device = await addDevice(server, rider);
  const trip = await bookTrip(rider, route);

  await server.jobs.run('send_pushes');
  server.clock.advance({ minutes: 1 });
  await server.jobs.run('send_pushes');

  const [{ id, title, body }] = await getNotices(rider);
  const data = { notice_id: id, link: `/ticket/${trip.id}` };
  expect(device.listPushes()).toMatchObject([
    { title, body, data, priority: 'high', channelId: PUSH_CHANNEL_ID },
  ]);
});

test('pushes a backlog of several batches to each device', async ({ server, rider }) => {
  const devices = [await addDevice(server, rider), await addDevice(server, rider)];

  await pushNotices(server, rider, { count: 60 });

  expect(devices.map((device) => device.listPushes().length)).toEqual([60, 60]);
});

test('drops a token whose ticket says that the device is unregistered', async ({
  server,
  rider,
}) => {
  await addDevice(server, rider, 'dead-ticket');
  const working = await addDevice(server, rider);

  await pushNotices(server, rider);

  expect(await listTokens(server)).toEqual([working.token]);
});

test('drops a token whose receipt says so 15 minutes later', async ({ server, rider }) => {
  await addDevice(server, rider, 'dead-receipt');
  const working = await addDevice(server, rider);
  await pushNotices(server, rider);
  await server.jobs.run('read_push_receipts');
  expect(await listTokens(server)).toHaveLength(2);

  server.clock.advance({ minutes: 15 });
  await server.jobs.run('read_push_receipts');

  expect(await listTokens(server)).toEqual([working.token]);
});

test('asks again for a receipt that was not ready', async ({ server, rider }) => {
  await addDevice(server, rider, 'dead-receipt');
  await pushNotices(server, rider);
  server.clock.advance({ minutes: 15 });
  await readPushReceipts({ ...server, push: { getReceipts: async () => ({}) } });

  server.clock.advance({ minutes: 15 });
  await server.jobs.run('read_push_receipts');

  expect(await listTokens(server)).toEqual([]);
});

test('retries after an outage of the push service', async ({ server, rider }) => {
  const device = await addDevice(server, rider);
  await pushDuringOutage(server, rider, { kind: 'trip_cancelled' });

  server.clock.advance({ minutes: 6 });
  await server.jobs.run('send_pushes');

  expect(device.listPushes()).toHaveLength(1);
});

test('does not push "5 minutes away" after a longer outage', async ({ server, rider }) => {
  const device = await addDevice(server, rider);
  await pushDuringOutage(server, rider, { kind: 'van_near' });

  server.clock.advance({ minutes: 6 });
  await server.jobs.run('send_pushes');

  expect(device.listPushes()).toEqual([]);
});

test('stops pushing to a device that signed out', async ({ server, rider }) => {
  const device = await addDevice(server, rider);
  await device.call(signOut, { body: { everywhere: false } });

  await pushNotices(server, rider);

  expect(device.listPushes()).toEqual([]);
});

test('pushes to a shared device only for the account that registered it last', async ({
  server,
  rider,
}) => {
  const device = await addDevice(server, rider);
  const nextRider = await createRider(server);
  await nextRider.call(savePushToken, { body: { token: device.token } });

  await pushNotices(server, rider);
  await pushNotices(server, nextRider);

  const [{ id }] = await getNotices(nextRider);
  expect(device.listPushes()).toMatchObject([{ data: { notice_id: id } }]);
});
