import type { Trip } from '@shuttle/domain/contract/bookings';
import type * as contract from '@shuttle/domain/contract/commute';
import { limitUserAction } from '../accounts/rate-limits';
import { waitForConfirmation } from '../bookings/confirm-booking';
import { sql, type Queryable } from '../database/database';
import { requireFound } from '../http/errors';
import type { RequestContext } from '../http/route';

const MAX_AWAY_PERIODS_PER_HOUR = 30;

export async function previewAway(
  db: Queryable,
  riderId: string,
  range: contract.DateRange,
): Promise<contract.AwayOutcome> {
  const trips = await db.query<Trip & { is_cancellable: boolean }>(sql`
    select *, app.can_cancel_free(pickup_at) as is_cancellable
    from app.trip
    where rider_id = ${riderId}
      and is_upcoming
      and status in ('requested', 'confirmed')
      and date between ${range.start_date} and ${range.end_date}
    order by pickup_at`);
  return {
    cancelled: trips.filter((trip) => trip.is_cancellable),
    past_cutoff: trips.filter((trip) => !trip.is_cancellable),
  };
}

export async function addAwayPeriod(context: RequestContext<typeof contract.addAwayPeriod>) {
  const { db, user, body } = context;
  await limitUserAction(context, 'away', MAX_AWAY_PERIODS_PER_HOUR);

  return db.runTransaction(async (transaction): Promise<contract.AwayOutcome> => {
    // Renewals and waitlist offers in flight finish first, so that their bookings are cancelled too.
    await transaction.query(
      sql`select from standing_reservation where rider_id = ${user.id} for update`,
    );
    await transaction.query(sql`
      insert into away_period (rider_id, start_date, end_date)
      values (${user.id}, ${body.start_date}, ${body.end_date})
      on conflict do nothing`);
    await transaction.query(sql`
      delete from waitlist_entry using run, stop
      where rider_id = ${user.id}
        and run.id = run_id
        and stop.id = pickup_stop_id
        and app.get_pickup_date(run, stop) between ${body.start_date} and ${body.end_date}`);

    const bookingIds = (await previewAway(transaction, user.id, body)).cancelled.map(
      ({ id }) => id,
    );
    await transaction.query(sql`select app.cancel_bookings(${bookingIds}, 'rider')`);
    const cancelled = await transaction.query<Trip>(sql`
      select * from app.trip where id = any (${bookingIds}) and status = 'cancelled' order by pickup_at`);
    const { past_cutoff } = await previewAway(transaction, user.id, body);
    return { cancelled, past_cutoff };
  });
}

export async function removeAwayPeriod(context: RequestContext<typeof contract.removeAwayPeriod>) {
  const { db, jobs, user, params } = context;
  const removed = await db.query(sql`
    delete from away_period where id = ${params.id} and rider_id = ${user.id} returning id`);
  requireFound(removed, 'away period');
  await db.query(sql`
    select app.renew_standing_reservation(id) from standing_reservation where rider_id = ${user.id}`);
  await waitForConfirmation(jobs);
}
