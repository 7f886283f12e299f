import type { MergedRequest } from '../merge-repeated-requests';
import type { PlanRules } from '../plan-rules';
import type { Point } from './point';
import type { Random } from './random';

export type SearchContext = { rules: PlanRules; random: Random };

export type Journey = {
  request: MergedRequest;
  origin: Point;
  destination: Point;
  arriveByMinutes: number;
  /** Estimated number of similar journeys, including this one. */
  density: number;
};

/** A location, with the journeys that start or end within walking distance of it. */
export type Stop = { point: Point; pickups: Journey[]; dropoffs: Journey[] };

/** A way to serve a journey within the walk and detour limits, and the departures that suit it. */
export type Ride = {
  journey: Journey;
  pickupIndex: number;
  dropoffIndex: number;
  earliestDeparture: number;
  latestDeparture: number;
  /** Distance that the ride can grow by before it exceeds the detour limit. */
  slackMeters: number;
};

export type Route = {
  stops: Stop[];
  /** Sum of the straight legs up to each stop. */
  metersFromStart: number[];
  departMinutes: number;
  /** One for each seated journey. */
  rides: Ride[];
};
