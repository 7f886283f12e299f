-- The constraints hold these rules. The triggers reach an operator's mistake first, to explain it,
-- and skip the server and the GTFS import, whose bulk writes they would slow down.

create function app.explain_missing_values(table_id regclass, new_row jsonb) returns void
language plpgsql as $$
begin
  perform app.refuse('invalid_edit', format('%s.%s cannot be empty.', table_id, attname),
    format('Give it a value. About this column: %s', col_description(table_id, attnum)))
  from pg_attribute
  where attrelid = table_id and attnum > 0 and attnotnull and new_row ->> attname is null;
end $$;

create function app.explain_unknown_references(table_id regclass, new_row jsonb) returns void
language plpgsql as $$
declare
  reference record;
  is_found boolean;
begin
  for reference in
    select attname as column_name, confrelid::regclass as target_table, new_row ->> attname as value
    from pg_constraint
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where conrelid = table_id and contype = 'f' and new_row ->> attname is not null
  loop
    execute format('select exists (select from %s where id = %L)', reference.target_table, reference.value)
    into is_found;
    if not is_found then
      perform app.refuse('invalid_edit',
        format('There is no %s with the id %s.', reference.target_table, reference.value),
        format('Take %s from the id column of the %s table.', reference.column_name, reference.target_table));
    end if;
  end loop;
end $$;

-- Trigger arguments: the columns of the table's unique key, if it has one besides id.
create function app.explain_constraints() returns trigger
language plpgsql as $$
declare
  is_duplicate boolean;
  key_column text;
  same_key_conditions text[];
begin
  perform app.explain_missing_values(tg_relid, to_jsonb(new));
  perform app.explain_unknown_references(tg_relid, to_jsonb(new));

  if new.id <> old.id then
    perform app.refuse('invalid_edit', 'An id cannot be changed.', 'Leave the id column as it is.');
  elsif tg_op = 'INSERT' then
    execute format('select exists (select from %I where id = $1)', tg_table_name) into is_duplicate using new.id;
    if is_duplicate then
      perform app.refuse('invalid_edit', format('Another row of %s already has this id.', tg_table_name),
        'Leave id out of a new row, and it is generated.');
    end if;
  end if;

  if tg_nargs > 0 then
    foreach key_column in array tg_argv loop
      same_key_conditions := same_key_conditions || format('%1$I is not distinct from ($1).%1$I', key_column);
    end loop;
    execute format('select exists (select from %I where id <> ($1).id and %I is not null and %s)',
      tg_table_name, tg_argv[0], array_to_string(same_key_conditions, ' and '))
    into is_duplicate using new;
    if is_duplicate then
      perform app.refuse('invalid_edit',
        format('Another row of %s already has this %s.', tg_table_name, array_to_string(tg_argv, ' and ')),
        'Change that row, or give this one another value.');
    end if;
  end if;
  return new;
end $$;

-- Triggers fire in name order, so this one sees the row after validation has completed it.
do $$
declare
  target record;
begin
  for target in
    select * from (values
      ('setting', ''), ('profile', 'email'), ('route', 'import_key'), ('stop', ''), ('place', ''),
      ('schedule', 'import_key'), ('schedule_exception', 'date, schedule_id'), ('closed_date', 'date, route_id'),
      ('run', ''), ('booking', ''), ('proposal', ''), ('proposal_stop', ''), ('route_request', '')
    ) as editable (table_name, key_columns)
  loop
    execute format(
      'create trigger verify_constraints before insert or update on %I
       for each row when (app.is_operator()) execute function app.explain_constraints(%s)',
      target.table_name, target.key_columns);
  end loop;
end $$;

-- An extra date that yields no run would otherwise be accepted and do nothing.
create function app.explain_blocked_extra_date() returns trigger
language plpgsql as $$
begin
  if exists (select from run where (schedule_id, date, status) = (new.schedule_id, new.date, 'cancelled')) then
    perform app.refuse('invalid_edit',
      format('The run on %s was cancelled, and stays cancelled.', app.format_date(new.date)),
      'Add a schedule with weekdays ''{}'', and give that one the extra date.');
  end if;
  if exists (
    select from closed_date
    join schedule on schedule.route_id = coalesce(closed_date.route_id, schedule.route_id)
    where schedule.id = new.schedule_id and closed_date.date = new.date
  ) then
    perform app.refuse('invalid_edit', format('%s is a closed date.', app.format_date(new.date)),
      'Delete it from closed_date first.');
  end if;
  return new;
end $$;

create trigger verify_date before insert on schedule_exception
  for each row when (new.is_running and app.is_operator()) execute function app.explain_blocked_extra_date();
