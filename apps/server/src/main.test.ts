import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { updateAccount } from '@shuttle/domain/contract/accounts';
import { createCalendarFeed, getCalendar, getCommute } from '@shuttle/domain/contract/commute';
import { SOCKET_CLOSE_CODES } from '@shuttle/domain/contract/live';
import { savePushToken } from '@shuttle/domain/contract/notices';
import { saveCard } from '@shuttle/domain/contract/payments';
import { searchRoutes } from '@shuttle/domain/contract/routes';
import { build } from 'esbuild';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { LOCAL_ENVIRONMENT } from '@shuttle/dev/stand-ins/local-environment';
import { startMailCatcher } from '@shuttle/dev/stand-ins/mail-catcher';
import { issueTestCard } from '@shuttle/dev/stand-ins/test-cards';
import { signInByEmail } from '@shuttle/dev/testing/http-client';
import { spawnProductionServer } from '@shuttle/dev/testing/production-server';
import { sendRequest } from '@shuttle/dev/testing/raw-client';
import { openAuthenticatedSocket } from '@shuttle/dev/testing/socket-client';
import { createTemporaryDatabase } from '@shuttle/dev/testing/temporary-database';
import { buildServer, SERVER_BUNDLE } from '../../../scripts/build-server';
import { connectClient, replaceDatabaseName, runWithConnection } from './database/connect';
import { JOBS } from './jobs/jobs';

const POLL_OPTIONS = { timeout: 30_000 };

let directory;
let database;
let mailCatcher;
let environment;
let server;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'shuttle-'));
  database = await createTemporaryDatabase();
  mailCatcher = await startMailCatcher();
  environment = {
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: database.url,
    SMTP_URL: mailCatcher.url,
    PAYMENT_PROVIDER_MODULE: path.join(directory, 'payments.mjs'),
    WEB_DIRECTORY: path.join(directory, 'web'),
    METRICS_TOKEN: randomBytes(32).toString('hex'),
    DATABASE_POOL_SIZE: '3',
    PORT: '0',
  };
  await mkdir(environment.WEB_DIRECTORY);
  await writeFile(path.join(environment.WEB_DIRECTORY, 'index.html'), '<title>Shuttle</title>');
  await build({
    entryPoints: [LOCAL_ENVIRONMENT.PAYMENT_PROVIDER_MODULE],
    outfile: environment.PAYMENT_PROVIDER_MODULE,
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  await buildServer();
  server = await spawnProductionServer(environment);
});

afterAll(async () => {
  await server.stop();
  await Promise.all([mailCatcher.stop(), database.drop(), rm(directory, { recursive: true })]);
});

async function spawnAnotherServer(overrides) {
  const otherServer = await spawnProductionServer({ ...environment, ...overrides });
  onTestFinished(otherServer.stop);
  return { ...otherServer, mailCatcher };
}

async function getStatus(requestPath, options) {
  return (await sendRequest(server, requestPath, options)).status;
}

test('names every missing setting and exits', async () => {
  const { exitCode, stderr } = await (await spawnProductionServer({})).stop();

  expect(exitCode).toBe(1);
  expect(stderr.split('\n').map((line) => line.split(' is missing: ')[0])).toEqual([
    'DATABASE_URL',
    'SESSION_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'PAYMENT_PROVIDER_MODULE',
    'TIME_ZONE',
    'CURRENCY',
  ]);
});

test('does not start without a payment provider', async () => {
  const { stop } = await spawnAnotherServer({ PAYMENT_PROVIDER_MODULE: 'absent.mjs' });

  expect(await stop()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^PAYMENT_PROVIDER_MODULE is invalid/),
  });
});

test('says so when its port is taken', async () => {
  const { port } = new URL(server.url);

  const { stop } = await spawnAnotherServer({ PORT: port });

  expect(await stop()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(`^Port ${port} is in use`),
  });
});

test('bundles no development code', async () => {
  const { sources } = JSON.parse(await readFile(`${SERVER_BUNDLE}.map`, 'utf8'));

  const workspaces = new Set(
    sources
      .filter((source) => !source.includes('node_modules'))
      .map((source) => source.split('/src/')[0]),
  );

  expect(workspaces).toEqual(new Set(['..', '../../../packages/domain']));
});

test('serves the web app at the address of a screen', async () => {
  const { text } = await sendRequest(server, '/ticket/1', { headers: { accept: 'text/html' } });

  expect(text).toBe('<title>Shuttle</title>');
});

test('runs the background jobs', async () => {
  const readJobNames = () =>
    runWithConnection(
      database.url,
      async (client) => (await client.query('select name from job_status')).rows,
    );

  await expect.poll(readJobNames, POLL_OPTIONS).toHaveLength(Object.keys(JOBS).length);
});

test('serves metrics to the holder of the token', async () => {
  await getStatus('/config');

  const { text } = await sendRequest(server, '/metrics', { token: environment.METRICS_TOKEN });

  expect(text).toContain(
    'shuttle_http_request_duration_seconds_count{method="GET",route="/config",status="200"}',
  );
});

test("refuses metrics to nobody and to a rider's token", async () => {
  const { token } = await signInByEmail({ ...server, mailCatcher }, 'curious@example.com');

  expect([await getStatus('/metrics'), await getStatus('/metrics', { token })]).toEqual([401, 401]);
});

test('is alive but not ready while the database refuses connections', async () => {
  const runAsAdministrator = (text) =>
    runWithConnection(replaceDatabaseName(database.url, 'postgres'), (client) =>
      client.query(text),
    );
  await runAsAdministrator(`alter database ${database.name} allow_connections false`);
  await runAsAdministrator(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${database.name}'`,
  );

  const statusesInOutage = [await getStatus('/healthz'), await getStatus('/readyz')];
  await runAsAdministrator(`alter database ${database.name} allow_connections true`);

  expect(statusesInOutage).toEqual([200, 503]);
  await expect.poll(() => getStatus('/readyz'), POLL_OPTIONS).toBe(200);
});

test('finishes a request in flight on SIGTERM, and then exits', async () => {
  const stoppingServer = await spawnAnotherServer();
  const rider = await signInByEmail(stoppingServer, 'late@example.com');
  const { closeCode } = await openAuthenticatedSocket(stoppingServer, rider);
  const unusedConnection = connect(new URL(stoppingServer.url).port, '127.0.0.1').resume();
  await once(unusedConnection, 'connect');
  const lockHolder = await connectClient(database.url);
  await lockHolder.query('begin; lock table profile in share mode');
  const response = rider.call(updateAccount, { body: { name: 'Ana Lima' } });
  const countWaiters = async () =>
    (
      await lockHolder.query(
        `select from pg_locks where relation = 'profile'::regclass and pg_backend_pid() = any (pg_blocking_pids(pid))`,
      )
    ).rowCount;
  await expect.poll(countWaiters, POLL_OPTIONS).toBeGreaterThan(0);

  const exit = stoppingServer.stop();
  expect(await closeCode).toBe(SOCKET_CLOSE_CODES.restarting);
  await lockHolder.end();

  expect(await response).toMatchObject({ name: 'Ana Lima' });
  expect(await exit).toMatchObject({ exitCode: 0 });
});

test('logs no code, token, email or place', async () => {
  const loggingServer = await spawnAnotherServer({ LOG_LEVEL: 'debug' });
  const email = 'private@example.com';
  const card = issueTestCard();
  const pushToken = 'ExponentPushToken[private-phone]';
  const query = { origin_lat: -30.123456, origin_lng: -51.2, dest_lat: -30, dest_lng: -51.2 };
  const rider = await signInByEmail(loggingServer, email);
  await openAuthenticatedSocket(loggingServer, rider);
  await rider.call(saveCard, { body: card });
  await rider.call(savePushToken, { body: { token: pushToken } });
  await rider.call(searchRoutes, { query });
  await rider.call(createCalendarFeed);
  const { calendar_token } = await rider.call(getCommute);
  await rider.call(getCalendar, { params: { token: calendar_token } });
  await sendRequest(loggingServer, `/unknown/${email}?token=${rider.token}`);

  const { stdout, stderr } = await loggingServer.stop();

  // A process id may happen to equal the code.
  const output = (stdout + stderr).replace(/"pid":\d+/g, '');
  const secrets = [email, rider.token, card.token, pushToken, calendar_token, query.origin_lat];
  expect(output).toContain('"route":"/calendars/:token/trips.ics"');
  expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
  expect(output.split(/\W/)).not.toContain(mailCatcher.getLatestCode(email));
});
