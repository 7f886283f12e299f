import { getCardBehavior } from '@shuttle/dev/stand-ins/test-cards';
import { Counter } from '../counter';
import type { Records } from '../records';
import type { ChargeRow, Snapshot } from './snapshot';

function listAllowedStatuses(charge: ChargeRow, records: Records): string[] {
  if (records.writtenOffChargeIds.has(charge.id)) return ['written_off'];
  const currentToken = records.cardTokens.get(charge.rider_id)?.at(-1) ?? '';
  return getCardBehavior(currentToken) === 'refuse' ? ['pending', 'failed'] : ['succeeded'];
}

export function* auditCharges(
  { bookings, charges }: Snapshot,
  records: Records,
): Generator<string> {
  const chargeCounts = new Counter(charges.map((charge) => charge.booking_id));
  for (const { id, status } of bookings) {
    const chargeCount = chargeCounts.getCount(id);
    const expectedCount = status === 'completed' ? 1 : 0;
    if (chargeCount !== expectedCount)
      yield `Booking ${id} is ${status} with ${chargeCount} charges.`;
  }

  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  for (const charge of charges) {
    const booking = bookingsById.get(charge.booking_id);
    const matchesBooking =
      charge.rider_id === booking?.rider_id &&
      charge.amount_cents === booking.price_cents &&
      charge.currency === booking.currency;
    if (!matchesBooking) yield `Charge ${charge.id} has another rider or price than its booking.`;

    const allowedStatuses = listAllowedStatuses(charge, records);
    if (!allowedStatuses.includes(charge.status)) {
      yield `Charge ${charge.id} is ${charge.status}, expected ${allowedStatuses.join(' or ')}.`;
    }
  }
}

/** The processor's debits and the succeeded charges must match one to one. */
export function* auditLedger({ charges, debits }: Snapshot, records: Records): Generator<string> {
  const unmatchedDebits = new Map(debits.map((debit) => [debit.reference, debit]));
  for (const charge of charges.filter(({ status }) => status === 'succeeded')) {
    const debit = unmatchedDebits.get(charge.processor_ref ?? '');
    if (!debit) {
      yield `Charge ${charge.id} succeeded without a debit of its own.`;
      continue;
    }
    unmatchedDebits.delete(debit.reference);
    if (debit.amount !== charge.amount_cents || debit.currency !== charge.currency) {
      yield `Charge ${charge.id} of ${charge.amount_cents} was debited as ${debit.amount} ${debit.currency}.`;
    }
    if (!records.cardTokens.get(charge.rider_id)?.includes(debit.token)) {
      yield `Charge ${charge.id} was debited from another rider's card.`;
    }
  }
  for (const { reference, amount } of unmatchedDebits.values()) {
    yield `Debit ${reference} of ${amount} belongs to no charge.`;
  }
}
