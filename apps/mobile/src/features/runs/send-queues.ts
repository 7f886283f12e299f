import { isPermanentRefusal } from '@shuttle/domain/contract/errors';
import {
  MAX_ACTIONS_PER_REQUEST,
  sendDriverActions,
  type DriverAction,
} from '@shuttle/domain/contract/runs';
import { callApi } from '../../api/client';
import { dequeueActions, getQueuedActions } from './action-queue';
import { getRunIdsWithQueuedFixes, uploadFixBatch } from './fix-queue';
import { storeManifest } from './run-queries';

async function sendActionBatch(runId: string, actions: DriverAction[]): Promise<void> {
  try {
    const { results, manifest } = await callApi(sendDriverActions, {
      params: { id: runId },
      body: { actions },
    });
    await storeManifest(runId, manifest);
    dequeueActions(results);
  } catch (error) {
    // A 400 means a mismatch between app and server versions. The actions wait for an update.
    if (!isPermanentRefusal(error) || error.status === 400) throw error;
    await storeManifest(runId, null);
    dequeueActions(actions.map((action) => ({ action_id: action.id, outcome: 'driver_replaced' })));
  }
}

/** Sends one request, and returns false if there was nothing to send. */
async function sendNextBatch(): Promise<boolean> {
  const queue = getQueuedActions();
  const runId = queue[0]?.runId ?? getRunIdsWithQueuedFixes()[0];
  if (!runId) return false;

  const actions = queue.filter((entry) => entry.runId === runId).map((entry) => entry.action);
  const finishIndex = actions.findIndex((action) => action.type === 'finish');
  const actionsBeforeFinish = finishIndex === -1 ? actions : actions.slice(0, finishIndex);

  // The server takes fixes only between Start and Finish.
  if (actionsBeforeFinish.length > 0)
    await sendActionBatch(runId, actionsBeforeFinish.slice(0, MAX_ACTIONS_PER_REQUEST));
  else if (getRunIdsWithQueuedFixes().includes(runId)) await uploadFixBatch(runId);
  else await sendActionBatch(runId, actions.slice(0, 1));
  return true;
}

async function sendAllBatches(): Promise<void> {
  try {
    let hasMore = true;
    while (hasMore) hasMore = await sendNextBatch();
  } catch {
    // No signal, a locked keychain or an expired sign-in. Everything unsent stays queued.
  }
}

let pendingSend: Promise<void> | null = null;

/** Sends the driver's queued actions and fixes in order, one request at a time. Never rejects. */
export function sendQueues(): Promise<void> {
  pendingSend ??= sendAllBatches().finally(() => (pendingSend = null));
  return pendingSend;
}
