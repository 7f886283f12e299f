import { z } from 'zod';
import { countDays } from '../calendar-date';
import { defineEndpoint } from './endpoint';
import {
  bookingStatus,
  cents,
  createPageSchema,
  id,
  idParams,
  instant,
  localDate,
  localTime,
  pageQuery,
  runStatus,
  weekdays,
} from './fields';
import { skipReason } from './routes';

export const MAX_RESERVATION_DAYS = 56;

const cancelReason = z.enum([
  'rider',
  'moved',
  'standing_changed',
  'run_full',
  'run_started',
  'run_cancelled',
  'smaller_van',
  'operator',
]);
export type CancelReason = z.infer<typeof cancelReason>;

/** A booking with everything that its ticket shows offline. */
export const trip = z.object({
  id,
  run_id: id,
  route_id: id,
  route_name: z.string(),
  status: bookingStatus,
  cancel_reason: cancelReason.nullable(),
  date: localDate,
  pickup_stop_id: id,
  pickup_name: z.string(),
  pickup_at: instant,
  pickup_time: localTime,
  dropoff_stop_id: id,
  dropoff_name: z.string(),
  dropoff_at: instant,
  dropoff_time: localTime,
  cancellation_closes_at: instant,
  cancellation_closes_time: localTime,
  tracking_opens_at: instant,
  km: z.number(),
  price_cents: cents,
  currency: z.string(),
  vehicle_plate: z.string().nullable(),
  run_status: runStatus,
  is_not_coming: z.boolean(),
  waitlist: z.object({ position: z.int(), price_cents: cents, is_paused: z.boolean() }).nullable(),
});
export type Trip = z.infer<typeof trip>;

/** The stops of a journey and the price that the rider saw. A different price is refused. */
export const pricedStops = z.object({
  pickup_stop_id: id,
  dropoff_stop_id: id,
  expected_price_cents: cents,
});
export type PricedStops = z.infer<typeof pricedStops>;

export const reservationId = id.describe('Chosen by the client. A repeat books nothing twice.');

export const reservationDates = z
  .object({ weekdays, start_date: localDate, end_date: localDate })
  .refine((range) => range.end_date >= range.start_date, {
    path: ['end_date'],
    error: 'Choose an end date on or after the start date.',
  })
  .refine((range) => !(countDays(range.start_date, range.end_date) > MAX_RESERVATION_DAYS), {
    path: ['end_date'],
    error: 'Reserve at most 8 weeks at a time.',
  });

const reservation = z.object({
  trips: z.array(trip),
  skipped_dates: z.array(z.object({ date: localDate, reason: skipReason })),
});
export type Reservation = z.infer<typeof reservation>;

export const reserveSeats = defineEndpoint({
  method: 'POST',
  path: '/reservations',
  access: 'rider',
  summary: 'Request a seat on each matching date',
  body: reservationDates.safeExtend({
    ...pricedStops.shape,
    id: reservationId,
    schedule_id: id,
    keep_seat: z.boolean().default(false).describe('Also make it a standing reservation.'),
  }),
  response: reservation,
});

export const listUpcomingTrips = defineEndpoint({
  method: 'GET',
  path: '/bookings/upcoming',
  access: 'rider',
  summary: 'List every upcoming trip, soonest first',
  response: z.array(trip),
});

export const listPastTrips = defineEndpoint({
  method: 'GET',
  path: '/bookings/past',
  access: 'rider',
  summary: 'List past trips, latest first',
  query: pageQuery,
  response: createPageSchema(trip),
});

export const getTrip = defineEndpoint({
  method: 'GET',
  path: '/bookings/:id',
  access: 'rider',
  summary: 'Read one trip',
  params: idParams,
  response: trip,
});

export const cancelTrip = defineEndpoint({
  method: 'POST',
  path: '/bookings/:id/cancel',
  access: 'rider',
  summary: 'Cancel a trip, until 60 minutes before its pickup',
  params: idParams,
  response: trip,
});

export const getSavings = defineEndpoint({
  method: 'GET',
  path: '/me/savings',
  access: 'rider',
  summary: 'Estimate the money and CO2 saved by completed trips',
  response: z.object({
    km: z.number(),
    saved_cents: z.int(),
    co2_kg: z.number(),
    currency: z.string(),
  }),
});
