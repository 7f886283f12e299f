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
          and booking.status in ('no_show', 'completed')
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

create function app.announce_pause(standing standing_reservation, reason pause_reason) returns void
language plpgsql as $$
begin
  update standing_reservation set announced_pause_reason = reason where id = standing.id;
  if reason is not null then
    perform app.send_notice(standing.rider_id, 'standing_paused', 'Keep my seat is paused',
      case reason
        when 'blocked' then 'A payment failed, so we are not booking new dates. We will carry on once it is paid.'
        when 'no_shows' then 'You missed three trips in a row, so we stopped booking new dates. Resume it when you are back.'
        when 'price_rise' then 'The price has gone up. Accept the new price and we will carry on. Booked trips keep their price.'
        when 'not_running' then 'That departure no longer serves your stops. Search for another van.'
      end,
      '/commute');
  end if;
end $$;

-- Books the dates of the next eight weeks that the rider has neither booked nor turned down.
create function app.renew_standing_reservation(standing_id uuid) returns void
language plpgsql as $$
declare
  standing standing_reservation;
  reason pause_reason;
  run_ids uuid[];
begin
  update standing_reservation set next_renewal_at = get_current_time() + interval '15 minutes'
  where id = standing_id
  returning * into standing;

  reason := app.get_pause_reason(standing);
  if reason is distinct from standing.announced_pause_reason then
    perform app.announce_pause(standing, reason);
  end if;
  -- A price that is out of date waits for the refresh_prices job.
  if reason is not null or not exists (
    select from app.fare_basis
    where (pickup_stop_id, dropoff_stop_id, km, rate_cents_per_km)
      = (standing.pickup_stop_id, standing.dropoff_stop_id, standing.km, standing.rate_cents_per_km)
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
        where rider_id = standing.rider_id and run.date between start_date and end_date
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

create function app.cancel_standing_trips(standing standing_reservation, weekdays int[]) returns void
language plpgsql as $$
begin
  perform app.cancel_bookings(array_agg(booking.id), 'standing_changed')
  from booking
  join run on run.id = booking.run_id
  where booking.rider_id = standing.rider_id
    and booking.pickup_at > get_current_time()
    and run.schedule_id = standing.schedule_id
    and run.date >= standing.starts_on
    and extract(isodow from run.date)::int = any (weekdays);
end $$;
