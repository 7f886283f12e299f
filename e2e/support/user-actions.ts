import { expect, type Locator, type Page } from '@playwright/test';
import type { MailCatcher } from '@shuttle/dev/stand-ins/mail-catcher';
import type { LatLng } from '@shuttle/domain/geo';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function tapButton(scope: Scope, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click();
}

export function tapDialogButton(page: Page, name: string | RegExp): Promise<void> {
  return tapButton(page.getByRole('dialog'), name);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Screens further back in the stack stay in the page, hidden. */
export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function expectText(scope: Scope, text: string | RegExp): Promise<void> {
  return expect(getText(scope, text).first()).toBeVisible();
}

export function expectScreen(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Rows that begin with a time. */
export function getTimetableRows(page: Page): Locator {
  return getButton(page, /^\d\d:\d\d/);
}

export async function signIn(
  page: Page,
  server: { mailCatcher: MailCatcher },
  email: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, 'Email me a code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(server.mailCatcher.getLatestCode(email));
  await tapButton(page, 'Sign in');
  await codeField.waitFor({ state: 'hidden' });
}

export async function enterName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tapButton(page, 'Continue');
}

export async function choosePlace(
  page: Page,
  field: 'From' | 'To',
  typedText: string,
): Promise<void> {
  await tapButton(page, new RegExp(`^${field}:`));
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(typedText);
  await expect(getButton(dialog, 'Use my location')).toBeHidden();
  // The first suggestion follows the Close and map buttons.
  await dialog.getByRole('button').nth(2).click();
}

export async function searchJourney(
  page: Page,
  origin = 'sao joao',
  destination = 'TECH park',
): Promise<void> {
  await tapButton(page, 'Find a route');
  await choosePlace(page, 'From', origin);
  await choosePlace(page, 'To', destination);
}

export async function chooseDays(scope: Scope, days: string[]): Promise<void> {
  for (const name of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']) {
    await scope.getByRole('checkbox', { name }).setChecked(days.includes(name));
  }
}

export async function openFirstTicket(page: Page): Promise<void> {
  await openTab(page, 'My Trips');
  await expectScreen(page, 'My Trips');
  await getTimetableRows(page).first().click();
  await expectScreen(page, 'Ticket');
}

export function toGeolocation({ lat, lng }: LatLng) {
  return { latitude: lat, longitude: lng };
}

/** Options for a phone that allows location and is at `point`. */
export function locateAt(point: LatLng) {
  return { permissions: ['geolocation'], geolocation: toGeolocation(point) };
}

export async function startFirstRun(page: Page): Promise<void> {
  await getTimetableRows(page).first().click();
  await tapButton(page, 'Start run');
  await expect(getButton(page, 'Scan tickets')).toBeVisible();
}

export async function finishRun(page: Page): Promise<void> {
  await tapButton(page, 'Finish run');
  await tapDialogButton(page, 'Finish run');
  await expectText(page, 'Finished');
}

/** Airplane mode, once the service worker has cached the app. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}
