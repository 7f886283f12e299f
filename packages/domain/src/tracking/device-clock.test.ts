import { expect, test } from 'vitest';
import { correctDeviceClock } from './device-clock';
import { DEPARTURE_MS, MINUTE_MS } from './test-fixtures';

/** Uploads one fix that was really recorded at `DEPARTURE_MS`. */
function uploadFix({ clockErrorMs = 0, queuedMs = 0, latencyMs = 0, previousClockOffsetMs = 0 }) {
  return correctDeviceClock({
    fixes: [{ lat: 0, lng: 0, recordedAtMs: DEPARTURE_MS + clockErrorMs }],
    deviceSentAtMs: DEPARTURE_MS + clockErrorMs + queuedMs,
    serverReceivedAtMs: DEPARTURE_MS + queuedMs + latencyMs,
    previousClockOffsetMs,
  });
}

test('network latency shifts nothing', () => {
  expect(uploadFix({ latencyMs: 20_000 }).fixes[0].recordedAtMs).toBe(DEPARTURE_MS);
});

test('a fix recorded at 08:00 and sent at 08:10 keeps its time', () => {
  expect(uploadFix({ queuedMs: 10 * MINUTE_MS }).fixes[0].recordedAtMs).toBe(DEPARTURE_MS);
});

test.each([-180, -3, 3, 1440])('a clock that is off by %i minutes is corrected', (minutes) => {
  expect(uploadFix({ clockErrorMs: minutes * MINUTE_MS }).fixes[0].recordedAtMs).toBe(DEPARTURE_MS);
});

test('a batch that is sent twice gets identical times', () => {
  const clockErrorMs = 60 * MINUTE_MS;
  const first = uploadFix({ clockErrorMs, latencyMs: 200 });
  const previousClockOffsetMs = first.clockOffsetMs;
  const retry = uploadFix({
    clockErrorMs,
    queuedMs: 30_000,
    latencyMs: 4000,
    previousClockOffsetMs,
  });
  expect(retry).toEqual(first);
});

test('the offset returns to 0 when the clock is set right', () => {
  expect(uploadFix({ latencyMs: 300, previousClockOffsetMs: 60 * MINUTE_MS }).clockOffsetMs).toBe(
    0,
  );
});

test('a fix dated in the future is dropped, and the others are sorted', () => {
  const { fixes } = correctDeviceClock({
    fixes: [2000, 60 * MINUTE_MS, 1000].map((recordedAtMs) => ({ lat: 0, lng: 0, recordedAtMs })),
    deviceSentAtMs: 3000,
    serverReceivedAtMs: 3000,
    previousClockOffsetMs: 0,
  });
  expect(fixes.map((fix) => fix.recordedAtMs)).toEqual([1000, 2000]);
});
