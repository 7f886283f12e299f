import { getDistanceMeters, type LatLng } from '../geo';
import {
  findExpectedJoin,
  findUnexpectedJoin,
  isPlausibleProgress,
  mayBeApproachingFirstStop,
  updateJoinCandidates,
  type JoinCandidate,
} from './join-route';
import { findMatches, GPS_NOISE_METERS } from './match-line';
import { getLengthMeters, getPointAtMeters, type RouteLine } from './route-line';
import { extendTrail, getPassingTimeMs, type TrailPoint } from './trail';

export type Fix = LatLng & { recordedAtMs: number };

/** All that is needed to handle a run's next fix. Its size does not depend on the fix count. */
export type VanProgress = {
  /** The newest accepted fix by recorded time. */
  lastFix: Fix;
  /** Distance along the line: 0 until the van joins the route, and approximate on a detour. */
  meters: number;
  /** The part of `meters` that a later fix cannot revert. Never decreases. */
  confirmedMeters: number;
  /** True on the way to the first stop and on a detour: the van is at `lastFix`, not `meters`. */
  isOffRoute: boolean;
  /** Never decreases. The last stop counts once the van has reached it. */
  departedStopCount: number;
  /** Null for a stop that is ahead, or was passed before tracking began or during a long gap. */
  stopArrivalsMs: (number | null)[];
  /** Recent positions on the route, oldest first. Empty until the van joins the route. */
  trail: TrailPoint[];
  joinCandidates: JoinCandidate[];
};

type Match = { meters: number; offsetMeters: number; isJoin?: boolean };

/** A van has arrived when it is this far short of a stop. */
export const ARRIVAL_METERS = 30;

/** A van has departed when it is this far past a stop. */
export const DEPARTURE_METERS = 60;

/** 140 km/h. */
const MAX_METERS_PER_MS = 140 / 3600;

/** How far apart noise alone can put two fixes. */
const NOISE_SPREAD_METERS = 2 * GPS_NOISE_METERS;

/** Road that a van can cover without any displacement, as in a U-turn or around a block. */
const TURNAROUND_METERS = 500;

/** After this interval a fix is never dropped as a jump, and may count without a second one. */
const SPARSE_INTERVAL_MS = 30_000;

function createProgress(line: RouteLine, fix: Fix): VanProgress {
  return {
    lastFix: fix,
    meters: 0,
    confirmedMeters: 0,
    isOffRoute: true,
    departedStopCount: 0,
    stopArrivalsMs: line.stopMeters.map(() => null),
    trail: [],
    joinCandidates: [],
  };
}

function getReachMeters(from: Fix, to: Fix): number {
  return NOISE_SPREAD_METERS + (to.recordedAtMs - from.recordedAtMs) * MAX_METERS_PER_MS;
}

function isJump(from: Fix, to: Fix): boolean {
  const isSparse = to.recordedAtMs - from.recordedAtMs >= SPARSE_INTERVAL_MS;
  return !isSparse && getDistanceMeters(from, to) > getReachMeters(from, to);
}

function findFirstStopMatches(line: RouteLine, fix: Fix) {
  return findMatches(line, fix, 0, DEPARTURE_METERS).filter(
    ({ meters, offsetMeters }) => meters <= ARRIVAL_METERS && offsetMeters <= NOISE_SPREAD_METERS,
  );
}

/** Matches on the part of the line that the van can have reached from `last`, at any speed. */
function findOnwardMatches(line: RouteLine, previous: VanProgress, last: TrailPoint, fix: Fix) {
  const displacementMeters = getDistanceMeters(getPointAtMeters(line, last.meters), fix);
  const toMeters = last.meters + 2 * displacementMeters + TURNAROUND_METERS;
  return findMatches(line, fix, previous.confirmedMeters - GPS_NOISE_METERS, toMeters);
}

/**
 * One outlier must not depart a stop, so progress normally counts once two fixes agree on it.
 * A fix far to the side, as on a straight leg, leaves the same distance unconfirmed.
 */
function getConfirmedMeters(previous: VanProgress, point: TrailPoint, match: Match): number {
  const last = previous.trail.at(-1);
  const isSparse = last && point.atMs - last.atMs >= SPARSE_INTERVAL_MS;
  const isTrusted = match.isJoin || (isSparse && isPlausibleProgress(last, point));
  const supportedMeters = Math.max(
    last?.meters ?? 0,
    isTrusted ? point.meters - NOISE_SPREAD_METERS : 0,
  );
  const certainMeters = point.meters - Math.max(0, match.offsetMeters - GPS_NOISE_METERS);
  return Math.max(previous.confirmedMeters, Math.min(supportedMeters, certainMeters));
}

function countDepartedStops(line: RouteLine, meters: number, confirmedMeters: number): number {
  const endMeters = getLengthMeters(line) - ARRIVAL_METERS;
  const hasReachedEnd = meters >= endMeters && confirmedMeters >= endMeters - NOISE_SPREAD_METERS;
  return line.stopMeters.filter(
    (stopMeters) => hasReachedEnd || confirmedMeters >= stopMeters + DEPARTURE_METERS,
  ).length;
}

function getStopArrivalsMs(line: RouteLine, previous: VanProgress, point: TrailPoint) {
  const last = previous.trail.at(-1);
  return line.stopMeters.map((stopMeters, index) => {
    const arrivalMeters = stopMeters - ARRIVAL_METERS;
    if (point.meters < arrivalMeters) return null;
    if (!last) return point.meters < stopMeters + DEPARTURE_METERS ? point.atMs : null;
    if (last.meters >= arrivalMeters) return previous.stopArrivalsMs[index] ?? null;
    return getPassingTimeMs(last, point, arrivalMeters);
  });
}

function moveAlongLine(
  line: RouteLine,
  previous: VanProgress,
  fix: Fix,
  match: Match,
): VanProgress {
  const meters = Math.max(match.meters, previous.confirmedMeters);
  const point = { atMs: fix.recordedAtMs, meters };
  const confirmedMeters = getConfirmedMeters(previous, point, match);
  const departedStopCount = countDepartedStops(line, meters, confirmedMeters);
  return {
    lastFix: fix,
    meters,
    confirmedMeters,
    isOffRoute: false,
    departedStopCount: Math.max(departedStopCount, previous.departedStopCount),
    stopArrivalsMs: getStopArrivalsMs(line, previous, point),
    trail: extendTrail(previous.trail, point),
    joinCandidates: [],
  };
}

function findJoin(line: RouteLine, progress: VanProgress, scheduledDepartureMs: number | null) {
  const { joinCandidates, departedStopCount, trail } = progress;
  const atMs = progress.lastFix.recordedAtMs;
  if (departedStopCount === 0 && scheduledDepartureMs !== null) {
    const outbound = joinCandidates.filter(
      (candidate) => !mayBeApproachingFirstStop(line, candidate),
    );
    return findExpectedJoin(outbound, { atMs: scheduledDepartureMs, meters: 0 }, atMs);
  }
  const origin = trail.at(-1) ?? { atMs, meters: 0 };
  return findExpectedJoin(joinCandidates, origin, atMs) ?? findUnexpectedJoin(joinCandidates);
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
  if (progress && recordedAtMs <= progress.lastFix.recordedAtMs) return progress;
  if (progress && isJump(progress.lastFix, fix)) return progress;

  const previous = progress ?? createProgress(line, fix);
  const last = previous.trail.at(-1);
  const matches = last
    ? findOnwardMatches(line, previous, last, fix)
    : findFirstStopMatches(line, fix);
  const maxMeters = (last?.meters ?? 0) + getReachMeters(previous.lastFix, fix);
  const match = matches.find(({ isOnRoute, meters }) => isOnRoute && meters <= maxMeters);
  if (match) return moveAlongLine(line, previous, fix, match);

  const offRoute: VanProgress = {
    ...previous,
    lastFix: fix,
    meters: Math.max(matches[0]?.meters ?? 0, previous.confirmedMeters),
    isOffRoute: true,
    joinCandidates: updateJoinCandidates(line, previous.joinCandidates, {
      point: fix,
      movedMeters: getDistanceMeters(previous.lastFix, fix),
      fromMeters: previous.confirmedMeters,
    }),
  };
  const join = findJoin(line, offRoute, scheduledDepartureMs);
  return join ? moveAlongLine(line, previous, fix, { ...join, isJoin: true }) : offRoute;
}
