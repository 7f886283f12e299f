import type { RouteLine } from './route-line';
import { advanceProgress, type Fix, type VanProgress } from './van-progress';

export type RecordedRun = { line: RouteLine; fixes: Fix[]; scheduledDepartureMs: number | null };

/** Each fix of a finished run in time order, with the progress after it. */
export function replayRun(run: RecordedRun): { fix: Fix; progress: VanProgress }[] {
  let progress: VanProgress | null = null;
  return [...run.fixes]
    .sort((first, second) => first.recordedAtMs - second.recordedAtMs)
    .map((fix) => {
      progress = advanceProgress(run.line, progress, fix, run.scheduledDepartureMs);
      return { fix, progress };
    });
}
