import { sql } from '../database/database';
import type { Dependencies } from '../services';

const POSITION_CUTOFF = sql`get_current_time() - interval '30 days'`;

const DELETIONS = [
  sql`delete from sign_in_code where expires_at <= get_current_time()`,
  sql`delete from session where expires_at <= get_current_time()`,
  sql`delete from rate_limit_event where occurred_at < get_current_time() - interval '24 hours'`,
  sql`delete from vehicle_position where recorded_at < ${POSITION_CUTOFF}`,
  sql`delete from run_tracking where is_summarized and last_fix_at < ${POSITION_CUTOFF}`,
  sql`delete from away_period where end_date < app.get_accounting_date() - 1`,
  sql`delete from waitlist_entry using run where run.id = run_id and not app.is_open_for_booking(run)`,
];

export async function deleteExpiredRows({ db }: Dependencies): Promise<void> {
  for (const deletion of DELETIONS) await db.query(deletion);
}
