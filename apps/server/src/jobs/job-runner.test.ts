import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMetrics } from '../http/metrics';
import { createLogger } from '../logger';
import { createJobRunner } from './job-runner';

const runBatch = vi.fn();
const jobs = { generate_runs: { intervalSeconds: 600, runBatch } };

function startRunner() {
  const db = { query: vi.fn() };
  const runner = createJobRunner({ db, logger: createLogger('silent') }, createMetrics(), jobs);
  runner.startSweeps();
  return { runner, db };
}

beforeEach(() => {
  vi.useFakeTimers();
  runBatch.mockReset();
});
afterEach(() => {
  vi.useRealTimers();
});

test('sweeps at start and then once per interval', async () => {
  startRunner();

  await vi.advanceTimersByTimeAsync(1_250_000);

  expect(runBatch).toHaveBeenCalledTimes(3);
});

test('repeats a failed sweep after 5 seconds, however long its interval', async () => {
  runBatch.mockRejectedValueOnce(new Error('The database is unavailable.'));
  startRunner();

  await vi.advanceTimersByTimeAsync(5000);

  expect(runBatch).toHaveBeenCalledTimes(2);
});

test('queues no sweeps behind a slow pass', async () => {
  let endPass;
  runBatch.mockReturnValueOnce(new Promise((resolve) => (endPass = resolve)));
  const { db } = startRunner();
  await vi.advanceTimersByTimeAsync(6_000_000);

  endPass();
  await vi.advanceTimersByTimeAsync(1000);

  expect(db.query).toHaveBeenCalledTimes(1);
});

test('signals the pass in flight to stop, and schedules no further sweep', async () => {
  runBatch.mockImplementation(
    (_dependencies, signal) => new Promise((resolve) => signal.addEventListener('abort', resolve)),
  );
  const { runner } = startRunner();
  await vi.advanceTimersByTimeAsync(0);

  await runner.stop();
  await vi.advanceTimersByTimeAsync(0);

  expect(runBatch).toHaveResolvedTimes(1);
  expect(vi.getTimerCount()).toBe(0);
});
