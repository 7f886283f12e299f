import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getNotices } from '@shuttle/dev/testing/people';
import { bookTrip, driveTrip, fillSeats, reloadTrip } from '@shuttle/dev/testing/rides';
import { getRunId, STOPS } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { MONDAY } from '@shuttle/dev/testing/test-server';
import { buildRowUpdate, expectRefusal, requestRoute, TUESDAY } from './test-fixtures';

function insertBookings(server, route, rider, status, dates) {
  return server.runAsOperator(
    `insert into booking (run_id, rider_id, pickup_stop_id, dropoff_stop_id, km, price_cents, status)
     select id, $1, $2, $3, 8.9, 223, $4 from run where date = any ($5)`,
    [rider.id, route.stops[1].id, route.stops[3].id, status, dates],
  );
}

async function readRows(server, table) {
  const rows = await server.runAsOperator(`select to_jsonb(${table}) as value from ${table}`);
  return rows.map((row) => row.value);
}

test("accepts inserts that give only the data model's original columns", async ({ server }) => {
  const [routeId, riderId, pickupId, dropoffId] = Array.from({ length: 4 }, () => randomUUID());

  for (const statement of [
    `insert into route (id, name, rate_cents_per_km, active) values ('${routeId}', 'East', 25, true)`,
    `insert into schedule (route_id, depart_time, weekdays, vehicle_capacity) values ('${routeId}', '08:00', '{1}', 12)`,
    `insert into stop (id, route_id, seq, name, lat, lng, km_from_start, offset_min) values
     ('${pickupId}', '${routeId}', 1, 'A', -30.1, -51.2, 0, 0),
     ('${dropoffId}', '${routeId}', 2, 'B', -30, -51.2, 10, 30)`,
    `insert into profile (id, role, name, created_at) values ('${riderId}', 'rider', 'Bia', now())`,
    `insert into booking (run_id, rider_id, pickup_stop_id, dropoff_stop_id, km, price_cents, status)
     values (ops.find_run('East', '08:00', '${MONDAY}'), '${riderId}', '${pickupId}', '${dropoffId}', 10, 250, 'requested')`,
  ]) {
    await server.runAsOperator(statement);
  }
  await server.jobs.run('confirm_booking');

  expect(await server.runAsOperator('select * from ops.passenger_list')).toMatchObject([
    { rider: 'Bia', pickup: 'A', pickup_time: '08:00', status: 'confirmed' },
  ]);
});

test.for(['requested', 'confirmed'])(
  'sends one notice for several bookings inserted as %s',
  async (status, { server, rider, route }) => {
    await insertBookings(server, route, rider, status, [MONDAY, TUESDAY]);
    await server.jobs.run('confirm_booking');

    expect(await getNotices(rider)).toMatchObject([{ title: '2 trips confirmed' }]);
  },
);

test('tells a rider whose request the operator confirms before the job does', async ({
  server,
  rider,
  route,
}) => {
  await insertBookings(server, route, rider, 'requested', [MONDAY]);

  await server.runAsOperator(`update booking set status = 'confirmed'`);
  await server.jobs.run('confirm_booking');

  expect(await getNotices(rider)).toMatchObject([{ title: '1 trip confirmed' }]);
});

test('gives no seat on a full run, by insert or by update', async ({ server, rider, route }) => {
  await server.runAsOperator('update schedule set vehicle_capacity = 1');
  await fillSeats(server, route, 1);

  await expectRefusal(insertBookings(server, route, rider, 'confirmed', [MONDAY]), 'is full');
  await server.runAsOperator('begin');
  await insertBookings(server, route, rider, 'requested', [MONDAY]);
  await expectRefusal(server.runAsOperator(`update booking set status = 'confirmed'`), 'is full');
});

test("prints the new run's times on a booking copied in a table editor", async ({
  server,
  rider,
  route,
}) => {
  await bookTrip(rider, route);
  const [original] = await readRows(server, 'booking');
  const copy = { ...original, id: randomUUID(), run_id: await getRunId(server, route, TUESDAY) };

  await server.runAsOperator(
    'insert into booking select * from jsonb_populate_record(null::booking, $1)',
    [copy],
  );

  expect(await reloadTrip(rider, copy)).toMatchObject({ status: 'confirmed', date: TUESDAY });
});

test('cancels a booking from a table editor that writes back every column', async ({
  server,
  rider,
  route,
}) => {
  const trip = await bookTrip(rider, route);
  const [row] = await readRows(server, 'booking');

  await server.runAsOperator(...buildRowUpdate('booking', row, { status: 'cancelled' }));

  expect(await reloadTrip(rider, trip)).toMatchObject({ cancel_reason: 'operator' });
  expect(await server.runAsOperator('select from run where seats_taken > 0')).toEqual([]);
  expect(await getNotices(rider, 'trip_cancelled')).toHaveLength(1);
});

test('neither announces nor audits rows that a table editor saves unchanged', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await bookTrip(rider, route, { start_date: TUESDAY });
  await driveTrip(server, driver, await bookTrip(rider, route));
  await requestRoute(rider, STOPS[3], STOPS[0]);
  const countEffects = () =>
    server.runAsOperator(
      'select (select count(*) from notice) as notices, count(*) as edits from audit_log',
    );
  const effectsBefore = await countEffects();

  for (const table of [
    'setting',
    'profile',
    'route',
    'stop',
    'schedule',
    'run',
    'booking',
    'route_request',
  ]) {
    for (const row of await readRows(server, table))
      await server.runAsOperator(...buildRowUpdate(table, row));
  }

  expect(await countEffects()).toEqual(effectsBefore);
});
