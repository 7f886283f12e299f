-- A booking as its rider sees it.
create view app.trip as
select
  booking.id,
  booking.rider_id,
  booking.reservation_id,
  booking.run_id,
  run.route_id,
  booking.route_name,
  booking.status,
  booking.cancel_reason,
  (booking.pickup_at at time zone run.time_zone)::date as date,
  booking.pickup_stop_id,
  booking.pickup_name,
  booking.pickup_at,
  app.format_time(booking.pickup_at, run.time_zone) as pickup_time,
  booking.dropoff_stop_id,
  booking.dropoff_name,
  booking.dropoff_at,
  app.format_time(booking.dropoff_at, run.time_zone) as dropoff_time,
  app.get_cancellation_deadline(booking.pickup_at) as cancellation_closes_at,
  app.format_time(app.get_cancellation_deadline(booking.pickup_at), run.time_zone)
    as cancellation_closes_time,
  booking.pickup_at - interval '30 minutes' as tracking_opens_at,
  booking.km,
  booking.price_cents,
  booking.currency,
  run.vehicle_plate,
  run.status as run_status,
  booking.is_not_coming,
  booking.pickup_at > get_current_time() - interval '48 hours' and (
    booking.status in ('requested', 'confirmed', 'boarded')
    or (booking.status = 'cancelled' and booking.pickup_at > get_current_time())
  ) as is_upcoming,
  -- A cancelled booking that another one replaced stays out of the rider's lists.
  booking.status = 'cancelled' and (
    booking.cancel_reason = 'moved'
    or booking.sequence_number < (
      select max(later.sequence_number) from booking later
      where later.run_id = booking.run_id and later.rider_id = booking.rider_id
    )
  ) as is_replaced,
  case when booking.status = 'cancelled' then (
    select json_build_object(
      'position', (
        select count(*) from waitlist_entry ahead
        join stop pickup on pickup.id = ahead.pickup_stop_id
        where ahead.run_id = entry.run_id
          and ahead.sequence_number <= entry.sequence_number
          and app.can_cancel_free(app.get_stop_time(run.departs_at, pickup.offset_min))
      ),
      'price_cents', entry.price_cents,
      'is_paused', entry.price_cents > entry.accepted_price_cents
    )
    from waitlist_entry entry
    where entry.run_id = booking.run_id
      and entry.rider_id = booking.rider_id
      -- Passing the outer run would build a copy of it for every trip in a list.
      and (select app.is_open_for_booking(awaited) from run awaited where awaited.id = entry.run_id)
      and app.can_cancel_free(booking.pickup_at)
  ) end as waitlist
from booking
join run on run.id = booking.run_id;
