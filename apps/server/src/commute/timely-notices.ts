import { sql } from '../database/database';
import type { Dependencies } from '../services';

/** A commit's events reach the servers together, and van positions would queue behind thousands. */
const RUN_BATCH_SIZE = 10;

export async function sendTimelyNotices({ db }: Dependencies): Promise<void> {
  const runs = await db.query<{ id: string }>(sql`select id from app.imminent_run`);
  for (let start = 0; start < runs.length; start += RUN_BATCH_SIZE) {
    const runIds = runs.slice(start, start + RUN_BATCH_SIZE).map((run) => run.id);
    await db.query(sql`select app.send_timely_notices(${runIds})`);
  }
}
