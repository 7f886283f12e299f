import {
  bookTrip,
  createRunControls,
  driveTrip,
  fillSeats,
  getPointAtKm,
  reserveTrips,
} from '@shuttle/dev/testing/rides';
import { addDeparture } from '@shuttle/dev/testing/routes';
import { toInstant } from '@shuttle/dev/testing/test-server';
import { auditScreen } from './support/audit-screen';
import { test } from './support/browser-test';
import {
  choosePlace,
  enterName,
  getTimetableRows,
  locateAt,
  openTab,
  tapButton,
  tapDialogButton,
} from './support/user-actions';

const TUESDAY = '2027-03-02';

const DISPLAYS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'narrow with 200% text': {
    viewport: { width: 320, height: 640 },
    prepare: (page) =>
      page.addInitScript(() =>
        addEventListener(
          'DOMContentLoaded',
          () => (document.documentElement.style.fontSize = '200%'),
        ),
      ),
  },
};

/** Taps the buttons in order, then audits the screen once it shows `expectedText`. */
async function auditAfter(page, buttonNames, expectedText) {
  for (const name of buttonNames) await tapButton(page, name);
  await auditScreen(page, expectedText);
}

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  test.describe(displayName, () => {
    test('sign-up screens', async ({ server, openApp }) => {
      const page = await openApp(undefined, display);
      await auditAfter(page, ['Email me a code'], 'Enter an email address');
      await page.getByRole('textbox').fill('bia@example.com');
      await auditAfter(page, ['Email me a code'], 'We sent a');
      await page.getByRole('textbox').fill(server.mailCatcher.getLatestCode('bia@example.com'));
      await auditAfter(page, ['Sign in'], 'your name');
      await enterName(page, 'Bia Lima');
      await auditScreen(page, 'No card yet');
      await auditAfter(page, ['Skip for now'], 'No trips yet');
    });

    test('search screens', async ({ server, rider, route, openApp }) => {
      await addDeparture(server, route, { time: '08:30' });
      const page = await openApp(rider, display);
      await auditAfter(page, ['Find a route', /^From:/], 'Riverside Market');
      await auditAfter(page, ['Pick on the map'], 'Test map data');
      await tapDialogButton(page, 'Close');
      await choosePlace(page, 'From', 'joao');
      await choosePlace(page, 'To', 'tech');
      await auditScreen(page, '29 min');
      await auditAfter(page, ['Pickup at 08:06'], 'Test map data');
      await auditAfter(page, ['Back', 'Swap origin and destination'], 'No van goes');
      await auditAfter(page, ['Request this route'], 'None yet');
      await auditAfter(page, ['Send request'], 'Withdraw');
    });

    test('trip screens', async ({ server, rider, driver, route, openApp }) => {
      await addDeparture(server, route, { time: '08:30' });
      await driveTrip(server, driver, await bookTrip(rider, route));
      const { trips } = await reserveTrips(rider, route, { start_date: TUESDAY, keep_seat: true });
      const controls = createRunControls(server, driver, trips[0].run_id);
      server.clock.set(toInstant('08:00', TUESDAY));
      await controls.startRun();
      await controls.sendFix(getPointAtKm(0));

      const page = await openApp(rider, display);
      await auditScreen(page, 'Your van arrives in');
      await auditAfter(page, ['Track'], 'Test map data');
      await auditAfter(page, ['Show ticket'], 'Free cancellation closed');
      await auditAfter(page, ['Back', /^Inbox/], 'unread');
      await auditAfter(page, ['Back', /^08:06/, 'Cancel'], 'There is no charge');
      await auditAfter(page, ['Go back', 'Take another van'], 'seats left');
      for (const name of ['Back', 'Back']) await tapButton(page, name);
      await openTab(page, 'My Trips');
      await auditScreen(page, 'Tue 16 Mar');
      await auditAfter(page, ['My commute'], 'Booking 8 weeks ahead');
      await auditAfter(page, ['Back', "I'm away"], 'Will be cancelled');
      await tapButton(page, 'Back');
      await openTab(page, 'Receipts');
      await auditScreen(page, 'Paid');
      await openTab(page, 'Profile');
      await auditScreen(page, 'Delete account');
    });

    test('driver screens', async ({ server, driver, route, openApp }) => {
      await fillSeats(server, route, 2, { pickupIndex: 0 });
      await server.runAsOperator(
        `update profile set name = 'Maria Aparecida de Albuquerque Vasconcelos' where name = 'Rider 2'`,
      );
      server.clock.set(toInstant('07:55'));

      const page = await openApp(driver, { ...display, ...locateAt(route.stops[0]) });
      await auditScreen(page, '2 passengers');
      await getTimetableRows(page).first().click();
      await auditScreen(page, 'Rider 1');
      await auditAfter(page, ['Start run', 'Board Rider 1'], 'Wait until');
      await auditAfter(page, ['Scan tickets'], 'The camera is not available');
      await auditAfter(page, ['Done', 'Finish run'], 'counted as no-show');
    });
  });
}
