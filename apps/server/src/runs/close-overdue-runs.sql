create function app.close_overdue_runs(batch_size int) returns int
language plpgsql as $$
declare
  overdue_run_ids uuid[] := array(
    select run.id
    from run
    left join run_tracking on run_tracking.run_id = run.id
    where run.status in ('scheduled', 'in_progress')
      and run.departs_at <= get_current_time()
      and run.departs_at + app.get_route_duration(run.route_id) + interval '3 hours' <= get_current_time()
      and coalesce(last_fix_at, '-infinity') + interval '1 hour' <= get_current_time()
    limit batch_size
    for no key update of run skip locked
  );
begin
  update run set
    status = case status when 'in_progress' then 'finished' else 'cancelled' end::run_status,
    is_closed_by_job = true,
    needs_review = seats_taken > 0
  where id = any (overdue_run_ids);
  return cardinality(overdue_run_ids);
end $$;
