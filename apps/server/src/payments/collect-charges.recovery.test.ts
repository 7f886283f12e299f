import { getAccount } from '@shuttle/domain/contract/accounts';
import { cancelTrip, listUpcomingTrips } from '@shuttle/domain/contract/bookings';
import { joinWaitlist } from '@shuttle/domain/contract/commute';
import { payOwedCharges, saveCard } from '@shuttle/domain/contract/payments';
import { expect, vi } from 'vitest';
import { issueTestCard } from '@shuttle/dev/stand-ins/test-cards';
import { createRider } from '@shuttle/dev/testing/people';
import { bookTrip, createRunControls, driveTrip, fillSeats } from '@shuttle/dev/testing/rides';
import { addDeparture } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { sql } from '../database/database';
import { DatabaseUnavailableError } from '../database/errors';

const WAIT_OPTIONS = { timeout: 15_000 };

async function runChargeJobAfter(server, duration) {
  server.clock.advance(duration);
  await server.jobs.run('collect_charges');
}

async function rideWithCard({ server, driver, route }, card) {
  const rider = await createRider(server, { card });
  await driveTrip(server, driver, await bookTrip(rider, route));
  return rider;
}

/** Unlike driveTrip, it does not wait for the charge job. */
async function finishTrip(server, driver, trip) {
  const controls = createRunControls(server, driver, trip.run_id);
  server.clock.set(trip.pickup_at);
  await controls.startRun();
  await controls.markRider(trip, 'boarded');
  await controls.finishRun();
}

test('repeats an attempt within 30 seconds of a long processor outage', async ({
  server,
  driver,
  route,
}) => {
  await rideWithCard({ server, driver, route }, 'timeout');
  for (let count = 0; count < 10; count++) await runChargeJobAfter(server, { minutes: 15 });

  server.processor.decide = () => 'approve';
  await runChargeJobAfter(server, { seconds: 30 });

  expect(server.processor.debits).toHaveLength(1);
});

test('collects a later charge while an earlier call hangs', async ({
  server,
  rider,
  driver,
  route,
}) => {
  const laterDeparture = await addDeparture(server, route, { time: '10:00', driverId: driver.id });
  const earlierTrip = await bookTrip(rider, route);
  const laterTrip = await bookTrip(rider, laterDeparture, { pickupIndex: 0 });
  let releaseCall;
  const release = new Promise((resolve) => (releaseCall = resolve));
  const charge = server.processor.charge.bind(server.processor);
  const chargeSpy = vi
    .spyOn(server.processor, 'charge')
    .mockImplementation(async (token, amount, options) => {
      if (amount === earlierTrip.price_cents) await release;
      return charge(token, amount, options);
    });
  await finishTrip(server, driver, earlierTrip);
  await vi.waitUntil(() => chargeSpy.mock.calls.length > 0, WAIT_OPTIONS);

  await finishTrip(server, driver, laterTrip);

  await expect
    .poll(() => server.processor.debits, WAIT_OPTIONS)
    .toMatchObject([{ amount: laterTrip.price_cents }]);
  releaseCall();
});

test('tries a new card once an unanswered attempt on the old one is refused', async ({
  server,
  driver,
  route,
}) => {
  const rider = await rideWithCard({ server, driver, route }, 'timeout');
  const newCard = issueTestCard('approve');
  server.processor.decide = (call) => (call.token === newCard.token ? 'approve' : 'refuse');

  const account = await rider.call(saveCard, { body: newCard });

  expect(server.processor.debits).toMatchObject([{ token: newCard.token }]);
  expect(account.owed_cents).toBe(0);
});

test('tries a new card when the request that saved it fails halfway', async ({
  server,
  driver,
  route,
}) => {
  const rider = await rideWithCard({ server, driver, route }, 'refuse');
  const newCard = issueTestCard('approve');
  await server.db.query(
    sql`alter table charge_attempt add constraint injected_fault check (false)`,
  );
  await expect(rider.call(saveCard, { body: newCard })).rejects.toThrow();
  await server.db.query(sql`alter table charge_attempt drop constraint injected_fault`);

  await server.jobs.run('collect_charges');

  expect(server.processor.debits).toMatchObject([{ token: newCard.token }]);
});

test('tries a new card that is also refused only once', async ({ server, driver, route }) => {
  const rider = await rideWithCard({ server, driver, route }, 'refuse');
  const newCard = issueTestCard('refuse');

  await rider.call(saveCard, { body: newCard });
  await runChargeJobAfter(server, { hours: 1 });

  expect(server.processor.calls.filter((call) => call.token === newCard.token)).toHaveLength(1);
});

test('answers "Pay now" with 503 when the database is lost after the debit', async ({
  server,
  driver,
  route,
}) => {
  const rider = await rideWithCard({ server, driver, route }, 'refuse');
  server.processor.decide = () => {
    const error = new DatabaseUnavailableError(new Error('Connection terminated.'));
    vi.spyOn(server.db, 'query').mockRejectedValueOnce(error);
    return 'approve';
  };

  await expect(rider.call(payOwedCharges)).rejects.toMatchObject({ status: 503 });
});

test('gives a waiting rider the seat that came free while they were blocked', async ({
  server,
  driver,
  route,
}) => {
  const rider = await rideWithCard({ server, driver, route }, 'refuse');
  const departure = await addDeparture(server, route, { time: '10:00', capacity: 1 });
  const [holder] = await fillSeats(server, departure, 1, { start_date: '2027-03-04' });
  const refusedTrip = await bookTrip(rider, departure, { start_date: '2027-03-04' });
  await rider.call(joinWaitlist, {
    params: { id: refusedTrip.id },
    body: { expected_price_cents: refusedTrip.price_cents },
  });
  await runChargeJobAfter(server, { hours: 6 });
  await runChargeJobAfter(server, { hours: 6 });
  await holder.rider.call(cancelTrip, { params: { id: holder.trip.id } });
  expect(await rider.call(getAccount)).toMatchObject({ is_blocked: true });

  await rider.call(saveCard, { body: issueTestCard('approve') });

  expect(await rider.call(listUpcomingTrips)).toMatchObject([
    { run_id: refusedTrip.run_id, status: 'confirmed' },
  ]);
});
