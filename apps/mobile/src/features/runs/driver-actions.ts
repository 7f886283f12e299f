import type { DriverAction } from '@shuttle/domain/contract/runs';
import { randomUUID } from 'expo-crypto';
import { getServerTimeMs } from '../../api/server-clock';
import { requestLocationAccess } from '../../platform/location';
import type { LocationAccess } from '../../platform/types';
import { enqueueAction } from './action-queue';
import { sharedRunId } from './fix-queue';
import { shareLocationFor } from './location-sharing';
import { sendQueues } from './send-queues';

type Mark = Extract<DriverAction, { type: 'mark' }>['status'];

function createStamp() {
  return { id: randomUUID(), occurred_at: new Date(getServerTimeMs()).toISOString() };
}

/** The action is durable, and shows on screen, before anything is sent. */
function recordAction(runId: string, action: DriverAction): void {
  enqueueAction(runId, action);
  void sendQueues();
}

export async function resumeLocationSharing(runId: string): Promise<LocationAccess> {
  const access = await requestLocationAccess();
  if (access === 'granted') await shareLocationFor(runId);
  return access;
}

/** Starts the run only if its location can be shared. */
export async function startRun(runId: string): Promise<LocationAccess> {
  const access = await requestLocationAccess();
  if (access === 'granted') {
    recordAction(runId, { ...createStamp(), type: 'start' });
    await shareLocationFor(runId);
  }
  return access;
}

export function markPassenger(runId: string, bookingId: string, status: Mark): void {
  recordAction(runId, { ...createStamp(), type: 'mark', booking_id: bookingId, status });
}

export function finishRun(runId: string): Promise<void> {
  recordAction(runId, { ...createStamp(), type: 'finish' });
  return sharedRunId.get() === runId ? shareLocationFor(null) : Promise.resolve();
}
