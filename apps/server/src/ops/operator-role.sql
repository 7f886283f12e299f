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
    -- Otherwise anyone could attach one to a temporary table, and run it on rows of their own.
    execute format('revoke execute on function %s from public', routine);
  end loop;
end $$;

grant usage on schema ops to shuttle_operator;
grant select on all tables in schema ops to shuttle_operator;
grant execute on all functions in schema ops to shuttle_operator;

grant select, insert, update, delete
  on setting, profile, route, stop, place, schedule, schedule_exception, closed_date, run, booking,
    proposal, proposal_stop, route_request
  to shuttle_operator;
grant select on audit_log, job_status, reservation, vehicle_position, stop_arrival to shuttle_operator;
grant select (id, user_id, brand, last4, is_default) on payment_method to shuttle_operator;

create trigger refuse_operator_edit before insert or delete on route_request
  for each statement when (app.is_operator())
  execute function app.refuse_edit('Only riders make and withdraw requests.',
    'To turn one down, set status = ''declined''. That tells the rider.');
create trigger refuse_journey_change before update on route_request
  for each row when (
    app.is_operator()
    and to_jsonb(old) - '{status,proposal_id}'::text[] <> to_jsonb(new) - '{status,proposal_id}'::text[]
  )
  execute function app.refuse_edit('A request stays as its rider wrote it.', 'Change only status or proposal_id.');

-- Writes to these tables are granted and then refused, because "permission denied" has no hint.
do $$
declare
  target record;
begin
  for target in
    select * from (values
      ('charge', 'Use ops.write_off_charge, ops.record_refund or ops.settle_unknown_charge.'),
      ('refund', 'Use ops.record_refund. A recorded refund stays.'),
      ('late_mark', 'Use ops.settle_late_mark.'),
      ('notice', 'Use ops.notify_run or ops.notify_route. A sent notice stays.'),
      ('standing_reservation', 'Riders change it in the app. You can cancel their bookings.'),
      ('waitlist_entry', 'Riders join and leave in the app. Raise the run''s vehicle_capacity to seat more.')
    ) as read_only (table_name, hint)
  loop
    execute format(
      'create trigger refuse_operator_edit before insert or update or delete on %I
       for each statement when (app.is_operator()) execute function app.refuse_edit(%L, %L)',
      target.table_name, format('The %s table cannot be edited directly.', target.table_name), target.hint);
    execute format('grant select, insert, update, delete on %I to shuttle_operator', target.table_name);
  end loop;
end $$;
