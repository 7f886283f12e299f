import { randomUUID } from 'node:crypto';
import { createRoute, type TestRoute } from './routes';
import { test as serverTest } from './server-test';
import { startTestServer, toInstant, type TestServer } from './test-server';

type Fixtures = { fileServer: TestServer; server: TestServer; route: TestRoute };

/** The fixtures of server-test.ts on one server per file, for tests that touch only their own rows. */
export const test = serverTest.extend<Fixtures>({
  fileServer: [
    // oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  server: ({ fileServer }, provide) => {
    fileServer.clock.set(toInstant('05:00'));
    return provide(fileServer);
  },
  route: async ({ server, driver }, provide) =>
    provide(await createRoute(server, { name: `Line ${randomUUID()}`, driverId: driver.id })),
});
