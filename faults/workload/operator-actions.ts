import { randomUUID } from 'node:crypto';
import { sql, type Queryable } from '@shuttle/server/database/database';
import type { Run, TaskContext } from './create-world';

export const SPARE_PLATE_PATTERN = /SPARE\d+/;

type Passenger = { id: string; rider_id: string; status: string; cancel_reason: string | null };

/** The lock keeps the list true until the transaction ends. */
async function lockPassengers(transaction: Queryable, run: Run): Promise<Passenger[]> {
  await transaction.query(sql`select from run where id = ${run.id} for update`);
  return transaction.query<Passenger>(sql`
    select id, rider_id, status, cancel_reason from booking where run_id = ${run.id}`);
}

async function cancelRun({ system, records }: TaskContext, run: Run): Promise<boolean> {
  if (!run.isDisruptable) return false;
  const [cancelled] = await system.operatorDb.query(sql`
    update run set status = 'cancelled'
    where id = ${run.id} and status in ('scheduled', 'in_progress')
    returning id`);
  if (!cancelled) return false;
  records.cancelledRunIds.add(run.id);
  records.operatorNotices.push({ userId: run.driver.id, kind: 'run_cancelled' });
  return true;
}

/** Locks the booking before its run, the reverse of the server's order, so it can deadlock. */
async function cancelBooking({ system, records }: TaskContext, run: Run): Promise<boolean> {
  const [booking] = await system.operatorDb.query<{ id: string }>(sql`
    update booking set status = 'cancelled'
    where status = 'confirmed'
      and id = (select id from booking where run_id = ${run.id} and status = 'confirmed' limit 1)
    returning id`);
  if (!booking) return false;
  records.recordOperatorCancellation(booking.id);
  return true;
}

async function swapVan({ system, records, random }: TaskContext, run: Run): Promise<boolean> {
  const capacity = random.pickInteger(10, 20);
  const plate = `SPARE${random.pickInteger(0, 999_999_999)}`;
  const { passengers, waitlist } = await system.operatorDb.runTransaction(async (transaction) => {
    await transaction.query(sql`select ops.swap_van(${run.id}, ${capacity}, ${plate})`);
    return {
      passengers: await lockPassengers(transaction, run),
      waitlist: await transaction.query<{ rider_id: string }>(sql`
        select rider_id from waitlist_entry where run_id = ${run.id}`),
    };
  });

  records.runCapacities.set(run.id, capacity);
  records.operatorNotices.push({ userId: run.driver.id, kind: 'run_van_changed' });
  const notice = { kind: 'van_changed', subject: plate };
  for (const { id, rider_id, status, cancel_reason } of passengers) {
    if (cancel_reason === 'smaller_van') records.recordOperatorCancellation(id);
    if (status === 'requested' || status === 'confirmed') {
      records.operatorNotices.push({ ...notice, userId: rider_id });
    }
  }
  // A larger van seats some of these riders at commit.
  for (const { rider_id } of waitlist) {
    records.operatorNotices.push({ ...notice, userId: rider_id, isOptional: true });
  }
  return true;
}

export async function notifyRun({ system, records }: TaskContext, run: Run): Promise<boolean> {
  const message = `Message ${randomUUID()}`;
  const passengers = await system.operatorDb.runTransaction(async (transaction) => {
    const lockedPassengers = await lockPassengers(transaction, run);
    await transaction.query(sql`select ops.notify_run(${run.id}, ${message})`);
    return lockedPassengers;
  });
  const recipientIds = new Set(
    passengers
      .filter(({ cancel_reason }) => cancel_reason === null || cancel_reason === 'run_cancelled')
      .map((passenger) => passenger.rider_id),
  );
  for (const userId of recipientIds) {
    records.operatorNotices.push({ userId, kind: 'operator_message', subject: message });
  }
  return recipientIds.size > 0;
}

async function changeRate({ system, records, random }: TaskContext, run: Run): Promise<boolean> {
  const route = await system.operatorDb.queryOne<{ id: string }>(sql`
    update route set rate_cents_per_km = ${random.pickInteger(20, 40)}
    where id = (select route_id from run where id = ${run.id})
    returning id`);
  records.rateChangeCounts.incrementCount(route.id);
  return true;
}

/** Races the charge job, so ops.write_off_charge may refuse because an attempt is in flight. */
async function writeOffCharge({ system, records }: TaskContext): Promise<boolean> {
  const [charge] = await system.operatorDb.query<{ id: string; rider_id: string }>(sql`
    select id, rider_id from charge where settled_on is null order by updated_at desc limit 1`);
  if (!charge) return false;
  await system.operatorDb.query(sql`select ops.write_off_charge(${charge.id})`);
  records.writtenOffChargeIds.add(charge.id);
  records.operatorNotices.push({ userId: charge.rider_id, kind: 'written_off' });
  return true;
}

async function recordRefund({ system, records }: TaskContext): Promise<boolean> {
  const [charge] = await system.operatorDb.query<{ id: string; rider_id: string }>(sql`
    select id, rider_id from charge where status = 'succeeded' order by updated_at desc limit 1`);
  if (!charge) return false;
  await system.operatorDb.query(sql`select ops.record_refund(${charge.id}, 10, ${randomUUID()})`);
  records.operatorNotices.push({ userId: charge.rider_id, kind: 'refund' });
  return true;
}

/** SQL under the operator's role. Each resolves to true if it changed something. */
export const OPERATOR_ACTIONS = [
  swapVan,
  notifyRun,
  cancelBooking,
  cancelRun,
  writeOffCharge,
  changeRate,
  recordRefund,
];
