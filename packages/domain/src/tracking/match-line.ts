import type { LatLng } from '../geo';
import { findFloorIndex, getFraction, interpolate } from './interpolate';
import type { RouteLine } from './route-line';
import { createProjector } from './segment';

/** The position at `meters` along the line, which is `offsetMeters` away from the matched point. */
type LineMatch = { meters: number; offsetMeters: number; isOnRoute: boolean };

/** The error that an ordinary fix may have. */
export const GPS_NOISE_METERS = 50;

/** Maximum offset of a fix that is on a known road. */
const ROAD_CORRIDOR_METERS = 100;

/** Extra offset from a straight leg, as a share of its length, because the real road bends away. */
const STRAIGHT_CORRIDOR_SHARE = 0.4;

/** Metres of offset that one metre of advance costs, so that the earlier of two passes wins. */
const ADVANCE_COST = 0.1;

function getCorridorMeters(line: RouteLine, startMeters: number, endMeters: number): number {
  const isStraight = line.isStraightLeg[findFloorIndex(line.stopMeters, startMeters)];
  const bendMeters = isStraight ? (endMeters - startMeters) * STRAIGHT_CORRIDOR_SHARE : 0;
  return ROAD_CORRIDOR_METERS + bendMeters;
}

function getMatchCost({ meters, offsetMeters }: LineMatch): number {
  return offsetMeters + meters * ADVANCE_COST;
}

/** One match for each time that `line` passes `point` within the range, most likely first. */
export function findMatches(
  line: RouteLine,
  point: LatLng,
  fromMeters: number,
  toMeters: number,
): LineMatch[] {
  const { points, pointMeters } = line;
  const project = createProjector(point);
  const lastIndex = Math.min(findFloorIndex(pointMeters, toMeters), points.length - 2);
  const matches: LineMatch[] = [];
  let isApproaching = true;
  for (let index = findFloorIndex(pointMeters, fromMeters); index <= lastIndex; index++) {
    const startMeters = pointMeters[index]!;
    const endMeters = pointMeters[index + 1]!;
    const { fraction, offsetMeters } = project(
      points[index]!,
      points[index + 1]!,
      getFraction(startMeters, endMeters, fromMeters),
      getFraction(startMeters, endMeters, toMeters),
    );
    const isLocalMinimum = (isApproaching || fraction > 0) && (fraction < 1 || index === lastIndex);
    if (isLocalMinimum) {
      matches.push({
        meters: interpolate(startMeters, endMeters, fraction),
        offsetMeters,
        isOnRoute: offsetMeters <= getCorridorMeters(line, startMeters, endMeters),
      });
    }
    isApproaching = fraction === 1;
  }
  return matches.sort((first, second) => getMatchCost(first) - getMatchCost(second));
}
