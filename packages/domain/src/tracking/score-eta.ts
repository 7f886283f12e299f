import { estimateEtaSeconds, type EtaEstimator } from './eta';
import type { Forecast } from './forecast';
import { replayRun, type RecordedRun } from './replay-run';

/** Sums, so that the scores of several runs can be added. */
export type EtaScore = {
  sampleCount: number;
  absoluteErrorSeconds: number;
  /** One entry per bucket of the ETA Accuracy Benchmark. */
  buckets: { sampleCount: number; accurateCount: number }[];
};

/** https://github.com/TransitApp/ETA-Accuracy-Benchmark, by time until the actual arrival. */
const BENCHMARK_BUCKETS = [
  { belowSeconds: 180, maxEarlySeconds: 30, maxLateSeconds: 90 },
  { belowSeconds: 360, maxEarlySeconds: 60, maxLateSeconds: 150 },
  { belowSeconds: 600, maxEarlySeconds: 60, maxLateSeconds: 210 },
  { belowSeconds: 900, maxEarlySeconds: 90, maxLateSeconds: 270 },
];

const MAX_HORIZON_SECONDS = 30 * 60;
const MIN_PROGRESS_METERS = 100;

export function sumScores(scores: EtaScore[]): EtaScore {
  const sumBy = (getValue: (score: EtaScore) => number) =>
    scores.reduce((total, score) => total + getValue(score), 0);
  return {
    sampleCount: sumBy((score) => score.sampleCount),
    absoluteErrorSeconds: sumBy((score) => score.absoluteErrorSeconds),
    buckets: BENCHMARK_BUCKETS.map((_, index) => ({
      sampleCount: sumBy((score) => score.buckets[index]!.sampleCount),
      accurateCount: sumBy((score) => score.buckets[index]!.accurateCount),
    })),
  };
}

function addSample(score: EtaScore, etaSeconds: number, actualSeconds: number): void {
  const lateSeconds = actualSeconds - etaSeconds;
  score.sampleCount += 1;
  score.absoluteErrorSeconds += Math.abs(lateSeconds);

  const index = BENCHMARK_BUCKETS.findIndex(({ belowSeconds }) => actualSeconds < belowSeconds);
  if (index === -1) return;
  const { maxEarlySeconds, maxLateSeconds } = BENCHMARK_BUCKETS[index]!;
  const bucket = score.buckets[index]!;
  bucket.sampleCount += 1;
  if (lateSeconds >= -maxEarlySeconds && lateSeconds <= maxLateSeconds) bucket.accurateCount += 1;
}

/**
 * Scores both estimators at every fix of a finished run, against every stop that the van reached
 * within the next 30 minutes. `forecast` must be built from runs that finished before this one.
 */
export function scoreRun(
  run: RecordedRun & { forecast: Forecast },
): Record<EtaEstimator, EtaScore> {
  const steps = replayRun(run);
  const arrivalsMs = steps.at(-1)?.progress.stopArrivalsMs ?? [];

  function scoreEstimator(forecast: Forecast | null): EtaScore {
    const score = sumScores([]);
    for (const { fix, progress } of steps) {
      if (progress.meters < MIN_PROGRESS_METERS) continue;
      for (const [index, etaSeconds] of estimateEtaSeconds(
        run.line,
        progress,
        forecast,
      ).entries()) {
        const arrivalMs = arrivalsMs[index] ?? null;
        if (etaSeconds === null || arrivalMs === null) continue;
        const actualSeconds = (arrivalMs - fix.recordedAtMs) / 1000;
        if (actualSeconds > 0 && actualSeconds <= MAX_HORIZON_SECONDS) {
          addSample(score, etaSeconds, actualSeconds);
        }
      }
    }
    return score;
  }

  return { formula: scoreEstimator(null), learned: scoreEstimator(run.forecast) };
}

/** Null without samples. */
export function getMeanErrorSeconds(score: EtaScore): number | null {
  return score.sampleCount > 0 ? score.absoluteErrorSeconds / score.sampleCount : null;
}

/** Unweighted mean, from 0 to 1, of the buckets that have samples. Null if none has. */
export function getBenchmarkAccuracy(score: EtaScore): number | null {
  const shares = score.buckets
    .filter((bucket) => bucket.sampleCount > 0)
    .map((bucket) => bucket.accurateCount / bucket.sampleCount);
  return shares.length > 0 ? shares.reduce((total, share) => total + share) / shares.length : null;
}
