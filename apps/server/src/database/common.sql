-- The server passes SQLSTATE SH001 to the client, with `code` as the stable error code.
create function app.refuse(code text, message text, hint text default null) returns void
language plpgsql as $$
begin
  if hint is null then
    raise exception using errcode = 'SH001', constraint = code, message = message;
  end if;
  raise exception using errcode = 'SH001', constraint = code, message = message, hint = hint;
end $$;

-- Trigger arguments: message, hint. The trigger's WHEN clause holds the condition.
create function app.refuse_edit() returns trigger
language plpgsql as $$
begin
  perform app.refuse('invalid_edit', tg_argv[0], tg_argv[1]);
end $$;

-- True in an operator's own statement. False for the server, and inside triggers and ops functions,
-- which run as their owner, so it belongs in a trigger's WHEN clause.
create function app.is_operator() returns boolean
language sql stable
return not has_schema_privilege('app', 'create');

-- False for the statements of our own triggers, which maintain the automatic columns. The depth
-- alone would also trust a trigger that an operator put on a temporary table.
create function app.is_direct_edit() returns boolean
language sql stable
return pg_trigger_depth() = 0 or app.is_operator();

create function app.get_local_date(time_zone text) returns date
language sql stable parallel safe
return (get_current_time() at time zone time_zone)::date;

create function app.get_accounting_date() returns date
language sql stable
return (select app.get_local_date(time_zone) from setting);

create function app.format_time(instant timestamptz, time_zone text) returns text
language sql stable parallel safe
return to_char(instant at time zone time_zone, 'HH24:MI');

create function app.format_date(value date) returns text
language sql stable parallel safe
return to_char(value::timestamp, 'Dy FMDD Mon');

-- For example "Mon 11 Jan, Wed 13 Jan, Mon 18 Jan and 2 more".
create function app.format_dates(dates date[]) returns text
language plpgsql stable as $$
declare
  labels text[] := array(
    select app.format_date(value) from unnest(dates) value group by value order by value
  );
begin
  return array_to_string(labels[1:3], ', ')
    || case when cardinality(labels) > 3 then format(' and %s more', cardinality(labels) - 3) else '' end;
end $$;

create function app.format_count(count bigint, noun text) returns text
language sql immutable
return count::text || ' ' || noun || case when count = 1 then '' else 's' end;

-- Identifies the current transaction, so that several statements in it can share one notice.
create function app.get_transaction_key() returns text
language sql
return pg_current_xact_id()::text || '@' || extract(epoch from now())::text;

create function app.get_distance_meters(from_point point, to_point point) returns float8
language sql immutable parallel safe
return 2 * 6371000 * asin(least(1, sqrt(
  sin(radians(to_point[1] - from_point[1]) / 2) ^ 2
  + cos(radians(from_point[1])) * cos(radians(to_point[1]))
    * sin(radians(to_point[0] - from_point[0]) / 2) ^ 2
)));

-- A box around point(lng, lat) for GiST lookups. It is wider in degrees at higher latitudes.
create function app.get_search_box(center point, radius_meters float8) returns box
language sql immutable parallel safe
return box(
  center - point(radius_meters / 111000 / greatest(cos(radians(center[1])), 0.001), radius_meters / 111000),
  center + point(radius_meters / 111000 / greatest(cos(radians(center[1])), 0.001), radius_meters / 111000)
);

-- The migration tool creates this table without comments.
comment on table schema_version is 'The table migrations that have been applied.';
comment on column schema_version.version is 'The number in the migration''s file name.';
comment on column schema_version.name is 'The rest of its file name.';
comment on column schema_version.md5 is 'Checksum of the file when it was applied.';
comment on column schema_version.run_at is 'When it was applied.';
