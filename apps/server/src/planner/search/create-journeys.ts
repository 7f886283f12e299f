import type { MergedRequest } from '../merge-repeated-requests';
import { getChordMeters, toPoint } from './point';
import type { Journey, SearchContext } from './search-types';

const GRID_COUNT = 8;
const CELL_SIZE_IN_WALKS = 3;

/** Counts the journeys in each cell of one randomly shifted grid. */
function addGridDensity(journeys: Journey[], { rules, random }: SearchContext): void {
  const originCellMeters = rules.maxPickupWalkMeters * CELL_SIZE_IN_WALKS;
  const destinationCellMeters = rules.maxDropoffWalkMeters * CELL_SIZE_IN_WALKS;
  const shifts: number[] = [];
  const cellKeys = journeys.map(({ origin, destination, arriveByMinutes }) =>
    [
      ...Object.values(origin).map((meters) => meters / originCellMeters),
      ...Object.values(destination).map((meters) => meters / destinationCellMeters),
      arriveByMinutes / (2 * rules.arrivalWindowMinutes),
    ]
      .map((coordinate, axis) => Math.floor(coordinate + (shifts[axis] ??= random())))
      .join(),
  );
  const countByCell = new Map<string, number>();
  for (const key of cellKeys) countByCell.set(key, (countByCell.get(key) ?? 0) + 1);
  for (const [index, key] of cellKeys.entries())
    journeys[index]!.density += countByCell.get(key)! / GRID_COUNT;
}

function needsRide({ origin, destination }: Journey, { rules }: SearchContext): boolean {
  return getChordMeters(origin, destination) > rules.maxDropoffWalkMeters;
}

/** Converts the `requests` that need a ride, in descending order of density. */
export function createJourneys(requests: MergedRequest[], context: SearchContext): Journey[] {
  const journeys = requests
    .map((request) => ({
      request,
      origin: toPoint(request.origin),
      destination: toPoint(request.destination),
      arriveByMinutes: request.arriveByMinutes,
      density: 0,
    }))
    .filter((journey) => needsRide(journey, context));
  for (let grid = 0; grid < GRID_COUNT; grid++) addGridDensity(journeys, context);
  return journeys.sort((a, b) => b.density - a.density);
}
