import { raw } from 'sql-template-tag';
import { sql, type Queryable } from '../database/database';
import { priceRow, type FareBasis } from '../routes/price-row';
import type { Dependencies } from '../services';

const BATCH_SIZE = 200;

/** Reprices the rows whose rate or distance has changed, and returns their ids. */
async function repriceRows(
  transaction: Queryable,
  table: 'standing_reservation' | 'waitlist_entry',
) {
  const outdated = await transaction.query<FareBasis & { id: string }>(sql`
    select priced.id, pickup_km, dropoff_km, basis.rate_cents_per_km
    from ${raw(table)} priced
    join app.fare_basis basis using (pickup_stop_id, dropoff_stop_id)
    where (priced.km, priced.rate_cents_per_km) <> (basis.km, basis.rate_cents_per_km)
    order by ${table === 'waitlist_entry' ? sql`sequence_number` : sql`resumed_at`}
    limit ${BATCH_SIZE}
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

/** A row whose new price is above the accepted one is thereby paused, and its rider is asked. */
export async function refreshPrices({ db }: Dependencies): Promise<boolean> {
  const standingCount = await db.transaction(async (transaction) => {
    const ids = await repriceRows(transaction, 'standing_reservation');
    await transaction.query(
      sql`select app.renew_standing_reservation(id) from unnest(${ids}::uuid[]) id`,
    );
    return ids.length;
  });
  const entryCount = await db.transaction(async (transaction) => {
    const ids = await repriceRows(transaction, 'waitlist_entry');
    await transaction.query(sql`select app.follow_waitlist_prices(${ids})`);
    return ids.length;
  });
  return Math.max(standingCount, entryCount) === BATCH_SIZE;
}
