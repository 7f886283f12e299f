import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: ['./dev/testing/create-template-database.ts', './e2e/support/build-dev-app.ts'],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    // Caching the whole app slows each new device, so only the offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
