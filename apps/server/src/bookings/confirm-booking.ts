import pTimeout from 'p-timeout';
import { sql } from '../database/database';
import type { Dependencies, JobRunner } from '../services';

const BATCH_SIZE = 100;
const CONFIRMATION_TIMEOUT_MS = 3000;

export async function confirmBookings({ db }: Pick<Dependencies, 'db'>): Promise<boolean> {
  // Queued behind new reservations, confirming would alternate with inserting and leave cores idle.
  const { settled_count } = await db.queryOne<{ settled_count: number }>(
    sql`select app.confirm_booking(${BATCH_SIZE}) as settled_count`,
    { hasPriority: true },
  );
  return settled_count === BATCH_SIZE;
}

/** Runs the confirm_booking job now, so that a response usually carries the outcome. */
export async function waitForConfirmation(jobs: Pick<JobRunner, 'run'>): Promise<void> {
  try {
    await pTimeout(jobs.run('confirm_booking'), { milliseconds: CONFIRMATION_TIMEOUT_MS });
  } catch {
    // The bookings are saved as requested. A later pass settles them and tells the app.
  }
}
