import type { Forecast } from './forecast';
import { getFormulaEtaSeconds } from './formula-eta';
import { getLearnedEtaSeconds } from './learned-eta';
import { getLengthMeters, type RouteLine } from './route-line';
import type { VanProgress } from './van-progress';

export type EtaEstimator = 'formula' | 'learned';

/** False if the operator has changed the route since `forecast` was built. */
function isForecastCurrent(line: RouteLine, forecast: Forecast): boolean {
  const lengthChangeMeters = getLengthMeters(line) - (forecast.boundaryMeters.at(-1) ?? 0);
  return forecast.stops.length === line.stopMeters.length && Math.abs(lengthChangeMeters) < 1;
}

/**
 * Whole seconds from `progress.lastFix.recordedAtMs` to each stop, or null for a departed stop.
 * Uses the learned estimator with a `forecast`, and the formula with null.
 */
export function estimateEtaSeconds(
  line: RouteLine,
  progress: VanProgress,
  forecast: Forecast | null,
): (number | null)[] {
  const estimates =
    forecast && isForecastCurrent(line, forecast)
      ? getLearnedEtaSeconds(line, progress, forecast)
      : getFormulaEtaSeconds(line, progress);
  return estimates.map((seconds, index) =>
    index < progress.departedStopCount ? null : Math.round(seconds),
  );
}
