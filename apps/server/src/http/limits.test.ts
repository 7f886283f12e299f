import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { getAccount, signOut, updateAccount } from '@shuttle/domain/contract/accounts';
import { MAX_ACTIONS_PER_REQUEST, sendDriverActions } from '@shuttle/domain/contract/runs';
import { MAX_FIXES_PER_REQUEST, sendPositions } from '@shuttle/domain/contract/tracking';
import pMap from 'p-map';
import { afterEach, beforeEach, describe, expect, vi } from 'vitest';
import { createRider, signInDirectly } from '@shuttle/dev/testing/people';
import { sendCall, sendRequest } from '@shuttle/dev/testing/raw-client';
import { createRunControls } from '@shuttle/dev/testing/rides';
import { getRunId } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/shared-server-test';
import { toInstant } from '@shuttle/dev/testing/test-server';
import { MAX_BODY_BYTES } from '../app';
import { createRequestLimiter } from './request-limit';
import { MAX_USER_REQUESTS_PER_MINUTE } from './route';

test('refuses a body over the limit', async ({ rider }) => {
  const body = { name: 'a'.repeat(MAX_BODY_BYTES) };

  await expect(rider.call(updateAccount, { body })).rejects.toMatchObject({
    status: 413,
    message: expect.stringMatching(/^body: /),
  });
});

test('refuses a huge body before it arrives', async ({ server }) => {
  const upload = request(`${server.url}/auth/otp/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': 2 ** 30 },
  });
  upload.flushHeaders();

  const [response] = await once(upload, 'response');
  upload.destroy();

  expect(response.statusCode).toBe(413);
});

const LONGEST_INSTANT = '2027-03-01T08:00:00.000000-03:00';
const LONGEST_FIX = {
  lat: -30.123456789012344,
  lng: -151.12345678901235,
  heading: 123.45678901234567,
  recorded_at: LONGEST_INSTANT,
};
const LONGEST_ACTION = {
  id: randomUUID(),
  type: 'mark',
  booking_id: randomUUID(),
  status: 'confirmed',
  occurred_at: LONGEST_INSTANT,
};

describe.for([
  { field: 'fixes', endpoint: sendPositions, item: LONGEST_FIX, maxCount: MAX_FIXES_PER_REQUEST },
  {
    field: 'actions',
    endpoint: sendDriverActions,
    item: LONGEST_ACTION,
    maxCount: MAX_ACTIONS_PER_REQUEST,
  },
])('a batch of $field', ({ field, endpoint, item, maxCount }) => {
  async function sendBatch({ server, driver, route }, itemCount) {
    const id = await getRunId(server, route);
    server.clock.set(toInstant('08:00'));
    await createRunControls(server, driver, id).startRun();
    const input = { params: { id }, body: { [field]: Array(itemCount).fill(item) } };
    return sendCall(server, { endpoint, token: driver.token, input });
  }

  test('fits the body limit at its largest', async ({ server, driver, route }) => {
    const { status } = await sendBatch({ server, driver, route }, maxCount);

    expect(status).toBeLessThan(300);
  });

  test('is refused with one item more', async ({ server, driver, route }) => {
    const { text } = await sendBatch({ server, driver, route }, maxCount + 1);

    expect(JSON.parse(text).message).toMatch(new RegExp(`^${field}: .*${maxCount}`));
  });
});

describe('the request rate', () => {
  // Date stands still, so that a slow machine cannot reach the next minute.
  beforeEach(() => void vi.setSystemTime(Date.now()));
  afterEach(() => void vi.useRealTimers());

  function exceedAllowance(server, { token }) {
    return pMap(
      Array.from({ length: MAX_USER_REQUESTS_PER_MINUTE + 1 }),
      async () => (await sendRequest(server, '/me', { token })).status,
      { concurrency: 6 },
    );
  }

  test("is limited across one user's sessions, and no one else's", async ({ server, rider }) => {
    const callers = [await signInDirectly(server, rider.id), await createRider(server)];

    await exceedAllowance(server, rider);

    const responses = await pMap(callers, ({ token }) => sendRequest(server, '/me', { token }));
    expect(responses.map(({ status }) => status)).toEqual([429, 200]);
  });

  test('of a revoked token does not count against its owner', async ({ server, rider }) => {
    const lostPhone = await signInDirectly(server, rider.id);
    await lostPhone.call(signOut, { body: { everywhere: false } });

    expect(await exceedAllowance(server, lostPhone)).toContain(429);
    expect((await rider.call(getAccount)).id).toBe(rider.id);
  });

  test('starts from zero after a minute', async () => {
    const limitRequests = createRequestLimiter(1);
    await limitRequests('key');
    await expect(limitRequests('key')).rejects.toMatchObject({ code: 'rate_limited' });

    vi.setSystemTime(Date.now() + 60_001);

    await expect(limitRequests('key')).resolves.toBeUndefined();
  });
});
