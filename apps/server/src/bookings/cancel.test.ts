import { cancelTrip, listUpcomingTrips } from '@shuttle/domain/contract/bookings';
import { expect } from 'vitest';
import { bookTrip, fillSeats } from '@shuttle/dev/testing/rides';
import { createRoute } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { toInstant } from '@shuttle/dev/testing/test-server';

test('cancels at 07:24:59 a pickup that is 25 minutes after an 08:00 departure', async ({
  server,
  rider,
  route,
}) => {
  const trip = await bookTrip(rider, route, { pickupIndex: 2 });
  server.clock.set(toInstant('07:24:59'));

  expect(await rider.call(cancelTrip, { params: trip })).toMatchObject({
    status: 'cancelled',
    cancel_reason: 'rider',
  });
});

test('refuses to cancel exactly 60 minutes before the pickup', async ({ server, rider, route }) => {
  const trip = await bookTrip(rider, route, { pickupIndex: 2 });
  server.clock.set(toInstant('07:25:00'));

  await expect(rider.call(cancelTrip, { params: trip })).rejects.toThrow(
    'Free cancellation closed',
  );
});

test('accepts a repeated cancellation after the cutoff', async ({ server, rider, route }) => {
  const trip = await bookTrip(rider, route);
  await rider.call(cancelTrip, { params: trip });
  server.clock.set(toInstant('07:59'));

  expect((await rider.call(cancelTrip, { params: trip })).status).toBe('cancelled');
});

test('frees the seat for another rider', async ({ server, rider }) => {
  const route = await createRoute(server, { capacity: 1 });
  const [holder] = await fillSeats(server, route, 1);

  await holder.rider.call(cancelTrip, { params: holder.trip });

  expect((await bookTrip(rider, route)).status).toBe('confirmed');
});

test('lists only the new booking when a cancelled date is booked again', async ({
  rider,
  route,
}) => {
  await rider.call(cancelTrip, { params: await bookTrip(rider, route) });

  const rebooked = await bookTrip(rider, route);

  expect(await rider.call(listUpcomingTrips)).toMatchObject([
    { id: rebooked.id, status: 'confirmed' },
  ]);
});
