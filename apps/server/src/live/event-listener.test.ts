import { updateAccount } from '@shuttle/domain/contract/accounts';
import { SOCKET_CLOSE_CODES } from '@shuttle/domain/contract/live';
import { expect, onTestFinished } from 'vitest';
import { startLocalServer } from '@shuttle/dev/stand-ins/local-server';
import { sendRequest } from '@shuttle/dev/testing/raw-client';
import { test } from '@shuttle/dev/testing/server-test';
import { openAuthenticatedSocket } from '@shuttle/dev/testing/socket-client';
import { sql } from '../database/database';

const ACCOUNT_CHANGED = { type: 'changed', topic: 'account' };

function terminateListener(server) {
  return server.db.query(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query in ('listen shuttle_event', 'select')`);
}

async function changeAccount(user, client) {
  await user.call(updateAccount, { body: { name: 'Davi Lima' } });
  return client.readMessage('changed');
}

test('delivers a change to a socket on another server', async ({ server, driver }) => {
  const environment = {
    DATABASE_URL: server.settings.DATABASE_URL,
    PORT: '0',
    LOG_LEVEL: 'silent',
  };
  const otherServer = await startLocalServer({
    environment,
    prepareConnection: server.clock.prepareConnection,
  });
  onTestFinished(otherServer.stop);
  const client = await openAuthenticatedSocket(otherServer, driver);

  expect(await changeAccount(driver, client)).toEqual(ACCOUNT_CHANGED);
});

test('asks sockets to reconnect when events may have been lost', async ({ server, driver }) => {
  const client = await openAuthenticatedSocket(server, driver);

  await terminateListener(server);

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.restarting);
});

test('listens again after a lost connection', async ({ server, driver }) => {
  const { closeCode } = await openAuthenticatedSocket(server, driver);
  await terminateListener(server);
  await closeCode;

  await expect
    .poll(() => sendRequest(server, '/readyz'), { timeout: 30_000 })
    .toMatchObject({ status: 200 });

  expect(await changeAccount(driver, await openAuthenticatedSocket(server, driver))).toEqual(
    ACCOUNT_CHANGED,
  );
});

test('ignores a notification that is not an event', async ({ server, driver }) => {
  const client = await openAuthenticatedSocket(server, driver);

  await server.runAsOperator(`notify shuttle_event; notify shuttle_event, 'null'`);

  expect(await changeAccount(driver, client)).toEqual(ACCOUNT_CHANGED);
});
