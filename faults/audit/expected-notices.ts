import type { ExpectedNotice, Records } from '../records';
import type { BookingRow, ChargeRow, Snapshot } from './snapshot';

const REMINDER_LEAD_MS = 90 * 60_000;
const ANNOUNCED_CANCEL_REASONS = ['run_cancelled', 'run_started', 'smaller_van', 'operator'];

function* listOutcomeNotices(bookings: BookingRow[], records: Records): Generator<ExpectedNotice> {
  const outcomes = new Map<string, { userId: string; isFull: boolean; hadSeat: boolean }>();
  for (const { id, reservation_id, rider_id, status, cancel_reason } of bookings) {
    const outcome = outcomes.get(reservation_id) ?? {
      userId: rider_id,
      isFull: false,
      hadSeat: false,
    };
    outcome.isFull ||= cancel_reason === 'run_full';
    outcome.hadSeat ||= status !== 'cancelled' || records.confirmedBookingIds.has(id);
    outcomes.set(reservation_id, outcome);
  }

  for (const [reservationId, { userId, isFull, hadSeat }] of outcomes) {
    const request = records.reservationRequests.get(reservationId);
    if (!request || request.isMove) continue;
    if (isFull) yield { userId, kind: 'run_full' };
    else yield { userId, kind: 'confirmed', isOptional: !hadSeat };
  }
}

/** Seats that one transaction gives to a rider have the same created_at, and share a notice. */
function* listWaitlistNotices(bookings: BookingRow[], records: Records): Generator<ExpectedNotice> {
  const announcedKeys = new Set<string>();
  for (const { reservation_id, rider_id, created_at } of bookings) {
    if (records.reservationRequests.has(reservation_id)) continue;
    const key = `${rider_id} ${created_at}`;
    yield { userId: rider_id, kind: 'waitlist_seat', isOptional: announcedKeys.has(key) };
    announcedKeys.add(key);
  }
}

/** Whether a rate change pauses a waitlist entry depends on when the job reprices it. */
function* listPriceNotices(records: Records): Generator<ExpectedNotice> {
  for (const { riderId, trip } of records.waitlistRequests) {
    for (let index = 0; index < records.rateChangeCounts.getCount(trip.route_id); index++) {
      yield { userId: riderId, kind: 'price_rise', isOptional: true };
    }
  }
}

function* listTripNotices(booking: BookingRow): Generator<ExpectedNotice> {
  const trip = { userId: booking.rider_id, subject: `/ticket/${booking.id}` };
  if (ANNOUNCED_CANCEL_REASONS.includes(booking.cancel_reason ?? '')) {
    yield { ...trip, kind: 'trip_cancelled' };
  }
  // The clock jumps over every reminder window but that of the trips that are still confirmed.
  const leadMs = Date.parse(booking.pickup_at) - Date.parse(booking.created_at);
  const isReminderOwed = booking.status === 'confirmed' && leadMs >= REMINDER_LEAD_MS;
  yield { ...trip, kind: 'cancellation_reminder', isOptional: !isReminderOwed };
}

function* listPaymentNotices({ rider_id, attempts }: ChargeRow): Generator<ExpectedNotice> {
  if (attempts >= 1) yield { userId: rider_id, kind: 'payment_refused' };
  if (attempts >= 3) yield { userId: rider_id, kind: 'payment_failed' };
}

export function* listExpectedNotices(
  { bookings, charges }: Snapshot,
  records: Records,
): Generator<ExpectedNotice> {
  yield* records.operatorNotices;
  yield* listOutcomeNotices(bookings, records);
  yield* listWaitlistNotices(bookings, records);
  yield* listPriceNotices(records);
  for (const booking of bookings) yield* listTripNotices(booking);
  for (const charge of charges) yield* listPaymentNotices(charge);
}
