import pTimeout from 'p-timeout';
import { z } from 'zod';
import { sql } from '../database/database';
import type { Dependencies } from '../services';

export const PROCESSOR_TIMEOUT_SECONDS = 20;
const MAX_REFUSALS = 3;
const RETRY_AFTER_REFUSAL_HOURS = 6;
const FIRST_RESEND_SECONDS = 2;
/** With one timeout and one sweep, an attempt is answered within 60 s of the end of an outage. */
const MAX_RESEND_SECONDS = 30;

export type Attempt = {
  charge_id: string;
  idempotency_key: string;
  provider_token: string | null;
  send_count: number;
  amount_cents: number;
  currency: string;
};

type Outcome = { status: 'succeeded' | 'failed' | 'written_off'; reference: string | null };

const chargeResult = z.object({ status: z.enum(['succeeded', 'failed']), reference: z.string() });

/** Null if the outcome is unknown. */
async function callProcessor(
  { payments, logger }: Dependencies,
  attempt: Attempt,
): Promise<Outcome | null> {
  const { amount_cents: amount, provider_token: token } = attempt;
  if (amount === 0 || amount < (payments.minimumAmount ?? 0)) {
    return { status: 'written_off', reference: null };
  }
  if (token === null) return { status: 'failed', reference: null };

  try {
    const options = { currency: attempt.currency, idempotencyKey: attempt.idempotency_key };
    const milliseconds = PROCESSOR_TIMEOUT_SECONDS * 1000;
    return chargeResult.parse(
      await pTimeout(payments.charge(token, amount, options), { milliseconds }),
    );
  } catch (error) {
    // Only the error's name: a processor's message may quote the card token.
    const errorName = error instanceof Error ? error.name : typeof error;
    logger.warn({ charge_id: attempt.charge_id, error_name: errorName }, 'charge outcome unknown');
    return null;
  }
}

/** Deleting the attempt makes this run once, even if two servers received the same answer. */
function buildOutcomeUpdate(attempt: Attempt, { status, reference }: Outcome) {
  return sql`
    with answered as (
      delete from charge_attempt
      where charge_id = ${attempt.charge_id} and idempotency_key = ${attempt.idempotency_key}
      returning charge_id, ${status === 'failed'} and not is_manual as is_counted
    )
    update charge set
      processor_ref = ${reference},
      attempts = attempts + is_counted::int,
      status = case
        when ${status === 'failed'} and attempts + is_counted::int < ${MAX_REFUSALS} then 'pending'
        else ${status}::charge_status
      end,
      next_attempt_at = case
        when not is_counted then next_attempt_at
        when attempts + 1 < ${MAX_REFUSALS}
          then get_current_time() + ${RETRY_AFTER_REFUSAL_HOURS} * interval '1 hour'
      end
    from answered
    where charge.id = answered.charge_id`;
}

/** Sends a saved attempt to the processor, and records the answer or schedules a repeat. */
export async function sendAttempt(dependencies: Dependencies, attempt: Attempt): Promise<void> {
  const outcome = await callProcessor(dependencies, attempt);
  if (outcome) {
    await dependencies.db.query(buildOutcomeUpdate(attempt, outcome));
    return;
  }
  const delaySeconds = Math.min(
    FIRST_RESEND_SECONDS * 2 ** (attempt.send_count - 1),
    MAX_RESEND_SECONDS,
  );
  await dependencies.db.query(sql`
    update charge_attempt set send_at = get_current_time() + ${delaySeconds} * interval '1 second'
    where charge_id = ${attempt.charge_id} and idempotency_key = ${attempt.idempotency_key}`);
}
