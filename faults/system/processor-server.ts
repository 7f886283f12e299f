import { randomUUID } from 'node:crypto';
import { FakeProcessor } from '@shuttle/dev/stand-ins/fake-processor';
import { fastify } from 'fastify';
import { waitUntil } from '../wait-until';

export type ChargeRequest = {
  token: string;
  amount: number;
  currency: string;
  idempotencyKey: string | undefined;
  callerPid: number;
};

type Stage = 'before_debit' | 'after_debit';

/** Returns true to leave this call unanswered, which also removes the interceptor. */
type Interceptor = (callerPid: number) => boolean;

/** The fake processor behind loopback HTTP, so that its ledger outlives a killed server. */
export async function startProcessorServer() {
  const processor = new FakeProcessor();
  const interceptors: Record<Stage, Interceptor[]> = { before_debit: [], after_debit: [] };

  function interceptCall(stage: Stage, callerPid: number): boolean {
    const isIntercepted = interceptors[stage][0]?.(callerPid) ?? false;
    if (isIntercepted) interceptors[stage].shift();
    return isIntercepted;
  }

  /** Resolves once one call has been left without a response at `stage`. */
  async function withholdResponse(stage: Stage, interceptor: Interceptor = () => true) {
    let isWithheld = false;
    interceptors[stage].push((callerPid) => (isWithheld = interceptor(callerPid)));
    await waitUntil(`a processor call reaches stage ${stage}`, () => isWithheld);
  }

  const app = fastify({ forceCloseConnections: true });
  app.post<{ Body: ChargeRequest }>('/', async ({ body }, reply) => {
    const { token, amount, currency, callerPid, idempotencyKey = randomUUID() } = body;
    if (interceptCall('before_debit', callerPid)) return reply.hijack();

    const result = await processor.charge(token, amount, { currency, idempotencyKey });
    const isDebited = result.status === 'succeeded';
    if (isDebited && interceptCall('after_debit', callerPid)) return reply.hijack();
    return result;
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    debits: processor.debits,
    withholdResponse,
    stop: () => app.close(),
  };
}
