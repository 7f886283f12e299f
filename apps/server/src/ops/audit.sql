-- Trigger arguments: the only columns to record, for tables that hold personal data.
create function app.record_audit_entry() returns trigger
language plpgsql as $$
declare
  old_row jsonb := to_jsonb(old);
  new_row jsonb := to_jsonb(new);
  omitted_columns text[] := '{id}';
begin
  if tg_nargs > 0 or tg_op = 'UPDATE' then
    omitted_columns := array(
      select key from jsonb_object_keys(coalesce(new_row, old_row)) key
      where old_row -> key = new_row -> key or key <> all (tg_argv)
    );
  end if;

  insert into audit_log (table_name, operation, row_id, old_values, new_values)
  select tg_table_name, tg_op, coalesce(new_row ->> 'id', old_row ->> 'id', new_row ->> 'booking_id'),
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
  for each row when (old.places_version = new.places_version)
  execute function app.record_audit_entry();
create trigger audit after update on proposal
  for each row execute function app.record_audit_entry();
create trigger audit after update on run
  for each row when (pg_trigger_depth() = 0)
  execute function app.record_audit_entry('status', 'driver_id', 'vehicle_plate', 'vehicle_capacity', 'needs_review');
create trigger audit_insert after insert on profile
  for each row when (new.role = 'driver') execute function app.record_audit_entry('role');
create trigger audit_update after update of role on profile
  for each row execute function app.record_audit_entry('role');
create trigger audit after update on booking
  for each row when (old.status <> new.status and new.cancel_reason in ('operator', 'smaller_van'))
  execute function app.record_audit_entry('status', 'cancel_reason');
create trigger audit after update on charge
  for each row when (new.status = 'written_off') execute function app.record_audit_entry('status');
create trigger audit after update on late_mark
  for each row execute function app.record_audit_entry('is_accepted');
create trigger audit after update of status on route_request
  for each row execute function app.record_audit_entry('status');
