import { expect } from 'vitest';
import { createDriver, getNotices } from '@shuttle/dev/testing/people';
import {
  bookTrip,
  createRunControls,
  driveTrip,
  fillSeats,
  reloadTrip,
  reserveTrips,
} from '@shuttle/dev/testing/rides';
import { addDeparture, getRunId } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { openAuthenticatedSocket } from '@shuttle/dev/testing/socket-client';
import { MONDAY } from '@shuttle/dev/testing/test-server';
import { expectRefusal, MONDAY_TO_WEDNESDAY, TUESDAY } from './test-fixtures';

async function expectTopics(socket, topics) {
  await expect
    .poll(() => socket.messages.map((message) => message.topic), { timeout: 20_000 })
    .toEqual(expect.arrayContaining(topics));
}

test('cancels the bookings of cancelled runs, tells each person once and never recreates them', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await reserveTrips(rider, route, MONDAY_TO_WEDNESDAY);

  await server.runAsOperator(`update run set status = 'cancelled'`);
  await server.jobs.run('generate_runs');

  expect(await server.runAsOperator('select distinct status from run')).toEqual([
    { status: 'cancelled' },
  ]);
  expect(await server.runAsOperator('select distinct cancel_reason from booking')).toEqual([
    { cancel_reason: 'run_cancelled' },
  ]);
  expect(await getNotices(rider, 'trip_cancelled')).toMatchObject([{ title: '3 trips cancelled' }]);
  expect(await getNotices(driver, 'run_cancelled')).toHaveLength(1);
});

test('names every date in one notice when a transaction cancels runs one by one', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await reserveTrips(rider, route, MONDAY_TO_WEDNESDAY);

  await server.runAsOperator(`
    begin;
    update run set status = 'cancelled' where date = '${MONDAY}';
    update run set status = 'cancelled' where date = '${TUESDAY}';
    commit`);

  const expected = [{ body: expect.stringContaining('Mon 1 Mar, Tue 2 Mar') }];
  expect(await getNotices(rider, 'trip_cancelled')).toMatchObject(expected);
  expect(await getNotices(driver, 'run_cancelled')).toMatchObject(expected);
});

test('offers only the alternatives that the same transaction leaves running', async ({
  server,
  rider,
  route,
}) => {
  await addDeparture(server, route, { time: '09:00' });
  await addDeparture(server, route, { time: '10:00' });
  await bookTrip(rider, route);

  await server.runAsOperator(`
    update run set status = 'cancelled' where id = ops.find_run('North Line', '08:00', '${MONDAY}');
    update run set status = 'cancelled' where id = ops.find_run('North Line', '09:00', '${MONDAY}')`);

  const [notice] = await getNotices(rider, 'trip_cancelled');
  expect(notice.body).toContain('Seats are free on Mon 1 Mar at 10:06.');
});

test('refreshes the open apps of the rider and driver of a cancelled run', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await bookTrip(rider, route);
  const riderSocket = await openAuthenticatedSocket(server, rider);
  const driverSocket = await openAuthenticatedSocket(server, driver);

  await server.runAsOperator(`update run set status = 'cancelled' where date = '${MONDAY}'`);

  await expectTopics(riderSocket, ['bookings', 'notices', 'routes']);
  await expectTopics(driverSocket, ['runs', 'notices']);
});

test('refuses 14 seats with 18 confirmed, and its hint cancels the newest four', async ({
  server,
  route,
}) => {
  const passengers = await fillSeats(server, route, 18, { weekdays: [1, 2], end_date: TUESDAY });

  const refusal = await server
    .runAsOperator(`update run set vehicle_capacity = 14 where date = '${MONDAY}'`)
    .catch((error) => error);
  await server.runAsOperator(/SELECT ops\.swap_van.*/.exec(refusal.hint)[0]);

  const notices = await Promise.all(
    passengers.map(({ rider }) => getNotices(rider, 'trip_cancelled')),
  );
  expect(notices.map((inbox) => inbox.length)).toEqual([...Array(14).fill(0), 1, 1, 1, 1]);
  expect(
    await server.runAsOperator(
      'select seats_taken, vehicle_capacity from run order by date limit 2',
    ),
  ).toEqual([
    { seats_taken: 14, vehicle_capacity: 14 },
    { seats_taken: 18, vehicle_capacity: 20 },
  ]);
});

test('keeps a rider who is aboard when a smaller van takes over mid-run', async ({
  server,
  driver,
  route,
}) => {
  const [waiting, aboard] = await fillSeats(server, route, 2);
  const controls = createRunControls(server, driver, aboard.trip.run_id);
  server.clock.set(aboard.trip.pickup_at);
  await controls.startRun();
  await controls.markRider(aboard.trip, 'boarded');

  await server.runAsOperator('select ops.swap_van($1, 1)', [aboard.trip.run_id]);

  expect(await reloadTrip(aboard.rider, aboard.trip)).toMatchObject({ status: 'boarded' });
  expect(await reloadTrip(waiting.rider, waiting.trip)).toMatchObject({
    cancel_reason: 'smaller_van',
  });
});

test('puts a new plate on the ticket and tells the rider and the driver', async ({
  server,
  rider,
  driver,
  route,
}) => {
  const trip = await bookTrip(rider, route);

  await server.runAsOperator(`update run set vehicle_plate = ' jkl9m87 ' where date = '${MONDAY}'`);

  expect(await reloadTrip(rider, trip)).toMatchObject({ vehicle_plate: 'JKL9M87' });
  expect(await getNotices(rider, 'van_changed')).toMatchObject([
    { body: 'Look for JKL9M87 on Mon 1 Mar.' },
  ]);
  expect(await getNotices(driver, 'run_van_changed')).toMatchObject([
    { body: 'The van for the 08:00 on Mon 1 Mar is JKL9M87.' },
  ]);
});

test('tells both drivers when a run changes hands', async ({ server, driver, route }) => {
  const relief = await createDriver(server);

  await server.runAsOperator('update run set driver_id = $1 where id = $2', [
    relief.id,
    await getRunId(server, route),
  ]);

  expect(await getNotices(relief)).toMatchObject([{ body: 'You drive the 08:00 on Mon 1 Mar.' }]);
  expect(await getNotices(driver, 'run_unassigned')).toHaveLength(1);
});

test('tells nobody of a change that the same transaction undoes', async ({
  server,
  rider,
  route,
}) => {
  await bookTrip(rider, route);
  const noticesBefore = await server.runAsOperator('select count(*) from notice');

  await server.runAsOperator(
    `update run set vehicle_plate = 'WRONG'; update run set vehicle_plate = 'IVA2B34'`,
  );

  expect(await server.runAsOperator('select count(*) from notice')).toEqual(noticesBefore);
});

test('tells a driver nothing when the job extends the horizon', async ({
  server,
  driver,
  route,
}) => {
  const noticesBefore = await getNotices(driver);

  server.clock.advance({ days: 7 });
  await server.jobs.run('generate_runs');

  await expect(getRunId(server, route, '2027-05-31')).resolves.toBeDefined();
  expect(await getNotices(driver)).toEqual(noticesBefore);
});

test('charges the boarded riders of a run that the operator drives from the console', async ({
  server,
  route,
}) => {
  const [aboard] = await fillSeats(server, route, 2);
  server.clock.set(aboard.trip.dropoff_at);

  await server.runAsOperator(`
    update run set status = 'in_progress' where date = '${MONDAY}';
    update booking set status = 'boarded' where id = '${aboard.trip.id}';
    update run set status = 'finished' where date = '${MONDAY}'`);

  expect(await server.runAsOperator('select booking_id from charge')).toEqual([
    { booking_id: aboard.trip.id },
  ]);
});

test('refuses to rewrite a finished run', async ({ server, rider, driver, route }) => {
  const trip = await bookTrip(rider, route);
  await driveTrip(server, driver, trip);
  const updateRun = (assignment) =>
    server.runAsOperator(`update run set ${assignment} where id = $1`, [trip.run_id]);

  await expectRefusal(
    updateRun(`status = 'cancelled'`),
    'is finished, so it cannot become cancelled',
  );
  await expectRefusal(updateRun(`vehicle_plate = 'OTHER'`), 'This run is over');
  await expectRefusal(
    server.runAsOperator('select ops.swap_van($1, 14)', [trip.run_id]),
    'is finished',
  );
});
