create type profile_role as enum ('rider', 'driver');

create table profile (
  id uuid primary key default gen_random_uuid(),
  role profile_role not null default 'rider',
  name text,
  created_at timestamptz not null default get_current_time(),
  email text unique,
  reminders_enabled boolean not null default true
);
comment on table profile is 'A rider or driver. Deleting the row deletes the account.';
comment on column profile.id is 'Generated.';
comment on column profile.role is 'Decides every request. Make a driver with ops.appoint_driver.';
comment on column profile.name is 'Shown on tickets. Empty until the person enters it.';
comment on column profile.created_at is 'When the account was made.';
comment on column profile.email is 'Sign-in address, kept in lower case.';
comment on column profile.reminders_enabled is 'False stops the cancellation reminder and the five-minute notice.';

create table session (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references profile on delete cascade,
  expires_at timestamptz not null
);
create index on session (user_id);
comment on table session is 'A sign-in on one device. Deleting the row revokes it.';
comment on column session.id is 'Carried in the signed token.';
comment on column session.user_id is 'Who is signed in.';
comment on column session.expires_at is 'Moves forward while the session is in use.';

create table sign_in_code (
  email_hash text not null,
  network_hash text not null,
  code_hash text not null,
  expires_at timestamptz not null,
  primary key (email_hash, network_hash)
);
comment on table sign_in_code is 'Unused codes: one per email and requesting network, so a stranger cannot replace a rider''s code.';
comment on column sign_in_code.email_hash is 'Keyed hash of the email.';
comment on column sign_in_code.network_hash is 'Keyed hash of the requesting IP address.';
comment on column sign_in_code.code_hash is 'Keyed hash of the email and code.';
comment on column sign_in_code.expires_at is 'When the code stops working.';

create table rate_limit_event (
  key text not null,
  occurred_at timestamptz not null default get_current_time()
);
create index on rate_limit_event (key, occurred_at);
comment on table rate_limit_event is 'Events counted by the rate limits that all servers share.';
comment on column rate_limit_event.key is 'Keyed hash of the action and its subject.';
comment on column rate_limit_event.occurred_at is 'When it happened.';
