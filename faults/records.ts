import type { Trip } from '@shuttle/domain/contract/bookings';
import type { BookingStatus } from '@shuttle/domain/contract/fields';
import { Counter } from './counter';

export type ExpectedNotice = {
  userId: string;
  kind: string;
  /** Tells apart one user's notices of the same kind. */
  subject?: string;
  /** It depends on a race that no client saw, so it may be absent. It must not be repeated. */
  isOptional?: boolean;
};

/** What the clients asked for and were told. The audit compares the database with it. */
export class Records {
  /** The first response that showed each booking, by booking id. */
  readonly trips = new Map<string, { riderId: string; trip: Trip }>();
  readonly confirmedBookingIds = new Set<string>();
  readonly cancelledBookingIds = new Set<string>();
  /** The last acknowledged mark, by booking id. */
  readonly marks = new Map<string, BookingStatus>();

  // Requests are recorded before they are sent, since one may commit without a response.
  readonly reservationRequests = new Map<string, { priceCents: number; isMove: boolean }>();
  readonly waitlistRequests: { riderId: string; trip: Trip }[] = [];
  readonly cancelRequestBookingIds = new Set<string>();

  /** Every card that a rider saved, oldest first, by rider id. */
  readonly cardTokens = new Map<string, string[]>();
  readonly runCapacities = new Map<string, number>();
  readonly cancelledRunIds = new Set<string>();
  /** Runs that their driver finished, or left for the job to finish. */
  readonly drivenRunIds = new Set<string>();
  readonly writtenOffChargeIds = new Set<string>();
  /** By route id. */
  readonly rateChangeCounts = new Counter();
  /** Notices owed for the operator's edits. */
  readonly operatorNotices: ExpectedNotice[] = [];

  readonly actionCounts = new Counter();
  readonly faultCounts = new Counter();
  /** A performance.now() value. */
  lastFaultAt = 0;
  readonly serverErrors: string[] = [];

  recordTrips(riderId: string, trips: Trip[]): void {
    for (const trip of trips) {
      if (!this.trips.has(trip.id)) this.trips.set(trip.id, { riderId, trip });
      if (trip.status === 'cancelled') this.cancelledBookingIds.add(trip.id);
      else if (trip.status !== 'requested') this.confirmedBookingIds.add(trip.id);
    }
  }

  recordOperatorCancellation(bookingId: string): void {
    this.cancelRequestBookingIds.add(bookingId);
    this.cancelledBookingIds.add(bookingId);
  }

  recordFault(kind: string): void {
    this.faultCounts.incrementCount(kind);
    this.lastFaultAt = performance.now();
  }
}
