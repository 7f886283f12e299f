create function app.follow_proposal_status() returns trigger
language plpgsql as $$
begin
  if new.status = 'planned' then
    update route_request set status = 'planned' where proposal_id = old.id and status = 'open';
  else
    update route_request set status = 'open' where proposal_id = old.id and status = 'planned';
  end if;
  return old;
end $$;

create trigger follow_status after update on proposal
  for each row when (old.status <> new.status) execute function app.follow_proposal_status();
create trigger follow_delete before delete on proposal
  for each row execute function app.follow_proposal_status();

create trigger refuse_opening before update on proposal
  for each row
  when (old.status <> 'opened' and new.status = 'opened' and (new.route_id is null or app.is_operator()))
  execute function app.refuse_edit('A proposal is opened by a function, which also creates its route.',
    'SELECT ops.open_proposal(its id, the rate in cents per km);');

-- Trigger argument: the column that holds the proposal's id.
create function app.protect_opened_proposal() returns trigger
language plpgsql as $$
begin
  perform app.refuse('invalid_edit', format('Proposal %s is already a route, which an edit here would not change.', id),
    'Edit the route, stop and schedule tables.')
  from proposal
  where id = (to_jsonb(coalesce(new, old)) ->> tg_argv[0])::int and status = 'opened';
  return coalesce(new, old);
end $$;

create trigger protect_opened before update on proposal
  for each row when (old is distinct from new and app.is_operator())
  execute function app.protect_opened_proposal('id');
create trigger protect_opened before insert or update or delete on proposal_stop
  for each row when (app.is_operator()) execute function app.protect_opened_proposal('proposal_id');

create function app.explain_repeated_seq() returns trigger
language plpgsql as $$
begin
  perform app.refuse('invalid_edit', format('Two stops of proposal %s have seq %s.', proposal_id, seq),
    format('Make room first: UPDATE proposal_stop SET seq = seq + 1 WHERE proposal_id = %s AND seq >= %s;',
      proposal_id, seq))
  from proposal_stop
  where (proposal_id, seq) = (new.proposal_id, new.seq) and id <> new.id;
  return null;
end $$;

-- Triggers fire in name order. The capital puts this one before the unique constraint's own.
create trigger "Explain_repeated_seq" after insert or update of proposal_id, seq on proposal_stop
  for each row execute function app.explain_repeated_seq();

-- The planner's figures no longer hold once a stop is moved, added or removed. Minutes are worked
-- out on opening, from the kilometres as the operator leaves them.
create function app.renew_proposal_estimates() returns trigger
language plpgsql as $$
begin
  update proposal_stop set km_from_start = least(estimate.km, 9999), offset_min = null
  from (
    select id, sum(leg_meters) over (order by seq) / 1000 * app.get_road_factor() as km
    from (
      select id, seq, app.get_distance_meters(
        lag(point(lng, lat), 1, point(lng, lat)) over (order by seq), point(lng, lat)) as leg_meters
      from proposal_stop where proposal_id = coalesce(new.proposal_id, old.proposal_id)
    ) leg
  ) estimate
  where proposal_stop.id = estimate.id;
  return null;
end $$;

create trigger renew_estimates_on_move after update on proposal_stop
  for each row when (
    (old.seq, old.lat, old.lng) <> (new.seq, new.lat, new.lng)
    and old.km_from_start is not distinct from new.km_from_start
  )
  execute function app.renew_proposal_estimates();
create trigger renew_estimates_on_insert after insert on proposal_stop
  for each row when (new.km_from_start is null) execute function app.renew_proposal_estimates();
create trigger renew_estimates_on_delete after delete on proposal_stop
  for each row execute function app.renew_proposal_estimates();

create function ops.open_proposal(proposal_id int, rate_cents_per_km int, seats int default 20) returns text
language plpgsql as $$
declare
  target proposal;
  new_route_id uuid;
  opened_count bigint;
begin
  select * into target from proposal where id = proposal_id and status <> 'opened' for update;
  perform app.require_found(found, 'unopened proposal', 'ops.proposal_list');
  if target.name is null
    or exists (select from proposal_stop stop where stop.proposal_id = target.id and name is null)
  then
    perform app.refuse('invalid_edit', 'The proposal and each of its stops need a name that riders will know.',
      'Set name in the proposal and proposal_stop tables.');
  end if;

  new_route_id := ops.open_route(
    target.name, rate_cents_per_km,
    stops => (
      select jsonb_agg(to_jsonb(stop) - '{id,proposal_id,seq}'::text[] order by seq)
      from proposal_stop stop where stop.proposal_id = target.id
    ),
    depart_times => array[target.depart_time],
    weekdays => target.weekdays,
    seats => seats
  );
  update proposal set route_id = new_route_id where id = target.id;

  update route_request request set status = 'opened'
  where request.proposal_id = target.id
    and status in ('open', 'planned')
    and exists (select from app.find_request_departures(request) where route_id = new_route_id);
  get diagnostics opened_count = row_count;

  -- Reopens the requests that the adjusted stops no longer serve.
  update proposal set status = 'opened' where id = target.id;
  return format('Opened "%s" for %s of its %s.', target.name, opened_count,
    app.format_count((select count(*) from route_request request where request.proposal_id = target.id), 'request'));
end $$;
comment on function ops.open_proposal is 'Opens a named proposal as a route, and tells the riders who asked for it.';

create function app.is_near_proposal(proposal_id int, place point) returns boolean
language sql stable
return exists (
  select from proposal_stop stop
  where stop.proposal_id = is_near_proposal.proposal_id and app.get_distance_meters(place, point(lng, lat)) <= 800
);

create view ops.proposal_list as
select
  id, name, status, depart_time, weekdays,
  (select count(distinct rider_id) from route_request where proposal_id = proposal.id) as riders,
  (
    select count(distinct rider_id) from route_request
    where proposal_id = proposal.id
      and not (app.is_near_proposal(proposal_id, point(origin_lng, origin_lat))
        and app.is_near_proposal(proposal_id, point(dest_lng, dest_lat)))
  ) as riders_too_far,
  (select count(*) from proposal_stop where proposal_id = proposal.id) as stops,
  (select count(*) from proposal_stop where proposal_id = proposal.id and name is null) as unnamed_stops,
  (select max(km_from_start) from proposal_stop where proposal_id = proposal.id) as km
from proposal
order by id;
comment on view ops.proposal_list is
  'The planner''s proposals, with their riders and stops. riders_too_far have no stop within 800 m.';

create view ops.request_list as
select
  request.status, profile.email, origin_label as origin, dest_label as destination,
  round(app.get_distance_meters(point(origin_lng, origin_lat), point(dest_lng, dest_lat))::numeric / 1000, 1) as km,
  to_char(arrive_by, 'HH24:MI') as arrive_by, weekdays, note, proposal_id, request.id as request_id
from route_request request
join profile on profile.id = request.rider_id
order by request.status, request.created_at;
comment on view ops.request_list is 'Riders'' route requests, open ones first.';
