import { expect } from '@playwright/test';
import { bookTrip, fillSeats } from '@shuttle/dev/testing/rides';
import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';
import { NETWORK_ERROR, test } from './support/browser-test';
import {
  chooseDays,
  enterName,
  expectScreen,
  expectText,
  getButton,
  getTimetableRows,
  goOffline,
  openFirstTicket,
  searchJourney,
  tapButton,
  tapDialogButton,
} from './support/user-actions';

test.describe('booking', { tag: '@acceptance' }, () => {
  test('1. reserving without a card shows Payment Setup and books nothing', async ({
    server,
    route,
    openApp,
  }) => {
    const page = await openApp({ email: 'bia@example.com' });
    await enterName(page, 'Bia Lima');
    await tapButton(page, 'Skip for now');
    await searchJourney(page, route.stops[1].name);
    await tapButton(page, 'Pickup at 08:06');

    await tapButton(page, 'Reserve');

    await expectScreen(page, 'Payment Setup');
    expect(await server.runAsOperator('select from booking')).toEqual([]);
  });

  test('2. an empty search leads to a pre-filled request, which shows as open', async ({
    server,
    rider,
    openApp,
  }) => {
    await server.runAsOperator(`
      insert into place (address, lat, lng) values ('Rua da Praia, 10', -30.2, -51.1), ('Avenida Sul, 900', -30.3, -51.1)`);
    const page = await openApp(rider);
    await searchJourney(page, 'praia', 'sul 900');
    await expectText(page, 'No van goes that way yet');

    await tapButton(page, 'Request this route');
    await expectScreen(page, 'Route Request');
    await expect(getButton(page, 'From: Rua da Praia, 10')).toBeVisible();
    await expect(getButton(page, 'To: Avenida Sul, 900')).toBeVisible();
    await tapButton(page, 'Send request');

    await expect(page.getByRole('main')).toContainText(
      /Open.*Rua da Praia, 10 to Avenida Sul, 900/,
    );
  });

  test('3. Mon/Wed for two weeks makes four bookings at km times the rate', async ({
    rider,
    route,
    openApp,
  }) => {
    const page = await openApp(rider);
    await searchJourney(page, route.stops[0].name);
    await tapButton(page, 'Pickup at 08:00');
    await chooseDays(page, ['Mon', 'Wed']);
    await page.getByLabel('End date').fill('2027-03-14');
    await expectText(page, 'R$11.20 total');

    await tapButton(page, 'Reserve');

    await expectScreen(page, 'My Trips');
    await expect(getTimetableRows(page)).toHaveText(
      ['Mon 1', 'Wed 3', 'Mon 8', 'Wed 10'].map(
        (day) => new RegExp(`${day} Mar.*R\\$2\\.80.*Confirmed`),
      ),
    );
  });

  test('4. a seat on a full run ends cancelled with "run full"', async ({
    server,
    rider,
    route,
    openApp,
  }) => {
    await fillSeats(server, route, 20);
    const page = await openApp(rider);
    await searchJourney(page);
    await tapButton(page, 'Pickup at 08:06');
    await page.getByLabel('End date').fill(MONDAY);
    await expect(page.getByRole('group', { name: 'Mon 1 Mar: Full' })).toBeVisible();

    await tapButton(page, 'Reserve');

    await expect(getTimetableRows(page)).toHaveText([/Cancelled · run full/]);
  });

  test('5. cancelling 90 minutes ahead is free', async ({ server, rider, route, openApp }) => {
    await bookTrip(rider, route, { pickupIndex: 0 });
    server.clock.set(toInstant('06:30'));
    const page = await openApp(rider);
    await openFirstTicket(page);

    await tapButton(page, 'Cancel');
    await tapDialogButton(page, 'Cancel trip');

    await expectText(page, 'You cancelled this trip.');
    expect(await server.runAsOperator('select status from booking')).toEqual([
      { status: 'cancelled' },
    ]);
    expect(await server.runAsOperator('select from charge')).toEqual([]);
  });

  test('6. Cancel is disabled 45 minutes ahead', async ({ server, rider, route, openApp }) => {
    await bookTrip(rider, route, { pickupIndex: 0 });
    server.clock.set(toInstant('07:15'));
    const page = await openApp(rider);

    await openFirstTicket(page);

    await expect(getButton(page, 'Cancel')).toBeDisabled();
    await expectText(page, 'Free cancellation closed');
  });

  test('7. a ticket opens in airplane mode', async ({ rider, route, openApp, expectedErrors }) => {
    expectedErrors.push(NETWORK_ERROR);
    await bookTrip(rider, route);
    const page = await openApp(rider, { serviceWorkers: 'allow' });
    await openFirstTicket(page);

    await goOffline(page);
    await page.goto('/');
    await openFirstTicket(page);

    await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
    await expectText(page, 'Showing saved data');
  });
});
