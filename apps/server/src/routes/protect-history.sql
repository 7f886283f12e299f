-- A route, schedule or stop that nobody has booked or driven can be deleted. Others are history.

create function app.has_history(schedule_ids uuid[]) returns boolean
language sql stable
return exists (
  select from run
  where schedule_id = any (schedule_ids)
    and (started_at is not null or exists (select from booking where run_id = run.id))
);

create function app.protect_route() returns trigger
language plpgsql as $$
begin
  if app.has_history(array(select id from schedule where route_id = old.id)) then
    perform app.refuse('invalid_edit',
      format('Route "%s" has bookings or past runs, so it cannot be deleted.', old.name),
      'Set active = false. That hides it, cancels its future trips and tells the riders.');
  end if;
  return old;
end $$;

create trigger protect_history before delete on route
  for each row execute function app.protect_route();

create function app.protect_schedule() returns trigger
language plpgsql as $$
begin
  if app.has_history(array[old.id]) then
    perform app.refuse('invalid_edit',
      format('The %s departure has bookings or past runs, so it cannot be deleted.',
        to_char(old.depart_time, 'HH24:MI')),
      'Set active = false. That ends it, cancels its future trips and tells the riders.');
  end if;
  return old;
end $$;

create trigger protect_history before delete on schedule
  for each row execute function app.protect_schedule();

create function app.protect_stop() returns trigger
language plpgsql as $$
begin
  if exists (
    select from schedule
    join run on run.schedule_id = schedule.id
    join booking on booking.run_id = run.id
    where schedule.route_id = old.route_id and old.id in (pickup_stop_id, dropoff_stop_id)
  ) then
    perform app.refuse('invalid_edit',
      format('Stop "%s" has bookings, so it cannot be deleted.', old.name),
      'To stop new bookings there, set pickup_allowed and dropoff_allowed to false.');
  end if;
  return old;
end $$;

create trigger protect_history before delete on stop
  for each row execute function app.protect_stop();
