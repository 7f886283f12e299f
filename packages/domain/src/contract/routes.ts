import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  cents,
  coordinates,
  id,
  idParams,
  latitude,
  localDate,
  localTime,
  longitude,
} from './fields';

const place = coordinates.extend({ address: z.string(), is_stop: z.boolean() });
export type Place = z.infer<typeof place>;

export const listPlaces = defineEndpoint({
  method: 'GET',
  path: '/places',
  access: 'rider',
  summary: 'List the stops and addresses for autocomplete on the device',
  response: z.object({ version: z.string(), places: z.array(place) }),
});

const journey = z.object({
  route_id: id,
  route_name: z.string(),
  pickup_stop_id: id,
  pickup_name: z.string(),
  pickup_walk_meters: z.int(),
  dropoff_stop_id: id,
  dropoff_name: z.string(),
  dropoff_walk_meters: z.int(),
  duration_min: z.int(),
  km: z.number(),
  price_cents: cents,
  currency: z.string(),
  departures: z.array(z.object({ schedule_id: id, pickup_time: localTime })),
});
export type Journey = z.infer<typeof journey>;

function createQueryNumberSchema(schema: z.ZodNumber) {
  // Number('') is 0, which is a valid coordinate.
  return z.preprocess(
    (text: number | string) => (String(text).trim() === '' ? NaN : Number(text)),
    schema,
  );
}

export const searchRoutes = defineEndpoint({
  method: 'GET',
  path: '/routes',
  access: 'rider',
  summary: 'Find routes with stops within 800 m of an origin and a destination',
  query: z.object({
    origin_lat: createQueryNumberSchema(latitude),
    origin_lng: createQueryNumberSchema(longitude),
    dest_lat: createQueryNumberSchema(latitude),
    dest_lng: createQueryNumberSchema(longitude),
  }),
  response: z.array(journey),
});

export const stop = coordinates.extend({
  id,
  name: z.string(),
  km_from_start: z.number(),
  offset_min: z.int(),
  pickup_allowed: z.boolean(),
  dropoff_allowed: z.boolean(),
});
export type Stop = z.infer<typeof stop>;

const schedule = z.object({ id, depart_time: localTime, weekdays: z.array(z.int()) });
export type Schedule = z.infer<typeof schedule>;

const route = z.object({
  id,
  name: z.string(),
  active: z.boolean(),
  rate_cents_per_km: cents,
  currency: z.string(),
  shape: z.array(coordinates).nullable(),
  stops: z.array(stop),
  schedules: z.array(schedule),
});
export type Route = z.infer<typeof route>;

export const getRoute = defineEndpoint({
  method: 'GET',
  path: '/routes/:id',
  access: 'rider',
  summary: 'Read a route with its stops and departures',
  params: idParams,
  response: route,
});

export const skipReason = z.enum(['departed', 'not_running', 'already_held', 'not_open_yet']);
export type SkipReason = z.infer<typeof skipReason>;

const availability = z.object({
  today: localDate.describe("In the route's time zone."),
  dates: z.array(
    z.object({ date: localDate, seats_left: z.int(), skip_reason: skipReason.nullable() }),
  ),
  punctuality: z.array(z.object({ stop_id: id, on_time_count: z.int(), run_count: z.int() })),
});
export type Availability = z.infer<typeof availability>;

export const getAvailability = defineEndpoint({
  method: 'GET',
  path: '/schedules/:id/availability',
  access: 'rider',
  summary: "Read a departure's seats left on each date, and its punctuality",
  params: idParams,
  response: availability,
});
