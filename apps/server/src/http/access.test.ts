import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readAllRows } from '@shuttle/dev/testing/database-contents';
import { createExampleCalls } from '@shuttle/dev/testing/example-calls';
import { createDriver, createRider, signInDirectly } from '@shuttle/dev/testing/people';
import { sendCall, sendRequest } from '@shuttle/dev/testing/raw-client';
import { startTestServer } from '@shuttle/dev/testing/test-server';
import { signOut } from '@shuttle/domain/contract/accounts';

// What each caller gets when it repeats the owner's request. Written apart from the contract's
// `access`, so that loosening one there fails here.
const ALLOWED = 'allowed';
const SIGNED_IN = { nobody: 401, revoked: 401 };
const ANYONE = { nobody: ALLOWED, revoked: ALLOWED, otherRider: ALLOWED, otherDriver: ALLOWED };
const ANY_USER = { ...SIGNED_IN, otherRider: ALLOWED, otherDriver: ALLOWED };
const ANY_RIDER = { ...SIGNED_IN, otherRider: ALLOWED, otherDriver: 403 };
const ANY_DRIVER = { ...SIGNED_IN, otherRider: 403, otherDriver: ALLOWED };
const OWNING_USER = { ...SIGNED_IN, otherRider: 404, otherDriver: 404 };
const OWNING_RIDER = { ...SIGNED_IN, otherRider: 404, otherDriver: 403 };
const OWNING_DRIVER = { ...SIGNED_IN, otherRider: 403, otherDriver: 404 };

const ACCESS_RULES = {
  'GET /config': ANYONE,
  'POST /auth/otp/request': ANYONE,
  'POST /auth/otp/verify': { nobody: 400, revoked: 400, otherRider: 400, otherDriver: 400 },
  'GET /calendars/{token}/trips.ics': {
    nobody: 404,
    revoked: 404,
    otherRider: 404,
    otherDriver: 404,
  },
  'POST /auth/sign-out': ANY_USER,
  'GET /me': ANY_USER,
  'PATCH /me': ANY_USER,
  'DELETE /me': ANY_USER,
  'PUT /me/push-token': ANY_USER,
  'GET /notices': ANY_USER,
  'GET /notices/unread': ANY_USER,
  'POST /notices/read': OWNING_USER,
  'GET /places': ANY_RIDER,
  'GET /routes': ANY_RIDER,
  'GET /routes/{id}': ANY_RIDER,
  'GET /schedules/{id}/availability': ANY_RIDER,
  'POST /reservations': ANY_RIDER,
  'GET /bookings/upcoming': ANY_RIDER,
  'GET /bookings/past': ANY_RIDER,
  'GET /bookings/{id}': OWNING_RIDER,
  'POST /bookings/{id}/cancel': OWNING_RIDER,
  'PUT /bookings/{id}/waitlist': OWNING_RIDER,
  'DELETE /bookings/{id}/waitlist': OWNING_RIDER,
  'GET /bookings/{id}/alternatives': OWNING_RIDER,
  'POST /bookings/{id}/move': OWNING_RIDER,
  'PUT /bookings/{id}/not-coming': OWNING_RIDER,
  'GET /me/savings': ANY_RIDER,
  'GET /me/commute': ANY_RIDER,
  'PATCH /standing-reservations/{id}': OWNING_RIDER,
  'POST /standing-reservations/{id}/resume': OWNING_RIDER,
  'POST /standing-reservations/{id}/end': OWNING_RIDER,
  'GET /away-periods/preview': ANY_RIDER,
  'POST /away-periods': ANY_RIDER,
  'DELETE /away-periods/{id}': OWNING_RIDER,
  'PUT /me/calendar': ANY_RIDER,
  'DELETE /me/calendar': ANY_RIDER,
  'PUT /me/card': ANY_RIDER,
  'POST /charges/pay': ANY_RIDER,
  'GET /charges': ANY_RIDER,
  'GET /statements/{month}': ANY_RIDER,
  'GET /route-requests': ANY_RIDER,
  'POST /route-requests': ANY_RIDER,
  'DELETE /route-requests/{id}': OWNING_RIDER,
  'GET /runs': ANY_DRIVER,
  'GET /tickets/{id}': ANY_DRIVER,
  'GET /runs/{id}': OWNING_DRIVER,
  'POST /runs/{id}/actions': OWNING_DRIVER,
  'POST /runs/{id}/positions': OWNING_DRIVER,
  'GET /runs/{id}/tracking': OWNING_USER,
};
const OPERATION_NAMES = Object.keys(ACCESS_RULES).sort();

let server;
let examples;

/** One server for the enclosing group, since building the resources takes many requests. */
function shareServer() {
  beforeAll(async () => {
    server = await startTestServer();
    examples = await createExampleCalls(server);
  });
  afterAll(() => server.stop());
}

async function readOpenApiOperations() {
  const { paths } = JSON.parse((await sendRequest(server, '/openapi.json')).text);
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      needsSession: security.length > 0,
    })),
  );
}

async function sendAsStrangers(call) {
  const owner = call.token === examples.driver.token ? examples.driver : examples.rider;
  const revoked = await signInDirectly(server, owner.id);
  await revoked.call(signOut, { body: { everywhere: false } });
  const sendAs = ({ token }) => sendCall(server, { ...call, token });
  return {
    nobody: await sendAs({ token: undefined }),
    revoked: await sendAs(revoked),
    otherRider: await sendAs(await createRider(server)),
    otherDriver: await sendAs(await createDriver(server)),
  };
}

async function readOwnersRows() {
  const rows = await readAllRows(server.db);
  const ownedIds = [examples.rider.id, examples.currentTrip.run_id];
  return rows.filter((row) => ownedIds.some((id) => row.includes(id)));
}

describe('strangers', () => {
  shareServer();

  test('every operation in the OpenAPI document has an access rule', async () => {
    const operations = await readOpenApiOperations();

    expect(new Set(operations.map(({ name }) => name))).toEqual(new Set(OPERATION_NAMES));
  });

  test('the OpenAPI document asks for a session wherever the server does', async () => {
    const operations = await readOpenApiOperations();

    expect(operations).toEqual(
      operations.map(({ name }) => ({ name, needsSession: ACCESS_RULES[name]?.nobody === 401 })),
    );
  });

  describe.for(OPERATION_NAMES)('%s', (operationName) => {
    let rowsBefore;
    let responses;

    beforeAll(async () => {
      // These two inputs are credentials, which a stranger can only guess.
      const guessedInputs = {
        'POST /auth/otp/verify': ({ body }) => ({
          body: { ...body, code: body.code === '000000' ? '000001' : '000000' },
        }),
        'GET /calendars/{token}/trips.ics': () => ({ params: { token: 'a'.repeat(43) } }),
      };
      const call = examples.getCall(operationName);
      const input = guessedInputs[operationName]?.(call.input) ?? call.input;
      rowsBefore = await readOwnersRows();
      responses = await sendAsStrangers({ ...call, input });
    });

    test('answers as its rule says', () => {
      const outcomes = Object.entries(responses).map(([caller, { status }]) => [
        caller,
        status < 300 ? ALLOWED : status,
      ]);

      expect(Object.fromEntries(outcomes)).toEqual(ACCESS_RULES[operationName]);
    });

    test("reveals nothing of the owner's", () => {
      const { rider, pastTrip, currentTrip, middayStanding, notice, routeRequest } = examples;
      const privateValues = [
        ...[rider, pastTrip, currentTrip, middayStanding, notice, routeRequest].map(({ id }) => id),
        rider.name,
        rider.email,
        currentTrip.run_id,
        examples.calendarToken,
        server.processor.debits[0].reference,
      ];
      const responseText = JSON.stringify(responses);

      expect(privateValues.filter((value) => responseText.includes(value))).toEqual([]);
    });

    test("changes nothing of the owner's", async () => {
      expect(rowsBefore).not.toEqual([]);
      expect(await readOwnersRows()).toEqual(rowsBefore);
    });
  });
});

// The control: a stranger's 404 means something only if the same request works for the owner.
describe('the owner', () => {
  shareServer();

  test.for(OPERATION_NAMES)('%s succeeds', async (operationName) => {
    const { status, text } = await sendCall(server, examples.getCall(operationName));

    expect(status, text).toBeLessThan(300);
  });
});
