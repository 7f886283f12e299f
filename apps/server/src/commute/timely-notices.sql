create view app.imminent_run as
select * from run
where status in ('scheduled', 'in_progress') and departs_at <= get_current_time() + interval '90 minutes';

-- Confirmed trips near their pickup, with the van's expected arrival if a fresh fix gives one.
create view app.imminent_trip as
select
  booking.id,
  booking.run_id,
  booking.rider_id,
  booking.created_at,
  booking.pickup_at,
  booking.pickup_name,
  run.status as run_status,
  run.departs_at,
  run.time_zone,
  run.vehicle_plate,
  profile.reminders_enabled,
  case
    when (select live_tracking_enabled from setting)
      and last_fix_at >= get_current_time() - interval '2 minutes'
    then last_fix_at + (eta_seconds ->> booking.pickup_stop_id::text)::float8 * interval '1 second'
  end as expected_at,
  booking.pickup_at + delay_seconds * interval '1 second' as delayed_pickup_at
from app.imminent_run run
join booking on booking.run_id = run.id
join profile on profile.id = booking.rider_id
left join run_tracking on run_tracking.run_id = run.id
where booking.status = 'confirmed' and not booking.is_not_coming;

create function app.send_timely_notices(run_ids uuid[]) returns void
language plpgsql as $$
declare
  now timestamptz := get_current_time();
  trip app.imminent_trip;
  link text;
  reminder_at timestamptz;
  late_arrival_at timestamptz;
begin
  -- Two servers that insert the same notices at once could deadlock.
  perform pg_advisory_xact_lock(hashtext('send_timely_notices'));

  for trip in select * from app.imminent_trip where run_id = any (run_ids) loop
    link := app.get_trips_link(array[trip.id]);
    reminder_at := app.get_cancellation_deadline(trip.pickup_at) - interval '30 minutes';

    -- Someone who has only just booked needs no reminder.
    if trip.reminders_enabled and app.can_cancel_free(trip.pickup_at)
      and reminder_at between trip.created_at and now
    then
      perform app.send_notice(trip.rider_id, 'cancellation_reminder',
        format('Your van is at %s', app.format_time(trip.pickup_at, trip.time_zone)),
        format('Change of plans? Free cancellation closes at %s.',
          app.format_time(app.get_cancellation_deadline(trip.pickup_at), trip.time_zone)),
        link, once_per => trip.id::text);
    end if;

    -- A van that is early waits, so the notice never comes long before the timetabled pickup.
    if trip.reminders_enabled and trip.expected_at is not null
      and greatest(trip.expected_at, trip.pickup_at) <= now + interval '5 minutes'
    then
      perform app.send_notice(trip.rider_id, 'van_near', 'Your van is about 5 minutes away',
        concat(format('Head to %s.', trip.pickup_name), ' Look for ' || trip.vehicle_plate || '.'),
        link, once_per => trip.id::text);
    end if;

    -- After a standstill the formula's ETA alone would call a punctual van late.
    late_arrival_at := least(trip.expected_at, trip.delayed_pickup_at);
    if trip.expected_at is not null and late_arrival_at >= trip.pickup_at + interval '10 minutes' then
      perform app.send_notice(trip.rider_id, 'running_late', 'Your van is running late',
        format('We now expect it at %s at about %s. Your price stays the same.',
          trip.pickup_name, app.format_time(late_arrival_at, trip.time_zone)),
        link, once_per => trip.id::text);
    elsif trip.run_status = 'scheduled'
      and now between trip.departs_at + interval '10 minutes' and trip.pickup_at + interval '1 hour'
    then
      perform app.send_notice(trip.rider_id, 'running_late', 'Your van is running late',
        format('It was due to set off at %s, and we have not heard that it has.',
          app.format_time(trip.departs_at, trip.time_zone)),
        link, once_per => trip.id::text);
    end if;
  end loop;
end $$;

-- The seat stays held, and the rider can take it back until the driver marks them.
create function app.set_not_coming(booking_id uuid, owner_id uuid, is_absent boolean) returns void
language plpgsql as $$
declare
  own booking := app.get_own_booking(booking_id, owner_id);
begin
  if is_absent and app.is_cancellable_by_rider(own) then
    perform app.refuse('cancellation_open', 'You can still cancel this trip for free.');
  end if;
  update booking set is_not_coming = is_absent where id = own.id and status = 'confirmed';
  if not found then
    perform app.refuse('trip_not_confirmed', 'The driver is no longer waiting for you on this trip.');
  end if;

  perform app.publish_user_change(driver_id, 'runs') from run where id = own.run_id;
  -- Without the rider's name, which their account's deletion could not remove from this inbox.
  perform app.send_notice(driver_id, 'rider_not_coming', 'A rider is not coming',
    format('Check your list for %s at %s before you wait.',
      own.pickup_name, app.format_time(own.pickup_at, time_zone)),
    '/driver', once_per => own.id::text)
  from run where id = own.run_id and is_absent;
end $$;
