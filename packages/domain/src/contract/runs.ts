import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  bookingStatus,
  coordinates,
  id,
  idParams,
  instant,
  localDate,
  localTime,
  runStatus,
} from './fields';

export const MAX_ACTIONS_PER_REQUEST = 200;

const run = z.object({
  id,
  route_name: z.string(),
  date: localDate,
  depart_time: localTime,
  departs_at: instant,
  start_opens_at: instant,
  start_opens_time: localTime,
  status: runStatus,
  started_at: instant.nullable(),
  vehicle_plate: z.string().nullable(),
  passenger_count: z.int(),
});
export type Run = z.infer<typeof run>;

const runStop = coordinates.extend({
  id,
  name: z.string(),
  scheduled_at: instant,
  scheduled_time: localTime,
});
export type RunStop = z.infer<typeof runStop>;

const passenger = z.object({
  booking_id: id,
  name: z.string(),
  pickup_stop_id: id,
  dropoff_stop_id: id,
  status: bookingStatus,
  is_not_coming: z.boolean(),
});
export type Passenger = z.infer<typeof passenger>;

/** Everything that a driver needs to complete a run offline. */
const manifest = run.extend({
  shape: z.array(coordinates).nullable(),
  stops: z.array(runStop),
  passengers: z.array(passenger),
  cancelled_booking_ids: z.array(id),
});
export type Manifest = z.infer<typeof manifest>;

export const listRuns = defineEndpoint({
  method: 'GET',
  path: '/runs',
  access: 'driver',
  summary: "List the driver's runs of today, and earlier unfinished ones",
  response: z.array(run),
});

export const getManifest = defineEndpoint({
  method: 'GET',
  path: '/runs/:id',
  access: 'driver',
  summary: "Read a run's stops and passenger list",
  params: idParams,
  response: manifest,
});

const action = z.object({
  id: id.describe('Chosen by the client. A repeat has no effect.'),
  occurred_at: instant,
});
const driverAction = z.discriminatedUnion('type', [
  action.extend({ type: z.literal('start') }),
  action.extend({
    type: z.literal('mark'),
    booking_id: id,
    status: bookingStatus.extract(['boarded', 'no_show', 'confirmed']),
  }),
  action.extend({ type: z.literal('finish') }),
]);
export type DriverAction = z.infer<typeof driverAction>;

const actionOutcome = z.enum([
  'applied',
  'sent_to_operator',
  'run_cancelled',
  'booking_cancelled',
  'driver_replaced',
  'not_started',
  'too_early',
]);
export type ActionOutcome = z.infer<typeof actionOutcome>;

export const sendDriverActions = defineEndpoint({
  method: 'POST',
  path: '/runs/:id/actions',
  access: 'driver',
  summary: 'Start a run, mark riders or finish it, in the given order',
  params: idParams,
  body: z.object({ actions: z.array(driverAction).min(1).max(MAX_ACTIONS_PER_REQUEST) }),
  response: z.object({
    results: z.array(z.object({ action_id: id, outcome: actionOutcome })),
    manifest: manifest.nullable().describe('Null if the run now has another driver.'),
  }),
});

const ticketLookup = z.object({
  date: localDate,
  pickup_time: localTime,
  is_cancelled: z.boolean(),
});
export type TicketLookup = z.infer<typeof ticketLookup>;

export const lookUpTicket = defineEndpoint({
  method: 'GET',
  path: '/tickets/:id',
  access: 'driver',
  summary: 'Read when a scanned ticket is valid, without personal data',
  params: idParams,
  response: ticketLookup,
});
