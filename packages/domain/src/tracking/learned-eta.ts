import type { Forecast } from './forecast';
import { getApproachSeconds } from './formula-eta';
import { clamp, interpolateSeries } from './interpolate';
import type { RouteLine } from './route-line';
import type { VanProgress } from './van-progress';

/** The run's own pace counts as much as the forecast's after this much travel. */
const PACE_PRIOR_SECONDS = 1800;

/** Travel time over which a van would return to its usual arrival times. */
const RECOVERY_SECONDS = 7200;
const MAX_RECOVERY_SHARE = 0.5;
const MAX_RECOVERABLE_SECONDS = 900;

/**
 * An early van is missed while a late one is only waited for, so estimates under 15 minutes,
 * by which riders leave home, are shortened by up to `MARGIN_SECONDS`.
 */
const MARGIN_SECONDS = 20;
const MARGIN_CURVE = {
  etaSeconds: [0, 180, 600, 900],
  marginSeconds: [0, MARGIN_SECONDS, MARGIN_SECONDS, 0],
};

/** Actual over forecast travel time between the stops reached so far, shrunk towards 1. */
function getPaceRatio({ stops }: Forecast, { stopArrivalsMs }: VanProgress): number {
  let actualSeconds = PACE_PRIOR_SECONDS;
  let expectedSeconds = PACE_PRIOR_SECONDS;
  // The first leg is skipped because it includes the layover at the first stop.
  for (let index = 1; index < stops.length - 1; index++) {
    const fromMs = stopArrivalsMs[index] ?? null;
    const toMs = stopArrivalsMs[index + 1] ?? null;
    if (fromMs === null || toMs === null) continue;
    const { waitUntilMs, travelSeconds } = stops[index]!;
    // A wait for the timetable says nothing about pace.
    if (waitUntilMs !== null && fromMs < waitUntilMs) continue;
    actualSeconds += (toMs - fromMs) / 1000;
    expectedSeconds += stops[index + 1]!.travelSeconds - travelSeconds;
  }
  return actualSeconds / expectedSeconds;
}

/** Drivers hurry when later than usual and slow down when earlier. Negative for an early van. */
function getRecoveredSeconds(lateSeconds: number, travelSeconds: number): number {
  const share = Math.min(travelSeconds / RECOVERY_SECONDS, MAX_RECOVERY_SHARE);
  return share * clamp(lateSeconds, -MAX_RECOVERABLE_SECONDS, MAX_RECOVERABLE_SECONDS);
}

function subtractMargin(seconds: number): number {
  return seconds - interpolateSeries(MARGIN_CURVE.etaSeconds, MARGIN_CURVE.marginSeconds, seconds);
}

/** Per stop: forecast travel time at this run's pace, plus waits, less recovery and the margin. */
export function getLearnedEtaSeconds(
  line: RouteLine,
  progress: VanProgress,
  forecast: Forecast,
): number[] {
  const getSecondsUntil = (atMs: number) => (atMs - progress.lastFix.recordedAtMs) / 1000;
  const { boundaryMeters, boundarySeconds, stops } = forecast;
  const travelledSeconds = interpolateSeries(boundaryMeters, boundarySeconds, progress.meters);
  const paceRatio = getPaceRatio(forecast, progress);
  const estimates: number[] = [];
  let extraSeconds = getApproachSeconds(line, progress);

  for (const [index, { travelSeconds, usualArrivalMs, waitUntilMs }] of stops.entries()) {
    const remainingSeconds = Math.max(0, travelSeconds - travelledSeconds);
    const arrivalSeconds = extraSeconds + remainingSeconds * paceRatio;
    const lateSeconds =
      usualArrivalMs === null ? 0 : arrivalSeconds - getSecondsUntil(usualArrivalMs);
    const seconds = arrivalSeconds - getRecoveredSeconds(lateSeconds, remainingSeconds);
    estimates.push(Math.max(subtractMargin(seconds), estimates.at(-1) ?? 0));

    if (waitUntilMs !== null && index >= progress.departedStopCount) {
      extraSeconds += Math.max(0, getSecondsUntil(waitUntilMs) - arrivalSeconds);
    }
  }
  return estimates;
}
