import { setTimeout as sleep } from 'node:timers/promises';

/** Only ends a run that is stuck, so it is far above what a loaded machine needs. */
export const WAIT_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

type Falsy = false | null | undefined;

/** Repeats `poll` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  poll: () => Value | Falsy | Promise<Value | Falsy>,
): Promise<Value> {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await poll();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting until ${description}.`);
}
