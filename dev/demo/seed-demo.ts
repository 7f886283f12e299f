import { addDays } from '@shuttle/domain/calendar-date';
import { cancelTrip } from '@shuttle/domain/contract/bookings';
import { sql, type Queryable } from '@shuttle/server/database/database';
import type { LocalServer } from '../stand-ins/local-server';
import { ADDRESSES } from './addresses';
import { reserveTrips, selectDate, type Departure } from './bookings';
import { COMMUTE_CORRIDOR, CORRIDORS, DEMO_TIME_ZONE } from './corridors';
import { runDemoTransaction, type DemoTransaction } from './demo-transaction';
import {
  appointDriver,
  createRider,
  DEMO_DRIVER,
  DEMO_RIDER,
  LIVE_VAN_DRIVER,
  PASSENGERS,
} from './people';
import { findRoute } from './routes';
import { createSimulatedDriver, type SimulatedDriver } from './simulated-driver';
import { openRoutes, scheduleDeparture } from './timetable';

const MS_PER_DAY = 86_400_000;
const HISTORY_DAYS = 21;
const PASSENGER_BOOKING_DAYS = 14;
const RIDER_BOOKING_DAYS = 7;
const RIDER_WEEKDAYS = [1, 3, 4];

async function insertOperatorDetails(db: Queryable): Promise<void> {
  await db.query(sql`
    update setting
    set operator_name = 'Vans Guaíba', operator_email = 'help@example.com', operator_phone = '+55 51 5550-0142'
    where num_nonnulls(operator_name, operator_email, operator_phone) = 0`);
  for (const [address, lat, lng] of ADDRESSES) {
    await db.query(sql`insert into place (address, lat, lng) values (${address}, ${lat}, ${lng})`);
  }
}

/** Leaves out `today`, when the demo rider's next trip is on the live van. */
async function bookDemoRider(transaction: DemoTransaction, departure: Departure, today: string) {
  const reserveDays = (firstDayOffset: number, lastDayOffset: number) =>
    reserveTrips(transaction, DEMO_RIDER, departure, {
      weekdays: RIDER_WEEKDAYS,
      start_date: addDays(today, firstDayOffset),
      end_date: addDays(today, lastDayOffset),
    });
  const pastTrips = await reserveDays(-HISTORY_DAYS, -1);
  await reserveDays(1, RIDER_BOOKING_DAYS);
  return pastTrips;
}

/** Sells out the first run after `today` on which the demo rider has no seat. */
async function fillNextRun(transaction: DemoTransaction, departure: Departure, today: string) {
  const [run] = await transaction.db.query<{
    date: string;
    seats_left: number;
    emails: string[];
  }>(sql`
    select
      date, vehicle_capacity - seats_taken as seats_left,
      array(select email from ops.passenger_list where run_id = run.id) as emails
    from run
    where schedule_id = ${departure.scheduleId}
      and date > ${today}
      and extract(isodow from date) <> all (${RIDER_WEEKDAYS})
    order by date limit 1`);
  if (!run) return;

  const newPassengers = PASSENGERS.filter(({ email }) => !run.emails.includes(email));
  for (const passenger of newPassengers.slice(0, run.seats_left)) {
    await reserveTrips(transaction, passenger, departure, selectDate(run.date));
  }
}

/** Moves the clock a day at a time up to `nowMs`. Each day's runs are driven, charged and learned. */
async function driveHistory(
  transaction: DemoTransaction,
  drivers: SimulatedDriver[],
  nowMs: number,
) {
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
    await transaction.setTime(nowMs - daysAgo * MS_PER_DAY);
    for (const driver of drivers) await driver.driveUntil(transaction.getTime());
    await transaction.runJob('collect_charges');
    await transaction.runJob('summarize_runs');
  }
}

async function insertDemo(transaction: DemoTransaction): Promise<void> {
  const { db, createClient, runJob } = transaction;
  const nowMs = transaction.getTime();
  const { today } = await db.queryOne<{ today: string }>(sql`
    select app.get_local_date(${DEMO_TIME_ZONE}) as today`);
  const end_date = addDays(today, PASSENGER_BOOKING_DAYS);

  // Work that was already due must not be settled at a date in the past.
  await runJob('confirm_booking');
  await runJob('collect_charges');
  await transaction.setTime(nowMs - (HISTORY_DAYS + 1) * MS_PER_DAY);

  await insertOperatorDetails(db);
  const riderId = await createRider(transaction, DEMO_RIDER);
  for (const passenger of PASSENGERS) await createRider(transaction, passenger);
  for (const driver of [DEMO_DRIVER, LIVE_VAN_DRIVER]) await appointDriver(db, driver);
  const drivers: SimulatedDriver[] = [];
  for (const { driver } of CORRIDORS) {
    drivers.push(createSimulatedDriver(createClient(await appointDriver(db, driver))));
  }

  const plannedDepartures = await openRoutes(db);
  for (const planned of plannedDepartures.filter(({ hasHistory }) => hasHistory)) {
    const start_date = addDays(today, -HISTORY_DAYS);
    const departure = await scheduleDeparture(transaction, planned, { start_date, end_date });
    if (planned.corridor !== COMMUTE_CORRIDOR) continue;

    const recentTrip = (await bookDemoRider(transaction, departure, today)).at(-2);
    if (departure.direction === 'morning') await fillNextRun(transaction, departure, today);
    else if (recentTrip) await createClient(riderId)(cancelTrip, { params: { id: recentTrip.id } });
  }

  await driveHistory(transaction, drivers, nowMs);

  for (const planned of plannedDepartures.filter(({ hasHistory }) => !hasHistory)) {
    await scheduleDeparture(transaction, planned, { start_date: today, end_date });
  }
  await runJob('generate_runs');
  await db.query(sql`
    update notice set read_at = created_at where user_id = ${riderId} and kind = 'confirmed' and read_at is null`);
}

/**
 * Adds the demo beside whatever the database holds, with a history that ends at the server's time.
 * It does nothing if the demo is already there.
 */
export function seedDemo(server: LocalServer): Promise<void> {
  return runDemoTransaction(server, async (transaction) => {
    const existingRoute = await findRoute(transaction.db, COMMUTE_CORRIDOR, 'morning');
    if (!existingRoute) await insertDemo(transaction);
  });
}
