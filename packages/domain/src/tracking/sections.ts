import { clamp, findFloorIndex } from './interpolate';
import { getLengthMeters, type RouteLine } from './route-line';
import { ARRIVAL_METERS, DEPARTURE_METERS } from './van-progress';

const SECTION_METERS = 100;

/** Longer routes get longer sections, which bounds the size of summaries and forecasts. */
const MAX_ROAD_SECTION_COUNT = 150;

/**
 * Boundaries of the sections whose travel times are learned. Each stop has a section of its own,
 * from arrival to departure, so that the time spent there is not spread over the road.
 */
export function getBoundaryMeters(line: RouteLine): number[] {
  const lengthMeters = getLengthMeters(line);
  const stopRanges = line.stopMeters.map(
    (meters) => [meters - ARRIVAL_METERS, meters + DEPARTURE_METERS] as const,
  );
  const length = Math.min(Math.ceil(lengthMeters / SECTION_METERS), MAX_ROAD_SECTION_COUNT);
  const roadBoundaries = Array.from({ length }, (_, index) =>
    Math.round((lengthMeters * index) / length),
  ).filter((meters) => !stopRanges.some(([from, to]) => meters > from && meters < to));
  const boundaries = [...stopRanges.flat(), ...roadBoundaries].map((meters) =>
    clamp(meters, 0, lengthMeters),
  );
  return [...new Set(boundaries)].sort((first, second) => first - second);
}

/** Index of the section that starts where a van arrives at the stop at `stopMeters`. */
export function getStopSectionIndex(boundaryMeters: number[], stopMeters: number): number {
  return findFloorIndex(boundaryMeters, stopMeters - ARRIVAL_METERS);
}

/** Changes when a stop, the shape or the division into sections does. */
export function getSectionsChecksum(line: RouteLine): number {
  const coordinates = line.points.flatMap(({ lat, lng }) => [lat * 1e5, lng * 1e5]);
  return [...coordinates, ...getBoundaryMeters(line)].reduce(
    (checksum, value) => (Math.imul(checksum, 31) + Math.round(value)) | 0,
    0,
  );
}
