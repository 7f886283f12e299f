create function app.limit_open_requests() returns trigger
language plpgsql as $$
begin
  -- The lock makes concurrent requests of one rider count one another.
  perform from profile where id = new.rider_id for no key update;
  if (select count(*) from route_request where rider_id = new.rider_id and status = 'open') > 5 then
    perform app.refuse('too_many_requests',
      'You already have 5 open requests. Withdraw one to ask for another.',
      'A rider can have five open requests. Decline one of theirs first.');
  end if;
  return null;
end $$;

create trigger limit_inserted after insert on route_request
  for each row when (new.status = 'open') execute function app.limit_open_requests();
-- A request that an abandoned proposal hands back is never refused.
create trigger limit_reopened after update on route_request
  for each row when (
    new.status = 'open' and old.status <> 'open' and (old.status <> 'planned' or old.proposal_id is null)
  )
  execute function app.limit_open_requests();

-- Departures that a rider could use for a request, with a link to each one's Route Detail.
-- is_exact means that the departure meets the planner's default walks and arrival window on every day asked for.
create function app.find_request_departures(request route_request)
returns table (route_id uuid, is_exact boolean, gap_minutes float8, link text)
language sql stable as $$
  select
    journey.route_id,
    walk_limit = 300 and schedule.weekdays @> (request).weekdays and timing.early_minutes <= 20,
    least(timing.early_minutes, 1440 - timing.early_minutes),
    format('/route/%s?schedule=%s&pickup=%s&dropoff=%s&weekdays=%s',
      journey.route_id, schedule.id, (journey.pickup).id, (journey.dropoff).id,
      array_to_string(array(
        select unnest((request).weekdays) intersect select unnest(schedule.weekdays) order by 1
      ), ','))
  from unnest(array[300, 800]) walk_limit
  cross join app.find_journeys(
    point((request).origin_lng, (request).origin_lat),
    point((request).dest_lng, (request).dest_lat),
    walk_limit
  ) journey
  join schedule on schedule.route_id = journey.route_id
  cross join lateral (
    select (extract(epoch from (request).arrive_by - schedule.depart_time)::int / 60
      - (journey.dropoff).offset_min + 2 * 1440) % 1440 as early_minutes
  ) timing
  where schedule.active and schedule.weekdays && (request).weekdays
$$;

create function app.get_request_link(request route_request) returns text
language plpgsql stable as $$
begin
  return (
    select link from app.find_request_departures(request) departure
    where is_exact or request.status = 'opened'
    order by
      exists (select from proposal where id = request.proposal_id and route_id = departure.route_id) desc,
      is_exact desc,
      gap_minutes
    limit 1
  );
end $$;

create function app.open_served_requests(edited_route_id uuid) returns void
language plpgsql as $$
begin
  if not exists (select from route_request where status in ('open', 'planned')) then
    return;
  end if;

  update route_request set status = 'opened'
  where id = any (array(
      select route_request.id
      from stop dropoff
      join route_request
        on point(dest_lng, dest_lat) <@ app.get_search_box(point(dropoff.lng, dropoff.lat), 300)
      where dropoff.route_id = edited_route_id and status in ('open', 'planned')
      intersect
      select route_request.id
      from stop pickup
      join route_request
        on point(origin_lng, origin_lat) <@ app.get_search_box(point(pickup.lng, pickup.lat), 800)
      where pickup.route_id = edited_route_id and status in ('open', 'planned')
    ))
    and exists (
      select from app.find_request_departures(route_request) where route_id = edited_route_id and is_exact
    );
end $$;

create function app.announce_request_status() returns trigger
language plpgsql as $$
declare
  link text := case when new.status = 'opened' then app.get_request_link(new) else '/request' end;
begin
  if link is null then
    perform app.refuse('invalid_edit', 'No departure serves this request, so it cannot be marked opened.',
      'Open a route with stops within 800 m of both ends, and give it a schedule on the rider''s days.');
  end if;
  perform app.send_notice(new.rider_id, 'request_' || new.status,
    case new.status
      when 'planned' then 'Your route is being planned'
      when 'opened' then 'Your route is open'
      when 'declined' then 'We cannot run your route for now'
      when 'open' then 'Your request is open again'
    end,
    format('%s to %s by %s. %s', new.origin_label, new.dest_label, to_char(new.arrive_by, 'HH24:MI'),
      case new.status
        when 'planned' then 'We will tell you as soon as you can book.'
        when 'opened' then 'Reserve your seat now.'
        when 'declined' then 'Thank you for asking.'
        when 'open' then 'We are still looking for a way to run it.'
      end),
    -- One notice per edit and route, however many of the rider's requests it answers.
    link, once_per => app.get_transaction_key() || split_part(link, '?', 1));
  return null;
end $$;

create trigger announce_status after update on route_request
  for each row when (old.status <> new.status) execute function app.announce_request_status();

-- Other riders with a similar journey. Null below three, so that nobody can be singled out.
create function app.count_similar_riders(request route_request) returns bigint
language plpgsql stable as $$
declare
  origin point := point(request.origin_lng, request.origin_lat);
  destination point := point(request.dest_lng, request.dest_lat);
begin
  return (
    select count(distinct rider_id)
    from route_request
    where status in ('open', 'planned')
      and rider_id <> request.rider_id
      and point(origin_lng, origin_lat) <@ app.get_search_box(origin, 800)
      and app.get_distance_meters(origin, point(origin_lng, origin_lat)) <= 800
      and app.get_distance_meters(destination, point(dest_lng, dest_lat)) <= 800
      and abs(extract(epoch from arrive_by - request.arrive_by)) <= 30 * 60
      and weekdays && request.weekdays
    having count(distinct rider_id) >= 3
  );
end $$;
