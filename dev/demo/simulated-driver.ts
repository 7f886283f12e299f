import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@shuttle/domain/api-client';
import {
  getManifest,
  listRuns,
  sendDriverActions,
  type DriverAction,
  type Manifest,
  type Run,
} from '@shuttle/domain/contract/runs';
import {
  FIX_INTERVAL_MS,
  MAX_FIXES_PER_REQUEST,
  sendPositions,
} from '@shuttle/domain/contract/tracking';
import { buildTrajectory, type Trajectory } from './van-trajectory';

/** Departures are on whole minutes. Leaving up to this early lets a new run move at once. */
export const EARLY_START_MS = 75_000;

function isDue(run: Run, nowMs: number): boolean {
  return run.status === 'scheduled' && Date.parse(run.departs_at) <= nowMs + EARLY_START_MS;
}

function createStamp(timeMs: number) {
  return { id: randomUUID(), occurred_at: new Date(timeMs).toISOString() };
}

/** One time per fix interval, oldest first, from `fromMs` up to exactly `toMs`. */
function listFixTimes(fromMs: number, toMs: number): number[] {
  const intervalCount = Math.max(0, Math.round((toMs - fromMs) / FIX_INTERVAL_MS));
  const earlierTimesMs = Array.from(
    { length: intervalCount },
    (_, index) => fromMs + index * FIX_INTERVAL_MS,
  );
  return [...earlierTimesMs, toMs].slice(-MAX_FIXES_PER_REQUEST);
}

function listDueActions(manifest: Manifest, trajectory: Trajectory, nowMs: number) {
  const actions: DriverAction[] = [];
  for (const { booking_id, pickup_stop_id, status, is_not_coming } of manifest.passengers) {
    const arrivalMs = trajectory.arrivalMsByStopId.get(pickup_stop_id)!;
    if (status !== 'confirmed' || arrivalMs > nowMs) continue;
    const mark = is_not_coming ? 'no_show' : 'boarded';
    actions.push({ ...createStamp(arrivalMs), type: 'mark', booking_id, status: mark });
  }
  if (trajectory.endMs <= nowMs) actions.push({ ...createStamp(trajectory.endMs), type: 'finish' });
  return actions;
}

/**
 * Drives one account's runs through the public API. What happened since the last call is sent with
 * its own times, as a phone does after losing signal.
 */
export function createSimulatedDriver(call: ApiClient) {
  const nextFixMsByRunId = new Map<string, number>();

  async function sendActions(runId: string, actions: DriverAction[]): Promise<void> {
    if (actions.length === 0) return;
    await call(sendDriverActions, { params: { id: runId }, body: { actions } });
  }

  async function driveRun({ id, status, departs_at }: Run, nowMs: number): Promise<void> {
    if (status === 'scheduled') {
      const stamp = createStamp(Math.min(nowMs, Date.parse(departs_at)));
      await sendActions(id, [{ ...stamp, type: 'start' }]);
    }
    const manifest = await call(getManifest, { params: { id } });
    if (manifest.status !== 'in_progress' || !manifest.started_at) return;

    const startMs = Date.parse(manifest.started_at);
    const trajectory = buildTrajectory(manifest, startMs);
    const lastFixMs = Math.min(nowMs, trajectory.endMs);
    const fixes = listFixTimes(nextFixMsByRunId.get(id) ?? startMs, lastFixMs).map(
      trajectory.getFix,
    );
    await call(sendPositions, { params: { id }, body: { fixes } });
    nextFixMsByRunId.set(id, lastFixMs + FIX_INTERVAL_MS);
    await sendActions(id, listDueActions(manifest, trajectory, nowMs));
  }

  async function driveUntil(nowMs: number): Promise<void> {
    for (const run of await call(listRuns)) {
      if (isDue(run, nowMs) || run.status === 'in_progress') await driveRun(run, nowMs);
    }
  }

  async function startDueRuns(nowMs: number): Promise<void> {
    for (const run of await call(listRuns)) {
      if (isDue(run, nowMs)) await driveRun(run, nowMs);
    }
  }

  function finishRun(runId: string, nowMs: number): Promise<void> {
    return sendActions(runId, [{ ...createStamp(nowMs), type: 'finish' }]);
  }

  return { driveUntil, startDueRuns, finishRun };
}
export type SimulatedDriver = ReturnType<typeof createSimulatedDriver>;
