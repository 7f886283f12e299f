import { updateAccount } from '@shuttle/domain/contract/accounts';
import { expect } from 'vitest';
import { getNotices } from '@shuttle/dev/testing/people';
import { bookTrip, createRunControls, getPointAtKm } from '@shuttle/dev/testing/rides';
import { test as serverTest } from '@shuttle/dev/testing/server-test';
import { toInstant } from '@shuttle/dev/testing/test-server';

/** `trip` is picked up at 08:25 at km 7.3. `driveVan` takes the van's km by time of day. */
const test = serverTest.extend({
  trip: async ({ rider, route }, provide) =>
    provide(await bookTrip(rider, route, { pickupIndex: 2 })),
  driveVan: async ({ server, driver, trip }, provide) => {
    const controls = createRunControls(server, driver, trip.run_id);
    await provide(async (kmByTime) => {
      for (const [time, km] of Object.entries(kmByTime)) {
        server.clock.set(toInstant(time));
        await controls.startRun();
        await controls.sendFix(getPointAtKm(km));
        await server.jobs.run('send_timely_notices');
      }
    });
  },
});

async function runJobAt(server, ...times) {
  for (const time of times) {
    server.clock.set(toInstant(time));
    await server.jobs.run('send_timely_notices');
  }
}

test('reminds once, 30 minutes before free cancellation closes', async ({
  server,
  rider,
  trip,
}) => {
  await runJobAt(server, '06:54', '06:55', '07:00');

  expect(await getNotices(rider, 'cancellation_reminder')).toMatchObject([
    { time: '06:55', body: expect.stringContaining('closes at 07:25'), link: `/ticket/${trip.id}` },
  ]);
});

test('sends no reminder for a trip that was booked just before the cutoff', async ({
  server,
  rider,
  route,
}) => {
  server.clock.set(toInstant('07:00'));
  await bookTrip(rider, route, { pickupIndex: 2 });

  await runJobAt(server, '07:01');

  expect(await getNotices(rider, 'cancellation_reminder')).toEqual([]);
});

test('says once that the van is about 5 minutes away', async ({ rider, driveVan }) => {
  await driveVan({ '08:00': 0, '08:15': 4.5, '08:19': 5.7, '08:20': 6, '08:21': 6.3 });

  expect(await getNotices(rider, 'van_near')).toMatchObject([
    {
      time: '08:20',
      title: 'Your van is about 5 minutes away',
      body: 'Head to Riverside Market. Look for IVA2B34.',
    },
  ]);
});

test('does not announce the van from a fix that is over two minutes old', async ({
  server,
  rider,
  driveVan,
}) => {
  await driveVan({ '08:00': 0, '08:15': 4.5 });

  await runJobAt(server, '08:22');

  expect(await getNotices(rider, 'van_near')).toEqual([]);
});

test('says once that the van is running late, from 10 minutes', async ({ rider, driveVan }) => {
  await driveVan({ '08:00': 0, '08:34': 7.2, '08:35': 7.2, '08:36': 7.2 });

  expect(await getNotices(rider, 'running_late')).toMatchObject([
    { time: '08:35', body: expect.stringContaining('at about 08:35') },
  ]);
});

test('does not call a punctual van late because it waited at the first stop', async ({
  rider,
  driveVan,
}) => {
  await driveVan({ '07:56': 0, '08:00': 0, '08:01': 0.5 });

  expect(await getNotices(rider, 'running_late')).toEqual([]);
});

test('says once that a van has not set off 10 minutes after its time', async ({
  server,
  rider,
  trip,
}) => {
  await runJobAt(server, '08:09', '08:10', '08:20');

  expect(await getNotices(rider, 'running_late')).toMatchObject([
    { time: '08:10', link: `/ticket/${trip.id}` },
  ]);
});

test('sends only the delay to a rider who turned reminders off', async ({
  server,
  rider,
  driveVan,
}) => {
  await rider.call(updateAccount, { body: { reminders_enabled: false } });

  await runJobAt(server, '07:00');
  await driveVan({ '08:00': 0, '08:36': 7.2 });

  expect((await getNotices(rider)).map(({ kind }) => kind)).toEqual(['running_late', 'confirmed']);
});

test("reveals nothing of the van's position while tracking is off", async ({
  server,
  rider,
  driveVan,
}) => {
  await server.runAsOperator('update setting set live_tracking_enabled = false');

  await driveVan({ '08:00': 0, '08:36': 7.2 });

  expect((await getNotices(rider)).map(({ kind }) => kind)).toEqual(['confirmed']);
});
