import { deleteAccount, getAccount } from '@shuttle/domain/contract/accounts';
import { cancelTrip, listPastTrips, listUpcomingTrips } from '@shuttle/domain/contract/bookings';
import { expect } from 'vitest';
import { dumpDatabase } from '@shuttle/dev/testing/database-contents';
import { createExampleCalls } from '@shuttle/dev/testing/example-calls';
import { signInByEmail } from '@shuttle/dev/testing/http-client';
import { createRider } from '@shuttle/dev/testing/people';
import { sendCall } from '@shuttle/dev/testing/raw-client';
import { bookTrip, createRunControls, driveTrip } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/server-test';

/** Calls every endpoint, lets the operator handle the rider's case, and ends the open trips. */
async function useEveryFeature(server) {
  const examples = await createExampleCalls(server);
  const { calls, rider, driver, currentTrip } = examples;
  for (const call of calls) expect((await sendCall(server, call)).status).toBeLessThan(300);

  server.processor.decide = () => 'refuse';
  await createRunControls(server, driver, currentTrip.run_id).finishRun();
  await server.jobs.run('collect_charges');
  await server.runAsOperator(
    `select ops.write_off_charge(id, $1) from charge where settled_on is null`,
    [`Waived for ${rider.name}, ${rider.email}`],
  );
  await server.runAsOperator(`update route_request set status = 'declined'`);
  await server.runAsOperator(`update booking set status = 'cancelled' where id = $1`, [
    examples.imminentTrip.id,
  ]);
  await server.jobs.run('send_pushes');
  for (const { id } of await rider.call(listUpcomingTrips))
    await rider.call(cancelTrip, { params: { id } });
  return examples;
}

async function findInDump(server, values) {
  const dump = await dumpDatabase(server.settings.DATABASE_URL, '--data-only');
  return values.filter((value) => dump.includes(value));
}

test("leaves a rider's personal data nowhere in a dump", async ({ server }) => {
  const { rider, card, pushToken, calendarToken, routeRequest } = await useEveryFeature(server);
  const { origin_label, dest_label, origin_lat, origin_lng, dest_lat, dest_lng, note } =
    routeRequest;
  const personalValues = [
    rider.id,
    rider.email,
    rider.name,
    (await rider.call(getAccount)).name,
    card.token,
    `${card.brand}\t${card.last4}`,
    pushToken,
    calendarToken,
    origin_label,
    dest_label,
    origin_lat,
    origin_lng,
    dest_lat,
    dest_lng,
    note,
  ];
  const replacedCardToken = server.processor.debits[0].token;
  expect(await findInDump(server, personalValues)).toEqual(personalValues);

  await rider.call(deleteAccount);

  expect(await findInDump(server, [...personalValues, replacedCardToken])).toEqual([]);
});

test("leaves a driver's email, name and id nowhere in a dump", async ({ server }) => {
  const { driver } = await useEveryFeature(server);
  const personalValues = [driver.email, driver.name, driver.id];
  expect(await findInDump(server, personalValues)).toEqual(personalValues);

  await driver.call(deleteAccount);

  expect(await findInDump(server, personalValues)).toEqual([]);
});

test('keeps the amount of a past trip, tied to no one', async ({
  server,
  rider,
  driver,
  route,
}) => {
  const trip = await bookTrip(rider, route);
  await driveTrip(server, driver, trip);

  await rider.call(deleteAccount);

  expect(await server.runAsOperator('select rider_id, amount_cents, status from charge')).toEqual([
    { rider_id: null, amount_cents: trip.price_cents, status: 'succeeded' },
  ]);
});

test('gives the same email an empty account afterwards', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await driveTrip(server, driver, await bookTrip(rider, route));
  await rider.call(deleteAccount);

  const { call } = await signInByEmail(server, rider.email);

  expect((await call(listPastTrips, { query: {} })).items).toEqual([]);
});

test('refuses while a trip is upcoming', async ({ rider, route }) => {
  await bookTrip(rider, route);

  await expect(rider.call(deleteAccount)).rejects.toMatchObject({ code: 'has_upcoming_bookings' });
});

test.for(['refuse', 'timeout'])(
  'refuses while a charge to a "%s" card is unpaid',
  async (card, { server, driver, route }) => {
    const rider = await createRider(server, { card });
    await driveTrip(server, driver, await bookTrip(rider, route));

    await expect(rider.call(deleteAccount)).rejects.toMatchObject({ code: 'has_unpaid_charges' });
  },
);

test('refuses a driver during a run', async ({ server, rider, driver, route }) => {
  const trip = await bookTrip(rider, route);
  server.clock.set(trip.pickup_at);
  await createRunControls(server, driver, trip.run_id).startRun();

  await expect(driver.call(deleteAccount)).rejects.toMatchObject({ code: 'has_run_in_progress' });
});

test('leaves no seat without a rider when a booking races the deletion', async ({
  server,
  route,
}) => {
  for (let attemptCount = 0; attemptCount < 15; attemptCount++) {
    const rider = await createRider(server);
    await Promise.allSettled([bookTrip(rider, route), rider.call(deleteAccount)]);
  }

  expect(await server.runAsOperator(`select id from booking where rider_id is null`)).toEqual([]);
  expect(server.logLines.filter((line) => line.includes('unexpected error'))).toEqual([]);
});
