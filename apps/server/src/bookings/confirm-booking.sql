create function app.notify_reservation_outcome(
  rider_id uuid, sources reservation_source[], booking_ids uuid[], confirmed_dates date[], full_dates date[]
) returns void
language plpgsql as $$
declare
  link text := app.get_trips_link(booking_ids);
begin
  if full_dates is not null then
    perform app.send_notice(rider_id, 'run_full', 'Run full',
      concat(
        format('No seat on %s: run full. You can join the waitlist.', app.format_dates(full_dates)),
        ' ' || app.format_count(cardinality(confirmed_dates), 'other trip') || ' confirmed.'),
      link);
  -- Renewals and moves are confirmed silently, and the waitlist sends its own notice.
  elsif confirmed_dates is not null and sources && '{rider,console}' then
    perform app.send_notice(rider_id, 'confirmed',
      app.format_count(cardinality(confirmed_dates), 'trip') || ' confirmed',
      format('Your seat is booked for %s.', app.format_dates(confirmed_dates)), link);
  end if;
end $$;

-- Confirms or refuses each requested booking of these reservations.
create function app.settle_reservations(reservation_ids uuid[]) returns void
language plpgsql as $$
declare
  run_ids uuid[] := array(
    select distinct booking.run_id
    from reservation
    join booking on booking.rider_id = reservation.rider_id
      and booking.pickup_at > reservation.created_at
      and booking.reservation_id = reservation.id
    where reservation.id = any (reservation_ids)
  );
  outcome record;
begin
  -- Seats are counted in a later statement than the lock: this one's snapshot predates its wait.
  perform from run where id = any (run_ids) order by id for no key update;

  for outcome in
    -- Older requests of other reservations count as ahead, so jobs may run in any order.
    with queue as (
      select id, run_id, reservation_id,
        row_number() over (partition by run_id order by created_at, sequence_number) as position
      from booking
      where run_id = any (run_ids) and status = 'requested'
    ),
    decision as (
      select queue.id, run.date, source, case
        when run.status = 'cancelled' then 'run_cancelled'
        when run.status <> 'scheduled' then 'run_started'
        -- The waitlist has waited longer than any new request.
        when run.seats_taken + case when source = 'waitlist' then 1 else position end
          > run.vehicle_capacity then 'run_full'
      end::cancel_reason as refusal
      from queue
      join reservation on reservation.id = queue.reservation_id
      join run on run.id = queue.run_id
      where reservation.id = any (reservation_ids)
    ),
    settled as (
      update booking set
        status = case when refusal is null then 'confirmed' else 'cancelled' end::booking_status,
        cancel_reason = refusal
      from decision
      where booking.id = decision.id and booking.cancel_reason is null
      returning booking.id, booking.rider_id, decision.date, source, refusal
    )
    select
      rider_id,
      array_agg(source) as sources,
      array_agg(id) as booking_ids,
      array_agg(date) filter (where refusal is null) as confirmed_dates,
      array_agg(date) filter (where refusal = 'run_full') as full_dates
    from settled
    group by rider_id
  loop
    perform app.notify_reservation_outcome(
      outcome.rider_id, outcome.sources, outcome.booking_ids, outcome.confirmed_dates, outcome.full_dates);
  end loop;

  update reservation set settled_at = get_current_time() where id = any (reservation_ids);
end $$;

-- The confirm_booking job. Returns batch_size if more reservations may be waiting.
create function app.confirm_booking(batch_size int) returns int
language plpgsql as $$
declare
  reservation_ids uuid[];
  rider_ids uuid[];
begin
  select array_agg(id), array_agg(rider_id) into reservation_ids, rider_ids
  from (
    select id, rider_id from reservation where settled_at is null
    order by created_at limit batch_size
    for no key update skip locked
  ) oldest;
  if reservation_ids is null then
    return 0;
  end if;

  -- "Keep my seat" makes two reservations. Settling them together gives the rider one notice.
  perform app.settle_reservations(reservation_ids || array(
    select id from reservation
    where settled_at is null and rider_id = any (rider_ids) and id <> all (reservation_ids)
    for no key update skip locked
  ));
  return cardinality(reservation_ids);
end $$;
