import type { PricedStops } from '@shuttle/domain/contract/bookings';
import { ApiError } from '@shuttle/domain/contract/errors';
import { formatMoney } from '@shuttle/domain/money';
import type { Fare } from '@shuttle/domain/price';
import { sql, type Queryable } from '../database/database';
import { priceRow, type FareBasis } from '../routes/price-row';

type Journey = { pickup_stop_id: string; dropoff_stop_id: string; route_id: string; today: string };

export type Quote = Journey & FareBasis & Fare;

/** Prices a journey, and refuses it unless that is the price that the rider saw. */
export async function quoteFare(db: Queryable, stops: PricedStops): Promise<Quote> {
  const [basis] = await db.query<Journey & FareBasis & { currency: string }>(sql`
    select *, (select currency from setting), app.get_local_date(time_zone) as today
    from app.fare_basis
    where pickup_stop_id = ${stops.pickup_stop_id}
      and dropoff_stop_id = ${stops.dropoff_stop_id}
      and is_bookable`);
  if (!basis) {
    throw new ApiError(
      409,
      'invalid_stops',
      'No van goes from that pickup to that drop-off. Search again.',
    );
  }

  const quote = priceRow(basis);
  if (quote.price_cents !== stops.expected_price_cents) {
    const price = formatMoney(quote.price_cents, quote.currency);
    throw new ApiError(
      409,
      'price_changed',
      `The price has changed to ${price} a trip. Nothing was booked.`,
    );
  }
  return quote;
}

/** The app.seat_request argument of the booking functions. */
export function toSeatRequest(riderId: string, quote: Quote) {
  return sql`(
    ${riderId}, ${quote.pickup_stop_id}, ${quote.dropoff_stop_id}, ${quote.km}, ${quote.price_cents}
  )::app.seat_request`;
}
