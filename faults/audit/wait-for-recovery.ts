import { setTimeout as sleep } from 'node:timers/promises';
import { sql, type Queryable } from '@shuttle/server/database/database';

export const RECOVERY_LIMIT_SECONDS = 60;
const POLL_INTERVAL_MS = 500;

export type Recovery = { elapsedSeconds: number; violations: string[] };

/** Reads tables only, so a mistake in the server's own functions cannot hide pending work. */
async function describePendingWork(db: Queryable): Promise<string[]> {
  const rows = await db.query<{ kind: string; count: number }>(sql`
    select kind, count(*) from (
      select 'reservations' as kind from reservation where settled_at is null
      union all
      select 'requested bookings' from booking where status = 'requested'
      union all
      select 'due charges' from charge where next_attempt_at <= get_current_time()
      union all
      select 'unanswered charge attempts' from charge_attempt
      union all
      select 'pushes' from notice where push_due_at is not null
      union all
      select 'overdue runs' from run
      where status in ('scheduled', 'in_progress') and departs_at < get_current_time() - interval '4 hours'
      union all
      select 'waitlist entries for free seats' from waitlist_entry entry
      join run on run.id = entry.run_id
      where run.status = 'scheduled'
        and run.seats_taken < run.vehicle_capacity
        and entry.price_cents <= entry.accepted_price_cents
        and not exists (select from charge where rider_id = entry.rider_id and status = 'failed')
      union all
      select 'waitlist entries at an old rate' from waitlist_entry entry
      join run on run.id = entry.run_id
      join route on route.id = run.route_id
      where run.status = 'scheduled' and entry.rate_cents_per_km <> route.rate_cents_per_km
      union all
      select 'cancellation reminders' from booking
      where status = 'confirmed'
        and pickup_at - interval '90 minutes' between created_at and get_current_time()
        and not exists (
          select from notice
          where user_id = rider_id and kind = 'cancellation_reminder' and link = '/ticket/' || booking.id
        )
    ) pending
    group by kind`);
  return rows.map(({ kind, count }) => `${count} ${kind} are still waiting.`);
}

/** Waits in real time, with no clock jump, until no work is pending or the limit has passed. */
export async function waitForRecovery(db: Queryable, lastFaultAt: number): Promise<Recovery> {
  const getElapsedSeconds = () => (performance.now() - lastFaultAt) / 1000;
  let violations = await describePendingWork(db);
  while (violations.length > 0 && getElapsedSeconds() < RECOVERY_LIMIT_SECONDS) {
    await sleep(POLL_INTERVAL_MS);
    violations = await describePendingWork(db);
  }
  return { elapsedSeconds: getElapsedSeconds(), violations };
}
