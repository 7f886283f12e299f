import type * as contract from '@shuttle/domain/contract/bookings';
import { ApiError } from '@shuttle/domain/contract/errors';
import { createStandingReservation } from '../commute/standing-reservation';
import { sql, type Queryable } from '../database/database';
import type { RequestContext } from '../http/route';
import type { JobRunner } from '../services';
import { waitForConfirmation } from './confirm-booking';
import { loadReservation } from './load-trips';
import { quoteFare, toSeatRequest, type Quote } from './quote-fare';

type Context = Pick<RequestContext<typeof contract.reserveSeats>, 'db' | 'user' | 'body'> & {
  jobs: Pick<JobRunner, 'run'>;
};

/** Returns false if another copy of the request has already inserted the bookings. */
async function insertBookings(
  db: Queryable,
  { user, body }: Context,
  quote: Quote,
): Promise<boolean> {
  const { is_new } = await db.queryOne<{ is_new: boolean }>(sql`
    select app.reserve_dates(
      ${body.id}, ${toSeatRequest(user.id, quote)},
      ${body.schedule_id}, ${body.weekdays}, ${body.start_date}, ${body.end_date}, ${body.keep_seat}
    ) as is_new`);
  return is_new;
}

async function createReservation(context: Context): Promise<void> {
  const { db, user, body } = context;
  const quote = await quoteFare(db, body);
  if (body.start_date < quote.today) {
    throw new ApiError(
      409,
      'start_date_in_past',
      'The start date is in the past. Choose today or later.',
    );
  }

  if (!body.keep_seat) {
    await insertBookings(db, context, quote);
    return;
  }
  await db.runTransaction(async (transaction) => {
    const isNew = await insertBookings(transaction, context, quote);
    if (isNew) await createStandingReservation(transaction, { ...body, rider_id: user.id }, quote);
  });
}

export async function reserveSeats(context: Context): Promise<contract.Reservation> {
  const { db, jobs, user, body } = context;
  try {
    await createReservation(context);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // A repeated request gets the first result, even if the price or the date has changed since.
    const [existing] = await db.query(sql`select true from reservation where id = ${body.id}`);
    if (!existing) throw error;
  }

  await waitForConfirmation(jobs);
  return loadReservation(db, user.id, body.id);
}
