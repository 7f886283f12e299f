create type pause_reason as enum ('blocked', 'no_shows', 'price_rise', 'not_running');

create table standing_reservation (
  id uuid primary key default gen_random_uuid(),
  rider_id uuid not null references profile on delete cascade,
  schedule_id uuid not null references schedule on delete cascade,
  pickup_stop_id uuid not null references stop on delete cascade,
  dropoff_stop_id uuid not null references stop on delete cascade,
  km numeric(6, 2) not null,
  rate_cents_per_km int not null,
  price_cents int not null,
  accepted_price_cents int not null,
  weekdays int[] not null,
  starts_on date not null,
  resumed_at timestamptz not null default get_current_time(),
  announced_pause_reason pause_reason,
  next_renewal_at timestamptz not null default get_current_time()
);
create index on standing_reservation (rider_id);
create index on standing_reservation (schedule_id);
create index on standing_reservation (next_renewal_at);
comment on table standing_reservation is '"Keep my seat": books itself eight weeks ahead.';
comment on column standing_reservation.id is 'Generated.';
comment on column standing_reservation.rider_id is 'The rider.';
comment on column standing_reservation.schedule_id is 'The departure.';
comment on column standing_reservation.pickup_stop_id is 'Where the rider gets on.';
comment on column standing_reservation.dropoff_stop_id is 'Where the rider gets off.';
comment on column standing_reservation.km is 'The distance behind price_cents.';
comment on column standing_reservation.rate_cents_per_km is 'The rate behind price_cents.';
comment on column standing_reservation.price_cents is 'The current price of a trip.';
comment on column standing_reservation.accepted_price_cents is 'Nothing is booked above this price.';
comment on column standing_reservation.weekdays is '1 is Monday, 7 is Sunday.';
comment on column standing_reservation.starts_on is 'The first date to book.';
comment on column standing_reservation.resumed_at is 'No-shows before this are not counted.';
comment on column standing_reservation.announced_pause_reason is 'The pause that the rider has been told about.';
comment on column standing_reservation.next_renewal_at is 'When to look for new dates.';

create table waitlist_entry (
  id uuid primary key default gen_random_uuid(),
  rider_id uuid not null references profile on delete cascade,
  run_id uuid not null references run on delete cascade,
  sequence_number bigint generated always as identity,
  pickup_stop_id uuid not null references stop on delete cascade,
  dropoff_stop_id uuid not null references stop on delete cascade,
  km numeric(6, 2) not null,
  rate_cents_per_km int not null,
  price_cents int not null,
  accepted_price_cents int not null,
  is_served boolean not null default false,
  unique (rider_id, run_id)
);
create index on waitlist_entry (run_id, sequence_number);
comment on table waitlist_entry is 'A rider waiting for a seat on a full run.';
comment on column waitlist_entry.id is 'Generated.';
comment on column waitlist_entry.rider_id is 'The rider.';
comment on column waitlist_entry.run_id is 'The full run.';
comment on column waitlist_entry.sequence_number is 'The lowest has waited longest.';
comment on column waitlist_entry.pickup_stop_id is 'Where the rider would get on.';
comment on column waitlist_entry.dropoff_stop_id is 'Where the rider would get off.';
comment on column waitlist_entry.km is 'The distance behind price_cents.';
comment on column waitlist_entry.rate_cents_per_km is 'The rate behind price_cents.';
comment on column waitlist_entry.price_cents is 'The current price of the trip.';
comment on column waitlist_entry.accepted_price_cents is 'No seat is given above this price.';
comment on column waitlist_entry.is_served is 'Given a seat in an open transaction. Announced and deleted at commit.';

create table away_period (
  id uuid primary key default gen_random_uuid(),
  rider_id uuid not null references profile on delete cascade,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  unique (rider_id, start_date, end_date)
);
comment on table away_period is 'Dates that a rider''s standing reservations leave out.';
comment on column away_period.id is 'Generated.';
comment on column away_period.rider_id is 'The rider.';
comment on column away_period.start_date is 'First date away.';
comment on column away_period.end_date is 'Last date away.';

create table calendar_feed (
  rider_id uuid primary key references profile on delete cascade,
  token text not null unique
);
comment on table calendar_feed is 'A rider''s private calendar address.';
comment on column calendar_feed.rider_id is 'The rider.';
comment on column calendar_feed.token is 'The secret part of the address.';
