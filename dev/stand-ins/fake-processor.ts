import { randomUUID } from 'node:crypto';
import type { ChargeOptions, ChargeResult } from '@shuttle/domain/payment-provider';
import { getCardBehavior, type CardBehavior } from './test-cards';

export type ChargeCall = ChargeOptions & { token: string; amount: number };

/** An in-memory payment processor that treats idempotency keys as real ones do. */
export class FakeProcessor {
  readonly minimumAmount = 50;
  readonly calls: ChargeCall[] = [];
  /** The ledger: one entry each time money moved. */
  readonly debits: (ChargeCall & { reference: string })[] = [];
  /** Decides what happens to the first call with a new key. */
  decide: (call: ChargeCall) => CardBehavior = (call) => getCardBehavior(call.token);

  private readonly answersByKey = new Map<string, { parameters: string; result: ChargeResult }>();

  async charge(token: string, amount: number, options: ChargeOptions): Promise<ChargeResult> {
    const call = { token, amount, ...options };
    const parameters = JSON.stringify([token, amount, options.currency]);
    this.calls.push(call);

    const answer = this.answersByKey.get(options.idempotencyKey);
    if (answer?.parameters === parameters) return answer.result;
    if (answer)
      throw new Error(`idempotencyKey ${options.idempotencyKey} was used with other parameters.`);

    const behavior = this.decide(call);
    if (behavior === 'timeout') throw new Error('The request timed out before the debit.');

    const reference = `ch_test_${randomUUID()}`;
    const result: ChargeResult = {
      status: behavior === 'refuse' ? 'failed' : 'succeeded',
      reference,
    };
    this.answersByKey.set(options.idempotencyKey, { parameters, result });
    if (result.status === 'succeeded') this.debits.push({ ...call, reference });

    if (behavior === 'lose_reply') throw new Error('The request timed out after the debit.');
    return result;
  }
}
