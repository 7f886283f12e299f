import { expect } from '@playwright/test';
import { createRider } from '@shuttle/dev/testing/people';
import { bookTrip, driveTrip } from '@shuttle/dev/testing/rides';
import { NETWORK_ERROR, test } from './support/browser-test';
import {
  expectScreen,
  expectText,
  getButton,
  getText,
  openTab,
  searchJourney,
  signIn,
  tapButton,
  tapDialogButton,
} from './support/user-actions';

async function confirmInProfile(page, action) {
  await openTab(page, 'Profile');
  await tapButton(page, action);
  await tapDialogButton(page, action);
}

test('leaves nothing of one account for the next', async ({
  server,
  rider,
  route,
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);
  const trip = await bookTrip(rider, route);
  const page = await openApp(rider);
  await searchJourney(page);
  await tapButton(page, 'Back');

  await confirmInProfile(page, 'Sign out');
  await signIn(page, server, (await createRider(server, { name: 'Bia Lima' })).email);

  await expectText(page, 'No trips yet — find a route');
  expect(JSON.stringify(await page.context().storageState())).not.toMatch(
    new RegExp(`${trip.id}|${rider.id}|Ana Souza`),
  );
  await tapButton(page, 'Find a route');
  await expect(getButton(page, 'From: Where do you start?')).toBeVisible();
});

test('signs out every device', async ({ rider, openApp, expectedErrors }) => {
  expectedErrors.push(NETWORK_ERROR);
  const otherDevice = await openApp(rider);

  await confirmInProfile(await openApp(rider), 'Sign out everywhere');

  await expectScreen(otherDevice, 'Sign in or sign up');
});

test('refuses deletion while a trip is upcoming', async ({
  rider,
  route,
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);
  await bookTrip(rider, route);
  const page = await openApp(rider);

  await confirmInProfile(page, 'Delete account');

  await expect(page.getByRole('alert')).toContainText('upcoming trips');
});

test('deletes an account that owes nothing', async ({ server, rider, openApp, expectedErrors }) => {
  expectedErrors.push(NETWORK_ERROR);
  const page = await openApp(rider);

  await confirmInProfile(page, 'Delete account');

  await expectScreen(page, 'Sign in or sign up');
  expect(await server.runAsOperator('select from profile')).toEqual([]);
});

test('changes the name', async ({ rider, openApp }) => {
  const page = await openApp(rider);
  await openTab(page, 'Profile');
  await tapButton(page, /Ana Souza/);

  await page.getByRole('textbox', { name: 'Name' }).fill('  Ana   <b>Lima</b> ');
  await tapButton(page, 'Save');

  await expect(getButton(page, /^Ana <b>Lima<\/b> /)).toBeVisible();
});

test("shows the operator's contact", async ({ server, rider, openApp }) => {
  const page = await openApp(rider);
  await openTab(page, 'Profile');

  await server.runAsOperator(`update setting set operator_email = 'help@example.com'`);

  await expectText(page, 'help@example.com');
});

test.describe('after a declined charge', () => {
  let page;

  test.beforeEach(async ({ server, driver, route, openApp }) => {
    const rider = await createRider(server, { card: 'refuse' });
    await driveTrip(server, driver, await bookTrip(rider, route));
    page = await openApp(rider);
    await expectText(page, 'You owe R$2.23');
  });

  test('a new card settles the debt', async ({ server }) => {
    await tapButton(page, 'Update card');
    await tapButton(page, 'Change card in wallet');
    await tapDialogButton(page, /Always approved/);

    await expect(page.getByRole('main')).toContainText('Visa •••• 4242');
    await expect(getText(page, 'You owe')).toBeHidden();
    expect(server.processor.debits).toHaveLength(1);
  });

  test('"Pay now" settles the debt once the bank approves', async ({ server }) => {
    server.processor.decide = () => 'approve';

    await tapButton(page, 'Pay now');

    await expect(getText(page, 'You owe')).toBeHidden();
    expect(server.processor.debits).toHaveLength(1);
  });

  test('"Pay now" says when the card is declined again', async () => {
    await tapButton(page, 'Pay now');

    await expectText(page, 'Your bank has not approved the payment');
  });
});
