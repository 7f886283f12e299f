create type app.driver_action as (
  id uuid, type text, occurred_at timestamptz, booking_id uuid, status booking_status
);

-- Keeps the driver's last word on a booking for the operator, unless it changes nothing.
create function app.keep_late_mark(marked booking, mark booking_status) returns text
language plpgsql as $$
begin
  delete from late_mark where booking_id = marked.id and is_accepted is null;
  if (mark = 'boarded') = (marked.status in ('boarded', 'completed')) then
    return 'applied';
  end if;
  insert into late_mark (booking_id, status) values (marked.id, mark)
  on conflict (booking_id) do update
  set status = excluded.status, received_at = excluded.received_at, is_accepted = null;
  return 'sent_to_operator';
end $$;

create function app.perform_driver_action(target run, sender_id uuid, action app.driver_action)
returns text
language plpgsql as $$
declare
  marked booking;
  -- An action may have waited in the phone's queue, but cannot be from the future.
  occurred_at timestamptz := least(
    get_current_time(),
    greatest(action.occurred_at, target.started_at, app.get_start_opening(target.departs_at))
  );
  is_current_driver boolean := target.driver_id is not distinct from sender_id;
begin
  if target.status = 'cancelled' and not target.is_closed_by_job then
    return 'run_cancelled';
  end if;

  if action.type = 'mark' then
    select * into marked from booking where id = action.booking_id and run_id = target.id;
    if not found or marked.status = 'requested' or marked.cancel_reason <> 'run_cancelled' then
      return 'booking_cancelled';
    elsif target.status = 'scheduled' and is_current_driver then
      return 'not_started';
    elsif target.status <> 'in_progress' or not is_current_driver then
      return app.keep_late_mark(marked, action.status);
    end if;
    update booking set status = action.status where id = marked.id;
    perform app.publish_user_change(sender_id, 'runs');
  elsif not is_current_driver then
    return 'driver_replaced';
  elsif target.status = 'cancelled' then
    return 'sent_to_operator';
  elsif action.type = 'start' and target.status = 'scheduled' then
    if get_current_time() < app.get_start_opening(target.departs_at) then
      return 'too_early';
    end if;
    update run set status = 'in_progress', started_at = occurred_at where id = target.id;
  elsif action.type = 'finish' and target.status = 'scheduled' then
    return 'not_started';
  elsif action.type = 'finish' and target.status = 'in_progress' then
    update run set status = 'finished', finished_at = occurred_at where id = target.id;
  end if;
  return 'applied';
end $$;

create function app.record_replaced_driver() returns trigger
language plpgsql as $$
begin
  -- The profile is gone when account deletion is what unassigned the driver.
  insert into replaced_driver (run_id, driver_id)
  select old.id, id from profile where id = old.driver_id
  on conflict do nothing;
  return null;
end $$;

create trigger record_replaced_driver after update of driver_id on run
  for each row
  when (old.driver_id is distinct from new.driver_id and app.get_start_opening(old.departs_at) <= get_current_time())
  execute function app.record_replaced_driver();

-- Applies a driver's queued actions in order. A repeated action gets its first outcome again.
create function app.apply_driver_actions(target_run_id uuid, sender_id uuid, actions jsonb)
returns table (action_id uuid, outcome text)
language plpgsql as $$
declare
  action app.driver_action;
begin
  -- A replaced driver may still deliver the marks that they made while driving.
  perform from run
  where id = target_run_id
    and (
      driver_id = sender_id
      or exists (select from replaced_driver where run_id = run.id and driver_id = sender_id)
    )
  for no key update;
  if not found then
    perform app.refuse('not_found', 'This run is not assigned to you.');
  end if;

  for action in select * from jsonb_populate_recordset(null::app.driver_action, actions) loop
    action_id := action.id;
    select run_action.outcome into outcome from run_action where run_id = target_run_id and id = action.id;
    if not found then
      outcome := app.perform_driver_action((select run from run where id = target_run_id), sender_id, action);
      insert into run_action (run_id, id, outcome)
      values (target_run_id, action.id, outcome);
    end if;
    return next;
  end loop;
end $$;
