import { expect, test } from 'vitest';
import { Records } from '../records';
import { auditAcknowledgements, auditCapacity, auditRequests } from './audit-bookings';
import { auditCharges, auditLedger } from './audit-charges';
import { auditInboxes, auditPushes } from './audit-notices';

/** One rider who booked, boarded and paid. */
function createCorrectWeek() {
  const token = 'tok_test_approve_1';
  const booking = {
    id: 'b1',
    reservation_id: 'v1',
    run_id: 'r1',
    rider_id: 'u1',
    status: 'completed',
    cancel_reason: null,
    price_cents: 200,
    currency: 'BRL',
  };
  const charge = {
    id: 'c1',
    booking_id: 'b1',
    rider_id: 'u1',
    amount_cents: 200,
    currency: 'BRL',
    status: 'succeeded',
    attempts: 0,
    processor_ref: 'd1',
  };
  const snapshot = {
    runs: [{ id: 'r1', seats_taken: 1 }],
    bookings: [booking],
    charges: [charge],
    debits: [{ reference: 'd1', amount: 200, currency: 'BRL', token }],
    notices: [{ id: 'n1', userId: 'u1', kind: 'confirmed' }],
    pushedNoticeIds: ['n1'],
  };

  const records = new Records();
  records.runCapacities.set('r1', 1);
  records.cardTokens.set('u1', [token]);
  records.reservationRequests.set('v1', { priceCents: 200, isMove: false });
  records.recordTrips('u1', [{ ...booking, status: 'confirmed' }]);
  records.marks.set('b1', 'boarded');
  records.drivenRunIds.add('r1');
  return { snapshot, records };
}

const removeRow = () => [];
const changeRow = (values) => (row) => [{ ...row, ...values }];
const duplicateRow = (values) => (row) => [row, { ...row, ...values }];

test.for([
  ['has 2 riders for 1 seats', auditCapacity, 'bookings', duplicateRow({ id: 'b2' })],
  ['but seats_taken is 0', auditCapacity, 'runs', changeRow({ seats_taken: 0 })],
  ['was acknowledged, but does not exist', auditAcknowledgements, 'bookings', removeRow],
  [
    'is no_show, expected completed',
    auditAcknowledgements,
    'bookings',
    changeRow({ status: 'no_show' }),
  ],
  [
    'is cancelled, expected completed',
    auditAcknowledgements,
    'bookings',
    changeRow({ status: 'cancelled', cancel_reason: 'run_full' }),
  ],
  ['booked run r1 twice', auditRequests, 'bookings', duplicateRow({ id: 'b2' })],
  ['not requested at a price of 201', auditRequests, 'bookings', changeRow({ price_cents: 201 })],
  ['is completed with 0 charges', auditCharges, 'charges', removeRow],
  ['is no_show with 1 charges', auditCharges, 'bookings', changeRow({ status: 'no_show' })],
  ['has another rider or price', auditCharges, 'charges', changeRow({ amount_cents: 201 })],
  ['is failed, expected succeeded', auditCharges, 'charges', changeRow({ status: 'failed' })],
  ['succeeded without a debit', auditLedger, 'debits', removeRow],
  ['belongs to no charge', auditLedger, 'debits', duplicateRow({ reference: 'd2' })],
  ['was debited as 201', auditLedger, 'debits', changeRow({ amount: 201 })],
  ["from another rider's card", auditLedger, 'debits', changeRow({ token: 'other' })],
  ['arrived 0 times, expected 1', auditInboxes, 'notices', removeRow],
  ['arrived 2 times, expected 1', auditInboxes, 'notices', duplicateRow({ id: 'n2' })],
  ['was never pushed', auditPushes, 'pushedNoticeIds', removeRow],
])('reports "%s" only once the data is corrupt', ([message, findViolations, table, corruptRow]) => {
  const { snapshot, records } = createCorrectWeek();
  const corruptSnapshot = { ...snapshot, [table]: snapshot[table].flatMap(corruptRow) };

  expect([...findViolations(snapshot, records)]).toEqual([]);
  expect([...findViolations(corruptSnapshot, records)].join()).toContain(message);
});
