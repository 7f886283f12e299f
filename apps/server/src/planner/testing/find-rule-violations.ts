// Shares no arithmetic with the planner, so that it can catch the planner's mistakes.
import { getDistanceMeters, type LatLng } from '@shuttle/domain/geo';
import type { PlanRules } from '../plan-rules';
import type { JourneyRequest } from '../plan-types';

type PrintedRider = { id: string; pickup: number; dropoff: number };
type PrintedRoute = {
  depart_time: string;
  weekdays: number[];
  stops: LatLng[];
  riders: PrintedRider[];
};

function listFailures(subject: string, checks: Record<string, boolean>): string[] {
  return Object.keys(checks)
    .filter((name) => !checks[name])
    .map((name) => `${subject}: ${name}`);
}

function checkRider(
  route: PrintedRoute,
  rider: PrintedRider,
  request: JourneyRequest,
  rules: PlanRules,
) {
  let arrivalMinutes = Date.parse(`1970-01-01T${route.depart_time}Z`) / 60_000;
  let rideMeters = 0;
  for (let index = 1; index <= rider.dropoff; index++) {
    const legMeters = getDistanceMeters(route.stops[index - 1]!, route.stops[index]!);
    if (index > 1) arrivalMinutes += rules.dwellMinutes;
    arrivalMinutes += (legMeters * rules.roadFactor) / ((rules.speedKmh * 1000) / 60);
    if (index > rider.pickup) rideMeters += legMeters;
  }
  const pickup = route.stops[rider.pickup]!;
  const dropoff = route.stops[rider.dropoff]!;
  return listFailures(rider.id, {
    stopOrder: rider.pickup < rider.dropoff,
    pickupWalk: getDistanceMeters(request.origin, pickup) <= rules.maxPickupWalkMeters,
    originClearance: getDistanceMeters(request.origin, pickup) >= 20,
    destinationClearance: getDistanceMeters(dropoff, request.destination) >= 20,
    dropoffWalk: getDistanceMeters(dropoff, request.destination) <= rules.maxDropoffWalkMeters,
    detour: rideMeters <= rules.maxDetourRatio * getDistanceMeters(pickup, dropoff),
    earliestArrival: arrivalMinutes >= request.arriveByMinutes - rules.arrivalWindowMinutes,
    latestArrival: arrivalMinutes + rules.dwellMinutes <= request.arriveByMinutes,
    weekdays: request.weekdays.every((weekday) => route.weekdays.includes(weekday)),
  });
}

function checkRoute(route: PrintedRoute, requests: JourneyRequest[], rules: PlanRules): string[] {
  const { stops, riders, weekdays } = route;
  const seated = riders.map((rider) => requests.find((request) => request.id === rider.id)!);
  const usedStops = new Set(riders.flatMap((rider) => [rider.pickup, rider.dropoff]));
  return [
    ...listFailures(`route at ${route.depart_time}`, {
      maxStops: stops.length <= rules.maxStops,
      everyStopUsed: usedStops.size === stops.length,
      seats: riders.length <= rules.seats,
      minRiders: riders.length >= rules.minRiders,
      commonWeekday: weekdays.some((day) =>
        seated.every((request) => request.weekdays.includes(day)),
      ),
    }),
    ...riders.flatMap((rider, index) => checkRider(route, rider, seated[index]!, rules)),
  ];
}

/** Checks a plan as `--json` prints it. */
export function findRuleViolations(
  json: string,
  requests: JourneyRequest[],
  vanCount: number,
  rules: PlanRules,
): string[] {
  const { routes } = JSON.parse(json) as { routes: PrintedRoute[] };
  const seatedIds = routes.flatMap((route) => route.riders.map((rider) => rider.id));
  return [
    ...listFailures('plan', {
      vanCount: routes.length <= vanCount,
      seatedOnce: new Set(seatedIds).size === seatedIds.length,
    }),
    ...routes.flatMap((route) => checkRoute(route, requests, rules)),
  ];
}
