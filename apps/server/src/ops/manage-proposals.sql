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
  when (old.status <> new.status and (old.status = 'opened' or (new.status = 'opened' and new.route_id is null)))
  execute function app.refuse_edit('A proposal is opened once, by a function.',
    'SELECT ops.open_proposal(its id, the rate in cents per km);');

-- The planner's kilometres and minutes no longer hold once a stop is moved, added or removed.
create function app.clear_proposal_estimates() returns trigger
language plpgsql as $$
begin
  update proposal_stop set km_from_start = null, offset_min = null
  where proposal_id = coalesce(new.proposal_id, old.proposal_id);
  return null;
end $$;

create trigger clear_estimates_on_move after update on proposal_stop
  for each row when ((old.seq, old.lat, old.lng) <> (new.seq, new.lat, new.lng))
  execute function app.clear_proposal_estimates();
create trigger clear_estimates_on_insert after insert on proposal_stop
  for each row when (new.km_from_start is null) execute function app.clear_proposal_estimates();
create trigger clear_estimates_on_delete after delete on proposal_stop
  for each row execute function app.clear_proposal_estimates();

create function ops.open_proposal(proposal_id int, rate_cents_per_km int) returns text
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
    weekdays => target.weekdays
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

create view ops.proposal_list as
select
  id, name, status, depart_time, weekdays,
  (select count(distinct rider_id) from route_request where proposal_id = proposal.id) as riders,
  (select count(*) from proposal_stop where proposal_id = proposal.id) as stops,
  (select count(*) from proposal_stop where proposal_id = proposal.id and name is null) as unnamed_stops,
  (select max(km_from_start) from proposal_stop where proposal_id = proposal.id) as km
from proposal
order by id;
comment on view ops.proposal_list is 'The planner''s proposals, with their riders and stops.';
