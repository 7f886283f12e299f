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

/** A weekday of a departure belongs to the rider's standing reservation that chose it last. */
async function claimWeekdays(transaction: Queryable, standingId: string): Promise<void> {
  const reduced = await transaction.query<{ id: string }>(sql`
    update standing_reservation other
    set weekdays = array(select unnest(other.weekdays) except select unnest(claimant.weekdays) order by 1)
    from standing_reservation claimant
    where claimant.id = ${standingId}
      and other.id <> claimant.id
      and (other.rider_id, other.schedule_id) = (claimant.rider_id, claimant.schedule_id)
    returning other.id`);
  await transaction.query(sql`
    delete from standing_reservation where id = any (${reduced.map(({ id }) => id)}) and weekdays = '{}'`);
}

/** Never merged with an earlier one, whose days would then be booked with these stops and dates. */
export async function createStandingReservation(
  transaction: Queryable,
  standing: NewStanding,
  quote: Quote,
) {
  const { id } = await transaction.queryOne<{ id: string }>(sql`
    insert into standing_reservation (
      rider_id, schedule_id, weekdays, starts_on, pickup_stop_id, dropoff_stop_id,
      km, rate_cents_per_km, price_cents, accepted_price_cents
    )
    values (
      ${standing.rider_id}, ${standing.schedule_id}, ${standing.weekdays}, ${standing.start_date},
      ${quote.pickup_stop_id}, ${quote.dropoff_stop_id},
      ${quote.km}, ${quote.rate_cents_per_km}, ${quote.price_cents}, ${quote.price_cents}
    )
    returning id`);
  await claimWeekdays(transaction, id);
  await renewStanding(transaction, id);
}

export async function changeStandingDays(
  context: RequestContext<typeof contract.changeStandingDays>,
) {
  const { db, jobs, user, params, body } = context;
  await db.runTransaction(async (transaction) => {
    const locked = await transaction.query<{ weekdays: number[] }>(sql`
      select weekdays from standing_reservation where id = ${params.id} and rider_id = ${user.id} for update`);
    const droppedDays = requireFound(locked, NOUN).weekdays.filter(
      (day) => !body.weekdays.includes(day),
    );
    await transaction.query(sql`
      update standing_reservation set weekdays = ${body.weekdays} where id = ${params.id}
      returning app.cancel_standing_trips(standing_reservation, ${droppedDays})`);
    await claimWeekdays(transaction, params.id);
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
