import { cancelTrip } from '@shuttle/domain/contract/bookings';
import { addAwayPeriod, joinWaitlist, leaveWaitlist } from '@shuttle/domain/contract/commute';
import { saveCard } from '@shuttle/domain/contract/payments';
import { expect } from 'vitest';
import { issueTestCard } from '@shuttle/dev/stand-ins/test-cards';
import { createRider, getNotices } from '@shuttle/dev/testing/people';
import { bookTrip, fillSeats, reloadTrip, reserveTrips } from '@shuttle/dev/testing/rides';
import { createRoute } from '@shuttle/dev/testing/routes';
import { test as serverTest } from '@shuttle/dev/testing/server-test';
import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';
import { sql } from '../database/database';

/** The route has one seat, which is taken on Monday until `freeSeat` is called. */
const test = serverTest.extend({
  route: async ({ server }, provide) => provide(await createRoute(server, { capacity: 1 })),
  freeSeat: async ({ server, route }, provide) => {
    const [{ rider, trip }] = await fillSeats(server, route, 1, { pickupIndex: 2 });
    await provide(() => rider.call(cancelTrip, { params: trip }));
  },
});

function acceptPrice(rider, trip, expected_price_cents = trip.price_cents) {
  return rider.call(joinWaitlist, { params: trip, body: { expected_price_cents } });
}

async function addWaitingRider(server, route, options = {}) {
  const rider = await createRider(server);
  const trip = await bookTrip(rider, route, options);
  await acceptPrice(rider, trip);
  return { ...rider, trip };
}

async function getWaitlist(waiting) {
  return (await reloadTrip(waiting, waiting.trip)).waitlist;
}

function listSeats(server) {
  return server.runAsOperator(
    `select * from booking where status = 'confirmed' order by pickup_at`,
  );
}

async function setRate(server, rate) {
  await server.runAsOperator('update route set rate_cents_per_km = $1', [rate]);
  await server.jobs.run('refresh_prices');
}

test('gives a freed seat to whoever has waited longest, and tells them', async ({
  server,
  route,
  freeSeat,
}) => {
  const first = await addWaitingRider(server, route);
  const second = await addWaitingRider(server, route);
  expect(await getWaitlist(second)).toMatchObject({ position: 2 });

  await freeSeat();

  const [seat] = await listSeats(server);
  expect(seat.rider_id).toBe(first.id);
  expect(await getNotices(first, 'waitlist_seat')).toMatchObject([{ link: `/ticket/${seat.id}` }]);
  expect(await getWaitlist(second)).toMatchObject({ position: 1 });
});

test('announces a seat from a transaction with immediate constraints', async ({
  server,
  route,
}) => {
  await fillSeats(server, route, 1);
  const waiting = await addWaitingRider(server, route);

  await server.runAsOperator(`
    begin; select ops.swap_van('${waiting.trip.run_id}', 2); set constraints all immediate; commit`);

  expect(await getNotices(waiting, 'waitlist_seat')).toHaveLength(1);
});

test('serves the waitlist before a reservation that arrives as the seat is freed', async ({
  server,
  rider,
  route,
}) => {
  const waitingIds = [];
  for (const start_date of [MONDAY, '2027-03-02', '2027-03-03', '2027-03-04', '2027-03-05']) {
    const [holder] = await fillSeats(server, route, 1, { start_date });
    waitingIds.push((await addWaitingRider(server, route, { start_date })).id);

    await Promise.all([
      bookTrip(rider, route, { start_date }),
      holder.rider.call(cancelTrip, { params: holder.trip }),
    ]);
  }
  await server.jobs.run('confirm_booking');

  expect((await listSeats(server)).map((seat) => seat.rider_id)).toEqual(waitingIds);
});

test('gives no seat to a rider who has left or is away', async ({ server, route, freeSeat }) => {
  const leaving = await addWaitingRider(server, route);
  const away = await addWaitingRider(server, route);
  await leaving.call(leaveWaitlist, { params: leaving.trip });
  await away.call(addAwayPeriod, { body: { start_date: MONDAY, end_date: MONDAY } });

  await freeSeat();

  expect(await listSeats(server)).toEqual([]);
});

test('does not rebook a given seat that its rider cancels', async ({ server, route, freeSeat }) => {
  const waiting = await addWaitingRider(server, route);
  await freeSeat();

  await waiting.call(cancelTrip, { params: (await listSeats(server))[0] });
  await server.jobs.run('refresh_prices');

  expect(await listSeats(server)).toEqual([]);
});

test('ends the wait of a rider who reserves again and cancels that request', async ({
  server,
  route,
  freeSeat,
}) => {
  const waiting = await addWaitingRider(server, route);
  const columns = 'run_id, rider_id, pickup_stop_id, dropoff_stop_id, km, price_cents';
  const [requested] = await server.runAsOperator(
    `insert into booking (${columns}) select ${columns} from booking where id = $1 returning id`,
    [waiting.trip.id],
  );

  await waiting.call(cancelTrip, { params: requested });
  await freeSeat();

  expect(await listSeats(server)).toEqual([]);
});

test('skips a rider who could no longer cancel for free', async ({ server, route, freeSeat }) => {
  await addWaitingRider(server, route, { pickupIndex: 1 });
  const laterPickup = await addWaitingRider(server, route, { pickupIndex: 2 });
  server.clock.set(toInstant('07:06'));
  expect(await getWaitlist(laterPickup)).toMatchObject({ position: 1 });

  await freeSeat();

  expect(await listSeats(server)).toMatchObject([{ rider_id: laterPickup.id }]);
});

test('refuses a rider who joins after the cutoff', async ({ server, rider, route }) => {
  await fillSeats(server, route, 1);
  const refused = await bookTrip(rider, route);
  server.clock.set(refused.cancellation_closes_at);

  await expect(acceptPrice(rider, refused)).rejects.toMatchObject({ code: 'waitlist_closed' });
});

test('gives no seat after price rises, and asks once', async ({ server, route, freeSeat }) => {
  const waiting = await addWaitingRider(server, route);
  await setRate(server, 40);
  await setRate(server, 30);

  await freeSeat();

  expect(await listSeats(server)).toEqual([]);
  expect(await getWaitlist(waiting)).toEqual({ position: 1, price_cents: 267, is_paused: true });
  expect(await getNotices(waiting, 'price_rise')).toHaveLength(1);
});

test('starts paused if the price rose after the rider saw it', async ({
  server,
  rider,
  route,
  freeSeat,
}) => {
  const refused = await bookTrip(rider, route);
  await setRate(server, 30);
  await freeSeat();

  await acceptPrice(rider, refused, 223);

  expect(await listSeats(server)).toEqual([]);
  expect((await reloadTrip(rider, refused)).waitlist).toMatchObject({
    price_cents: 267,
    is_paused: true,
  });
});

test('keeps the position of a rider who accepts the new price', async ({
  server,
  route,
  freeSeat,
}) => {
  const first = await addWaitingRider(server, route);
  const second = await addWaitingRider(server, route);
  await setRate(server, 30);
  await acceptPrice(second, second.trip, 267);
  await acceptPrice(first, first.trip, 267);

  await freeSeat();

  expect(await listSeats(server)).toMatchObject([{ rider_id: first.id, price_cents: 267 }]);
});

test('books at the lower price when one edit cuts the rate and frees a seat', async ({
  server,
  route,
}) => {
  await fillSeats(server, route, 1);
  const waiting = await addWaitingRider(server, route);

  await server.runAsOperator(`
    update route set rate_cents_per_km = 20;
    update booking set status = 'cancelled' where status = 'confirmed'`);
  await server.jobs.run('refresh_prices');

  expect(await listSeats(server)).toMatchObject([{ rider_id: waiting.id, price_cents: 178 }]);
});

test('gives a free seat to a blocked rider only once they may book again', async ({
  server,
  route,
  freeSeat,
}) => {
  const waiting = await addWaitingRider(server, route);
  await server.db.query(sql`delete from payment_method where user_id = ${waiting.id}`);
  await freeSeat();
  expect(await listSeats(server)).toEqual([]);

  await waiting.call(saveCard, { body: issueTestCard() });
  await server.jobs.run('refresh_prices');

  expect(await listSeats(server)).toMatchObject([{ rider_id: waiting.id }]);
});

test('sends one notice when a larger van frees seats on several dates', async ({
  server,
  rider,
  route,
}) => {
  const dates = { weekdays: [1, 2], end_date: '2027-03-02' };
  await fillSeats(server, route, 1, dates);
  for (const trip of (await reserveTrips(rider, route, dates)).trips)
    await acceptPrice(rider, trip);

  await server.runAsOperator('update schedule set vehicle_capacity = 2');

  expect(await getNotices(rider, 'waitlist_seat')).toMatchObject([
    { body: expect.stringContaining('Mon 1 Mar, Tue 2 Mar'), link: '/trips' },
  ]);
});
