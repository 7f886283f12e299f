import { setNotComing } from '@shuttle/domain/contract/commute';
import { getManifest } from '@shuttle/domain/contract/runs';
import { expect } from 'vitest';
import { createRider, getNotices } from '@shuttle/dev/testing/people';
import { bookTrip } from '@shuttle/dev/testing/rides';
import { test as serverTest } from '@shuttle/dev/testing/server-test';

/** Free cancellation of `trip` has just closed. */
const test = serverTest.extend({
  trip: async ({ server, rider, route }, provide) => {
    const trip = await bookTrip(rider, route);
    server.clock.set(trip.cancellation_closes_at);
    await provide(trip);
  },
});

function sendNotComing(rider, trip, is_not_coming = true) {
  return rider.call(setNotComing, { params: trip, body: { is_not_coming } });
}

async function listPassengers(driver, trip) {
  return (await driver.call(getManifest, { params: { id: trip.run_id } })).passengers;
}

test('tells the driver once, and keeps the seat', async ({ rider, driver, trip }) => {
  await sendNotComing(rider, trip);
  await sendNotComing(rider, trip);

  expect(await listPassengers(driver, trip)).toMatchObject([
    { status: 'confirmed', is_not_coming: true },
  ]);
  expect(await getNotices(driver, 'rider_not_coming')).toMatchObject([
    { body: expect.stringContaining('Praça São João at 08:06') },
  ]);
});

test('can be taken back', async ({ rider, driver, trip }) => {
  await sendNotComing(rider, trip);

  await sendNotComing(rider, trip, false);

  expect(await listPassengers(driver, trip)).toMatchObject([{ is_not_coming: false }]);
});

test('is refused while the seat could still be freed for someone else', async ({
  rider,
  route,
}) => {
  const trip = await bookTrip(rider, route);

  await expect(sendNotComing(rider, trip)).rejects.toMatchObject({ code: 'cancellation_open' });
});

test("is refused for another rider's trip", async ({ server, trip }) => {
  await expect(sendNotComing(await createRider(server), trip)).rejects.toMatchObject({
    status: 404,
  });
});
