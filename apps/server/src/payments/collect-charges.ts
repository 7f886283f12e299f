import pTimeout from 'p-timeout';
import type { Sql } from 'sql-template-tag';
import { sql, type Queryable } from '../database/database';
import type { Dependencies } from '../services';
import { PROCESSOR_TIMEOUT_SECONDS, sendAttempt, type Attempt } from './send-attempt';

const MAX_CONCURRENT_CALLS = 50;

/** How long slow calls may delay the next claim. */
const CLAIM_INTERVAL_MS = 1000;

/** If a server dies during a call, another repeats the attempt after this long. */
const LEASE_SECONDS = PROCESSOR_TIMEOUT_SECONDS + 5;

/**
 * Commits a key and a card for each selected charge that has no unanswered attempt.
 * The share lock waits for a card that is being saved.
 */
async function createAttempts(db: Queryable, condition: Sql, limit: number): Promise<void> {
  await db.query(sql`
    with created as (
      insert into charge_attempt (charge_id, provider_token, is_manual)
      select
        id,
        (select provider_token from payment_method where user_id = rider_id and is_default for share),
        coalesce(next_attempt_at > get_current_time(), true)
      from (
        select id, rider_id, next_attempt_at from charge
        where ${condition}
          and settled_on is null
          and not exists (select from charge_attempt where charge_id = charge.id)
        order by next_attempt_at
        limit ${limit}
        for no key update skip locked
      ) selected
      on conflict do nothing
      returning charge_id
    )
    update charge set is_retry_requested = false
    from created
    where id = charge_id and is_retry_requested`);
}

function claimAttempts(db: Queryable, condition: Sql, limit: number): Promise<Attempt[]> {
  return db.query<Attempt>(sql`
    update charge_attempt set
      send_count = send_count + 1,
      send_at = get_current_time() + ${LEASE_SECONDS} * interval '1 second'
    from charge
    where charge.id = charge_id
      and charge_id = any (array(
        select charge_id from charge_attempt
        where ${condition} and not app.is_outcome_unknown(created_at)
        order by send_at
        limit ${limit}
        for no key update skip locked
      ))
    returning charge_id, idempotency_key, provider_token, send_count, amount_cents, currency`);
}

async function claimDueAttempts(db: Queryable, limit: number): Promise<Attempt[]> {
  await createAttempts(db, sql`is_retry_requested`, limit);
  await createAttempts(db, sql`next_attempt_at <= get_current_time()`, limit);
  return claimAttempts(db, sql`send_at <= get_current_time()`, limit);
}

/**
 * The charge job: first attempts, retries after a refusal and repeats after a timeout.
 * It keeps claiming while calls are in flight, so a call that hangs delays no other charge.
 */
export async function collectCharges(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  const activeCalls = new Set<Promise<unknown>>();
  const errors: unknown[] = [];

  function startCall(attempt: Attempt): Promise<unknown> {
    const call: Promise<unknown> = sendAttempt(dependencies, attempt)
      .catch((error: unknown) => errors.push(error))
      .finally(() => activeCalls.delete(call));
    activeCalls.add(call);
    return call;
  }

  try {
    while (!signal.aborted) {
      const activeCount = activeCalls.size;
      const attempts = await claimDueAttempts(dependencies.db, MAX_CONCURRENT_CALLS - activeCount);
      if (activeCount === 0 && attempts.length === 0) break;

      const newCalls = attempts.map(startCall);
      const awaitedCalls = newCalls.length > 0 ? newCalls : activeCalls;
      await pTimeout(Promise.all(awaitedCalls), {
        milliseconds: CLAIM_INTERVAL_MS,
        message: false,
      });
    }
  } finally {
    await Promise.all(activeCalls);
  }
  if (errors.length > 0) throw errors[0];
}

/** The request is stored, so the charge job carries it out if this server cannot. */
export async function requestRetries(db: Queryable, riderId: string): Promise<void> {
  await db.query(sql`
    update charge set is_retry_requested = true where rider_id = ${riderId} and settled_on is null`);
}

/** Carries out a rider's requested retries now, so that the response has their outcome. */
export async function collectRequestedRetries(
  dependencies: Dependencies,
  riderId: string,
): Promise<void> {
  const { db } = dependencies;
  const isOwed = sql`charge_id in (select id from charge where rider_id = ${riderId} and settled_on is null)`;

  async function sendRetries(condition: Sql): Promise<void> {
    await createAttempts(
      db,
      sql`rider_id = ${riderId} and is_retry_requested`,
      MAX_CONCURRENT_CALLS,
    );
    const attempts = await claimAttempts(db, condition, MAX_CONCURRENT_CALLS);
    await Promise.all(attempts.map((attempt) => sendAttempt(dependencies, attempt)));
  }

  // An unanswered attempt keeps its key and its old card. The retry follows once that is refused.
  await sendRetries(isOwed);
  await sendRetries(sql`${isOwed} and send_count = 0`);
}
