import { signOut } from '@shuttle/domain/contract/accounts';
import { SOCKET_CLOSE_CODES } from '@shuttle/domain/contract/live';
import { getManifest } from '@shuttle/domain/contract/runs';
import { getTracking } from '@shuttle/domain/contract/tracking';
import { expect } from 'vitest';
import { createDriver } from '@shuttle/dev/testing/people';
import { bookTrip, createRunControls, getPointAtKm } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/server-test';
import { openAuthenticatedSocket } from '@shuttle/dev/testing/socket-client';
import { toInstant } from '@shuttle/dev/testing/test-server';

/** Starts a run on which `rider` has a seat, and opens a socket on it for `watcher`. */
async function startWatchedRun({ server, rider, driver, route }, watcher = rider) {
  const { run_id } = await bookTrip(rider, route);
  const controls = createRunControls(server, driver, run_id);
  server.clock.set(toInstant('08:00'));
  await controls.startRun();
  const socket = await openAuthenticatedSocket(server, watcher);
  socket.sendMessage({ type: 'watch', run_id });
  await socket.readMessage('tracking');
  return { controls, socket, params: { id: run_id } };
}

function listPositions(socket) {
  return socket.messages.flatMap((message) => message.tracking?.position ?? []);
}

/** Events arrive in commit order, so this one follows every position that was sent before it. */
async function flushEvents(server, socket) {
  await server.runAsOperator('update route set name = name');
  let topic;
  while (topic !== 'routes') ({ topic } = await socket.readMessage('changed'));
}

test('stops showing the van to a revoked sign-in', async ({ server, rider, driver, route }) => {
  const { controls, socket, params } = await startWatchedRun({ server, rider, driver, route });

  await rider.call(signOut, { body: { everywhere: true } });
  await controls.sendFix(getPointAtKm(0));

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthenticated);
  expect(listPositions(socket)).toEqual([]);
  await expect(rider.call(getTracking, { params })).rejects.toMatchObject({ status: 401 });
});

test('takes the van and the passenger list from a replaced driver', async ({
  server,
  rider,
  driver,
  route,
}) => {
  const { socket, params } = await startWatchedRun({ server, rider, driver, route }, driver);
  const newDriver = await createDriver(server);

  await server.runAsOperator('update run set driver_id = $1 where id = $2', [
    newDriver.id,
    params.id,
  ]);
  await createRunControls(server, newDriver, params.id).sendFix(getPointAtKm(0));

  await flushEvents(server, socket);
  expect(listPositions(socket)).toEqual([]);
  await expect(driver.call(getTracking, { params })).rejects.toMatchObject({ status: 404 });
  await expect(driver.call(getManifest, { params })).rejects.toMatchObject({ status: 404 });
});

test.for([
  {
    cause: 'the seat is cancelled',
    edit: `update booking set status = 'cancelled'`,
    code: 'not_found',
  },
  {
    cause: 'tracking is switched off',
    edit: 'update setting set live_tracking_enabled = false',
    code: 'tracking_disabled',
  },
])(
  'stops showing the van once $cause',
  async ({ edit, code }, { server, rider, driver, route }) => {
    const { controls, socket, params } = await startWatchedRun({ server, rider, driver, route });

    await server.runAsOperator(edit);
    await controls.sendFix(getPointAtKm(0));

    expect(await socket.readMessage('error')).toMatchObject({ code });
    await flushEvents(server, socket);
    expect(listPositions(socket)).toEqual([]);
    await expect(rider.call(getTracking, { params })).rejects.toMatchObject({ code });
  },
);

test('shows the van again when tracking is switched back on', async ({
  server,
  rider,
  driver,
  route,
}) => {
  const { controls, socket } = await startWatchedRun({ server, rider, driver, route });
  await server.runAsOperator('update setting set live_tracking_enabled = false');
  await socket.readMessage('error');

  await server.runAsOperator('update setting set live_tracking_enabled = true');
  await controls.sendFix(getPointAtKm(0));

  await flushEvents(server, socket);
  expect(listPositions(socket).at(-1)).toMatchObject(getPointAtKm(0));
});

test('hides the van once its run has finished', async ({ server, rider, driver, route }) => {
  const { controls, socket, params } = await startWatchedRun({ server, rider, driver, route });
  await controls.sendFix(getPointAtKm(0));

  await controls.finishRun();

  await flushEvents(server, socket);
  const expected = { run_status: 'finished', position: null, pickup_eta_seconds: null };
  expect(socket.messages.findLast(({ type }) => type === 'tracking').tracking).toMatchObject(
    expected,
  );
  expect(await rider.call(getTracking, { params })).toMatchObject(expected);
});
