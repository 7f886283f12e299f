import { ApiError } from '@shuttle/domain/contract/errors';
import { sql, type Queryable } from '../database/database';
import type { Services } from '../services';

/** At most `maxCount` events under `key` in a rolling window. All servers share the count. */
export type RateLimit = { key: string; maxCount: number; windowHours: number };

/** Holds a lock on `lockKey` until the transaction ends, so concurrent attempts count one another. */
export async function requireWithinLimits(
  transaction: Queryable,
  lockKey: string,
  limits: RateLimit[],
  message: string,
): Promise<void> {
  await transaction.query(sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`);
  const exceeded = await transaction.query(sql`
    select from json_to_recordset(${JSON.stringify(limits)})
      as rate_limit (key text, "maxCount" int, "windowHours" int)
    where "maxCount" <= (
      select count(*) from rate_limit_event event
      where event.key = rate_limit.key
        and occurred_at > get_current_time() - "windowHours" * interval '1 hour'
    )`);
  if (exceeded.length > 0) throw new ApiError(429, 'rate_limited', message);
}

/** Counts one event against `limits`. Returns a function that takes it back. */
export async function recordEvent(transaction: Queryable, limits: RateLimit[]) {
  const keys = [...new Set(limits.map((limit) => limit.key))];
  const { occurred_at } = await transaction.queryOne<{ occurred_at: string }>(sql`
    insert into rate_limit_event (key) select unnest(${keys}::text[]) returning occurred_at`);
  return (db: Queryable) =>
    db.query(
      sql`delete from rate_limit_event where key = any (${keys}) and occurred_at = ${occurred_at}`,
    );
}

export async function limitUserAction(
  { db, tokens, user }: Services & { user: { id: string } },
  action: string,
  maxPerHour: number,
): Promise<void> {
  const key = tokens.hash(action, user.id);
  const limits = [{ key, maxCount: maxPerHour, windowHours: 1 }];
  await db.runTransaction(async (transaction) => {
    await requireWithinLimits(transaction, key, limits, 'Too many attempts. Try again in an hour.');
    await recordEvent(transaction, limits);
  });
}
