-- Triggers and not CHECK constraints, so that an operator gets a readable message and a hint.

create function app.require_time_zone(time_zone text) returns text
language plpgsql stable as $$
declare
  -- pg_timezone_names reads every zone file, so names already in use are tried first.
  canonical_name text := coalesce(
    (select setting.time_zone from setting where setting.time_zone = require_time_zone.time_zone),
    (select route.time_zone from route where route.time_zone = require_time_zone.time_zone limit 1),
    (select name from pg_timezone_names
     where lower(name) = lower(btrim(time_zone)) and (name ~ '^[A-Z].*/' or name = 'UTC'))
  );
begin
  if canonical_name is null then
    perform app.refuse('invalid_edit', format('"%s" is not a known time zone.', time_zone),
      'Use a region and city, such as America/Sao_Paulo.');
  end if;
  return canonical_name;
end $$;

create function app.require_text(value text, description text) returns text
language plpgsql as $$
begin
  if coalesce(char_length(btrim(value)), 0) not between 1 and 200 then
    perform app.refuse('invalid_edit', format('%s is empty or too long.', description),
      'Give it between 1 and 200 characters.');
  end if;
  return btrim(value);
end $$;

create function app.validate_coordinates() returns trigger
language plpgsql as $$
begin
  if (new.lat between -90 and 90 and new.lng between -180 and 180) is not true then
    perform app.refuse('invalid_edit',
      format('Latitude %s, longitude %s is not a point on the map.',
        coalesce(new.lat::text, '(empty)'), coalesce(new.lng::text, '(empty)')),
      'lat is between -90 and 90 and lng between -180 and 180, such as -30.0346 and -51.2177.');
  end if;
  return new;
end $$;

create trigger validate_coordinates before insert or update of lat, lng on stop
  for each row execute function app.validate_coordinates();
create trigger validate_coordinates before insert or update of lat, lng on place
  for each row execute function app.validate_coordinates();
create trigger validate_coordinates before insert or update of lat, lng on proposal_stop
  for each row execute function app.validate_coordinates();

create function app.validate_route() returns trigger
language plpgsql as $$
begin
  new.name := app.require_text(new.name, 'The route''s name');
  new.time_zone := app.require_time_zone(coalesce(new.time_zone, (select time_zone from setting)));
  if (new.rate_cents_per_km between 0 and 100000) is not true then
    perform app.refuse('invalid_edit', 'The rate must be between 0 and 100,000 cents per km.',
      'Give it in cents: 25 means 0.25 per km.');
  end if;
  if new.shape is distinct from old.shape and not (
    case when jsonb_typeof(new.shape) <> 'array' then false
    else jsonb_array_length(new.shape) >= 2
      and jsonb_array_length(new.shape) = jsonb_array_length(jsonb_path_query_array(
        new.shape, 'strict $[*] ? (@.lat.abs() <= 90 && @.lng.abs() <= 180).lat', silent => true))
    end
  ) then
    perform app.refuse('invalid_edit', 'The shape is not a list of two or more points.',
      'Write it like [{"lat": -30.03, "lng": -51.21}, {"lat": -30.04, "lng": -51.22}], or leave it empty.');
  end if;
  return new;
end $$;

create trigger validate before insert or update on route
  for each row execute function app.validate_route();

create function app.validate_stop() returns trigger
language plpgsql as $$
begin
  new.name := app.require_text(new.name, 'The stop''s name');
  if (new.km_from_start between 0 and 9999 and new.offset_min between 0 and 1439) is not true then
    perform app.refuse('invalid_edit', format('Stop "%s" needs its kilometres and minutes.', new.name),
      'km_from_start is 0 or more, and offset_min is between 0 and 1439. ops.open_route can work them out.');
  end if;
  if new.route_id <> old.route_id then
    perform app.refuse('invalid_edit', 'A stop cannot move to another route.',
      'Insert a new stop on that route.');
  end if;
  if new.km_from_start = old.km_from_start
    and app.get_distance_meters(point(old.lng, old.lat), point(new.lng, new.lat)) > 5000
  then
    perform app.refuse('invalid_edit',
      format('Stop "%s" would move more than 5 km, but its kilometres stay the same.', new.name),
      'Check the signs and order of lat and lng. If they are right, change km_from_start in the same statement.');
  end if;
  return new;
end $$;

create trigger validate_stop before insert or update on stop
  for each row execute function app.validate_stop();

create function app.validate_place() returns trigger
language plpgsql as $$
begin
  new.address := app.require_text(new.address, 'The address');
  return new;
end $$;

create trigger validate_place before insert or update on place
  for each row execute function app.validate_place();

-- For schedule and proposal.
create function app.validate_departure() returns trigger
language plpgsql as $$
begin
  if (new.weekdays <@ '{1,2,3,4,5,6,7}') is not true then
    perform app.refuse('invalid_edit', 'Weekdays are numbers from 1 (Monday) to 7 (Sunday).',
      'Monday to Friday is ''{1,2,3,4,5}''.');
  end if;
  if (new.depart_time < '24:00' and extract(second from new.depart_time) = 0) is not true then
    perform app.refuse('invalid_edit', 'A departure time is a whole minute from 00:00 to 23:59.',
      'Write it like ''07:45''.');
  end if;
  new.weekdays := array(select distinct unnest(new.weekdays) order by 1);
  return new;
end $$;

create trigger validate_departure before insert or update on schedule
  for each row execute function app.validate_departure();
create trigger validate_departure before insert or update on proposal
  for each row execute function app.validate_departure();

create trigger refuse_route_change before update on schedule
  for each row when (old.route_id <> new.route_id)
  execute function app.refuse_edit('A schedule cannot move to another route.',
    'Insert a new schedule on that route, and set active = false on this one.');

-- For schedule and run.
create function app.validate_driver_and_van() returns trigger
language plpgsql as $$
begin
  new.vehicle_plate := nullif(upper(btrim(new.vehicle_plate)), '');
  if (new.vehicle_capacity between 1 and 20) is not true then
    perform app.refuse('invalid_edit', 'A van has between 1 and 20 seats.',
      'For more riders, add another departure.');
  end if;
  if new.driver_id is not null
    and not exists (select from profile where id = new.driver_id and role = 'driver')
  then
    perform app.refuse('invalid_edit', 'That person is not a driver.',
      'Appoint them first: SELECT ops.appoint_driver(''name@example.com'');');
  end if;
  return new;
end $$;

create trigger validate_driver_and_van
  before insert or update of driver_id, vehicle_plate, vehicle_capacity on schedule
  for each row execute function app.validate_driver_and_van();
create trigger validate_driver_and_van
  before update of driver_id, vehicle_plate, vehicle_capacity on run
  for each row execute function app.validate_driver_and_van();

create function app.validate_setting() returns trigger
language plpgsql as $$
begin
  new.time_zone := app.require_time_zone(new.time_zone);
  new.operator_name := nullif(btrim(new.operator_name), '');
  new.operator_email := app.normalize_email(new.operator_email);
  new.operator_phone := nullif(btrim(new.operator_phone), '');
  if new.currency <> old.currency and exists (select from booking) then
    perform app.refuse('invalid_edit',
      format('The currency cannot change to %s: trips are already booked in %s.', new.currency, old.currency),
      format('Set CURRENCY=%s.', old.currency));
  end if;
  return new;
end $$;

create trigger validate before update of time_zone, currency, operator_name, operator_email, operator_phone
  on setting
  for each row execute function app.validate_setting();
create trigger refuse_deployment_change before update on setting
  for each row
  when ((old.time_zone, old.currency) is distinct from (new.time_zone, new.currency) and app.is_operator())
  execute function app.refuse_edit('The server sets the time zone and currency each time it starts.',
    'Change TIME_ZONE or CURRENCY in its settings. A route in another zone has its own time_zone.');
create trigger refuse_row_change before insert or delete on setting
  for each row execute function app.refuse_edit('The setting table always has exactly one row.',
    'Change it with UPDATE setting SET ...');
