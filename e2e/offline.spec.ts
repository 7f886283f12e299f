import { expect } from '@playwright/test';
import {
  bookTrip,
  createRunControls,
  getPointAtKm,
  reloadTrip,
  reserveTrips,
} from '@shuttle/dev/testing/rides';
import { toInstant } from '@shuttle/dev/testing/test-server';
import { NETWORK_ERROR, test } from './support/browser-test';
import {
  expectScreen,
  expectText,
  getText,
  getTimetableRows,
  goOffline,
  openFirstTicket,
  searchJourney,
  tapButton,
  tapDialogButton,
} from './support/user-actions';

test.use({ serviceWorkers: 'allow' });
test.beforeEach(({ expectedErrors }) => void expectedErrors.push(NETWORK_ERROR));

test('shows every upcoming ticket three days after a failed refresh', async ({
  rider,
  route,
  openApp,
}) => {
  await reserveTrips(rider, route, { weekdays: [1, 4, 5], end_date: '2027-03-05' });
  const page = await openApp(rider);
  await expectText(page, 'Praça São João');
  await goOffline(page);
  await page.reload();
  await expectText(page, 'Showing saved data');

  await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  await page.goto('/trips');

  await expect(getTimetableRows(page)).toHaveText([/Thu 4 Mar/, /Fri 5 Mar/]);
  for (const index of [0, 1]) {
    await getTimetableRows(page).nth(index).click();
    await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
    await tapButton(page, 'Back');
  }
});

test('never sends a cancellation that failed offline', async ({
  server,
  rider,
  route,
  openApp,
}) => {
  const trip = await bookTrip(rider, route);
  const page = await openApp(rider);
  await openFirstTicket(page);
  await goOffline(page);

  await tapButton(page, 'Cancel');
  await tapDialogButton(page, 'Cancel trip');
  await expectText(page, 'No connection. Check your signal and try again.');
  await page.context().setOffline(false);
  await server.runAsOperator(`update run set vehicle_plate = 'NEW1A23' where id = $1`, [
    trip.run_id,
  ]);
  await expectText(page, 'NEW1A23');

  expect((await reloadTrip(rider, trip)).status).toBe('confirmed');
});

test('books once when Reserve is tapped again after a lost reply', async ({
  server,
  rider,
  route,
  openApp,
}) => {
  const page = await openApp(rider, { serviceWorkers: 'block' });
  await searchJourney(page, route.stops[1].name);
  await tapButton(page, 'Pickup at 08:06');
  await page.route('/reservations', (request) => request.fetch().then(() => request.abort()), {
    times: 1,
  });
  await tapButton(page, 'Reserve');
  await expectText(page, 'No connection');

  await tapButton(page, 'Reserve');

  await expectText(page, '10 trips confirmed');
  expect(await server.runAsOperator('select from booking')).toHaveLength(10);
});

test('keeps the typed email when sign-in cannot be reached', async ({ openApp }) => {
  const page = await openApp();
  await goOffline(page);
  await page.getByRole('textbox', { name: 'Email' }).fill('ana@example.com');

  await tapButton(page, 'Email me a code');

  await expectText(page, "Can't reach sign-in, try again");
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('ana@example.com');
});

test('polls for the van every 10 seconds without a socket', async ({
  server,
  rider,
  driver,
  route,
  openApp,
}) => {
  const trip = await bookTrip(rider, route, { pickupIndex: 2 });
  server.clock.set(toInstant('08:00'));
  const page = await openApp(rider, {
    prepare: (newPage) =>
      Promise.all([
        newPage.clock.install(),
        newPage.routeWebSocket('/live', (socket) => socket.close()),
      ]),
  });
  await tapButton(page, 'Track');
  await expectScreen(page, 'Live Tracking');
  await expectText(page, 'Your van has not set off yet');
  const controls = createRunControls(server, driver, trip.run_id);
  await controls.startRun();
  await controls.sendFix(getPointAtKm(0));

  await page.clock.fastForward(10_000);

  await expect(page.getByRole('img', { name: /^1[78] min$/ })).toBeVisible();
  await expect(getText(page, 'Showing saved data')).toBeHidden();
});

test('keeps the typed email when the fonts arrive late', async ({ openApp }) => {
  const heldRequests = [];
  const page = await openApp(undefined, {
    serviceWorkers: 'block',
    prepare: (newPage) => newPage.route('**/*.ttf', (request) => heldRequests.push(request)),
  });
  await page.getByRole('textbox', { name: 'Email' }).fill('ana@example.com');
  await expect.poll(() => heldRequests.length).toBe(3);

  for (const request of heldRequests) await request.continue();
  await page.evaluate(() => document.fonts.ready.then(() => new Promise(requestIdleCallback)));
  await tapButton(page, 'Email me a code');

  await expectText(page, 'We sent a 6-digit code');
});
