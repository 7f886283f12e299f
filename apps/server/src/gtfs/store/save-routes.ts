import { sql, type Queryable } from '../../database/database';
import { hasRowUpdate } from '../plan/classify-change';
import type { RoutePlan } from '../plan/plan-types';
import { formatImportKey } from './import-keys';

function toRecordset(plans: RoutePlan[]) {
  const rows = plans.map(({ after, geometry }) => ({
    ...after,
    ...geometry,
    import_key: formatImportKey(after),
  }));
  return sql`jsonb_populate_recordset(null::route, ${JSON.stringify(rows)})`;
}

export async function saveRoutes(db: Queryable, plans: RoutePlan[]): Promise<void> {
  await db.query(sql`
    insert into route (id, name, rate_cents_per_km, time_zone, shape, import_key)
    select id, name, rate_cents_per_km, time_zone, shape, import_key
    from ${toRecordset(plans.filter(({ before }) => !before))}`);
  // time_zone is null where the plan has no geometry.
  await db.query(sql`
    update route set
      name = planned.name,
      rate_cents_per_km = planned.rate_cents_per_km,
      active = planned.active,
      import_key = planned.import_key,
      time_zone = coalesce(planned.time_zone, route.time_zone),
      shape = case when planned.time_zone is null then route.shape else planned.shape end
    from ${toRecordset(plans.filter(hasRowUpdate))} planned
    where route.id = planned.id`);
}

export async function saveStops(db: Queryable, plans: RoutePlan[]): Promise<void> {
  const deletedIds = plans.flatMap(({ stops }) => stops.deletedIds);
  const savedStops = plans.flatMap(({ stops }) => stops.saved);
  await db.query(sql`delete from stop where id = any (${deletedIds})`);
  await db.query(sql`
    insert into stop (
      id, route_id, seq, name, lat, lng, km_from_start, offset_min, pickup_allowed, dropoff_allowed
    )
    select
      id, route_id, seq, name, lat, lng, km_from_start, offset_min, pickup_allowed, dropoff_allowed
    from jsonb_populate_recordset(null::stop, ${JSON.stringify(savedStops)})
    on conflict (id) do update set
      seq = excluded.seq, name = excluded.name, lat = excluded.lat, lng = excluded.lng,
      km_from_start = excluded.km_from_start, offset_min = excluded.offset_min,
      pickup_allowed = excluded.pickup_allowed, dropoff_allowed = excluded.dropoff_allowed`);
}
