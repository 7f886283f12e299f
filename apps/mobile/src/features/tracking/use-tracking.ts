import type { Trip } from '@shuttle/domain/contract/bookings';
import { getTracking, type Tracking } from '@shuttle/domain/contract/tracking';
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { callApi } from '../../api/client';
import { watchRun } from '../../api/live-socket';
import { useConfigQuery } from '../../api/queries';
import { useHasPassed } from '../../api/server-clock';
import { hasValidTicket } from '../bookings/trip-status';

/** Without an answer from the server, the saved flag decides, and without one it is on. */
export function useIsTrackingEnabled(): boolean {
  return useConfigQuery().data?.live_tracking_enabled ?? true;
}

export function useIsTrackable(trip: Trip): boolean {
  const isEnabled = useIsTrackingEnabled();
  return useHasPassed(trip.tracking_opens_at) && isEnabled && hasValidTicket(trip);
}

/** A slow poll can answer after a newer position has arrived on the socket. */
function keepNewerTracking(previous: unknown, next: unknown): unknown {
  const previousTime = (previous as Tracking | undefined)?.position?.recorded_at;
  const nextTime = (next as Tracking).position?.recorded_at;
  return previousTime && nextTime && nextTime < previousTime
    ? previous
    : replaceEqualDeep(previous, next);
}

export function useTrackingQuery(runId: string) {
  useFocusEffect(useCallback(() => watchRun(runId), [runId]));
  return useQuery({
    queryKey: ['tracking', runId],
    queryFn: () => callApi(getTracking, { params: { id: runId } }),
    enabled: useIsFocused(),
    structuralSharing: keepNewerTracking,
  });
}
