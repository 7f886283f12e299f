import { randomUUID } from 'node:crypto';
import {
  createRouteRequest,
  listRouteRequests,
  withdrawRouteRequest,
} from '@shuttle/domain/contract/requests';
import { expect } from 'vitest';
import { createRider, createRiders, getNotices } from '@shuttle/dev/testing/people';
import { getPointAtKm } from '@shuttle/dev/testing/rides';
import { addDeparture, createRoute } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';

/** By default, a journey that the default route serves from its second stop, arriving at 08:35. */
async function sendRequest(rider, { originKm = 2, destinationKm = 11.3, ...overrides } = {}) {
  const origin = getPointAtKm(originKm);
  const destination = getPointAtKm(destinationKm);
  const body = {
    id: randomUUID(),
    origin_lat: origin.lat,
    origin_lng: origin.lng,
    dest_lat: destination.lat,
    dest_lng: destination.lng,
    arrive_by: '08:45',
    weekdays: [1, 3],
    ...overrides,
  };
  await rider.call(createRouteRequest, { body });
  return { id: body.id };
}

function sendRequests(rider, count) {
  return Array.from({ length: count }, () => sendRequest(rider));
}

function getExpectedLink({ id, scheduleId, stops }) {
  return `/route/${id}?schedule=${scheduleId}&pickup=${stops[1].id}&dropoff=${stops[3].id}&weekdays=1,3`;
}

test('saves a repeated request once, as open', async ({ rider }) => {
  const details = {
    id: randomUUID(),
    arrive_by: '8h45',
    origin_label: 'Home',
    note: ' By the gate ',
  };

  await sendRequest(rider, details);
  await sendRequest(rider, details);

  expect(await rider.call(listRouteRequests)).toMatchObject([
    { status: 'open', arrive_by: '08:45', origin_label: 'Home', note: 'By the gate', link: null },
  ]);
});

test('accepts five of twelve concurrent requests', async ({ rider }) => {
  const results = await Promise.allSettled(sendRequests(rider, 12));

  expect(results.filter(({ reason }) => reason?.code === 'too_many_requests')).toHaveLength(7);
  expect(await rider.call(listRouteRequests)).toHaveLength(5);
});

test('makes room for another request when one is withdrawn', async ({ rider }) => {
  const [withdrawn] = await Promise.all(sendRequests(rider, 5));

  await rider.call(withdrawRouteRequest, { params: withdrawn });
  const added = await sendRequest(rider);

  const ids = (await rider.call(listRouteRequests)).map(({ id }) => id);
  expect(ids).toContain(added.id);
  expect(ids).not.toContain(withdrawn.id);
});

test("refuses to withdraw another rider's request", async ({ server, rider }) => {
  const params = await sendRequest(await createRider(server));

  await expect(rider.call(withdrawRouteRequest, { params })).rejects.toMatchObject({ status: 404 });
});

test('counts other riders with a similar journey, each once and only from three', async ({
  server,
  rider,
}) => {
  const [first, second, third] = await createRiders(server, 3);
  for (const sender of [rider, first, second, second]) await sendRequest(sender);
  expect(await rider.call(listRouteRequests)).toMatchObject([{ similar_rider_count: null }]);

  await sendRequest(third, { originKm: 2.7, destinationKm: 12, arrive_by: '09:15', weekdays: [3] });

  expect(await rider.call(listRouteRequests)).toMatchObject([{ similar_rider_count: 3 }]);
});

test('does not count a journey with other places, times or days', async ({ server, rider }) => {
  await sendRequest(rider);
  for (const similarRider of await createRiders(server, 3)) await sendRequest(similarRider);

  for (const difference of [
    { originKm: 2.9 },
    { destinationKm: 12.2 },
    { arrive_by: '09:16' },
    { weekdays: [2] },
  ]) {
    await sendRequest(await createRider(server), difference);
  }

  expect(await rider.call(listRouteRequests)).toMatchObject([{ similar_rider_count: 3 }]);
});

test('opens the requests that a new route serves, with one notice that links to it', async ({
  server,
  rider,
}) => {
  await Promise.all(sendRequests(rider, 2));

  const link = getExpectedLink(await createRoute(server));

  expect(await rider.call(listRouteRequests)).toMatchObject([
    { status: 'opened', link },
    { status: 'opened', link },
  ]);
  expect(await getNotices(rider)).toMatchObject([{ kind: 'request_opened', link }]);
});

test('opens a request when an existing route gets a departure that serves it', async ({
  server,
  rider,
  route,
}) => {
  await sendRequest(rider, { arrive_by: '09:45' });

  const departure = await addDeparture(server, route, { time: '09:00' });

  expect(await getNotices(rider)).toMatchObject([
    { kind: 'request_opened', link: getExpectedLink(departure) },
  ]);
});

test('leaves open the requests that a new route does not serve', async ({ server }) => {
  const differences = [
    { arrive_by: '08:34' },
    { arrive_by: '08:56' },
    { originKm: 3.2 },
    { destinationKm: 11.6 },
    { originKm: 11.2, destinationKm: 2.3 },
    { weekdays: [5, 6] },
  ];
  for (const difference of differences) await sendRequest(await createRider(server), difference);

  await createRoute(server);

  expect(await server.runAsOperator('select distinct status from route_request')).toEqual([
    { status: 'open' },
  ]);
});

test('tells the rider when the operator declines a request', async ({ server, rider }) => {
  await sendRequest(rider, { origin_label: 'Home', dest_label: 'Office' });

  await server.runAsOperator(`update route_request set status = 'declined'`);

  expect(await getNotices(rider)).toMatchObject([
    { kind: 'request_declined', body: expect.stringContaining('Home to Office by 08:45') },
  ]);
});

test('refuses to mark a request opened while no departure serves it', async ({ server, rider }) => {
  await sendRequest(rider);

  await expect(server.runAsOperator(`update route_request set status = 'opened'`)).rejects.toThrow(
    'No departure serves this request',
  );
});
