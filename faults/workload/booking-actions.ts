import { randomUUID } from 'node:crypto';
import { getWeekday } from '@shuttle/domain/calendar-date';
import * as bookings from '@shuttle/domain/contract/bookings';
import * as commute from '@shuttle/domain/contract/commute';
import { ApiError } from '@shuttle/domain/contract/errors';
import { getRoute } from '@shuttle/domain/contract/routes';
import { calculateFare } from '@shuttle/domain/price';
import { waitUntil } from '../wait-until';
import type { Rider, TaskContext } from './create-world';
import { DEPARTURES, EVENING_DEPARTURES, listDates, MORNING_DEPARTURES } from './timetable';

const WAITLIST_PERCENT = 60;

/** Null if a rule refuses the request, for example because the price changed or the van left. */
async function ignoreConflict<Result>(response: Promise<Result>): Promise<Result | null> {
  try {
    return await response;
  } catch (error) {
    if (error instanceof ApiError && error.status === 409) return null;
    throw error;
  }
}

async function joinWaitlist({ records }: TaskContext, rider: Rider, trip: bookings.Trip) {
  records.waitlistRequests.push({ riderId: rider.id, trip });
  const input = { params: { id: trip.id }, body: { expected_price_cents: trip.price_cents } };
  await ignoreConflict(rider.client.call(commute.joinWaitlist, input));
}

async function buildReservation(
  { random }: TaskContext,
  rider: Rider,
  departTime: string,
  dates: string[],
) {
  const route = await rider.client.call(getRoute, { params: { id: rider.routeId } });
  const pickup = random.pickItem(route.stops.slice(0, 2));
  const dropoff = random.pickItem(route.stops.slice(2));
  return {
    id: randomUUID(),
    schedule_id: route.schedules.find((schedule) => schedule.depart_time === departTime)!.id,
    pickup_stop_id: pickup.id,
    dropoff_stop_id: dropoff.id,
    expected_price_cents: calculateFare(pickup, dropoff, route.rate_cents_per_km).price_cents,
    weekdays: dates.map(getWeekday),
    start_date: dates[0]!,
    end_date: dates.at(-1)!,
  };
}

async function reserveDates(
  context: TaskContext,
  rider: Rider,
  departTime: string,
  dates: string[],
) {
  const { records, random } = context;
  const body = await buildReservation(context, rider, departTime, dates);
  records.reservationRequests.set(body.id, {
    priceCents: body.expected_price_cents,
    isMove: false,
  });

  const settledTrips = await waitUntil(`reservation ${body.id} is settled`, async () => {
    const reservation = await ignoreConflict(rider.client.call(bookings.reserveSeats, { body }));
    const trips = reservation?.trips ?? [];
    records.recordTrips(rider.id, trips);
    return trips.every((trip) => trip.status !== 'requested') && trips;
  });
  for (const trip of settledTrips) {
    if (trip.cancel_reason === 'run_full' && random.pickBoolean(WAITLIST_PERCENT)) {
      await joinWaitlist(context, rider, trip);
    }
  }
}

export async function reserveWeek(context: TaskContext, rider: Rider): Promise<void> {
  const dates = listDates(context.profile.dayCount);
  await reserveDates(context, rider, context.random.pickItem(MORNING_DEPARTURES), dates);
  await reserveDates(context, rider, context.random.pickItem(EVENING_DEPARTURES), dates);
}

/** Reserves either the step's own departure, racing its driver's Start, or one on the later dates. */
export async function reserveExtraTrips(context: TaskContext, rider: Rider): Promise<void> {
  const { profile, random, step } = context;
  const laterDates = listDates(profile.dayCount).filter((date) => date > step.date);
  if (laterDates.length === 0 || random.pickBoolean(50)) {
    await reserveDates(context, rider, step.departTime, [step.date]);
  } else {
    await reserveDates(context, rider, random.pickItem(DEPARTURES), laterDates);
  }
}

async function pickConfirmedTrip({ records, random }: TaskContext, rider: Rider) {
  const trips = await rider.client.call(bookings.listUpcomingTrips);
  records.recordTrips(rider.id, trips);
  return random.shuffleItems(trips).find((trip) => trip.status === 'confirmed');
}

export async function cancelTrip(context: TaskContext, rider: Rider): Promise<void> {
  const { records } = context;
  const trip = await pickConfirmedTrip(context, rider);
  if (!trip) return;

  records.cancelRequestBookingIds.add(trip.id);
  const params = { id: trip.id };
  const cancelled = await ignoreConflict(rider.client.call(bookings.cancelTrip, { params }));
  if (!cancelled) return;
  records.cancelledBookingIds.add(trip.id);
  records.actionCounts.incrementCount('cancellations');
}

export async function moveTrip(context: TaskContext, rider: Rider): Promise<void> {
  const { records, random } = context;
  const trip = await pickConfirmedTrip(context, rider);
  if (!trip) return;
  const params = { id: trip.id };
  const alternatives = await rider.client.call(commute.listAlternatives, { params });
  if (alternatives.length === 0) return;

  const { run_id, pickup_stop_id, dropoff_stop_id, price_cents } = random.pickItem(alternatives);
  const body = {
    reservation_id: randomUUID(),
    run_id,
    pickup_stop_id,
    dropoff_stop_id,
    expected_price_cents: price_cents,
  };
  records.reservationRequests.set(body.reservation_id, { priceCents: price_cents, isMove: true });
  records.cancelRequestBookingIds.add(trip.id);
  const newTrip = await ignoreConflict(rider.client.call(commute.moveTrip, { params, body }));
  if (!newTrip) return;
  records.recordTrips(rider.id, [newTrip]);
  records.cancelledBookingIds.add(trip.id);
  records.actionCounts.incrementCount('moves');
}
