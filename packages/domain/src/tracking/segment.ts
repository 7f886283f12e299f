import { getMetersPerDegreeLng, METERS_PER_DEGREE, type LatLng } from '../geo';
import { clamp, interpolate } from './interpolate';

/** The nearest point of a segment: its `fraction` of the way along, and the distance to it. */
type Projection = { fraction: number; offsetMeters: number };

/** Returns a function that projects `point` onto segments, in a plane centred on `point`. */
export function createProjector(point: LatLng) {
  const metersPerDegreeLng = getMetersPerDegreeLng(point.lat);
  return (start: LatLng, end: LatLng, minFraction = 0, maxFraction = 1): Projection => {
    const startX = (start.lng - point.lng) * metersPerDegreeLng;
    const startY = (start.lat - point.lat) * METERS_PER_DEGREE;
    const deltaX = (end.lng - start.lng) * metersPerDegreeLng;
    const deltaY = (end.lat - start.lat) * METERS_PER_DEGREE;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const nearest = squaredLength > 0 ? -(startX * deltaX + startY * deltaY) / squaredLength : 0;
    const fraction = clamp(nearest, minFraction, maxFraction);
    const x = startX + deltaX * fraction;
    const y = startY + deltaY * fraction;
    return { fraction, offsetMeters: Math.sqrt(x * x + y * y) };
  };
}

export function interpolatePoint(start: LatLng, end: LatLng, fraction: number): LatLng {
  return {
    lat: interpolate(start.lat, end.lat, fraction),
    lng: interpolate(start.lng, end.lng, fraction),
  };
}
