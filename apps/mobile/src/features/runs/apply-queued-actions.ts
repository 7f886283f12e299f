import type { DriverAction, Manifest, Run } from '@shuttle/domain/contract/runs';
import { getNextBookingStatus, getNextRunStatus } from '@shuttle/domain/state-machines';
import type { QueuedAction } from './action-queue';

const MARK_EVENTS = { boarded: 'board', no_show: 'markNoShow', confirmed: 'undoMark' } as const;

function selectActions(queue: QueuedAction[], runId: string): DriverAction[] {
  return queue.filter((entry) => entry.runId === runId).map((entry) => entry.action);
}

/** The run as it will be once the unsent actions have reached the server. */
export function applyToRun<Target extends Run>(run: Target, queue: QueuedAction[]): Target {
  let { status, started_at } = run;
  for (const action of selectActions(queue, run.id)) {
    if (action.type === 'start') started_at ??= action.occurred_at;
    if (action.type !== 'mark') status = getNextRunStatus(status, action.type);
  }
  return { ...run, status, started_at };
}

export function applyToManifest(manifest: Manifest, queue: QueuedAction[]): Manifest {
  const actions = selectActions(queue, manifest.id);
  const passengers = manifest.passengers.map((passenger) => {
    let { status } = passenger;
    for (const action of actions) {
      if (action.type === 'finish')
        status = getNextBookingStatus(status, status === 'boarded' ? 'complete' : 'markNoShow');
      if (action.type === 'mark' && action.booking_id === passenger.booking_id) {
        status = getNextBookingStatus(status, MARK_EVENTS[action.status]);
      }
    }
    return { ...passenger, status };
  });
  return { ...applyToRun(manifest, queue), passengers };
}
