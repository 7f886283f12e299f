import type { LatLng } from '@shuttle/domain/geo';
import { buildForecast, HISTORY_RUN_COUNT, type Forecast } from '@shuttle/domain/tracking/forecast';
import { interpolateSeries } from '@shuttle/domain/tracking/interpolate';
import { buildRouteLine, type RouteLine } from '@shuttle/domain/tracking/route-line';
import type { LocalDeparture, RunSummary } from '@shuttle/domain/tracking/run-summary';
import type { VanProgress } from '@shuttle/domain/tracking/van-progress';
import { LRUCache } from 'lru-cache';
import { sql, type Queryable } from '../database/database';

/** The route as it was at a run's first fix. An edit during the run cannot corrupt its progress. */
export type RunPlan = {
  line: RouteLine;
  stopIds: string[];
  bookedStopIds: string[];
  offsetsMin: number[];
  scheduledDepartureMs: number;
  localDeparture: LocalDeparture;
  forecast: Forecast;
};

type PlanSource = {
  stops: (LatLng & { id: string; offset_min: number })[];
  shape: LatLng[] | null;
  booked_stop_ids: string[];
  departs_at: string;
  local_departure: LocalDeparture;
  history: RunSummary[];
};

async function buildPlan(db: Queryable, runId: string): Promise<RunPlan> {
  const source = await db.queryOne<PlanSource>(sql`
    select
      route.shape,
      run.departs_at,
      json_build_object(
        'minuteOfDay', extract(epoch from (run.departs_at at time zone run.time_zone)::time)::int / 60,
        'weekday', extract(isodow from run.date)
      ) as local_departure,
      to_json(array(select stop from stop where route_id = route.id order by seq)) as stops,
      array(
        select distinct unnest(array[pickup_stop_id, dropoff_stop_id])
        from booking where run_id = run.id and app.holds_seat(status)
      ) as booked_stop_ids,
      to_json(array(
        select summary from run_summary where route_id = route.id
        order by departs_at desc limit ${HISTORY_RUN_COUNT}
      )) as history
    from run
    join route on route.id = run.route_id
    where run.id = ${runId}`);

  // The estimators count minutes from the first stop, whose own offset need not be zero.
  const firstOffsetMin = source.stops[0]?.offset_min ?? 0;
  const timetable = {
    line: buildRouteLine(source.stops, source.shape),
    offsetsMin: source.stops.map((stop) => stop.offset_min - firstOffsetMin),
    scheduledDepartureMs: Date.parse(source.departs_at) + firstOffsetMin * 60_000,
    localDeparture: source.local_departure,
  };
  return {
    ...timetable,
    stopIds: source.stops.map((stop) => stop.id),
    bookedStopIds: source.booked_stop_ids,
    forecast: buildForecast({ ...timetable, history: source.history }),
  };
}

async function loadOrCreatePlan(db: Queryable, runId: string): Promise<RunPlan> {
  const [stored] = await db.query<{ plan: RunPlan }>(
    sql`select plan from run_tracking where run_id = ${runId}`,
  );
  if (stored) return stored.plan;

  // If another server wins the race, its plan is the one that both use.
  const { plan } = await db.queryOne<{ plan: RunPlan }>(sql`
    insert into run_tracking (run_id, plan) values (${runId}, ${await buildPlan(db, runId)})
    on conflict (run_id) do update set run_id = excluded.run_id
    returning plan`);
  return plan;
}

const MAX_CACHED_POINTS = 1_000_000;

// A stored plan never changes, so this cache needs no invalidation.
const plansByRunId = new LRUCache<string, RunPlan, Queryable>({
  max: 5000,
  maxSize: MAX_CACHED_POINTS,
  sizeCalculation: (plan) => plan.line.points.length + 1,
  ignoreFetchAbort: true,
  fetchMethod: (runId, _staleValue, { context: db }) => loadOrCreatePlan(db, runId),
});

export function getRunPlan(db: Queryable, runId: string): Promise<RunPlan> {
  return plansByRunId.forceFetch(runId, { context: db });
}

/** Seconds by which a van is late if it is at timetabled minute `offsetMin` at time `atMs`. */
export function getDelaySeconds(plan: RunPlan, offsetMin: number, atMs: number): number {
  return Math.round((atMs - plan.scheduledDepartureMs) / 1000 - offsetMin * 60);
}

/** Uses no estimator, because the formula's ETA swings widely after each standstill. */
export function getCurrentDelaySeconds(plan: RunPlan, progress: VanProgress): number {
  const offsetMin = interpolateSeries(plan.line.stopMeters, plan.offsetsMin, progress.meters);
  const lastStopArrivalMs = progress.stopArrivalsMs.at(-1);
  return getDelaySeconds(plan, offsetMin, lastStopArrivalMs ?? progress.lastFix.recordedAtMs);
}
