import {
  buildRoute,
  getDropoffWalkMeters,
  getPickupWalkMeters,
  getSeatedJourneys,
  rebuildRoute,
  removeUnusedStops,
} from './build-route';
import { createJourneyPool } from './journey-pool';
import { jitterPoint } from './point';
import { pickIndex } from './random';
import type { Route, SearchContext } from './search-types';

const ITERATIONS_PER_STOP = 120;
/** Above zero, so that a stop for one rider does not converge on their address. */
const PREFERRED_WALK_METERS = 100;

/** Squares the walks, so that the longest ones are shortened first. */
function getWalkCost({ rides, stops }: Route): number {
  let cost = 0;
  for (const ride of rides) {
    cost += (getPickupWalkMeters(ride, stops) - PREFERRED_WALK_METERS) ** 2;
    cost += (getDropoffWalkMeters(ride, stops) - PREFERRED_WALK_METERS) ** 2;
  }
  return cost;
}

/** Moves the stops towards their riders by hill climbing, and keeps every rider seated. */
export function shortenWalks(route: Route, { rules, random }: SearchContext): Route {
  const pool = createJourneyPool(getSeatedJourneys(route), rules);
  let best = rebuildRoute(route, pool, rules);
  if (best.rides.length < route.rides.length) return route;

  for (let iteration = 0; iteration < ITERATIONS_PER_STOP * route.stops.length; iteration++) {
    const index = pickIndex(best.stops.length, random);
    const stepMeters = (rules.maxPickupWalkMeters / 2) * random() ** 2;
    const stop = pool.createStop(jitterPoint(best.stops[index]!.point, stepMeters, random));
    const candidate = removeUnusedStops(buildRoute(best.stops.with(index, stop), rules), rules);
    const seatsAll = candidate.rides.length === route.rides.length;
    if (seatsAll && getWalkCost(candidate) < getWalkCost(best)) best = candidate;
  }
  return best;
}
