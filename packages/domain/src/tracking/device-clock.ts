import type { Fix } from './van-progress';

/** A difference between clocks up to this size may be network latency, and is not corrected. */
const CLOCK_TOLERANCE_MS = 60_000;

type Upload = {
  fixes: Fix[];
  /** The device's clock when it sent this request. A retry carries a new value. */
  deviceSentAtMs: number;
  serverReceivedAtMs: number;
  /** The `clockOffsetMs` returned for the run's previous upload, or 0 for its first. */
  previousClockOffsetMs: number;
};

/**
 * Converts an upload's fixes to server time, oldest first. The previous offset is kept while it
 * still fits, so a batch that is sent twice gets identical times. A fix dated in the future is
 * dropped, because every real fix after it would count as late.
 */
export function correctDeviceClock(upload: Upload): { fixes: Fix[]; clockOffsetMs: number } {
  const measuredOffsetMs = upload.serverReceivedAtMs - upload.deviceSentAtMs;
  const clockOffsetMs =
    [upload.previousClockOffsetMs, 0].find(
      (offsetMs) => Math.abs(measuredOffsetMs - offsetMs) <= CLOCK_TOLERANCE_MS,
    ) ?? measuredOffsetMs;
  const fixes = upload.fixes
    .map((fix) => ({ ...fix, recordedAtMs: fix.recordedAtMs + clockOffsetMs }))
    .filter((fix) => fix.recordedAtMs <= upload.serverReceivedAtMs + CLOCK_TOLERANCE_MS)
    .sort((first, second) => first.recordedAtMs - second.recordedAtMs);
  return { fixes, clockOffsetMs };
}
