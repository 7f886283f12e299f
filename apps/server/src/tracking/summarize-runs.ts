import { replayRun } from '@shuttle/domain/tracking/replay-run';
import { summarizeRun } from '@shuttle/domain/tracking/run-summary';
import { scoreRun } from '@shuttle/domain/tracking/score-eta';
import type { Fix } from '@shuttle/domain/tracking/van-progress';
import { sql, type Queryable } from '../database/database';
import type { Dependencies } from '../services';
import { getDelaySeconds, type RunPlan } from './run-plan';

/** Replays every fix, so that those that arrived too late to move the marker count too. */
async function saveSummary(transaction: Queryable, runId: string, plan: RunPlan): Promise<void> {
  const fixes = await transaction.query<Fix>(sql`
    select lat, lng, extract(epoch from recorded_at) * 1000 as "recordedAtMs"
    from vehicle_position where run_id = ${runId}`);
  const run = { ...plan, fixes };

  const arrivalsMs = replayRun(run).at(-1)?.progress.stopArrivalsMs ?? [];
  const delays = plan.offsetsMin.map((offsetMin, index) => {
    const arrivalMs = arrivalsMs[index] ?? null;
    return arrivalMs === null ? null : getDelaySeconds(plan, offsetMin, arrivalMs);
  });
  await transaction.query(sql`
    insert into stop_arrival (run_id, stop_id, delay_seconds)
    select ${runId}, * from unnest(${plan.stopIds}::uuid[], ${delays}::int[]) as arrival (stop_id, delay_seconds)
    where delay_seconds is not null`);

  const summary = summarizeRun(run);
  if (!summary) return;
  const { formula, learned } = scoreRun(run);
  await transaction.query(sql`
    insert into run_summary (
      run_id, route_id, departs_at, summary, sample_count, formula_error_seconds, learned_error_seconds
    )
    select
      id, route_id, departs_at, ${summary},
      ${formula.sampleCount}, ${formula.absoluteErrorSeconds}, ${learned.absoluteErrorSeconds}
    from run where id = ${runId}`);
}

/** Keeps what one ended run teaches: its travel times, its punctuality and both estimators' error. */
export function summarizeRuns({ db }: Pick<Dependencies, 'db'>): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    const [ended] = await transaction.query<{
      run_id: string;
      plan: RunPlan;
      is_finished: boolean;
    }>(sql`
      select run_id, plan, run.status = 'finished' as is_finished
      from run_tracking
      join run on run.id = run_tracking.run_id
      where not is_summarized and run.status in ('finished', 'cancelled')
      limit 1
      for no key update of run_tracking skip locked`);
    if (!ended) return false;

    if (ended.is_finished) await saveSummary(transaction, ended.run_id, ended.plan);
    await transaction.query(
      sql`update run_tracking set is_summarized = true where run_id = ${ended.run_id}`,
    );
    return true;
  });
}
