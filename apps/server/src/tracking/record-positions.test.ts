import { getTracking, sendPositions } from '@shuttle/domain/contract/tracking';
import { expect } from 'vitest';
import { startLocalServer } from '@shuttle/dev/stand-ins/local-server';
import { createDriver } from '@shuttle/dev/testing/people';
import { bookTrip, createRunControls, getPointAtKm } from '@shuttle/dev/testing/rides';
import { createRoute, getRunId } from '@shuttle/dev/testing/routes';
import { test as serverTest } from '@shuttle/dev/testing/server-test';
import { openAuthenticatedSocket } from '@shuttle/dev/testing/socket-client';
import { toInstant } from '@shuttle/dev/testing/test-server';

/** `run` has just started at 08:00, and `rider` holds a seat on it from km 7.3 to km 11.2. */
const test = serverTest.extend({
  run: async ({ server, rider, driver, route }, provide) => {
    const trip = await bookTrip(rider, route, { pickupIndex: 2 });
    const controls = createRunControls(server, driver, trip.run_id);
    server.clock.set(toInstant('08:00'));
    await controls.startRun();
    await provide({ ...controls, id: trip.run_id });
  },
});

function pollTracking(person, run) {
  return person.call(getTracking, { params: { id: run.id } });
}

async function watchRun(server, person, run) {
  const socket = await openAuthenticatedSocket(server, person);
  socket.sendMessage({ type: 'watch', run_id: run.id });
  await socket.readMessage('tracking');
  return socket;
}

test('sends the same position and ETAs to the socket and to polling', async ({
  server,
  rider,
  run,
}) => {
  const socket = await watchRun(server, rider, run);

  await run.sendFix(getPointAtKm(0));

  const { tracking } = await socket.readMessage('tracking');
  expect(tracking).toMatchObject({
    position: { ...getPointAtKm(0), recorded_time: '08:00', route_meters: 0 },
    pickup_eta_seconds: 1051,
    dropoff_eta_seconds: 1613,
  });
  expect(await pollTracking(rider, run)).toEqual(tracking);
});

test('keeps the 08:05 position when the 08:03 fix arrives after it', async ({
  server,
  rider,
  driver,
  run,
}) => {
  const socket = await watchRun(server, rider, run);
  server.clock.set(toInstant('08:05'));
  const newestFix = { ...getPointAtKm(2), heading: 15, recorded_at: toInstant('08:05') };
  await driver.call(sendPositions, { params: { id: run.id }, body: { fixes: [newestFix] } });
  await socket.readMessage('tracking');

  await run.sendFix(getPointAtKm(1.2), toInstant('08:03'));

  expect((await socket.readMessage('tracking')).tracking.position).toMatchObject(newestFix);
  expect((await pollTracking(rider, run)).position).toMatchObject(newestFix);
});

test('dates a delayed fix by when it was recorded', async ({ server, rider, run }) => {
  const socket = await watchRun(server, rider, run);
  server.clock.set(toInstant('08:10'));

  await run.sendFix(getPointAtKm(0), toInstant('08:00'));

  const expected = { recorded_at: toInstant('08:00'), recorded_time: '08:00' };
  expect((await socket.readMessage('tracking')).tracking.position).toMatchObject(expected);
  expect((await pollTracking(rider, run)).position).toMatchObject(expected);
});

test('estimates 12 minutes for a van that has stood 5 km away for five minutes', async ({
  server,
  rider,
  run,
}) => {
  await run.sendFix(getPointAtKm(0));
  for (const time of ['08:06', '08:07', '08:08', '08:09', '08:10', '08:11']) {
    server.clock.set(toInstant(time));
    await run.sendFix(getPointAtKm(2.3));
  }

  const socket = await watchRun(server, rider, run);

  expect(socket.messages.at(-1)).toMatchObject({ tracking: { pickup_eta_seconds: 720 } });
  expect(await pollTracking(rider, run)).toMatchObject({ pickup_eta_seconds: 720 });
});

test('reports a passed pickup as departed and still estimates the drop-off', async ({
  server,
  rider,
  run,
}) => {
  for (const km of [0, 2, 4, 6, 8]) {
    await run.sendFix(getPointAtKm(km));
    server.clock.advance({ minutes: 4 });
  }

  expect(await pollTracking(rider, run)).toMatchObject({
    pickup_eta_seconds: null,
    dropoff_eta_seconds: 384,
  });
});

test('does not report a pickup as departed when the van passes it on the way out', async ({
  server,
  rider,
  driver,
}) => {
  const returnLaneLng = getPointAtKm(0).lng + 0.0003;
  const stops = [
    { name: 'Depot', ...getPointAtKm(0), km_from_start: 0, offset_min: 0 },
    { name: 'Turn', ...getPointAtKm(5), km_from_start: 5, offset_min: 10 },
    { name: 'Pickup', ...getPointAtKm(1), lng: returnLaneLng, km_from_start: 9, offset_min: 18 },
    { name: 'Office', ...getPointAtKm(-1), lng: returnLaneLng, km_from_start: 11, offset_min: 22 },
  ];
  const route = await createRoute(server, { stops, driverId: driver.id });
  const run = { id: (await bookTrip(rider, route, { pickupIndex: 2 })).run_id };
  const controls = createRunControls(server, driver, run.id);
  server.clock.set(toInstant('08:00'));
  await controls.startRun();

  for (const km of [0, 0.5, 1, 1.5, 2]) {
    await controls.sendFix({ ...getPointAtKm(km), lng: returnLaneLng });
    server.clock.advance({ minutes: 1 });
  }

  const socket = await watchRun(server, rider, run);
  expect(socket.messages.at(-1)).toMatchObject({ tracking: { pickup_eta_seconds: 840 } });
  expect(await pollTracking(rider, run)).toMatchObject({ pickup_eta_seconds: 840 });
});

test.for(['11:00', '03:00'])(
  'corrects a device clock that shows %s at 08:00',
  async (deviceTime, { rider, driver, run }) => {
    const deviceInstant = toInstant(deviceTime);

    await driver.call(sendPositions, {
      params: { id: run.id },
      body: { sent_at: deviceInstant, fixes: [{ ...getPointAtKm(0), recorded_at: deviceInstant }] },
    });

    expect((await pollTracking(rider, run)).position).toMatchObject({ recorded_time: '08:00' });
  },
);

test('ignores a cached fix from long before the run', async ({ rider, run }) => {
  await run.sendFix(getPointAtKm(9), toInstant('06:00'));

  expect((await pollTracking(rider, run)).position).toBeNull();
});

test('stores concurrent and repeated uploads once each, and shows the newest', async ({
  server,
  rider,
  run,
}) => {
  server.clock.set(toInstant('08:05'));

  await Promise.all(
    [3, 1, 4, 2, 4, 1].map((minute) =>
      run.sendFix(getPointAtKm(minute / 2), toInstant(`08:0${minute}`)),
    ),
  );

  expect(await server.runAsOperator('select count(*) from vehicle_position')).toEqual([
    { count: 4 },
  ]);
  expect((await pollTracking(rider, run)).position).toMatchObject({ recorded_time: '08:04' });
});

test('refuses positions once the run has finished', async ({ run }) => {
  await run.finishRun();

  await expect(run.sendFix(getPointAtKm(1))).rejects.toMatchObject({ code: 'run_not_in_progress' });
});

test("refuses positions from anyone but the run's driver", async ({ server, run }) => {
  const otherControls = createRunControls(server, await createDriver(server), run.id);

  await expect(otherControls.sendFix(getPointAtKm(1))).rejects.toMatchObject({ status: 404 });
});

test('delivers a position to a socket on another server', async ({ server, rider, run }) => {
  const otherServer = await startLocalServer({
    environment: { DATABASE_URL: server.settings.DATABASE_URL, PORT: '0' },
    clock: server.clock.now,
    prepareConnection: server.clock.prepareConnection,
    logger: server.logger,
  });
  try {
    const socket = await watchRun(otherServer, rider, run);

    await run.sendFix(getPointAtKm(0));

    expect((await socket.readMessage('tracking')).tracking.position).toMatchObject(getPointAtKm(0));
  } finally {
    await otherServer.stop();
  }
});

test('accepts and ignores positions on a route that has no stops', async ({
  server,
  driver,
  route,
}) => {
  await server.runAsOperator('delete from stop');
  const run = { id: await getRunId(server, route) };
  const controls = createRunControls(server, driver, run.id);
  server.clock.set(toInstant('08:00'));
  await controls.startRun();

  await controls.sendFix(getPointAtKm(0));

  expect((await pollTracking(driver, run)).position).toBeNull();
});
