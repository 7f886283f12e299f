import { updateAccount } from '@shuttle/domain/contract/accounts';
import { reserveSeats } from '@shuttle/domain/contract/bookings';
import { createCalendarFeed, getCalendar, getCommute } from '@shuttle/domain/contract/commute';
import { createRouteRequest, listRouteRequests } from '@shuttle/domain/contract/requests';
import { expect } from 'vitest';
import { buildRouteRequest } from '@shuttle/dev/testing/commuter';
import { createRider } from '@shuttle/dev/testing/people';
import { sendRequest } from '@shuttle/dev/testing/raw-client';
import { bookTrip, buildReservation } from '@shuttle/dev/testing/rides';
import { createRoute } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/shared-server-test';

const CODE_PATH = '/auth/otp/request';
const XML_HEADERS = { 'content-type': 'text/xml' };

test.for([
  { input: 'truncated JSON', part: 'body', method: 'POST', body: '{"email":' },
  { input: 'a __proto__ key', part: 'body', method: 'POST', body: '{"__proto__":{}}' },
  { input: 'XML', part: 'body', status: 415, method: 'POST', body: '<a/>', headers: XML_HEADERS },
  { input: 'a lone surrogate in the path', part: 'url', path: '/bookings/%ED%A0%80' },
  { input: 'a plain request for the socket', part: 'upgrade', path: '/live' },
])('refuses $input', async ({ part, status = 400, path = CODE_PATH, ...request }, { server }) => {
  const response = await sendRequest(server, path, request);

  expect({ status: response.status, ...JSON.parse(response.text) }).toEqual({
    status,
    code: 'invalid_input',
    message: expect.stringMatching(`^${part}: `),
  });
});

test('treats upper-case ids as the same ids', async ({ rider, route }) => {
  const body = buildReservation(route);
  const upperCaseBody = JSON.parse(
    JSON.stringify(body).replace(/[\da-f-]{36}/g, (id) => id.toUpperCase()),
  );

  const reservation = await rider.call(reserveSeats, { body: upperCaseBody });

  expect(await rider.call(reserveSeats, { body })).toEqual(reservation);
});

test('stores a lone surrogate as the replacement character', async ({ rider }) => {
  const account = await rider.call(updateAccount, { body: { name: 'Ana \ud83d' } });

  expect(account.name).toBe('Ana \ufffd');
});

test("keeps one rider's tiny coordinate from breaking another's list", async ({
  server,
  rider,
}) => {
  const neighbor = await createRider(server);
  await rider.call(createRouteRequest, { body: { ...buildRouteRequest(), origin_lat: 0 } });

  await neighbor.call(createRouteRequest, { body: { ...buildRouteRequest(), origin_lat: 1e-200 } });

  expect(await rider.call(listRouteRequests)).toHaveLength(1);
});

test('keeps a route name from adding lines to a calendar', async ({ server, rider }) => {
  await bookTrip(
    rider,
    await createRoute(server, { name: 'North\r\nATTENDEE:mailto:a@example.com' }),
  );
  await rider.call(createCalendarFeed);
  const { calendar_token: token } = await rider.call(getCommute);

  const calendar = await rider.call(getCalendar, { params: { token } });

  expect(calendar.match(/^.*ATTENDEE/gm)).toEqual([expect.stringMatching(/^DESCRIPTION:North/)]);
});
