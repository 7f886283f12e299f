import { expect } from 'vitest';
import { getPointAtKm } from '@shuttle/dev/testing/rides';
import { createRoute } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';
import { sql } from '../database/database';
import { loadOpenRequests, saveProposals } from './plan-store';

const origin = getPointAtKm(2.3);
const destination = getPointAtKm(11.2);

async function insertRequest({ db }, rider, arriveBy = '08:45') {
  const { id } = await db.queryOne(sql`
    insert into route_request (rider_id, origin_lat, origin_lng, dest_lat, dest_lng, arrive_by, weekdays)
    values (${rider.id}, ${origin.lat}, ${origin.lng}, ${destination.lat}, ${destination.lng}, ${arriveBy}, '{1,3}')
    returning id`);
  return id;
}

function buildProposal(...requestIds) {
  const stops = [
    { ...origin, kmFromStart: 0, offsetMin: 0 },
    { ...destination, kmFromStart: 11.57, offsetMin: 28 },
  ];
  return { departMinutes: 8 * 60 + 5, weekdays: [1, 3], stops, riders: [{ requestIds }] };
}

test('sets aside the requests that an existing departure serves', async ({ server, rider }) => {
  await createRoute(server);
  await insertRequest(server, rider, '08:45');
  const id = await insertRequest(server, rider, '10:00');

  expect(await loadOpenRequests(server.db)).toMatchObject({
    alreadyServedCount: 1,
    requests: [
      { id, riderId: rider.id, origin, destination, arriveByMinutes: 600, weekdays: [1, 3] },
    ],
  });
});

test('saves a proposal where the console can see it', async ({ server, rider }) => {
  const [id] = await saveProposals(server.db, [buildProposal(await insertRequest(server, rider))]);

  expect(await server.runAsOperator('select * from ops.proposal_list')).toMatchObject([
    { id, status: 'draft', depart_time: '08:05:00', riders: 1, stops: 2, km: 11.57 },
  ]);
});

test('replaces only the drafts that the operator has not begun to name', async ({
  server,
  rider,
}) => {
  const [keptRequestId, replannedRequestId] = [
    await insertRequest(server, rider),
    await insertRequest(server, rider),
  ];
  const [namedId] = await saveProposals(server.db, [
    buildProposal(keptRequestId),
    buildProposal(replannedRequestId),
  ]);
  await server.runAsOperator(`update proposal set name = 'North' where id = $1`, [namedId]);

  const { requests } = await loadOpenRequests(server.db);
  const [newId] = await saveProposals(server.db, [buildProposal(replannedRequestId)]);

  expect(requests).toMatchObject([{ id: replannedRequestId }]);
  expect(await server.runAsOperator('select id from proposal order by id')).toEqual([
    { id: namedId },
    { id: newId },
  ]);
});
