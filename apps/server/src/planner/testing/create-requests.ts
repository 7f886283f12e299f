import { getMetersPerDegreeLng, METERS_PER_DEGREE, type LatLng } from '@shuttle/domain/geo';
import type { JourneyRequest } from '../plan-types';

export const HOME = { lat: 48.1, lng: 11.5 };
export const OFFICE = offsetLocation(HOME, 8000, 0);

export function offsetLocation(start: LatLng, eastMeters: number, northMeters: number): LatLng {
  const lng = start.lng + eastMeters / getMetersPerDegreeLng(start.lat);
  return { lat: start.lat + northMeters / METERS_PER_DEGREE, lng: ((lng + 540) % 360) - 180 };
}

/** Requests by distinct riders from HOME to OFFICE by 08:30, Monday to Friday, unless overridden. */
export function createRequests(
  count: number,
  getOverrides: (index: number) => Partial<JourneyRequest> = () => ({}),
): JourneyRequest[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `request-${index}`,
    riderId: `rider-${index}`,
    origin: HOME,
    destination: OFFICE,
    arriveByMinutes: 510,
    weekdays: [1, 2, 3, 4, 5],
    ...getOverrides(index),
  }));
}
