create view ops.schedule_performance as
with recent_run as not materialized (
  select id, schedule_id, seats_taken, vehicle_capacity
  from run
  where status = 'finished' and departs_at between get_current_time() - interval '28 days' and get_current_time() + interval '1 day'
),
occupancy as (
  select schedule_id, count(*) as runs, sum(seats_taken) as bookings, sum(vehicle_capacity) as seats
  from recent_run group by schedule_id
),
no_show as (
  select schedule_id, count(*) as no_shows
  from recent_run join booking on booking.run_id = recent_run.id
  where booking.status = 'no_show'
  group by schedule_id
),
punctuality as (
  select schedule_id, avg(app.is_on_time(delay_seconds)::int) as on_time_share, avg(delay_seconds) as delay_seconds
  from recent_run join stop_arrival on stop_arrival.run_id = recent_run.id
  group by schedule_id
)
select
  route,
  departs,
  runs,
  bookings,
  round(100.0 * bookings / occupancy.seats) as occupancy_percent,
  coalesce(no_shows, 0) as no_shows,
  round(100.0 * coalesce(no_shows, 0) / nullif(bookings, 0)) as no_show_percent,
  round(100 * on_time_share) as on_time_percent,
  round(delay_seconds / 60, 1) as average_delay_minutes,
  schedule_id
from ops.timetable
join occupancy using (schedule_id)
left join no_show using (schedule_id)
left join punctuality using (schedule_id)
order by route, departs;
comment on view ops.schedule_performance is
  'Occupancy, no-shows and punctuality of each departure over the last 28 days.';

create view ops.eta_accuracy as
select
  route.name as route,
  route.eta_estimator as in_use,
  run_count as runs_measured,
  round(formula_error_seconds / sample_count) as formula_error_seconds,
  round(learned_error_seconds / sample_count) as learned_error_seconds,
  case when learned_error_seconds < formula_error_seconds then 'learned' else 'formula' end as more_accurate,
  route.id as route_id
from route
cross join lateral (
  select
    count(*) as run_count, sum(sample_count) as sample_count,
    sum(formula_error_seconds) as formula_error_seconds, sum(learned_error_seconds) as learned_error_seconds
  from (
    select * from run_summary where route_id = route.id and sample_count > 0 order by departs_at desc limit 30
  ) latest
) measured
where run_count > 0
order by route.name;
comment on view ops.eta_accuracy is 'Mean absolute error of both estimators over each route''s last 30 measured runs.';

create view ops.charge_list as
select
  receipt.date, profile.name as rider, profile.email, receipt.route_name as route,
  receipt.amount_cents, receipt.refunded_cents, receipt.status, receipt.processor_ref, receipt.id as charge_id
from app.receipt
left join profile on profile.id = receipt.rider_id;
comment on view ops.charge_list is 'Charges with their riders and refunds. Filter it by email or date.';

create view ops.monthly_accounts as
with daily as materialized (
  select billed_on, settled_on, status, sum(amount_cents) as cents
  from charge
  group by billed_on, settled_on, status
),
movement as (
  select billed_on as date, 'billed' as kind, cents from daily
  union all
  select settled_on, status::text, cents from daily where settled_on is not null
  union all
  select refunded_on, 'refunded', amount_cents from refund
),
-- A month with no movement still carries what is outstanding.
calendar as (
  select generate_series(
    date_trunc('month', min(date)::timestamp),
    greatest(max(date), app.get_accounting_date()),
    '1 month'
  ) as month_start
  from movement
),
monthly as (
  select
    to_char(month_start, 'YYYY-MM') as month,
    coalesce(sum(cents) filter (where kind = 'billed'), 0) as billed_cents,
    coalesce(sum(cents) filter (where kind = 'succeeded'), 0) as collected_cents,
    coalesce(sum(cents) filter (where kind = 'written_off'), 0) as written_off_cents,
    coalesce(sum(cents) filter (where kind = 'refunded'), 0) as refunded_cents
  from calendar
  left join movement on date_trunc('month', date::timestamp) = month_start
  group by month
)
select
  month,
  (select currency from setting) as currency,
  billed_cents,
  collected_cents,
  written_off_cents,
  sum(billed_cents - collected_cents - written_off_cents) over (order by month) as outstanding_cents,
  refunded_cents,
  collected_cents - refunded_cents as net_cash_cents
from monthly
order by month;
comment on view ops.monthly_accounts is
  'Outstanding at the end of a month = the month before + billed - collected - written off.';
