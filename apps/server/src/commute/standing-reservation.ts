import type * as contract from '@shuttle/domain/contract/commute';
import { waitForConfirmation } from '../bookings/confirm-booking';
import { quoteFare, type Quote } from '../bookings/quote-fare';
import { sql, type Queryable } from '../database/database';
import { requireFound } from '../http/errors';
import type { RequestContext } from '../http/route';
import type { Dependencies } from '../services';

const RENEWAL_BATCH_SIZE = 20;
const NOUN = 'standing reservation';

type NewStanding = {
  rider_id: string;
  schedule_id: string;
  weekdays: number[];
  start_date: string;
};

async function renewStanding(db: Queryable, standingId: string): Promise<void> {
  await db.query(sql`select app.renew_standing_reservation(${standingId})`);
}

/** A second one on the same departure adds its days to the first, and replaces its stops. */
export async function createStandingReservation(
  db: Queryable,
  standing: NewStanding,
  quote: Quote,
) {
  const { id } = await db.queryOne<{ id: string }>(sql`
    insert into standing_reservation as standing (
      rider_id, schedule_id, weekdays, starts_on, pickup_stop_id, dropoff_stop_id,
      km, rate_cents_per_km, price_cents, accepted_price_cents
    )
    values (
      ${standing.rider_id}, ${standing.schedule_id}, ${standing.weekdays}, ${standing.start_date},
      ${quote.pickup_stop_id}, ${quote.dropoff_stop_id},
      ${quote.km}, ${quote.rate_cents_per_km}, ${quote.price_cents}, ${quote.price_cents}
    )
    on conflict (rider_id, schedule_id) do update set
      weekdays = array(select distinct unnest(standing.weekdays || excluded.weekdays) order by 1),
      starts_on = excluded.starts_on,
      pickup_stop_id = excluded.pickup_stop_id,
      dropoff_stop_id = excluded.dropoff_stop_id,
      km = excluded.km,
      rate_cents_per_km = excluded.rate_cents_per_km,
      price_cents = excluded.price_cents,
      accepted_price_cents = excluded.price_cents,
      resumed_at = excluded.resumed_at,
      announced_pause_reason = null
    returning id`);
  await renewStanding(db, id);
}

export async function changeStandingDays(
  context: RequestContext<typeof contract.changeStandingDays>,
) {
  const { db, jobs, user, params, body } = context;
  await db.transaction(async (transaction) => {
    const locked = await transaction.query<{ weekdays: number[] }>(sql`
      select weekdays from standing_reservation where id = ${params.id} and rider_id = ${user.id} for update`);
    const droppedDays = requireFound(locked, NOUN).weekdays.filter(
      (day) => !body.weekdays.includes(day),
    );
    await transaction.query(sql`
      update standing_reservation set weekdays = ${body.weekdays} where id = ${params.id}
      returning app.cancel_standing_trips(standing_reservation, ${droppedDays})`);
    await renewStanding(transaction, params.id);
  });
  await waitForConfirmation(jobs);
}

export async function resumeStanding(context: RequestContext<typeof contract.resumeStanding>) {
  const { db, jobs, user, params, body } = context;
  const stops = await db.query<{ pickup_stop_id: string; dropoff_stop_id: string }>(sql`
    select pickup_stop_id, dropoff_stop_id from standing_reservation
    where id = ${params.id} and rider_id = ${user.id}`);
  const quote = await quoteFare(db, { ...requireFound(stops, NOUN), ...body });
  await db.query(sql`
    update standing_reservation set
      km = ${quote.km},
      rate_cents_per_km = ${quote.rate_cents_per_km},
      price_cents = ${quote.price_cents},
      accepted_price_cents = ${quote.price_cents},
      resumed_at = get_current_time(),
      announced_pause_reason = null
    where id = ${params.id}`);
  await renewStanding(db, params.id);
  await waitForConfirmation(jobs);
}

export async function endStanding({
  db,
  user,
  params,
  body,
}: RequestContext<typeof contract.endStanding>) {
  const ended = await db.query(sql`
    delete from standing_reservation where id = ${params.id} and rider_id = ${user.id}
    returning app.cancel_standing_trips(standing_reservation, case when ${body.cancel_trips} then weekdays end)`);
  requireFound(ended, NOUN);
}

/** The renewal job. The confirm_booking job then settles what it reserved. */
export async function renewStandingReservations({ db }: Dependencies): Promise<boolean> {
  const renewed = await db.query(sql`
    select app.renew_standing_reservation(id)
    from unnest(array(
      select id from standing_reservation where next_renewal_at <= get_current_time()
      order by next_renewal_at limit ${RENEWAL_BATCH_SIZE}
      for no key update skip locked
    )) id`);
  return renewed.length === RENEWAL_BATCH_SIZE;
}
