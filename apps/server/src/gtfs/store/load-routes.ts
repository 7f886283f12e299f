import { sql, type Queryable } from '../../database/database';
import { groupBy } from '../group-by';
import type { PatternStop } from '../timetable/timetable-types';
import { IMPORTED_EXCEPTION_ID } from './exception-id';
import {
  parseImportKey,
  routeKey,
  scheduleKey,
  type RouteKey,
  type ScheduleKey,
} from './import-keys';

export type RouteRow = {
  id: string;
  name: string;
  rate_cents_per_km: number;
  active: boolean;
  key: RouteKey;
};
export type StopRow = PatternStop & { id: string; route_id: string; seq: number };
export type ScheduleRow = {
  id: string;
  route_id: string;
  minute_of_day: number;
  weekdays: number[];
  active: boolean;
  key: ScheduleKey;
};
export type ExceptionRow = { schedule_id: string; date: string; is_running: boolean };

export type StoredStop = StopRow & { is_referenced: boolean; has_riders: boolean };
export type StoredSchedule = {
  row: ScheduleRow;
  /** Dates of the runs still to leave on which a rider has an active booking. */
  bookedDates: string[];
  exceptions: (ExceptionRow & { is_imported: boolean })[];
};
export type StoredRoute = {
  row: RouteRow;
  stops: StoredStop[];
  schedules: StoredSchedule[];
  hasOperatorSchedules: boolean;
};

/** Every route. `key` is undefined on those that did not come from a feed. */
export async function listRoutes(db: Queryable) {
  const rows = await db.query<Omit<RouteRow, 'key'> & { import_key: string | null }>(sql`
    select id, name, rate_cents_per_km, active, import_key from route order by name, id`);
  return rows.map(({ import_key, ...row }) => ({
    ...row,
    key: parseImportKey(routeKey, import_key),
  }));
}

/** Waits for reservations in flight and blocks new ones, so that the plan sees every booking. */
export async function lockOpenRuns(db: Queryable, routeIds: string[]): Promise<void> {
  await db.query(
    sql`select from schedule where route_id = any (${routeIds}) order by id for no key update`,
  );
  await db.query(sql`
    select count(*) from (
      select from run
      where schedule_id in (select id from schedule where route_id = any (${routeIds}))
        and app.is_open_for_booking(run)
      order by id for update
    ) locked`);
}

function loadStops(db: Queryable, routeIds: string[]): Promise<StoredStop[]> {
  return db.query<StoredStop>(sql`
    with journey as (
      select pickup_stop_id, dropoff_stop_id,
        status in ('requested', 'confirmed', 'boarded') as is_upcoming
      from booking
      union select pickup_stop_id, dropoff_stop_id, false from standing_reservation
      union select pickup_stop_id, dropoff_stop_id, false from waitlist_entry
    ),
    stop_use as (
      select id, bool_or(is_upcoming) as has_riders
      from journey, unnest(array[pickup_stop_id, dropoff_stop_id]) id
      group by id
    )
    select stop.*, stop_use.id is not null as is_referenced, has_riders is true as has_riders
    from stop
    left join stop_use on stop_use.id = stop.id
    where route_id = any (${routeIds})
    order by seq`);
}

function loadSchedules(db: Queryable, routeIds: string[], today: string) {
  type Result = Omit<ScheduleRow, 'key'> &
    Omit<StoredSchedule, 'row'> & { import_key: string | null };
  return db.query<Result>(sql`
    select id, route_id, weekdays, active, import_key,
      extract(epoch from depart_time)::int / 60 as minute_of_day,
      coalesce(booked.dates, '{}') as "bookedDates",
      array(
        select jsonb_build_object('schedule_id', schedule_id, 'date', date,
          'is_running', is_running, 'is_imported', id = ${IMPORTED_EXCEPTION_ID})
        from schedule_exception where schedule_id = schedule.id and date >= ${today}
      ) as exceptions
    from schedule
    left join (
      select schedule_id, array_agg(distinct run.date::text) as dates
      from run join booking on booking.run_id = run.id
      where app.is_open_for_booking(run) and booking.status <> 'cancelled'
      group by schedule_id
    ) booked on booked.schedule_id = schedule.id
    where route_id = any (${routeIds})
    order by depart_time, id`);
}

export async function loadRoutes(
  db: Queryable,
  rows: RouteRow[],
  today: string,
): Promise<StoredRoute[]> {
  const routeIds = rows.map(({ id }) => id);
  const stopsByRoute = groupBy(await loadStops(db, routeIds), (stop) => stop.route_id);
  const schedulesByRoute = groupBy(
    await loadSchedules(db, routeIds, today),
    (schedule) => schedule.route_id,
  );

  return rows.map((row) => {
    const route: StoredRoute = {
      row,
      stops: stopsByRoute.get(row.id) ?? [],
      schedules: [],
      hasOperatorSchedules: false,
    };
    for (const schedule of schedulesByRoute.get(row.id) ?? []) {
      const { import_key, bookedDates, exceptions, ...columns } = schedule;
      const key = parseImportKey(scheduleKey, import_key);
      if (key) route.schedules.push({ row: { ...columns, key }, bookedDates, exceptions });
      else if (columns.active) route.hasOperatorSchedules = true;
    }
    return route;
  });
}
