import { expect } from 'vitest';
import { bookTrip, driveTrip } from '@shuttle/dev/testing/rides';
import { getRunId, STOPS } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { requestRoute, TUESDAY } from './test-fixtures';

test('records the login and the changed columns of an edit', async ({ server, route }) => {
  await server.runAsOperator('update route set rate_cents_per_km = 30, name = name');

  const [entry] = await server.runAsOperator(
    'select *, session_user from audit_log order by id desc limit 1',
  );
  expect(entry).toMatchObject({
    table_name: 'route',
    operation: 'UPDATE',
    row_id: route.id,
    database_user: entry.session_user,
  });
  expect([entry.old_values, entry.new_values]).toEqual([
    { rate_cents_per_km: 25 },
    { rate_cents_per_km: 30 },
  ]);
});

test('names the edited run and its change in the history view', async ({ server, route }) => {
  await server.runAsOperator(`update run set vehicle_capacity = 14 where id = $1`, [
    await getRunId(server, route),
  ]);

  expect(
    await server.runAsOperator('select subject, change from ops.edit_history limit 1'),
  ).toEqual([{ subject: 'run 2027-03-01 08:00 North Line', change: 'vehicle_capacity: 20 -> 14' }]);
});

test('records every kind of edit to the service', async ({ server, rider, route }) => {
  await bookTrip(rider, route);
  await requestRoute(rider, STOPS[3], STOPS[0]);

  for (const [table, statement] of [
    ['setting', 'update setting set live_tracking_enabled = false'],
    ['stop', `update stop set name = 'Gate' where seq = 1`],
    ['place', `insert into place (address, lat, lng) values ('City Hall', -30, -51)`],
    ['schedule', `update schedule set depart_time = '08:10'`],
    ['closed_date', `select ops.close_dates('2027-04-21')`],
    ['run', `select ops.swap_van(id, 14) from run where date = '${TUESDAY}'`],
    ['notice', `select ops.notify_route(id, 'Roadworks.') from route`],
    ['booking', `update booking set status = 'cancelled'`],
    ['route_request', `update route_request set status = 'declined'`],
    ['proposal', `insert into proposal (depart_time, weekdays) values ('07:00', '{1}')`],
    ['profile', `select ops.appoint_driver('bia@example.com')`],
    ['profile', `update profile set email = 'new@example.com' where role = 'rider'`],
    ['profile', `delete from profile where role = 'rider'`],
  ]) {
    const [{ last_id }] = await server.runAsOperator('select max(id) as last_id from audit_log');
    await server.runAsOperator(statement);

    const entries = await server.runAsOperator('select table_name from audit_log where id > $1', [
      last_id,
    ]);
    expect(entries, statement).toEqual([{ table_name: table }]);
  }
});

test("holds none of a rider's personal data after edits that concern them", async ({
  server,
  rider,
  driver,
  route,
}) => {
  server.processor.decide = () => 'refuse';
  await driveTrip(server, driver, await bookTrip(rider, route));
  await requestRoute(rider, { lat: -29.87654, lng: -51.1 }, STOPS[0]);

  await server.runAsOperator(`
    insert into booking (run_id, rider_id, pickup_stop_id, dropoff_stop_id, km, price_cents, status)
    select run.id, rider_id, pickup_stop_id, dropoff_stop_id, km, price_cents, 'confirmed'
    from booking, run where date = '${TUESDAY}';
    select ops.notify_route(id, '${rider.name} left a bag.') from route;
    update booking set status = 'cancelled' where status = 'confirmed';
    update route_request set status = 'declined';
    select ops.write_off_charge(id, '${rider.name} lost her card') from charge;
    update profile set name = 'Ana Prado', email = 'prado@example.com' where role = 'rider'`);
  await server.runAsOperator(`delete from profile where role = 'rider'`);

  const trail = JSON.stringify(await server.runAsOperator('select * from audit_log'));
  expect(trail).toContain('written_off');
  for (const value of [rider.id, rider.email, 'Ana', 'prado', 'Flores', 'wheelchair', '29.87654']) {
    expect(trail).not.toContain(value);
  }
});
