import { MAX_WALK_METERS } from '@shuttle/domain/geo';

export const DEFAULT_RULES = {
  minRiders: 6,
  seats: 20,
  maxStops: 8,
  maxPickupWalkMeters: MAX_WALK_METERS,
  maxDropoffWalkMeters: 300,
  maxDetourRatio: 1.2,
  arrivalWindowMinutes: 20,
  roadFactor: 1.3,
  speedKmh: 25,
  dwellMinutes: 1,
};

export type PlanRules = typeof DEFAULT_RULES;

/** The search works right up to each limit; this keeps a plan valid under other rounding. */
const TIME_MARGIN_MINUTES = 0.01;

export function getRoadKm(straightMeters: number, rules: PlanRules): number {
  return (straightMeters * rules.roadFactor) / 1000;
}

export function getDriveMinutes(straightMeters: number, rules: PlanRules): number {
  return (getRoadKm(straightMeters, rules) / rules.speedKmh) * 60;
}

/** Minutes from departure until the van reaches the stop at `stopIndex`. */
export function getOffsetMinutes(
  metersFromStart: number,
  stopIndex: number,
  rules: PlanRules,
): number {
  return getDriveMinutes(metersFromStart, rules) + Math.max(0, stopIndex - 1) * rules.dwellMinutes;
}

/** First whole minute of departure that does not drop the rider off too early. */
export function getEarliestDeparture(
  arriveByMinutes: number,
  offsetMinutes: number,
  rules: PlanRules,
): number {
  const earliestArrival = arriveByMinutes - rules.arrivalWindowMinutes + TIME_MARGIN_MINUTES;
  return Math.max(0, Math.ceil(earliestArrival - offsetMinutes));
}

/** Last whole minute of departure at which the dwell at the drop-off ends by `arriveByMinutes`. */
export function getLatestDeparture(
  arriveByMinutes: number,
  offsetMinutes: number,
  rules: PlanRules,
): number {
  const latestArrival = arriveByMinutes - rules.dwellMinutes - TIME_MARGIN_MINUTES;
  return Math.floor(latestArrival - offsetMinutes);
}
