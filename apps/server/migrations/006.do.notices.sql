create table notice (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references profile on delete cascade,
  sequence_number bigint generated always as identity,
  kind text not null,
  title text not null,
  body text not null,
  link text,
  is_trip_change boolean not null,
  deduplication_key text,
  created_at timestamptz not null default get_current_time(),
  read_at timestamptz,
  push_due_at timestamptz
);
create index on notice (user_id, sequence_number);
create unique index notice_sent_once on notice (user_id, deduplication_key)
  where deduplication_key is not null;
create index on notice (push_due_at) where push_due_at is not null;
comment on table notice is 'A message in someone''s inbox. See ops.notify_run and ops.notify_route.';
comment on column notice.id is 'Generated.';
comment on column notice.user_id is 'The recipient.';
comment on column notice.sequence_number is 'Orders the inbox.';
comment on column notice.kind is 'The event that caused it.';
comment on column notice.title is 'Shown in bold.';
comment on column notice.body is 'The message.';
comment on column notice.link is 'The screen that a tap opens.';
comment on column notice.is_trip_change is 'True shows it on Home until it is read.';
comment on column notice.deduplication_key is 'A second notice with the same key is not sent.';
comment on column notice.created_at is 'When it was sent.';
comment on column notice.read_at is 'When it was read.';
comment on column notice.push_due_at is 'When to try a push. Empty once pushed, or with no device.';

create table push_token (
  token text primary key,
  user_id uuid not null references profile on delete cascade,
  session_id uuid not null unique references session on delete cascade
);
create index on push_token (user_id);
comment on table push_token is 'A device that receives pushes until its session ends.';
comment on column push_token.token is 'Expo push token.';
comment on column push_token.user_id is 'Who is signed in on the device.';
comment on column push_token.session_id is 'The device''s session.';

create table push_ticket (
  id text primary key,
  token text not null references push_token on delete cascade,
  sent_at timestamptz not null default get_current_time(),
  checked_at timestamptz not null default get_current_time()
);
create index on push_ticket (token);
create index on push_ticket (checked_at);
comment on table push_ticket is 'A push whose delivery receipt has not been read yet.';
comment on column push_ticket.id is 'Expo''s receipt id.';
comment on column push_ticket.token is 'The device.';
comment on column push_ticket.sent_at is 'When Expo accepted the push.';
comment on column push_ticket.checked_at is 'When its receipt was last asked for, or else sent_at.';
