import { annealRoute, scoreRoute } from './anneal-route';
import { buildRoute } from './build-route';
import { createJourneyPool } from './journey-pool';
import { getChordMeters, jitterPoint } from './point';
import { pickItem } from './random';
import type { Journey, Route, SearchContext } from './search-types';

const MAX_POOL_SIZE = 2000;
const ROUND_COUNT = 10;
const ITERATION_COUNT = 150;

function selectSimilar(journeys: Journey[], seed: Journey): Journey[] {
  if (journeys.length <= MAX_POOL_SIZE) return journeys;
  return journeys
    .map((journey) => ({
      journey,
      meters:
        getChordMeters(journey.origin, seed.origin) +
        getChordMeters(journey.destination, seed.destination),
    }))
    .sort((a, b) => a.meters - b.meters)
    .slice(0, MAX_POOL_SIZE)
    .map(({ journey }) => journey);
}

export function searchRoutes(
  journeys: Journey[],
  vanCount: number,
  context: SearchContext,
): Route[] {
  const { rules, random } = context;
  const routes: Route[] = [];
  const seated = new Set<Journey>();
  for (let round = 0; round < ROUND_COUNT; round++) {
    for (let van = 0; van < vanCount; van++) {
      let best = routes[van] ?? buildRoute([], rules);
      for (const ride of best.rides) seated.delete(ride.journey);
      const unseated = journeys.filter((journey) => !seated.has(journey));
      const seed = unseated[Math.floor(random() ** 3 * unseated.length)];
      if (!seed) continue;
      const weekday = pickItem(seed.request.weekdays, random);
      const sameDay = unseated.filter((journey) => journey.request.weekdays.includes(weekday));
      const pool = createJourneyPool(selectSimilar(sameDay, seed), rules);
      const points = [
        jitterPoint(seed.origin, rules.maxPickupWalkMeters / 2, random),
        seed.destination,
      ];
      const initial = buildRoute(
        points.map((point) => pool.createStop(point)),
        rules,
      );
      const route = annealRoute(initial, pool, ITERATION_COUNT, context);
      if (route.rides.length >= rules.minRiders && scoreRoute(route) > scoreRoute(best))
        best = route;
      for (const ride of best.rides) seated.add(ride.journey);
      routes[van] = best;
    }
  }
  return routes.filter((route) => route.rides.length > 0);
}
