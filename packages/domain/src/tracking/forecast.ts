import { clamp, interpolateSeries } from './interpolate';
import type { RouteLine } from './route-line';
import type { LocalDeparture, RunSummary } from './run-summary';
import { getBoundaryMeters, getSectionsChecksum, getStopSectionIndex } from './sections';

/** How many of a route's most recent summaries to pass to `buildForecast`. */
export const HISTORY_RUN_COUNT = 200;

type StopForecast = {
  /** Travel time from the first stop to the arrival here, without waits for the timetable. */
  travelSeconds: number;
  /** When similar runs arrive here. Null without a scheduled departure. */
  usualArrivalMs: number | null;
  /** The time until which an early van waits here. Null if it does not. */
  waitUntilMs: number | null;
};

/** Expected travel times of one run. Callers store it as opaque JSON. */
export type Forecast = {
  boundaryMeters: number[];
  /** Travel time from the first stop to each boundary, without waits for the timetable. */
  boundarySeconds: number[];
  stops: StopForecast[];
};

type ForecastInput = {
  line: RouteLine;
  /** Timetabled minutes from the first stop to each stop. */
  offsetsMin: number[];
  scheduledDepartureMs: number | null;
  localDeparture: LocalDeparture;
  /** Summaries of the route's finished runs, newest first. */
  history: RunSummary[];
};

// Weights are relative to 1 for the newest run at the same time of day.
const TIMETABLE_WEIGHT = 0.3;
const OTHER_DAY_TYPE_WEIGHT = 0.2;
const HALF_WEIGHT_MINUTES = 60;
const HALF_WEIGHT_RUN_COUNT = 10;

/** Values are clipped to this distance from their median, which limits a breakdown's effect. */
const MAX_DEVIATION_SECONDS = 300;

/** More than half, because a predicted wait that does not happen makes riders miss the van. */
const MIN_WAIT_SHARE = 2 / 3;

const MINUTES_PER_DAY = 24 * 60;

function isWeekend({ weekday }: LocalDeparture): boolean {
  return weekday > 5;
}

function getRunWeight(run: LocalDeparture, target: LocalDeparture, newerRunCount: number): number {
  const differenceMinutes = Math.abs(run.minuteOfDay - target.minuteOfDay);
  const gapMinutes = Math.min(differenceMinutes, MINUTES_PER_DAY - differenceMinutes);
  const timeOfDayWeight = 1 / (1 + (gapMinutes / HALF_WEIGHT_MINUTES) ** 2);
  const dayTypeWeight = isWeekend(run) === isWeekend(target) ? 1 : OTHER_DAY_TYPE_WEIGHT;
  const recencyWeight = 1 / (1 + newerRunCount / HALF_WEIGHT_RUN_COUNT);
  return timeOfDayWeight * dayTypeWeight * recencyWeight;
}

/** Weighted mean of the timetable's value and the known `values`, with outliers clipped. */
function blendWithTimetable(
  timetabled: number,
  values: (number | null)[],
  weights: number[],
): number {
  const sorted = [timetabled, ...values.filter((value) => value !== null)].sort(
    (first, second) => first - second,
  );
  const median = sorted[Math.floor((sorted.length - 1) / 2)]!;
  let total = timetabled * TIMETABLE_WEIGHT;
  let totalWeight = TIMETABLE_WEIGHT;
  for (const [index, value] of values.entries()) {
    if (value === null) continue;
    const clipped = clamp(value, median - MAX_DEVIATION_SECONDS, median + MAX_DEVIATION_SECONDS);
    total += clipped * weights[index]!;
    totalWeight += weights[index]!;
  }
  return total / totalWeight;
}

/** Share of early arrivals that waited, counting `priorShare` as one more arrival. */
function getWaitShare(waitSeconds: (number | null)[], priorShare: number): number {
  const earlyArrivals = waitSeconds.filter((seconds) => seconds !== null);
  const waitCount = earlyArrivals.filter((seconds) => seconds > 0).length;
  return (waitCount + priorShare) / (earlyArrivals.length + 1);
}

/** Per stop: whether an early van waits. Drivers are told to, so it does until runs disagree. */
function findWaitingStops(line: RouteLine, runs: RunSummary[]): boolean[] {
  const routeWaits = runs.flatMap((run) => run.waitSeconds);
  const routeShare = getWaitShare(routeWaits, 1);
  return line.stopMeters.map((_, index) => {
    const stopWaits = runs.map((run) => run.waitSeconds[index] ?? null);
    return index === 0 || getWaitShare(stopWaits, routeShare) >= MIN_WAIT_SHARE;
  });
}

/** Condenses `history` once per run, so that no work per fix depends on it. */
export function buildForecast(input: ForecastInput): Forecast {
  const { line, offsetsMin, scheduledDepartureMs, localDeparture, history } = input;
  const sectionsChecksum = getSectionsChecksum(line);
  const runs = history.filter((run) => run.sectionsChecksum === sectionsChecksum);
  const weights = runs.map((run, index) => getRunWeight(run.localDeparture, localDeparture, index));
  const isWaitingStop = findWaitingStops(line, runs);
  const offsetsSeconds = offsetsMin.map((minutes) => minutes * 60);
  const boundaryMeters = getBoundaryMeters(line);
  const stopSectionIndexes = line.stopMeters.map((meters) =>
    getStopSectionIndex(boundaryMeters, meters),
  );

  function getSectionSeconds(sectionIndex: number): number {
    const [start, end] = boundaryMeters
      .slice(sectionIndex, sectionIndex + 2)
      .map((meters) => interpolateSeries(line.stopMeters, offsetsSeconds, meters));
    const stopIndex = stopSectionIndexes.indexOf(sectionIndex);
    const values = runs.map((run) => {
      const seconds = run.sectionSeconds[sectionIndex] ?? null;
      // A late van will not wait, so the estimator adds waits for each fix instead.
      const waitSeconds = isWaitingStop[stopIndex] ? (run.waitSeconds[stopIndex] ?? 0) : 0;
      return seconds === null ? null : Math.max(0, seconds - waitSeconds);
    });
    return blendWithTimetable(end! - start!, values, weights);
  }

  function toEpochMs(seconds: number): number | null {
    return scheduledDepartureMs === null ? null : scheduledDepartureMs + Math.round(seconds * 1000);
  }

  let elapsedSeconds = 0;
  const boundarySeconds = boundaryMeters.map((_, index) => {
    if (index > 0) elapsedSeconds += getSectionSeconds(index - 1);
    return Math.round(elapsedSeconds);
  });
  const stops = offsetsSeconds.map((timetabled, index) => {
    const arrivals = runs.map((run) => run.arrivalSeconds[index] ?? null);
    const usual = blendWithTimetable(timetabled, arrivals, weights);
    return {
      travelSeconds: boundarySeconds[stopSectionIndexes[index]!]!,
      usualArrivalMs: toEpochMs(usual),
      waitUntilMs: isWaitingStop[index] ? toEpochMs(timetabled) : null,
    };
  });
  return { boundaryMeters, boundarySeconds, stops };
}
