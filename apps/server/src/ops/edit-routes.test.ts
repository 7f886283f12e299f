import { getConfig } from '@shuttle/domain/contract/config';
import { listReceipts } from '@shuttle/domain/contract/payments';
import { listPlaces } from '@shuttle/domain/contract/routes';
import { expect } from 'vitest';
import { getNotices } from '@shuttle/dev/testing/people';
import { bookTrip, driveTrip, reserveTrips } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/server-test';
import { expectRefusal, MONDAY_TO_WEDNESDAY } from './test-fixtures';

test("tells a route's driver once of all the stops that moved", async ({
  server,
  driver,
  route,
}) => {
  await server.runAsOperator('update stop set lng = lng + 0.001 where route_id = $1 and seq > 2', [
    route.id,
  ]);

  expect(await getNotices(driver, 'stop_moved')).toMatchObject([
    { body: 'On North Line, we moved Riverside Market, Tech Park.' },
  ]);
});

test('tells a rider when their own stop moves, and not when another does', async ({
  server,
  rider,
  route,
}) => {
  await reserveTrips(rider, route, MONDAY_TO_WEDNESDAY);

  await server.runAsOperator(`update stop set lat = lat + 0.001 where name = 'Riverside Market'`);
  await server.runAsOperator(`update stop set lat = lat + 0.001 where name = 'Praça São João'`);

  expect(await getNotices(rider, 'trip_changed')).toMatchObject([
    { body: expect.stringContaining('Your stop has moved') },
  ]);
});

test('keeps a receipt as it was after its route and stops change', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await driveTrip(server, driver, await bookTrip(rider, route));
  const {
    items: [receipt],
  } = await rider.call(listReceipts, { query: {} });

  await server.runAsOperator(`
    update route set name = 'Line 1', rate_cents_per_km = 99, time_zone = 'America/Manaus';
    update stop set name = 'Stop ' || seq, km_from_start = km_from_start * 2, offset_min = offset_min * 2`);

  expect((await rider.call(listReceipts, { query: {} })).items).toEqual([receipt]);
});

test('refuses to delete a stop, schedule or route that has bookings', async ({
  server,
  rider,
  route,
}) => {
  await bookTrip(rider, route);

  await expectRefusal(
    server.runAsOperator('delete from stop where seq = 2'),
    'Stop "Praça São João" has bookings',
    'pickup_allowed',
  );
  await expectRefusal(
    server.runAsOperator('delete from schedule'),
    'has bookings',
    'active = false',
  );
  await expectRefusal(server.runAsOperator('delete from route'), 'has bookings', 'active = false');
});

test('deletes an unused route with its runs, and tells its driver', async ({
  server,
  driver,
  route,
}) => {
  await server.runAsOperator('delete from route where id = $1', [route.id]);

  expect(await server.runAsOperator('select from run')).toEqual([]);
  expect(await getNotices(driver, 'run_cancelled')).toHaveLength(1);
});

test("refuses to put a booking's drop-off before its pickup", async ({ server, rider, route }) => {
  await bookTrip(rider, route);

  await expectRefusal(
    server.runAsOperator(
      'update stop set seq = 5, km_from_start = 12, offset_min = 40 where seq = 2',
    ),
    'must stay in that order',
  );
});

test('checks the order of stops only when a transaction ends', async ({ server, route }) => {
  await server.runAsOperator(`
    insert into stop (route_id, seq, name, lat, lng, km_from_start, offset_min)
    values ('${route.id}', 4, 'Bridge', -30.02, -51.2, 9, 30);
    update stop set seq = 5 where name = 'Tech Park'`);

  expect(await server.runAsOperator('select stop from ops.stop_list offset 3')).toEqual([
    { stop: 'Bridge' },
    { stop: 'Tech Park' },
  ]);
});

test('sends a new address to phones that already have the list', async ({ server, rider }) => {
  await rider.call(listPlaces);

  await server.runAsOperator(
    `insert into place (address, lat, lng) values ('City Hall', -30.03, -51.23)`,
  );

  expect((await rider.call(listPlaces)).places).toMatchObject([{ address: 'City Hall' }]);
});

test('serves the tracking flag and contact details as the operator sets them', async ({
  server,
}) => {
  await server.runAsOperator(
    `update setting set live_tracking_enabled = false, operator_email = ' Help@Example.com', operator_phone = ''`,
  );

  expect(await server.call(getConfig)).toMatchObject({
    live_tracking_enabled: false,
    operator_email: 'help@example.com',
    operator_phone: null,
  });
});
