import { expect } from 'vitest';
import { bookTrip, createRunControls, driveTrip, fillSeats } from '@shuttle/dev/testing/rides';
import { addDeparture, getRunId, STOPS } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { toInstant } from '@shuttle/dev/testing/test-server';
import { sql } from '../database/database';

async function listProblems(server, id) {
  const rows = await server.runAsOperator('select problem from ops.attention where id = $1', [id]);
  return rows.map((row) => row.problem);
}

test("shows today's runs with their delay and last fix", async ({
  server,
  rider,
  driver,
  route,
}) => {
  await addDeparture(server, route, { time: '23:30' });
  const controls = createRunControls(server, driver, (await bookTrip(rider, route)).run_id);
  server.clock.set(toInstant('08:12'));
  await controls.startRun();
  await controls.sendFix(STOPS[0]);
  await server.db.query(sql`update run_tracking set delay_seconds = 15 * 60`);

  expect(await server.runAsOperator('select * from ops.today_board')).toMatchObject([
    { departs: '08:00', driver: driver.name, riders: 1, delay_minutes: 15, last_fix: '08:12:00' },
    { departs: '23:30', driver: null, riders: 0, delay_minutes: 0, last_fix: null },
  ]);
});

test('lists the runs of the next three days that lost their driver', async ({ server, route }) => {
  await server.runAsOperator(
    'delete from profile where id = (select driver_id from schedule where id = $1)',
    [route.scheduleId],
  );

  const rows = await server.runAsOperator(
    `select subject from ops.attention where problem = 'no driver'`,
  );

  expect(rows.map((row) => row.subject)).toEqual(
    ['2027-03-01', '2027-03-02', '2027-03-03'].map((date) => `${date} 08:00 North Line`),
  );
});

test('lists a run as late to start after five minutes', async ({ server, route }) => {
  const runId = await getRunId(server, route);

  server.clock.set(toInstant('08:04:59'));
  expect(await listProblems(server, runId)).toEqual([]);
  server.clock.set(toInstant('08:05'));
  expect(await listProblems(server, runId)).toEqual(['late to start']);
});

test('lists a van as silent until its next fix', async ({ server, driver, route }) => {
  const runId = await getRunId(server, route);
  const controls = createRunControls(server, driver, runId);
  server.clock.set(toInstant('08:00'));
  await controls.startRun();

  server.clock.advance({ minutes: 3 });
  expect(await listProblems(server, runId)).toEqual(['silent van']);
  await controls.sendFix(STOPS[0]);
  expect(await listProblems(server, runId)).toEqual([]);
});

test('lists a driver whom a plain edit put on two runs at once', async ({
  server,
  driver,
  route,
}) => {
  await addDeparture(server, route, { time: '09:00', driverId: driver.id });

  await server.runAsOperator(
    `update schedule set depart_time = '08:20' where depart_time = '09:00'`,
  );

  expect(await listProblems(server, await getRunId(server, route))).toEqual([
    'double-booked driver',
  ]);
});

test('lists a job that has not succeeded for 15 minutes', async ({ server }) => {
  await server.db.query(sql`
    insert into job_status values ('send_pushes', ${toInstant('04:44')}), ('finish_run', ${toInstant('04:46')})`);

  expect(await server.runAsOperator('select problem, subject from ops.attention')).toEqual([
    { problem: 'stalled job', subject: 'send_pushes last ran at 2027-03-01 04:44' },
  ]);
});

test('reports occupancy, no-shows and punctuality by departure', async ({
  server,
  driver,
  route,
}) => {
  const [{ trip }] = await fillSeats(server, route, 4);
  await driveTrip(server, driver, trip);
  await server.db.query(sql`
    insert into stop_arrival select ${trip.run_id}, id, seq * 120 from stop`);

  expect(await server.runAsOperator('select * from ops.schedule_performance')).toMatchObject([
    {
      runs: 1,
      occupancy_percent: 20,
      no_show_percent: 75,
      on_time_percent: 50,
      average_delay_minutes: 5,
    },
  ]);
});

test("weighs each estimator's error by the estimates of each run", async ({ server, route }) => {
  await server.db.query(sql`
    insert into run_summary
    select id, route_id, departs_at, '{}', sample_count, formula_error, learned_error
    from run
    join (values (date '2027-03-01', 10, 3000, 1000), ('2027-03-02', 30, 3000, 600))
      as measured (date, sample_count, formula_error, learned_error) using (date)`);

  expect(await server.runAsOperator('select * from ops.eta_accuracy')).toMatchObject([
    {
      route_id: route.id,
      in_use: 'formula',
      runs_measured: 2,
      formula_error_seconds: 150,
      learned_error_seconds: 40,
      more_accurate: 'learned',
    },
  ]);
});
