create type run_status as enum ('scheduled', 'in_progress', 'finished', 'cancelled');

-- The spare page space lets seats_taken change without index writes.
create table run (
  id uuid primary key default gen_random_uuid(),
  schedule_id uuid not null references schedule on delete cascade,
  date date not null,
  driver_id uuid references profile on delete set null,
  vehicle_plate text,
  status run_status not null default 'scheduled',
  started_at timestamptz,
  finished_at timestamptz,
  vehicle_capacity int not null,
  seats_taken int not null default 0,
  route_id uuid not null,
  departs_at timestamptz not null,
  time_zone text not null,
  is_closed_by_job boolean not null default false,
  needs_review boolean not null default false,
  unique (schedule_id, date),
  constraint run_within_capacity check (seats_taken between 0 and vehicle_capacity)
) with (fillfactor = 70);
create index on run (departs_at);
create index on run (driver_id, departs_at) where driver_id is not null;
create index run_open_idx on run (departs_at) where status in ('scheduled', 'in_progress');
create index run_review_idx on run (departs_at) where needs_review;
comment on table run is 'One departure on one date. Created from schedule.';
comment on column run.id is 'Generated.';
comment on column run.schedule_id is 'The weekly departure. Cannot be changed.';
comment on column run.date is 'Local date of the departure. Cannot be changed.';
comment on column run.driver_id is 'Who drives on this date.';
comment on column run.vehicle_plate is 'The van on this date. Riders are told of a change.';
comment on column run.status is 'Set it to cancelled to cancel every booking, uncharged, and tell the riders.';
comment on column run.started_at is 'When the driver started. Automatic.';
comment on column run.finished_at is 'When the run finished. Automatic.';
comment on column run.vehicle_capacity is 'Seats on this date. To go below seats_taken, use ops.swap_van.';
comment on column run.seats_taken is 'Bookings that hold a seat. Automatic.';
comment on column run.route_id is 'The schedule''s route. Automatic.';
comment on column run.departs_at is 'Timetabled departure. Follows the schedule until the run leaves.';
comment on column run.time_zone is 'The route''s time zone when the run left. Automatic.';
comment on column run.is_closed_by_job is 'True if a job finished or cancelled the run, long after its timetabled end.';
comment on column run.needs_review is 'True if a job closed the run and it had bookings. Set it to false once checked.';

create type reservation_source as enum ('rider', 'standing', 'waitlist', 'move', 'console');

create table reservation (
  id uuid primary key default gen_random_uuid(),
  rider_id uuid references profile on delete set null,
  source reservation_source not null,
  skipped_dates jsonb not null default '[]',
  created_at timestamptz not null default get_current_time(),
  settled_at timestamptz
);
create index on reservation (rider_id);
create index reservation_unsettled_idx on reservation (created_at) where settled_at is null;
comment on table reservation is 'Bookings made together. An unsettled row is a pending confirm_booking job.';
comment on column reservation.id is 'Chosen by the app, so that a repeated request books nothing twice.';
comment on column reservation.rider_id is 'Empty after account deletion.';
comment on column reservation.source is 'What asked for the seats.';
comment on column reservation.skipped_dates is 'Dates that were left out, each with its reason.';
comment on column reservation.created_at is 'When it was made.';
comment on column reservation.settled_at is 'When its bookings were confirmed or refused.';

create type booking_status as enum
  ('requested', 'confirmed', 'cancelled', 'boarded', 'no_show', 'completed');
create type cancel_reason as enum (
  'rider', 'moved', 'standing_changed',
  'run_full', 'run_started', 'run_cancelled', 'smaller_van', 'operator'
);

create table booking (
  id uuid primary key default gen_random_uuid(),
  run_id uuid not null references run,
  rider_id uuid references profile on delete set null,
  pickup_stop_id uuid not null references stop,
  dropoff_stop_id uuid not null references stop,
  km numeric(6, 2) not null check (km >= 0),
  price_cents int not null check (price_cents >= 0),
  status booking_status not null default 'requested',
  created_at timestamptz not null default get_current_time(),
  cancelled_at timestamptz,
  cancel_reason cancel_reason,
  currency char(3) not null,
  reservation_id uuid,
  sequence_number bigint generated always as identity,
  is_not_coming boolean not null default false,
  pickup_at timestamptz not null,
  dropoff_at timestamptz not null,
  pickup_name text not null,
  dropoff_name text not null,
  route_name text not null,
  constraint booking_cancellation_has_reason check ((status = 'cancelled') = (cancel_reason is not null))
);
-- The third key is null on cancelled rows, so those never conflict and are still indexed by run.
create unique index booking_one_active_per_rider_and_run
  on booking (run_id, rider_id, nullif(status = 'cancelled', true));
create index on booking (rider_id, pickup_at);
create index booking_requested_idx on booking (run_id) where status = 'requested';
create index booking_no_show_idx on booking (run_id) where status = 'no_show';
comment on table booking is 'One seat on one run. Its times and names follow the timetable until the run leaves, then stay.';
comment on column booking.id is 'Also the ticket id in the QR code.';
comment on column booking.run_id is 'The run. Cannot be changed.';
comment on column booking.rider_id is 'Empty after account deletion.';
comment on column booking.pickup_stop_id is 'Where the rider gets on. Cannot be changed.';
comment on column booking.dropoff_stop_id is 'A later stop of the same route. Cannot be changed.';
comment on column booking.km is 'Distance when booked. Cannot be changed.';
comment on column booking.price_cents is 'Price when booked. Cannot be changed.';
comment on column booking.status is 'confirmed, boarded, no_show and completed hold a seat.';
comment on column booking.created_at is 'Seats go to the oldest request first.';
comment on column booking.cancelled_at is 'When it was cancelled. Automatic.';
comment on column booking.cancel_reason is 'Why it was cancelled. Defaults to operator.';
comment on column booking.currency is 'The service''s currency when booked. Automatic.';
comment on column booking.reservation_id is 'The reservation that made it. Automatic.';
comment on column booking.sequence_number is 'Orders bookings made at the same instant.';
comment on column booking.is_not_coming is 'The rider told the driver not to wait.';
comment on column booking.pickup_at is 'Timetabled pickup. Automatic.';
comment on column booking.dropoff_at is 'Timetabled drop-off. Automatic.';
comment on column booking.pickup_name is 'As on the ticket. Automatic.';
comment on column booking.dropoff_name is 'As on the ticket. Automatic.';
comment on column booking.route_name is 'As on the ticket. Automatic.';

create table run_action (
  run_id uuid not null references run on delete cascade,
  id uuid not null,
  driver_id uuid not null references profile on delete cascade,
  outcome text not null,
  primary key (run_id, id)
);
create index on run_action (driver_id);
comment on table run_action is 'Driver actions already received, so that a repeated one has no effect.';
comment on column run_action.run_id is 'The run.';
comment on column run_action.id is 'Chosen by the driver''s phone.';
comment on column run_action.driver_id is 'Who sent it.';
comment on column run_action.outcome is 'The first answer, which a repeat gets again.';

create table late_mark (
  booking_id uuid primary key references booking,
  status booking_status not null,
  received_at timestamptz not null default get_current_time(),
  is_accepted boolean
);
comment on table late_mark is 'A boarding mark that arrived too late to apply. See ops.settle_late_mark.';
comment on column late_mark.booking_id is 'The marked booking.';
comment on column late_mark.status is 'The driver''s last mark.';
comment on column late_mark.received_at is 'When it arrived.';
comment on column late_mark.is_accepted is 'The operator''s decision. Empty until settled.';
