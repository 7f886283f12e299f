create view app.run_problem as
select run.id as run_id, problem.*
from run
left join run_tracking on run_tracking.run_id = run.id
cross join lateral (values
  ('no driver', run.driver_id is null, 'Use ops.assign_driver, or cancel the run.'),
  ('late to start',
    run.status = 'scheduled' and run.departs_at + interval '5 minutes' <= get_current_time(),
    'Call the driver. Use ops.notify_run to tell the riders.'),
  ('silent van',
    run.status = 'in_progress' and coalesce(last_fix_at, run.started_at) + interval '2 minutes' < get_current_time(),
    'Call the driver: their phone is not sending its position.')
) as problem (problem, applies, next_step)
where applies
  and run.status in ('scheduled', 'in_progress')
  -- Without a lower bound, the planner expects a third of all runs.
  and run.departs_at > '-infinity' and run.departs_at < get_current_time() + interval '3 days'
union all
select run_id, 'double-booked ' || resource, true,
  format('The %s is also on %s. Use ops.assign_driver.', resource, other_run)
from app.list_run_overlaps(get_current_time() + interval '3 days')
union all
select id, status || ' by the job', true, 'Ask the driver who rode, then set needs_review = false on the run.'
from run
where needs_review;

create view ops.attention as
select
  problem,
  concat_ws(' ', run.date, app.format_time(run.departs_at, run.time_zone), route.name) as subject,
  next_step,
  run.id
from app.run_problem
join run on run.id = run_id
join route on route.id = run.route_id
union all
select
  'late boarding mark',
  format('%s was marked %s on %s, %s', coalesce(rider, 'A rider'), late_mark.status, app.format_date(date), pickup_time),
  'Use ops.settle_late_mark.',
  booking_id
from late_mark
join ops.passenger_list using (booking_id)
where is_accepted is null
union all
select
  case when app.is_outcome_unknown(attempt.created_at) then 'unknown charge' else 'failed charge' end,
  format('%s cents from %s for %s', amount_cents, profile.email, app.format_date(billed_on)),
  case when app.is_outcome_unknown(attempt.created_at)
    then format('Look up key %s at the processor, then use ops.settle_unknown_charge.', idempotency_key)
    else 'The rider is blocked until they pay, or you use ops.write_off_charge.'
  end,
  charge.id
from charge
left join charge_attempt attempt on attempt.charge_id = charge.id
left join profile on profile.id = charge.rider_id
where charge.settled_on is null and (charge.status = 'failed' or app.is_outcome_unknown(attempt.created_at))
union all
select
  'stalled job',
  coalesce(name || ' last ran at ' || to_char(succeeded_at at time zone time_zone, 'YYYY-MM-DD HH24:MI'),
    'No job has run yet'),
  'Check that a server is running, and read its log.',
  null
from setting
left join job_status on true
where coalesce(succeeded_at, '-infinity') < get_current_time() - interval '15 minutes'
order by problem, subject;
comment on view ops.attention is 'What needs you now, with the next step. Empty when all is well.';
