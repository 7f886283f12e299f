import type { Manifest } from '@shuttle/domain/contract/runs';
import { buildRouteLine, type RouteLine } from '@shuttle/domain/tracking/route-line';
import { advanceProgress, type VanProgress } from '@shuttle/domain/tracking/van-progress';
import { queryClient } from '../../api/query-client';
import { getServerTimeMs } from '../../api/server-clock';
import type { DeviceFix } from '../../platform/types';
import { ACCOUNT_KEY_PREFIX } from '../../storage/device-storage';
import { createStoredValue, useStoredValue } from '../../storage/stored-value';
import { getManifestQuery } from './run-queries';

const storedDepartures = createStoredValue(`${ACCOUNT_KEY_PREFIX}departed-stops`, {
  runId: '',
  stopCount: 0,
});

/** Records that the van has left the first `stopCount` stops. */
export function recordDepartures(runId: string, stopCount: number): void {
  const stored = storedDepartures.get();
  if (stored.runId !== runId || stopCount > stored.stopCount)
    storedDepartures.set({ runId, stopCount });
}

let follower: { runId: string; line: RouteLine; progress: VanProgress | null } | undefined;

/** Follows the van on the phone itself, so that the next stop advances with no signal. */
export function followFixes(runId: string, fixes: DeviceFix[]): void {
  const manifest = queryClient.getQueryData(getManifestQuery(runId).queryKey);
  if (!manifest || manifest.stops.length < 2) return;
  if (follower?.runId !== runId)
    follower = { runId, line: buildRouteLine(manifest.stops, manifest.shape), progress: null };

  const clockOffsetMs = getServerTimeMs() - Date.now();
  for (const fix of fixes) {
    const correctedFix = { ...fix, recordedAtMs: fix.recordedAtMs + clockOffsetMs };
    follower.progress = advanceProgress(
      follower.line,
      follower.progress,
      correctedFix,
      Date.parse(manifest.departs_at),
    );
    recordDepartures(runId, follower.progress.departedStopCount);
  }
}

/** On another phone, the furthest stop where someone boarded shows how far the run has come. */
export function useNextStopIndex({ id, stops, passengers }: Manifest): number {
  const departures = useStoredValue(storedDepartures);
  const boardedIndexes = passengers
    .filter((passenger) => passenger.status === 'boarded')
    .map((passenger) => stops.findIndex((stop) => stop.id === passenger.pickup_stop_id));
  return Math.min(
    Math.max(departures.runId === id ? departures.stopCount : 0, ...boardedIndexes),
    stops.length - 1,
  );
}
