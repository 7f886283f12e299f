import type { Stop } from '@shuttle/domain/contract/routes';
import { buildRouteLine } from '@shuttle/domain/tracking/route-line';
import { sql, type Queryable } from '@shuttle/server/database/database';
import { DEMO_TIME_ZONE, type Corridor, type Direction } from './corridors';

/** 20 km/h: rush-hour traffic, stops included. */
const MINUTES_PER_KM = 3;

export const VAN_CAPACITY = 15;

export type DemoRoute = { id: string; rate_cents_per_km: number; stops: Stop[] };

/** Stored as import_key, so that a renamed route is still recognised. */
function getRouteKey(corridor: Corridor, direction: Direction): string {
  return `demo:${corridor.key}:${direction}`;
}

export async function findRoute(db: Queryable, corridor: Corridor, direction: Direction) {
  const [route] = await db.query<DemoRoute>(sql`
    select id, rate_cents_per_km, to_json(array(select stop from stop where route_id = route.id order by seq)) as stops
    from route where import_key = ${getRouteKey(corridor, direction)}`);
  return route;
}

function measureRoute(waypoints: Corridor['waypoints']) {
  const shape = waypoints.map(([lat, lng]) => ({ lat, lng }));
  const stopPoints = waypoints.flatMap(([lat, lng, name]) => (name ? [{ name, lat, lng }] : []));
  const stops = buildRouteLine(stopPoints, shape).stopMeters.map((meters, index) => ({
    ...stopPoints[index],
    km_from_start: meters / 1000,
    offset_min: Math.round((meters / 1000) * MINUTES_PER_KM),
  }));
  return { shape, stops };
}

export async function openRoute(db: Queryable, corridor: Corridor, direction: Direction) {
  const { district, waypoints } = corridor;
  const isMorning = direction === 'morning';
  const name = isMorning ? `${district} to Centro` : `Centro to ${district}`;
  const { shape, stops } = measureRoute(isMorning ? waypoints : waypoints.toReversed());

  const { id } = await db.queryOne<{ id: string }>(sql`
    select ops.open_route(
      ${name}, ${corridor.rateCentsPerKm}, ${JSON.stringify(stops)}, time_zone => ${DEMO_TIME_ZONE}
    ) as id`);
  await db.query(sql`
    update route set
      shape = ${JSON.stringify(shape)},
      eta_estimator = ${corridor.etaEstimator},
      import_key = ${getRouteKey(corridor, direction)}
    where id = ${id}`);
  return (await findRoute(db, corridor, direction))!;
}
