import { annealRoute } from './anneal-route';
import { buildRoute, getSeatedJourneys, rebuildRoute } from './build-route';
import { createJourneyPool } from './journey-pool';
import { jitterPoint } from './point';
import { scoreRoute } from './score-route';
import type { Journey, Route, SearchContext } from './search-types';
import { selectCandidates } from './select-candidates';
import { transferRiders } from './transfer-riders';

// The budget is a count, never a duration, so the plan does not depend on the machine's speed.
const ATTEMPTS_PER_VAN = 16;
const MIN_ATTEMPT_COUNT = 100;
const MAX_ATTEMPT_COUNT = 2000;
const MAX_ATTEMPTS_PER_JOURNEY = 2;

const RESTART_PROBABILITY = 0.5;
/** Loss of score that is accepted when a route is replaced. It decays to 0 over the search. */
const INITIAL_TOLERANCE = 0.6;

function createRoute(available: Journey[], context: SearchContext): Route {
  const { rules, random } = context;
  // Squaring favours the start of `available`, where the density is highest.
  const seed = available[Math.floor(random() ** 2 * available.length)]!;
  const pool = createJourneyPool(selectCandidates(available, [seed], context), rules);
  const stops = [
    pool.createStop(jitterPoint(seed.origin, rules.maxPickupWalkMeters / 2, random)),
    pool.createStop(jitterPoint(seed.destination, rules.maxDropoffWalkMeters / 2, random)),
  ];
  return annealRoute(buildRoute(stops, rules), pool, context);
}

function improveRoute(route: Route, available: Journey[], context: SearchContext): Route {
  const candidates = selectCandidates(available, getSeatedJourneys(route), context);
  const pool = createJourneyPool(candidates, context.rules);
  return annealRoute(rebuildRoute(route, pool, context.rules), pool, context);
}

function findUnseated(journeys: Journey[], routes: Route[]): Journey[] {
  const seated = new Set(routes.flatMap(getSeatedJourneys));
  return journeys.filter((journey) => !seated.has(journey));
}

function countSeated(routes: Route[]): number {
  return routes.reduce((count, route) => count + route.rides.length, 0);
}

function tryAddRoute(routes: Route[], journeys: Journey[], context: SearchContext): Route[] {
  const route = createRoute(findUnseated(journeys, routes), context);
  if (route.rides.length === 0) return routes;
  if (route.rides.length >= context.rules.minRiders) return [...routes, route];
  return transferRiders(routes, route, context.rules) ?? routes;
}

function tryReplaceRoute(
  routes: Route[],
  index: number,
  tolerance: number,
  journeys: Journey[],
  context: SearchContext,
): Route[] {
  const current = routes[index]!;
  const available = findUnseated(journeys, routes.toSpliced(index, 1));
  const candidate =
    context.random() < RESTART_PROBABILITY
      ? createRoute(available, context)
      : improveRoute(current, available, context);
  if (candidate.rides.length < context.rules.minRiders) return routes;
  const isAccepted =
    candidate.rides.length > current.rides.length ||
    scoreRoute(candidate) > scoreRoute(current) - tolerance;
  return isAccepted ? routes.with(index, candidate) : routes;
}

/** Visits the vans in turn, and plans each from the journeys that the others leave unseated. */
export function searchRoutes(
  journeys: Journey[],
  vanCount: number,
  context: SearchContext,
): Route[] {
  const { seats, minRiders } = context.rules;
  const maxRouteCount = Math.min(vanCount, Math.floor(journeys.length / minRiders));
  const maxSeatedCount = Math.min(journeys.length, maxRouteCount * seats);
  const attemptCount = Math.min(
    Math.max(maxRouteCount * ATTEMPTS_PER_VAN, MIN_ATTEMPT_COUNT),
    journeys.length * MAX_ATTEMPTS_PER_JOURNEY,
    MAX_ATTEMPT_COUNT,
  );

  let routes: Route[] = [];
  let best = routes;
  for (let attempt = 0; attempt < attemptCount && countSeated(best) < maxSeatedCount; attempt++) {
    const vanIndex = attempt % maxRouteCount;
    const tolerance = INITIAL_TOLERANCE * (1 - attempt / attemptCount);
    routes =
      vanIndex < routes.length
        ? tryReplaceRoute(routes, vanIndex, tolerance, journeys, context)
        : tryAddRoute(routes, journeys, context);
    if (countSeated(routes) >= countSeated(best)) best = routes;
  }
  return best;
}
