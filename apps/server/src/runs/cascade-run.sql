-- Completing a booking creates its charge.
create function app.finish_run() returns trigger
language plpgsql as $$
begin
  update booking
  set status = case status when 'boarded' then 'completed' else 'no_show' end::booking_status
  where run_id = new.id and status in ('boarded', 'confirmed');
  return null;
end $$;

create trigger finish_run after update on run
  for each row when (old.status <> new.status and new.status = 'finished')
  execute function app.finish_run();

create function app.notify_drivers(runs run[], kind text, title text) returns void
language plpgsql as $$
begin
  perform
    app.send_notice(driver_id, kind, title,
      format('%s on %s.',
        case when count(distinct schedule_id) = 1
          then 'The ' || min(app.format_time(departs_at, time_zone)) else 'Runs' end,
        app.format_dates(array_agg(date))),
      '/driver', once_per => app.get_transaction_key()),
    app.publish_user_change(driver_id, 'runs')
  from unnest(runs)
  -- The profile is gone when account deletion is what unassigned the driver.
  where exists (select from profile where profile.id = driver_id)
  group by driver_id;
end $$;

create function app.notify_van_change(run_ids uuid[]) returns void
language plpgsql as $$
begin
  perform app.send_notice(rider_id, 'van_changed', 'Your van has changed',
    format('Look for %s on %s.',
      string_agg(distinct run.vehicle_plate, ' or '), app.format_dates(array_agg(run.date))),
    app.get_trips_link(array_agg(booking.id)))
  from run
  join booking on booking.run_id = run.id
  where run.id = any (run_ids) and booking.status in ('requested', 'confirmed')
  group by rider_id;
end $$;

create type app.run_change as (before run, after run);

create function app.cascade_run_update() returns trigger
language plpgsql as $$
declare
  changes app.run_change[];
begin
  -- Most updates only count seats.
  if not exists (
    select id, status, driver_id, vehicle_plate, departs_at from new_rows
    except
    select id, status, driver_id, vehicle_plate, departs_at from old_rows
  ) then
    return null;
  end if;

  changes := array(select (old_rows::run, run)::app.run_change from old_rows join run using (id));

  update booking set status = 'cancelled', cancel_reason = 'run_cancelled'
  where status <> 'cancelled'
    and run_id = any (array(
      select (after).id from unnest(changes)
      where (after).status = 'cancelled' and (before).status <> 'cancelled'
    ));

  perform
    app.notify_drivers(
      array_agg(after) filter (where (after).status = 'cancelled' and (before).status <> 'cancelled'),
      'run_cancelled', 'Run cancelled'),
    app.notify_drivers(
      array_agg(after) filter (where (after).departs_at <> (before).departs_at),
      'run_retimed', 'New departure time'),
    app.notify_drivers(
      array_agg(after) filter (where (after).driver_id is distinct from (before).driver_id),
      'run_assigned', 'You are driving'),
    app.notify_drivers(
      array_agg(before) filter (where (after).driver_id is distinct from (before).driver_id),
      'run_unassigned', 'You are no longer driving'),
    app.notify_drivers(
      array_agg(after) filter (
        where (after).driver_id = (before).driver_id
          and (after).vehicle_plate is distinct from (before).vehicle_plate),
      'run_van_changed', 'Your van has changed'),
    app.notify_van_change(
      array_agg((after).id) filter (where (after).vehicle_plate <> coalesce((before).vehicle_plate, '')))
  from unnest(changes);

  perform app.publish_user_change(driver_id, 'runs') from new_rows group by driver_id;
  perform app.publish_user_change(rider_id, 'bookings')
  from booking
  where run_id = any (array(select id from new_rows))
  group by rider_id;
  return null;
end $$;

create trigger cascade_update after update on run
  referencing old table as old_rows new table as new_rows
  for each statement execute function app.cascade_run_update();

create function app.announce_deleted_runs() returns trigger
language plpgsql as $$
begin
  perform app.notify_drivers(
    array(select old_rows::run from old_rows where status = 'scheduled'),
    'run_cancelled', 'Run cancelled');
  return null;
end $$;

create trigger announce_delete after delete on run
  referencing old table as old_rows
  for each statement execute function app.announce_deleted_runs();

-- Drivers see only the runs of the day, so later ones need no refresh.
create trigger publish_insert after insert on run
  for each row
  when (new.driver_id is not null and new.departs_at < get_current_time() + interval '24 hours')
  execute function app.publish_row_change('runs', 'driver_id');
create trigger publish_seats after update on run
  for each row
  when (old.seats_taken <> new.seats_taken and new.departs_at < get_current_time() + interval '24 hours')
  execute function app.publish_row_change('runs', 'driver_id');
