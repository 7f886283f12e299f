import { listUpcomingTrips, reserveSeats } from '@shuttle/domain/contract/bookings';
import { getAvailability } from '@shuttle/domain/contract/routes';
import { expect } from 'vitest';
import { createRider, createRiders, getNotices } from '@shuttle/dev/testing/people';
import {
  bookTrip,
  buildReservation,
  createRunControls,
  fillSeats,
  reloadTrip,
  reserveTrips,
} from '@shuttle/dev/testing/rides';
import { createRoute, getRunId } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';

const TWO_WEEKS_MON_WED = { weekdays: [1, 3], end_date: '2027-03-14' };

function insertRequestedBooking(server, route, runId, rider) {
  return server.runAsOperator(
    `insert into booking (run_id, rider_id, pickup_stop_id, dropoff_stop_id, km, price_cents)
     values ($1, $2, $3, $4, 8.9, 223) returning id`,
    [runId, rider.id, route.stops[1].id, route.stops[3].id],
  );
}

test('books each matching date at km times the rate', async ({ rider, route }) => {
  const { trips } = await reserveTrips(rider, route, TWO_WEEKS_MON_WED);

  const dates = ['2027-03-01', '2027-03-03', '2027-03-08', '2027-03-10'];
  expect(trips).toMatchObject(
    dates.map((date) => ({ date, status: 'confirmed', km: 8.9, price_cents: 223 })),
  );
});

test('sends one notice for a reservation of several dates', async ({ rider, route }) => {
  await reserveTrips(rider, route, TWO_WEEKS_MON_WED);

  expect(await getNotices(rider)).toMatchObject([{ title: '4 trips confirmed' }]);
});

test('gives the last seat to one of 30 concurrent riders and tells the others', async ({
  server,
  route,
}) => {
  await fillSeats(server, route, 19);
  const riders = await createRiders(server, 30);

  const requested = await Promise.all(riders.map((rider) => bookTrip(rider, route)));
  await server.jobs.run('confirm_booking');

  const trips = await Promise.all(
    riders.map((rider, index) => reloadTrip(rider, requested[index])),
  );
  const notices = await Promise.all(riders.map((rider) => getNotices(rider, 'run_full')));
  expect(trips.filter((trip) => trip.status === 'confirmed')).toHaveLength(1);
  expect(trips.filter((trip) => trip.cancel_reason === 'run_full')).toHaveLength(29);
  expect(notices.flat().filter((notice) => notice.body.includes('run full'))).toHaveLength(29);
});

test('books nothing twice when a request with a full date is repeated', async ({
  server,
  rider,
  route,
}) => {
  await fillSeats(server, route, 20, { start_date: '2027-03-03' });
  const body = buildReservation(route, TWO_WEEKS_MON_WED);

  await Promise.all([rider.call(reserveSeats, { body }), rider.call(reserveSeats, { body })]);
  await rider.call(reserveSeats, { body });

  const bookings = await server.runAsOperator(
    'select status from booking where rider_id = $1 order by pickup_at',
    [rider.id],
  );
  expect(bookings.map(({ status }) => status)).toEqual([
    'confirmed',
    'cancelled',
    'confirmed',
    'confirmed',
  ]);
});

test('answers a repeated request even after the price has changed', async ({
  server,
  rider,
  route,
}) => {
  const body = buildReservation(route);
  const first = await rider.call(reserveSeats, { body });
  await server.runAsOperator('update route set rate_cents_per_km = 50');

  expect(await rider.call(reserveSeats, { body })).toEqual(first);
});

test('settles the oldest request first', async ({ server, rider }) => {
  const route = await createRoute(server, { capacity: 1 });
  const earlierRider = await createRider(server);
  const [earlier] = await insertRequestedBooking(
    server,
    route,
    await getRunId(server, route),
    earlierRider,
  );

  const later = await bookTrip(rider, route);

  expect(later.cancel_reason).toBe('run_full');
  expect((await reloadTrip(earlierRider, earlier)).status).toBe('confirmed');
});

test('cancels a request that is still unsettled when the run starts', async ({
  server,
  rider,
  driver,
  route,
}) => {
  const runId = await getRunId(server, route);
  const [booking] = await insertRequestedBooking(server, route, runId, rider);
  server.clock.set(toInstant('07:30'));
  await createRunControls(server, driver, runId).startRun();

  await server.jobs.run('confirm_booking');

  expect((await reloadTrip(rider, booking)).cancel_reason).toBe('run_started');
});

test('shows 08:00 on both sides of a daylight saving change', async ({ server, rider }) => {
  const route = await createRoute(server, { timeZone: 'Europe/Berlin' });

  const { trips } = await reserveTrips(rider, route, {
    pickupIndex: 0,
    weekdays: [1, 5],
    start_date: '2027-03-26',
    end_date: '2027-03-29',
  });

  expect(trips.map((trip) => [new Date(trip.pickup_at).toISOString(), trip.pickup_time])).toEqual([
    ['2027-03-26T07:00:00.000Z', '08:00'],
    ['2027-03-29T06:00:00.000Z', '08:00'],
  ]);
});

test('reports a departed run, a holiday and a date already held', async ({
  server,
  rider,
  route,
}) => {
  await bookTrip(rider, route, { start_date: '2027-03-03' });
  await server.runAsOperator(`select ops.close_dates('2027-03-08')`);
  server.clock.set(toInstant('08:00'));

  const reservation = await reserveTrips(rider, route, TWO_WEEKS_MON_WED);

  expect(reservation).toMatchObject({
    trips: [{ date: '2027-03-10' }],
    skipped_dates: [
      { date: MONDAY, reason: 'departed' },
      { date: '2027-03-03', reason: 'already_held' },
      { date: '2027-03-08', reason: 'not_running' },
    ],
  });
});

test('rejects a run that started before its departure time', async ({
  server,
  rider,
  driver,
  route,
}) => {
  server.clock.set(toInstant('07:30'));
  await createRunControls(server, driver, await getRunId(server, route)).startRun();

  await expect(bookTrip(rider, route)).rejects.toThrow('already left');
});

test('gives a rider one seat when two different requests race', async ({ rider, route }) => {
  await Promise.allSettled([bookTrip(rider, route), bookTrip(rider, route)]);

  expect(await rider.call(listUpcomingTrips)).toHaveLength(1);
});

test('accepts a span of exactly 56 days', async ({ rider, route }) => {
  const { trips } = await reserveTrips(rider, route, {
    weekdays: [1, 2, 3, 4, 5],
    end_date: '2027-04-25',
  });

  expect(trips).toHaveLength(40);
});

test.for([
  ['a span of 57 days', { end_date: '2027-04-26' }, 'invalid_input'],
  [
    'a start date in the past',
    { start_date: '2027-02-26', end_date: '2027-03-05' },
    'start_date_in_past',
  ],
  ['a price that the rider did not see', { expected_price_cents: 200 }, 'price_changed'],
  [
    'a drop-off before the pickup',
    { pickupIndex: 2, dropoffIndex: 1, expected_price_cents: 0 },
    'invalid_stops',
  ],
  ['a day on which the van does not run', { start_date: '2027-03-06' }, 'no_dates'],
])('rejects %s', async ([, options, code], { rider, route }) => {
  await expect(reserveTrips(rider, route, options)).rejects.toMatchObject({ code });
});

test("rejects another route's stops", async ({ server, rider, route }) => {
  const cheaperRoute = await createRoute(server, { rate: 1 });

  const reservation = reserveTrips(rider, cheaperRoute, { schedule_id: route.scheduleId });

  await expect(reservation).rejects.toMatchObject({ code: 'no_dates' });
});

test('keeps the seat beyond dates that the rider already holds', async ({ rider, route }) => {
  await bookTrip(rider, route);

  await reserveTrips(rider, route, { keep_seat: true });

  expect(await rider.call(listUpcomingTrips)).toHaveLength(8);
});

test('requires a card', async ({ server, route }) => {
  const rider = await createRider(server, { card: null });

  await expect(bookTrip(rider, route)).rejects.toMatchObject({ code: 'card_required' });
});

test('counts the seats left on each date', async ({ server, rider, route }) => {
  await fillSeats(server, route, 3);

  const { dates } = await rider.call(getAvailability, { params: { id: route.scheduleId } });

  expect(dates.slice(0, 2).map((date) => date.seats_left)).toEqual([17, 20]);
});
