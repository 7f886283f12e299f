import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase } from '@shuttle/dev/testing/temporary-database';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { runWithConnection } from '../database/connect';
import { buildTables, writeTemporaryFile, zipTables } from '../gtfs/testing/sample-feed';

const MAIN_PATH = fileURLToPath(new URL('main.ts', import.meta.url));

async function runImport(trips, options) {
  const database = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE);
  onTestFinished(database.drop);
  const path = await writeTemporaryFile(await zipTables(buildTables(trips)));
  const { exitCode, stdout, stderr } = await execa(
    process.execPath,
    ['--import', 'tsx', MAIN_PATH, 'import-gtfs', path, '--as-of', '2027-03-01', ...options],
    { env: { DATABASE_URL: database.url }, reject: false },
  );
  const { rows } = await runWithConnection(database.url, (client) =>
    client.query('select name, rate_cents_per_km from route'),
  );
  return { exitCode, stdout, stderr, routes: rows };
}

test('import-gtfs saves the selected route and prints a report', async () => {
  const trips = ['A 8:00, C 8:20', { line: 'S', stops: 'C 17:00, A 17:20' }];

  expect(await runImport(trips, ['--rate-cents-per-km', '30', '--route', 'S'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Departures: 1 created.'),
    routes: [{ name: 'South to Alder', rate_cents_per_km: 30 }],
  });
});

test('import-gtfs --dry-run saves nothing', async () => {
  expect(
    await runImport(['A 8:00, C 8:20'], ['--rate-cents-per-km', '30', '--dry-run']),
  ).toMatchObject({ exitCode: 0, routes: [] });
});

test('import-gtfs ends with the file, line and cause for an invalid feed', async () => {
  const { exitCode, stderr } = await runImport(['A 8:00, X 8:20'], ['--rate-cents-per-km', '30']);

  expect(exitCode).toBe(1);
  expect(stderr.split('\n').at(-1)).toBe(
    'stop_times.txt, line 3: stop_id is "X". Expected an id from stops.txt.',
  );
});
