import type { LatLng } from '../geo';
import { findFloorIndex, getFraction } from './interpolate';
import type { RouteLine } from './route-line';
import { createProjector } from './segment';

/** A position at `meters` along the line, which is `offsetMeters` away from the matched point. */
export type LineMatch = { meters: number; offsetMeters: number };

/** Maximum offset of a fix that is on a known road. */
const ROAD_CORRIDOR_METERS = 100;

/** Maximum offset from a straight leg, as a share of its length: the real road bends away. */
const STRAIGHT_CORRIDOR_SHARE = 0.4;

/** Metres of offset that one metre of advance costs, so that the nearer of two passes wins. */
const ADVANCE_COST = 0.1;

function getCorridorMeters(line: RouteLine, segmentIndex: number): number {
  const startMeters = line.pointMeters[segmentIndex]!;
  if (!line.isStraightLeg[findFloorIndex(line.stopMeters, startMeters)]) {
    return ROAD_CORRIDOR_METERS;
  }
  const legMeters = line.pointMeters[segmentIndex + 1]! - startMeters;
  return ROAD_CORRIDOR_METERS + legMeters * STRAIGHT_CORRIDOR_SHARE;
}

/** One match for each time that `line` passes `point` between `fromMeters` and `toMeters`. */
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
    if (isLocalMinimum && offsetMeters <= getCorridorMeters(line, index)) {
      matches.push({ meters: startMeters + (endMeters - startMeters) * fraction, offsetMeters });
    }
    isApproaching = fraction === 1;
  }
  return matches.sort((first, second) => getMatchCost(first) - getMatchCost(second));
}

function getMatchCost({ meters, offsetMeters }: LineMatch): number {
  return offsetMeters + meters * ADVANCE_COST;
}
