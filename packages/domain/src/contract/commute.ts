import { z } from 'zod';
import { countDays } from '../calendar-date';
import { pricedStops, reservationId, trip } from './bookings';
import { defineEndpoint } from './endpoint';
import { cents, id, idParams, localDate, localTime, weekdays } from './fields';

const standingReservation = z.object({
  id,
  pickup_name: z.string(),
  dropoff_name: z.string(),
  pickup_time: localTime,
  weekdays,
  schedule_weekdays: z.array(z.int()),
  price_cents: cents,
  accepted_price_cents: cents,
  currency: z.string(),
  pause_reason: z.enum(['blocked', 'no_shows', 'price_rise', 'not_running']).nullable(),
});
export type StandingReservation = z.infer<typeof standingReservation>;

export const dateRange = z
  .object({ start_date: localDate, end_date: localDate })
  .refine((range) => range.end_date >= range.start_date, {
    path: ['end_date'],
    error: 'Choose a last day on or after the first.',
  })
  .refine((range) => !(countDays(range.start_date, range.end_date) > 366), {
    path: ['end_date'],
    error: 'Choose at most a year.',
  });
export type DateRange = z.infer<typeof dateRange>;

const commute = z.object({
  standing_reservations: z.array(standingReservation),
  away_periods: z.array(z.object({ id, start_date: localDate, end_date: localDate })),
  calendar_token: z.string().nullable(),
});
export type Commute = z.infer<typeof commute>;

export const getCommute = defineEndpoint({
  method: 'GET',
  path: '/me/commute',
  access: 'rider',
  summary: 'Read standing reservations, away periods and the calendar subscription',
  response: commute,
});

export const changeStandingDays = defineEndpoint({
  method: 'PATCH',
  path: '/standing-reservations/:id',
  access: 'rider',
  summary: "Change a standing reservation's days, cancelling the trips on dropped days",
  params: idParams,
  body: z.object({ weekdays }),
});

export const resumeStanding = defineEndpoint({
  method: 'POST',
  path: '/standing-reservations/:id/resume',
  access: 'rider',
  summary: 'Resume a paused standing reservation at the current price',
  params: idParams,
  body: pricedStops.pick({ expected_price_cents: true }),
});

export const endStanding = defineEndpoint({
  method: 'POST',
  path: '/standing-reservations/:id/end',
  access: 'rider',
  summary: 'End a standing reservation, keeping or cancelling its booked trips',
  params: idParams,
  body: z.object({ cancel_trips: z.boolean() }),
});

const awayOutcome = z.object({ cancelled: z.array(trip), past_cutoff: z.array(trip) });
export type AwayOutcome = z.infer<typeof awayOutcome>;

export const previewAway = defineEndpoint({
  method: 'GET',
  path: '/away-periods/preview',
  access: 'rider',
  summary: 'List what being away on these dates would cancel',
  query: dateRange,
  response: awayOutcome,
});

export const addAwayPeriod = defineEndpoint({
  method: 'POST',
  path: '/away-periods',
  access: 'rider',
  summary: 'Cancel the trips on these dates, and keep standing reservations off them',
  body: dateRange,
  response: awayOutcome,
});

export const removeAwayPeriod = defineEndpoint({
  method: 'DELETE',
  path: '/away-periods/:id',
  access: 'rider',
  summary: 'Remove an away period. Cancelled trips stay cancelled',
  params: idParams,
});

export const joinWaitlist = defineEndpoint({
  method: 'PUT',
  path: '/bookings/:id/waitlist',
  access: 'rider',
  summary: 'Wait for a seat on the full run of this booking, or accept its new price',
  params: idParams,
  body: pricedStops.pick({ expected_price_cents: true }),
});

export const leaveWaitlist = defineEndpoint({
  method: 'DELETE',
  path: '/bookings/:id/waitlist',
  access: 'rider',
  summary: 'Leave the waitlist',
  params: idParams,
});

const alternative = z.object({
  run_id: id,
  pickup_stop_id: id,
  pickup_name: z.string(),
  pickup_time: localTime,
  dropoff_stop_id: id,
  dropoff_name: z.string(),
  dropoff_time: localTime,
  seats_left: z.int(),
  price_cents: cents,
});
export type Alternative = z.infer<typeof alternative>;

export const listAlternatives = defineEndpoint({
  method: 'GET',
  path: '/bookings/:id/alternatives',
  access: 'rider',
  summary: 'List the nearest other departures with free seats on the same day',
  params: idParams,
  response: z.array(alternative),
});

export const moveTrip = defineEndpoint({
  method: 'POST',
  path: '/bookings/:id/move',
  access: 'rider',
  summary: 'Take another departure that day. The old seat is kept unless the new one is secured',
  params: idParams,
  body: pricedStops.extend({ reservation_id: reservationId, run_id: id }),
  response: trip,
});

export const setNotComing = defineEndpoint({
  method: 'PUT',
  path: '/bookings/:id/not-coming',
  access: 'rider',
  summary: 'After the cutoff, tell the driver not to wait, or take that back',
  params: idParams,
  body: z.object({ is_not_coming: z.boolean() }),
  response: trip,
});

export const createCalendarFeed = defineEndpoint({
  method: 'PUT',
  path: '/me/calendar',
  access: 'rider',
  summary: 'Create the private calendar subscription',
});

export const revokeCalendarFeed = defineEndpoint({
  method: 'DELETE',
  path: '/me/calendar',
  access: 'rider',
  summary: 'Revoke the calendar subscription',
});

export const getCalendar = defineEndpoint({
  method: 'GET',
  path: '/calendars/:token/trips.ics',
  access: 'public',
  summary: "Read a rider's trips as iCalendar. The token is the credential",
  params: z.object({ token: z.string().regex(/^[\w-]{43}$/, 'Expected a calendar token.') }),
  response: z.string(),
  contentType: 'text/calendar',
});
