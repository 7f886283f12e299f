import { sql } from '../database/database';
import type { Dependencies } from '../services';

const BATCH_SIZE = 100;

/** Keeps every schedule's runs 12 weeks ahead. */
export async function generateRuns({ db }: Dependencies): Promise<void> {
  const schedules = await db.query<{ id: string }>(sql`select id from schedule where active`);
  for (let start = 0; start < schedules.length; start += BATCH_SIZE) {
    const ids = schedules.slice(start, start + BATCH_SIZE).map((schedule) => schedule.id);
    await db.runTransaction(async (transaction) => {
      // A locked schedule is being edited, and gets its runs from that edit or the next sweep.
      const { locked_ids } = await transaction.queryOne<{ locked_ids: string[] }>(sql`
        select array(select id from schedule where id = any (${ids}) for no key update skip locked) as locked_ids`);
      await transaction.query(sql`select app.generate_runs(${locked_ids})`);
    });
  }
}

/** Finishes or cancels the runs that their drivers left open. */
export async function closeOverdueRuns({ db }: Dependencies): Promise<boolean> {
  const { closed_count } = await db.queryOne<{ closed_count: number }>(sql`
    select app.close_overdue_runs(${BATCH_SIZE}) as closed_count`);
  return closed_count === BATCH_SIZE;
}
