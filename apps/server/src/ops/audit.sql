-- Trigger arguments: the only columns to record, for tables that hold personal data.
create function app.record_audit_entry() returns trigger
language plpgsql as $$
declare
  old_row jsonb := to_jsonb(old);
  new_row jsonb := to_jsonb(new);
  omitted_columns text[] := '{id}';
  row_id text := coalesce(new_row ->> 'id', old_row ->> 'id', new_row ->> 'booking_id');
  -- A rider's id would outlive their account here.
  is_rider_profile boolean := tg_table_name = 'profile' and coalesce(new_row, old_row) ->> 'role' = 'rider';
begin
  if tg_nargs > 0 or tg_op = 'UPDATE' then
    omitted_columns := array(
      select key from jsonb_object_keys(coalesce(new_row, old_row)) key
      where old_row -> key = new_row -> key or key <> all (tg_argv)
    );
  end if;

  insert into audit_log (table_name, operation, row_id, old_values, new_values)
  select tg_table_name, tg_op, case when not is_rider_profile then row_id end,
    old_row - omitted_columns, new_row - omitted_columns
  where coalesce(new_row, old_row) - omitted_columns <> '{}';
  return null;
end $$;

do $$
declare
  table_name text;
begin
  foreach table_name in array
    '{route,stop,schedule,schedule_exception,closed_date,place,refund}'::text[]
  loop
    execute format(
      'create trigger audit after insert or update or delete on %I
       for each row execute function app.record_audit_entry()', table_name);
  end loop;
end $$;

create trigger audit after update on setting
  for each row execute function app.record_audit_entry(
    'time_zone', 'currency', 'live_tracking_enabled', 'operator_name', 'operator_email', 'operator_phone');
create trigger audit after update on proposal
  for each row execute function app.record_audit_entry();
create trigger audit_operator after insert or delete on proposal
  for each row when (app.is_operator()) execute function app.record_audit_entry();
-- Without coordinates: until the operator has checked it, a proposed stop may be at a rider's door.
create trigger audit after insert or update or delete on proposal_stop
  for each row when (app.is_operator()) execute function app.record_audit_entry('proposal_id', 'seq', 'name');
create trigger audit after update on run
  for each row when (app.is_direct_edit())
  execute function app.record_audit_entry('status', 'driver_id', 'vehicle_plate', 'vehicle_capacity', 'needs_review');
create trigger audit_insert after insert on profile
  for each row when (new.role = 'driver' or app.is_operator()) execute function app.record_audit_entry('role');
create trigger audit_update after update of role on profile
  for each row execute function app.record_audit_entry('role');
create trigger audit_delete after delete on profile
  for each row when (old.role = 'driver' or app.is_operator()) execute function app.record_audit_entry('role');
create trigger audit_insert after insert on booking
  for each row when (app.is_operator()) execute function app.record_audit_entry('run_id', 'status', 'price_cents');
create trigger audit_update after update on booking
  for each row
  when (old.status <> new.status and (new.cancel_reason in ('operator', 'smaller_van') or app.is_operator()))
  execute function app.record_audit_entry('status', 'cancel_reason');
create trigger audit after update on charge
  for each row when (new.status = 'written_off') execute function app.record_audit_entry('status');
create trigger audit after update on late_mark
  for each row execute function app.record_audit_entry('is_accepted');
create trigger audit after update of status on route_request
  for each row execute function app.record_audit_entry('status');

-- A new email address hands the account to someone else, so the fact is kept, without the values.
create function app.record_identity_change() returns trigger
language plpgsql as $$
begin
  insert into audit_log (table_name, operation, row_id, new_values)
  values (tg_table_name, tg_op, case when new.role = 'driver' then new.id end, jsonb_build_object(
    'is_email_changed', old.email is distinct from new.email,
    'is_name_changed', old.name is distinct from new.name));
  return null;
end $$;

create trigger audit_identity after update on profile
  for each row when ((old.email, old.name) is distinct from (new.email, new.name) and app.is_operator())
  execute function app.record_identity_change();

create view ops.edit_history as
select
  to_char(changed_at at time zone setting.time_zone, 'YYYY-MM-DD HH24:MI') as changed_at,
  database_user as changed_by,
  operation,
  concat_ws(' ', table_name, run.date, to_char(schedule.depart_time, 'HH24:MI'), coalesce(stop.name, route.name))
    as subject,
  (
    select string_agg(key || ': ' || concat_ws(' -> ', old_values -> key, new_values -> key), ', ')
    from jsonb_object_keys(coalesce(new_values, old_values)) key
  ) as change,
  row_id
from audit_log
cross join setting
cross join lateral (select case when char_length(row_id) = 36 then row_id::uuid end as id) edited
left join run on run.id = edited.id
left join stop on stop.id = edited.id
left join schedule on schedule.id = coalesce(run.schedule_id, edited.id)
left join route on route.id = coalesce(schedule.route_id, edited.id)
order by audit_log.id desc;
comment on view ops.edit_history is 'The audit trail, latest first, with today''s name for each edited row.';

-- At commit, so that it also covers the entries that the deletion itself causes.
create function app.forget_audited_person() returns trigger
language plpgsql as $$
begin
  update audit_log set row_id = nullif(row_id, old.id::text),
    old_values = replace(old_values::text, old.id::text, 'deleted')::jsonb,
    new_values = replace(new_values::text, old.id::text, 'deleted')::jsonb
  where old.id::text in (row_id, old_values ->> 'driver_id', new_values ->> 'driver_id');
  return null;
end $$;

create constraint trigger forget after delete on profile initially deferred
  for each row execute function app.forget_audited_person();
