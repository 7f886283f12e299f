import { expect } from 'vitest';
import { getNotices } from '@shuttle/dev/testing/people';
import { bookTrip, driveTrip, reloadTrip, reserveTrips } from '@shuttle/dev/testing/rides';
import { getRunId } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';
import { MONDAY_TO_WEDNESDAY, TUESDAY } from './test-fixtures';

test('moves future tickets from 08:00 to 07:45 at their price, and leaves past trips', async ({
  server,
  rider,
  driver,
  route,
}) => {
  const { trips } = await reserveTrips(rider, route, MONDAY_TO_WEDNESDAY);
  await driveTrip(server, driver, trips[0]);

  await server.runAsOperator(`update schedule set depart_time = '07:45'`);

  expect(await Promise.all(trips.map((trip) => reloadTrip(rider, trip)))).toMatchObject(
    ['08:06', '07:51', '07:51'].map((pickup_time) => ({ pickup_time, price_cents: 223 })),
  );
  expect(await getNotices(rider, 'trip_changed')).toMatchObject([
    { body: expect.stringContaining('Tue 2 Mar, Wed 3 Mar: pickup at 07:51') },
  ]);
  expect(await getNotices(driver, 'run_retimed')).toHaveLength(1);
});

test("keeps today's time when the new time has already passed", async ({
  server,
  rider,
  route,
}) => {
  const trip = await bookTrip(rider, route);
  server.clock.set(toInstant('07:50'));

  await server.runAsOperator(`update schedule set depart_time = '07:45'`);

  expect(await reloadTrip(rider, trip)).toMatchObject({
    status: 'confirmed',
    pickup_time: '08:06',
  });
});

test('cancels only the trips on a removed weekday', async ({ server, rider, route }) => {
  const { trips } = await reserveTrips(rider, route, MONDAY_TO_WEDNESDAY);

  await server.runAsOperator(`update schedule set weekdays = '{1,3,4,5}'`);

  const reloaded = await Promise.all(trips.map((trip) => reloadTrip(rider, trip)));
  expect(reloaded.map((trip) => trip.status)).toEqual(['confirmed', 'cancelled', 'confirmed']);
});

test('creates the runs of an added weekday and tells their driver', async ({
  server,
  driver,
  route,
}) => {
  await server.runAsOperator(`update schedule set weekdays = weekdays || 6`);

  await expect(getRunId(server, route, '2027-03-06')).resolves.toBeDefined();
  expect((await getNotices(driver))[0].body).toBe(
    'You drive the 08:00 on Sat 6 Mar, Sat 13 Mar, Sat 20 Mar and 9 more.',
  );
});

test('sends one notice for an edit of the time, weekdays and van together', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await reserveTrips(rider, route, MONDAY_TO_WEDNESDAY);

  await server.runAsOperator(
    `update schedule set depart_time = '07:45', weekdays = '{1,2}', vehicle_plate = 'JKL9M87'`,
  );

  for (const [person, time] of [
    [rider, '07:51'],
    [driver, '07:45'],
  ]) {
    const [notice, ...earlierNotices] = await getNotices(person);
    expect(earlierNotices).toHaveLength(1);
    for (const fact of [time, 'cancelled', 'JKL9M87']) expect(notice.body).toContain(fact);
  }
});

test("keeps a run's own van when the schedule's van changes", async ({ server, route }) => {
  await server.runAsOperator(`update run set vehicle_plate = 'SPARE' where id = $1`, [
    await getRunId(server, route),
  ]);

  await server.runAsOperator(
    `update schedule set vehicle_plate = 'JKL9M87', vehicle_capacity = 16`,
  );

  expect(
    await server.runAsOperator(
      'select vehicle_plate, vehicle_capacity from run order by date limit 2',
    ),
  ).toEqual([
    { vehicle_plate: 'SPARE', vehicle_capacity: 16 },
    { vehicle_plate: 'JKL9M87', vehicle_capacity: 16 },
  ]);
});

test('cancels the trips of a deactivated route with one notice each', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await reserveTrips(rider, route, MONDAY_TO_WEDNESDAY);

  await server.runAsOperator('update route set active = false');

  expect(await server.runAsOperator(`select from run where status = 'scheduled'`)).toEqual([]);
  expect(await getNotices(rider, 'trip_cancelled')).toMatchObject([{ title: '3 trips cancelled' }]);
  expect(await getNotices(driver, 'run_cancelled')).toMatchObject([
    { body: 'We cancelled the 08:00 on Mon 1 Mar, Tue 2 Mar, Wed 3 Mar and 58 more.' },
  ]);
});

test('brings back the unbooked runs of a reactivated route', async ({ server, rider, route }) => {
  await bookTrip(rider, route);
  await server.runAsOperator('update route set active = false');

  await server.runAsOperator('update route set active = true');

  expect(await server.runAsOperator('select date, status from run order by date limit 2')).toEqual([
    { date: MONDAY, status: 'cancelled' },
    { date: TUESDAY, status: 'scheduled' },
  ]);
});

test('applies a new rate to new bookings only', async ({ server, rider, route }) => {
  const trip = await bookTrip(rider, route);

  await server.runAsOperator('update route set rate_cents_per_km = 50');

  expect(await reloadTrip(rider, trip)).toMatchObject({ price_cents: 223 });
  expect(await bookTrip(rider, { ...route, rate: 50 }, { start_date: TUESDAY })).toMatchObject({
    price_cents: 445,
  });
});
