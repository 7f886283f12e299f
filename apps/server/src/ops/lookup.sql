-- Lookups by the names that an operator knows, so that nobody copies ids.

create function app.require_one_id(ids uuid[], description text, source_view text) returns uuid
language plpgsql as $$
begin
  if cardinality(ids) = 0 then
    perform app.refuse('invalid_edit', format('There is no %s.', description),
      format('SELECT * FROM %s; lists them.', source_view));
  elsif cardinality(ids) > 1 then
    perform app.refuse('invalid_edit', format('There is more than one %s.', description),
      format('Take the id of the right one from %s, and use it in place of this lookup.', source_view));
  end if;
  return ids[1];
end $$;

create function ops.find_route(route_name text) returns uuid
language sql stable
return app.require_one_id(
  array(
    select id from route where lower(name) = lower(btrim(route_name))
    order by active desc fetch first row with ties
  ),
  format('route named "%s"', route_name), 'ops.timetable');
comment on function ops.find_route is 'The id of the route with this name, preferring an active one.';

create function ops.find_stop(route_name text, stop_name text) returns uuid
language plpgsql stable as $$
declare
  found_route_id uuid := ops.find_route(route_name);
begin
  return app.require_one_id(
    array(select id from stop where route_id = found_route_id and lower(name) = lower(btrim(stop_name))),
    format('stop named "%s" on "%s"', stop_name, route_name), 'ops.stop_list');
end $$;
comment on function ops.find_stop is 'The id of a route''s stop with this name.';

create function ops.find_schedule(route_name text, departure time) returns uuid
language plpgsql stable as $$
declare
  found_route_id uuid := ops.find_route(route_name);
begin
  return app.require_one_id(
    array(
      select id from schedule where route_id = found_route_id and depart_time = departure
      order by active desc fetch first row with ties
    ),
    format('departure of "%s" at %s', route_name, to_char(departure, 'HH24:MI')), 'ops.timetable');
end $$;
comment on function ops.find_schedule is 'The id of a route''s departure at this time, preferring an active one.';

-- current_date follows the console's time zone, which need not be the service's.
create function ops.find_date(day_name text) returns date
language plpgsql stable as $$
declare
  today date := app.get_accounting_date();
  day_count int := case lower(btrim(day_name))
    when 'today' then 0
    when 'tomorrow' then 1
    else (
      select candidate from generate_series(1, 7) candidate
      where to_char((today + candidate)::timestamp, 'FMday') = lower(btrim(day_name))
    )
  end;
begin
  if day_count is null then
    perform app.refuse('invalid_edit', format('"%s" is not a day.', day_name),
      'Write today, tomorrow or a weekday, such as Monday.');
  end if;
  return today + day_count;
end $$;
comment on function ops.find_date is 'The date of today, tomorrow, or the first such weekday after today.';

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
