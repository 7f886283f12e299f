-- Lookups by the names that an operator knows, so that nobody copies ids.

create function ops.find_route(route_name text) returns uuid
language plpgsql stable as $$
declare
  route_ids uuid[] := array(select id from route where lower(name) = lower(btrim(route_name)));
begin
  if cardinality(route_ids) <> 1 then
    perform app.refuse('invalid_edit',
      format('There are %s routes named "%s".', cardinality(route_ids), route_name),
      'SELECT * FROM ops.timetable; lists the routes, with their names and ids.');
  end if;
  return route_ids[1];
end $$;
comment on function ops.find_route is 'The id of the route with this name.';

create function ops.find_schedule(route_name text, departure time) returns uuid
language plpgsql stable as $$
declare
  schedule_ids uuid[] := array(
    select schedule.id from schedule
    join route on route.id = schedule.route_id
    where lower(name) = lower(btrim(route_name)) and depart_time = departure
  );
begin
  if cardinality(schedule_ids) <> 1 then
    perform app.refuse('invalid_edit',
      format('There are %s departures of "%s" at %s.',
        cardinality(schedule_ids), route_name, to_char(departure, 'HH24:MI')),
      'SELECT * FROM ops.timetable; lists the departures, with their ids.');
  end if;
  return schedule_ids[1];
end $$;
comment on function ops.find_schedule is 'The id of a route''s departure at this time.';

create function ops.find_run(route_name text, departure time, run_date date) returns uuid
language plpgsql stable as $$
declare
  found_schedule_id uuid := ops.find_schedule(route_name, departure);
  run_id uuid := (select id from run where schedule_id = found_schedule_id and date = run_date);
begin
  if run_id is null then
    perform app.refuse('invalid_edit', format('That departure has no run on %s.', app.format_date(run_date)),
      'Check its weekdays and the closed dates. Runs exist up to 12 weeks ahead.');
  end if;
  return run_id;
end $$;
comment on function ops.find_run is 'The id of a departure''s run on this date.';

create function ops.find_person(person_email text) returns uuid
language plpgsql stable as $$
declare
  person_id uuid := (select id from profile where email = lower(btrim(person_email)));
begin
  if person_id is null then
    perform app.refuse('invalid_edit', format('Nobody has the email address "%s".', person_email),
      'Check the spelling. To add a driver, use ops.appoint_driver.');
  end if;
  return person_id;
end $$;
comment on function ops.find_person is 'The id of the rider or driver with this email address.';

create function app.require_found(is_found boolean, noun text, source_view text) returns void
language plpgsql as $$
begin
  if not is_found then
    perform app.refuse('invalid_edit', format('There is no %s with that id.', noun),
      format('Look the id up in %s.', source_view));
  end if;
end $$;
