-- Defined here and not with the other routines, because column defaults depend on it.
create function get_current_time() returns timestamptz
language sql stable parallel safe
return coalesce(nullif(current_setting('shuttle.now', true), '')::timestamptz, now());
comment on function get_current_time is 'The clock handed in through shuttle.now, or else now().';

create table setting (
  id boolean primary key default true check (id),
  time_zone text not null default 'UTC',
  currency char(3) not null default 'USD' check (currency ~ '^[A-Z]{3}$'),
  live_tracking_enabled boolean not null default true,
  operator_name text,
  operator_email text,
  operator_phone text,
  places_version uuid not null default gen_random_uuid()
);
comment on table setting is 'Settings of the whole service. Always one row.';
comment on column setting.id is 'Always true, which limits the table to one row.';
comment on column setting.time_zone is 'Default for new routes, and the zone of the accounts. Set by the server''s TIME_ZONE.';
comment on column setting.currency is 'ISO 4217 code. Amounts are in its minor unit. Set by the server''s CURRENCY.';
comment on column setting.live_tracking_enabled is 'False hides every van from riders.';
comment on column setting.operator_name is 'Shown in the app as the contact.';
comment on column setting.operator_email is 'Contact address shown in the app.';
comment on column setting.operator_phone is 'Contact number shown in the app.';
comment on column setting.places_version is 'Changes when phones must reload stops and addresses. Automatic.';
insert into setting default values;

create table job_status (
  name text primary key,
  succeeded_at timestamptz not null
);
comment on table job_status is 'One row per background job.';
comment on column job_status.name is 'The job.';
comment on column job_status.succeeded_at is 'When a server last completed it.';

create table audit_log (
  id bigint generated always as identity primary key,
  -- Not get_current_time(), which any session can move.
  changed_at timestamptz not null default now(),
  database_user text not null default session_user,
  table_name text not null,
  operation text not null,
  row_id text,
  old_values jsonb,
  new_values jsonb
);
create index on audit_log (row_id);
create index audit_log_old_driver_idx on audit_log ((old_values ->> 'driver_id'))
  where old_values ->> 'driver_id' is not null;
create index audit_log_new_driver_idx on audit_log ((new_values ->> 'driver_id'))
  where new_values ->> 'driver_id' is not null;
comment on table audit_log is 'Edits to the service. Holds no personal data of riders.';
comment on column audit_log.id is 'Increases with each edit.';
comment on column audit_log.changed_at is 'When the edit was made.';
comment on column audit_log.database_user is 'The database login that made it.';
comment on column audit_log.table_name is 'The edited table.';
comment on column audit_log.operation is 'INSERT, UPDATE or DELETE.';
comment on column audit_log.row_id is 'The id of the edited row.';
comment on column audit_log.old_values is 'The changed columns before the edit.';
comment on column audit_log.new_values is 'The changed columns after the edit.';
