import type * as contract from '@shuttle/domain/contract/commute';
import { loadTrip } from '../bookings/load-trips';
import { sql } from '../database/database';
import type { RequestContext } from '../http/route';
import { priceRow, type FareBasis } from '../routes/price-row';

/** A price above the expected one pauses the entry, so the rider has a position while deciding. */
export async function joinWaitlist(context: RequestContext<typeof contract.joinWaitlist>) {
  const { db, user, params, body } = context;
  const trip = await loadTrip(db, user.id, params.id);
  const basis = await db.queryOne<FareBasis>(sql`
    select * from app.fare_basis
    where pickup_stop_id = ${trip.pickup_stop_id} and dropoff_stop_id = ${trip.dropoff_stop_id}`);
  const { km, rate_cents_per_km, price_cents } = priceRow(basis);
  await db.query(sql`
    select app.join_waitlist(
      ${trip.id}, ${user.id}, ${km}, ${rate_cents_per_km}, ${price_cents}, ${body.expected_price_cents}
    )`);
}

export async function leaveWaitlist(context: RequestContext<typeof contract.leaveWaitlist>) {
  const { db, user, params } = context;
  const trip = await loadTrip(db, user.id, params.id);
  await db.query(sql`
    delete from waitlist_entry where run_id = ${trip.run_id} and rider_id = ${user.id}`);
}
