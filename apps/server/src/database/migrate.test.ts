import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { listReceipts } from '@shuttle/domain/contract/payments';
import { execa } from 'execa';
import { expect, onTestFinished } from 'vitest';
import { createCommuterResources } from '@shuttle/dev/testing/commuter';
import { dumpDatabase } from '@shuttle/dev/testing/database-contents';
import { createHttpClient } from '@shuttle/dev/testing/http-client';
import { bookTrip, driveTrip } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/server-test';
import { createTemporaryDatabase } from '@shuttle/dev/testing/temporary-database';
import { startTestServer } from '@shuttle/dev/testing/test-server';
import { SERVER_DIRECTORY } from '../paths';
import { runWithConnection } from './connect';
import { migrateDatabase } from './migrate';
import { ROUTINE_FILES } from './routine-files';

function runAsOwner(server, text) {
  return runWithConnection(server.settings.DATABASE_URL, (client) => client.query(text));
}

async function createEmptyDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database.url;
}

test('lists every SQL file under src as a routine file', async () => {
  const files = await readdir(path.join(SERVER_DIRECTORY, 'src'), { recursive: true });

  const sqlFiles = files.filter((file) => file.endsWith('.sql'));

  expect(ROUTINE_FILES.map((file) => path.normalize(file)).sort()).toEqual(sqlFiles.sort());
});

test('changes no row, grant or default of a populated database', async ({
  server,
  rider,
  driver,
}) => {
  const { DATABASE_URL, TIME_ZONE, CURRENCY } = server.settings;
  await createCommuterResources(server, rider, driver);
  await server.jobs.stop();
  // A built-in role stands for one that the operator made, since roles outlive a test's database.
  await runAsOwner(
    server,
    `
    update setting set live_tracking_enabled = false, operator_name = 'Vans do Sul';
    alter table schedule alter vehicle_capacity set default 14;
    grant usage on schema ops to pg_monitor;
    grant select on route, ops.today_board to pg_monitor with grant option;
    grant select (route_name) on app.trip to pg_monitor;
    grant execute on function ops.notify_run to pg_monitor`,
  );
  const dumpBefore = await dumpDatabase(DATABASE_URL);

  await migrateDatabase(DATABASE_URL, { timeZone: TIME_ZONE, currency: CURRENCY });

  expect(await dumpDatabase(DATABASE_URL)).toBe(dumpBefore);
});

test('restores a routine that was dropped', async ({ server }) => {
  await runAsOwner(server, 'drop view ops.today_board cascade');

  await migrateDatabase(server.settings.DATABASE_URL);

  expect(await server.runAsOperator('table ops.today_board')).toEqual([]);
});

test('skips a grant on a view that the release no longer has', async ({ server }) => {
  await runAsOwner(
    server,
    'create view ops.retired as select 1; grant select on ops.retired to pg_monitor',
  );

  await expect(migrateDatabase(server.settings.DATABASE_URL)).resolves.toMatchObject({
    currency: 'BRL',
  });
});

test.for([
  ['view my_board', 'create view my_board as table ops.today_board'],
  [
    'materialized view my_date',
    'create materialized view my_date as select app.get_accounting_date()',
  ],
  [
    'column day of table my_log',
    'create table my_log (day date default app.get_accounting_date())',
  ],
])("refuses to drop the operator's %s", async ([description, statement], { server }) => {
  await runAsOwner(server, statement);

  await expect(migrateDatabase(server.settings.DATABASE_URL)).rejects.toThrow(description);
});

test('lets several servers migrate an empty database at once', async () => {
  const url = await createEmptyDatabase();
  const options = { timeZone: 'Europe/Lisbon', currency: 'EUR', skipUnchangedRoutines: true };

  const deployments = await Promise.all(
    Array.from({ length: 4 }, () => migrateDatabase(url, options)),
  );

  expect(deployments).toEqual(Array(4).fill({ time_zone: 'Europe/Lisbon', currency: 'EUR' }));
});

test('restarts on an unchanged release without locking the tables', async ({ server }) => {
  await server.runAsOperator('begin; select from booking');

  const migration = migrateDatabase(server.settings.DATABASE_URL, {
    skipUnchangedRoutines: true,
    lockTimeoutMs: 10,
  });

  await expect(migration).resolves.toMatchObject({ currency: 'BRL' });
});

test('gives up on tables that an open transaction holds', async ({ server }) => {
  await server.runAsOperator('begin; select from booking');

  await expect(
    migrateDatabase(server.settings.DATABASE_URL, { lockTimeoutMs: 10 }),
  ).rejects.toThrow('could not lock the tables');
});

test('refuses a database that a newer release has migrated', async ({ server }) => {
  await runAsOwner(server, 'insert into schema_version (version) values (999)');

  await expect(
    migrateDatabase(server.settings.DATABASE_URL, { skipUnchangedRoutines: true }),
  ).rejects.toThrow('schema version 999');
});

test('refuses a migration file that changed after it was applied', async ({ server }) => {
  await runAsOwner(server, `update schema_version set md5 = 'other' where version = 2`);

  await expect(migrateDatabase(server.settings.DATABASE_URL)).rejects.toThrow(
    '[2]: the file changed',
  );
});

test('leaves a running server able to serve a ride', async ({ server, rider, driver, route }) => {
  await driveTrip(server, driver, await bookTrip(rider, route));

  await migrateDatabase(server.settings.DATABASE_URL);

  await driveTrip(server, driver, await bookTrip(rider, route, { start_date: '2027-03-02' }));
  expect(server.processor.debits).toHaveLength(2);
});

test('serves old and new rides from a restored backup', async ({
  server,
  rider,
  driver,
  route,
}) => {
  const backedUpTrip = await bookTrip(rider, route);
  const url = await createEmptyDatabase();
  await execa('pg_dump', ['--format=custom', server.settings.DATABASE_URL]).pipe('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${url}`,
  ]);
  const restored = await startTestServer({ DATABASE_URL: url });
  onTestFinished(restored.stop);
  const [restoredRider, restoredDriver] = [rider, driver].map(({ token }) => ({
    call: createHttpClient(restored.url, { token }),
  }));

  const newTrip = await bookTrip(restoredRider, route, { start_date: '2027-03-02' });
  for (const trip of [backedUpTrip, newTrip]) await driveTrip(restored, restoredDriver, trip);

  expect((await restoredRider.call(listReceipts, { query: {} })).items).toMatchObject([
    { booking_id: newTrip.id, status: 'succeeded' },
    { booking_id: backedUpTrip.id, status: 'succeeded' },
  ]);
});
