import { isPermanentRefusal } from '@shuttle/domain/contract/errors';
import {
  FIX_INTERVAL_MS,
  MAX_FIXES_PER_REQUEST,
  sendPositions,
} from '@shuttle/domain/contract/tracking';
import { callApi } from '../../api/client';
import { getServerTimeMs } from '../../api/server-clock';
import type { DeviceFix } from '../../platform/types';
import { ACCOUNT_KEY_PREFIX } from '../../storage/device-storage';
import { createStoredValue } from '../../storage/stored-value';

/** Four hours of fixes. Beyond that the oldest are dropped. */
const MAX_QUEUED_FIXES = 1440;
// A little under the interval, so that jitter does not drop every second fix.
const MIN_FIX_GAP_MS = 0.9 * FIX_INTERVAL_MS;

type QueuedFix = DeviceFix & { runId: string };

const storedFixes = createStoredValue<QueuedFix[]>(`${ACCOUNT_KEY_PREFIX}fixes`, []);
const lastQueuedFixMs = createStoredValue(`${ACCOUNT_KEY_PREFIX}last-queued-fix`, 0);

/** The run to which new fixes belong. Null means that location sharing is off. */
export const sharedRunId = createStoredValue<string | null>(
  `${ACCOUNT_KEY_PREFIX}shared-run`,
  null,
);

/** Server time of the last upload that the server accepted. */
export const lastUploadMs = createStoredValue(`${ACCOUNT_KEY_PREFIX}last-fix-upload`, 0);

/** Keeps one fix per interval, because iOS reports every second. Returns the kept ones. */
export function enqueueFixes(runId: string, fixes: DeviceFix[]): DeviceFix[] {
  const keptFixes: QueuedFix[] = [];
  for (const fix of fixes) {
    // The absolute gap, so that a clock that is set back does not silence the van.
    if (Math.abs(fix.recordedAtMs - lastQueuedFixMs.get()) < MIN_FIX_GAP_MS) continue;
    lastQueuedFixMs.set(fix.recordedAtMs);
    keptFixes.push({ ...fix, runId });
  }
  if (keptFixes.length > 0)
    storedFixes.set([...storedFixes.get(), ...keptFixes].slice(-MAX_QUEUED_FIXES));
  return keptFixes;
}

export function getRunIdsWithQueuedFixes(): string[] {
  return [...new Set(storedFixes.get().map((fix) => fix.runId))];
}

/** Uploads the run's oldest batch. Throws, and keeps the batch, if a later try might succeed. */
export async function uploadFixBatch(runId: string): Promise<void> {
  const batch = storedFixes
    .get()
    .filter((fix) => fix.runId === runId)
    .slice(0, MAX_FIXES_PER_REQUEST);
  const fixes = batch.map(({ lat, lng, heading, recordedAtMs }) => ({
    lat,
    lng,
    heading,
    recorded_at: new Date(recordedAtMs).toISOString(),
  }));

  try {
    await callApi(sendPositions, {
      params: { id: runId },
      body: { sent_at: new Date().toISOString(), fixes },
    });
    lastUploadMs.set(getServerTimeMs());
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    // The run has ended or changed driver, which a phone with its screen off learns only here.
    if (error.status !== 400 && sharedRunId.get() === runId) sharedRunId.set(null);
  }

  const sentTimes = new Set(batch.map((fix) => fix.recordedAtMs));
  storedFixes.set(storedFixes.get().filter((fix) => !sentTimes.has(fix.recordedAtMs)));
}
