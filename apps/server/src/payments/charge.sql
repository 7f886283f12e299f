create function app.create_charge() returns trigger
language plpgsql as $$
begin
  insert into charge (booking_id, rider_id, amount_cents, currency, billed_on)
  select new.id, new.rider_id, new.price_cents, new.currency, date from run where id = new.run_id;
  return null;
end $$;

create trigger create_charge after update on booking
  for each row when (old.status <> new.status and new.status = 'completed')
  execute function app.create_charge();

-- A processor may forget an idempotency key after 24 hours, and would then debit again.
create function app.is_outcome_unknown(attempt_created_at timestamptz) returns boolean
language sql stable
return attempt_created_at <= get_current_time() - interval '20 hours';

create function app.update_charge() returns trigger
language plpgsql as $$
begin
  if (old.booking_id, old.amount_cents, old.currency, old.billed_on)
      <> (new.booking_id, new.amount_cents, new.currency, new.billed_on)
    or (old.settled_on is not null and (old.status, old.settled_on) is distinct from (new.status, new.settled_on))
  then
    perform app.refuse('invalid_edit', 'A charge keeps its amount, and a settled charge stays settled.',
      'Use ops.write_off_charge or ops.record_refund.');
  end if;

  if old.settled_on is null and new.status in ('succeeded', 'written_off') then
    new.settled_on := app.get_accounting_date();
    new.next_attempt_at := null;
    new.is_retry_requested := false;
  end if;
  if old.settled_on is null then
    new.updated_at := get_current_time();
  end if;
  return new;
end $$;

create trigger update_charge before update on charge
  for each row execute function app.update_charge();

create trigger refuse_delete before delete on charge
  for each row execute function app.refuse_edit('A charge cannot be deleted.',
    'Use ops.write_off_charge or ops.record_refund.');

create function app.announce_refusal() returns trigger
language plpgsql as $$
begin
  if new.status = 'failed' then
    perform app.send_notice(new.rider_id, 'payment_failed', 'Payment failed — update card',
      format('We could not charge your trip on %s. You keep your seats, and can book again once it is paid.',
        app.format_date(new.billed_on)),
      '/payment');
  elsif new.attempts = 1 then
    perform app.send_notice(new.rider_id, 'payment_refused', 'Your card was declined',
      format('The payment for your trip on %s did not go through. We will try again, or you can change your card.',
        app.format_date(new.billed_on)),
      '/payment');
  end if;
  return null;
end $$;

create trigger announce_refusal after update on charge
  for each row when (old.attempts < new.attempts) execute function app.announce_refusal();

-- Waitlists skip a blocked rider, so a seat that came free meanwhile may still be free.
create function app.resume_waitlists() returns trigger
language plpgsql as $$
begin
  perform app.serve_waitlist(run_id)
  from (select run_id from waitlist_entry where rider_id = new.rider_id order by run_id) runs;
  return null;
end $$;

create trigger resume_waitlists after update on charge
  for each row when (old.status = 'failed' and new.status <> 'failed')
  execute function app.resume_waitlists();

create view app.receipt as
select
  charge.id,
  charge.rider_id,
  booking.id as booking_id,
  booking.pickup_at,
  charge.billed_on as date,
  app.format_time(booking.pickup_at, run.time_zone) as pickup_time,
  booking.route_name,
  booking.pickup_name,
  booking.dropoff_name,
  booking.km,
  charge.amount_cents,
  charge.currency,
  charge.status,
  charge.processor_ref,
  (select coalesce(sum(amount_cents), 0) from refund where charge_id = charge.id) as refunded_cents
from booking
join charge on charge.booking_id = booking.id
join run on run.id = booking.run_id;
