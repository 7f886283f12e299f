import { randomUUID } from 'node:crypto';
import type { StoredStop } from '../store/load-routes';
import { MINUTES_PER_DAY, type PatternStop } from '../timetable/timetable-types';
import { alignStops } from './align-stops';
import type { StopsPlan } from './plan-types';

export function keepStops(storedStops: StoredStop[]): StopsPlan {
  const keptStops = storedStops.filter(
    (stop) => stop.has_riders && !stop.pickup_allowed && !stop.dropoff_allowed,
  );
  return { saved: [], deletedIds: [], keptNames: keptStops.map(({ name }) => name) };
}

/** Matching stops keep their ids. A removed stop that a rider has used is closed, not deleted. */
export function planStops(
  routeId: string,
  storedStops: StoredStop[],
  feedStops: PatternStop[],
): StopsPlan {
  const storedIds = new Map(
    alignStops(storedStops, feedStops).map(([stored, stop]) => [stop, stored.id]),
  );
  const stops = feedStops.map((stop) => ({ ...stop, id: storedIds.get(stop) ?? randomUUID() }));
  const deletedIds: string[] = [];
  const keptNames: string[] = [];
  let previousStored: StoredStop | undefined;

  /** The stop keeps its gap to the previous one, but does not pass the next. */
  function insertClosedStop(stored: StoredStop): void {
    const index = stops.findIndex(({ id }) => id === previousStored?.id) + 1;
    const getPosition = (column: 'km_from_start' | 'offset_min') => {
      const shift = previousStored ? stops[index - 1]![column] - previousStored[column] : 0;
      return Math.min(stored[column] + shift, stops[index]?.[column] ?? Infinity);
    };
    stops.splice(index, 0, {
      ...stored,
      km_from_start: getPosition('km_from_start'),
      offset_min: Math.min(getPosition('offset_min'), MINUTES_PER_DAY - 1),
      pickup_allowed: false,
      dropoff_allowed: false,
    });
  }

  for (const stored of storedStops) {
    const isRemoved = !stops.some(({ id }) => id === stored.id);
    if (isRemoved && !stored.is_referenced) {
      deletedIds.push(stored.id);
      continue;
    }
    if (isRemoved) insertClosedStop(stored);
    if (isRemoved && stored.has_riders) keptNames.push(stored.name);
    previousStored = stored;
  }

  const saved = stops.map((stop, index) => ({ ...stop, route_id: routeId, seq: index + 1 }));
  return { saved, deletedIds, keptNames };
}
