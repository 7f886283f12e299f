create view ops.timetable as
select
  route.name as route,
  to_char(schedule.depart_time, 'HH24:MI') as departs,
  schedule.weekdays,
  schedule.vehicle_capacity as seats,
  coalesce(driver.name, driver.email) as driver,
  schedule.vehicle_plate as van,
  route.rate_cents_per_km,
  route.active and schedule.active as active,
  route.id as route_id,
  schedule.id as schedule_id
from route
left join schedule on schedule.route_id = route.id
left join profile driver on driver.id = schedule.driver_id
order by route.name, schedule.depart_time;
comment on view ops.timetable is 'Every route and its weekly departures.';

create view ops.today_board as
select
  app.format_time(run.departs_at, run.time_zone) as departs,
  route.name as route,
  run.status,
  coalesce(driver.name, driver.email) as driver,
  run.vehicle_plate as van,
  run.seats_taken as riders,
  run.vehicle_capacity as seats,
  round(case run.status
    when 'cancelled' then null
    when 'scheduled' then greatest(extract(epoch from get_current_time() - run.departs_at), 0)
    else coalesce(delay_seconds, greatest(extract(epoch from run.started_at - run.departs_at), 0))
  end / 60)::int as delay_minutes,
  to_char(last_fix_at at time zone run.time_zone, 'HH24:MI:SS') as last_fix,
  run.id as run_id
from run
join route on route.id = run.route_id
left join profile driver on driver.id = run.driver_id
left join run_tracking on run_tracking.run_id = run.id
where run.departs_at between get_current_time() - interval '2 days' and get_current_time() + interval '2 days'
  and (run.date = app.get_local_date(run.time_zone) or run.status = 'in_progress')
order by run.departs_at, route.name;
comment on view ops.today_board is 'Today''s runs, each with its delay and last position fix.';

create view ops.passenger_list as
select
  profile.name as rider,
  profile.email,
  run.date,
  app.format_time(booking.pickup_at, run.time_zone) as pickup_time,
  booking.pickup_name as pickup,
  booking.dropoff_name as dropoff,
  booking.status,
  booking.cancel_reason,
  booking.id as booking_id,
  booking.run_id
from booking
join run on run.id = booking.run_id
left join profile on profile.id = booking.rider_id;
comment on view ops.passenger_list is 'Bookings with their riders. Filter it by run_id or email.';

create view app.run_problem as
select run.id as run_id, problem.*
from run
left join run_tracking on run_tracking.run_id = run.id
cross join lateral (values
  ('no driver', run.driver_id is null, 'Use ops.assign_driver, or cancel the run.'),
  ('late to start',
    run.status = 'scheduled' and run.departs_at + interval '5 minutes' <= get_current_time(),
    'Call the driver. Use ops.notify_run to tell the riders.'),
  ('silent van',
    run.status = 'in_progress' and coalesce(last_fix_at, run.started_at) + interval '2 minutes' < get_current_time(),
    'Call the driver: their phone is not sending its position.')
) as problem (problem, applies, next_step)
where applies
  and run.status in ('scheduled', 'in_progress')
  and run.departs_at < get_current_time() + interval '3 days'
union all
select id, status || ' by the job', true, 'Ask the driver who rode, then set needs_review = false on the run.'
from run
where needs_review;

create view ops.attention as
select
  problem,
  concat_ws(' ', app.format_date(run.date), app.format_time(run.departs_at, run.time_zone), route.name) as subject,
  next_step,
  run.id
from app.run_problem
join run on run.id = run_id
join route on route.id = run.route_id
union all
select
  'late boarding mark',
  format('%s was marked %s on %s, %s', coalesce(rider, 'A rider'), late_mark.status, app.format_date(date), pickup_time),
  'Use ops.settle_late_mark.',
  booking_id
from late_mark
join ops.passenger_list using (booking_id)
where is_accepted is null
union all
select
  case when app.is_outcome_unknown(attempt.created_at) then 'unknown charge' else 'failed charge' end,
  format('%s cents from %s for %s', amount_cents, profile.email, app.format_date(billed_on)),
  case when app.is_outcome_unknown(attempt.created_at)
    then format('Look up key %s at the processor, then use ops.settle_unknown_charge.', idempotency_key)
    else 'The rider is blocked until they pay, or you use ops.write_off_charge.'
  end,
  charge.id
from charge
left join charge_attempt attempt on attempt.charge_id = charge.id
left join profile on profile.id = charge.rider_id
where charge.settled_on is null and (charge.status = 'failed' or app.is_outcome_unknown(attempt.created_at))
union all
select
  'stalled job',
  coalesce(name || ' last ran at ' || to_char(succeeded_at at time zone time_zone, 'YYYY-MM-DD HH24:MI'),
    'No job has run yet'),
  'Check that a server is running, and read its log.',
  null
from setting
left join job_status on true
where coalesce(succeeded_at, '-infinity') < get_current_time() - interval '15 minutes';
comment on view ops.attention is 'What needs you now, with the next step. Empty when all is well.';
