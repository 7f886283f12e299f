create table payment_method (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references profile on delete cascade,
  provider_token text not null,
  brand text not null,
  last4 char(4) not null,
  is_default boolean not null default true
);
create index on payment_method (user_id);
create unique index payment_method_one_default on payment_method (user_id) where is_default;
comment on table payment_method is 'A rider''s stored card.';
comment on column payment_method.id is 'Generated.';
comment on column payment_method.user_id is 'The rider.';
comment on column payment_method.provider_token is 'The processor''s token. Operators cannot read it.';
comment on column payment_method.brand is 'Such as Visa.';
comment on column payment_method.last4 is 'Last four digits of the card number.';
comment on column payment_method.is_default is 'The card that is charged.';

create type charge_status as enum ('pending', 'succeeded', 'failed', 'written_off');

create table charge (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null unique references booking,
  amount_cents int not null check (amount_cents >= 0),
  status charge_status not null default 'pending',
  attempts int not null default 0,
  processor_ref text,
  updated_at timestamptz not null default get_current_time(),
  currency char(3) not null,
  rider_id uuid references profile on delete set null,
  billed_on date not null,
  settled_on date,
  note text,
  next_attempt_at timestamptz default get_current_time(),
  is_retry_requested boolean not null default false,
  constraint charge_settlement_has_date
    check ((status in ('succeeded', 'written_off')) = (settled_on is not null))
);
create index on charge (rider_id, billed_on);
create index on charge (billed_on);
create index charge_unpaid_idx on charge (rider_id) where settled_on is null;
create index charge_due_idx on charge (next_attempt_at) where next_attempt_at is not null;
create index charge_retry_idx on charge (rider_id) where is_retry_requested;
comment on table charge is 'The price of one completed trip. Change it only through the ops functions.';
comment on column charge.id is 'Generated.';
comment on column charge.booking_id is 'The trip.';
comment on column charge.amount_cents is 'The booked price.';
comment on column charge.status is 'A failed charge blocks the rider''s new bookings.';
comment on column charge.attempts is 'Refused automatic attempts. The third makes the charge failed.';
comment on column charge.processor_ref is 'The processor''s reference for the last answered attempt.';
comment on column charge.updated_at is 'Last change.';
comment on column charge.currency is 'The booking''s currency.';
comment on column charge.rider_id is 'Empty after account deletion.';
comment on column charge.billed_on is 'The date of the run.';
comment on column charge.settled_on is 'Local date on which it was paid or written off.';
comment on column charge.note is 'Why it was written off. Cleared on account deletion.';
comment on column charge.next_attempt_at is 'When the next automatic attempt is due.';
comment on column charge.is_retry_requested is 'The rider saved a card or chose Pay now, and that attempt has not begun yet.';

create table charge_attempt (
  charge_id uuid primary key references charge,
  idempotency_key uuid not null default gen_random_uuid(),
  provider_token text,
  is_manual boolean not null,
  created_at timestamptz not null default get_current_time(),
  send_count int not null default 0,
  send_at timestamptz not null default get_current_time()
);
create index on charge_attempt (send_at);
comment on table charge_attempt is 'An attempt that the processor has not answered. Saved before the call, and repeated unchanged.';
comment on column charge_attempt.charge_id is 'The charge.';
comment on column charge_attempt.idempotency_key is 'Makes the processor debit at most once.';
comment on column charge_attempt.provider_token is 'The card when the attempt began. Empty if the rider had none.';
comment on column charge_attempt.is_manual is 'The rider started it, so a refusal is not counted.';
comment on column charge_attempt.created_at is 'After 20 hours it is not sent again. See ops.settle_unknown_charge.';
comment on column charge_attempt.send_count is 'How often it has been sent.';
comment on column charge_attempt.send_at is 'When it is sent next.';

create table refund (
  id uuid primary key default gen_random_uuid(),
  charge_id uuid not null references charge,
  amount_cents int not null check (amount_cents > 0),
  processor_ref text not null,
  refunded_on date not null,
  unique (charge_id, processor_ref)
);
comment on table refund is 'A refund made at the processor. See ops.record_refund.';
comment on column refund.id is 'Generated.';
comment on column refund.charge_id is 'The refunded charge.';
comment on column refund.amount_cents is 'All or part of the charge.';
comment on column refund.processor_ref is 'The processor''s reference for the refund.';
comment on column refund.refunded_on is 'Local date on which it was recorded.';
