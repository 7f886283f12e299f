import { findFloorIndex } from './interpolate';
import { replayRun, type RecordedRun } from './replay-run';
import { getBoundaryMeters, getSectionsChecksum, getStopSectionIndex } from './sections';
import { getPassingTimeMs, type TrailPoint } from './trail';
import { DEPARTURE_METERS } from './van-progress';

/** When a run leaves its first stop, in the route's time zone. `weekday`: 1 Monday to 7 Sunday. */
export type LocalDeparture = { minuteOfDay: number; weekday: number };

/** What is learned from one finished run. It holds no position. Callers store it as opaque JSON. */
export type RunSummary = {
  sectionsChecksum: number;
  localDeparture: LocalDeparture;
  /** Travel time of each section, or null if it was not observed. */
  sectionSeconds: (number | null)[];
  /** Per stop: seconds from the scheduled departure to the arrival, if both are known. */
  arrivalSeconds: (number | null)[];
  /** Per stop: how long an early van waited for the timetable (0: it left). Null if not early. */
  waitSeconds: (number | null)[];
};

/** Below this, waiting for the timetable cannot be distinguished from boarding. */
const MIN_EARLY_SECONDS = 60;

/** A van that leaves at most this much before its timetabled time has waited. */
const WAIT_TOLERANCE_SECONDS = 30;

function getSecondsBetween(fromMs?: number | null, toMs?: number | null): number | null {
  if (typeof fromMs !== 'number' || typeof toMs !== 'number') return null;
  return Math.round((toMs - fromMs) / 100) / 10;
}

/** When the van passed each boundary. A pass that a later fix reverted is overwritten. */
function getBoundaryTimesMs(run: RecordedRun, boundaryMeters: number[]): (number | null)[] {
  const timesMs: (number | null)[] = boundaryMeters.map(() => null);
  let from: TrailPoint | undefined;
  for (const { progress } of replayRun(run)) {
    const to = progress.trail.at(-1);
    if (from && to) {
      const lastIndex = findFloorIndex(boundaryMeters, to.meters);
      const firstIndex = findFloorIndex(boundaryMeters, from.meters) + 1;
      for (let index = firstIndex; index <= lastIndex; index++) {
        timesMs[index] = getPassingTimeMs(from, to, boundaryMeters[index]!);
      }
    }
    from = to;
  }
  return timesMs;
}

function getWaitSeconds(timetabled: number, arrival: number | null, departure: number | null) {
  if (arrival === null || departure === null || timetabled - arrival < MIN_EARLY_SECONDS)
    return null;
  return departure >= timetabled - WAIT_TOLERANCE_SECONDS ? Math.round(timetabled - arrival) : 0;
}

/** Returns null if the van was not seen to drive any section of the route. */
export function summarizeRun(
  run: RecordedRun & { offsetsMin: number[]; localDeparture: LocalDeparture },
): RunSummary | null {
  const { line, offsetsMin, scheduledDepartureMs, localDeparture } = run;
  const boundaryMeters = getBoundaryMeters(line);
  const timesMs = getBoundaryTimesMs(run, boundaryMeters);
  const sectionSeconds = timesMs
    .slice(1)
    .map((endMs, index) => getSecondsBetween(timesMs[index], endMs));
  if (sectionSeconds.every((seconds) => seconds === null)) return null;

  const arrivalSeconds = line.stopMeters.map((meters) =>
    getSecondsBetween(scheduledDepartureMs, timesMs[getStopSectionIndex(boundaryMeters, meters)]),
  );
  const waitSeconds = line.stopMeters.map((meters, index) => {
    const departureMs = timesMs[findFloorIndex(boundaryMeters, meters + DEPARTURE_METERS)];
    const departureSeconds = getSecondsBetween(scheduledDepartureMs, departureMs);
    return getWaitSeconds(offsetsMin[index]! * 60, arrivalSeconds[index] ?? null, departureSeconds);
  });
  const sectionsChecksum = getSectionsChecksum(line);
  return { sectionsChecksum, localDeparture, sectionSeconds, arrivalSeconds, waitSeconds };
}
