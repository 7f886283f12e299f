import { getDistanceMeters } from '../geo';
import { isDrivingAgainstLine, mayBeApproachingFirstStop } from './join-route';
import { GPS_NOISE_METERS } from './match-line';
import { getPointAtMeters, type RouteLine } from './route-line';
import { TRAIL_MS } from './trail';
import type { VanProgress } from './van-progress';

const FALLBACK_METERS_PER_SECOND = 25 / 3.6;
const MIN_METERS_PER_SECOND = 5 / 3.6;

function getMetersPerSecond({ trail, lastFix, meters }: VanProgress): number {
  const oldest = trail.find(({ atMs }) => atMs >= lastFix.recordedAtMs - TRAIL_MS);
  if (!oldest || oldest.atMs === lastFix.recordedAtMs) return FALLBACK_METERS_PER_SECOND;
  const average = ((meters - oldest.meters) * 1000) / (lastFix.recordedAtMs - oldest.atMs);
  return average < MIN_METERS_PER_SECOND ? FALLBACK_METERS_PER_SECOND : average;
}

/** Time that an off-route van needs to reach the line, such as from the depot to the first stop. */
export function getApproachSeconds(line: RouteLine, progress: VanProgress): number {
  if (!progress.isOffRoute) return 0;
  const meters = getDistanceMeters(progress.lastFix, getPointAtMeters(line, progress.meters));
  return meters / FALLBACK_METERS_PER_SECOND;
}

/** Where a van that has not joined the route yet is on the line, unless it is heading for the start. */
function findProvisionalMeters(line: RouteLine, progress: VanProgress): number | undefined {
  if (progress.trail.length > 0) return undefined;
  return progress.joinCandidates.find(
    (candidate) =>
      !isDrivingAgainstLine(candidate) &&
      !mayBeApproachingFirstStop(line, candidate) &&
      candidate.offsetMeters <= GPS_NOISE_METERS,
  )?.meters;
}

/** Per stop: the remaining distance divided by the average speed of the last 5 minutes. */
export function getFormulaEtaSeconds(line: RouteLine, progress: VanProgress): number[] {
  const approachSeconds = getApproachSeconds(line, progress);
  const metersPerSecond = getMetersPerSecond(progress);
  const provisionalMeters = findProvisionalMeters(line, progress) ?? Infinity;
  return line.stopMeters.map((meters) =>
    meters >= provisionalMeters
      ? (meters - provisionalMeters) / metersPerSecond
      : approachSeconds + Math.max(0, meters - progress.meters) / metersPerSecond,
  );
}
