// The real server as a child process, with the harness's clock and processor handed in.
import type { ChargeResult, ServerPaymentProvider } from '@shuttle/domain/payment-provider';
import { startServer } from '@shuttle/server/server';
import { readSettings } from '@shuttle/server/settings';
import { request } from 'undici';
import { OffsetClock } from './clock';
import type { ChargeRequest } from './processor-server';

export type EntryOptions = {
  clockOffsetMs: number;
  processorUrl: string;
  dropIdempotencyKey: boolean;
};

const options = JSON.parse(process.argv[2] ?? '') as EntryOptions;

const payments: ServerPaymentProvider = {
  async charge(token, amount, { currency, idempotencyKey }) {
    const { statusCode, body } = await request(options.processorUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        token,
        amount,
        currency,
        idempotencyKey: options.dropIdempotencyKey ? undefined : idempotencyKey,
        callerPid: process.pid,
      } satisfies ChargeRequest),
    });
    const result = await body.json();
    if (statusCode !== 200) throw new Error(`The processor responded with status ${statusCode}.`);
    return result as ChargeResult;
  },
};

const clock = new OffsetClock();
clock.offsetMs = options.clockOffsetMs;
process.on('message', (offsetMs: number) => {
  clock.offsetMs = offsetMs;
  process.send?.({ offsetMs });
});
// Leaves no orphan if the harness is killed.
process.on('disconnect', () => process.exit(1));

const { url, jobs } = await startServer({
  settings: readSettings(process.env),
  payments,
  clock: clock.now,
  prepareConnection: clock.prepareConnection,
});
jobs.startSweeps();
process.send?.({ url, offsetMs: clock.offsetMs });
