create function app.get_pause_reason(standing standing_reservation) returns pause_reason
language plpgsql stable as $$
begin
  return case
    when not exists (
      select from schedule
      join app.fare_basis using (route_id)
      where schedule.id = standing.schedule_id
        and (pickup_stop_id, dropoff_stop_id) = (standing.pickup_stop_id, standing.dropoff_stop_id)
        and schedule.active
        and is_bookable
    ) then 'not_running'
    -- This pause lasts until the rider resumes, even if they ride again.
    when standing.announced_pause_reason = 'no_shows' or (
      select count(*) filter (where status = 'no_show') = 3
      from (
        select booking.status
        from booking
        join run on run.id = booking.run_id
        where booking.rider_id = standing.rider_id
          and booking.pickup_at > standing.resumed_at
          -- On a run that a job closed, a no-show is a rider whom the driver never marked.
          and (booking.status = 'completed' or (booking.status = 'no_show' and not run.is_closed_by_job))
          and run.schedule_id = standing.schedule_id
          and run.status = 'finished'
        order by booking.pickup_at desc
        limit 3
      ) latest_trips
    ) then 'no_shows'
    when app.get_booking_block(standing.rider_id) is not null then 'blocked'
    when standing.price_cents > standing.accepted_price_cents then 'price_rise'
  end;
end $$;

-- A null `reason` announces the end of a pause.
create function app.notify_pause(recipient_id uuid, reason pause_reason) returns void
language plpgsql as $$
declare
  title constant text := 'Keep my seat is paused';
begin
  -- Renewals find the first two causes one standing reservation at a time, so the cause is the key.
  case reason
    when 'blocked' then
      perform app.send_notice(recipient_id, 'standing_paused', title,
        'A payment failed, so we are not booking new dates. We will carry on once it is paid.', '/commute',
        once_per => (select min(id::text) from charge where rider_id = recipient_id and status = 'failed'));
    when 'no_shows' then
      perform app.send_notice(recipient_id, 'standing_paused', title,
        'You missed three trips in a row, so we stopped booking new dates. Resume it when you are back.', '/commute',
        once_per => (
          select id::text from booking where rider_id = recipient_id and status = 'no_show'
          order by pickup_at desc limit 1
        ));
    when 'price_rise' then
      perform app.send_edit_notice(recipient_id, 'standing_paused', title,
        'The price has gone up, so we are not booking new dates until you accept it. Booked trips keep their price.',
        '/commute');
    when 'not_running' then
      perform app.send_edit_notice(recipient_id, 'standing_paused', title,
        'Your usual van no longer serves your stops, so we are not booking new dates.', '/commute');
    else
      perform app.send_edit_notice(recipient_id, 'standing_resumed', 'Keep my seat is on again',
        'We are booking your usual van again. If you no longer need it, end Keep my seat.', '/commute');
  end case;
end $$;

-- Tells each rider once of the pauses that began or ended among these standing reservations.
create function app.announce_pauses(standing_ids uuid[]) returns void
language plpgsql as $$
declare
  change record;
begin
  for change in
    with checked as materialized (
      select id, announced_pause_reason as old_reason, app.get_pause_reason(standing_reservation) as reason
      from standing_reservation where id = any (standing_ids)
    ),
    changed as (
      update standing_reservation set announced_pause_reason = reason
      from checked
      where standing_reservation.id = checked.id and reason is distinct from old_reason
      returning rider_id, old_reason, reason
    )
    -- A rider who pays what they owe was told that booking would carry on.
    select distinct rider_id, reason from changed where reason is not null or old_reason <> 'blocked'
  loop
    perform app.notify_pause(change.rider_id, change.reason);
  end loop;
end $$;

create function app.announce_route_pauses() returns trigger
language plpgsql as $$
begin
  -- Waiting for a renewal in flight could deadlock the console. The next renewal announces its row.
  perform app.announce_pauses(array(
    select id from standing_reservation
    where schedule_id = any (array(select id from schedule where route_id = new.route_id))
    for no key update skip locked
  ));
  return null;
end $$;

-- In the operator's transaction, so that cancelled trips and the pause share one notice.
create constraint trigger follow_pauses after insert on route_edit
  deferrable initially deferred
  for each row execute function app.announce_route_pauses();

-- The date on the ticket, which is a day after the run's for a pickup past midnight.
create function app.get_pickup_date(run run, pickup stop) returns date
language sql stable
return (app.get_stop_time((run).departs_at, (pickup).offset_min) at time zone (run).time_zone)::date;

-- Books the dates of the next eight weeks that the rider has neither booked nor turned down.
create function app.renew_standing_reservation(standing_id uuid) returns void
language plpgsql as $$
declare
  standing standing_reservation;
  run_ids uuid[];
begin
  perform from standing_reservation where id = standing_id for no key update;
  perform app.announce_pauses(array[standing_id]);
  update standing_reservation set next_renewal_at = get_current_time() + interval '15 minutes'
  where id = standing_id
  returning * into standing;

  if not found or standing.announced_pause_reason is not null or not app.is_price_current(
    standing.pickup_stop_id, standing.dropoff_stop_id, standing.km, standing.rate_cents_per_km
  ) then
    return;
  end if;

  run_ids := array(
    select run.id
    from run
    join stop pickup on pickup.id = standing.pickup_stop_id
    where run.schedule_id = standing.schedule_id
      and run.date >= standing.starts_on
      and run.date < app.get_local_date(run.time_zone) + 8 * 7
      and extract(isodow from run.date)::int = any (standing.weekdays)
      and app.is_open_for_booking(run)
      and app.can_cancel_free(app.get_stop_time(run.departs_at, pickup.offset_min))
      and not exists (
        select from booking
        where booking.run_id = run.id
          and booking.rider_id = standing.rider_id
          and booking.cancel_reason is distinct from 'standing_changed'
      )
      and not exists (
        select from away_period
        where rider_id = standing.rider_id and app.get_pickup_date(run, pickup) between start_date and end_date
      )
  );
  if cardinality(run_ids) > 0 then
    begin
      perform app.reserve_seats(gen_random_uuid(), 'standing',
        (standing.rider_id, standing.pickup_stop_id, standing.dropoff_stop_id, standing.km, standing.price_cents),
        run_ids);
    exception when sqlstate 'SH001' then
      -- A concurrent booking or failed charge got there first. The next renewal sees it.
      return;
    end;
  end if;
end $$;

-- Gives up the seats and the waitlist positions on these weekdays.
create function app.cancel_standing_trips(standing standing_reservation, weekdays int[]) returns void
language plpgsql as $$
declare
  run_ids uuid[] := array(
    select id from run
    where schedule_id = standing.schedule_id
      and status in ('scheduled', 'in_progress')
      and date >= standing.starts_on
      and extract(isodow from date)::int = any (weekdays)
  );
begin
  -- First, so that a seat which the waitlist is giving at this moment is cancelled too.
  delete from waitlist_entry where rider_id = standing.rider_id and run_id = any (run_ids);
  perform app.cancel_bookings(array_agg(id), 'standing_changed')
  from booking where rider_id = standing.rider_id and run_id = any (run_ids);
end $$;
