import type { Manifest, Run } from '@shuttle/domain/contract/runs';
import { sql, type Queryable } from '../database/database';

const RUN_COLUMNS = sql`
  run.id, run.date, run.departs_at, run.status, run.started_at, run.vehicle_plate,
  route.name as route_name,
  run.seats_taken as passenger_count,
  app.format_time(run.departs_at, run.time_zone) as depart_time,
  app.get_start_opening(run.departs_at) as start_opens_at,
  app.format_time(app.get_start_opening(run.departs_at), run.time_zone) as start_opens_time`;

export function listRuns(db: Queryable, driverId: string): Promise<Run[]> {
  return db.query<Run>(sql`
    select ${RUN_COLUMNS}
    from run
    join route on route.id = run.route_id
    where run.driver_id = ${driverId}
      and run.departs_at between get_current_time() - interval '7 days' and get_current_time() + interval '2 days'
      and (
        run.date = app.get_local_date(run.time_zone)
        or (
          run.status in ('scheduled', 'in_progress')
          and app.get_start_opening(run.departs_at) <= get_current_time()
        )
      )
    order by run.departs_at, run.id`);
}

/** Empty unless the run is this driver's. */
export function findManifest(db: Queryable, driverId: string, runId: string): Promise<Manifest[]> {
  return db.query<Manifest>(sql`
    select
      ${RUN_COLUMNS},
      route.shape,
      to_json(array(
        select json_build_object(
          'id', id, 'name', name, 'lat', lat, 'lng', lng,
          'scheduled_at', scheduled_at, 'scheduled_time', app.format_time(scheduled_at, run.time_zone)
        )
        from stop, app.get_stop_time(run.departs_at, offset_min) scheduled_at
        where stop.route_id = run.route_id
        order by seq
      )) as stops,
      to_json(array(
        select json_build_object(
          'booking_id', booking.id, 'name', coalesce(profile.name, 'Rider'), 'status', status,
          'pickup_stop_id', pickup_stop_id, 'dropoff_stop_id', dropoff_stop_id, 'is_not_coming', is_not_coming
        )
        from booking
        left join profile on profile.id = booking.rider_id
        where run_id = run.id and app.holds_seat(status)
        order by lower(profile.name), booking.id
      )) as passengers,
      array(select id from booking where run_id = run.id and status = 'cancelled') as cancelled_booking_ids
    from run
    join route on route.id = run.route_id
    where run.id = ${runId} and run.driver_id = ${driverId}`);
}
