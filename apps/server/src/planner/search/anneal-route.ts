import { buildRoute, removeUnusedStops } from './build-route';
import { findInsertion } from './find-insertion';
import type { JourneyPool } from './journey-pool';
import { pickIndex, pickItem } from './random';
import { scoreRoute } from './score-route';
import type { Route, SearchContext } from './search-types';

const ITERATION_COUNT = 150;
/** Ends the search early where demand is dense, which is where iterations cost the most. */
const MAX_FULL_CANDIDATE_COUNT = 30;
const MAX_REMOVED_STOP_COUNT = 3;
const TEMPERATURE = 0.4;

function removeRandomStops(route: Route, { rules, random }: SearchContext): Route {
  const stops = [...route.stops];
  const removedCount = 1 + pickIndex(MAX_REMOVED_STOP_COUNT, random);
  const keptCount = Math.max(1, stops.length - removedCount);
  while (stops.length > keptCount) stops.splice(pickIndex(stops.length, random), 1);
  const reduced = removeUnusedStops(buildRoute(stops, rules), rules);
  // Insertion needs at least one stop to extend.
  return reduced.rides.length > 0 ? reduced : buildRoute([pickItem(stops, random)], rules);
}

function insertStops(initialRoute: Route, pool: JourneyPool, context: SearchContext): Route {
  const { rules } = context;
  let route = initialRoute;
  while (route.stops.length < rules.maxStops && route.rides.length < rules.seats) {
    const insertion = findInsertion(route, context);
    if (!insertion) break;
    const stops = route.stops.toSpliced(insertion.index, 0, pool.createStop(insertion.point));
    const extended = removeUnusedStops(buildRoute(stops, rules), rules);
    if (extended.rides.length <= route.rides.length) break;
    route = extended;
  }
  return route;
}

/** Simulated annealing whose move removes a few stops and greedily inserts new ones. */
export function annealRoute(initialRoute: Route, pool: JourneyPool, context: SearchContext): Route {
  let current = insertStops(initialRoute, pool, context);
  let best = current;
  let fullCandidateCount = 0;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const candidate = insertStops(removeRandomStops(current, context), pool, context);
    const temperature = TEMPERATURE * (1 - iteration / ITERATION_COUNT / 2);
    const threshold = scoreRoute(current) + temperature * Math.log(context.random());
    if (candidate.rides.length > 0 && scoreRoute(candidate) >= threshold) current = candidate;
    const riderGain = candidate.rides.length - best.rides.length;
    if (riderGain > 0 || (riderGain === 0 && scoreRoute(candidate) > scoreRoute(best))) {
      best = candidate;
    }
    if (candidate.rides.length === context.rules.seats) fullCandidateCount++;
    if (fullCandidateCount === MAX_FULL_CANDIDATE_COUNT) break;
  }
  return best;
}
