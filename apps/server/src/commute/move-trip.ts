import type { Trip } from '@shuttle/domain/contract/bookings';
import type * as contract from '@shuttle/domain/contract/commute';
import { loadTrip } from '../bookings/load-trips';
import { quoteFare, toSeatRequest } from '../bookings/quote-fare';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import { priceRow, type FareBasis } from '../routes/price-row';

const MAX_ALTERNATIVES = 20;

export async function listAlternatives({
  db,
  user,
  params,
}: RequestContext<typeof contract.listAlternatives>) {
  const trip = await loadTrip(db, user.id, params.id);
  const rows = await db.query<Omit<contract.Alternative, 'price_cents'> & FareBasis>(sql`
    select
      run_id, pickup_time, dropoff_time, seats_left, route.rate_cents_per_km,
      (pickup).id as pickup_stop_id,
      (pickup).name as pickup_name,
      (pickup).km_from_start as pickup_km,
      (dropoff).id as dropoff_stop_id,
      (dropoff).name as dropoff_name,
      (dropoff).km_from_start as dropoff_km
    from (
      select * from app.find_alternatives(${trip.id}) order by gap_seconds limit ${MAX_ALTERNATIVES}
    ) nearest
    join route on route.id = nearest.route_id
    order by pickup_at`);
  return rows.map(priceRow);
}

export async function moveTrip({
  db,
  user,
  params,
  body,
}: RequestContext<typeof contract.moveTrip>) {
  const [existing] = await db.query(
    sql`select true from reservation where id = ${body.reservation_id}`,
  );
  if (!existing) {
    const request = toSeatRequest(user.id, await quoteFare(db, body));
    await db.query(
      sql`select app.move_booking(${params.id}, ${body.reservation_id}, ${request}, ${body.run_id})`,
    );
  }
  const trips = await db.query<Trip>(sql`
    select * from app.trip where rider_id = ${user.id} and reservation_id = ${body.reservation_id}`);
  return requireFound(trips, 'trip');
}
