import { listPlaces, searchRoutes } from '@shuttle/domain/contract/routes';
import { sql } from '@shuttle/server/database/database';
import type { Caller } from '../testing/people';
import type { TestServer } from '../testing/test-server';
import { DEMO_DESTINATION_ADDRESS, DEMO_ORIGIN_ADDRESS } from './addresses';

export async function searchDemoCommute(rider: Caller) {
  const { places } = await rider.call(listPlaces);
  const origin = places.find(({ address }) => address === DEMO_ORIGIN_ADDRESS)!;
  const destination = places.find(({ address }) => address === DEMO_DESTINATION_ADDRESS)!;
  const [journey] = await rider.call(searchRoutes, {
    query: {
      origin_lat: origin.lat,
      origin_lng: origin.lng,
      dest_lat: destination.lat,
      dest_lng: destination.lng,
    },
  });
  return journey!;
}

/** A test server runs no sweeps, so its jobs always count as stalled. */
export function listProblems({ db }: TestServer) {
  return db.query(sql`select problem, subject from ops.attention where problem <> 'stalled job'`);
}
