create table vehicle_position (
  run_id uuid not null references run,
  lat float8 not null,
  lng float8 not null,
  heading float8,
  recorded_at timestamptz not null,
  primary key (run_id, recorded_at)
);
create index on vehicle_position using brin (recorded_at);
comment on table vehicle_position is 'A GPS fix from a driver''s phone. Deleted after 30 days.';
comment on column vehicle_position.run_id is 'The run.';
comment on column vehicle_position.lat is 'Latitude in degrees.';
comment on column vehicle_position.lng is 'Longitude in degrees.';
comment on column vehicle_position.heading is 'Degrees clockwise from north, if known.';
comment on column vehicle_position.recorded_at is 'When it was recorded, corrected for the phone''s clock.';

create table run_tracking (
  run_id uuid primary key references run,
  plan jsonb not null,
  version int not null default 0,
  clock_offset_ms bigint not null default 0,
  progress jsonb,
  position jsonb,
  eta_seconds jsonb not null default '{}',
  delay_seconds int,
  last_fix_at timestamptz,
  is_summarized boolean not null default false
) with (fillfactor = 50);
create index run_tracking_live_idx on run_tracking (run_id) where not is_summarized;
comment on table run_tracking is 'Where a run''s van is. Deleted with its positions.';
comment on column run_tracking.run_id is 'The run.';
comment on column run_tracking.plan is 'The stops, shape and forecast at the first fix. Never changes.';
comment on column run_tracking.version is 'Increases with each upload, to detect concurrent ones.';
comment on column run_tracking.clock_offset_ms is 'Server time minus the time on the driver''s phone.';
comment on column run_tracking.progress is 'State of the module that follows the van along its route.';
comment on column run_tracking.position is 'The newest position, as sent to riders.';
comment on column run_tracking.eta_seconds is 'Seconds from the newest fix to each booked stop, by stop id. Null once departed.';
comment on column run_tracking.delay_seconds is 'How far the van was behind the timetable at its newest fix.';
comment on column run_tracking.last_fix_at is 'When the newest fix was recorded.';
comment on column run_tracking.is_summarized is 'True once the ended run has been learned from.';

create table run_summary (
  run_id uuid primary key references run,
  route_id uuid not null references route,
  departs_at timestamptz not null,
  summary jsonb not null,
  sample_count int not null,
  formula_error_seconds float8 not null,
  learned_error_seconds float8 not null
);
create index on run_summary (route_id, departs_at);
comment on table run_summary is 'What the learned estimator keeps from a finished run.';
comment on column run_summary.run_id is 'The run.';
comment on column run_summary.route_id is 'Its route.';
comment on column run_summary.departs_at is 'Its timetabled departure.';
comment on column run_summary.summary is 'Travel times along the route.';
comment on column run_summary.sample_count is 'Estimates that were scored.';
comment on column run_summary.formula_error_seconds is 'Sum of the formula''s absolute errors.';
comment on column run_summary.learned_error_seconds is 'Sum of the learned estimator''s absolute errors.';

create table stop_arrival (
  run_id uuid not null references run,
  stop_id uuid not null,
  delay_seconds int not null,
  primary key (run_id, stop_id)
);
comment on table stop_arrival is 'How late a finished run reached a stop.';
comment on column stop_arrival.run_id is 'The run.';
comment on column stop_arrival.stop_id is 'The stop, which may since have been deleted.';
comment on column stop_arrival.delay_seconds is 'Arrival minus the timetabled time. Negative if early.';
