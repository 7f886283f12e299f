import { sql } from '@shuttle/server/database/database';
import type { DemoTransaction } from './demo-transaction';
import {
  cancelMissedRuns,
  deactivateExtraSchedules,
  openExtraDeparture,
  selectExtraScheduleIds,
} from './extra-departure';
import { DEMO_DRIVER, DEMO_RIDER, findDriverId, LIVE_VAN_DRIVER, PASSENGERS } from './people';
import { EARLY_START_MS } from './simulated-driver';

const MS_PER_MINUTE = 60_000;

/** A driver may start a run this long before it leaves. */
const MAX_LEAD_MS = 60 * MS_PER_MINUTE;

/** Enough time to sign up, save a card and book. */
const MIN_LEAD_MINUTES = 15;

function floorToMinutes(timeMs: number, stepMinutes: number): number {
  return timeMs - (timeMs % (stepMinutes * MS_PER_MINUTE));
}

async function ensureStartableRun(transaction: DemoTransaction, driverId: string): Promise<void> {
  const { db, getTime } = transaction;
  await cancelMissedRuns(db, driverId);
  const [startableRun] = await db.query(sql`
    select id from run
    where schedule_id in (${selectExtraScheduleIds(driverId)})
      and status = 'scheduled'
      and get_current_time()
        between app.get_start_opening(departs_at) and departs_at - ${MIN_LEAD_MINUTES} * interval '1 minute'`);
  if (startableRun) return;

  await openExtraDeparture(transaction, {
    driverId,
    plate: 'IVA2B34',
    departureMs: floorToMinutes(getTime() + MAX_LEAD_MS, 5),
    riders: PASSENGERS.slice(-5),
  });
}

async function ensureLiveVanRun(transaction: DemoTransaction, driverId: string): Promise<void> {
  const { db, getTime } = transaction;
  const [runInProgress] = await db.query(sql`
    select id from run where driver_id = ${driverId} and status = 'in_progress'`);
  if (runInProgress) return deactivateExtraSchedules(db, driverId);

  await openExtraDeparture(transaction, {
    driverId,
    plate: 'JCE3D61',
    departureMs: floorToMinutes(getTime() + EARLY_START_MS, 1),
    riders: [DEMO_RIDER, ...PASSENGERS.slice(0, 2)],
  });
  // Hours of simulated trips would otherwise fill the inbox with unread notices.
  await db.query(sql`
    update notice set read_at = get_current_time()
    from booking join run on run.id = booking.run_id
    where run.driver_id = ${driverId}
      and notice.user_id = booking.rider_id
      and notice.link = app.get_trips_link(array[booking.id])
      and notice.read_at is null`);
}

/** Keeps a run that the demo driver can start now, and one for the live van to drive. */
export async function ensureCurrentRuns(transaction: DemoTransaction): Promise<void> {
  const { db } = transaction;
  const demoDriverId = await findDriverId(db, DEMO_DRIVER);
  if (demoDriverId) await ensureStartableRun(transaction, demoDriverId);
  const liveVanDriverId = await findDriverId(db, LIVE_VAN_DRIVER);
  if (liveVanDriverId) await ensureLiveVanRun(transaction, liveVanDriverId);

  // Deferred triggers notify the drivers of these timetable edits, which would flood their inboxes.
  await db.query(sql`set constraints all immediate`);
  await db.query(sql`
    delete from notice
    where user_id in (${demoDriverId}, ${liveVanDriverId}) and created_at = get_current_time()`);
}
