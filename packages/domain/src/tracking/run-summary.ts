import { replayRun, type RecordedRun } from './replay-run';

/** When a run leaves its first stop, in the route's time zone. `weekday`: 1 Monday to 7 Sunday. */
export type LocalDeparture = { minuteOfDay: number; weekday: number };

/** What is learned from one finished run. Callers store it as opaque JSON. */
export type RunSummary = {
  localDeparture: LocalDeparture;
  stopMeters: number[];
  stopArrivalsMs: (number | null)[];
};

/** Returns null if the van never followed the route. */
export function summarizeRun(
  run: RecordedRun & { offsetsMin: number[]; localDeparture: LocalDeparture },
): RunSummary | null {
  const progress = replayRun(run).at(-1)?.progress;
  if (!progress?.departedStopCount) return null;
  return {
    localDeparture: run.localDeparture,
    stopMeters: run.line.stopMeters,
    stopArrivalsMs: progress.stopArrivalsMs,
  };
}
