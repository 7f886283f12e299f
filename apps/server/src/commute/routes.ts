import { randomBytes } from 'node:crypto';
import * as contract from '@shuttle/domain/contract/commute';
import { loadTrip } from '../bookings/load-trips';
import { quoteFare, toSeatRequest } from '../bookings/quote-fare';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { addAwayPeriod, previewAway } from './away';
import { buildCalendar } from './calendar';
import { loadCommute } from './load-commute';
import { listAlternatives, moveTrip } from './move-trip';
import { changeStandingDays, endStanding, resumeStanding } from './standing-reservation';

export const commuteRoutes = [
  defineRoute(contract.getCommute, loadCommute),
  defineRoute(contract.changeStandingDays, changeStandingDays),
  defineRoute(contract.resumeStanding, resumeStanding),
  defineRoute(contract.endStanding, endStanding),
  defineRoute(contract.listAlternatives, listAlternatives),
  defineRoute(contract.moveTrip, moveTrip),
  defineRoute(contract.getCalendar, buildCalendar),
  defineRoute(contract.previewAway, ({ db, user, query }) => previewAway(db, user.id, query)),
  defineRoute(contract.addAwayPeriod, addAwayPeriod),

  defineRoute(contract.removeAwayPeriod, async ({ db, user, params }) => {
    const removed = await db.query(sql`
      delete from away_period where id = ${params.id} and rider_id = ${user.id} returning id`);
    requireFound(removed, 'away period');
  }),

  defineRoute(contract.joinWaitlist, async ({ db, user, params, body }) => {
    const trip = await loadTrip(db, user.id, params.id);
    const quote = await quoteFare(db, { ...trip, ...body });
    await db.query(sql`
      select app.join_waitlist(${trip.id}, ${toSeatRequest(user.id, quote)}, ${quote.rate_cents_per_km})`);
  }),

  defineRoute(contract.leaveWaitlist, async ({ db, user, params }) => {
    const trip = await loadTrip(db, user.id, params.id);
    await db.query(
      sql`delete from waitlist_entry where run_id = ${trip.run_id} and rider_id = ${user.id}`,
    );
  }),

  defineRoute(contract.createCalendarFeed, async ({ db, user }) => {
    const token = randomBytes(32).toString('base64url');
    await db.query(sql`
      insert into calendar_feed (rider_id, token) values (${user.id}, ${token}) on conflict do nothing`);
  }),

  defineRoute(contract.revokeCalendarFeed, async ({ db, user }) => {
    await db.query(sql`delete from calendar_feed where rider_id = ${user.id}`);
  }),
];
