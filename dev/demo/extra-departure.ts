import { sql, type Queryable } from '@shuttle/server/database/database';
import { reserveTrips, selectDate } from './bookings';
import { COMMUTE_CORRIDOR, DEMO_TIME_ZONE } from './corridors';
import type { DemoTransaction } from './demo-transaction';
import { PASSENGERS, type Commuter } from './people';
import { findRoute, VAN_CAPACITY } from './routes';

/** A daily departure on the demo rider's morning route, outside the regular timetable. */
type ExtraDeparture = { driverId: string; plate: string; departureMs: number; riders: Commuter[] };

const KEY_PREFIX = 'demo:extra:';

export function selectExtraScheduleIds(driverId: string) {
  return sql`select id from schedule where driver_id = ${driverId} and starts_with(import_key, ${KEY_PREFIX})`;
}

/** Such a run is never moved or cancelled here. */
const IS_BOOKED_BY_DEVELOPER = sql`exists (
  select from ops.passenger_list
  where run_id = run.id and status <> 'cancelled' and email <> all (${PASSENGERS.map(({ email }) => email)})
)`;

function selectUnbookedScheduleIds(driverId: string) {
  return sql`
    ${selectExtraScheduleIds(driverId)} and not exists (
      select from run where schedule_id = schedule.id and app.is_open_for_booking(run) and ${IS_BOOKED_BY_DEVELOPER}
    )`;
}

/** A schedule has one run a date, so a new one is needed only if every other has used that date. */
async function saveSchedule(db: Queryable, routeId: string, departure: ExtraDeparture) {
  const { driverId, plate, departureMs } = departure;
  const localDeparture = sql`(to_timestamp(${departureMs / 1000}) at time zone ${DEMO_TIME_ZONE})`;
  const [reused] = await db.query<{ id: string }>(sql`
    update schedule set depart_time = ${localDeparture}::time, active = true
    where id = (
      ${selectUnbookedScheduleIds(driverId)} and not exists (
        select from run
        where schedule_id = schedule.id and date = ${localDeparture}::date and not app.is_open_for_booking(run)
      )
      order by active desc limit 1
    )
    returning id`);
  if (reused) return reused.id;

  const inserted = await db.queryOne<{ id: string }>(sql`
    insert into schedule (route_id, depart_time, weekdays, vehicle_capacity, driver_id, vehicle_plate, import_key)
    values (
      ${routeId}, ${localDeparture}::time, '{1,2,3,4,5,6,7}', ${VAN_CAPACITY}, ${driverId}, ${plate},
      ${KEY_PREFIX}::text || gen_random_uuid()
    )
    returning id`);
  return inserted.id;
}

/** Takes a driver's extra departures out of search, except for `keptScheduleId`. */
export async function deactivateExtraSchedules(
  db: Queryable,
  driverId: string,
  keptScheduleId?: string,
) {
  await db.query(sql`
    update schedule set active = false
    where active and id in (${selectUnbookedScheduleIds(driverId)}) and id is distinct from ${keptScheduleId}`);
}

/** Cancels the extra runs that nobody started in time, before they reach ops.attention. */
export async function cancelMissedRuns(db: Queryable, driverId: string): Promise<void> {
  await db.query(sql`
    update run set status = 'cancelled'
    where schedule_id in (${selectExtraScheduleIds(driverId)})
      and status = 'scheduled'
      and departs_at <= get_current_time()
      and not ${IS_BOOKED_BY_DEVELOPER}`);
}

/** Replaces the driver's previous extra departure, and seats `riders` on the first run. */
export async function openExtraDeparture(transaction: DemoTransaction, departure: ExtraDeparture) {
  const { db } = transaction;
  const route = await findRoute(db, COMMUTE_CORRIDOR, 'morning');
  if (!route) throw new Error('The demo is not seeded. Call seedDemo first.');

  const scheduleId = await saveSchedule(db, route.id, departure);
  await deactivateExtraSchedules(db, departure.driverId, scheduleId);

  const [run] = await db.query<{ date: string; emails: string[] }>(sql`
    select date, array(select email from ops.passenger_list where run_id = run.id) as emails
    from run where schedule_id = ${scheduleId} and departs_at = to_timestamp(${departure.departureMs / 1000})`);
  // There is no run on a closed date or an inactive route.
  if (!run) return;

  for (const rider of departure.riders.filter(({ email }) => !run.emails.includes(email))) {
    await reserveTrips(
      transaction,
      rider,
      { route, direction: 'morning', scheduleId },
      selectDate(run.date),
    );
  }
}
