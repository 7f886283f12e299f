import pMap from 'p-map';
import type { Sql } from 'sql-template-tag';
import { sql, type Queryable } from '../database/database';
import type { Dependencies } from '../services';
import { PROCESSOR_TIMEOUT_SECONDS, sendAttempt, type Attempt } from './send-attempt';

/** Also the number of concurrent calls that one server makes to the processor. */
const BATCH_SIZE = 50;

/** If a server dies during a call, another repeats the attempt after this long. */
const LEASE_SECONDS = PROCESSOR_TIMEOUT_SECONDS + 5;

/** Commits a key and a card for each selected charge that has no unanswered attempt. */
async function createAttempts(db: Queryable, condition: Sql): Promise<void> {
  await db.query(sql`
    insert into charge_attempt (charge_id, provider_token, is_manual)
    select
      id,
      (select provider_token from payment_method where user_id = rider_id and is_default),
      coalesce(next_attempt_at > get_current_time(), true)
    from charge
    where ${condition}
      and settled_on is null
      and not exists (select from charge_attempt where charge_id = charge.id)
    order by next_attempt_at
    limit ${BATCH_SIZE}
    for no key update skip locked
    on conflict do nothing`);
}

/** Returns how many of the selected attempts it sent. */
async function sendAttempts(dependencies: Dependencies, condition: Sql): Promise<number> {
  const attempts = await dependencies.db.query<Attempt>(sql`
    update charge_attempt set
      send_count = send_count + 1,
      send_at = get_current_time() + ${LEASE_SECONDS} * interval '1 second'
    from charge
    where charge.id = charge_id
      and charge_id = any (array(
        select charge_id from charge_attempt
        where ${condition} and not app.is_outcome_unknown(created_at)
        order by send_at
        limit ${BATCH_SIZE}
        for no key update skip locked
      ))
    returning charge_id, idempotency_key, provider_token, send_count, amount_cents, currency`);
  await pMap(attempts, (attempt) => sendAttempt(dependencies, attempt), { stopOnError: false });
  return attempts.length;
}

/** The charge job: first attempts, retries after a refusal and repeats after a timeout. */
export async function collectCharges(dependencies: Dependencies): Promise<boolean> {
  await createAttempts(dependencies.db, sql`next_attempt_at <= get_current_time()`);
  const sentCount = await sendAttempts(dependencies, sql`send_at <= get_current_time()`);
  return sentCount === BATCH_SIZE;
}

/** Tries everything that a rider owes at once. An unanswered attempt keeps its key and card. */
export async function collectOwedCharges(
  dependencies: Dependencies,
  riderId: string,
): Promise<void> {
  await createAttempts(dependencies.db, sql`rider_id = ${riderId}`);
  await sendAttempts(
    dependencies,
    sql`charge_id in (select id from charge where rider_id = ${riderId} and settled_on is null)`,
  );
}
