import type { Trip } from '@shuttle/domain/contract/bookings';
import { getAvailability, getRoute, listPlaces, type Route } from '@shuttle/domain/contract/routes';
import { calculateFare } from '@shuttle/domain/price';
import { buildRouteLine } from '@shuttle/domain/tracking/route-line';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callApi } from '../../api/client';
import { useConfigQuery } from '../../api/queries';
import { PERSISTED } from '../../api/query-persistence';

/** The autocomplete list. It stays on the device, and is fetched only when its version changes. */
export function usePlacesQuery() {
  const currentVersion = useConfigQuery().data?.places_version;
  return useQuery({
    queryKey: ['places'],
    queryFn: () => callApi(listPlaces),
    enabled: ({ state }) =>
      !state.data || state.data.version !== (currentVersion ?? state.data.version),
    staleTime: 0,
    ...PERSISTED,
  });
}

export function useRouteQuery(id: string) {
  return useQuery({
    queryKey: ['routes', id],
    queryFn: () => callApi(getRoute, { params: { id } }),
  });
}

export function useAvailabilityQuery(scheduleId: string | undefined) {
  return useQuery({
    queryKey: ['bookings', 'availability', scheduleId],
    queryFn: () => callApi(getAvailability, { params: { id: scheduleId ?? '' } }),
    enabled: scheduleId !== undefined,
  });
}

export function useRouteLine({ stops, shape }: Route) {
  return useMemo(() => buildRouteLine(stops, shape), [stops, shape]);
}

/** What a trip's journey would cost if it were booked now. */
export function useCurrentPrice(trip: Trip): number {
  const route = useRouteQuery(trip.route_id).data;
  const pickup = route?.stops.find((stop) => stop.id === trip.pickup_stop_id);
  const dropoff = route?.stops.find((stop) => stop.id === trip.dropoff_stop_id);
  return route && pickup && dropoff
    ? calculateFare(pickup, dropoff, route.rate_cents_per_km).price_cents
    : trip.price_cents;
}
