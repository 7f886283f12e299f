import { getDistanceMeters } from '@shuttle/domain/geo';
import type { JourneyRequest } from './plan-types';

export type MergedRequest = JourneyRequest & { repeatIds: string[] };

const MAX_REPEAT_DISTANCE_METERS = 300;
const MAX_REPEAT_DIFFERENCE_MINUTES = 20;

export function mergeWeekdays(items: { weekdays: number[] }[]): number[] {
  return [...new Set(items.flatMap((item) => item.weekdays))].sort((a, b) => a - b);
}

function isRepeat(first: JourneyRequest, second: JourneyRequest): boolean {
  return (
    Math.abs(first.arriveByMinutes - second.arriveByMinutes) <= MAX_REPEAT_DIFFERENCE_MINUTES &&
    getDistanceMeters(first.origin, second.origin) <= MAX_REPEAT_DISTANCE_METERS &&
    getDistanceMeters(first.destination, second.destination) <= MAX_REPEAT_DISTANCE_METERS
  );
}

/** Orders integer ids numerically and, unlike `localeCompare`, is the same on every machine. */
function compareIds(first: JourneyRequest, second: JourneyRequest): number {
  return first.id.length - second.id.length || (first.id < second.id ? -1 : 1);
}

/**
 * Merges each rider's near-identical requests into the one with the lowest id, which takes the
 * weekdays of all of them. The result does not depend on the order of `requests`.
 */
export function mergeRepeatedRequests(requests: JourneyRequest[]): MergedRequest[] {
  const requestsByRider = new Map<string, MergedRequest[]>();
  for (const request of requests.toSorted(compareIds)) {
    const riderRequests = requestsByRider.get(request.riderId) ?? [];
    requestsByRider.set(request.riderId, riderRequests);
    const original = riderRequests.find((candidate) => isRepeat(candidate, request));
    if (original) {
      original.repeatIds.push(request.id);
      original.weekdays = mergeWeekdays([original, request]);
    } else {
      riderRequests.push({ ...request, repeatIds: [] });
    }
  }
  return [...requestsByRider.values()].flat();
}
