create trigger refuse_insert before insert on run
  for each row
  when (app.is_operator() or new.departs_at is null or new.status <> 'scheduled' or new.seats_taken <> 0)
  execute function app.refuse_edit('Runs are created from schedules.',
    'For an extra date: INSERT INTO schedule_exception (schedule_id, date, is_running) VALUES (..., ..., true);');

create trigger refuse_delete before delete on run
  for each row when (app.is_direct_edit())
  execute function app.refuse_edit('A run cannot be deleted: its schedule would create it again.',
    'Set status = ''cancelled''. That cancels its bookings and tells the riders.');

create trigger refuse_time_change before update on run
  for each row when (
    app.is_direct_edit()
    and (old.id, old.schedule_id, old.route_id, old.date, old.departs_at, old.time_zone)
      is distinct from (new.id, new.schedule_id, new.route_id, new.date, new.departs_at, new.time_zone)
  )
  execute function app.refuse_edit('A run''s route, date and time come from its schedule.',
    'Change the schedule, or cancel this run and add another departure.');

create trigger refuse_seat_count_change before update on run
  for each row when (app.is_direct_edit() and old.seats_taken is distinct from new.seats_taken)
  execute function app.refuse_edit('seats_taken is counted from the bookings.',
    'Cancel or add a booking, or change vehicle_capacity.');

create trigger refuse_history_change before update on run
  for each row when (
    app.is_direct_edit()
    and old.status in ('finished', 'cancelled')
    and (old.driver_id, old.vehicle_plate, old.vehicle_capacity, old.started_at, old.finished_at)
      is distinct from (new.driver_id, new.vehicle_plate, new.vehicle_capacity, new.started_at, new.finished_at)
  )
  execute function app.refuse_edit('This run is over, and keeps what was true at the time.',
    'Add AND status = ''scheduled'' to change only the runs still to come.');

create trigger refuse_record_change before update on run
  for each row when (
    old.status = new.status
    and (old.started_at, old.finished_at, old.is_closed_by_job)
      is distinct from (new.started_at, new.finished_at, new.is_closed_by_job)
    and app.is_operator()
  )
  execute function app.refuse_edit('When and how a run started and finished is recorded automatically.',
    'Change only status, to in_progress or finished.');

create function app.explain_capacity_violation() returns trigger
language plpgsql as $$
begin
  if new.vehicle_capacity < old.vehicle_capacity then
    perform app.refuse('invalid_edit',
      format('The run on %s has %s seats taken, so it cannot have only %s.',
        app.format_date(new.date), new.seats_taken, new.vehicle_capacity),
      format('To cancel the newest bookings and tell their riders: SELECT ops.swap_van(%L, %s);',
        new.id, new.vehicle_capacity));
  end if;
  perform app.refuse('run_full', format('The run on %s is full.', app.format_date(new.date)),
    'Choose another run, or raise its vehicle_capacity.');
end $$;

create trigger verify_capacity before update on run
  for each row when (new.seats_taken > new.vehicle_capacity)
  execute function app.explain_capacity_violation();

create function app.get_start_opening(departs_at timestamptz) returns timestamptz
language sql stable
return departs_at - interval '60 minutes';

create function app.change_run_status() returns trigger
language plpgsql as $$
begin
  if (old.status::text, new.status::text) not in (
    ('scheduled', 'in_progress'), ('scheduled', 'cancelled'),
    ('in_progress', 'finished'), ('in_progress', 'cancelled')
  ) then
    perform app.refuse('invalid_transition',
      format('The run on %s is %s, so it cannot become %s.', app.format_date(old.date),
        replace(old.status::text, '_', ' '), replace(new.status::text, '_', ' ')),
      'A run goes from scheduled to in_progress to finished, and can be cancelled until it has finished. '
      'To leave out runs that are over, add AND status = ''scheduled''.');
  end if;
  if new.status = 'in_progress' and get_current_time() < app.get_start_opening(new.departs_at) then
    perform app.refuse('too_early',
      format('This run can start from %s on %s.',
        app.format_time(app.get_start_opening(new.departs_at), new.time_zone), app.format_date(new.date)),
      'A run can start from 60 minutes before it leaves.');
  end if;
  if new.status = 'in_progress' then
    new.started_at := coalesce(new.started_at, get_current_time());
  elsif new.status = 'finished' then
    new.finished_at := coalesce(new.finished_at, get_current_time());
  end if;
  return new;
end $$;

create trigger change_status before update on run
  for each row when (old.status <> new.status) execute function app.change_run_status();
