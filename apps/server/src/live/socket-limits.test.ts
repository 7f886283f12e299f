import { once } from 'node:events';
import { connect } from 'node:net';
import { SOCKET_CLOSE_CODES } from '@shuttle/domain/contract/live';
import fc from 'fast-check';
import pMap from 'p-map';
import { afterEach, expect, onTestFinished, vi } from 'vitest';
import {
  arbitraryValue,
  EXTREME_VALUES,
  stringifyExtremeJson,
} from '@shuttle/dev/testing/extreme-values';
import { createDriver } from '@shuttle/dev/testing/people';
import { sendRequest } from '@shuttle/dev/testing/raw-client';
import { createRunControls, getPointAtKm } from '@shuttle/dev/testing/rides';
import { createRoute, getRunId } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/shared-server-test';
import { openAuthenticatedSocket, openSocket } from '@shuttle/dev/testing/socket-client';
import { startTestServer, toInstant } from '@shuttle/dev/testing/test-server';
import { sql } from '../database/database';
import {
  MAX_MESSAGES_PER_MINUTE,
  MAX_SOCKETS_PER_USER,
  MAX_UNAUTHENTICATED_SOCKETS_PER_NETWORK,
} from './connection';
import { MAX_MESSAGE_BYTES } from './socket';

const ABNORMAL_CLOSURE = 1006;
const INVALID_PAYLOAD = 1007;
const MESSAGE_TOO_BIG = 1009;

/** Waits for the answer, because ws itself terminates a socket that sends a burst of pings. */
function sendPingFrame({ socket }) {
  socket.ping();
  return once(socket, 'pong');
}

afterEach(() => void vi.useRealTimers());

test('answers any malformed message with an error that names the field', async ({
  server,
  rider,
}) => {
  const buildersByField = {
    message: (value) => value,
    type: (value) => ({ type: value }),
    token: (value) => ({ type: 'authenticate', token: [value] }),
    run_id: (value) => ({
      type: 'watch',
      run_id: typeof value === 'string' ? `${value}!` : (value ?? 0),
    }),
  };
  const fields = Object.keys(buildersByField);
  const examples = fields.flatMap((field) => EXTREME_VALUES.map((value) => [field, value]));
  const client = await openAuthenticatedSocket(server, rider);

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fields), arbitraryValue, async (field, value) => {
      const text = stringifyExtremeJson(buildersByField[field](value));
      fc.pre(Buffer.byteLength(text) <= MAX_MESSAGE_BYTES);
      // Spreads the cases over time, to stay within the message rate.
      vi.setSystemTime(Date.now() + 2000);
      client.socket.send(text);

      const { message } = await client.readMessage('error');

      expect(message).toMatch(
        field === 'message' ? /^(message|type): \w/ : new RegExp(`^${field}: \\w`),
      );
      await client.waitForPong();
    }),
    { examples, numRuns: examples.length + 200 },
  );
});

test.for([
  ['an oversized message', 'a'.repeat(MAX_MESSAGE_BYTES + 1), MESSAGE_TOO_BIG],
  ['invalid UTF-8', Buffer.from([0xed, 0xa0, 0x80]), INVALID_PAYLOAD],
])('closes a socket that sends %s', async ([, data, closeCode], { server }) => {
  const client = await openSocket(server);

  client.socket.send(data, { binary: false });

  expect(await client.closeCode).toBe(closeCode);
});

test.for([
  ['messages', (client) => client.sendMessage({ type: 'ping' })],
  ['ping frames', sendPingFrame],
  ['pong frames', (client) => client.socket.pong()],
])('closes a socket that sends too many %s', async ([, send], { server, rider }) => {
  const client = await openAuthenticatedSocket(server, rider);

  for (let count = 0; count < MAX_MESSAGES_PER_MINUTE; count++) await send(client);

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.limitExceeded);
});

test("refuses a user's socket over the limit", async ({ server, rider }) => {
  for (let count = 0; count < MAX_SOCKETS_PER_USER; count++)
    await openAuthenticatedSocket(server, rider);

  const client = await openSocket(server);
  client.sendMessage({ type: 'authenticate', token: rider.token });

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.limitExceeded);
});

test("does not count a user's closed sockets", async ({ server, rider }) => {
  for (let count = 0; count < MAX_SOCKETS_PER_USER; count++) {
    const { socket, closeCode } = await openAuthenticatedSocket(server, rider);
    socket.close();
    await closeCode;
  }

  expect((await openAuthenticatedSocket(server, rider)).messages[0]).toEqual({ type: 'ready' });
});

test("limits one network's unauthenticated sockets, and no other's", async ({ server, rider }) => {
  vi.setSystemTime(Date.now());
  const openFromNetwork = () => openSocket(server, { ip: '203.0.113.9' });
  await pMap(Array.from({ length: MAX_UNAUTHENTICATED_SOCKETS_PER_NETWORK }), openFromNetwork, {
    concurrency: 50,
  });

  expect(await (await openFromNetwork()).closeCode).toBe(SOCKET_CLOSE_CODES.limitExceeded);
  expect((await openAuthenticatedSocket(server, rider)).messages[0]).toEqual({ type: 'ready' });
});

test.for([
  ['authenticate within 10 seconds', (server) => openSocket(server), 10],
  ['send a heartbeat for 90 seconds', openAuthenticatedSocket, 90],
])('closes a socket that does not %s', async ([, open, seconds], { server, rider }) => {
  const client = await open(server, rider);

  vi.setSystemTime(Date.now() + seconds * 1000 + 1);

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.timeout);
});

test('keeps serving after a handshake that is pipelined behind a request', async ({ server }) => {
  const socket = connect(new URL(server.url).port, '127.0.0.1').resume();

  socket.write(
    'GET /config HTTP/1.1\r\nHost: localhost\r\n\r\n' +
      'GET /live HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
  );
  await once(socket, 'close');

  expect((await sendRequest(server, '/readyz')).status).toBe(200);
});

test('drops a socket that has stopped reading', async () => {
  const token = 'metrics-token-0123456789-abcdefghij';
  const server = await startTestServer({ METRICS_TOKEN: token });
  onTestFinished(server.stop);
  const driver = await createDriver(server);
  const run_id = await getRunId(server, await createRoute(server, { driverId: driver.id }));
  const controls = createRunControls(server, driver, run_id);
  server.clock.set(toInstant('08:00'));
  await controls.startRun();
  await controls.sendFix(getPointAtKm(0));
  const client = await openAuthenticatedSocket(server, driver);
  client.sendMessage({ type: 'watch', run_id });
  const { position } = (await client.readMessage('tracking')).tracking;
  // The padding fills the operating system's socket buffers with fewer events.
  const event = { type: 'position', run_id, position: { ...position, padding: 'x'.repeat(7000) } };
  const isSocketOpen = async () =>
    (await sendRequest(server, '/metrics', { token })).text.includes('shuttle_open_sockets 1');

  client.socket.pause();
  for (let batchCount = 0; batchCount < 100 && (await isSocketOpen()); batchCount++) {
    await server.db.query(sql`
      select app.publish_event((${event}::jsonb || jsonb_build_object('index', index))::json)
      from generate_series(1, 100) index`);
  }

  expect(await isSocketOpen()).toBe(false);
  client.socket.resume();
  expect(await client.closeCode).toBe(ABNORMAL_CLOSURE);
});
