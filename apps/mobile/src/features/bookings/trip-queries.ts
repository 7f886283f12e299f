import {
  getTrip,
  listPastTrips,
  listUpcomingTrips,
  type Trip,
} from '@shuttle/domain/contract/bookings';
import type { Page } from '@shuttle/domain/contract/fields';
import { queryOptions, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { callApi } from '../../api/client';
import { usePagedQuery } from '../../api/queries';
import { queryClient, refreshTopic } from '../../api/query-client';
import { PERSISTED } from '../../api/query-persistence';
import { useServerTime } from '../../api/server-clock';

const PAST_TRIPS_KEY = ['bookings', 'past'] as const;

/** The server closes every run by this time, so a saved trip this old is over. */
const SAVED_TRIP_EXPIRY_MS = 4 * 3_600_000;

const upcomingTripsQuery = queryOptions({
  queryKey: ['bookings', 'upcoming'],
  queryFn: () => callApi(listUpcomingTrips),
  ...PERSISTED,
});

/** After days without a connection, leaves out the saved trips that have since passed. */
export function useUpcomingTrips() {
  const query = useQuery(upcomingTripsQuery);
  const firstCurrentIndex = useServerTime(
    (nowMs) =>
      query.data?.findIndex((trip) => Date.parse(trip.dropoff_at) + SAVED_TRIP_EXPIRY_MS > nowMs) ??
      0,
  );
  return { query, trips: firstCurrentIndex === -1 ? [] : query.data?.slice(firstCurrentIndex) };
}

export function usePastTrips() {
  return usePagedQuery(PAST_TRIPS_KEY, (query) => callApi(listPastTrips, { query }));
}

/** The trip named in the screen's path: from the saved lists, or else from the server. */
export function useScreenTrip() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const upcoming = useQuery(upcomingTripsQuery);
  const listedTrip = upcoming.data?.find((trip) => trip.id === id);
  const single = useQuery({
    queryKey: ['bookings', 'trip', id],
    queryFn: () => callApi(getTrip, { params: { id } }),
    enabled: !listedTrip,
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<Page<Trip>>>(PAST_TRIPS_KEY)
        ?.pages.flatMap((page) => page.items)
        .find((trip) => trip.id === id),
    initialDataUpdatedAt: 0,
  });

  // A seat from the waitlist is a new booking, which replaces the refused one on the same run.
  const currentTrip =
    listedTrip ?? upcoming.data?.find((trip) => trip.run_id === single.data?.run_id);
  const { error, refetch } = currentTrip ? upcoming : single;
  return { data: currentTrip ?? single.data, error, refetch };
}

/** Stores trips from a response at once, so that their tickets survive losing the signal now. */
export function storeTrips(changedTrips: Trip[]): void {
  const changedRunIds = new Set(changedTrips.map((trip) => trip.run_id));
  queryClient.setQueryData(upcomingTripsQuery.queryKey, (trips = []) =>
    [...trips.filter((trip) => !changedRunIds.has(trip.run_id)), ...changedTrips].sort(
      (first, second) => Date.parse(first.pickup_at) - Date.parse(second.pickup_at),
    ),
  );
  void refreshTopic('bookings');
}
