import { Counter } from '../counter';
import type { Records } from '../records';
import type { BookingRow, Snapshot } from './snapshot';

export function* auditCapacity({ runs, bookings }: Snapshot, records: Records): Generator<string> {
  const seats = bookings.filter(({ status }) => status !== 'cancelled' && status !== 'requested');
  const seatCounts = new Counter(seats.map((booking) => booking.run_id));
  for (const run of runs) {
    const seatCount = seatCounts.getCount(run.id);
    const capacity = records.runCapacities.get(run.id) ?? 0;
    if (seatCount > capacity) yield `Run ${run.id} has ${seatCount} riders for ${capacity} seats.`;
    if (seatCount !== run.seats_taken) {
      yield `Run ${run.id} has ${seatCount} riders, but seats_taken is ${run.seats_taken}.`;
    }
  }
}

/** The status that follows from what the rider, the driver and the operator did. */
function getExpectedStatus({ id, run_id, cancel_reason }: BookingRow, records: Records) {
  if (records.cancelledRunIds.has(run_id)) return 'cancelled';

  const isSeatRefused = cancel_reason === 'run_full' || cancel_reason === 'run_started';
  if (isSeatRefused && !records.confirmedBookingIds.has(id)) return 'cancelled';
  if (cancel_reason && records.cancelRequestBookingIds.has(id)) return 'cancelled';

  if (!records.drivenRunIds.has(run_id)) return 'confirmed';
  return records.marks.get(id) === 'boarded' ? 'completed' : 'no_show';
}

export function* auditAcknowledgements(
  { bookings }: Snapshot,
  records: Records,
): Generator<string> {
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  for (const id of new Set([...records.trips.keys(), ...records.confirmedBookingIds])) {
    if (!bookingsById.has(id)) yield `Booking ${id} was acknowledged, but does not exist.`;
  }

  for (const booking of bookings) {
    const { id, status } = booking;
    const expectedStatus = getExpectedStatus(booking, records);
    if (status !== expectedStatus) yield `Booking ${id} is ${status}, expected ${expectedStatus}.`;
    if (status !== 'cancelled' && records.cancelledBookingIds.has(id)) {
      yield `Booking ${id} is ${status} after an acknowledged cancellation.`;
    }

    const acknowledged = records.trips.get(id);
    if (!acknowledged) continue;
    const isUnchanged =
      booking.rider_id === acknowledged.riderId &&
      booking.run_id === acknowledged.trip.run_id &&
      booking.price_cents === acknowledged.trip.price_cents;
    if (!isUnchanged) yield `Booking ${id} has another rider, run or price than was acknowledged.`;
  }
}

function isRequestedAtItsPrice(booking: BookingRow, records: Records): boolean {
  const request = records.reservationRequests.get(booking.reservation_id);
  if (request) return request.priceCents === booking.price_cents;
  // A waitlist seat is booked at the current price, which may have fallen.
  return records.waitlistRequests.some(
    ({ riderId, trip }) =>
      riderId === booking.rider_id &&
      trip.run_id === booking.run_id &&
      trip.price_cents >= booking.price_cents,
  );
}

export function* auditRequests({ bookings }: Snapshot, records: Records): Generator<string> {
  const bookedKeys = new Set<string>();
  for (const booking of bookings) {
    const { id, reservation_id, run_id, price_cents } = booking;
    const key = `${reservation_id} ${run_id}`;
    if (bookedKeys.has(key)) yield `Reservation ${reservation_id} booked run ${run_id} twice.`;
    bookedKeys.add(key);
    if (!isRequestedAtItsPrice(booking, records)) {
      yield `Booking ${id} was not requested at a price of ${price_cents}.`;
    }
  }
}
