do $$
begin
  if to_regrole('shuttle_operator') is null then
    create role shuttle_operator nologin;
  end if;
exception
  -- Roles belong to the whole server, so another database's migration may have won the race.
  when duplicate_object or unique_violation then null;
  when insufficient_privilege then
    raise exception 'Role shuttle_operator does not exist, and % may not create roles. As an administrator, run: CREATE ROLE shuttle_operator;',
      current_user;
end $$;

-- Triggers and ops functions run as their owner, so operators need no rights on internal tables.
do $$
declare
  routine regprocedure;
begin
  for routine in
    select oid from pg_proc
    where pronamespace = 'ops'::regnamespace
      or (pronamespace = 'app'::regnamespace and prorettype = 'trigger'::regtype)
  loop
    execute format('alter function %s security definer set search_path = public, pg_temp', routine);
  end loop;
end $$;

grant usage on schema ops to shuttle_operator;
grant select on all tables in schema ops to shuttle_operator;
revoke execute on all functions in schema ops from public;
grant execute on all functions in schema ops to shuttle_operator;

grant select, insert, update, delete
  on setting, profile, route, stop, place, schedule, schedule_exception, closed_date, run, booking,
    proposal, proposal_stop
  to shuttle_operator;
grant select, update (status, proposal_id) on route_request to shuttle_operator;
grant select
  on audit_log, job_status, reservation, late_mark, charge, refund, notice, vehicle_position,
    stop_arrival, standing_reservation, waitlist_entry
  to shuttle_operator;
grant select (id, user_id, brand, last4, is_default) on payment_method to shuttle_operator;
