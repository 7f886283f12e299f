-- Completes a booking inserted in the console. app.reserve_seats supplies these columns itself.
create function app.complete_console_booking() returns trigger
language plpgsql as $$
begin
  perform from run where id = new.run_id and app.is_open_for_booking(run) for no key update;
  if not found then
    perform app.refuse('invalid_edit', 'That run does not exist, has left or is cancelled.',
      'Choose a scheduled run that leaves in the future.');
  end if;
  if not exists (select from profile where id = new.rider_id and role = 'rider') then
    perform app.refuse('invalid_edit', 'A booking needs a rider.',
      'Set rider_id to the id of a profile whose role is rider.');
  end if;
  if new.status not in ('requested', 'confirmed') then
    perform app.refuse('invalid_edit', format('A new booking cannot be %s.', new.status),
      'Leave status out, or set it to confirmed.');
  end if;
  if exists (
    select from booking where run_id = new.run_id and rider_id = new.rider_id and status <> 'cancelled'
  ) then
    perform app.refuse('invalid_edit', 'This rider already has a booking on that run.',
      'A rider holds one seat on a run. Cancel the other booking first.');
  end if;

  select pickup_at, dropoff_at, pickup_name, dropoff_name, route_name
  into new.pickup_at, new.dropoff_at, new.pickup_name, new.dropoff_name, new.route_name
  from app.ticket_details
  where (run_id, pickup_stop_id, dropoff_stop_id) = (new.run_id, new.pickup_stop_id, new.dropoff_stop_id)
    and is_bookable;
  if not found then
    perform app.refuse('invalid_edit', 'Those stops are not a pickup and a later drop-off of this run''s route.',
      'Choose two stops of the route; the pickup has the lower seq.');
  end if;

  new.currency := (select currency from setting);
  if new.status = 'requested' then
    insert into reservation (rider_id, source) values (new.rider_id, 'console')
    returning id into new.reservation_id;
  end if;
  return new;
end $$;

create trigger complete_insert before insert on booking
  for each row when (new.reservation_id is null) execute function app.complete_console_booking();

create trigger refuse_delete before delete on booking
  for each row execute function app.refuse_edit('A booking cannot be deleted.',
    'Set status = ''cancelled''. That frees the seat and tells the rider.');

create trigger refuse_price_change before update on booking
  for each row
  when ((old.km, old.price_cents, old.currency) is distinct from (new.km, new.price_cents, new.currency))
  execute function app.refuse_edit('A booking''s price is fixed when it is made.',
    'After the trip, use ops.write_off_charge or ops.record_refund.');

create function app.refuse_ticket_change() returns trigger
language plpgsql as $$
declare
  editable_columns text[] := '{status,cancelled_at,cancel_reason,is_not_coming}';
begin
  if to_jsonb(old) - editable_columns <> to_jsonb(new) - editable_columns then
    perform app.refuse('invalid_edit', 'A booking''s run, rider, stops and times cannot be edited.',
      'Cancel it and make a new one. Times and names follow the schedule and the stops.');
  end if;
  return new;
end $$;

create trigger refuse_ticket_change
  before update of
    id, run_id, rider_id, pickup_stop_id, dropoff_stop_id, created_at, reservation_id,
    pickup_at, dropoff_at, pickup_name, dropoff_name, route_name
  on booking
  for each row when (pg_trigger_depth() = 0) execute function app.refuse_ticket_change();

create function app.change_booking_status() returns trigger
language plpgsql as $$
declare
  run_status run_status := (select status from run where id = new.run_id for no key update);
  -- Each legal transition, and the run statuses in which it may happen.
  allowed_run_statuses run_status[] := case
    when old.status = 'requested' and new.status = 'cancelled'
      then '{scheduled,in_progress,finished,cancelled}'
    when old.status not in ('confirmed', 'boarded', 'no_show') then null
    when new.status = 'cancelled' then '{scheduled,in_progress,cancelled}'
    when old.status = 'confirmed' and new.status = 'no_show' then '{in_progress,finished}'
    when new.status in ('confirmed', 'boarded', 'no_show') then '{in_progress}'
    when old.status = 'boarded' and new.status = 'completed' then '{finished}'
  end;
  is_accepted_late_mark boolean := new.status = 'completed' and exists (
    select from late_mark where booking_id = new.id and status = 'boarded' and is_accepted
  );
begin
  if not is_accepted_late_mark and (run_status = any (allowed_run_statuses)) is not true then
    perform app.refuse('invalid_transition',
      format('A booking that is %s cannot become %s while its run is %s.', old.status, new.status, run_status),
      'Drivers mark riders during a run, and finishing it completes them. '
      'A booking can be cancelled until then, and a cancelled one stays cancelled.');
  end if;

  if new.status = 'cancelled' then
    new.cancelled_at := get_current_time();
    new.cancel_reason := coalesce(new.cancel_reason, 'operator');
  else
    new.cancelled_at := null;
    new.cancel_reason := null;
  end if;
  return new;
end $$;

-- Confirmation is the most frequent change, and only the run's capacity constrains it.
create trigger change_status before update on booking
  for each row
  when (old.status <> new.status and not (old.status = 'requested' and new.status = 'confirmed'))
  execute function app.change_booking_status();
