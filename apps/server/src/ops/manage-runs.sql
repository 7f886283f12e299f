create function ops.appoint_driver(driver_email text, driver_name text default null) returns uuid
language sql as $$
  insert into profile (email, name, role)
  values (app.require_text(driver_email, 'The email address'), driver_name, 'driver')
  on conflict (email) do update set role = 'driver', name = coalesce(excluded.name, profile.name)
  returning id
$$;
comment on function ops.appoint_driver is 'Makes this email address a driver, whether or not it has signed in yet.';

-- Open runs that leave before `until` and share a driver or van with another run at the same time.
-- resource_keys limits the search to those driver ids and plates.
create function app.list_run_overlaps(until timestamptz, resource_keys text[] default null)
returns table (run_id uuid, date date, resource text, other_run text)
language sql stable
begin atomic
  with route_duration as materialized (select id as route_id, app.get_route_duration(id) as duration from route),
  assignment as materialized (
    select id, date, departs_at, time_zone, route_id, resource, key,
      tstzrange(departs_at, departs_at + duration) as period
    from run
    join route_duration using (route_id)
    cross join lateral (values ('driver', driver_id::text), ('van', vehicle_plate)) as used (resource, key)
    where status in ('scheduled', 'in_progress')
      and departs_at < until + interval '24 hours'
      and key is not null
      and (resource_keys is null or key = any (resource_keys))
  )
  select distinct on (assigned.id)
    assigned.id, assigned.date, resource,
    format('the %s of "%s"', app.format_time(other.departs_at, other.time_zone), route.name)
  from assignment assigned
  join assignment other using (resource, key)
  join route on route.id = other.route_id
  where assigned.departs_at < until and other.id <> assigned.id and other.period && assigned.period
  order by assigned.id, resource, other.departs_at;
end;

create function ops.assign_driver(
  schedule_id uuid, driver_email text, plate text, first_date date, last_date date default null
) returns text
language plpgsql as $$
declare
  new_driver_id uuid := ops.find_person(driver_email);
  run_ids uuid[];
begin
  last_date := coalesce(last_date, first_date);
  perform app.require_date_range(first_date, last_date);
  perform app.require_found(exists (select from schedule where id = schedule_id), 'departure', 'ops.timetable');
  perform app.refuse('invalid_edit',
    format('Runs exist only until %s.', app.get_horizon_date(time_zone)),
    'Choose an earlier last date. For a lasting change, set driver_id and vehicle_plate on the schedule.')
  from schedule
  join route on route.id = schedule.route_id
  where schedule.id = schedule_id and last_date > app.get_horizon_date(time_zone);

  -- Two assignments at once could each miss the other's overlap.
  perform pg_advisory_xact_lock(hashtext('assign_driver'));

  with assigned as (
    update run set driver_id = new_driver_id, vehicle_plate = coalesce(plate, vehicle_plate)
    where run.schedule_id = assign_driver.schedule_id
      and date between first_date and last_date
      and status in ('scheduled', 'in_progress')
    returning id
  )
  select array_agg(id) into run_ids from assigned;
  if run_ids is null then
    perform app.refuse('invalid_edit', 'That departure has no runs to drive between those dates.',
      'Check its weekdays in ops.timetable, and the closed dates.');
  end if;

  perform app.refuse('invalid_edit',
    format('On %s the %s is already on %s.', app.format_date(date), resource, other_run),
    'Choose another driver or van, or leave that date out. Nothing was changed.')
  from app.list_run_overlaps(
    last_date + 2,
    array(select distinct vehicle_plate from run where id = any (run_ids)) || new_driver_id::text
  )
  where run_id = any (run_ids)
  order by date
  limit 1;
  return format('Assigned %s.', app.format_count(cardinality(run_ids), 'run'));
end $$;
comment on function ops.assign_driver is
  'Gives a departure''s runs between two dates to a driver and van, unless either is busy then.';

create function ops.swap_van(run_id uuid, seats int, plate text default null) returns text
language plpgsql as $$
declare
  target run;
  excess_ids uuid[];
begin
  select * into target from run where id = run_id for no key update;
  perform app.require_found(found, 'run', 'ops.today_board, or with ops.find_run');
  if target.status in ('finished', 'cancelled') then
    perform app.refuse('invalid_edit', format('The run on %s is %s.', app.format_date(target.date), target.status),
      'Choose a run that is scheduled or in progress.');
  end if;

  excess_ids := array(
    select id from booking
    where booking.run_id = target.id and app.holds_seat(status)
    -- During a run, no-shows go first and riders already aboard last.
    order by status <> 'no_show', status = 'boarded', created_at desc, sequence_number desc
    limit greatest(target.seats_taken - seats, 0)
  );
  update booking set status = 'cancelled', cancel_reason = 'smaller_van' where id = any (excess_ids);
  update run set vehicle_capacity = seats, vehicle_plate = coalesce(plate, vehicle_plate)
  where id = target.id;
  return format('The run has %s. Cancelled %s.',
    app.format_count(seats, 'seat'), app.format_count(cardinality(excess_ids), 'booking'));
end $$;
comment on function ops.swap_van is
  'Changes one run''s van. If it is too small, cancels the newest bookings and tells their riders.';

create function app.send_operator_message(run_ids uuid[], message text) returns text
language plpgsql as $$
declare
  rider_count bigint;
begin
  if coalesce(char_length(btrim(message)), 0) not between 1 and 500 then
    perform app.refuse('invalid_edit', 'The message is empty or too long.',
      'Write between 1 and 500 characters.');
  end if;
  perform app.send_notice(rider_id, 'operator_message', min(route_name), btrim(message),
    app.get_trips_link(array_agg(id)))
  from booking
  where run_id = any (run_ids) and (cancel_reason is null or cancel_reason = 'run_cancelled')
  group by rider_id;
  get diagnostics rider_count = row_count;
  -- Without the text, which may name a rider.
  insert into audit_log (table_name, operation, new_values)
  values ('notice', 'INSERT', jsonb_build_object('rider_count', rider_count));
  return format('Told %s.', app.format_count(rider_count, 'rider'));
end $$;

create function ops.notify_run(run_id uuid, message text) returns text
language plpgsql as $$
begin
  perform app.require_found(exists (select from run where id = run_id), 'run',
    'ops.today_board, or with ops.find_run');
  return app.send_operator_message(array[run_id], message);
end $$;
comment on function ops.notify_run is 'Sends a notice to the riders of one run.';

create function ops.notify_route(route_id uuid, message text) returns text
language plpgsql as $$
begin
  perform app.require_found(exists (select from route where id = route_id), 'route', 'ops.timetable');
  return app.send_operator_message(array(
    select run.id from schedule
    join run on run.schedule_id = schedule.id
    where schedule.route_id = notify_route.route_id and run.status in ('scheduled', 'in_progress')
  ), message);
end $$;
comment on function ops.notify_route is 'Sends one notice to each rider with an upcoming trip on a route.';
