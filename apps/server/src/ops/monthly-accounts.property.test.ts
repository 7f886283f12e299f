import { addDays } from '@shuttle/domain/calendar-date';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRoute } from '@shuttle/dev/testing/routes';
import { createRider } from '@shuttle/dev/testing/people';
import { MONDAY, startTestServer, toInstant } from '@shuttle/dev/testing/test-server';
import { sql } from '../database/database';

const MONTHS = ['2027-03', '2027-04', '2027-05', '2027-06', '2027-07', '2027-08', '2027-09'];

const tripArbitrary = fc.record({
  dayIndex: fc.nat(80),
  priceCents: fc.integer({ min: 50, max: 5000 }),
  outcome: fc.constantFrom('collected', 'written_off', 'unpaid'),
  daysToSettle: fc.nat(40),
  refunds: fc.array(
    fc.record({ cents: fc.integer({ min: 1, max: 25 }), daysAfterPayment: fc.nat(40) }),
    { maxLength: 2 },
  ),
});
const historyArbitrary = fc.uniqueArray(tripArbitrary, {
  selector: (trip) => trip.dayIndex,
  minLength: 1,
  maxLength: 12,
  size: 'max',
});

/** The expected ledger, in date order. */
function listMovements(trips) {
  return trips
    .flatMap(({ dayIndex, priceCents, outcome, daysToSettle, refunds }) => {
      const tripDate = addDays(MONDAY, dayIndex);
      const createMovement = (kind, dayCount, cents) => ({
        kind,
        tripDate,
        date: addDays(tripDate, dayCount),
        cents,
      });
      const movements = [createMovement('billed', 0, priceCents)];
      if (outcome !== 'unpaid') movements.push(createMovement(outcome, daysToSettle, priceCents));
      if (outcome !== 'collected') return movements;
      return movements.concat(
        refunds.map((refund) =>
          createMovement('refunded', daysToSettle + refund.daysAfterPayment, refund.cents),
        ),
      );
    })
    .toSorted((first, second) => first.date.localeCompare(second.date));
}

async function applyMovement(server, { kind, tripDate, date, cents }) {
  // Already the next day in UTC, which must not move a month's last day into the next month.
  server.clock.set(toInstant('23:30', date));
  const isTripCharge = `billed_on = '${tripDate}'`;
  if (kind === 'billed') {
    await server.runAsOperator(`
      update run set status = 'in_progress' where date = '${tripDate}';
      update booking set status = 'boarded' from run where run.id = run_id and date = '${tripDate}';
      update run set status = 'finished' where date = '${tripDate}'`);
  } else if (kind === 'collected') {
    await server.db.query(
      sql`update charge set status = 'succeeded' where billed_on = ${tripDate}`,
    );
  } else if (kind === 'written_off') {
    await server.runAsOperator(`select ops.write_off_charge(id) from charge where ${isTripCharge}`);
  } else {
    await server.runAsOperator(
      `select ops.record_refund(id, ${cents}, gen_random_uuid()::text) from charge where ${isTripCharge}`,
    );
  }
}

async function bookTrips(server, trips) {
  const rider = await createRider(server);
  const route = await createRoute(server, { weekdays: [1, 2, 3, 4, 5, 6, 7] });
  for (const { dayIndex, priceCents } of trips) {
    await server.runAsOperator(
      `insert into booking (run_id, rider_id, pickup_stop_id, dropoff_stop_id, km, price_cents, status)
       select id, $1, $2, $3, 2.3, $4, 'confirmed' from run where date = $5`,
      [rider.id, route.stops[0].id, route.stops[1].id, priceCents, addDays(MONDAY, dayIndex)],
    );
  }
}

function buildExpectedAccounts(movements) {
  const sumCents = (kind, firstMonth, lastMonth = firstMonth) =>
    movements
      .filter(
        (movement) =>
          movement.kind === kind &&
          movement.date >= firstMonth &&
          movement.date.slice(0, 7) <= lastMonth,
      )
      .reduce((total, movement) => total + movement.cents, 0);

  return MONTHS.filter((month) => month >= movements[0].date.slice(0, 7)).map((month) => ({
    month,
    currency: 'BRL',
    billed_cents: sumCents('billed', month),
    collected_cents: sumCents('collected', month),
    written_off_cents: sumCents('written_off', month),
    outstanding_cents:
      sumCents('billed', MONTHS[0], month) -
      sumCents('collected', MONTHS[0], month) -
      sumCents('written_off', MONTHS[0], month),
    refunded_cents: sumCents('refunded', month),
    net_cash_cents: sumCents('collected', month) - sumCents('refunded', month),
  }));
}

test('the accounts of every month equal the ledger to the cent', { timeout: 180_000 }, async () => {
  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (trips) => {
      const server = await startTestServer();
      try {
        const movements = listMovements(trips);
        await bookTrips(server, trips);
        for (const movement of movements) await applyMovement(server, movement);
        server.clock.set(toInstant('12:00', `${MONTHS.at(-1)}-15`));

        expect(await server.runAsOperator('select * from ops.monthly_accounts')).toEqual(
          buildExpectedAccounts(movements),
        );
      } finally {
        await server.stop();
      }
    }),
    { numRuns: 10, endOnFailure: true },
  );
});
