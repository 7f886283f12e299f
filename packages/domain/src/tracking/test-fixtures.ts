import { METERS_PER_DEGREE, type LatLng } from '../geo';
import { replayRun } from './replay-run';
import { buildRouteLine, getLengthMeters, getPointAtMeters, type RouteLine } from './route-line';
import type { Fix, VanProgress } from './van-progress';

/** Metres east and north of a point on the equator. */
type Coordinates = [east: number, north: number];

type DriveStep = Coordinates | { dwellSeconds: number };

export const DEPARTURE_MS = Date.UTC(2026, 2, 2, 8);
export const MINUTE_MS = 60_000;

export function createPoint([east, north]: Coordinates): LatLng {
  return { lat: north / METERS_PER_DEGREE, lng: east / METERS_PER_DEGREE };
}

export function createLine(stops: Coordinates[], shape?: Coordinates[]): RouteLine {
  return buildRouteLine(stops.map(createPoint), shape?.map(createPoint) ?? null);
}

/** A road that runs east, with a stop at each of `stopMeters`. */
export function createEastboundLine(stopMeters: number[]): RouteLine {
  const stops = stopMeters.map((east): Coordinates => [east, 0]);
  return createLine(stops, stops);
}

export function createFix(coordinates: Coordinates, secondsAfterDeparture: number): Fix {
  return { ...createPoint(coordinates), recordedAtMs: DEPARTURE_MS + secondsAfterDeparture * 1000 };
}

/** Fixes of a van that drives from `start` through `steps`, by default at 10 m/s. */
export function simulateDrive(
  [start, ...steps]: [Coordinates, ...DriveStep[]],
  { startMs = DEPARTURE_MS, metersPerSecond = 10, intervalSeconds = 10 } = {},
): Fix[] {
  const pointsBySecond = [createPoint(start)];
  let from = start;
  for (const step of steps) {
    const to = 'dwellSeconds' in step ? from : step;
    const leg = createLine([from, to]);
    const legMeters = getLengthMeters(leg);
    const seconds =
      'dwellSeconds' in step ? step.dwellSeconds : Math.round(legMeters / metersPerSecond);
    for (let second = 1; second <= seconds; second++) {
      pointsBySecond.push(getPointAtMeters(leg, (legMeters * second) / seconds));
    }
    from = to;
  }
  return pointsBySecond
    .map((point, second) => ({ ...point, recordedAtMs: startMs + second * 1000 }))
    .filter((_, second) => second % intervalSeconds === 0 || second === pointsBySecond.length - 1);
}

/** The progress after `fixes`, on a run that is scheduled for `DEPARTURE_MS`. */
export function getFinalProgress(line: RouteLine, fixes: Fix[]): VanProgress {
  return replayRun({ line, fixes, scheduledDepartureMs: DEPARTURE_MS }).at(-1)!.progress;
}
