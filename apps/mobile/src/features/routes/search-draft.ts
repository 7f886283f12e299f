import type { LatLng } from '@shuttle/domain/geo';
import { router } from 'expo-router';
import { create } from 'zustand';

export type ChosenPlace = LatLng & { address: string };

/** What a return trip takes over from the outbound reservation. */
export type ReturnPlan = {
  weekdays: number[];
  start_date: string;
  end_date: string;
  keep_seat: boolean;
  outbound_time: string;
};

type SearchDraft = {
  origin: ChosenPlace | null;
  destination: ChosenPlace | null;
  returnPlan: ReturnPlan | null;
};

/** Shared by Route Search and Route Request, and kept in memory so that no place is in a URL. */
export const useSearchDraft = create<SearchDraft>(() => ({
  origin: null,
  destination: null,
  returnPlan: null,
}));

export function openSearch(): void {
  useSearchDraft.setState({ returnPlan: null });
  router.push('/search');
}

export function toJourneyCoordinates(origin: LatLng, destination: LatLng) {
  return {
    origin_lat: origin.lat,
    origin_lng: origin.lng,
    dest_lat: destination.lat,
    dest_lng: destination.lng,
  };
}
