import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendRequest } from '@shuttle/dev/testing/raw-client';
import { startTestServer } from '@shuttle/dev/testing/test-server';

const PAGE = '<title>Shuttle</title>';
const SCRIPT_NAME = 'index-0123456789abcdef0123456789abcdef.js';
const NAVIGATION = { headers: { accept: 'text/html,*/*' } };
const FILES = {
  'outside.txt': 'private',
  'web/.env': 'private',
  'web/index.html': PAGE,
  'web/worker.js': '',
  [`web/${SCRIPT_NAME}`]: 'start()',
  [`web/${SCRIPT_NAME}.gz`]: gzipSync('start()'),
};

let directory;
let server;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), '.shuttle-'));
  await mkdir(path.join(directory, 'web'));
  for (const [name, contents] of Object.entries(FILES))
    await writeFile(path.join(directory, name), contents);
  server = await startTestServer({
    WEB_DIRECTORY: path.join(directory, 'web'),
    WEB_SCRIPT_ORIGINS: 'https://wallet.example.com',
    CORS_ORIGINS: 'https://app.example.com',
  });
});

afterAll(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

test.for(['/', '/route/1?pickup=2', '/trips/'])(
  'answers a navigation to %s with the app',
  async (url) => {
    expect(await sendRequest(server, url, NAVIGATION)).toMatchObject({
      status: 200,
      text: PAGE,
      headers: { 'cache-control': 'no-cache', 'content-type': 'text/html; charset=utf-8' },
    });
  },
);

test.for(['/', '/route/1'])('sends security headers with %s', async (url) => {
  const { headers } = await sendRequest(server, url, NAVIGATION);

  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining(
      `script-src 'self' 'wasm-unsafe-eval' https://wallet.example.com;`,
    ),
    'referrer-policy': 'strict-origin',
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
});

test.for([
  [SCRIPT_NAME, 'max-age=31536000, immutable'],
  ['worker.js', 'no-cache'],
  ['config', 'no-store'],
])('sends /%s with Cache-Control: %s', async ([name, expected]) => {
  expect((await sendRequest(server, `/${name}`)).headers['cache-control']).toBe(expected);
});

test('sends a compressed copy to a client that accepts it', async () => {
  const { headers } = await sendRequest(server, `/${SCRIPT_NAME}`, {
    headers: { 'accept-encoding': 'gzip, br' },
  });

  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-type': expect.stringContaining('javascript'),
  });
  expect(String(headers.vary)).toMatch(/accept-encoding/i);
});

test.for(['/', '/route/1'])('sends %s uncompressed if it has no compressed copy', async (url) => {
  const headers = { ...NAVIGATION.headers, 'accept-encoding': 'gzip, br' };

  expect(await sendRequest(server, url, { headers })).toMatchObject({ status: 200, text: PAGE });
});

test('answers a missing script with 404 and not with the app', async () => {
  const { status, text } = await sendRequest(server, '/index-old.js');

  expect([status, JSON.parse(text).code]).toEqual([404, 'not_found']);
});

test.for(['/.env', '/..%2Foutside.txt', '/%2e%2e%5coutside.txt', '/a%00b', `/${'a'.repeat(300)}`])(
  'refuses the path %s',
  async (url) => {
    expect([400, 403, 404]).toContain((await sendRequest(server, url)).status);
  },
);

test.for([
  ['https://app.example.com', 'https://app.example.com'],
  ['https://other.example.com', undefined],
])('answers the origin %s with the allowed origin %s', async ([origin, expected]) => {
  const { headers } = await sendRequest(server, '/config', { headers: { origin } });

  expect(headers['access-control-allow-origin']).toBe(expected);
});
