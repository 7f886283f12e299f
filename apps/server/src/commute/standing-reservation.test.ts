import { getWeekday } from '@shuttle/domain/calendar-date';
import { cancelTrip, listUpcomingTrips } from '@shuttle/domain/contract/bookings';
import {
  changeStandingDays,
  endStanding,
  getCommute,
  joinWaitlist,
} from '@shuttle/domain/contract/commute';
import { expect } from 'vitest';
import { startLocalServer } from '@shuttle/dev/stand-ins/local-server';
import { createRider, createRiders, getNotices } from '@shuttle/dev/testing/people';
import { fillSeats, reserveTrips } from '@shuttle/dev/testing/rides';
import { createRoute } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { MONDAY } from '@shuttle/dev/testing/test-server';

/** By default, every Monday from today. Returns the standing reservation. */
async function keepSeat(rider, route, options = {}) {
  await reserveTrips(rider, route, { keep_seat: true, ...options });
  return (await rider.call(getCommute)).standing_reservations[0];
}

async function listConfirmedTrips(rider) {
  return (await rider.call(listUpcomingTrips)).filter((trip) => trip.status === 'confirmed');
}

async function listConfirmedDates(rider) {
  return (await listConfirmedTrips(rider)).map((trip) => trip.date);
}

async function runRenewal({ jobs }) {
  await jobs.run('renew_standing_reservations');
  await jobs.run('confirm_booking');
}

test('books each date as it enters the eight-week window', async ({ server, rider, route }) => {
  await keepSeat(rider, route);
  expect((await listConfirmedDates(rider)).slice(7)).toEqual(['2027-04-19']);

  server.clock.advance({ days: 1 });
  await runRenewal(server);

  expect((await listConfirmedDates(rider)).slice(7)).toEqual(['2027-04-19', '2027-04-26']);
});

test('sends one notice for the chosen dates and the renewed ones', async ({ server, rider }) => {
  const route = await createRoute(server, { capacity: 1 });
  await fillSeats(server, route, 1, { start_date: '2027-03-15' });

  await keepSeat(rider, route);
  server.clock.advance({ days: 1 });
  await runRenewal(server);

  expect(await getNotices(rider)).toMatchObject([
    { body: expect.stringMatching(/Mon 15 Mar: run full.* 7 other trips confirmed/) },
  ]);
});

test('never rebooks a cancelled date, even after its weekday is dropped and added', async ({
  rider,
  route,
}) => {
  const params = await keepSeat(rider, route);
  const [, cancelled] = await listConfirmedTrips(rider);
  await rider.call(cancelTrip, { params: cancelled });

  await rider.call(changeStandingDays, { params, body: { weekdays: [2] } });
  await rider.call(changeStandingDays, { params, body: { weekdays: [1] } });

  const dates = await listConfirmedDates(rider);
  expect(dates).toHaveLength(7);
  expect(dates).not.toContain(cancelled.date);
});

test('cancels the dropped days and books the added ones', async ({ rider, route }) => {
  const params = await keepSeat(rider, route);

  await rider.call(changeStandingDays, { params, body: { weekdays: [3] } });

  expect((await listConfirmedDates(rider)).map(getWeekday)).toEqual(Array(8).fill(3));
});

test('leaves the waitlist of a dropped day', async ({ server, rider }) => {
  const route = await createRoute(server, { capacity: 1 });
  const [holder] = await fillSeats(server, route, 1);
  const params = await keepSeat(rider, route);
  const [refused] = await rider.call(listUpcomingTrips);
  await rider.call(joinWaitlist, { params: refused, body: { expected_price_cents: 223 } });

  await rider.call(changeStandingDays, { params, body: { weekdays: [3] } });
  await holder.rider.call(cancelTrip, { params: holder.trip });

  expect(await listConfirmedDates(rider)).not.toContain(MONDAY);
});

test.for([
  { cancel_trips: false, tripCount: 8 },
  { cancel_trips: true, tripCount: 0 },
])(
  'books nothing more once ended with cancel_trips $cancel_trips',
  async ({ cancel_trips, tripCount }, { server, rider, route }) => {
    const params = await keepSeat(rider, route);

    await rider.call(endStanding, { params, body: { cancel_trips } });
    server.clock.advance({ days: 1 });
    await runRenewal(server);

    expect(await listConfirmedDates(rider)).toHaveLength(tripCount);
  },
);

test('keeps the start date and stops of each weekday that was reserved separately', async ({
  server,
  rider,
  route,
}) => {
  await keepSeat(rider, route, { start_date: '2027-04-19' });

  await keepSeat(rider, route, { start_date: '2027-03-03', pickupIndex: 0 });
  server.clock.advance({ days: 1 });
  await runRenewal(server);

  const mondayTrips = (await listConfirmedTrips(rider)).filter(
    ({ date }) => getWeekday(date) === 1,
  );
  expect(mondayTrips).toMatchObject([
    { date: '2027-04-19', price_cents: 223 },
    { date: '2027-04-26', price_cents: 223 },
  ]);
});

test('replaces an earlier standing reservation for the same departure and days', async ({
  rider,
  route,
}) => {
  await keepSeat(rider, route);

  await keepSeat(rider, route, { start_date: '2027-04-26', pickupIndex: 0 });

  expect((await rider.call(getCommute)).standing_reservations).toMatchObject([
    { weekdays: [1], pickup_name: 'Jardim Botânico', pickup_time: '08:00', price_cents: 280 },
  ]);
});

test("refuses to change or end another rider's standing reservation", async ({
  server,
  rider,
  route,
}) => {
  const params = await keepSeat(rider, route);
  const { call } = await createRider(server);

  await expect(call(changeStandingDays, { params, body: { weekdays: [2] } })).rejects.toMatchObject(
    { status: 404 },
  );
  await expect(call(endStanding, { params, body: { cancel_trips: true } })).rejects.toMatchObject({
    status: 404,
  });
});

test('books each rider once when two servers renew at the same time', async ({ server, route }) => {
  for (const rider of await createRiders(server, 25))
    await keepSeat(rider, route, { start_date: '2027-04-19' });
  const otherServer = await startLocalServer({
    environment: { DATABASE_URL: server.settings.DATABASE_URL, PORT: '0' },
    clock: server.clock.now,
    prepareConnection: server.clock.prepareConnection,
    logger: server.logger,
  });
  server.clock.advance({ days: 1 });

  await Promise.all([runRenewal(server), runRenewal(otherServer)]).finally(otherServer.stop);

  const counts = await server.runAsOperator(`
    select
      count(*) as booking_count, count(distinct rider_id) as rider_count,
      count(*) filter (where status = 'confirmed') as confirmed_count
    from booking where pickup_at::date = '2027-04-26'`);
  expect(counts).toEqual([{ booking_count: 25, rider_count: 25, confirmed_count: 20 }]);
});
