import { getDistanceMeters, type LatLng } from '../geo';
import { getFraction, interpolate } from './interpolate';
import { findMatches } from './match-line';
import { getLengthMeters, type RouteLine } from './route-line';

export type Fix = LatLng & { recordedAtMs: number };

/** The van was `meters` along the line at `atMs`. */
export type TrailPoint = { atMs: number; meters: number };

/** A part of the line that a van off the route has followed from `startMeters` to `meters`. */
type JoinCandidate = { startMeters: number; meters: number };

/** All that is needed to handle a run's next fix. Its size does not depend on the fix count. */
export type VanProgress = {
  /** The newest accepted fix by recorded time. */
  lastFix: Fix;
  /** Distance along the line: 0 until the van joins the route, and held during a detour. */
  meters: number;
  /** The part of `meters` that a later fix cannot take back. Never decreases. */
  confirmedMeters: number;
  /** True on the way to the first stop and on a detour: the van is at `lastFix`, not `meters`. */
  isOffRoute: boolean;
  /** Never decreases. The last stop counts once the van has reached it. */
  departedStopCount: number;
  /** Null for a stop that is still ahead, or that was passed before the van joined the route. */
  stopArrivalsMs: (number | null)[];
  /** Thinned positions within `TRAIL_MS`, oldest first. Empty until the van joins the route. */
  trail: TrailPoint[];
  joinCandidates: JoinCandidate[];
};

/** A van has arrived when it is this far short of a stop. */
export const ARRIVAL_METERS = 30;
/** A van has departed when it is this far past a stop. */
export const DEPARTURE_METERS = 60;
export const TRAIL_MS = 5 * 60_000;

const TRAIL_INTERVAL_MS = 15_000;
const GPS_NOISE_METERS = 50;
const MAX_METERS_PER_MS = 140 / 3600;
const MAX_AVERAGE_METERS_PER_MS = 60 / 3600;
/** After this interval a fix is trusted without a second one to confirm it. */
const SPARSE_INTERVAL_MS = 30_000;
const MAX_JOIN_CANDIDATES = 4;

function getReachMeters(intervalMs: number): number {
  return 2 * GPS_NOISE_METERS + intervalMs * MAX_METERS_PER_MS;
}

/**
 * Returns the progress after `fix`, or `progress` itself if the fix is late, repeated or a jump.
 * Pass the run's `scheduledDepartureMs` (at its first stop): only the time distinguishes a van that
 * follows the route on its way to the first stop from one whose driver tapped Start mid-route.
 */
export function advanceProgress(
  line: RouteLine,
  progress: VanProgress | null,
  { lat, lng, recordedAtMs }: Fix,
  scheduledDepartureMs: number | null = null,
): VanProgress {
  const fix = { lat, lng, recordedAtMs };
  const previous: VanProgress = progress ?? {
    lastFix: fix,
    meters: 0,
    confirmedMeters: 0,
    isOffRoute: true,
    departedStopCount: 0,
    stopArrivalsMs: line.stopMeters.map(() => null),
    trail: [],
    joinCandidates: [],
  };
  const intervalMs = recordedAtMs - previous.lastFix.recordedAtMs;
  const movedMeters = getDistanceMeters(previous.lastFix, fix);
  const isSparse = intervalMs >= SPARSE_INTERVAL_MS;
  if (progress && intervalMs <= 0) return progress;
  if (!isSparse && movedMeters > getReachMeters(intervalMs)) return previous;

  const last = previous.trail.at(-1);
  const fromMeters = previous.confirmedMeters - GPS_NOISE_METERS;
  let matched = last
    ? findMatches(line, fix, fromMeters, previous.meters + getReachMeters(intervalMs))[0]?.meters
    : findMatches(line, fix, 0, 2 * GPS_NOISE_METERS).find((m) => m.meters <= GPS_NOISE_METERS)
        ?.meters;
  if (matched === undefined) {
    const joinCandidates = findMatches(line, fix, fromMeters, Infinity)
      .slice(0, MAX_JOIN_CANDIDATES)
      .map(({ meters }) => {
        const earlier = previous.joinCandidates.find(
          (candidate) => Math.abs(meters - candidate.meters) <= 2 * movedMeters + GPS_NOISE_METERS,
        );
        return { meters, startMeters: Math.min(meters, earlier?.startMeters ?? meters) };
      });
    const sinceMs = last?.atMs ?? scheduledDepartureMs ?? recordedAtMs;
    const reachable =
      previous.meters + 500 + Math.max(0, recordedAtMs - sinceMs) * MAX_AVERAGE_METERS_PER_MS;
    const farMeters = !last && scheduledDepartureMs !== null ? Infinity : 1500;
    matched = joinCandidates.find(
      ({ startMeters, meters }) =>
        meters - startMeters >= (startMeters <= reachable ? 200 : farMeters),
    )?.meters;
    if (matched === undefined)
      return { ...previous, lastFix: fix, isOffRoute: true, joinCandidates };
  }
  const meters = Math.max(matched, previous.confirmedMeters);
  const confirmedMeters = Math.max(Math.min(previous.meters, meters), isSparse ? meters - 100 : 0);
  const endMeters = getLengthMeters(line) - ARRIVAL_METERS;
  const trail = previous.trail.filter(({ atMs }) => atMs >= recordedAtMs - TRAIL_MS);
  if (trail.length > 1 && trail.at(-1)!.atMs - trail.at(-2)!.atMs < TRAIL_INTERVAL_MS) trail.pop();
  return {
    lastFix: fix,
    meters,
    confirmedMeters,
    isOffRoute: false,
    departedStopCount: line.stopMeters.filter(
      (stopMeters) => confirmedMeters >= Math.min(stopMeters + DEPARTURE_METERS, endMeters),
    ).length,
    stopArrivalsMs: line.stopMeters.map((stopMeters, index) => {
      const arrivalMeters = stopMeters - ARRIVAL_METERS;
      if (meters < arrivalMeters) return null;
      if (!last) return meters < stopMeters + DEPARTURE_METERS ? recordedAtMs : null;
      if (last.meters >= arrivalMeters) return previous.stopArrivalsMs[index] ?? null;
      const fraction = getFraction(last.meters, meters, arrivalMeters);
      return Math.round(interpolate(last.atMs, recordedAtMs, fraction));
    }),
    trail: [...trail, { atMs: recordedAtMs, meters }],
    joinCandidates: [],
  };
}
