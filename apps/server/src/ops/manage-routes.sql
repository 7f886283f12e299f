-- How much longer a road is than the straight line, as the planner assumes by default.
create function app.get_road_factor() returns float8
language sql immutable
return 1.3;

-- Missing kilometres are straight lines between stops. Missing minutes follow the planner's rule:
-- the road distance at 25 km/h, plus one minute at each stop on the way.
create function app.insert_stops(new_route_id uuid, stops jsonb) returns void
language plpgsql as $$
declare
  given record;
  previous_point point;
  leg_km float8;
  km float8 := 0;
  minutes float8 := 0;
begin
  for given in
    select *,
      min(km_from_start) over remaining_stops as next_given_km,
      min(offset_min) over remaining_stops as next_given_minutes
    from rows from (
      jsonb_to_recordset(stops) as (name text, lat float8, lng float8, km_from_start numeric, offset_min numeric)
    ) with ordinality
    window remaining_stops as (order by ordinality desc)
    order by ordinality
  loop
    leg_km := coalesce(
      (given.km_from_start - km) / app.get_road_factor(),
      app.get_distance_meters(coalesce(previous_point, point(given.lng, given.lat)), point(given.lng, given.lat)) / 1000);
    km := coalesce(given.km_from_start, least(km + leg_km, given.next_given_km));
    minutes := coalesce(given.offset_min, least(
      minutes + leg_km * app.get_road_factor() / 25 * 60 + (given.ordinality > 2)::int,
      given.next_given_minutes));
    previous_point := point(given.lng, given.lat);

    insert into stop (route_id, seq, name, lat, lng, km_from_start, offset_min)
    values (new_route_id, given.ordinality, given.name, given.lat, given.lng, least(km, 9999), round(minutes));
  end loop;
end $$;

create function ops.open_route(
  name text, rate_cents_per_km int, stops jsonb,
  depart_times time[] default '{}', weekdays int[] default '{1,2,3,4,5}', time_zone text default null,
  seats int default 20
) returns uuid
language plpgsql as $$
declare
  new_route_id uuid;
  format_hint constant text := 'Write them like [{"name": "Park Gate", "lat": -30.03, "lng": -51.21}, ...]. '
    'Each may also have km_from_start and offset_min.';
begin
  if jsonb_typeof(stops) is distinct from 'array' or jsonb_array_length(stops) not between 2 and 300 then
    perform app.refuse('invalid_edit', 'A route needs a list of 2 to 300 stops.', format_hint);
  end if;
  perform app.refuse('invalid_edit', format('Stop %s of the list is not understood: %s', ordinality, value), format_hint)
  from jsonb_array_elements(stops) with ordinality
  where case when jsonb_typeof(value) = 'object'
    then not value ?& '{name,lat,lng}' or value - '{name,lat,lng,km_from_start,offset_min}'::text[] <> '{}'
      or value - 'name' @? '$.* ? (@.type() != "number" && @.type() != "null")'
    else true end;

  insert into route (name, rate_cents_per_km, time_zone) values (name, rate_cents_per_km, time_zone)
  returning id into new_route_id;
  perform app.insert_stops(new_route_id, stops);
  insert into schedule (route_id, depart_time, weekdays, vehicle_capacity)
  select distinct new_route_id, unnest(depart_times), weekdays, seats;
  return new_route_id;
end $$;
comment on function ops.open_route is
  'Opens a route from a JSON list of stops, working out kilometres and minutes that are not given.';

create function ops.open_return_route(
  outbound_route_id uuid, depart_times time[] default '{}', name text default null
) returns uuid
language plpgsql as $$
declare
  outbound route;
  return_route_id uuid;
begin
  select * into outbound from route where id = outbound_route_id;
  perform app.require_found(found, 'route', 'ops.timetable');

  return_route_id := ops.open_route(
    name => coalesce(name, outbound.name || ' (return)'),
    rate_cents_per_km => outbound.rate_cents_per_km,
    time_zone => outbound.time_zone,
    depart_times => depart_times,
    weekdays => (
      select coalesce(array_agg(distinct weekday), '{1,2,3,4,5}')
      from schedule, unnest(weekdays) weekday
      where route_id = outbound.id and active
    ),
    seats => (select coalesce(min(vehicle_capacity), 20) from schedule where route_id = outbound.id and active),
    stops => to_jsonb(array(
      select jsonb_build_object(
        'name', stop.name, 'lat', lat, 'lng', lng,
        'km_from_start', max(km_from_start) over () - km_from_start,
        'offset_min', max(offset_min) over () - offset_min)
      from stop where route_id = outbound.id order by seq desc
    ))
  );

  -- Where riders only got on in the morning, they only get off in the evening.
  update stop set pickup_allowed = mirror.dropoff_allowed, dropoff_allowed = mirror.pickup_allowed
  from (
    select pickup_allowed, dropoff_allowed, row_number() over (order by seq desc) as seq
    from stop where route_id = outbound.id
  ) mirror
  where stop.route_id = return_route_id
    and stop.seq = mirror.seq
    and not (mirror.pickup_allowed and mirror.dropoff_allowed);

  update route
  set shape = (
    select jsonb_agg(value order by ordinality desc) from jsonb_array_elements(outbound.shape) with ordinality
  )
  where id = return_route_id and outbound.shape is not null;
  return return_route_id;
end $$;
comment on function ops.open_return_route is 'Opens a route''s stops in reverse, with its rate, weekdays and seats.';

create function app.require_date_range(first_date date, last_date date) returns void
language plpgsql as $$
begin
  if (last_date - first_date between 0 and 366) is not true then
    perform app.refuse('invalid_edit', 'The last date must be on or after the first, and within a year of it.',
      'Write dates like ''2027-12-24''.');
  end if;
  -- Yesterday may still be today on a route in another time zone.
  if last_date < app.get_accounting_date() - 1 then
    perform app.refuse('invalid_edit', format('%s has already passed.', last_date),
      'Check the year. Dates are written year, month, day.');
  end if;
end $$;

create function ops.close_dates(
  first_date date, last_date date default null, route_id uuid default null, reason text default null
) returns text
language plpgsql as $$
declare
  trip_count bigint;
begin
  last_date := coalesce(last_date, first_date);
  perform app.require_date_range(first_date, last_date);
  perform app.require_found(
    route_id is null or exists (select from route where id = route_id), 'route', 'ops.timetable');

  select coalesce(sum(seats_taken), 0) into trip_count
  from run
  where date between first_date and last_date
    and run.route_id = coalesce(close_dates.route_id, run.route_id)
    and app.is_open_for_booking(run);

  insert into closed_date (date, route_id, reason)
  select first_date + generate_series(0, last_date - first_date), route_id, reason
  on conflict do nothing;
  return format('Closed %s and cancelled %s.',
    app.format_count(last_date - first_date + 1, 'date'), app.format_count(trip_count, 'booking'));
end $$;
comment on function ops.close_dates is
  'Closes dates, for one route or all: existing runs are withdrawn, and none are created later.';
