-- What today's timetable would print on a ticket, for any run and two stops of its route.
create view app.ticket_details as
select
  run.id as run_id,
  pickup.id as pickup_stop_id,
  dropoff.id as dropoff_stop_id,
  app.get_stop_time(run.departs_at, pickup.offset_min) as pickup_at,
  app.get_stop_time(run.departs_at, dropoff.offset_min) as dropoff_at,
  pickup.name as pickup_name,
  dropoff.name as dropoff_name,
  route.name as route_name,
  pickup.seq < dropoff.seq as is_in_order,
  app.is_valid_stop_pair(pickup, dropoff) and app.is_open_for_booking(run) as is_bookable
from run
join route on route.id = run.route_id
join stop pickup on pickup.route_id = run.route_id
join stop dropoff on dropoff.route_id = run.route_id;

-- Brings the tickets of a route's future runs up to date, and tells each affected rider once.
create function app.refresh_tickets(edited_route_id uuid, moved_stop_ids uuid[]) returns void
language plpgsql as $$
declare
  run_ids uuid[] := array(
    select id from run
    where schedule_id = any (array(select id from schedule where route_id = edited_route_id))
      and app.is_open_for_booking(run)
    order by id for update
  );
  booking_ids uuid[] := array(
    select id from booking where run_id = any (run_ids)
  );
begin
  if cardinality(booking_ids) = 0 then
    return;
  end if;

  perform app.refuse('invalid_edit',
    format('A rider is booked from "%s" to "%s", so those stops must stay in that order.',
      details.pickup_name, details.dropoff_name),
    'Cancel those bookings first, or open a new route with the new order.')
  from booking
  join app.ticket_details details using (run_id, pickup_stop_id, dropoff_stop_id)
  where booking.id = any (booking_ids) and booking.status <> 'cancelled' and not is_in_order;

  perform app.send_edit_notice(rider_id, 'trip_changed', 'Your trip has changed',
    concat_ws(' ',
      app.format_dates(array_agg(run.date)) || ':',
      (array_agg(
        format('pickup at %s from %s, drop-off at %s at %s.',
          app.format_time(details.pickup_at, run.time_zone), details.pickup_name,
          app.format_time(details.dropoff_at, run.time_zone), details.dropoff_name)
        order by details.pickup_at))[1],
      case when count(distinct run.schedule_id) > 1 then 'See My Trips for your other departures.' end,
      case when bool_or(array[pickup_stop_id, dropoff_stop_id] && moved_stop_ids)
        then 'Your stop has moved, so check the map.' end,
      'Your price stays the same.'),
    app.get_trips_link(array_agg(booking.id)))
  from booking
  join app.ticket_details details using (run_id, pickup_stop_id, dropoff_stop_id)
  join run on run.id = run_id
  where booking.id = any (booking_ids)
    and booking.status <> 'cancelled'
    and (
      array[pickup_stop_id, dropoff_stop_id] && moved_stop_ids
      or (booking.pickup_at, booking.dropoff_at, booking.pickup_name, booking.dropoff_name)
        <> (details.pickup_at, details.dropoff_at, details.pickup_name, details.dropoff_name)
    )
  group by rider_id;

  update booking
  set (pickup_at, dropoff_at, pickup_name, dropoff_name, route_name) =
    (details.pickup_at, details.dropoff_at, details.pickup_name, details.dropoff_name, details.route_name)
  from app.ticket_details details
  where booking.id = any (booking_ids)
    and (details.run_id, details.pickup_stop_id, details.dropoff_stop_id)
      = (booking.run_id, booking.pickup_stop_id, booking.dropoff_stop_id)
    and (booking.pickup_at, booking.dropoff_at, booking.pickup_name, booking.dropoff_name, booking.route_name)
      <> (details.pickup_at, details.dropoff_at, details.pickup_name, details.dropoff_name, details.route_name);
end $$;
