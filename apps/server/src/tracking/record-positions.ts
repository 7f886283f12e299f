import { ApiError } from '@shuttle/domain/contract/errors';
import type { RunStatus } from '@shuttle/domain/contract/fields';
import type { sendPositions } from '@shuttle/domain/contract/tracking';
import { correctDeviceClock } from '@shuttle/domain/tracking/device-clock';
import { estimateEtaSeconds, type EtaEstimator } from '@shuttle/domain/tracking/eta';
import { advanceProgress, type Fix, type VanProgress } from '@shuttle/domain/tracking/van-progress';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import { getCurrentDelaySeconds, getRunPlan, type RunPlan } from './run-plan';

type Context = RequestContext<typeof sendPositions>;
type HeadedFix = Fix & { heading: number | null };

type TrackedRun = {
  status: RunStatus;
  started_at: string;
  time_zone: string;
  eta_estimator: EtaEstimator;
  version: number;
  clock_offset_ms: number;
  progress: VanProgress | null;
  heading: number | null;
};

/** A phone's first report is often a cached fix from wherever it was before the run. */
const MAX_AGE_AT_START_MS = 10 * 60_000;

async function loadTrackedRun({ db, user, params }: Context): Promise<TrackedRun> {
  const runs = await db.query<TrackedRun>(sql`
    select
      run.status, run.started_at, run.time_zone, route.eta_estimator, progress,
      position -> 'heading' as heading,
      coalesce(version, 0) as version,
      coalesce(clock_offset_ms, 0) as clock_offset_ms
    from run
    join route on route.id = run.route_id
    left join run_tracking on run_tracking.run_id = run.id
    where run.id = ${params.id} and run.driver_id = ${user.id}`);
  const run = requireFound(runs, 'run among yours');
  if (run.status !== 'in_progress') {
    throw new ApiError(409, 'run_not_in_progress', 'Positions are shared only during a run.');
  }
  return run;
}

function readFixes({ body, clock }: Context, run: TrackedRun) {
  const nowMs = clock();
  const { fixes, clockOffsetMs } = correctDeviceClock({
    fixes: body.fixes.map(({ recorded_at, ...fix }) => ({
      ...fix,
      recordedAtMs: Date.parse(recorded_at),
    })),
    deviceSentAtMs: body.sent_at ? Date.parse(body.sent_at) : nowMs,
    serverReceivedAtMs: nowMs,
    previousClockOffsetMs: run.clock_offset_ms,
  });
  const earliestMs = Date.parse(run.started_at) - MAX_AGE_AT_START_MS;
  return {
    clockOffsetMs,
    fixes: (fixes as HeadedFix[]).filter((fix) => fix.recordedAtMs >= earliestMs),
  };
}

function describeProgress(plan: RunPlan, progress: VanProgress, estimator: EtaEstimator) {
  const { lat, lng, recordedAtMs } = progress.lastFix;
  const etas = estimateEtaSeconds(
    plan.line,
    progress,
    estimator === 'learned' ? plan.forecast : null,
  );
  return {
    position: {
      lat,
      lng,
      recorded_at: new Date(recordedAtMs).toISOString(),
      route_meters: progress.isOffRoute ? null : Math.round(progress.meters),
    },
    // Only booked stops, which keeps the event far below NOTIFY's limit of 8,000 bytes.
    etaByStopId: Object.fromEntries(
      plan.bookedStopIds.map((stopId) => [stopId, etas[plan.stopIds.indexOf(stopId)] ?? null]),
    ),
    delaySeconds: getCurrentDelaySeconds(plan, progress),
  };
}

/** Returns false, having published nothing, if a concurrent upload changed the progress first. */
async function tryRecordPositions(context: Context): Promise<boolean> {
  const { db, params } = context;
  const run = await loadTrackedRun(context);
  const { fixes, clockOffsetMs } = readFixes(context, run);
  if (fixes.length === 0) return true;
  const plan = await getRunPlan(db, params.id);
  if (plan.stopIds.length < 2) return true;

  let { progress } = run;
  for (const fix of fixes)
    progress = advanceProgress(plan.line, progress, fix, plan.scheduledDepartureMs);
  if (!progress) return true;

  const { position, etaByStopId, delaySeconds } = describeProgress(
    plan,
    progress,
    run.eta_estimator,
  );
  const newestFixMs = progress.lastFix.recordedAtMs;
  const { heading } = fixes.find((fix) => fix.recordedAtMs === newestFixMs) ?? run;
  const updated = await db.query(sql`
    with inserted as (
      insert into vehicle_position (run_id, lat, lng, heading, recorded_at)
      select ${params.id}, lat, lng, heading, to_timestamp("recordedAtMs" / 1000)
      from json_to_recordset(${JSON.stringify(fixes)})
        as fix (lat float8, lng float8, heading float8, "recordedAtMs" float8)
      on conflict do nothing
    )
    update run_tracking set
      version = version + 1,
      clock_offset_ms = ${clockOffsetMs},
      progress = ${progress},
      position = ${{ ...position, heading }}::jsonb
        || jsonb_build_object('recorded_time', app.format_time(${position.recorded_at}, ${run.time_zone})),
      eta_seconds = ${etaByStopId},
      delay_seconds = ${delaySeconds},
      last_fix_at = ${position.recorded_at}
    where run_id = ${params.id} and version = ${run.version}
    returning app.publish_event(json_build_object(
      'type', 'position', 'run_id', run_id, 'position', position, 'eta_seconds', eta_seconds
    ))`);
  return updated.length > 0;
}

export async function recordPositions(context: Context): Promise<void> {
  let isRecorded = false;
  while (!isRecorded) isRecorded = await tryRecordPositions(context);
}
