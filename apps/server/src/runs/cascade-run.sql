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

create function app.cascade_run_update() returns trigger
language plpgsql as $$
declare
  changed_ids uuid[] := array(
    select id from (
      select id, status, driver_id, vehicle_plate, vehicle_capacity, departs_at from new_rows
      except
      select id, status, driver_id, vehicle_plate, vehicle_capacity, departs_at from old_rows
    ) changed
  );
begin
  -- Most updates only count seats.
  if cardinality(changed_ids) = 0 then
    return null;
  end if;

  update booking set status = 'cancelled', cancel_reason = 'run_cancelled'
  where status <> 'cancelled'
    and run_id = any (array(
      select id from new_rows where status = 'cancelled'
      except
      select id from old_rows where status = 'cancelled'
    ));

  perform app.record_run_edit(jsonb_agg(old_rows))
  from old_rows
  join run using (id)
  where old_rows.status in ('scheduled', 'in_progress')
    and num_nonnulls(old_rows.driver_id, run.driver_id, run.vehicle_plate) > 0;

  perform app.publish_user_change(driver_id, 'runs') from run where id = any (changed_ids) group by driver_id;
  perform app.publish_user_change(rider_id, 'bookings')
  from booking where run_id = any (changed_ids) group by rider_id;
  -- Route Detail shows the seats left on each date.
  if exists (
    select id, status = 'cancelled', vehicle_capacity from new_rows where departs_at > get_current_time()
    except
    select id, status = 'cancelled', vehicle_capacity from old_rows
  ) then
    perform app.publish_global_change('routes');
  end if;
  return null;
end $$;

create trigger cascade_update after update on run
  referencing old table as old_rows new table as new_rows
  for each statement execute function app.cascade_run_update();

create function app.record_deleted_runs() returns trigger
language plpgsql as $$
begin
  perform app.record_run_edit(jsonb_agg(old_rows))
  from old_rows where status = 'scheduled' and driver_id is not null;
  return null;
end $$;

create trigger record_delete after delete on run
  referencing old table as old_rows
  for each statement execute function app.record_deleted_runs();

-- To its driver, a new run is the same as one that had no driver before.
create function app.record_inserted_runs() returns trigger
language plpgsql as $$
begin
  perform app.record_run_edit(jsonb_agg(to_jsonb(new_rows) - 'driver_id'))
  from new_rows where driver_id is not null;
  return null;
end $$;

-- Only for a timetable edit: the job that extends the horizon every day tells nobody.
create trigger record_insert after insert on run
  referencing new table as new_rows
  for each statement when (not app.is_direct_edit()) execute function app.record_inserted_runs();

-- Drivers see only the runs of the day, so later ones need no refresh.
create trigger publish_insert after insert on run
  for each row
  when (new.driver_id is not null and new.departs_at < get_current_time() + interval '24 hours')
  execute function app.publish_row_change('runs', 'driver_id');
create trigger publish_seats after update on run
  for each row
  when (old.seats_taken <> new.seats_taken and new.departs_at < get_current_time() + interval '24 hours')
  execute function app.publish_row_change('runs', 'driver_id');
