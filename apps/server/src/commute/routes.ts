import { randomBytes } from 'node:crypto';
import * as contract from '@shuttle/domain/contract/commute';
import { loadTrip } from '../bookings/load-trips';
import { sql } from '../database/database';
import { defineRoute } from '../http/route';
import { addAwayPeriod, previewAway, removeAwayPeriod } from './away';
import { buildCalendar } from './calendar';
import { loadCommute } from './load-commute';
import { listAlternatives, moveTrip } from './move-trip';
import { changeStandingDays, endStanding, resumeStanding } from './standing-reservation';
import { joinWaitlist, leaveWaitlist } from './waitlist';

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
  defineRoute(contract.removeAwayPeriod, removeAwayPeriod),
  defineRoute(contract.joinWaitlist, joinWaitlist),
  defineRoute(contract.leaveWaitlist, leaveWaitlist),

  defineRoute(contract.setNotComing, async ({ db, user, params, body }) => {
    await db.query(sql`select app.set_not_coming(${params.id}, ${user.id}, ${body.is_not_coming})`);
    return loadTrip(db, user.id, params.id);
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
