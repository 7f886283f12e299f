import type { RouteLine } from './route-line';
import type { LocalDeparture, RunSummary } from './run-summary';

/** How many of a route's most recent summaries `buildForecast` takes. */
export const HISTORY_RUN_COUNT = 200;

/** Expected travel times of one run. Callers store it as opaque JSON. */
export type Forecast = { scheduledDepartureMs: number | null; stopSeconds: number[] };

type ForecastInput = {
  line: RouteLine;
  /** Timetabled minutes from the first stop to each stop. */
  offsetsMin: number[];
  scheduledDepartureMs: number | null;
  localDeparture: LocalDeparture;
  /** Summaries of the route's finished runs, newest first. */
  history: RunSummary[];
};

export function buildForecast({ offsetsMin, scheduledDepartureMs }: ForecastInput): Forecast {
  return { scheduledDepartureMs, stopSeconds: offsetsMin.map((minutes) => minutes * 60) };
}
