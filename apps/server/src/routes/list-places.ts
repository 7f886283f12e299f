import type { EndpointOutput } from '@shuttle/domain/contract/endpoint';
import type * as contract from '@shuttle/domain/contract/routes';
import { LRUCache } from 'lru-cache';
import { sql, type Queryable } from '../database/database';
import { SerializedJson, type RequestContext } from '../http/route';

async function serializePlaces(db: Queryable, version: string) {
  // Routes that share a stop each have a row for it, as do the two sides of a street.
  const places = await db.query<contract.Place>(sql`
    select distinct on (address, round(lat * 200), round(lng * 200)) *
    from (
      select stop.name as address, lat, lng, true as is_stop
      from stop
      join route on route.id = stop.route_id
      where route.active and (pickup_allowed or dropoff_allowed)
      union all
      select address, lat, lng, false from place
    ) places
    order by address, round(lat * 200), round(lng * 200), lat, lng`);
  return new SerializedJson<EndpointOutput<typeof contract.listPlaces>>(
    JSON.stringify({ version, places }),
  );
}

// A large city has tens of thousands of places, and every phone asks for the same list.
const responsesByVersion = new LRUCache<
  string,
  Awaited<ReturnType<typeof serializePlaces>>,
  Queryable
>({
  max: 4,
  ignoreFetchAbort: true,
  fetchMethod: (version, _staleValue, { context: db }) => serializePlaces(db, version),
});

export async function listPlaces({ db }: RequestContext<typeof contract.listPlaces>) {
  const setting = await db.queryOne<{ places_version: string }>(
    sql`select places_version from setting`,
  );
  return responsesByVersion.forceFetch(setting.places_version, { context: db });
}
