import { FAULTS } from '../inject-faults';
import type { Profile } from '../profiles';
import type { Records } from '../records';
import { DUPLICATE_REQUEST } from '../workload/client';
import type { Snapshot } from './snapshot';

export type Figure = { label: string; count: number; minCount: number };

/** What took place, and the least that makes the audit meaningful. */
export function countWorkload(snapshot: Snapshot, records: Records, profile: Profile): Figure[] {
  const { bookings, charges, debits, notices } = snapshot;
  const waitlistSeats = bookings.filter(
    (booking) => !records.reservationRequests.has(booking.reservation_id),
  );
  const completedBookings = bookings.filter((booking) => booking.status === 'completed');
  const refusedCharges = charges.filter((charge) => charge.attempts > 0);
  const minTripCount = profile.minBookingCount / 4;

  function countAction(label: string, minCount: number): Figure {
    return { label, count: records.actionCounts.getCount(label), minCount };
  }

  function countFault(kind: string): Figure {
    const count = records.faultCounts.getCount(kind);
    return { label: `fault: ${kind}`, count, minCount: profile.faultsPerKind };
  }

  return [
    { label: 'riders', count: records.cardTokens.size, minCount: profile.riderCount },
    { label: 'bookings', count: bookings.length, minCount: profile.minBookingCount },
    { label: 'completed bookings', count: completedBookings.length, minCount: minTripCount },
    { label: 'seats from waitlists', count: waitlistSeats.length, minCount: 1 },
    countAction('cancellations', 1),
    countAction('moves', 0),
    countAction('boarding marks', minTripCount),
    countAction('operator edits', 1),
    countAction('sign-ins by mail', 1),
    countAction('card replacements', 1),
    { label: 'debits', count: debits.length, minCount: minTripCount },
    { label: 'refused charges', count: refusedCharges.length, minCount: 0 },
    { label: 'notices', count: notices.length, minCount: profile.riderCount },
    ...FAULTS.map((fault) => countFault(fault.kind)),
    countFault(DUPLICATE_REQUEST),
  ];
}
