import type { LatLng } from '../geo';
import { createProjector, interpolatePoint } from './segment';

export type SnappedStop = { segmentIndex: number; point: LatLng };

/** A stop farther than this from the shape is not on it. */
const MAX_SNAP_METERS = 150;

/** A later pass of a road must be nearer by this much, so that rounding does not choose it. */
const TIE_METERS = 0.01;

/** Per segment: the best assignment of the stops so far that puts the newest on that segment. */
type Assignments = { costs: Float64Array; fractions: Float64Array; previousIndexes: Int32Array };

function createAssignments(segmentCount: number): Assignments {
  return {
    costs: new Float64Array(segmentCount),
    fractions: new Float64Array(segmentCount),
    previousIndexes: new Int32Array(segmentCount),
  };
}

function assignNextStop(stop: LatLng, shape: LatLng[], previous: Assignments): Assignments {
  const project = createProjector(stop);
  const next = createAssignments(shape.length - 1);
  let earlierCost = Infinity;
  let earlierIndex = 0;
  for (let index = 0; index < shape.length - 1; index++) {
    const previousCost = previous.costs[index]!;
    // Offsets are capped so that a stop off the shape cannot displace its neighbours.
    const free = project(shape[index]!, shape[index + 1]!);
    next.costs[index] = earlierCost + Math.min(free.offsetMeters, MAX_SNAP_METERS);
    next.fractions[index] = free.fraction;
    next.previousIndexes[index] = earlierIndex;
    if (previousCost >= earlierCost - TIE_METERS) continue;

    // On the previous stop's own segment, this stop must not precede it.
    const ordered = project(shape[index]!, shape[index + 1]!, previous.fractions[index]);
    const orderedCost = previousCost + Math.min(ordered.offsetMeters, MAX_SNAP_METERS);
    if (orderedCost < next.costs[index]!) {
      next.costs[index] = orderedCost;
      next.fractions[index] = ordered.fraction;
      next.previousIndexes[index] = index;
    }
    earlierCost = previousCost;
    earlierIndex = index;
  }
  return next;
}

/**
 * Puts `stops` on `shape` in order, with the least total offset (dynamic programming). The nearest
 * point alone would be wrong on loops and on roads used twice. A stop off the shape gives null.
 */
export function snapStops(stops: LatLng[], shape: LatLng[]): (SnappedStop | null)[] {
  const snappedStops: (SnappedStop | null)[] = stops.map(() => null);
  if (shape.length < 2) return snappedStops;

  const assignmentsByStop: Assignments[] = [];
  let latest = createAssignments(shape.length - 1);
  for (const stop of stops) {
    latest = assignNextStop(stop, shape, latest);
    assignmentsByStop.push(latest);
  }

  const leastCost = latest.costs.reduce((least, cost) => Math.min(least, cost));
  let segmentIndex = latest.costs.findIndex((cost) => cost <= leastCost + TIE_METERS);
  for (let stopIndex = stops.length - 1; stopIndex >= 0; stopIndex--) {
    const { fractions, previousIndexes } = assignmentsByStop[stopIndex]!;
    const start = shape[segmentIndex]!;
    const end = shape[segmentIndex + 1]!;
    const fraction = fractions[segmentIndex]!;
    const { offsetMeters } = createProjector(stops[stopIndex]!)(start, end, fraction, fraction);
    if (offsetMeters < MAX_SNAP_METERS) {
      snappedStops[stopIndex] = { segmentIndex, point: interpolatePoint(start, end, fraction) };
    }
    segmentIndex = previousIndexes[segmentIndex]!;
  }
  return snappedStops;
}
