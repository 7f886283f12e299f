create function app.lock_charge(charge_id uuid) returns charge
language plpgsql as $$
declare
  locked charge;
begin
  select * into locked from charge where id = charge_id for no key update;
  perform app.require_found(found, 'charge', 'ops.charge_list');
  return locked;
end $$;

create function ops.write_off_charge(charge_id uuid, reason text default null) returns text
language plpgsql as $$
declare
  target charge := app.lock_charge(charge_id);
begin
  if target.settled_on is not null then
    perform app.refuse('invalid_edit', 'That charge is already paid or written off.',
      'To give money back, refund it at the processor and use ops.record_refund.');
  end if;
  if exists (select from charge_attempt attempt where attempt.charge_id = target.id) then
    perform app.refuse('invalid_edit', 'The processor may have taken this payment: it has not answered yet.',
      'Wait for its answer. After 20 hours the charge shows in ops.attention, for ops.settle_unknown_charge.');
  end if;
  update charge set status = 'written_off', note = reason where id = target.id;
  perform app.send_notice(target.rider_id, 'written_off', 'Nothing to pay',
    'We have waived a payment that you owed. Receipts has the details.', '/receipts',
    once_per => app.get_transaction_key());
  return format('Wrote off %s cents.', target.amount_cents);
end $$;
comment on function ops.write_off_charge is 'Gives up an unpaid charge, so that it no longer blocks the rider.';

create function ops.record_refund(charge_id uuid, amount_cents int, processor_ref text) returns text
language plpgsql as $$
declare
  target charge := app.lock_charge(charge_id);
  refundable_cents int := target.amount_cents - (select refunded_cents from app.receipt where id = target.id);
begin
  if target.status <> 'succeeded' then
    perform app.refuse('invalid_edit', 'That charge was not paid, so there is nothing to refund.',
      'To forgive an unpaid charge, use ops.write_off_charge.');
  end if;
  if (amount_cents between 1 and refundable_cents) is not true then
    perform app.refuse('invalid_edit',
      format('A refund of %s cents is not possible: %s cents are left to refund.', amount_cents, refundable_cents),
      'Give the amount in cents. ops.charge_list shows what was refunded already.');
  end if;

  insert into refund (charge_id, amount_cents, processor_ref, refunded_on)
  values (target.id, amount_cents, app.require_text(processor_ref, 'The processor''s reference'),
    app.get_accounting_date())
  on conflict do nothing;
  if not found then
    perform app.refuse('invalid_edit', 'A refund with that reference is already recorded.',
      'Each refund at the processor has its own reference.');
  end if;

  perform app.send_notice(target.rider_id, 'refund', 'Refund on its way',
    format('We sent a refund for your trip on %s to your card.', app.format_date(target.billed_on)), '/receipts');
  perform app.publish_user_change(target.rider_id, 'charges');
  return format('Recorded a refund of %s cents.', amount_cents);
end $$;
comment on function ops.record_refund is 'Records a refund that you made at the processor. It moves no money.';

create function ops.settle_unknown_charge(charge_id uuid, was_debited boolean, processor_ref text default null)
returns text
language plpgsql as $$
declare
  target charge := app.lock_charge(charge_id);
begin
  delete from charge_attempt attempt
  where attempt.charge_id = target.id and app.is_outcome_unknown(created_at) and was_debited is not null;
  if not found then
    perform app.refuse('invalid_edit', 'Only a charge of unknown outcome can be settled, with true or false.',
      'ops.attention lists a charge as unknown once the processor has not answered for 20 hours.');
  end if;

  insert into audit_log (table_name, operation, row_id, new_values)
  values ('charge', 'UPDATE', target.id, jsonb_build_object('was_debited', was_debited));
  if was_debited then
    update charge set status = 'succeeded', processor_ref = settle_unknown_charge.processor_ref
    where id = target.id;
    return 'Recorded as paid.';
  end if;
  return 'Recorded as not debited. The charge is still owed, and can be tried again.';
end $$;
comment on function ops.settle_unknown_charge is
  'Records what the processor''s dashboard says about a charge that it never answered.';

create function ops.settle_late_mark(booking_id uuid, accept boolean) returns text
language plpgsql as $$
declare
  marked booking := (select booking from booking where id = booking_id);
  existing charge := (select charge from charge where charge.booking_id = marked.id);
  mark booking_status;
begin
  update late_mark set is_accepted = accept
  where late_mark.booking_id = marked.id and is_accepted is null and accept is not null
  returning status into mark;
  perform app.require_found(found, 'unsettled mark', 'ops.attention');
  if not accept then
    return 'The mark was dismissed.';
  end if;

  perform app.refuse('invalid_edit', 'That run has not started, so the mark cannot be applied yet.',
    'Accept it once the run is in progress or over.')
  from run where id = marked.run_id and status = 'scheduled';

  if exists (select from run where id = marked.run_id and status = 'in_progress') then
    update booking set status = mark where id = marked.id;
    return 'The mark was applied to the run in progress.';
  elsif mark = 'boarded' then
    if marked.rider_id is null then
      perform app.refuse('invalid_edit', 'The rider has deleted their account, so they cannot be charged.',
        'Dismiss the mark with accept => false.');
    end if;
    update booking set status = 'completed' where id = marked.id;
    perform app.send_notice(marked.rider_id, 'trip_completed', 'Your trip is recorded',
      format('The driver has confirmed that you rode on %s, so we will charge the booked price.',
        (select app.format_date(date) from run where id = marked.run_id)),
      '/receipts');
    return 'The trip is completed, and will be charged at its booked price.';
  elsif existing.status in ('pending', 'failed') then
    return ops.write_off_charge(existing.id, 'The driver reported that the rider did not board.');
  elsif existing.status = 'succeeded' then
    return format('The rider has paid. Refund charge %s at the processor, then use ops.record_refund.', existing.id);
  end if;
  return 'The rider owes nothing for this trip.';
end $$;
comment on function ops.settle_late_mark is 'Accepts or dismisses a boarding mark that arrived too late to apply.';
