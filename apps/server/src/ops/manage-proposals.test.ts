import { listRouteRequests } from '@shuttle/domain/contract/requests';
import { expect } from 'vitest';
import { getNotices } from '@shuttle/dev/testing/people';
import { STOPS } from '@shuttle/dev/testing/routes';
import { test as serverTest } from '@shuttle/dev/testing/server-test';
import { saveProposals } from '../requests/plan-store';
import { expectRefusal, requestRoute } from './test-fixtures';

const test = serverTest.extend({
  // Proposal 1 follows STOPS, and seats the rider's request from its first stop to its last.
  proposal: [
    async ({ server, rider }, provide) => {
      await requestRoute(rider, STOPS[0], STOPS[3]);
      const [request] = await rider.call(listRouteRequests);
      const stops = STOPS.map((stop) => ({
        ...stop,
        kmFromStart: stop.km_from_start,
        offsetMin: stop.offset_min,
      }));
      await provide(
        await saveProposals(server.db, [
          {
            departMinutes: 8 * 60,
            weekdays: [1, 3],
            stops,
            riders: [{ requestIds: [request.id] }],
          },
        ]),
      );
    },
    { auto: true },
  ],
});

async function openProposal(server) {
  const [{ answer }] = await server.runAsOperator(`
    update proposal set name = 'East';
    update proposal_stop set name = 'Stop ' || seq;
    select ops.open_proposal(1, 30, seats => 14) as answer`);
  return answer;
}

async function getRequestStatus(rider) {
  return (await rider.call(listRouteRequests))[0].status;
}

async function listKilometres(server) {
  const stops = await server.runAsOperator('select km_from_start from proposal_stop order by seq');
  return stops.map((stop) => stop.km_from_start);
}

test('marks the requests of a planned proposal and tells their riders', async ({
  server,
  rider,
}) => {
  await server.runAsOperator(`update proposal set status = 'planned'`);

  expect(await getRequestStatus(rider)).toBe('planned');
  expect(await getNotices(rider)).toMatchObject([{ kind: 'request_planned' }]);
});

test.for([`update proposal set status = 'draft'`, 'delete from proposal'])(
  'reopens planned requests after: %s',
  async (statement, { server, rider }) => {
    await server.runAsOperator(`update proposal set status = 'planned'`);

    await server.runAsOperator(statement);

    expect(await getRequestStatus(rider)).toBe('open');
  },
);

test('opens a proposal and links each rider to their stops and days', async ({ server, rider }) => {
  await server.runAsOperator(`update proposal set status = 'planned'`);

  await openProposal(server);

  const [departure] = await server.runAsOperator<Record<string, string>>(
    'select * from ops.timetable',
  );
  const stops = await server.runAsOperator<{ id: string }>('select id from stop order by seq');
  expect(departure).toMatchObject({
    route: 'East',
    departs: '08:00',
    seats: 14,
    rate_cents_per_km: 30,
  });
  expect(await getNotices(rider, 'request_opened')).toMatchObject([
    {
      link: `/route/${departure.route_id}?schedule=${departure.schedule_id}&pickup=${stops[0].id}&dropoff=${stops[3].id}&weekdays=1,3`,
    },
  ]);
});

test('counts the riders whom an adjustment leaves too far from a stop', async ({ server }) => {
  const listProposals = () =>
    server.runAsOperator('select riders, riders_too_far from ops.proposal_list');
  expect(await listProposals()).toEqual([{ riders: 1, riders_too_far: 0 }]);

  await server.runAsOperator('update proposal_stop set lat = lat + 0.008 where seq = 1');

  expect(await listProposals()).toEqual([{ riders: 1, riders_too_far: 1 }]);
});

test('reopens a request that the adjusted stops no longer serve', async ({ server, rider }) => {
  await server.runAsOperator(`update proposal set status = 'planned'`);
  await server.runAsOperator('delete from proposal_stop where seq = 1');

  expect(await openProposal(server)).toBe('Opened "East" for 0 of its 1 request.');
  expect(await getRequestStatus(rider)).toBe('open');
});

test('estimates road kilometres again when a stop is added', async ({ server }) => {
  await server.runAsOperator(`
    update proposal_stop set seq = seq + 1 where seq >= 2;
    insert into proposal_stop (proposal_id, seq, lat, lng) values (1, 2, -30.091007, -51.2)`);

  expect(await listKilometres(server)).toEqual([0, 1.3, 2.99, 9.49, 14.56]);
});

test('keeps kilometres that the operator gives with a move', async ({ server }) => {
  await server.runAsOperator(
    'update proposal_stop set lat = -30.08, km_from_start = 2.5 where seq = 2',
  );

  expect(await listKilometres(server)).toEqual([0, 2.5, 7.3, 11.2]);
});

test('explains how to make room for a stop whose seq is taken', async ({ server }) => {
  await expectRefusal(
    server.runAsOperator(
      'insert into proposal_stop (proposal_id, seq, lat, lng) values (1, 2, -30.09, -51.2)',
    ),
    'have seq 2',
    'SET seq = seq + 1',
  );
});

test('refuses to open a proposal with an unnamed stop', async ({ server }) => {
  await expectRefusal(
    server.runAsOperator(`update proposal set name = 'East'; select ops.open_proposal(1, 30)`),
    'need a name',
  );
});

test('refuses to mark a proposal opened without its route', async ({ server }) => {
  await expectRefusal(
    server.runAsOperator(`update proposal set status = 'opened'`),
    'opened by a function',
    'ops.open_proposal',
  );
});

test('refuses to edit or reopen an opened proposal', async ({ server }) => {
  await openProposal(server);

  await expectRefusal(
    server.runAsOperator(`update proposal set status = 'draft'`),
    'already a route',
  );
  await expectRefusal(
    server.runAsOperator(`update proposal_stop set name = 'Gate'`),
    'already a route',
  );
  await expectRefusal(
    server.runAsOperator('select ops.open_proposal(1, 30)'),
    'no unopened proposal',
  );
});

test('tells a rider whose request is declined', async ({ server, rider }) => {
  await server.runAsOperator(`update route_request set status = 'declined'`);

  expect(await getNotices(rider)).toMatchObject([{ kind: 'request_declined' }]);
});
