import {
  getEarliestDeparture,
  getLatestDeparture,
  getOffsetMinutes,
  type PlanRules,
} from '../plan-rules';
import { isWalkAllowed, type JourneyPool } from './journey-pool';
import { getArcMeters, getChordMeters } from './point';
import type { Journey, Ride, Route, Stop } from './search-types';

export const MIN_LEG_METERS = 100;

/** The stops from which a ride to `dropoffIndex` is within the detour limit. */
function findDirectPickups(route: Route, dropoffIndex: number, rules: PlanRules) {
  const { stops, metersFromStart } = route;
  const pickups = [];
  for (let index = 0; index < dropoffIndex; index++) {
    const { point } = stops[index]!;
    const directMeters = getArcMeters(point, stops[dropoffIndex]!.point);
    const rideMeters = metersFromStart[dropoffIndex]! - metersFromStart[index]!;
    const slackMeters = directMeters * rules.maxDetourRatio - rideMeters;
    if (slackMeters >= 0) pickups.push({ index, point, slackMeters });
  }
  return pickups;
}

/** For each journey and each of its drop-offs, the ride from the nearest allowed pickup. */
function findRides(route: Route, rules: PlanRules): Ride[] {
  const rides: Ride[] = [];
  for (let dropoffIndex = 1; dropoffIndex < route.stops.length; dropoffIndex++) {
    const { dropoffs } = route.stops[dropoffIndex]!;
    const pickups = findDirectPickups(route, dropoffIndex, rules);
    const offset = getOffsetMinutes(route.metersFromStart[dropoffIndex]!, dropoffIndex, rules);
    for (const journey of dropoffs) {
      let nearest;
      let nearestMeters = Infinity;
      for (const pickup of pickups) {
        const walkMeters = getChordMeters(journey.origin, pickup.point);
        if (isWalkAllowed(walkMeters, rules.maxPickupWalkMeters) && walkMeters < nearestMeters) {
          nearest = pickup;
          nearestMeters = walkMeters;
        }
      }
      if (!nearest) continue;
      rides.push({
        journey,
        pickupIndex: nearest.index,
        dropoffIndex,
        earliestDeparture: getEarliestDeparture(journey.arriveByMinutes, offset, rules),
        latestDeparture: getLatestDeparture(journey.arriveByMinutes, offset, rules),
        slackMeters: nearest.slackMeters,
      });
    }
  }
  return rides;
}

function isOnTime(ride: Ride, departMinutes: number): boolean {
  return ride.earliestDeparture <= departMinutes && departMinutes <= ride.latestDeparture;
}

export function getDropoffWalkMeters(ride: Ride, stops: Stop[]): number {
  return getChordMeters(ride.journey.destination, stops[ride.dropoffIndex]!.point);
}

export function getPickupWalkMeters(ride: Ride, stops: Stop[]): number {
  return getChordMeters(ride.journey.origin, stops[ride.pickupIndex]!.point);
}

/** Keeps one ride for each journey: the one with the nearest drop-off. */
function deduplicateRides(rides: Ride[], stops: Stop[]): Ride[] {
  const rideByJourney = new Map<Journey, Ride>();
  for (const ride of rides) {
    const other = rideByJourney.get(ride.journey);
    if (!other || getDropoffWalkMeters(ride, stops) < getDropoffWalkMeters(other, stops)) {
      rideByJourney.set(ride.journey, ride);
    }
  }
  return [...rideByJourney.values()];
}

/**
 * Chooses the departure that seats the most journeys along `stops`. Every route comes from this
 * function, so it alone decides whether a plan keeps the rules.
 */
export function buildRoute(stops: Stop[], rules: PlanRules): Route {
  const route: Route = { stops, metersFromStart: [0], departMinutes: 0, rides: [] };
  let hasShortLeg = false;
  for (let index = 1; index < stops.length; index++) {
    const legMeters = getArcMeters(stops[index - 1]!.point, stops[index]!.point);
    route.metersFromStart.push(route.metersFromStart[index - 1]! + legMeters);
    hasShortLeg ||= legMeters < MIN_LEG_METERS;
  }
  if (hasShortLeg) return route;

  const rides = findRides(route, rules);
  // The largest overlap of a set of intervals always includes the end of one of them.
  for (const departMinutes of new Set(rides.map((ride) => ride.latestDeparture))) {
    const onTimeRides = rides.filter((ride) => isOnTime(ride, departMinutes));
    if (onTimeRides.length <= route.rides.length) continue;
    const distinctRides = deduplicateRides(onTimeRides, stops);
    if (distinctRides.length <= route.rides.length) continue;
    route.rides = distinctRides;
    route.departMinutes = departMinutes;
  }
  if (route.rides.length > rules.seats) {
    // Journeys with a high density are the easiest for another van to seat.
    route.rides.sort((a, b) => a.journey.density - b.journey.density).splice(rules.seats);
  }
  return route;
}

/** Removing a stop changes the schedule, which can unseat a rider and leave another stop unused. */
export function removeUnusedStops(route: Route, rules: PlanRules): Route {
  const usedStops = route.stops.filter((_, index) =>
    route.rides.some((ride) => ride.pickupIndex === index || ride.dropoffIndex === index),
  );
  if (usedStops.length === route.stops.length) return route;
  return removeUnusedStops(buildRoute(usedStops, rules), rules);
}

/** Seats journeys from `pool` at the locations of the stops of `route`. */
export function rebuildRoute(route: Route, pool: JourneyPool, rules: PlanRules): Route {
  const stops = route.stops.map((stop) => pool.createStop(stop.point));
  return removeUnusedStops(buildRoute(stops, rules), rules);
}

export function getSeatedJourneys(route: Route): Journey[] {
  return route.rides.map((ride) => ride.journey);
}
