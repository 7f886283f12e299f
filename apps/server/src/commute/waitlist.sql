-- A seat is given only while its rider could still cancel it for free.
create function app.is_waitlist_open(entry waitlist_entry) returns boolean
language sql stable
return exists (
  select from app.ticket_details
  where (run_id, pickup_stop_id, dropoff_stop_id)
      = ((entry).run_id, (entry).pickup_stop_id, (entry).dropoff_stop_id)
    and is_bookable
    and app.can_cancel_free(pickup_at)
);

-- Gives a run's free seats to those who have waited longest. Paused riders keep their position.
create function app.serve_waitlist(target_run_id uuid) returns void
language plpgsql as $$
declare
  entry waitlist_entry;
  reservation_id uuid;
begin
  perform from run where id = target_run_id for no key update;

  for entry in
    select waitlist_entry.*
    from waitlist_entry
    -- An entry whose price is out of date waits for the refresh_prices job.
    join app.fare_basis using (pickup_stop_id, dropoff_stop_id, km, rate_cents_per_km)
    where run_id = target_run_id and price_cents <= accepted_price_cents
    order by sequence_number
    for update of waitlist_entry
  loop
    exit when (select seats_taken >= vehicle_capacity from run where id = target_run_id);
    continue when not app.is_waitlist_open(entry);
    reservation_id := gen_random_uuid();
    begin
      perform app.reserve_seats(reservation_id, 'waitlist',
        (entry.rider_id, entry.pickup_stop_id, entry.dropoff_stop_id, entry.km, entry.price_cents),
        array[target_run_id]);
    exception when sqlstate 'SH001' then
      -- This rider is blocked, or has a request of their own pending. The seat goes to the next.
      continue;
    end;
    perform app.settle_reservations(array[reservation_id]);
  end loop;
end $$;

create function app.offer_freed_seats() returns trigger
language plpgsql as $$
begin
  if exists (select from waitlist_entry where run_id = new.id) then
    perform app.serve_waitlist(new.id);
  end if;
  return null;
end $$;

-- At commit: the run is still locked, so no new reservation can see the seat before the waitlist.
create constraint trigger offer_freed_seats after update on run
  deferrable initially deferred
  for each row
  when (new.vehicle_capacity - new.seats_taken > old.vehicle_capacity - old.seats_taken)
  execute function app.offer_freed_seats();

-- However a rider got the seat, they stop waiting, so cancelling it never books it again.
create function app.end_fulfilled_waits() returns trigger
language plpgsql as $$
begin
  delete from waitlist_entry
  where rider_id = any (array(select distinct rider_id from new_rows where status = 'confirmed'))
    and (rider_id, run_id) in (select rider_id, run_id from new_rows where status = 'confirmed');
  return null;
end $$;

create trigger end_waits_on_update after update on booking
  referencing new table as new_rows
  for each statement execute function app.end_fulfilled_waits();
create trigger end_waits_on_insert after insert on booking
  referencing new table as new_rows
  for each statement execute function app.end_fulfilled_waits();

create function app.publish_waitlist_positions() returns trigger
language plpgsql as $$
begin
  perform app.publish_user_change(rider_id, 'bookings')
  from waitlist_entry
  where run_id = old.run_id and sequence_number > old.sequence_number;
  return null;
end $$;

create trigger publish_positions after delete on waitlist_entry
  for each row execute function app.publish_waitlist_positions();

-- Joining again keeps the position and accepts the current price.
create function app.join_waitlist(booking_id uuid, request app.seat_request, rate int) returns void
language plpgsql as $$
declare
  refused booking := app.get_own_booking(booking_id, request.rider_id);
  entry waitlist_entry;
begin
  perform app.require_booking_allowed(request.rider_id);
  if (refused.cancel_reason in ('run_full', 'smaller_van')) is not true then
    perform app.refuse('waitlist_closed', 'The waitlist is only for trips that were full.');
  end if;

  perform from run where id = refused.run_id for no key update;
  if exists (
    select from booking
    where run_id = refused.run_id and rider_id = request.rider_id and status <> 'cancelled'
  ) then
    return;
  end if;

  insert into waitlist_entry (
    run_id, rider_id, pickup_stop_id, dropoff_stop_id, km, price_cents,
    rate_cents_per_km, accepted_price_cents
  )
  select refused.run_id, request.*, rate, request.price_cents
  on conflict (rider_id, run_id) do update set
    km = excluded.km,
    price_cents = excluded.price_cents,
    rate_cents_per_km = excluded.rate_cents_per_km,
    accepted_price_cents = excluded.accepted_price_cents
  returning * into entry;

  if not app.is_waitlist_open(entry) then
    perform app.refuse('waitlist_closed', 'The waitlist for this van has closed.');
  end if;
  perform app.serve_waitlist(refused.run_id);
end $$;

create function app.follow_waitlist_prices(repriced_entry_ids uuid[]) returns void
language plpgsql as $$
begin
  perform app.send_notice(rider_id, 'price_rise', 'Your waitlist place is paused',
    format('The price for %s has gone up. Accept it, and you keep your place in the queue.',
      app.format_dates(array_agg(run.date))),
    '/trips')
  from waitlist_entry
  join run on run.id = waitlist_entry.run_id
  where waitlist_entry.id = any (repriced_entry_ids)
    and price_cents > accepted_price_cents
    and app.is_waitlist_open(waitlist_entry)
  group by rider_id;

  perform app.serve_waitlist(run_id)
  from (select distinct run_id from waitlist_entry where id = any (repriced_entry_ids) order by run_id) runs;
end $$;
