import type { Reservation, Trip } from '@shuttle/domain/contract/bookings';
import { sql, type Queryable } from '../database/database';
import { requireFound } from '../http/errors';
import { PAGE_QUERY_LIMIT, toPage } from '../http/page';

export async function loadTrip(db: Queryable, riderId: string, bookingId: string): Promise<Trip> {
  const trips = await db.query<Trip>(sql`
    select * from app.trip where id = ${bookingId} and rider_id = ${riderId}`);
  return requireFound(trips, 'trip');
}

/** Not paged, because the phone keeps every upcoming ticket. The 12-week horizon bounds it. */
export function listUpcomingTrips(db: Queryable, riderId: string): Promise<Trip[]> {
  return db.query<Trip>(sql`
    select * from app.trip
    where rider_id = ${riderId} and is_upcoming and not is_replaced
    order by pickup_at, id`);
}

export async function listPastTrips(db: Queryable, riderId: string, afterId: string | undefined) {
  const afterCursor = afterId
    ? sql`(pickup_at, id) < (select pickup_at, id from booking where id = ${afterId} and rider_id = ${riderId})`
    : sql`true`;
  return toPage(
    await db.query<Trip>(sql`
      select * from app.trip
      where rider_id = ${riderId} and not is_upcoming and not is_replaced and ${afterCursor}
      order by pickup_at desc, id desc
      limit ${PAGE_QUERY_LIMIT}`),
  );
}

export async function loadReservation(
  db: Queryable,
  riderId: string,
  reservationId: string,
): Promise<Reservation> {
  // A reservation without trips has one row, whose trip columns are null.
  const rows = await db.query<Pick<Reservation, 'skipped_dates'> & (Trip | { id: null })>(sql`
    select skipped_dates, trip.*
    from reservation
    left join app.trip on trip.rider_id = reservation.rider_id
      and trip.pickup_at > reservation.created_at
      and trip.reservation_id = reservation.id
    where reservation.id = ${reservationId} and reservation.rider_id = ${riderId}
    order by pickup_at`);
  const { skipped_dates } = requireFound(rows, 'reservation');
  return { skipped_dates, trips: rows.filter((row) => row.id !== null) };
}
