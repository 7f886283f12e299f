create function app.holds_seat(status booking_status) returns boolean
language sql immutable parallel safe
return status in ('confirmed', 'boarded', 'no_show', 'completed');

-- run_within_capacity checks the count, so no statement from any source can oversell a run.
create function app.count_inserted_seats() returns trigger
language plpgsql as $$
declare
  inserted record;
begin
  for inserted in select run_id, rider_id from new_rows where app.holds_seat(status) loop
    update run set seats_taken = seats_taken + 1 where id = inserted.run_id;
    perform app.publish_user_change(inserted.rider_id, 'bookings');
  end loop;
  return null;
end $$;

create trigger count_inserted_seats after insert on booking
  referencing new table as new_rows
  for each statement execute function app.count_inserted_seats();

create function app.count_updated_seats() returns trigger
language plpgsql as $$
declare
  run_ids uuid[];
  seat_deltas int[];
begin
  select array_agg(run_id), array_agg(seat_delta) into run_ids, seat_deltas
  from (
    select run_id, sum(seat_delta) as seat_delta
    from (
      select run_id, 1 as seat_delta from new_rows where app.holds_seat(status)
      union all
      select run_id, -1 from old_rows where app.holds_seat(status)
    ) seat_changes
    group by run_id
  ) run_changes
  where seat_delta <> 0;

  -- Through arrays, because a cached plan keeps the size of the first transition table it saw.
  update run set seats_taken = seats_taken + change.seat_delta
  from unnest(run_ids, seat_deltas) as change (run_id, seat_delta)
  where run.id = change.run_id;

  perform app.publish_user_change(rider_id, 'bookings') from new_rows group by rider_id;
  return null;
end $$;

create trigger count_updated_seats after update on booking
  referencing old table as old_rows new table as new_rows
  for each statement execute function app.count_updated_seats();
