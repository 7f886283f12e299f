import { METERS_PER_DEGREE, type LatLng } from '@shuttle/domain/geo';
import type { Random } from './random';

/**
 * Earth-centred Cartesian coordinates in metres. They give distances without trigonometry, and
 * without the distortion of a map projection at high latitudes or across the antimeridian.
 */
export type Point = { x: number; y: number; z: number };

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_METERS = METERS_PER_DEGREE / RADIANS_PER_DEGREE;
const COORDINATE_SCALE = 1e6;

export function toPoint({ lat, lng }: LatLng): Point {
  const parallelRadius = EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: parallelRadius * Math.cos(lng * RADIANS_PER_DEGREE),
    y: parallelRadius * Math.sin(lng * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_METERS * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

function toRoundedDegrees(radians: number): number {
  return Math.round((radians / RADIANS_PER_DEGREE) * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** Rounds to the six decimals that a plan is printed with. */
export function toLatLng({ x, y, z }: Point): LatLng {
  return {
    lat: toRoundedDegrees(Math.atan2(z, Math.sqrt(x * x + y * y))),
    lng: toRoundedDegrees(Math.atan2(y, x)),
  };
}

/** Fast estimate of `getArcMeters`: 3 cm short at 30 km. */
export function getChordMeters(from: Point, to: Point): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Great-circle distance, equal to the haversine distance. */
export function getArcMeters(from: Point, to: Point): number {
  const diameter = 2 * EARTH_RADIUS_METERS;
  return diameter * Math.asin(Math.min(1, getChordMeters(from, to) / diameter));
}

function projectToSurface(x: number, y: number, z: number): Point {
  const scale = EARTH_RADIUS_METERS / Math.sqrt(x * x + y * y + z * z);
  return { x: x * scale, y: y * scale, z: z * scale };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return projectToSurface(
    from.x + (to.x - from.x) * fraction,
    from.y + (to.y - from.y) * fraction,
    from.z + (to.z - from.z) * fraction,
  );
}

/** Moves `point` at random by up to `maxMeters` along each axis. */
export function jitterPoint(point: Point, maxMeters: number, random: Random): Point {
  return projectToSurface(
    point.x + (2 * random() - 1) * maxMeters,
    point.y + (2 * random() - 1) * maxMeters,
    point.z + (2 * random() - 1) * maxMeters,
  );
}
