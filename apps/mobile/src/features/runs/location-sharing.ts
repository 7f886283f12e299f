import { startLocationUpdates, stopLocationUpdates } from '../../platform/location';
import type { DeviceFix } from '../../platform/types';
import { enqueueFixes, sharedRunId } from './fix-queue';
import { sendQueues } from './send-queues';
import { followFixes } from './stop-progress';

/** The body of the background task. It may run with no screen mounted. */
export async function handleDeviceFixes(fixes: DeviceFix[]): Promise<void> {
  const runId = sharedRunId.get();
  if (runId) {
    const keptFixes = enqueueFixes(runId, fixes);
    followFixes(runId, keptFixes);
    if (keptFixes.length > 0) await sendQueues();
  }
  if (!sharedRunId.get()) await stopLocationUpdates();
}

/** Shares the phone's location for this run or, with null, for none. */
export async function shareLocationFor(runId: string | null): Promise<void> {
  if (sharedRunId.get() !== runId) sharedRunId.set(runId);
  try {
    await (runId ? startLocationUpdates() : stopLocationUpdates());
  } catch (error) {
    // The console warns the driver when no fix arrives, and offers to try again.
    console.warn(`Could not change location sharing for run ${runId}`, error);
  }
}
