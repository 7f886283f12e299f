// Makes the README's pictures from the demo. MAP_STYLE_URL may name a map style on localhost.
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { DEMO_DESTINATION_ADDRESS, DEMO_ORIGIN_ADDRESS } from '@shuttle/dev/demo/addresses';
import { DEMO_DRIVER, DEMO_RIDER } from '@shuttle/dev/demo/people';
import { seedDemo } from '@shuttle/dev/demo/seed-demo';
import { startSimulation } from '@shuttle/dev/demo/simulation';
import { startTestServer, toInstant } from '@shuttle/dev/testing/test-server';
import { getLaunchOptions, PHONE } from '../e2e/support/chromium';
import {
  expectText,
  getButton,
  locateAt,
  searchJourney,
  signIn,
  tapButton,
} from '../e2e/support/user-actions';
import { buildWebApp } from './build-app';
import { DEV_APP_DIRECTORY } from './prepare-public-directory';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../docs/screenshots');
const MAP_RENDER_MS = 6000;

const server = await startTestServer({
  WEB_DIRECTORY: await buildWebApp(DEV_APP_DIRECTORY),
  MAP_STYLE_URL: process.env.MAP_STYLE_URL ?? '',
});
const browser = await chromium.launch(getLaunchOptions());

async function openApp(email: string, colorScheme: 'light' | 'dark'): Promise<Page> {
  const depot = locateAt({ lat: -30.08, lng: -51.13 });
  const page = await browser.newPage({ ...PHONE, ...depot, colorScheme, deviceScaleFactor: 1.5 });
  await page.goto(server.url);
  await signIn(page, server, email);
  return page;
}

async function saveScreenshot(page: Page, name: string, expectedText: string): Promise<void> {
  await expectText(page, expectedText);
  await page.waitForTimeout(MAP_RENDER_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

try {
  server.clock.set(toInstant('07:40'));
  await seedDemo(server);
  const simulation = await startSimulation(server);
  server.clock.advance({ minutes: 4 });
  await simulation.advance();

  const riderPage = await openApp(DEMO_RIDER.email, 'light');
  await saveScreenshot(riderPage, 'home', 'Your van arrives in');
  await tapButton(riderPage, 'Track');
  await saveScreenshot(riderPage, 'tracking', 'Pickup');
  await tapButton(riderPage, 'Show ticket');
  await saveScreenshot(riderPage, 'ticket', DEMO_RIDER.name);
  await tapButton(riderPage, 'Back');
  await searchJourney(riderPage, DEMO_ORIGIN_ADDRESS, DEMO_DESTINATION_ADDRESS);
  await getButton(riderPage, /^Pickup at/)
    .first()
    .click();
  await saveScreenshot(riderPage, 'route', 'Per trip');

  const driverPage = await openApp(DEMO_DRIVER.email, 'dark');
  await getButton(driverPage, /Scheduled/i)
    .first()
    .click();
  await tapButton(driverPage, 'Start run');
  await saveScreenshot(driverPage, 'driver', 'Next stop');
} finally {
  await browser.close();
  await server.stop();
}
