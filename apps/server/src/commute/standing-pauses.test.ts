import { listUpcomingTrips } from '@shuttle/domain/contract/bookings';
import { getCommute, joinWaitlist, resumeStanding } from '@shuttle/domain/contract/commute';
import { saveCard } from '@shuttle/domain/contract/payments';
import { expect } from 'vitest';
import { issueTestCard } from '@shuttle/dev/stand-ins/test-cards';
import { getNotices } from '@shuttle/dev/testing/people';
import {
  bookTrip,
  createRunControls,
  driveTrip,
  fillSeats,
  reserveTrips,
} from '@shuttle/dev/testing/rides';
import { addDeparture } from '@shuttle/dev/testing/routes';
import { test as serverTest } from '@shuttle/dev/testing/server-test';

const INITIAL_LAST_DATE = '2027-04-23';

/** `rider` keeps a seat from Monday to Friday at 223 cents, booked until INITIAL_LAST_DATE. */
const test = serverTest.extend({
  standing: [
    async ({ rider, route }, provide) => {
      await reserveTrips(rider, route, { keep_seat: true, weekdays: [1, 2, 3, 4, 5] });
      await provide((await rider.call(getCommute)).standing_reservations[0]);
    },
    { auto: true },
  ],
});

async function renewNextDay(server) {
  server.clock.advance({ days: 1 });
  await server.jobs.run('renew_standing_reservations');
  await server.jobs.run('confirm_booking');
}

async function setRate(server, rate) {
  await server.runAsOperator('update route set rate_cents_per_km = $1', [rate]);
  await server.jobs.run('refresh_prices');
}

async function getLastTrip(rider) {
  return (await rider.call(listUpcomingTrips)).at(-1);
}

async function getPauseReason(rider) {
  return (await rider.call(getCommute)).standing_reservations[0].pause_reason;
}

async function listNoticesAfterConfirmation(rider) {
  return (await getNotices(rider)).filter((notice) => notice.kind !== 'confirmed');
}

async function driveTrips({ server, rider, driver }, marks) {
  const trips = await rider.call(listUpcomingTrips);
  for (const [index, mark] of marks.entries()) await driveTrip(server, driver, trips[index], mark);
}

async function failCharge({ server, rider, driver }) {
  await rider.call(saveCard, { body: issueTestCard('refuse') });
  await driveTrips({ server, rider, driver }, ['boarded']);
  for (let retryCount = 0; retryCount < 2; retryCount++) {
    server.clock.advance({ hours: 6 });
    await server.jobs.run('collect_charges');
  }
}

test('books nothing after a price rise', async ({ server, rider }) => {
  await setRate(server, 30);
  await renewNextDay(server);

  expect(await getLastTrip(rider)).toMatchObject({ date: INITIAL_LAST_DATE, price_cents: 223 });
  expect((await rider.call(getCommute)).standing_reservations).toMatchObject([
    { pause_reason: 'price_rise', price_cents: 267, accepted_price_cents: 223 },
  ]);
});

test('sends one notice when a price rise pauses two departures and a waitlist entry', async ({
  server,
  rider,
  route,
}) => {
  const laterDeparture = await addDeparture(server, route, { time: '09:00', capacity: 1 });
  await fillSeats(server, laterDeparture, 1);
  const refused = await bookTrip(rider, laterDeparture, { keep_seat: true });
  await rider.call(joinWaitlist, { params: refused, body: { expected_price_cents: 223 } });

  await setRate(server, 30);
  await renewNextDay(server);

  const priceNotices = (await getNotices(rider)).filter(({ body }) => body.includes('gone up'));
  expect(priceNotices).toMatchObject([{ body: expect.stringMatching(/new dates.*waitlist/) }]);
});

test('resumes at the new price once the rider accepts it', async ({ server, rider, standing }) => {
  await setRate(server, 30);
  await renewNextDay(server);

  await rider.call(resumeStanding, { params: standing, body: { expected_price_cents: 267 } });

  expect(await getLastTrip(rider)).toMatchObject({
    date: '2027-04-26',
    status: 'confirmed',
    price_cents: 267,
  });
});

test('stays paused if the price rose again before the rider accepted', async ({
  server,
  rider,
  standing,
}) => {
  await setRate(server, 40);

  const resuming = rider.call(resumeStanding, {
    params: standing,
    body: { expected_price_cents: 267 },
  });

  await expect(resuming).rejects.toMatchObject({ code: 'price_changed' });
  expect(await getPauseReason(rider)).toBe('price_rise');
});

test('books at the lower price after a fall, without asking', async ({ server, rider }) => {
  await setRate(server, 20);
  await renewNextDay(server);

  expect(await getLastTrip(rider)).toMatchObject({ date: '2027-04-26', price_cents: 178 });
  expect(await listNoticesAfterConfirmation(rider)).toEqual([]);
});

test('resumes, and says so, when a price rise is undone', async ({ server, rider }) => {
  await setRate(server, 30);

  await setRate(server, 25);
  await renewNextDay(server);

  expect(await getLastTrip(rider)).toMatchObject({ date: '2027-04-26', price_cents: 223 });
  expect(await getNotices(rider, 'standing_resumed')).toHaveLength(1);
});

test('pauses every departure with one notice while booking is blocked', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await reserveTrips(rider, await addDeparture(server, route, { time: '18:00' }), {
    keep_seat: true,
  });
  await failCharge({ server, rider, driver });

  await renewNextDay(server);
  await renewNextDay(server);

  expect(await getPauseReason(rider)).toBe('blocked');
  expect(await getLastTrip(rider)).toMatchObject({ date: INITIAL_LAST_DATE });
  expect(await getNotices(rider, 'standing_paused')).toHaveLength(1);
});

test('catches up once the failed charge is paid', async ({ server, rider, driver }) => {
  await failCharge({ server, rider, driver });
  await renewNextDay(server);

  await rider.call(saveCard, { body: issueTestCard('approve') });
  await renewNextDay(server);

  expect((await rider.call(listUpcomingTrips)).slice(-2)).toMatchObject([
    { date: '2027-04-26' },
    { date: '2027-04-27' },
  ]);
});

test('pauses after three no-shows in a row, until the rider resumes', async ({
  server,
  rider,
  driver,
  standing,
}) => {
  await driveTrips({ server, rider, driver }, ['no_show', 'no_show', 'no_show']);
  await renewNextDay(server);
  expect(await getNotices(rider, 'standing_paused')).toMatchObject([
    { body: expect.stringContaining('three trips') },
  ]);
  expect(await getLastTrip(rider)).toMatchObject({ date: INITIAL_LAST_DATE });

  await rider.call(resumeStanding, { params: standing, body: { expected_price_cents: 223 } });

  expect(await getLastTrip(rider)).toMatchObject({ date: '2027-04-28' });
});

test('does not pause when a trip was taken between the no-shows', async ({
  server,
  rider,
  driver,
}) => {
  await driveTrips({ server, rider, driver }, ['no_show', 'no_show', 'boarded', 'no_show']);

  expect(await getPauseReason(rider)).toBeNull();
});

test('does not count runs that the driver never finished as no-shows', async ({
  server,
  rider,
  driver,
}) => {
  for (const trip of (await rider.call(listUpcomingTrips)).slice(0, 3)) {
    server.clock.set(trip.pickup_at);
    await createRunControls(server, driver, trip.run_id).startRun();
    server.clock.advance({ hours: 4 });
    await server.jobs.run('finish_run');
  }

  expect(await getPauseReason(rider)).toBeNull();
});

test('sends one notice when its departure is ended', async ({ server, rider }) => {
  await server.runAsOperator('update schedule set active = false');
  await renewNextDay(server);

  const notices = await listNoticesAfterConfirmation(rider);
  expect(await getPauseReason(rider)).toBe('not_running');
  expect(notices).toHaveLength(1);
  expect(notices[0].body).toContain('is cancelled');
  expect(notices[0].body).toContain('not booking new dates');
});
