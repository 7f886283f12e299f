create function app.is_valid_stop_pair(pickup stop, dropoff stop) returns boolean
language sql immutable
return (pickup).route_id = (dropoff).route_id
  and (pickup).seq < (dropoff).seq
  and (pickup).pickup_allowed
  and (dropoff).dropoff_allowed;

-- For each active route, the valid pair of stops with the least walking. Points are (lng, lat).
create function app.find_journeys(
  origin point, destination point, max_dropoff_walk_meters float8 default 800
) returns table (
  route_id uuid, pickup stop, dropoff stop, pickup_walk_meters float8, dropoff_walk_meters float8
)
language sql stable as $$
  with near_origin as materialized (
    select stop, route_id, app.get_distance_meters(origin, point(lng, lat)) as walk_meters
    from stop
    where point(lng, lat) <@ app.get_search_box(origin, 800)
  ),
  near_destination as materialized (
    select stop, route_id, app.get_distance_meters(destination, point(lng, lat)) as walk_meters
    from stop
    where point(lng, lat) <@ app.get_search_box(destination, max_dropoff_walk_meters)
  )
  select distinct on (route.id)
    route.id, near_origin.stop, near_destination.stop,
    near_origin.walk_meters, near_destination.walk_meters
  from near_origin
  join near_destination using (route_id)
  join route on route.id = route_id
  where route.active
    and near_origin.walk_meters <= 800
    and near_destination.walk_meters <= max_dropoff_walk_meters
    and app.is_valid_stop_pair(near_origin.stop, near_destination.stop)
  order by
    route.id,
    near_origin.walk_meters + near_destination.walk_meters,
    (near_destination.stop).seq - (near_origin.stop).seq
$$;
