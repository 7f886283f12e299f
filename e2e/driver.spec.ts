import { writeFile } from 'node:fs/promises';
import { chromium, expect } from '@playwright/test';
import { bookTrip, createRunControls, fillSeats, reloadTrip } from '@shuttle/dev/testing/rides';
import { toInstant } from '@shuttle/dev/testing/test-server';
import { signOut } from '@shuttle/domain/contract/accounts';
import { NETWORK_ERROR, test as browserTest } from './support/browser-test';
import { getLaunchOptions } from './support/chromium';
import {
  expectText,
  finishRun,
  getButton,
  getText,
  getTimetableRows,
  goOffline,
  locateAt,
  openFirstTicket,
  signIn,
  startFirstRun,
  tapButton,
} from './support/user-actions';

const test = browserTest.extend({
  trip: async ({ server, rider, route }, provide) => {
    const trip = await bookTrip(rider, route, { pickupIndex: 0 });
    server.clock.set(toInstant('07:55'));
    await provide(trip);
  },
  /** The driver's Run Console, with the run started on the server. */
  runPage: async ({ rider, driver, route, trip, openApp }, provide) => {
    const page = await openApp(driver, locateAt(route.stops[0]));
    await startFirstRun(page);
    await expect.poll(() => reloadTrip(rider, trip)).toMatchObject({ run_status: 'in_progress' });
    await provide(page);
  },
});

test.use({ serviceWorkers: 'allow' });

test("scans a rider's rendered ticket through the camera", async ({
  rider,
  driver,
  route,
  trip,
  openApp,
}, testInfo) => {
  const riderPage = await openApp(rider);
  await openFirstTicket(riderPage);
  const videoFile = testInfo.outputPath('ticket.mjpeg');
  await writeFile(
    videoFile,
    await riderPage.screenshot({ type: 'jpeg', clip: { x: 0, y: 40, width: 384, height: 384 } }),
  );
  const browser = await chromium.launch(
    getLaunchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoFile}`,
    ]),
  );
  const page = await openApp(driver, {
    ...locateAt(route.stops[0]),
    permissions: ['geolocation', 'camera'],
    browser,
  });
  await startFirstRun(page);

  await tapButton(page, 'Scan tickets');

  await expect(page.getByRole('alert')).toContainText('Ana Souza');
  await expect.poll(() => reloadTrip(rider, trip)).toMatchObject({ status: 'boarded' });
  await browser.close();
});

test('replays a whole offline run in order after a restart', async ({
  server,
  driver,
  route,
  trip,
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);
  const page = await openApp(driver, locateAt(route.stops[0]));
  await getTimetableRows(page).first().click();
  await expectText(page, 'Ana Souza');
  await goOffline(page);

  for (const name of ['Start run', 'No-show Ana Souza', 'Undo Ana Souza', 'Board Ana Souza'])
    await tapButton(page, name);
  await finishRun(page);
  await page.reload();
  await expectText(page, 'Not sent yet: Start, 3 marks, Finish');
  await page.context().setOffline(false);

  await expect.poll(() => server.processor.debits).toMatchObject([{ amount: trip.price_cents }]);
  await expect(getText(page, 'Not sent yet')).toBeHidden();
});

test('waits with signing out until nothing is unsent', async ({
  runPage: page,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);
  await goOffline(page);
  await tapButton(page, 'Board Ana Souza');
  for (const name of ['Back', 'Profile', 'Sign out']) await tapButton(page, name);
  const confirmButton = getButton(page.getByRole('dialog'), 'Sign out');
  await expect(confirmButton).toBeDisabled();

  await page.context().setOffline(false);

  await expect(confirmButton).toBeEnabled();
});

test('keeps unsent marks through an expired sign-in', async ({
  server,
  rider,
  driver,
  trip,
  runPage: page,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);
  await goOffline(page);
  await tapButton(page, 'Board Ana Souza');
  await driver.call(signOut, { body: { everywhere: true } });
  await page.context().setOffline(false);

  await signIn(page, server, driver.email);

  await expect.poll(() => reloadTrip(rider, trip)).toMatchObject({ status: 'boarded' });
});

test('tells the driver that a queued Finish met a cancelled run', async ({
  server,
  trip,
  runPage: page,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);
  await goOffline(page);
  await finishRun(page);
  await server.runAsOperator(`update run set status = 'cancelled' where id = $1`, [trip.run_id]);

  await page.context().setOffline(false);

  await expectText(page, 'The operator cancelled this run');
});

test('blocks Start run while location is denied', async ({ rider, driver, trip, openApp }) => {
  const page = await openApp(driver, { permissions: [] });
  await getTimetableRows(page).first().click();

  await tapButton(page, 'Start run');

  await expectText(page, 'A run needs your location');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  expect((await reloadTrip(rider, trip)).run_status).toBe('scheduled');
});

test('tells an early driver to wait', async ({ runPage: page }) => {
  await expectText(page.getByRole('region', { name: 'Next stop' }), 'Wait until 08:00');
});

test('undoes leaving a stop', async ({ runPage: page }) => {
  const nextStop = page.getByRole('region', { name: 'Next stop' });
  await tapButton(page, 'Leave stop');
  await expect(nextStop).toContainText('Praça São João');

  await tapButton(page, 'Previous stop');

  await expect(nextStop).toContainText('Jardim Botânico');
});

test('lists unmarked riders before finishing', async ({ runPage: page }) => {
  await tapButton(page, 'Finish run');

  await expect(page.getByRole('dialog')).toContainText('counted as no-show: Ana Souza');
});

test('warns when fixes are not getting through', async ({
  server,
  rider,
  driver,
  route,
  trip,
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);
  const page = await openApp(driver, { ...locateAt(route.stops[0]), serviceWorkers: 'block' });
  await page.route('**/positions', (request) => request.abort());
  await startFirstRun(page);
  await expect.poll(() => reloadTrip(rider, trip)).toMatchObject({ run_status: 'in_progress' });

  server.clock.advance({ minutes: 1 });
  await page.reload();

  await expectText(page, "Riders can't see your van");
});

test('erases the passenger list of a replaced driver', async ({
  server,
  trip,
  runPage: page,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);

  await server.runAsOperator('update run set driver_id = null where id = $1', [trip.run_id]);

  await expectText(page, 'This run is no longer yours');
  expect(JSON.stringify(await page.context().storageState())).not.toContain('Ana Souza');
});

test('resumes a run on another phone at the stop that it had reached', async ({
  server,
  driver,
  route,
  openApp,
}) => {
  const [{ trip }] = await fillSeats(server, route, 1, { pickupIndex: 2 });
  const controls = createRunControls(server, driver, trip.run_id);
  server.clock.set(trip.pickup_at);
  await controls.startRun();
  await controls.markRider(trip, 'boarded');

  const page = await openApp(driver, locateAt(route.stops[2]));
  await getTimetableRows(page).first().click();

  await expect(page.getByRole('region', { name: 'Next stop' })).toContainText('Riverside Market');
  await expect
    .poll(() => server.runAsOperator('select distinct run_id from vehicle_position'))
    .toEqual([{ run_id: trip.run_id }]);
});
