create function app.normalize_email(email text) returns text
language plpgsql as $$
begin
  email := nullif(lower(btrim(email)), '');
  if email !~ '^[^@\s]+@[^@\s]+\.[^@\s]+$' then
    perform app.refuse('invalid_edit', format('"%s" is not an email address.', email),
      'Write it like ana@example.com.');
  end if;
  return email;
end $$;

create function app.normalize_profile() returns trigger
language plpgsql as $$
begin
  new.email := app.normalize_email(new.email);
  new.name := nullif(btrim(new.name), '');
  return new;
end $$;

create trigger normalize before insert or update of email, name on profile
  for each row execute function app.normalize_profile();

create function app.has_upcoming_bookings(user_id uuid) returns boolean
language sql stable
return exists (
  select from booking
  join run on run.id = booking.run_id
  where rider_id = user_id
    and booking.status not in ('cancelled', 'completed')
    and run.status in ('scheduled', 'in_progress')
);

create function app.has_unpaid_charges(user_id uuid) returns boolean
language sql stable
return exists (select from charge where rider_id = user_id and settled_on is null);

create function app.change_role() returns trigger
language plpgsql as $$
begin
  if new.role = 'driver' and (app.has_upcoming_bookings(new.id) or app.has_unpaid_charges(new.id)) then
    perform app.refuse('invalid_edit', 'This person has upcoming trips or unpaid charges as a rider.',
      'A driver cannot see or pay for them. Cancel or settle them first, or use another email address.');
  end if;
  if new.role = 'rider' and (
    exists (select from run where driver_id = new.id and status in ('scheduled', 'in_progress'))
    or exists (select from schedule where driver_id = new.id)
  ) then
    perform app.refuse('invalid_edit', 'This driver still has runs to drive.',
      'Give their schedules and runs to another driver first, or clear driver_id on them.');
  end if;
  delete from standing_reservation where rider_id = new.id;
  delete from waitlist_entry where rider_id = new.id;
  return new;
end $$;

create trigger change_role before update of role on profile
  for each row when (old.role <> new.role) execute function app.change_role();

-- Foreign keys remove the personal rows and detach the financial ones.
create function app.prepare_account_deletion() returns trigger
language plpgsql as $$
begin
  if app.has_upcoming_bookings(old.id) then
    perform app.refuse('has_upcoming_bookings',
      'You still have upcoming trips. Cancel or take them, then delete your account.',
      'Cancel the rider''s upcoming bookings first.');
  end if;
  if app.has_unpaid_charges(old.id) then
    perform app.refuse('has_unpaid_charges',
      'You have a trip that is not paid yet. Pay for it, then delete your account.',
      'Wait for the payment, or use ops.write_off_charge.');
  end if;
  if exists (select from run where driver_id = old.id and status = 'in_progress') then
    perform app.refuse('has_run_in_progress', 'Finish your run, then delete your account.',
      'Finish the run or give it to another driver first.');
  end if;
  update charge set note = null where rider_id = old.id and note is not null;
  return old;
end $$;

create trigger prepare_deletion before delete on profile
  for each row execute function app.prepare_account_deletion();
