import * as contract from '@shuttle/domain/contract/bookings';
import { calculateSavings } from '@shuttle/domain/savings';
import { sql } from '../database/database';
import { defineRoute } from '../http/route';
import { listPastTrips, listUpcomingTrips, loadTrip } from './load-trips';
import { reserveSeats } from './reserve';

export const bookingRoutes = [
  defineRoute(contract.reserveSeats, reserveSeats),
  defineRoute(contract.listUpcomingTrips, ({ db, user }) => listUpcomingTrips(db, user.id)),
  defineRoute(contract.listPastTrips, ({ db, user, query }) =>
    listPastTrips(db, user.id, query.after),
  ),
  defineRoute(contract.getTrip, ({ db, user, params }) => loadTrip(db, user.id, params.id)),

  defineRoute(contract.cancelTrip, async ({ db, user, params }) => {
    await db.query(sql`select app.cancel_booking(${params.id}, ${user.id}, 'rider')`);
    return loadTrip(db, user.id, params.id);
  }),

  defineRoute(contract.getSavings, async ({ db, user }) => {
    const totals = await db.queryOne<{ km: number; price_cents: number; currency: string }>(sql`
      select
        coalesce(sum(km), 0) as km,
        coalesce(sum(price_cents), 0) as price_cents,
        (select currency from setting)
      from booking
      where rider_id = ${user.id} and status = 'completed'`);
    return { ...calculateSavings(totals), currency: totals.currency };
  }),
];
