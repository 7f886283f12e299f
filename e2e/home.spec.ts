import { expect } from '@playwright/test';
import { bookTrip, createRunControls, driveTrip, getPointAtKm } from '@shuttle/dev/testing/rides';
import { toInstant } from '@shuttle/dev/testing/test-server';
import { NETWORK_ERROR, test } from './support/browser-test';
import {
  expectScreen,
  expectText,
  getButton,
  getText,
  openTab,
  tapButton,
} from './support/user-actions';

test('shows a trip change on Home until it is read', async ({ server, rider, route, openApp }) => {
  await bookTrip(rider, route);
  const page = await openApp(rider);

  await server.runAsOperator(`update schedule set depart_time = '07:45'`);
  await tapButton(page, 'View: Your trip has changed');

  await expectScreen(page, 'Ticket');
  await expectText(page, '07:51');
  await tapButton(page, 'Back');
  await expectScreen(page, 'Your next van');
  await expect(getText(page, 'Your trip has changed')).toBeHidden();
});

test('opens a trip from the inbox', async ({ rider, route, openApp }) => {
  await bookTrip(rider, route);
  const page = await openApp(rider);

  await tapButton(page, 'Inbox, 1 unread');
  await tapButton(page, /1 trip confirmed/);

  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
});

test('says that changes appear only in the app when notifications are denied', async ({
  rider,
  openApp,
}) => {
  const page = await openApp(rider, { permissions: [] });

  await openTab(page, 'Profile');

  await expectText(page, 'Changes appear only in the app.');
});

test('hides tracking when the operator switches it off', async ({
  server,
  rider,
  route,
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);
  const trip = await bookTrip(rider, route);
  server.clock.set(trip.tracking_opens_at);
  const page = await openApp(rider);
  await expect(getButton(page, 'Track')).toBeVisible();

  await server.runAsOperator('update setting set live_tracking_enabled = false');

  await expect(getButton(page, 'Track')).toBeHidden();
});

test('shows "Departed" once the van has passed the pickup', async ({
  server,
  rider,
  driver,
  route,
  openApp,
}) => {
  const trip = await bookTrip(rider, route);
  const controls = createRunControls(server, driver, trip.run_id);
  server.clock.set(toInstant('08:00'));
  await controls.startRun();
  const page = await openApp(rider);

  for (const km of [0, 1, 2, 3, 4]) {
    server.clock.advance({ minutes: 2 });
    await controls.sendFix(getPointAtKm(km));
  }

  await expectText(page.getByRole('region', { name: 'Next trip' }), 'Departed');
});

test('labels the savings of completed trips as estimates', async ({
  server,
  rider,
  driver,
  route,
  openApp,
}) => {
  await driveTrip(server, driver, await bookTrip(rider, route));

  const page = await openApp(rider);

  await expect(page.getByRole('main')).toContainText(/8\.9 km.*R\$1\.10.*0\.\d kg.*estimates/);
});
