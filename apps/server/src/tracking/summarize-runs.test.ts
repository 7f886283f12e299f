import { addDays } from '@shuttle/domain/calendar-date';
import { getAvailability } from '@shuttle/domain/contract/routes';
import { getTracking, sendPositions } from '@shuttle/domain/contract/tracking';
import { expect } from 'vitest';
import { bookTrip, createRunControls, getPointAtKm } from '@shuttle/dev/testing/rides';
import { createRoute, getRunId, STOPS } from '@shuttle/dev/testing/routes';
import { test as serverTest } from '@shuttle/dev/testing/server-test';
import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';
import { sql } from '../database/database';

const TIMETABLED_MINUTES = STOPS[3].offset_min;
const SLOW_MINUTES = 50;

const test = serverTest.extend({
  route: async ({ server, driver }, provide) =>
    provide(await createRoute(server, { driverId: driver.id, weekdays: [1, 2, 3, 4, 5, 6, 7] })),
});

async function startRun({ server, driver, route }, date) {
  const id = await getRunId(server, route, date);
  const controls = createRunControls(server, driver, id);
  server.clock.set(toInstant('08:00', date));
  await controls.startRun();
  return { ...controls, id };
}

/** Drives one run a day at a constant speed, each taking its entry of `durationsMinutes`. */
async function driveRuns({ server, driver, route }, durationsMinutes) {
  for (const [dayIndex, minutes] of durationsMinutes.entries()) {
    const run = await startRun({ server, driver, route }, addDays(MONDAY, dayIndex));
    const fixes = Array.from({ length: minutes + 1 }, (_, minute) => ({
      ...getPointAtKm((STOPS[3].km_from_start * minute) / minutes),
      recorded_at: new Date(server.clock.now() + minute * 60_000).toISOString(),
    }));
    server.clock.advance({ minutes });
    await driver.call(sendPositions, { params: { id: run.id }, body: { fixes } });
    await run.finishRun();
    await server.jobs.run('summarize_runs');
  }
}

/** The minutes to the last stop that a rider is shown as the van sets off on `date`. */
async function getInitialEtaMinutes({ server, rider, driver, route }, date) {
  await bookTrip(rider, route, { start_date: date });
  const run = await startRun({ server, driver, route }, date);
  await run.sendFix(getPointAtKm(0));
  const tracking = await rider.call(getTracking, { params: { id: run.id } });
  return Math.round(tracking.dropoff_eta_seconds / 60);
}

function enableLearnedEstimator(server) {
  return server.runAsOperator(`update route set eta_estimator = 'learned'`);
}

async function getPunctuality(rider, route) {
  return (await rider.call(getAvailability, { params: { id: route.scheduleId } })).punctuality;
}

test('uses the formula by default, whatever earlier runs took', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await driveRuns({ server, driver, route }, Array(3).fill(SLOW_MINUTES));

  expect(await getInitialEtaMinutes({ server, rider, driver, route }, '2027-03-04')).toBe(27);
});

test('follows the timetable while the learned estimator has no runs', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await enableLearnedEstimator(server);

  expect(await getInitialEtaMinutes({ server, rider, driver, route }, MONDAY)).toBe(
    TIMETABLED_MINUTES,
  );
});

test('estimates from earlier runs once the learned estimator is on', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await driveRuns({ server, driver, route }, Array(3).fill(SLOW_MINUTES));

  await enableLearnedEstimator(server);

  const etaMinutes = await getInitialEtaMinutes({ server, rider, driver, route }, '2027-03-04');
  expect(Math.abs(etaMinutes - SLOW_MINUTES)).toBeLessThanOrEqual(2);
});

test("shows the operator both estimators' error", async ({ server, driver, route }) => {
  await driveRuns({ server, driver, route }, [SLOW_MINUTES, SLOW_MINUTES]);

  const [accuracy] = await server.runAsOperator('select * from ops.eta_accuracy');

  // At a constant speed the formula is nearly exact, while the timetable is 15 minutes short.
  expect(accuracy).toMatchObject({ runs_measured: 2, more_accurate: 'formula' });
  expect(accuracy.formula_error_seconds).toBeLessThan(15);
  expect(accuracy.learned_error_seconds).toBeGreaterThan(60);
});

test.for([
  { days: 29, expected: { position_count: 36, tracking_count: 1 } },
  { days: 31, expected: { position_count: 0, tracking_count: 0 } },
])(
  'keeps positions for 30 days: checked on day $days',
  async ({ days, expected }, { server, driver, route }) => {
    await driveRuns({ server, driver, route }, [TIMETABLED_MINUTES]);
    server.clock.advance({ days });

    await server.jobs.run('delete_expired_rows');

    const counts = await server.db.queryOne(sql`
    select
      (select count(*) from vehicle_position) as position_count,
      (select count(*) from run_tracking) as tracking_count`);
    expect(counts).toEqual(expected);
  },
);

test('keeps what was learned after the positions are deleted', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await driveRuns({ server, driver, route }, Array(3).fill(SLOW_MINUTES));
  await enableLearnedEstimator(server);
  server.clock.advance({ days: 31 });

  await server.jobs.run('delete_expired_rows');

  const etaMinutes = await getInitialEtaMinutes({ server, rider, driver, route }, '2027-04-05');
  expect(Math.abs(etaMinutes - SLOW_MINUTES)).toBeLessThanOrEqual(2);
});

test('learns nothing from a cancelled run', async ({ server, driver, route }) => {
  const run = await startRun({ server, driver, route }, MONDAY);
  for (const km of [0, 1, 2, 3]) {
    await run.sendFix(getPointAtKm(km));
    server.clock.advance({ minutes: 1 });
  }
  await server.runAsOperator(`update run set status = 'cancelled' where id = $1`, [run.id]);

  await server.jobs.run('summarize_runs');

  const learnedRows = await server.db.query(sql`
    select run_id from run_summary union all select run_id from stop_arrival`);
  expect(learnedRows).toEqual([]);
});

test('reports no punctuality before ten finished runs', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await driveRuns({ server, driver, route }, Array(9).fill(TIMETABLED_MINUTES));

  expect(await getPunctuality(rider, route)).toEqual([]);
});

test('counts for each stop the runs that were at most five minutes late', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await driveRuns({ server, driver, route }, [41, 41, 40, ...Array(7).fill(TIMETABLED_MINUTES)]);

  const punctuality = await getPunctuality(rider, route);

  expect(punctuality).toContainEqual({
    stop_id: route.stops[1].id,
    on_time_count: 10,
    run_count: 10,
  });
  expect(punctuality).toContainEqual({
    stop_id: route.stops[3].id,
    on_time_count: 8,
    run_count: 10,
  });
});

test('counts only the last 20 runs towards punctuality', async ({
  server,
  rider,
  driver,
  route,
}) => {
  await driveRuns({ server, driver, route }, [
    ...Array(3).fill(SLOW_MINUTES),
    ...Array(18).fill(TIMETABLED_MINUTES),
  ]);

  expect(await getPunctuality(rider, route)).toContainEqual({
    stop_id: route.stops[3].id,
    on_time_count: 18,
    run_count: 20,
  });
});
