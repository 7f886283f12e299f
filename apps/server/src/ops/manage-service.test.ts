import { expect } from 'vitest';
import { signInByEmail } from '@shuttle/dev/testing/http-client';
import { createDriver, createRiders, getNotices } from '@shuttle/dev/testing/people';
import { bookTrip, reserveTrips } from '@shuttle/dev/testing/rides';
import { addDeparture, createRoute, STOPS } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';
import { expectRefusal, MONDAY_TO_WEDNESDAY, TUESDAY } from './test-fixtures';

function assignDriver(server, route, driver, plate) {
  return server.runAsOperator('select ops.assign_driver($1, $2, $3, $4, $5)', [
    route.scheduleId,
    driver.email,
    plate,
    MONDAY,
    TUESDAY,
  ]);
}

test('works out the kilometres and minutes of a new route', async ({ server }) => {
  const stops = STOPS.map(({ name, lat, lng }) => ({ name, lat, lng }));

  await server.runAsOperator(`select ops.open_route('East', 25, $1)`, [JSON.stringify(stops)]);

  expect(
    await server.runAsOperator('select km_from_start as km, offset_min from ops.stop_list'),
  ).toEqual([
    { km: 0, offset_min: 0 },
    { km: 2.3, offset_min: 7 },
    { km: 7.3, offset_min: 24 },
    { km: 11.2, offset_min: 37 },
  ]);
});

test('mirrors the stops, weekdays and seats of a route in its return route', async ({ server }) => {
  const route = await createRoute(server, { weekdays: [2, 4], capacity: 14 });
  await server.runAsOperator('update stop set dropoff_allowed = false where seq = 2');

  await server.runAsOperator(`select ops.open_return_route($1, '{17:30}', 'Home')`, [route.id]);

  expect(
    await server.runAsOperator(`select * from ops.stop_list where route = 'Home'`),
  ).toMatchObject([
    { stop: 'Tech Park', km_from_start: 0, offset_min: 0 },
    { stop: 'Riverside Market', km_from_start: 3.9, offset_min: 10 },
    { stop: 'Praça São João', pickup_allowed: false, dropoff_allowed: true },
    { stop: 'Jardim Botânico', km_from_start: 11.2, offset_min: 35 },
  ]);
  expect(
    await server.runAsOperator(`select * from ops.timetable where route = 'Home'`),
  ).toMatchObject([{ departs: '17:30', weekdays: [2, 4], seats: 14, rate_cents_per_km: 25 }]);
});

test('cancels the trips on closed dates with one notice', async ({ server, rider, route }) => {
  await reserveTrips(rider, route, MONDAY_TO_WEDNESDAY);

  const rows = await server.runAsOperator('select ops.close_dates($1, $2)', [MONDAY, TUESDAY]);

  expect(rows).toEqual([{ close_dates: 'Closed 2 dates and cancelled 2 bookings.' }]);
  expect(await getNotices(rider, 'trip_cancelled')).toMatchObject([{ title: '2 trips cancelled' }]);
});

test("leaves out one route's run when the horizon reaches its closed date", async ({
  server,
  route,
}) => {
  const otherRoute = await createRoute(server, { name: 'South Line' });
  await server.runAsOperator(`select ops.close_dates('2027-06-01', route_id => $1)`, [route.id]);

  server.clock.advance({ days: 14 });
  await server.jobs.run('generate_runs');

  expect(await server.runAsOperator(`select route_id from run where date = '2027-06-01'`)).toEqual([
    { route_id: otherRoute.id },
  ]);
});

test('appoints a driver who has not signed in yet', async ({ server }) => {
  await server.runAsOperator(`select ops.appoint_driver(' Bia@Example.com', 'Bia Lima')`);

  const { account } = await signInByEmail(server, 'bia@example.com');

  expect(account).toMatchObject({ role: 'driver', name: 'Bia Lima' });
});

test('appoints an existing rider as a driver under their own name', async ({ server, rider }) => {
  await server.runAsOperator('select ops.appoint_driver($1)', [rider.email]);

  expect(await server.runAsOperator('select role, name from profile')).toEqual([
    { role: 'driver', name: rider.name },
  ]);
});

test('assigns a driver and van between two dates only', async ({ server, driver, route }) => {
  const relief = await createDriver(server);

  await assignDriver(server, route, relief, 'JKL9M87');

  expect(
    await server.runAsOperator('select driver_id, vehicle_plate from run order by date limit 3'),
  ).toEqual([
    { driver_id: relief.id, vehicle_plate: 'JKL9M87' },
    { driver_id: relief.id, vehicle_plate: 'JKL9M87' },
    { driver_id: driver.id, vehicle_plate: 'IVA2B34' },
  ]);
});

test('refuses to assign a driver or van that is on another run then', async ({
  server,
  driver,
  route,
}) => {
  const overlapping = await addDeparture(server, route, { time: '08:34' });
  const relief = await createDriver(server);

  await expectRefusal(
    assignDriver(server, overlapping, driver, 'JKL9M87'),
    'On Mon 1 Mar the driver is already on the 08:00 of "North Line"',
  );
  await expectRefusal(
    assignDriver(server, overlapping, relief, 'iva2b34'),
    'the van is already on',
  );
});

test('assigns a run that leaves as the previous one ends', async ({ server, driver, route }) => {
  const following = await addDeparture(server, route, { time: '08:35' });

  expect(await assignDriver(server, following, driver, 'IVA2B34')).toEqual([
    { assign_driver: 'Assigned 2 runs.' },
  ]);
});

test("sends a run's notice to its own riders only", async ({ server, route }) => {
  const [mondayRider, tuesdayRider] = await createRiders(server, 2);
  const trip = await bookTrip(mondayRider, route);
  await bookTrip(tuesdayRider, route, { start_date: TUESDAY });

  await server.runAsOperator(`select ops.notify_run($1, 'Ten minutes late.')`, [trip.run_id]);

  expect(await getNotices(mondayRider, 'operator_message')).toMatchObject([
    { body: 'Ten minutes late.', link: `/ticket/${trip.id}` },
  ]);
  expect(await getNotices(tuesdayRider, 'operator_message')).toEqual([]);
});

test("sends a route's notice once to a rider with several trips", async ({
  server,
  rider,
  route,
}) => {
  await reserveTrips(rider, route, MONDAY_TO_WEDNESDAY);

  await server.runAsOperator(`select ops.notify_route($1, 'Roadworks.')`, [route.id]);

  expect(await getNotices(rider, 'operator_message')).toHaveLength(1);
});

test('finds the active one of two departures at the same time', async ({ server, route }) => {
  await server.runAsOperator('update schedule set active = false');
  const { scheduleId } = await addDeparture(server, route);

  expect(
    await server.runAsOperator(`select ops.find_schedule('north line', '8:00') as id`),
  ).toEqual([{ id: scheduleId }]);
});

test("finds dates in the service's time zone", async ({ server }) => {
  server.clock.set(toInstant('23:30'));

  const rows = await server.runAsOperator(
    `select ops.find_date(unnest('{today,Tuesday,monday}'::text[])) as date`,
  );

  expect(rows.map((row) => row.date)).toEqual([MONDAY, TUESDAY, '2027-03-08']);
});
