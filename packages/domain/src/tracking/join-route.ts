import { getDistanceMeters, type LatLng } from '../geo';
import { findMatches, GPS_NOISE_METERS } from './match-line';
import { getPointAtMeters, type RouteLine } from './route-line';
import type { TrailPoint } from './trail';

/** A part of the line that an off-route van has followed from `startMeters` to `meters`. */
export type JoinCandidate = {
  startMeters: number;
  meters: number;
  furthestMeters: number;
  offsetMeters: number;
};

const MAX_CANDIDATE_COUNT = 4;

/** How far a van must follow the line to join it. Crossing it, or opposing it, is not enough. */
const JOIN_METERS = 200;

/** The same for a part of the line that it should not have reached yet. */
const UNEXPECTED_JOIN_METERS = 1500;

/** 60 km/h. */
const PLAUSIBLE_METERS_PER_MS = 60 / 3600;

/** Whether ordinary driving explains the progress between two points. */
export function isPlausibleProgress(from: TrailPoint, to: TrailPoint): boolean {
  const elapsedMs = Math.max(0, to.atMs - from.atMs);
  return to.meters - from.meters <= JOIN_METERS + elapsedMs * PLAUSIBLE_METERS_PER_MS;
}

type Movement = { point: LatLng; movedMeters: number; fromMeters: number };

/** One candidate per pass of `point` after `fromMeters`, continuing a nearby earlier candidate. */
export function updateJoinCandidates(
  line: RouteLine,
  candidates: JoinCandidate[],
  { point, movedMeters, fromMeters }: Movement,
): JoinCandidate[] {
  return findMatches(line, point, fromMeters, Infinity)
    .filter((match) => match.isOnRoute)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ meters, offsetMeters }) => {
      const continued = candidates.find(
        (candidate) => Math.abs(meters - candidate.meters) <= 2 * movedMeters + GPS_NOISE_METERS,
      );
      const startMeters = Math.min(meters, continued?.startMeters ?? meters);
      const furthestMeters = Math.max(meters, continued?.furthestMeters ?? meters);
      return { startMeters, meters, furthestMeters, offsetMeters };
    });
}

/** The candidate that the van has followed, and can have reached from `origin` by `atMs`. */
export function findExpectedJoin(candidates: JoinCandidate[], origin: TrailPoint, atMs: number) {
  return candidates.find(
    ({ startMeters, meters, offsetMeters }) =>
      meters - startMeters >= JOIN_METERS &&
      isPlausibleProgress(origin, { atMs, meters: startMeters + offsetMeters }),
  );
}

export function findUnexpectedJoin(candidates: JoinCandidate[]) {
  return candidates.find(
    ({ startMeters, meters }) => meters - startMeters >= UNEXPECTED_JOIN_METERS,
  );
}

export function isDrivingAgainstLine({ meters, furthestMeters }: JoinCandidate): boolean {
  return furthestMeters - meters > GPS_NOISE_METERS;
}

/** On a loop or a return leg, a late van may be following the line only to reach the first stop. */
export function mayBeApproachingFirstStop(line: RouteLine, candidate: JoinCandidate): boolean {
  const { startMeters, meters } = candidate;
  const getGapMeters = (lineMeters: number) =>
    getDistanceMeters(getPointAtMeters(line, 0), getPointAtMeters(line, lineMeters));
  return (
    meters - startMeters < UNEXPECTED_JOIN_METERS &&
    getGapMeters(meters) < getGapMeters(startMeters)
  );
}
