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

create view ops.stop_list as
select
  route.name as route, seq, stop.name as stop, km_from_start, offset_min, lat, lng,
  pickup_allowed, dropoff_allowed, stop.id as stop_id
from stop
join route on route.id = stop.route_id
order by route.name, route.id, seq;
comment on view ops.stop_list is 'Every route''s stops, in order. Filter it by route.';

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
