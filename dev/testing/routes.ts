import type { LatLng } from '@shuttle/domain/geo';
import { sql } from '@shuttle/server/database/database';
import { MONDAY, type TestServer } from './test-server';

type StopDefinition = LatLng & { name: string; km_from_start: number; offset_min: number };

/** Four stops on one meridian, so the straight-line distances equal the kilometres. */
export const STOPS = [
  { name: 'Jardim Botânico', lat: -30.1, lng: -51.2, km_from_start: 0, offset_min: 0 },
  { name: 'Praça São João', lat: -30.079316, lng: -51.2, km_from_start: 2.3, offset_min: 6 },
  { name: 'Riverside Market', lat: -30.034349, lng: -51.2, km_from_start: 7.3, offset_min: 25 },
  { name: 'Tech Park', lat: -29.999276, lng: -51.2, km_from_start: 11.2, offset_min: 35 },
] as const satisfies StopDefinition[];

type ScheduleOptions = { time?: string; weekdays?: number[]; capacity?: number; driverId?: string };

type RouteOptions = ScheduleOptions & {
  name?: string;
  rate?: number;
  stops?: readonly StopDefinition[];
  timeZone?: string;
};

/** A route, seen through one of its departures. */
export type TestRoute = {
  id: string;
  rate: number;
  stops: (StopDefinition & { id: string })[];
  scheduleId: string;
};

export async function addDeparture(
  { db }: TestServer,
  route: Omit<TestRoute, 'scheduleId'>,
  { time = '08:00', weekdays = [1, 2, 3, 4, 5], capacity = 20, driverId }: ScheduleOptions = {},
): Promise<TestRoute> {
  const schedule = await db.queryOne<{ id: string }>(sql`
    insert into schedule (route_id, depart_time, weekdays, vehicle_capacity, driver_id, vehicle_plate)
    values (${route.id}, ${time}, ${weekdays}, ${capacity}, ${driverId}, 'IVA2B34')
    returning id`);
  return { ...route, scheduleId: schedule.id };
}

/** By default "North Line": STOPS at 25 cents per km, leaving at 08:00 from Monday to Friday. */
export async function createRoute(
  server: TestServer,
  options: RouteOptions = {},
): Promise<TestRoute> {
  const { name = 'North Line', rate = 25, timeZone } = options;
  const { id } = await server.db.queryOne<{ id: string }>(sql`
    select ops.open_route(${name}, ${rate}, ${JSON.stringify(options.stops ?? STOPS)}, time_zone => ${timeZone}) as id`);
  const stops = await server.db.query<TestRoute['stops'][number]>(sql`
    select * from stop where route_id = ${id} order by seq`);
  return addDeparture(server, { id, rate, stops }, options);
}

export async function getRunId(
  { db }: TestServer,
  route: TestRoute,
  date = MONDAY,
): Promise<string> {
  const run = await db.queryOne<{ id: string }>(sql`
    select id from run where schedule_id = ${route.scheduleId} and date = ${date}`);
  return run.id;
}
