import { getAccount } from '@shuttle/domain/contract/accounts';
import { listReceipts, payOwedCharges, saveCard } from '@shuttle/domain/contract/payments';
import { expect } from 'vitest';
import { issueTestCard } from '@shuttle/dev/stand-ins/test-cards';
import { createRider, getNotices } from '@shuttle/dev/testing/people';
import {
  bookTrip,
  createRunControls,
  driveTrip,
  fillSeats,
  reloadTrip,
} from '@shuttle/dev/testing/rides';
import { addDeparture, createRoute } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { toInstant } from '@shuttle/dev/testing/test-server';

async function getReceipts(rider) {
  return (await rider.call(listReceipts, { query: {} })).items;
}

async function runChargeJobAfter(server, duration) {
  server.clock.advance(duration);
  await server.jobs.run('collect_charges');
}

async function exhaustRetries(server) {
  await runChargeJobAfter(server, { hours: 6 });
  await runChargeJobAfter(server, { hours: 6 });
}

async function rideWithCard({ server, driver, route }, card) {
  const rider = await createRider(server, { card });
  await driveTrip(server, driver, await bookTrip(rider, route));
  return rider;
}

test('charges the booked price after the rate has doubled', async ({
  server,
  rider,
  driver,
  route,
}) => {
  const trip = await bookTrip(rider, route);
  await server.runAsOperator('update route set rate_cents_per_km = 50');

  await driveTrip(server, driver, trip);

  expect(server.processor.debits).toMatchObject([{ amount: 223, currency: 'BRL' }]);
  expect(await getReceipts(rider)).toMatchObject([
    { amount_cents: 223, km: 8.9, status: 'succeeded' },
  ]);
});

test('debits the first card once when its reply is lost and the card changes', async ({
  server,
  driver,
  route,
}) => {
  const rider = await rideWithCard({ server, driver, route }, 'lose_reply');
  expect(await getReceipts(rider)).toMatchObject([{ status: 'pending' }]);

  await rider.call(saveCard, { body: issueTestCard('approve') });
  await runChargeJobAfter(server, { minutes: 1 });

  expect(server.processor.debits).toMatchObject([{ token: expect.stringContaining('lose_reply') }]);
  expect(await getReceipts(rider)).toMatchObject([{ status: 'succeeded' }]);
});

test('charges each boarded rider once when two finishes race the charge job', async ({
  server,
  driver,
  route,
}) => {
  const trips = (await fillSeats(server, route, 15)).map(({ trip }) => trip);
  const controls = createRunControls(server, driver, trips[0].run_id);
  server.clock.set(toInstant('08:00'));
  await controls.startRun();
  for (const trip of trips.slice(0, 12)) await controls.markRider(trip, 'boarded');
  for (const trip of trips.slice(12, 14)) await controls.markRider(trip, 'no_show');

  await Promise.all([
    controls.finishRun(),
    controls.finishRun(),
    server.jobs.run('collect_charges'),
  ]);
  await server.jobs.run('collect_charges');

  expect(server.processor.debits).toHaveLength(12);
  expect(await server.runAsOperator('select id from charge')).toHaveLength(12);
  expect(
    await server.runAsOperator('select status, count(*) from booking group by 1 order by 1'),
  ).toEqual([
    { status: 'no_show', count: 3 },
    { status: 'completed', count: 12 },
  ]);
});

test('does not retry a refusal before six hours have passed', async ({ server, driver, route }) => {
  await rideWithCard({ server, driver, route }, 'refuse');

  await runChargeJobAfter(server, { hours: 5, minutes: 59 });

  expect(server.processor.calls).toHaveLength(1);
});

test('fails a charge at its third refusal, each with a new key', async ({
  server,
  driver,
  route,
}) => {
  const rider = await rideWithCard({ server, driver, route }, 'refuse');

  await exhaustRetries(server);
  await runChargeJobAfter(server, { hours: 6 });

  expect(new Set(server.processor.calls.map((call) => call.idempotencyKey)).size).toBe(3);
  expect(await rider.call(getAccount)).toMatchObject({ is_blocked: true, owed_cents: 223 });
});

test('tells the rider at the first refusal and at the last', async ({ server, driver, route }) => {
  const rider = await rideWithCard({ server, driver, route }, 'refuse');

  await exhaustRetries(server);

  const titles = (await getNotices(rider)).map((notice) => notice.title);
  expect(titles).toEqual([
    'Payment failed — update card',
    'Your card was declined',
    '1 trip confirmed',
  ]);
});

test('does not count "Pay now" towards the three refusals', async ({ server, driver, route }) => {
  const rider = await rideWithCard({ server, driver, route }, 'refuse');

  for (let count = 0; count < 3; count++) await rider.call(payOwedCharges);

  expect(server.processor.calls).toHaveLength(4);
  expect(await server.runAsOperator('select status, attempts from charge')).toEqual([
    { status: 'pending', attempts: 1 },
  ]);
});

test('blocks new bookings after a failure but keeps held seats', async ({
  server,
  driver,
  route,
}) => {
  const rider = await rideWithCard({ server, driver, route }, 'refuse');
  const heldTrip = await bookTrip(rider, route, { start_date: '2027-03-04' });

  await exhaustRetries(server);

  await expect(bookTrip(rider, route, { start_date: '2027-03-05' })).rejects.toThrow(
    'Payment failed — update card',
  );
  expect((await reloadTrip(rider, heldTrip)).status).toBe('confirmed');
});

test('stays blocked until both failed charges are paid', async ({ server, driver, route }) => {
  const rider = await rideWithCard({ server, driver, route }, 'refuse');
  const laterDeparture = await addDeparture(server, route, { time: '10:00', driverId: driver.id });
  await driveTrip(server, driver, await bookTrip(rider, laterDeparture, { pickupIndex: 0 }));
  await exhaustRetries(server);

  server.processor.decide = (call) => (call.amount === 223 ? 'approve' : 'refuse');
  const afterNewCard = await rider.call(saveCard, { body: issueTestCard() });
  server.processor.decide = () => 'approve';
  const afterPayNow = await rider.call(payOwedCharges);

  expect(afterNewCard).toMatchObject({ is_blocked: true, owed_cents: 280 });
  expect(afterPayNow).toMatchObject({ is_blocked: false, owed_cents: 0 });
});

test('debits once when "Pay now" is sent several times at once', async ({
  server,
  driver,
  route,
}) => {
  const rider = await rideWithCard({ server, driver, route }, 'refuse');
  server.processor.decide = () => 'approve';

  await Promise.all(Array.from({ length: 6 }, () => rider.call(payOwedCharges)));

  expect(server.processor.debits).toHaveLength(1);
});

test('repeats the same key after a timeout and counts no attempt', async ({
  server,
  driver,
  route,
}) => {
  await rideWithCard({ server, driver, route }, 'timeout');

  await runChargeJobAfter(server, { minutes: 1 });

  const [first, second] = server.processor.calls;
  expect(second).toEqual(first);
  expect(await server.runAsOperator('select status, attempts from charge')).toEqual([
    { status: 'pending', attempts: 0 },
  ]);
});

test('hands an outcome that is unknown after 20 hours to the operator', async ({
  server,
  driver,
  route,
}) => {
  const rider = await rideWithCard({ server, driver, route }, 'timeout');

  await runChargeJobAfter(server, { hours: 20 });
  await rider.call(payOwedCharges);

  expect(server.processor.calls).toHaveLength(1);
  expect(
    await server.runAsOperator(`select from ops.attention where problem = 'unknown charge'`),
  ).toHaveLength(1);
});

test.for([
  [0, 0],
  [5, 45],
])(
  'writes off, unsent, a trip at %i cents per km',
  async ([rate, amount_cents], { server, driver }) => {
    const route = await createRoute(server, { rate, driverId: driver.id });

    const rider = await rideWithCard({ server, driver, route }, 'approve');

    expect(server.processor.calls).toEqual([]);
    expect(await getReceipts(rider)).toMatchObject([{ status: 'written_off', amount_cents }]);
  },
);
