-- False from an edit of the rate or distance until the refresh_prices job has repriced the row.
create function app.is_price_current(pickup_id uuid, dropoff_id uuid, priced_km numeric, priced_rate int)
returns boolean
language sql stable
return exists (
  select from app.fare_basis
  where (pickup_stop_id, dropoff_stop_id, km, rate_cents_per_km) = (pickup_id, dropoff_id, priced_km, priced_rate)
);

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
    select * from waitlist_entry where run_id = target_run_id and not is_served
    order by sequence_number for update
  loop
    exit when (select seats_taken >= vehicle_capacity from run where id = target_run_id);
    continue when not app.is_waitlist_open(entry) or app.get_booking_block(entry.rider_id) is not null;
    -- Nobody overtakes an entry that is about to be repriced.
    exit when not app.is_price_current(
      entry.pickup_stop_id, entry.dropoff_stop_id, entry.km, entry.rate_cents_per_km);
    continue when entry.price_cents > entry.accepted_price_cents;

    reservation_id := gen_random_uuid();
    begin
      perform app.reserve_seats(reservation_id, 'waitlist',
        (entry.rider_id, entry.pickup_stop_id, entry.dropoff_stop_id, entry.km, entry.price_cents),
        array[target_run_id]);
    exception when sqlstate 'SH001' then
      -- This rider has a request of their own pending. The seat goes to the next.
      continue;
    end;
    -- The caller may have made constraints immediate, and the seat is not confirmed yet.
    set constraints announce_seats deferred;
    update waitlist_entry set is_served = true where id = entry.id;
    perform app.settle_reservations(array[reservation_id]);
  end loop;
end $$;

create function app.announce_waitlist_seats() returns trigger
language plpgsql as $$
begin
  perform app.send_notice(rider_id, 'waitlist_seat', 'You have a seat',
    format('A seat came free on %s and it is yours. If you no longer need it, you can still cancel for free.',
      app.format_dates(array_agg(run.date))),
    app.get_trips_link(array_agg(booking.id)))
  from waitlist_entry
  join booking using (run_id, rider_id)
  join run on run.id = run_id
  where rider_id = new.rider_id and is_served and booking.status = 'confirmed'
  group by rider_id;

  delete from waitlist_entry where rider_id = new.rider_id and is_served;
  return null;
end $$;

-- At commit, so that seats freed on several dates at once make one notice.
create constraint trigger announce_seats after update of is_served on waitlist_entry
  deferrable initially deferred
  for each row execute function app.announce_waitlist_seats();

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
    and (rider_id, run_id) in (select rider_id, run_id from new_rows where status = 'confirmed')
    and not is_served;
  return null;
end $$;

create trigger end_waits_on_update after update on booking
  referencing new table as new_rows
  for each statement execute function app.end_fulfilled_waits();
create trigger end_waits_on_insert after insert on booking
  referencing new table as new_rows
  for each statement execute function app.end_fulfilled_waits();

create function app.end_withdrawn_wait() returns trigger
language plpgsql as $$
begin
  delete from waitlist_entry where (rider_id, run_id) = (new.rider_id, new.run_id);
  return null;
end $$;

-- A waiting rider can reserve the run again, and cancel that request before it is settled.
create trigger end_withdrawn_wait after update of status on booking
  for each row when (old.status = 'requested' and new.cancel_reason = 'rider')
  execute function app.end_withdrawn_wait();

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

-- Above `accepted_price` the entry starts paused. Joining again keeps the position.
create function app.join_waitlist(
  booking_id uuid, owner_id uuid, current_km numeric, current_rate int, current_price int, accepted_price int
) returns void
language plpgsql as $$
declare
  refused booking := app.get_own_booking(booking_id, owner_id);
  entry waitlist_entry;
begin
  perform app.require_booking_allowed(owner_id);
  if (refused.cancel_reason in ('run_full', 'smaller_van')) is not true then
    perform app.refuse('waitlist_closed', 'The waitlist is only for trips that were full.');
  end if;

  perform from run where id = refused.run_id for no key update;
  if exists (
    select from booking
    where run_id = refused.run_id and rider_id = owner_id and status <> 'cancelled'
  ) then
    return;
  end if;

  insert into waitlist_entry (
    run_id, rider_id, pickup_stop_id, dropoff_stop_id,
    km, rate_cents_per_km, price_cents, accepted_price_cents
  )
  values (
    refused.run_id, owner_id, refused.pickup_stop_id, refused.dropoff_stop_id,
    current_km, current_rate, current_price, accepted_price
  )
  on conflict (rider_id, run_id) do update set
    pickup_stop_id = excluded.pickup_stop_id,
    dropoff_stop_id = excluded.dropoff_stop_id,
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

create function app.announce_waitlist_pauses() returns trigger
language plpgsql as $$
declare
  paused_ids uuid[] := array(
    select id from new_rows where price_cents > accepted_price_cents
    except
    select id from old_rows where price_cents > accepted_price_cents
  );
begin
  perform app.send_edit_notice(rider_id, 'price_rise', 'Your waitlist place is paused',
    format('The price for %s has gone up. Accept it, and you keep your place on the waitlist.',
      app.format_dates(array_agg(run.date))),
    '/trips')
  from waitlist_entry
  join run on run.id = waitlist_entry.run_id
  where waitlist_entry.id = any (paused_ids) and app.is_waitlist_open(waitlist_entry)
  group by rider_id;
  return null;
end $$;

create trigger announce_pauses after update on waitlist_entry
  referencing old table as old_rows new table as new_rows
  for each statement execute function app.announce_waitlist_pauses();
