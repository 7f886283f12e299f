import type * as contract from '@shuttle/domain/contract/routes';
import { sql } from '../database/database';
import type { RequestContext } from '../http/route';
import { priceRow, type FareBasis } from './price-row';

const MAX_RESULTS = 200;

export async function searchRoutes({ db, query }: RequestContext<typeof contract.searchRoutes>) {
  const rows = await db.query<Omit<contract.Journey, 'km' | 'price_cents'> & FareBasis>(sql`
    select
      route.id as route_id,
      route.name as route_name,
      route.rate_cents_per_km,
      (select currency from setting),
      (pickup).id as pickup_stop_id,
      (pickup).name as pickup_name,
      (pickup).km_from_start as pickup_km,
      round(pickup_walk_meters) as pickup_walk_meters,
      (dropoff).id as dropoff_stop_id,
      (dropoff).name as dropoff_name,
      (dropoff).km_from_start as dropoff_km,
      round(dropoff_walk_meters) as dropoff_walk_meters,
      (dropoff).offset_min - (pickup).offset_min as duration_min,
      timetable.departures
    from app.find_journeys(
      point(${query.origin_lng}, ${query.origin_lat}), point(${query.dest_lng}, ${query.dest_lat})
    ) journey
    join route on route.id = journey.route_id
    join lateral (
      select json_agg(departure order by pickup_time) as departures, min(pickup_time) as first_time
      from (
        select
          id as schedule_id,
          to_char(depart_time + (pickup).offset_min * interval '1 minute', 'HH24:MI') as pickup_time
        from schedule
        where schedule.route_id = route.id and active
      ) departure
    ) timetable on first_time is not null
    order by journey.pickup_walk_meters + journey.dropoff_walk_meters, first_time, route.id
    limit ${MAX_RESULTS}`);
  return rows.map(priceRow);
}
