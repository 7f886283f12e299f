import { trip, type Reservation, type Trip } from '@shuttle/domain/contract/bookings';
import { raw, type Sql } from 'sql-template-tag';
import { sql, type Queryable } from '../database/database';
import { requireFound } from '../http/errors';
import { PAGE_QUERY_LIMIT, toPage } from '../http/page';
import { SerializedJson } from '../http/route';

type JsonRow = { json: string };

const TRIP_FIELDS = raw(Object.keys(trip.shape).join(', '));

/** Cannot match inside a name, where quotes are escaped. */
const UTC_OFFSET_OF_INSTANT = /(_at":"[^"+]+)\+00:00/g;

export async function loadTrip(db: Queryable, riderId: string, bookingId: string): Promise<Trip> {
  const trips = await db.query<Trip>(sql`
    select * from app.trip where id = ${bookingId} and rider_id = ${riderId}`);
  return requireFound(trips, 'trip');
}

/** Parsing 40 rows and serialising them again would take half of a request's time in Node. */
function selectTripsJson(condition: Sql): Sql {
  return sql`to_json(array(
    select listed from (select ${TRIP_FIELDS} from app.trip where ${condition} order by pickup_at, id) listed
  ))`;
}

function normalizeInstants({ json }: JsonRow): string {
  return json.replace(UTC_OFFSET_OF_INSTANT, '$1Z');
}

/** Not paged, because the phone keeps every upcoming ticket. The 12-week horizon bounds it. */
export async function listUpcomingTrips(db: Queryable, riderId: string) {
  const trips = selectTripsJson(sql`rider_id = ${riderId} and is_upcoming and not is_replaced`);
  const row = await db.queryOne<JsonRow>(sql`select ${trips}::text as json`);
  return new SerializedJson<Trip[]>(normalizeInstants(row));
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

export async function loadReservation(db: Queryable, riderId: string, reservationId: string) {
  const trips = selectTripsJson(sql`
    rider_id = reservation.rider_id and pickup_at > reservation.created_at and reservation_id = reservation.id`);
  const rows = await db.query<JsonRow>(sql`
    select json_build_object('trips', ${trips}, 'skipped_dates', skipped_dates)::text as json
    from reservation
    where id = ${reservationId} and rider_id = ${riderId}`);
  return JSON.parse(normalizeInstants(requireFound(rows, 'reservation'))) as Reservation;
}
