import { expect, onTestFinished, test } from 'vitest';
import { createRider } from '../testing/people';
import { bookTrip } from '../testing/rides';
import { createRoute } from '../testing/routes';
import { createTemporaryDatabase } from '../testing/temporary-database';
import { startTestServer } from '../testing/test-server';
import { prepareDatabase } from './prepare-database';

test("a missing database is created, for the demo's currency", async () => {
  const database = await createTemporaryDatabase();
  await database.drop();

  const settings = await prepareDatabase({ DATABASE_URL: database.url });
  onTestFinished(database.drop);

  expect(settings).toMatchObject({ CURRENCY: 'BRL', TIME_ZONE: 'America/Sao_Paulo' });
});

test('a database with bookings in another currency keeps it', async () => {
  const deployment = { CURRENCY: 'USD', TIME_ZONE: 'America/Los_Angeles' };
  const server = await startTestServer(deployment);
  onTestFinished(server.stop);
  await bookTrip(await createRider(server), await createRoute(server));

  const settings = await prepareDatabase({ DATABASE_URL: server.settings.DATABASE_URL });

  expect(settings).toMatchObject(deployment);
});
