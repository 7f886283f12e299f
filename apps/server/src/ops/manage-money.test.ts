import { deleteAccount, getAccount } from '@shuttle/domain/contract/accounts';
import { listReceipts } from '@shuttle/domain/contract/payments';
import { expect } from 'vitest';
import { getNotices, signInDirectly } from '@shuttle/dev/testing/people';
import { bookTrip, createRunControls, driveTrip } from '@shuttle/dev/testing/rides';
import { test as serverTest } from '@shuttle/dev/testing/server-test';
import { toInstant } from '@shuttle/dev/testing/test-server';
import { expectRefusal } from './test-fixtures';

const test = serverTest.extend({
  trip: async ({ rider, route }, provide) => provide(await bookTrip(rider, route)),
});

const WRITE_OFF = `select ops.write_off_charge(id, 'Goodwill') from charge`;

function recordRefund(server, amountCents, reference) {
  return server.runAsOperator('select ops.record_refund(id, $1, $2) from charge', [
    amountCents,
    reference,
  ]);
}

async function createUnknownCharge(server, driver, trip) {
  server.processor.decide = () => 'timeout';
  await driveTrip(server, driver, trip);
  server.clock.advance({ hours: 20 });
  server.processor.decide = () => 'approve';
}

async function settleUnknownCharge(server, wasDebited) {
  await server.runAsOperator(
    `select ops.settle_unknown_charge(id, $1, 'ch_1') from ops.attention where problem = 'unknown charge'`,
    [wasDebited],
  );
  await server.jobs.run('collect_charges');
}

/** The job finishes the run with `mark` as its last word, and the driver's `lateMark` follows. */
async function sendLateMark(server, driver, trip, mark, lateMark) {
  const controls = createRunControls(server, driver, trip.run_id);
  server.clock.set(trip.pickup_at);
  await controls.startRun();
  await controls.markRider(trip, mark);
  server.clock.advance({ hours: 4 });
  await server.jobs.run('finish_run');
  await server.jobs.run('collect_charges');
  await controls.markRider(trip, lateMark);
}

async function settleLateMark(server, isAccepted) {
  const [{ answer }] = await server.runAsOperator(
    `select ops.settle_late_mark(id, $1) as answer from ops.attention where problem = 'late boarding mark'`,
    [isAccepted],
  );
  await server.jobs.run('collect_charges');
  return answer;
}

test('unblocks a rider whose failed charge is written off', async ({
  server,
  rider,
  driver,
  trip,
}) => {
  server.processor.decide = () => 'refuse';
  await driveTrip(server, driver, trip);
  for (const hours of [6, 6]) {
    server.clock.advance({ hours });
    await server.jobs.run('collect_charges');
  }

  await server.runAsOperator(
    `select ops.write_off_charge(id) from ops.attention where problem = 'failed charge'`,
  );

  expect(await rider.call(getAccount)).toMatchObject({ is_blocked: false, owed_cents: 0 });
  expect(await getNotices(rider, 'written_off')).toHaveLength(1);
});

test('refuses to write off a paid charge', async ({ server, driver, trip }) => {
  await driveTrip(server, driver, trip);

  await expectRefusal(server.runAsOperator(WRITE_OFF), 'already paid', 'ops.record_refund');
});

test('leaves a charge alone while the processor may still answer', async ({
  server,
  driver,
  trip,
}) => {
  server.processor.decide = () => 'timeout';
  await driveTrip(server, driver, trip);

  await expectRefusal(server.runAsOperator(WRITE_OFF), 'may have taken this payment');
  await expectRefusal(recordRefund(server, 100, 're_1'), 'was not paid');
  await expectRefusal(
    server.runAsOperator('select ops.settle_unknown_charge(id, true) from charge'),
    'unknown outcome',
  );
});

test('shows partial refunds in Receipts', async ({ server, rider, driver, trip }) => {
  await driveTrip(server, driver, trip);

  await recordRefund(server, 100, 're_1');
  await recordRefund(server, 23, 're_2');

  expect((await rider.call(listReceipts, { query: {} })).items).toMatchObject([
    { amount_cents: 223, refunded_cents: 123 },
  ]);
});

test('refuses a refund that is repeated or exceeds what is left', async ({
  server,
  driver,
  trip,
}) => {
  await driveTrip(server, driver, trip);
  await recordRefund(server, 100, 're_1');

  await expectRefusal(recordRefund(server, 100, 're_1'), 'already recorded');
  await expectRefusal(recordRefund(server, 124, 're_2'), '123 cents are left');
});

test('records an unknown charge as paid without sending it again', async ({
  server,
  driver,
  trip,
}) => {
  await createUnknownCharge(server, driver, trip);

  await settleUnknownCharge(server, true);

  expect(await server.runAsOperator('select status, processor_ref from charge')).toEqual([
    { status: 'succeeded', processor_ref: 'ch_1' },
  ]);
  expect(server.processor.debits).toEqual([]);
});

test('collects an unknown charge that was not debited, with a new key', async ({
  server,
  driver,
  trip,
}) => {
  await createUnknownCharge(server, driver, trip);

  await settleUnknownCharge(server, false);

  const { calls, debits } = server.processor;
  expect(debits).toMatchObject([{ amount: 223 }]);
  expect(debits[0].idempotencyKey).not.toBe(calls[0].idempotencyKey);
});

test('charges and tells a rider whose late boarding mark is accepted', async ({
  server,
  rider,
  driver,
  trip,
}) => {
  await sendLateMark(server, driver, trip, 'no_show', 'boarded');

  await settleLateMark(server, true);

  expect(server.processor.debits).toMatchObject([{ amount: 223 }]);
  expect(await getNotices(rider, 'trip_completed')).toHaveLength(1);
});

test('charges a late boarding mark on a run that the job cancelled', async ({
  server,
  driver,
  trip,
}) => {
  server.clock.set(toInstant('12:00'));
  await server.jobs.run('finish_run');
  await createRunControls(server, driver, trip.run_id).markRider(trip, 'boarded');

  await settleLateMark(server, true);

  expect(server.processor.debits).toMatchObject([{ amount: 223 }]);
});

test('charges nothing for a dismissed mark', async ({ server, driver, trip }) => {
  await sendLateMark(server, driver, trip, 'no_show', 'boarded');

  await settleLateMark(server, false);

  expect(await server.runAsOperator('select from charge')).toEqual([]);
  expect(await server.runAsOperator('select from ops.attention where id = $1', [trip.id])).toEqual(
    [],
  );
});

test('writes off the unpaid charge of a late no-show', async ({ server, driver, trip }) => {
  server.processor.decide = () => 'refuse';
  await sendLateMark(server, driver, trip, 'boarded', 'no_show');

  expect(await settleLateMark(server, true)).toBe('Wrote off 223 cents.');
});

test('asks for a refund of the paid charge of a late no-show', async ({ server, driver, trip }) => {
  await sendLateMark(server, driver, trip, 'boarded', 'no_show');

  expect(await settleLateMark(server, true)).toContain('ops.record_refund');
});

test("keeps March's bill and April's payment and refund after the account is deleted", async ({
  server,
  rider,
  route,
}) => {
  const trip = await bookTrip(rider, route, { start_date: '2027-03-31' });
  server.clock.set(trip.dropoff_at);
  await server.runAsOperator(`
    update run set status = 'in_progress' where id = '${trip.run_id}';
    update booking set status = 'boarded';
    update run set status = 'finished' where id = '${trip.run_id}'`);
  server.clock.set(toInstant('00:10', '2027-04-01'));
  await server.jobs.run('collect_charges');
  server.clock.set(toInstant('12:00', '2027-04-03'));
  await recordRefund(server, 223, 're_1');

  await (await signInDirectly(server, rider.id)).call(deleteAccount);

  expect(await server.runAsOperator('select * from ops.monthly_accounts')).toMatchObject([
    { month: '2027-03', billed_cents: 223, collected_cents: 0, outstanding_cents: 223 },
    { month: '2027-04', collected_cents: 223, refunded_cents: 223, outstanding_cents: 0 },
  ]);
  expect(
    await server.runAsOperator('select rider_id from charge union select rider_id from booking'),
  ).toEqual([{ rider_id: null }]);
});
