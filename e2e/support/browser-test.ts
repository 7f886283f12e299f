import {
  test as baseTest,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createDriver, createRider, type Person } from '@shuttle/dev/testing/people';
import { createRoute, type TestRoute } from '@shuttle/dev/testing/routes';
import { startTestServer, type TestServer } from '@shuttle/dev/testing/test-server';
import { getWebDirectory } from '../../scripts/build-app';
import { DEV_APP_DIRECTORY } from '../../scripts/prepare-public-directory';
import { PHONE } from './chromium';
import { startMapStyleServer } from './map-style-server';
import { signIn } from './user-actions';

/** Chromium's own log line for a request that a test made fail on purpose. */
export const NETWORK_ERROR = /Failed to load resource|WebSocket connection to .* failed/;

type PhoneOptions = BrowserContextOptions & {
  browser?: Browser;
  prepare?: (page: Page) => Promise<unknown>;
};

type Fixtures = {
  server: TestServer;
  rider: Person;
  driver: Person;
  route: TestRoute;
  /** A test adds the console errors that it provokes. Any other fails it. */
  expectedErrors: RegExp[];
  /** Opens the app on a new device, and signs in as `person` by emailed code. */
  openApp: (person?: { email: string }, options?: PhoneOptions) => Promise<Page>;
};

/* oxlint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
export const test = baseTest.extend<Fixtures>({
  server: async ({}, provide) => {
    const map = await startMapStyleServer();
    const server = await startTestServer({
      WEB_DIRECTORY: getWebDirectory(DEV_APP_DIRECTORY),
      MAP_STYLE_URL: map.styleUrl,
    });
    await provide(server);
    await server.stop();
    map.stop();
  },
  rider: async ({ server }, provide) =>
    provide(await createRider(server, { email: 'ana@example.com' })),
  driver: async ({ server }, provide) =>
    provide(await createDriver(server, { email: 'davi@example.com' })),
  route: async ({ server, driver }, provide) =>
    provide(await createRoute(server, { driverId: driver.id })),
  expectedErrors: ({}, provide) => provide([]),

  openApp: async ({ browser: defaultBrowser, server, expectedErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (person, { browser = defaultBrowser, prepare, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
      contexts.push(context);
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));

      const page = await context.newPage();
      await prepare?.(page);
      await page.goto('/', { waitUntil: 'domcontentloaded' });
      if (person) await signIn(page, server, person.email);
      return page;
    });

    for (const context of contexts) await context.close();
    expect(
      errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error))),
    ).toEqual([]);
  },
});
