import { formatTimeOfDay } from '@shuttle/domain/time-of-day';
import type { Proposal } from '../plan-types';

export function renderJson(proposals: Proposal[]): string {
  const routes = proposals.map((proposal) => ({
    depart_time: formatTimeOfDay(proposal.departMinutes),
    weekdays: proposal.weekdays,
    stops: proposal.stops.map(({ lat, lng }) => ({ lat, lng })),
    riders: proposal.riders.map((rider) => ({
      id: rider.requestIds[0],
      pickup: rider.pickupIndex,
      dropoff: rider.dropoffIndex,
    })),
  }));
  return JSON.stringify({ routes });
}
