import type { ActionOutcome, DriverAction } from '@shuttle/domain/contract/runs';
import { useMemo } from 'react';
import { storedSession, useAccount } from '../../api/session';
import { ACCOUNT_KEY_PREFIX } from '../../storage/device-storage';
import { createStoredValue, useStoredValue } from '../../storage/stored-value';

export type QueuedAction = { driverId: string; runId: string; action: DriverAction };

// Outside the account's prefix, so that an expired sign-in loses nothing. It holds only ids.
const storedQueue = createStoredValue<QueuedAction[]>('driver-actions', []);

/** Answers other than "applied", kept until the driver has read them. */
export const storedOutcomes = createStoredValue<ActionOutcome[]>(
  `${ACCOUNT_KEY_PREFIX}action-outcomes`,
  [],
);

function selectByDriver(queue: QueuedAction[], driverId: string | undefined): QueuedAction[] {
  return queue.filter((entry) => entry.driverId === driverId);
}

/** The signed-in driver's unsent actions, oldest first. */
export function getQueuedActions(): QueuedAction[] {
  return selectByDriver(storedQueue.get(), storedSession.get()?.account.id);
}

export function useQueuedActions(): QueuedAction[] {
  const queue = useStoredValue(storedQueue);
  const driverId = useAccount()?.id;
  return useMemo(() => selectByDriver(queue, driverId), [queue, driverId]);
}

export function enqueueAction(runId: string, action: DriverAction): void {
  const driverId = storedSession.get()?.account.id;
  if (driverId) storedQueue.set([...storedQueue.get(), { driverId, runId, action }]);
}

export function dequeueActions(results: { action_id: string; outcome: ActionOutcome }[]): void {
  const answeredIds = new Set(results.map((result) => result.action_id));
  const problems = results
    .map((result) => result.outcome)
    .filter((outcome) => outcome !== 'applied');
  if (problems.length > 0) storedOutcomes.set([...new Set([...storedOutcomes.get(), ...problems])]);
  storedQueue.set(storedQueue.get().filter((entry) => !answeredIds.has(entry.action.id)));
}
