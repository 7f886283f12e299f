-- The distance and rate that price a journey today. The server does the price arithmetic.
create view app.fare_basis as
select
  pickup.id as pickup_stop_id,
  dropoff.id as dropoff_stop_id,
  route.id as route_id,
  pickup.km_from_start as pickup_km,
  dropoff.km_from_start as dropoff_km,
  dropoff.km_from_start - pickup.km_from_start as km,
  route.rate_cents_per_km,
  route.time_zone,
  route.active and app.is_valid_stop_pair(pickup, dropoff) as is_bookable
from stop pickup
join stop dropoff on dropoff.route_id = pickup.route_id
join route on route.id = pickup.route_id;
