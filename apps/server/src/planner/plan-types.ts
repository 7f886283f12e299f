import type { LatLng } from '@shuttle/domain/geo';

export type JourneyRequest = {
  id: string;
  riderId: string;
  origin: LatLng;
  destination: LatLng;
  /** Minute of the day. */
  arriveByMinutes: number;
  /** ISO weekdays: 1 is Monday. */
  weekdays: number[];
};

export type ProposalStop = LatLng & {
  /** Road estimate with two decimals, strictly increasing along the route. */
  kmFromStart: number;
  /** Whole minutes from departure to arrival, strictly increasing along the route. */
  offsetMin: number;
};

export type ProposalRider = {
  /** The seated request, then its repeats. */
  requestIds: string[];
  pickupIndex: number;
  dropoffIndex: number;
  weekdays: number[];
  pickupWalkMeters: number;
  /** Length of the ride divided by the direct distance between its two stops. */
  detourRatio: number;
};

export type Proposal = {
  /** Whole minute of the day. */
  departMinutes: number;
  weekdays: number[];
  stops: ProposalStop[];
  riders: ProposalRider[];
};

export type PlanStore = {
  /** Requests that an existing departure serves are counted, not returned. */
  loadOpenRequests(): Promise<{ requests: JourneyRequest[]; alreadyServedCount: number }>;
  /** Replaces earlier drafts and returns the id of each proposal, in order. */
  saveProposals(proposals: Proposal[]): Promise<number[]>;
};
