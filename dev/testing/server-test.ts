import { test as baseTest } from 'vitest';
import { createDriver, createRider, type Person } from './people';
import { createRoute, type TestRoute } from './routes';
import { startTestServer, type TestServer } from './test-server';

type Fixtures = { server: TestServer; rider: Person; driver: Person; route: TestRoute };

/** Each test gets its own server and database. `route` is driven by `driver`. */
export const test = baseTest.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },
  rider: async ({ server }, provide) => provide(await createRider(server)),
  driver: async ({ server }, provide) => provide(await createDriver(server)),
  route: async ({ server, driver }, provide) =>
    provide(await createRoute(server, { driverId: driver.id })),
});
