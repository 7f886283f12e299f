import { listUpcomingTrips, reserveSeats } from '@shuttle/domain/contract/bookings';
import {
  addAwayPeriod,
  getCommute,
  previewAway,
  removeAwayPeriod,
} from '@shuttle/domain/contract/commute';
import { searchRoutes } from '@shuttle/domain/contract/routes';
import { expect } from 'vitest';
import { buildReservation, reserveTrips } from '@shuttle/dev/testing/rides';
import { createRoute, STOPS } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';

const MONDAY_AND_TUESDAY = { start_date: MONDAY, end_date: '2027-03-02' };

/** Books Monday to Wednesday at 08:06, and the way home at 18:00 from the reversed search. */
async function bookRoundTrips(server, rider, route) {
  const dates = { weekdays: [1, 2, 3], end_date: '2027-03-03' };
  await reserveTrips(rider, route, dates);
  await server.runAsOperator(`select ops.open_return_route($1, '{18:00}')`, [route.id]);
  const [, home, , office] = STOPS;
  const [journey] = await rider.call(searchRoutes, {
    query: {
      origin_lat: office.lat,
      origin_lng: office.lng,
      dest_lat: home.lat,
      dest_lng: home.lng,
    },
  });
  const body = buildReservation(route, {
    ...dates,
    schedule_id: journey.departures[0].schedule_id,
    pickup_stop_id: journey.pickup_stop_id,
    dropoff_stop_id: journey.dropoff_stop_id,
  });
  await rider.call(reserveSeats, { body });
}

function formatTrip(trip) {
  return `${trip.date} ${trip.pickup_time}`;
}

async function listConfirmedTrips(rider) {
  return (await rider.call(listUpcomingTrips))
    .filter((trip) => trip.status === 'confirmed')
    .map(formatTrip);
}

async function renewOn(server, date) {
  server.clock.set(toInstant('05:00', date));
  await server.jobs.run('renew_standing_reservations');
  await server.jobs.run('confirm_booking');
}

test('previews both directions and what is past the cutoff, cancelling nothing', async ({
  server,
  rider,
  route,
}) => {
  await bookRoundTrips(server, rider, route);
  server.clock.set(toInstant('07:06'));

  const preview = await rider.call(previewAway, { query: MONDAY_AND_TUESDAY });

  expect(preview.cancelled.map(formatTrip)).toEqual([
    '2027-03-01 18:00',
    '2027-03-02 08:06',
    '2027-03-02 18:00',
  ]);
  expect(preview.past_cutoff.map(formatTrip)).toEqual(['2027-03-01 08:06']);
  expect(await listConfirmedTrips(rider)).toHaveLength(6);
});

test('cancels the trips on those dates that are still free to cancel', async ({
  server,
  rider,
  route,
}) => {
  await bookRoundTrips(server, rider, route);
  server.clock.set(toInstant('07:06'));

  const outcome = await rider.call(addAwayPeriod, { body: MONDAY_AND_TUESDAY });

  expect(outcome).toMatchObject({
    cancelled: Array(3).fill({ status: 'cancelled' }),
    past_cutoff: [{ status: 'confirmed' }],
  });
  expect(await listConfirmedTrips(rider)).toEqual([
    '2027-03-01 08:06',
    '2027-03-03 08:06',
    '2027-03-03 18:00',
  ]);
});

test('keeps a standing reservation off dates that it had not reached yet', async ({
  server,
  rider,
  route,
}) => {
  await reserveTrips(rider, route, { keep_seat: true, start_date: '2027-04-19' });
  await rider.call(addAwayPeriod, { body: { start_date: '2027-04-26', end_date: '2027-04-30' } });

  await renewOn(server, '2027-03-09');

  expect(await listConfirmedTrips(rider)).toEqual(['2027-04-19 08:06', '2027-05-03 08:06']);
});

test('goes by the date on the ticket for a pickup past midnight', async ({ server, rider }) => {
  const route = await createRoute(server, { time: '23:58' });
  await reserveTrips(rider, route, { keep_seat: true, start_date: '2027-04-19' });
  await rider.call(addAwayPeriod, { body: { start_date: '2027-04-27', end_date: '2027-05-03' } });

  await renewOn(server, '2027-03-09');

  expect(await listConfirmedTrips(rider)).toEqual(['2027-04-20 00:04', '2027-05-04 00:04']);
});

test('books only the dates that were never cancelled when the period is removed', async ({
  server,
  rider,
  route,
}) => {
  await reserveTrips(rider, route, { keep_seat: true, start_date: '2027-04-19' });
  await rider.call(addAwayPeriod, { body: { start_date: '2027-04-19', end_date: '2027-04-30' } });
  await renewOn(server, '2027-03-02');
  const [period] = (await rider.call(getCommute)).away_periods;

  await rider.call(removeAwayPeriod, { params: period });

  expect(await listConfirmedTrips(rider)).toEqual(['2027-04-26 08:06']);
});
