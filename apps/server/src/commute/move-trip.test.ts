import { randomUUID } from 'node:crypto';
import { cancelTrip, listUpcomingTrips } from '@shuttle/domain/contract/bookings';
import { joinWaitlist, listAlternatives, moveTrip } from '@shuttle/domain/contract/commute';
import { expect } from 'vitest';
import { createRider, getNotices } from '@shuttle/dev/testing/people';
import { bookTrip, fillSeats } from '@shuttle/dev/testing/rides';
import { addDeparture, createRoute, getRunId } from '@shuttle/dev/testing/routes';
import { test as serverTest } from '@shuttle/dev/testing/server-test';
import { MONDAY } from '@shuttle/dev/testing/test-server';

/** Two departures of one route, with one seat each: `route` at 08:00 and `later` at 09:00. */
const test = serverTest.extend({
  route: async ({ server }, provide) => provide(await createRoute(server, { capacity: 1 })),
  later: async ({ server, route }, provide) => {
    const departure = await addDeparture(server, route, { time: '09:00', capacity: 1 });
    await provide({ ...departure, runId: await getRunId(server, departure) });
  },
});

function buildMove({ id, pickup_stop_id, dropoff_stop_id, price_cents }, run_id) {
  const body = {
    reservation_id: randomUUID(),
    run_id,
    pickup_stop_id,
    dropoff_stop_id,
    expected_price_cents: price_cents,
  };
  return { params: { id }, body };
}

async function listMondayTrips(rider) {
  const trips = await rider.call(listUpcomingTrips);
  return trips.filter(({ date }) => date === MONDAY).map(({ id, status }) => ({ id, status }));
}

test("lists the day's other departures that have a free seat", async ({
  server,
  rider,
  route,
  later,
}) => {
  await fillSeats(server, await addDeparture(server, route, { time: '07:30', capacity: 1 }), 1);
  const trip = await bookTrip(rider, route);

  expect(await rider.call(listAlternatives, { params: trip })).toMatchObject([
    {
      run_id: later.runId,
      pickup_time: '09:06',
      dropoff_time: '09:35',
      seats_left: 1,
      price_cents: 223,
    },
  ]);
});

test('moves a trip once, however often the request is sent', async ({ rider, route, later }) => {
  const move = buildMove(await bookTrip(rider, route), later.runId);

  const [moved, repeated] = await Promise.all([
    rider.call(moveTrip, move),
    rider.call(moveTrip, move),
  ]);

  expect(moved).toMatchObject({ id: repeated.id, status: 'confirmed', pickup_time: '09:06' });
  expect(await listMondayTrips(rider)).toEqual([{ id: moved.id, status: 'confirmed' }]);
});

test("leaves both seats when two riders swap into each other's full runs", async ({
  server,
  route,
  later,
}) => {
  const [first] = await fillSeats(server, route, 1);
  const [second] = await fillSeats(server, later, 1);

  const results = await Promise.allSettled([
    first.rider.call(moveTrip, buildMove(first.trip, second.trip.run_id)),
    second.rider.call(moveTrip, buildMove(second.trip, first.trip.run_id)),
  ]);

  expect(results.map((result) => result.reason?.code)).toEqual(['run_full', 'run_full']);
  expect(await listMondayTrips(first.rider)).toEqual([{ id: first.trip.id, status: 'confirmed' }]);
  expect(await listMondayTrips(second.rider)).toEqual([
    { id: second.trip.id, status: 'confirmed' },
  ]);
});

test('changes nothing after the cutoff', async ({ server, rider, route, later }) => {
  const trip = await bookTrip(rider, route);
  server.clock.set(trip.cancellation_closes_at);

  await expect(rider.call(moveTrip, buildMove(trip, later.runId))).rejects.toMatchObject({
    code: 'cancellation_closed',
  });
  expect(await listMondayTrips(rider)).toEqual([{ id: trip.id, status: 'confirmed' }]);
});

test('refuses a price that the rider has not seen', async ({ server, rider, route, later }) => {
  const trip = await bookTrip(rider, route);
  await server.runAsOperator('update route set rate_cents_per_km = 30');

  await expect(rider.call(moveTrip, buildMove(trip, later.runId))).rejects.toMatchObject({
    code: 'price_changed',
  });
});

test("refuses another day's run and another rider's trip", async ({
  server,
  rider,
  route,
  later,
}) => {
  const trip = await bookTrip(rider, route);
  const tuesdayRunId = await getRunId(server, later, '2027-03-02');
  const otherRider = await createRider(server);

  await expect(rider.call(moveTrip, buildMove(trip, tuesdayRunId))).rejects.toMatchObject({
    status: 404,
  });
  await expect(otherRider.call(moveTrip, buildMove(trip, later.runId))).rejects.toMatchObject({
    status: 404,
  });
});

test('keeps a standing reservation from rebooking the seat that was given up', async ({
  server,
  rider,
  route,
  later,
}) => {
  const trip = await bookTrip(rider, route, { keep_seat: true });
  const moved = await rider.call(moveTrip, buildMove(trip, later.runId));
  server.clock.advance({ hours: 1 });

  await server.jobs.run('renew_standing_reservations');

  expect(await listMondayTrips(rider)).toEqual([{ id: moved.id, status: 'confirmed' }]);
});

test('refuses to move a full trip once the waitlist has found it a seat', async ({
  server,
  rider,
  route,
  later,
}) => {
  const [holder] = await fillSeats(server, route, 1);
  const refused = await bookTrip(rider, route);
  await rider.call(joinWaitlist, { params: refused, body: { expected_price_cents: 223 } });
  await holder.rider.call(cancelTrip, { params: holder.trip });

  await expect(rider.call(moveTrip, buildMove(refused, later.runId))).rejects.toMatchObject({
    code: 'already_moved',
  });
});

test('offers the three nearest departures with seats when a run is cancelled', async ({
  server,
  rider,
  route,
  later,
}) => {
  for (const time of ['07:30', '08:20', '10:00', '12:00'])
    await addDeparture(server, route, { time });
  await fillSeats(server, later, 1);
  const trip = await bookTrip(rider, route);

  await server.runAsOperator(`update run set status = 'cancelled' where id = $1`, [trip.run_id]);

  expect(await getNotices(rider, 'trip_cancelled')).toMatchObject([
    {
      body: expect.stringContaining('Mon 1 Mar at 07:36, 08:26, 10:06.'),
      link: `/ticket/${trip.id}`,
    },
  ]);
});

test('moves a trip off a cancelled run even after the cutoff', async ({
  server,
  rider,
  route,
  later,
}) => {
  const trip = await bookTrip(rider, route);
  server.clock.set(trip.cancellation_closes_at);
  await server.runAsOperator(`update run set status = 'cancelled' where id = $1`, [trip.run_id]);

  expect(await rider.call(moveTrip, buildMove(trip, later.runId))).toMatchObject({
    status: 'confirmed',
    pickup_time: '09:06',
  });
});
