import { buildRoute } from './build-route';
import { findInsertion, RIDERS_PER_METER } from './find-insertion';
import type { JourneyPool } from './journey-pool';
import { pickIndex } from './random';
import type { Route, SearchContext } from './search-types';

const MAX_REMOVED_STOP_COUNT = 3;
/** In riders. */
const TEMPERATURE = 0.5;

export function scoreRoute(route: Route): number {
  return route.rides.length - route.metersFromStart.at(-1)! * RIDERS_PER_METER;
}

function removeRandomStops(route: Route, { rules, random }: SearchContext): Route {
  const stops = [...route.stops];
  const removedCount = 1 + pickIndex(MAX_REMOVED_STOP_COUNT, random);
  const keptCount = Math.max(2, stops.length - removedCount);
  while (stops.length > keptCount) stops.splice(pickIndex(stops.length, random), 1);
  return buildRoute(stops, rules);
}

export function removeUnusedStops(route: Route, context: SearchContext): Route {
  const usedStops = route.stops.filter((_, index) =>
    route.rides.some((ride) => ride.pickupIndex === index || ride.dropoffIndex === index),
  );
  if (usedStops.length === route.stops.length) return route;
  return removeUnusedStops(buildRoute(usedStops, context.rules), context);
}

function insertStops(initialRoute: Route, pool: JourneyPool, context: SearchContext): Route {
  const { rules } = context;
  let route = removeUnusedStops(initialRoute, context);
  while (route.stops.length < rules.maxStops && route.rides.length < rules.seats) {
    const insertion = findInsertion(route, context);
    if (!insertion) break;
    const stops = route.stops.toSpliced(insertion.index, 0, pool.createStop(insertion.point));
    const extended = removeUnusedStops(buildRoute(stops, rules), context);
    if (extended.rides.length <= route.rides.length) break;
    route = extended;
  }
  return route;
}

/** Simulated annealing whose move removes a few stops and greedily inserts new ones. */
export function annealRoute(
  initialRoute: Route,
  pool: JourneyPool,
  iterationCount: number,
  context: SearchContext,
): Route {
  let current = insertStops(initialRoute, pool, context);
  let best = current;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const candidate = insertStops(removeRandomStops(current, context), pool, context);
    const temperature = TEMPERATURE * (1 - iteration / iterationCount / 2);
    const threshold = scoreRoute(current) + temperature * Math.log(context.random());
    if (candidate.rides.length > 0 && scoreRoute(candidate) >= threshold) current = candidate;
    if (scoreRoute(current) > scoreRoute(best)) best = current;
  }
  return best;
}
