import { cancelTrip } from '@shuttle/domain/contract/bookings';
import { getManifest, listRuns } from '@shuttle/domain/contract/runs';
import { expect } from 'vitest';
import { createDriver, getNotices } from '@shuttle/dev/testing/people';
import {
  bookTrip,
  createRunControls,
  fillSeats,
  getPointAtKm,
  reloadTrip,
} from '@shuttle/dev/testing/rides';
import { getRunId } from '@shuttle/dev/testing/routes';
import { test as serverTest } from '@shuttle/dev/testing/server-test';
import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';

const test = serverTest.extend({
  trip: async ({ rider, route }, provide) => provide(await bookTrip(rider, route)),
  controls: async ({ server, driver, route }, provide) =>
    provide(createRunControls(server, driver, await getRunId(server, route))),
});

async function startOnTime(server, controls) {
  server.clock.set(toInstant('08:00'));
  await controls.startRun();
}

async function runFinishJobAt(server, time) {
  server.clock.set(toInstant(time));
  await server.jobs.run('finish_run');
}

async function listProblems(server, id) {
  const rows = await server.runAsOperator('select problem from ops.attention where id = $1', [id]);
  return rows.map((row) => row.problem);
}

test.for([
  ['06:59:59', 'too_early'],
  ['07:00:00', 'applied'],
])(
  'answers a start of the 08:00 run at %s with %s',
  async ([time, outcome], { server, controls }) => {
    server.clock.set(toInstant(time));

    expect((await controls.startRun()).results).toMatchObject([{ outcome }]);
  },
);

test('applies a queued batch in order and charges once', async ({ server, trip, controls }) => {
  server.clock.set(toInstant('08:40'));
  const actions = [
    { type: 'start' },
    { type: 'mark', booking_id: trip.id, status: 'no_show' },
    { type: 'mark', booking_id: trip.id, status: 'boarded' },
    { type: 'finish' },
  ].map((action) => ({ ...controls.createStamp(), ...action }));

  await controls.sendActions(...actions);
  await controls.sendActions(...actions);
  await server.jobs.run('collect_charges');

  expect(server.processor.debits).toHaveLength(1);
});

test('ignores a delayed copy of an earlier mark', async ({ server, trip, controls }) => {
  await startOnTime(server, controls);
  const noShow = {
    ...controls.createStamp(),
    type: 'mark',
    booking_id: trip.id,
    status: 'no_show',
  };
  await controls.sendActions(noShow);
  await controls.markRider(trip, 'boarded');

  const { manifest } = await controls.sendActions(noShow);

  expect(manifest.passengers).toMatchObject([{ status: 'boarded' }]);
});

test('refuses to board a cancelled booking', async ({ server, rider, trip, controls }) => {
  await rider.call(cancelTrip, { params: trip });
  await startOnTime(server, controls);

  expect((await controls.markRider(trip, 'boarded')).results).toMatchObject([
    { outcome: 'booking_cancelled' },
  ]);
});

test('keeps a run cancelled and uncharged when a queued finish arrives', async ({
  server,
  driver,
  route,
  controls,
}) => {
  const passengers = await fillSeats(server, route, 10);
  await startOnTime(server, controls);
  for (const { trip } of passengers) await controls.markRider(trip, 'boarded');
  await server.runAsOperator(`update run set status = 'cancelled' where date = $1`, [MONDAY]);

  const response = await controls.finishRun();

  expect(response).toMatchObject({
    results: [{ outcome: 'run_cancelled' }],
    manifest: { status: 'cancelled', passengers: [] },
  });
  expect(await server.runAsOperator('select from charge')).toEqual([]);
  expect(await getNotices(driver, 'run_cancelled')).toHaveLength(1);
});

test('takes the passenger list from a replaced driver', async ({
  server,
  driver,
  trip,
  controls,
}) => {
  await startOnTime(server, controls);
  const replacement = await createDriver(server);

  await server.runAsOperator('update run set driver_id = $1 where id = $2', [
    replacement.id,
    trip.run_id,
  ]);

  await expect(driver.call(getManifest, { params: { id: trip.run_id } })).rejects.toMatchObject({
    status: 404,
  });
});

test("keeps a replaced driver's queued mark for the operator", async ({
  server,
  trip,
  controls,
}) => {
  await startOnTime(server, controls);
  await server.runAsOperator('update run set driver_id = null where id = $1', [trip.run_id]);

  const response = await controls.markRider(trip, 'boarded');

  expect(response).toMatchObject({ results: [{ outcome: 'sent_to_operator' }], manifest: null });
});

test('keeps the marks of a driver who was replaced before their offline start arrived', async ({
  server,
  trip,
  controls,
}) => {
  server.clock.set(toInstant('08:10'));
  await server.runAsOperator('update run set driver_id = null where id = $1', [trip.run_id]);

  await controls.startRun();
  await controls.markRider(trip, 'boarded');

  expect(await listProblems(server, trip.id)).toEqual(['late boarding mark']);
});

test("lists yesterday's unfinished run before today's", async ({ server, driver, controls }) => {
  await startOnTime(server, controls);

  server.clock.set(toInstant('05:00', '2027-03-02'));

  expect(await driver.call(listRuns)).toMatchObject([
    { date: MONDAY, status: 'in_progress' },
    { date: '2027-03-02', status: 'scheduled', depart_time: '08:00' },
  ]);
});

test('finishes a silent run three hours after its timetabled end', async ({
  server,
  rider,
  trip,
  controls,
}) => {
  await startOnTime(server, controls);
  await controls.markRider(trip, 'boarded');

  await runFinishJobAt(server, '11:34');
  expect((await reloadTrip(rider, trip)).status).toBe('boarded');
  await runFinishJobAt(server, '11:35');

  expect((await reloadTrip(rider, trip)).status).toBe('completed');
  expect(await listProblems(server, trip.run_id)).toEqual(['finished by the job']);
});

test('leaves an overdue run open while it has a fix from the last hour', async ({
  server,
  rider,
  trip,
  controls,
}) => {
  await startOnTime(server, controls);
  server.clock.set(toInstant('11:00'));
  await controls.sendFix(getPointAtKm(1));

  await runFinishJobAt(server, '11:59');

  expect((await reloadTrip(rider, trip)).run_status).toBe('in_progress');
});

test('cancels a run that never started', async ({ server, trip }) => {
  await runFinishJobAt(server, '11:35');

  expect(await listProblems(server, trip.run_id)).toEqual(['cancelled by the job']);
});

test('keeps a mark that arrives after the job closed the run', async ({
  server,
  trip,
  controls,
}) => {
  await runFinishJobAt(server, '11:35');

  await controls.startRun();
  await controls.markRider(trip, 'boarded');

  expect(await listProblems(server, trip.id)).toEqual(['late boarding mark']);
});

test('keeps runs 12 weeks ahead', async ({ server, route }) => {
  server.clock.advance({ days: 7 });

  await server.jobs.run('generate_runs');

  const latest = await server.runAsOperator('select max(date) from run where route_id = $1', [
    route.id,
  ]);
  expect(latest).toEqual([{ max: '2027-05-31' }]);
});
