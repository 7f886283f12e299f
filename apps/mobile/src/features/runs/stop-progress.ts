import type { BookingStatus } from '@shuttle/domain/contract/fields';
import type { Manifest } from '@shuttle/domain/contract/runs';
import { buildRouteLine, type RouteLine } from '@shuttle/domain/tracking/route-line';
import { advanceProgress, type VanProgress } from '@shuttle/domain/tracking/van-progress';
import { queryClient } from '../../api/query-client';
import { getServerTimeMs } from '../../api/server-clock';
import type { DeviceFix } from '../../platform/types';
import { ACCOUNT_KEY_PREFIX } from '../../storage/device-storage';
import { createStoredValue, useStoredValue } from '../../storage/stored-value';
import { getManifestQuery } from './run-queries';

const storedNextStop = createStoredValue(`${ACCOUNT_KEY_PREFIX}next-stop`, {
  runId: '',
  stopIndex: 0,
});

export function setNextStopIndex(runId: string, stopIndex: number): void {
  storedNextStop.set({ runId, stopIndex });
}

let follower: { runId: string; line: RouteLine; progress: VanProgress | null } | undefined;

/** Follows the van on the phone itself, so that the next stop advances with no signal. */
export function followFixes(runId: string, fixes: DeviceFix[]): void {
  const manifest = queryClient.getQueryData(getManifestQuery(runId).queryKey);
  if (!manifest || manifest.stops.length < 2) return;
  if (follower?.runId !== runId)
    follower = { runId, line: buildRouteLine(manifest.stops, manifest.shape), progress: null };

  const clockOffsetMs = getServerTimeMs() - Date.now();
  const previousCount = follower.progress?.departedStopCount ?? 0;
  for (const fix of fixes) {
    const correctedFix = { ...fix, recordedAtMs: fix.recordedAtMs + clockOffsetMs };
    follower.progress = advanceProgress(
      follower.line,
      follower.progress,
      correctedFix,
      Date.parse(manifest.departs_at),
    );
  }

  // Only a new departure moves the stop, and only forward, so the driver's own choice holds.
  const departedCount = follower.progress?.departedStopCount ?? 0;
  const stored = storedNextStop.get();
  const storedIndex = stored.runId === runId ? stored.stopIndex : 0;
  if (departedCount > Math.max(previousCount, storedIndex)) setNextStopIndex(runId, departedCount);
}

/** With nothing stored, as on another phone, the stops that have no rider left to mark are behind. */
function inferNextStopIndex({ stops, passengers }: Manifest): number {
  const listPickupIndexes = (status: BookingStatus) =>
    passengers
      .filter((passenger) => passenger.status === status)
      .map((passenger) => stops.findIndex((stop) => stop.id === passenger.pickup_stop_id));
  return Math.min(Math.max(0, ...listPickupIndexes('boarded')), ...listPickupIndexes('confirmed'));
}

export function useNextStopIndex(manifest: Manifest): number {
  const stored = useStoredValue(storedNextStop);
  const stopIndex = stored.runId === manifest.id ? stored.stopIndex : inferNextStopIndex(manifest);
  return Math.min(stopIndex, manifest.stops.length - 1);
}
