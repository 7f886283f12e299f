-- Who asks for a seat, between which stops and at what price.
create type app.seat_request as (
  rider_id uuid, pickup_stop_id uuid, dropoff_stop_id uuid, km numeric, price_cents int
);

-- The error code that stops a rider from booking, or null.
create function app.get_booking_block(rider_id uuid) returns text
language plpgsql stable as $$
begin
  return case
    when not exists (select from payment_method where user_id = rider_id) then 'card_required'
    when exists (
      select from charge
      where charge.rider_id = get_booking_block.rider_id and settled_on is null and status = 'failed'
    ) then 'payment_failed'
  end;
end $$;

create function app.require_booking_allowed(rider_id uuid) returns void
language plpgsql as $$
begin
  case app.get_booking_block(rider_id)
    when 'card_required' then perform app.refuse('card_required', 'Add a card to reserve a seat.');
    when 'payment_failed' then perform app.refuse('payment_failed', 'Payment failed — update card');
    else return;
  end case;
end $$;

-- Each date of a range, with the reason why this rider cannot book it, or null.
create function app.list_booking_dates(schedule_id uuid, rider_id uuid, start_date date, end_date date)
returns table (date date, run_id uuid, seats_left int, skip_reason text)
language sql stable as $$
  select
    start_date + day_index, (run).id, coalesce((run).vehicle_capacity - (run).seats_taken, 0),
    case
      when (run).id is null and start_date + day_index > app.get_horizon_date(route.time_zone)
        then 'not_open_yet'
      when (run).id is null
        and extract(isodow from start_date + day_index)::int = any (schedule.weekdays)
        and (start_date + day_index + schedule.depart_time) at time zone route.time_zone <= get_current_time()
        then 'departed'
      when (run).id is null or (run).status = 'cancelled' then 'not_running'
      when not app.is_open_for_booking(run) then 'departed'
      when (
        select true from booking
        where booking.run_id = (run).id
          and booking.rider_id = list_booking_dates.rider_id
          and booking.status <> 'cancelled'
      ) then 'already_held'
    end
  from schedule
  join route on route.id = schedule.route_id
  cross join generate_series(0, end_date - start_date) day_index
  left join run on run.schedule_id = schedule.id and run.date = start_date + day_index
  where schedule.id = list_booking_dates.schedule_id
$$;

-- The one path to a new booking, for riders, standing reservations, waitlists and moves.
-- Returns false, and books nothing, if a reservation with this id exists.
create function app.reserve_seats(
  new_reservation_id uuid, source reservation_source, request app.seat_request, run_ids uuid[],
  skipped_dates jsonb default '[]'
) returns boolean
language plpgsql as $$
begin
  insert into reservation (id, rider_id, source, skipped_dates)
  values (new_reservation_id, request.rider_id, source, skipped_dates)
  on conflict do nothing;
  if not found then
    return false;
  end if;
  perform app.require_booking_allowed(request.rider_id);

  -- Waits for a timetable edit in flight, so that the next statement reads its result.
  perform from run where id = any (run_ids) order by id for key share;

  insert into booking (
    reservation_id, run_id, rider_id, pickup_stop_id, dropoff_stop_id, km, price_cents, currency,
    pickup_at, dropoff_at, pickup_name, dropoff_name, route_name
  )
  select
    new_reservation_id, run_id, request.rider_id, pickup_stop_id, dropoff_stop_id,
    request.km, request.price_cents, (select currency from setting),
    pickup_at, dropoff_at, pickup_name, dropoff_name, route_name
  from app.ticket_details
  where run_id = any (run_ids)
    and pickup_stop_id = request.pickup_stop_id
    and dropoff_stop_id = request.dropoff_stop_id
    and is_bookable
  order by run_id
  on conflict (run_id, rider_id, nullif(status = 'cancelled', true)) do nothing;

  if not found then
    perform app.refuse('no_dates', 'Nothing was booked: you already hold that seat, or the van is no longer available.');
  end if;
  return true;
end $$;

create function app.reserve_dates(
  new_reservation_id uuid, request app.seat_request,
  schedule_id uuid, weekdays int[], start_date date, end_date date, keep_seat boolean
) returns boolean
language plpgsql as $$
declare
  run_ids uuid[];
  skipped_dates jsonb;
  skip_reasons text[];
begin
  -- Materialized, or each use of skip_reason would look the rider's booking up again.
  with chosen_date as materialized (
    select * from app.list_booking_dates(schedule_id, request.rider_id, start_date, end_date)
    where extract(isodow from date)::int = any (weekdays)
  )
  select
    array_agg(run_id) filter (where skip_reason is null),
    jsonb_agg(jsonb_build_object('date', date, 'reason', skip_reason) order by date)
      filter (where skip_reason is not null),
    array_agg(skip_reason)
  into run_ids, skipped_dates, skip_reasons
  from chosen_date;

  -- A rider who already holds the dates can still ask to keep the seat beyond them.
  if run_ids is null and keep_seat and 'already_held' = any (skip_reasons) then
    insert into reservation (id, rider_id, source, skipped_dates, settled_at)
    values (new_reservation_id, request.rider_id, 'rider', skipped_dates, get_current_time())
    on conflict do nothing;
    return found;
  end if;

  -- Another copy of this request may be what holds the dates.
  if run_ids is null and not exists (select from reservation where id = new_reservation_id) then
    perform app.refuse('no_dates', case
      when skip_reasons is null then 'None of the days you chose falls between those dates.'
      when 'already_held' = any (skip_reasons) then 'You already have a seat on every available date you chose.'
      when 'departed' = any (skip_reasons) then 'Today''s van has already left. Choose a later date.'
      when 'not_open_yet' = any (skip_reasons) then 'Those dates are not open for booking yet.'
      else 'This van does not run on the dates you chose.'
    end);
  end if;
  return app.reserve_seats(new_reservation_id, 'rider', request, run_ids, coalesce(skipped_dates, '[]'));
end $$;
