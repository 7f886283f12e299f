import type { Route } from './search-types';

// Scores, penalties and temperatures are all measured in riders.

/** Breaks ties in favour of short routes: 40 km cost as much as one rider. */
export const LENGTH_PENALTY_PER_METER = 2.5e-5;

/** Steers a route towards unusual journeys, which leaves the common ones to other vans. */
const DENSITY_PENALTY = 0.1;

export function scoreRoute({ rides, metersFromStart }: Route): number {
  let score = -metersFromStart.at(-1)! * LENGTH_PENALTY_PER_METER;
  for (const { journey } of rides) score += 1 / (1 + DENSITY_PENALTY * Math.log(journey.density));
  return score;
}
