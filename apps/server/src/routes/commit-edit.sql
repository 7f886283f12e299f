-- Edits to a route, its stops and its schedules are collected in route_edit and handled once, at
-- commit. Several statements can therefore renumber stops, and riders still get one notice.

-- Trigger argument: the column that holds the route's id.
create function app.record_route_edit() returns trigger
language plpgsql as $$
begin
  insert into route_edit (route_id)
  values ((to_jsonb(coalesce(new, old)) ->> tg_argv[0])::uuid)
  on conflict do nothing;
  return null;
end $$;

create trigger record_edit after insert or update or delete on route
  for each row execute function app.record_route_edit('id');
create trigger record_edit after insert or update or delete on stop
  for each row execute function app.record_route_edit('route_id');
create trigger record_edit after insert or update or delete on schedule
  for each row execute function app.record_route_edit('route_id');

create function app.record_stop_move() returns trigger
language plpgsql as $$
begin
  update route_edit set moved_stop_ids = moved_stop_ids || new.id where route_id = new.route_id;
  return null;
end $$;

-- Triggers fire in name order, so this one follows record_edit.
create trigger record_move after update on stop
  for each row when ((old.lat, old.lng) <> (new.lat, new.lng))
  execute function app.record_stop_move();

create function app.validate_stop_order(edited_route_id uuid) returns void
language plpgsql as $$
declare
  problem text;
begin
  select description into problem
  from (
    select case
      when seq = lag(seq) over route_order then
        format('"%s" and "%s" both have seq %s.', lag(name) over route_order, name, seq)
      when km_from_start < lag(km_from_start) over route_order then
        format('"%s" comes after "%s" but has fewer kilometres (%s, against %s).',
          name, lag(name) over route_order, km_from_start, lag(km_from_start) over route_order)
      when offset_min < lag(offset_min) over route_order then
        format('"%s" comes after "%s" but has fewer minutes (%s, against %s).',
          name, lag(name) over route_order, offset_min, lag(offset_min) over route_order)
    end as description
    from stop
    where route_id = edited_route_id
    window route_order as (order by seq)
  ) checked
  where description is not null;

  if found then
    perform app.refuse('invalid_edit', problem,
      'seq, km_from_start and offset_min must all rise along the route. To change several stops, '
      'use one statement, or put the statements between BEGIN and COMMIT.');
  end if;
end $$;

create function app.announce_route_edit_to_drivers(edit route_edit) returns void
language plpgsql as $$
declare
  -- Not "driver_id is not null": with stale statistics, that scans the runs of every driver.
  driver_ids uuid[] := array_remove(array(
    select distinct driver_id from run
    where schedule_id = any (array(select id from schedule where route_id = edit.route_id))
      and status not in ('finished', 'cancelled')
  ), null);
begin
  perform app.publish_user_change(unnest(driver_ids), 'runs');
  perform app.send_edit_notice(driver_id, 'stop_moved', 'A stop has moved',
    format('On %s, we moved %s.', route.name, string_agg(stop.name, ', ' order by seq)), '/driver')
  from unnest(driver_ids) driver_id
  join stop on stop.id = any (edit.moved_stop_ids)
  join route on route.id = stop.route_id
  group by driver_id, route.name;
end $$;

create function app.commit_route_edit() returns trigger
language plpgsql as $$
declare
  edit route_edit;
begin
  delete from route_edit where route_id = new.route_id returning * into edit;
  perform app.validate_stop_order(edit.route_id);
  perform app.refresh_tickets(edit.route_id, edit.moved_stop_ids);
  perform app.announce_route_edit_to_drivers(edit);
  perform app.open_served_requests(edit.route_id);
  perform app.publish_global_change('routes');
  return null;
end $$;

create constraint trigger commit_edit after insert on route_edit
  deferrable initially deferred
  for each row execute function app.commit_route_edit();

create function app.renew_places_version() returns trigger
language plpgsql as $$
begin
  update setting set places_version = md5(app.get_transaction_key())::uuid
  where places_version <> md5(app.get_transaction_key())::uuid;
  return null;
end $$;

create trigger renew_places after insert or update or delete on place
  for each statement execute function app.renew_places_version();
create trigger renew_places
  after insert or update of name, lat, lng, pickup_allowed, dropoff_allowed or delete on stop
  for each statement execute function app.renew_places_version();
create trigger renew_places after update of active on route
  for each statement execute function app.renew_places_version();
