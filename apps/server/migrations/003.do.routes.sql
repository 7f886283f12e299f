create type eta_estimator as enum ('formula', 'learned');

create table route (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  rate_cents_per_km int not null,
  active boolean not null default true,
  time_zone text not null,
  shape jsonb,
  eta_estimator eta_estimator not null default 'formula',
  import_key text unique
);
comment on table route is 'A line of stops, driven in one direction.';
comment on column route.id is 'Generated.';
comment on column route.name is 'Shown to riders and drivers.';
comment on column route.rate_cents_per_km is 'Price per kilometre in the currency''s minor unit. A change affects new bookings only.';
comment on column route.active is 'False hides the route, cancels its future trips and tells their riders.';
comment on column route.time_zone is 'IANA name, such as America/Sao_Paulo. Defaults to the service''s.';
comment on column route.shape is 'Road line as [{"lat": .., "lng": ..}, ..]. Without one, straight lines join the stops.';
comment on column route.eta_estimator is 'Which arrival estimate riders see. Compare them in ops.eta_accuracy.';
comment on column route.import_key is 'Identifies a route that came from a GTFS feed, and records what was imported. Do not edit.';

create table stop (
  id uuid primary key default gen_random_uuid(),
  route_id uuid not null references route on delete cascade,
  seq int not null,
  name text not null,
  lat float8 not null,
  lng float8 not null,
  km_from_start numeric(6, 2) not null,
  offset_min int not null,
  pickup_allowed boolean not null default true,
  dropoff_allowed boolean not null default true
);
create index on stop (route_id, seq);
create index on stop using gist (point(lng, lat));
comment on table stop is 'A stop of one route. Order, kilometres and offsets are checked together at commit.';
comment on column stop.id is 'Generated.';
comment on column stop.route_id is 'The route. Cannot be changed.';
comment on column stop.seq is 'Position along the route, lowest first. Gaps are fine.';
comment on column stop.name is 'Shown on tickets and in search.';
comment on column stop.lat is 'Latitude in degrees.';
comment on column stop.lng is 'Longitude in degrees.';
comment on column stop.km_from_start is 'Road distance from the start of the route. Prices come from it.';
comment on column stop.offset_min is 'Timetabled minutes after the departure.';
comment on column stop.pickup_allowed is 'False if riders cannot book to get on here.';
comment on column stop.dropoff_allowed is 'False if riders cannot book to get off here.';

create table place (
  id uuid primary key default gen_random_uuid(),
  address text not null,
  lat float8 not null,
  lng float8 not null
);
comment on table place is 'An address that search suggests, beside the stops.';
comment on column place.id is 'Generated.';
comment on column place.address is 'The text that riders see and search for.';
comment on column place.lat is 'Latitude in degrees.';
comment on column place.lng is 'Longitude in degrees.';

create table schedule (
  id uuid primary key default gen_random_uuid(),
  route_id uuid not null references route on delete cascade,
  depart_time time not null,
  weekdays int[] not null default '{1,2,3,4,5}',
  vehicle_capacity int not null default 20,
  driver_id uuid references profile on delete set null,
  vehicle_plate text,
  active boolean not null default true,
  import_key text unique
);
create index on schedule (route_id);
create index on schedule (driver_id);
comment on table schedule is 'A weekly departure of a route. Saving it creates its runs, 12 weeks ahead.';
comment on column schedule.id is 'Generated.';
comment on column schedule.route_id is 'The route. Cannot be changed.';
comment on column schedule.depart_time is 'Local time at the start of the route. Future tickets follow a change.';
comment on column schedule.weekdays is '1 is Monday, 7 is Sunday. Empty if it runs only on dates in schedule_exception.';
comment on column schedule.vehicle_capacity is 'Seats, at most 20. A run may override it.';
comment on column schedule.driver_id is 'The usual driver. A run may override it.';
comment on column schedule.vehicle_plate is 'The usual van. A run may override it.';
comment on column schedule.active is 'False ends the departure, cancels its future trips and tells their riders.';
comment on column schedule.import_key is 'Identifies a departure that came from a GTFS feed, and records what was imported. Do not edit.';

create table schedule_exception (
  id uuid primary key default gen_random_uuid(),
  schedule_id uuid not null references schedule on delete cascade,
  date date not null,
  is_running boolean not null,
  unique (schedule_id, date)
);
comment on table schedule_exception is 'A date on which one departure differs from its weekdays.';
comment on column schedule_exception.id is 'Generated.';
comment on column schedule_exception.schedule_id is 'The departure.';
comment on column schedule_exception.date is 'Local date.';
comment on column schedule_exception.is_running is 'True adds a run on the date; false removes it.';

create table closed_date (
  id uuid primary key default gen_random_uuid(),
  date date not null,
  route_id uuid references route on delete cascade,
  reason text,
  unique nulls not distinct (date, route_id)
);
comment on table closed_date is 'A holiday: no run leaves on this date. See ops.close_dates.';
comment on column closed_date.id is 'Generated.';
comment on column closed_date.date is 'Local date.';
comment on column closed_date.route_id is 'The closed route, or empty for all routes.';
comment on column closed_date.reason is 'For the operator''s own reference.';

create table route_edit (
  route_id uuid primary key,
  moved_stop_ids uuid[] not null default '{}'
);
comment on table route_edit is 'Routes edited in an open transaction. Checked and emptied at commit.';
comment on column route_edit.route_id is 'The edited route.';
comment on column route_edit.moved_stop_ids is 'Its stops whose coordinates changed.';
