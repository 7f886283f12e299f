import { mergeRepeatedRequests, mergeWeekdays } from './merge-repeated-requests';
import { getOffsetMinutes, getRoadKm, type PlanRules } from './plan-rules';
import type { JourneyRequest, Proposal, ProposalRider, ProposalStop } from './plan-types';
import { getPickupWalkMeters } from './search/build-route';
import { createJourneys } from './search/create-journeys';
import { getArcMeters, toLatLng } from './search/point';
import { createRandom } from './search/random';
import { searchRoutes } from './search/search-routes';
import type { Ride, Route } from './search/search-types';
import { shortenWalks } from './search/shorten-walks';

export type Plan = {
  /** Ranked by rider count, then by shortest length. */
  proposals: Proposal[];
  /** Number of requests, with repeats counted once. */
  journeyCount: number;
};

const RANDOM_SEED = 1;

function toProposalStops(route: Route, rules: PlanRules): ProposalStop[] {
  const stops: ProposalStop[] = [];
  for (const [index, { point }] of route.stops.entries()) {
    const meters = route.metersFromStart[index]!;
    const minOffset = index === 0 ? 0 : stops[index - 1]!.offsetMin + 1;
    stops.push({
      ...toLatLng(point),
      kmFromStart: Number(getRoadKm(meters, rules).toFixed(2)),
      offsetMin: Math.max(minOffset, Math.round(getOffsetMinutes(meters, index, rules))),
    });
  }
  return stops;
}

function toProposalRider(ride: Ride, { stops, metersFromStart }: Route): ProposalRider {
  const { pickupIndex, dropoffIndex } = ride;
  const { id, repeatIds, weekdays } = ride.journey.request;
  const rideMeters = metersFromStart[dropoffIndex]! - metersFromStart[pickupIndex]!;
  return {
    requestIds: [id, ...repeatIds],
    pickupIndex,
    dropoffIndex,
    weekdays,
    pickupWalkMeters: getPickupWalkMeters(ride, stops),
    detourRatio: rideMeters / getArcMeters(stops[pickupIndex]!.point, stops[dropoffIndex]!.point),
  };
}

function toProposal(route: Route, rules: PlanRules): Proposal {
  const riders = route.rides
    .map((ride) => toProposalRider(ride, route))
    .sort((a, b) => a.pickupIndex - b.pickupIndex || a.dropoffIndex - b.dropoffIndex);
  return {
    departMinutes: route.departMinutes,
    weekdays: mergeWeekdays(riders),
    stops: toProposalStops(route, rules),
    riders,
  };
}

function compareProposals(first: Proposal, second: Proposal): number {
  return (
    second.riders.length - first.riders.length ||
    first.stops.at(-1)!.kmFromStart - second.stops.at(-1)!.kmFromStart
  );
}

/** Proposes up to `vanCount` routes. The same requests, in any order, give the same plan. */
export function planRoutes(requests: JourneyRequest[], vanCount: number, rules: PlanRules): Plan {
  const context = { rules, random: createRandom(RANDOM_SEED) };
  const mergedRequests = mergeRepeatedRequests(requests);
  const journeys = createJourneys(mergedRequests, context);
  const proposals = searchRoutes(journeys, vanCount, context)
    .map((route) => toProposal(shortenWalks(route, context), rules))
    .sort(compareProposals);
  return { proposals, journeyCount: mergedRequests.length };
}
