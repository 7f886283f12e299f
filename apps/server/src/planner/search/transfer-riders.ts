import type { PlanRules } from '../plan-rules';
import { getSeatedJourneys, rebuildRoute } from './build-route';
import { createJourneyPool } from './journey-pool';
import type { Journey, Route } from './search-types';
import { findCommonWeekdays } from './select-candidates';

/** Returns undefined unless the stops of `route` can seat every one of `journeys`. */
function seatAll(route: Route, journeys: Journey[], rules: PlanRules): Route | undefined {
  if (findCommonWeekdays(journeys).length === 0) return undefined;
  const rebuilt = rebuildRoute(route, createJourneyPool(journeys, rules), rules);
  return rebuilt.rides.length === journeys.length ? rebuilt : undefined;
}

function filterWithinWalk(journeys: Journey[], route: Route, rules: PlanRules): Journey[] {
  const pool = createJourneyPool(journeys, rules);
  const stops = route.stops.map((stop) => pool.createStop(stop.point));
  return journeys.filter(
    (journey) =>
      stops.some((stop) => stop.pickups.includes(journey)) &&
      stops.some((stop) => stop.dropoffs.includes(journey)),
  );
}

/**
 * Moves riders from `routes` to `newRoute` until it has `minRiders`, so that 23 neighbours get two
 * vans, not one full van and three refusals. Returns all routes, or undefined if too few can move.
 */
export function transferRiders(
  routes: Route[],
  newRoute: Route,
  rules: PlanRules,
): Route[] | undefined {
  const sources = [...routes];
  let target = newRoute;
  for (const [index, route] of routes.entries()) {
    for (const journey of filterWithinWalk(getSeatedJourneys(route), target, rules)) {
      const remaining = getSeatedJourneys(sources[index]!).filter((other) => other !== journey);
      if (remaining.length < rules.minRiders) break;
      const extendedTarget = seatAll(target, [...getSeatedJourneys(target), journey], rules);
      if (!extendedTarget) continue;
      const reducedSource = seatAll(sources[index]!, remaining, rules);
      if (!reducedSource) continue;
      target = extendedTarget;
      sources[index] = reducedSource;
      if (target.rides.length >= rules.minRiders) return [...sources, target];
    }
  }
  return undefined;
}
