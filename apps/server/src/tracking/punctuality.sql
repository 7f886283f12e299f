-- Drivers wait when they are early, so only lateness counts against a run.
create function app.is_on_time(delay_seconds int) returns boolean
language sql immutable parallel safe
return delay_seconds <= 5 * 60;

-- Per stop, over a departure's last 20 measured runs. A stop with fewer than ten is left out.
create function app.list_punctuality(schedule_id uuid)
returns table (stop_id uuid, on_time_count bigint, run_count bigint)
language sql stable as $$
  select stop_id, count(*) filter (where app.is_on_time(delay_seconds)), count(*)
  from stop_arrival
  where run_id = any (array(
    select id from run
    where run.schedule_id = list_punctuality.schedule_id
      and status = 'finished'
      and exists (select from stop_arrival where run_id = run.id)
    order by date desc
    limit 20
  ))
  group by stop_id
  having count(*) >= 10
$$;
