import KDBush from 'kdbush';
import type { PlanRules } from '../plan-rules';
import { getChordMeters, toLatLng, toPoint, type Point } from './point';
import type { Journey, Stop } from './search-types';

/** The journeys that one route may seat, indexed by both ends. */
export type JourneyPool = { createStop(point: Point): Stop };

/** A closer stop would disclose an address, and either end of a journey may be a home. */
const MIN_WALK_METERS = 20;
/** Covers the difference between chord and arc, and other roundings of the Earth's radius. */
const WALK_MARGIN_METERS = 0.1;
const INDEX_NODE_SIZE = 16;

export function isWalkAllowed(walkMeters: number, maxWalkMeters: number): boolean {
  return walkMeters <= maxWalkMeters - WALK_MARGIN_METERS && walkMeters >= MIN_WALK_METERS;
}

/** The index is two-dimensional, so a query returns a superset of the points within the radius. */
function createPointIndex(points: Point[]) {
  const sample = points[0] ?? { x: 0, y: 0, z: 0 };
  // The axis closest to the local vertical separates the points least, so it is the one dropped.
  const axes: [keyof Point, keyof Point, keyof Point] = ['x', 'y', 'z'];
  const [first, second] = axes.sort((a, b) => Math.abs(sample[a]) - Math.abs(sample[b]));
  const index = new KDBush(points.length, INDEX_NODE_SIZE);
  for (const point of points) index.add(point[first], point[second]);
  index.finish();
  return (center: Point, radius: number) => index.within(center[first], center[second], radius);
}

export function createJourneyPool(journeys: Journey[], rules: PlanRules): JourneyPool {
  const findOrigins = createPointIndex(journeys.map((journey) => journey.origin));
  const findDestinations = createPointIndex(journeys.map((journey) => journey.destination));

  function createStop(unroundedPoint: Point): Stop {
    // Rules are checked on the coordinates as printed, so rounding cannot break them.
    const point = toPoint(toLatLng(unroundedPoint));
    const stop: Stop = { point, pickups: [], dropoffs: [] };
    for (const index of findOrigins(point, rules.maxPickupWalkMeters)) {
      const journey = journeys[index]!;
      const walkMeters = getChordMeters(point, journey.origin);
      if (isWalkAllowed(walkMeters, rules.maxPickupWalkMeters)) stop.pickups.push(journey);
    }
    for (const index of findDestinations(point, rules.maxDropoffWalkMeters)) {
      const journey = journeys[index]!;
      const walkMeters = getChordMeters(point, journey.destination);
      if (isWalkAllowed(walkMeters, rules.maxDropoffWalkMeters)) stop.dropoffs.push(journey);
    }
    return stop;
  }

  return { createStop };
}
