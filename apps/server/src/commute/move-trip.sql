-- Other runs with a free seat on a booking's date that serve its stops, or stops within a walk.
create function app.find_alternatives(booking_id uuid)
returns table (
  run_id uuid, route_id uuid, pickup stop, dropoff stop, pickup_at timestamptz,
  pickup_time text, dropoff_time text, seats_left int, gap_seconds float8
)
language sql stable as $$
  select
    run.id, run.route_id, journey.pickup, journey.dropoff, stop_time.pickup_at,
    app.format_time(stop_time.pickup_at, run.time_zone),
    app.format_time(app.get_stop_time(run.departs_at, (journey.dropoff).offset_min), run.time_zone),
    run.vehicle_capacity - run.seats_taken,
    abs(extract(epoch from stop_time.pickup_at - booking.pickup_at))::float8
  from booking
  join run booked_run on booked_run.id = booking.run_id
  join stop origin on origin.id = booking.pickup_stop_id
  join stop destination on destination.id = booking.dropoff_stop_id
  cross join app.find_journeys(point(origin.lng, origin.lat), point(destination.lng, destination.lat)) journey
  join schedule on schedule.route_id = journey.route_id
  join run on run.schedule_id = schedule.id and run.date = booked_run.date
  cross join app.get_stop_time(run.departs_at, (journey.pickup).offset_min) as stop_time (pickup_at)
  where booking.id = booking_id
    and run.id <> booked_run.id
    and app.is_open_for_booking(run)
    and run.seats_taken < run.vehicle_capacity
    and not exists (
      select from booking held
      where held.run_id = run.id and held.rider_id = booking.rider_id and held.status <> 'cancelled'
    )
$$;

-- For example "Seats are free on Mon 11 Jan at 07:30, 08:30." Null if there are none.
create function app.describe_alternatives(booking_id uuid) returns text
language plpgsql stable as $$
begin
  return (
    select 'Seats are free on ' || app.format_date(min(run.date)) || ' at '
      || string_agg(pickup_time, ', ' order by pickup_at) || '.'
    from (select * from app.find_alternatives(booking_id) order by gap_seconds limit 3) nearest
    join run on run.id = nearest.run_id
  );
end $$;

-- One transaction: any refusal leaves the old seat as it was.
create function app.move_booking(
  booking_id uuid, new_reservation_id uuid, request app.seat_request, target_run_id uuid
) returns void
language plpgsql as $$
declare
  old_run_id uuid := (app.get_own_booking(booking_id, request.rider_id)).run_id;
begin
  perform from run where id in (old_run_id, target_run_id) order by id for no key update;
  if exists (select from reservation where id = new_reservation_id) then
    return;
  end if;
  -- Moving a full trip for which the waitlist has just found a seat would leave two seats.
  if (select is_replaced from app.trip where id = booking_id) then
    perform app.refuse('already_moved', 'This trip has already been moved or rebooked. See My Trips.');
  end if;
  if not exists (
    select from run target, run booked
    where target.id = target_run_id and booked.id = old_run_id
      and target.date = booked.date and target.id <> booked.id
  ) then
    perform app.refuse('not_found', 'Choose another departure on the same day.');
  end if;

  perform app.reserve_seats(new_reservation_id, 'move', request, array[target_run_id]);
  perform app.settle_reservations(array[new_reservation_id]);
  if not exists (
    select from booking
    where run_id = target_run_id and reservation_id = new_reservation_id and status = 'confirmed'
  ) then
    perform app.refuse('run_full', 'That van has just filled up. Nothing has changed.');
  end if;

  perform app.cancel_booking(booking_id, request.rider_id, 'moved');
  delete from waitlist_entry where run_id = old_run_id and rider_id = request.rider_id;
end $$;
