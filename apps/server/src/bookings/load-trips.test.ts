import {
  getSavings,
  getTrip,
  listPastTrips,
  listUpcomingTrips,
} from '@shuttle/domain/contract/bookings';
import { expect } from 'vitest';
import { sendCall } from '@shuttle/dev/testing/raw-client';
import { bookTrip, driveTrip, reserveTrips } from '@shuttle/dev/testing/rides';
import { createRoute } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';

test('moves a completed trip from upcoming to past', async ({ server, rider, driver, route }) => {
  await driveTrip(server, driver, await bookTrip(rider, route));

  expect(await rider.call(listUpcomingTrips)).toEqual([]);
  expect((await rider.call(listPastTrips, { query: {} })).items).toMatchObject([
    { status: 'completed' },
  ]);
});

test('lists an upcoming trip with exactly the fields and values of the trip itself', async ({
  server,
  rider,
}) => {
  const route = await createRoute(server, { name: 'leaves_at":"08:00+00:00' });
  const { id } = await bookTrip(rider, route);
  const { token } = rider;

  const list = await sendCall(server, { endpoint: listUpcomingTrips, token, input: {} });

  const single = await sendCall(server, { endpoint: getTrip, token, input: { params: { id } } });
  expect(JSON.parse(list.text)).toEqual([JSON.parse(single.text)]);
});

test("writes a reservation's instants with Z", async ({ rider, route }) => {
  expect((await bookTrip(rider, route)).pickup_at).toBe('2027-03-01T11:06:00Z');
});

test('pages past trips without gaps or repeats', async ({ server, rider }) => {
  const weekdays = [1, 2, 3, 4, 5, 6, 7];
  const route = await createRoute(server, { weekdays });
  const { trips } = await reserveTrips(rider, route, { weekdays, end_date: '2027-04-25' });
  server.clock.advance({ days: 70 });

  const first = await rider.call(listPastTrips, { query: {} });
  const second = await rider.call(listPastTrips, { query: { after: first.next } });

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    trips.map(({ id }) => id).reverse(),
  );
  expect(second.next).toBeNull();
});

test('counts only completed trips in the savings', async ({ server, rider, driver, route }) => {
  const { trips } = await reserveTrips(rider, route, {
    weekdays: [1, 2, 3],
    end_date: '2027-03-03',
  });
  await driveTrip(server, driver, trips[0]);
  await driveTrip(server, driver, trips[1], 'no_show');

  expect(await rider.call(getSavings)).toEqual({
    km: 8.9,
    saved_cents: 110,
    co2_kg: 0.85,
    currency: 'BRL',
  });
});
