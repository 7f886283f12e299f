import { randomUUID } from 'node:crypto';
import { listUpcomingTrips, reserveSeats } from '@shuttle/domain/contract/bookings';
import { listRuns } from '@shuttle/domain/contract/runs';
import { getTracking } from '@shuttle/domain/contract/tracking';
import { sql } from '@shuttle/server/database/database';
import { addDays, getWeekday } from '@shuttle/domain/calendar-date';
import { beforeAll, expect, test } from 'vitest';
import { signInByEmail } from '../testing/http-client';
import { createRider, getNotices } from '../testing/people';
import { createRunControls, reloadTrip } from '../testing/rides';
import { MONDAY, startTestServer, toInstant } from '../testing/test-server';
import { selectDate } from './bookings';
import { DEMO_DRIVER, DEMO_RIDER } from './people';
import { seedDemo } from './seed-demo';
import { startSimulation } from './simulation';
import { listProblems, searchDemoCommute } from './test-helpers';

// The tests share one seed, so the clock only moves forward.
let date = addDays(MONDAY, -3);
let server, rider, driver;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeAll(async () => {
  server.clock.set(toInstant('22:00', date));
  await seedDemo(server);
  rider = await signInByEmail(server, DEMO_RIDER.email);
  driver = await signInByEmail(server, DEMO_DRIVER.email);
});

/** Starts the simulation at the next occurrence of `time`, on `weekday` if given. */
function startSimulationAt(time, weekday?) {
  const isMatch = () =>
    toInstant(time, date) > server.clock.getInstant() && (!weekday || getWeekday(date) === weekday);
  while (!isMatch()) date = addDays(date, 1);
  server.clock.set(toInstant(time, date));
  return startSimulation(server);
}

async function advanceBy(simulation, duration) {
  server.clock.advance(duration);
  await simulation.advance();
}

async function findStartableRun() {
  const runs = await driver.call(listRuns);
  return runs.findLast(
    (run) => run.status === 'scheduled' && Date.parse(run.start_opens_at) <= server.clock.now(),
  );
}

async function bookRun(newRider, run, runDate = run.date) {
  const journey = await searchDemoCommute(newRider);
  const { schedule_id } = await server.db.queryOne(
    sql`select schedule_id from run where id = ${run.id}`,
  );
  const { trips } = await newRider.call(reserveSeats, {
    body: {
      ...journey,
      ...selectDate(runDate),
      id: randomUUID(),
      schedule_id,
      expected_price_cents: journey.price_cents,
    },
  });
  await server.jobs.run('confirm_booking');
  return reloadTrip(newRider, trips[0]);
}

async function trackNextTrip() {
  const [trip] = await rider.call(listUpcomingTrips);
  return { trip, ...(await rider.call(getTracking, { params: { id: trip.run_id } })) };
}

async function countSchedules() {
  return (await server.db.queryOne(sql`select count(*) from schedule`)).count;
}

test.for([
  { day: 'Saturday', weekday: 6, time: '03:00' },
  { day: 'Sunday', weekday: 7, time: '23:50' },
  { day: 'Monday', weekday: 1, time: '00:05' },
])(
  'on $day at $time a new rider can book a run that the demo driver can start',
  async ({ weekday, time }) => {
    await startSimulationAt(time, weekday);
    const run = await findStartableRun();
    await bookRun(await createRider(server), run);
    const controls = createRunControls(server, driver, run.id);

    const { manifest } = await controls.startRun();
    await controls.finishRun();

    expect(manifest).toMatchObject({ status: 'in_progress', passenger_count: 6 });
  },
);

test("the ETA of the demo rider's van falls from the start", async () => {
  const simulation = await startSimulationAt('02:00');
  const first = await trackNextTrip();
  await advanceBy(simulation, { seconds: 30 });
  const second = await trackNextTrip();
  await advanceBy(simulation, { minutes: 3 });
  const third = await trackNextTrip();

  expect(second.pickup_eta_seconds).toBeLessThan(first.pickup_eta_seconds);
  expect(third.pickup_eta_seconds).toBeLessThan(second.pickup_eta_seconds);
});

test('when the live van finishes, its next run begins', async () => {
  const simulation = await startSimulationAt('03:00');
  const { trip } = await trackNextTrip();

  await advanceBy(simulation, { minutes: 45 });

  expect((await reloadTrip(rider, trip)).status).toBe('completed');
  expect((await trackNextTrip()).pickup_eta_seconds).toBeGreaterThan(0);
});

test('a restart after the pickup has a van approaching again', async () => {
  await startSimulationAt('05:00');
  await startSimulationAt('05:18');

  expect((await trackNextTrip()).pickup_eta_seconds).toBeGreaterThan(0);
});

test('hours of running across midnight leave a startable run and nothing to attend to', async () => {
  const simulation = await startSimulationAt('22:00');

  for (let step = 0; step < 18; step++) {
    await advanceBy(simulation, { minutes: 10 });
    expect(await findStartableRun()).toMatchObject({ passenger_count: 5 });
    expect(await listProblems(server)).toEqual([]);
  }
});

test('moving the extra departure sends the demo driver no notice', async () => {
  const simulation = await startSimulationAt('02:00');

  await advanceBy(simulation, { minutes: 50 });

  expect(await getNotices(driver)).toEqual([]);
});

test('restarts reuse the schedules of earlier days', async () => {
  await startSimulationAt('04:00');
  const expectedCount = await countSchedules();

  await startSimulationAt('04:02');
  await startSimulationAt('03:00');

  expect(await countSchedules()).toBe(expectedCount);
});

test("a rider's later booking on the extra departure keeps its time", async () => {
  const simulation = await startSimulationAt('04:00');
  const newRider = await createRider(server);
  const trip = await bookRun(newRider, await findStartableRun(), addDays(date, 50));

  await advanceBy(simulation, { hours: 2 });

  expect(await reloadTrip(newRider, trip)).toEqual(trip);
});
