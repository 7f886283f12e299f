import { getDistanceMeters } from '../geo';
import type { Forecast } from './forecast';
import { interpolateSeries } from './interpolate';
import { getPointAtMeters, type RouteLine } from './route-line';
import type { VanProgress } from './van-progress';

export type EtaEstimator = 'formula' | 'learned';

/**
 * Whole seconds from `progress.lastFix.recordedAtMs` to each stop, or null for a departed stop.
 * Uses the learned estimator with a `forecast`, and the formula with null.
 */
export function estimateEtaSeconds(
  line: RouteLine,
  progress: VanProgress,
  forecast: Forecast | null,
): (number | null)[] {
  const first = progress.trail[0];
  const last = progress.trail.at(-1);
  const average =
    first && last && last !== first
      ? ((last.meters - first.meters) * 1000) / (last.atMs - first.atMs)
      : 0;
  const speed = average < 5 / 3.6 ? 25 / 3.6 : average;
  const approachMeters = last ? 0 : getDistanceMeters(progress.lastFix, getPointAtMeters(line, 0));
  return line.stopMeters.map((stopMeters, index) => {
    if (index < progress.departedStopCount) return null;
    const seconds = forecast
      ? forecast.stopSeconds[index]! -
        interpolateSeries(line.stopMeters, forecast.stopSeconds, progress.meters)
      : (stopMeters - progress.meters) / speed;
    return Math.max(0, Math.round(seconds + approachMeters / speed));
  });
}
