import { getChordMeters } from './point';
import { pickItem } from './random';
import type { Journey, SearchContext } from './search-types';

/** Bounds the cost of an annealing iteration, whatever the size or density of the input. */
const MAX_CANDIDATE_COUNT = 1500;
const METERS_PER_MINUTE_APART = 100;

function getDissimilarity(first: Journey, second: Journey): number {
  return (
    getChordMeters(first.origin, second.origin) +
    getChordMeters(first.destination, second.destination) +
    Math.abs(first.arriveByMinutes - second.arriveByMinutes) * METERS_PER_MINUTE_APART
  );
}

function travelsOn(journey: Journey, weekday: number): boolean {
  return journey.request.weekdays.includes(weekday);
}

/** `journeys` must not be empty. */
export function findCommonWeekdays(journeys: Journey[]): number[] {
  return journeys[0]!.request.weekdays.filter((weekday) =>
    journeys.every((journey) => travelsOn(journey, weekday)),
  );
}

/**
 * Selects `members` and the `available` journeys most like them. All of the result travel on one
 * common weekday, so the riders of any route built from it share a van at least once a week.
 */
export function selectCandidates(
  available: Journey[],
  members: Journey[],
  { random }: SearchContext,
): Journey[] {
  const reference = pickItem(members, random);
  const weekday = pickItem(findCommonWeekdays(members), random);
  const sameDay = available.filter((journey) => travelsOn(journey, weekday));
  if (sameDay.length <= MAX_CANDIDATE_COUNT) return sameDay;

  // The random term breaks ties between identical journeys.
  const dissimilarities = sameDay.map((journey) => getDissimilarity(journey, reference) + random());
  const cutoff = new Float64Array(dissimilarities).sort()[MAX_CANDIDATE_COUNT]!;
  const similar = sameDay.filter((_, index) => dissimilarities[index]! < cutoff);
  return [...new Set([...members, ...similar])];
}
