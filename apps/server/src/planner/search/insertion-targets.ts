import { getDriveMinutes, getOffsetMinutes } from '../plan-rules';
import { getChordMeters, type Point } from './point';
import type { Journey, Route, SearchContext } from './search-types';

type DepartureWindow = { earliest: number; latest: number };

/** A position in the stop sequence, with the limits that seated riders put on a new stop there. */
export type Gap = {
  index: number;
  previous: Point | undefined;
  next: Point | undefined;
  startMeters: number;
  legMeters: number;
  /** Smallest slack of the riders on board. */
  slackMeters: number;
  /** Departures that suit the riders dropped off before the gap. */
  upstream: DepartureWindow;
  /** Departures that suit the riders dropped off after the gap, whom a new stop delays. */
  downstream: DepartureWindow;
};

/** An unseated journey with one end at the stop `stopIndex`, and the disc around its other end. */
export type Target = {
  journey: Journey;
  stopIndex: number;
  needsPickup: boolean;
  center: Point;
  radiusMeters: number;
};

const MAX_TARGET_COUNT = 200;
/** Allows for the shift in the schedule that a new stop causes. */
const SCHEDULE_TOLERANCE_MINUTES = 3;

export function findGaps({ stops, metersFromStart, rides }: Route): Gap[] {
  const gaps: Gap[] = [];
  for (let index = 0; index <= stops.length; index++) {
    const isFirst = index === 0;
    const isLast = index === stops.length;
    const startMeters = isFirst ? 0 : metersFromStart[index - 1]!;
    const gap: Gap = {
      index,
      previous: isFirst ? undefined : stops[index - 1]!.point,
      next: isLast ? undefined : stops[index]!.point,
      startMeters,
      legMeters: isLast ? 0 : metersFromStart[index]! - startMeters,
      slackMeters: Infinity,
      upstream: { earliest: -Infinity, latest: Infinity },
      downstream: { earliest: -Infinity, latest: Infinity },
    };
    for (const ride of rides) {
      const isUpstream = ride.dropoffIndex < index;
      const window = isUpstream ? gap.upstream : gap.downstream;
      window.earliest = Math.max(window.earliest, ride.earliestDeparture);
      window.latest = Math.min(window.latest, ride.latestDeparture);
      const isOnBoard = ride.pickupIndex < index && !isUpstream;
      if (isOnBoard) gap.slackMeters = Math.min(gap.slackMeters, ride.slackMeters);
    }
    gaps.push(gap);
  }
  return gaps;
}

/** The journeys that one more stop might seat. Those far off the route's schedule are left out. */
export function findTargets(route: Route, gaps: Gap[], { rules, random }: SearchContext): Target[] {
  const seen = new Set(route.rides.map((ride) => ride.journey));
  const { earliest, latest } = gaps[0]!.downstream;
  const targets: Target[] = [];

  function addTarget(journey: Journey, stopIndex: number, needsPickup: boolean) {
    if (seen.has(journey)) return;
    seen.add(journey);
    const center = needsPickup ? journey.origin : journey.destination;
    const radiusMeters = needsPickup ? rules.maxPickupWalkMeters : rules.maxDropoffWalkMeters;
    targets.push({ journey, stopIndex, needsPickup, center, radiusMeters });
  }

  function isNearSchedule(journey: Journey, offset: number) {
    const latestDeparture = journey.arriveByMinutes - offset;
    return (
      latestDeparture >= earliest - SCHEDULE_TOLERANCE_MINUTES &&
      latestDeparture - rules.arrivalWindowMinutes <= latest + SCHEDULE_TOLERANCE_MINUTES
    );
  }

  for (const [index, stop] of route.stops.entries()) {
    const offset = getOffsetMinutes(route.metersFromStart[index]!, index, rules);
    for (const journey of stop.dropoffs) {
      if (isNearSchedule(journey, offset)) addTarget(journey, index, true);
    }
    for (const journey of stop.pickups) {
      const rideMinutes = getDriveMinutes(getChordMeters(stop.point, journey.destination), rules);
      if (isNearSchedule(journey, offset + rideMinutes)) addTarget(journey, index, false);
    }
  }
  if (targets.length <= MAX_TARGET_COUNT) return targets;
  return targets.filter(() => random() < MAX_TARGET_COUNT / targets.length);
}
