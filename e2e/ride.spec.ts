import { expect } from '@playwright/test';
import { toInstant } from '@shuttle/dev/testing/test-server';
import { test } from './support/browser-test';
import {
  enterName,
  expectScreen,
  expectText,
  finishRun,
  getTimetableRows,
  locateAt,
  openTab,
  searchJourney,
  startFirstRun,
  tapButton,
  tapDialogButton,
} from './support/user-actions';

test('a new rider books, rides and pays', async ({ server, driver, route, openApp }) => {
  const page = await openApp({ email: 'bia@example.com' });
  await enterName(page, 'Bia Lima');
  await tapButton(page, 'Add card from wallet');
  await tapDialogButton(page, /Always approved/);
  await expectText(page, 'No trips yet — find a route');

  await searchJourney(page);
  await tapButton(page, 'Pickup at 08:06');
  await tapButton(page, 'Reserve');
  await expectScreen(page, 'My Trips');
  await getTimetableRows(page).first().click();
  await expect(page.getByRole('main')).toContainText(/Confirmed.*Bia Lima.*IVA2B34.*R\$2\.23/);
  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();

  server.clock.set(toInstant('08:00'));
  const driverPage = await openApp(driver, locateAt(route.stops[0]));
  await startFirstRun(driverPage);
  await tapButton(driverPage, 'Board Bia Lima');
  await expectText(page, 'Boarded');
  await finishRun(driverPage);

  await tapButton(page, 'Back');
  await openTab(page, 'Receipts');
  await expect(page.getByRole('main')).toContainText(/Mon 1 Mar.*R\$2\.23.*8\.9 km.*Paid/);
});
