import { getDistanceMeters, type LatLng } from '../geo';
import { findFloorIndex, getFraction } from './interpolate';
import { interpolatePoint } from './segment';
import { snapStops } from './snap-stops';

/** The path of a route from its first stop to its last. */
export type RouteLine = {
  points: LatLng[];
  /** Cumulative haversine distance at each point. */
  pointMeters: number[];
  /** Distance of each stop along the line. Starts at 0 and never decreases. */
  stopMeters: number[];
  /** Per pair of consecutive stops: true if a straight line stands in for the unknown road. */
  isStraightLeg: boolean[];
};

/**
 * Follows `shape` between consecutive stops that are both on it, and joins the others by straight
 * lines. Shape before the first stop and after the last is dropped.
 */
export function buildRouteLine(stops: LatLng[], shape: LatLng[] | null): RouteLine {
  const shapePoints = shape ?? [];
  const snappedStops = snapStops(stops, shapePoints);
  const line: RouteLine = { points: [], pointMeters: [], stopMeters: [], isStraightLeg: [] };
  let meters = 0;

  function appendPoint({ lat, lng }: LatLng) {
    const previous = line.points.at(-1);
    if (previous?.lat === lat && previous.lng === lng) return;
    if (previous) meters += getDistanceMeters(previous, { lat, lng });
    line.points.push({ lat, lng });
    line.pointMeters.push(meters);
  }

  for (const [index, stop] of stops.entries()) {
    const from = snappedStops[index - 1];
    const to = snappedStops[index];
    if (from && to) {
      shapePoints.slice(from.segmentIndex + 1, to.segmentIndex + 1).forEach(appendPoint);
    }
    appendPoint(to?.point ?? stop);
    line.stopMeters.push(meters);
    if (index > 0) line.isStraightLeg.push(!from || !to);
  }
  return line;
}

export function getLengthMeters(line: RouteLine): number {
  return line.stopMeters.at(-1) ?? 0;
}

/** The point at `meters` along `line`, clamped to its ends. */
export function getPointAtMeters(
  { points, pointMeters }: Pick<RouteLine, 'points' | 'pointMeters'>,
  meters: number,
): LatLng {
  const index = findFloorIndex(pointMeters, meters);
  const nextIndex = Math.min(index + 1, points.length - 1);
  const fraction = getFraction(pointMeters[index]!, pointMeters[nextIndex]!, meters);
  return interpolatePoint(points[index]!, points[nextIndex]!, fraction);
}
