import { raw } from 'sql-template-tag';
import { sql, type Queryable } from '../database/database';
import { priceRow, type FareBasis } from '../routes/price-row';
import type { Dependencies } from '../services';

type PricedTable = 'standing_reservation' | 'waitlist_entry';

const RIDER_BATCH_SIZE = 100;

/** The rows whose rate or distance has changed since they were priced. */
function selectOutdatedRows(table: PricedTable) {
  return sql`
    select priced.id, rider_id, pickup_km, dropoff_km, basis.rate_cents_per_km
    from ${raw(table)} priced
    join app.fare_basis basis using (pickup_stop_id, dropoff_stop_id)
    where (priced.km, priced.rate_cents_per_km) <> (basis.km, basis.rate_cents_per_km)`;
}

/** Returns the ids of the repriced rows. One that is now above its accepted price is paused. */
async function repriceRows(transaction: Queryable, table: PricedTable, riderIds: string[]) {
  const outdated = await transaction.query<FareBasis & { id: string }>(sql`
    ${selectOutdatedRows(table)} and rider_id = any (${riderIds})
    order by priced.id
    for no key update of priced`);
  const quotes = outdated.map(priceRow);
  await transaction.query(sql`
    update ${raw(table)} priced
    set km = quote.km, rate_cents_per_km = quote.rate_cents_per_km, price_cents = greatest(quote.price_cents, 0)
    from json_to_recordset(${JSON.stringify(quotes)})
      as quote (id uuid, km numeric, rate_cents_per_km int, price_cents int)
    where priced.id = quote.id`);
  return quotes.map(({ id }) => id);
}

/** Reprices all of a rider's rows together, so that they get one notice. Returns the rider count. */
async function repriceRiders(transaction: Queryable): Promise<number> {
  const riders = await transaction.query<{ rider_id: string }>(sql`
    select distinct rider_id
    from (${selectOutdatedRows('standing_reservation')} union all ${selectOutdatedRows('waitlist_entry')}) outdated
    limit ${RIDER_BATCH_SIZE}`);
  const riderIds = riders.map((rider) => rider.rider_id);
  const standingIds = await repriceRows(transaction, 'standing_reservation', riderIds);
  await transaction.query(sql`select app.announce_pauses(${standingIds})`);
  await transaction.query(
    sql`select app.renew_standing_reservation(id) from unnest(${standingIds}::uuid[]) id`,
  );
  await repriceRows(transaction, 'waitlist_entry', riderIds);
  return riderIds.length;
}

/** Gives out the seats that came free while their waitlist was paused, blocked or being repriced. */
async function serveWaitlists(db: Queryable): Promise<void> {
  const runs = await db.query<{ id: string }>(sql`
    select id from run
    where id in (select run_id from waitlist_entry where price_cents <= accepted_price_cents)
      and seats_taken < vehicle_capacity`);
  for (const run of runs) await db.query(sql`select app.serve_waitlist(${run.id})`);
}

export async function refreshPrices({ db }: Dependencies): Promise<boolean> {
  const riderCount = await db.runTransaction(repriceRiders);
  await serveWaitlists(db);
  return riderCount === RIDER_BATCH_SIZE;
}
