import { cancelTrip, listUpcomingTrips } from '@shuttle/domain/contract/bookings';
import { joinWaitlist } from '@shuttle/domain/contract/commute';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createRiders } from '@shuttle/dev/testing/people';
import { reserveTrips } from '@shuttle/dev/testing/rides';
import { createRoute } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';

const RIDER_COUNT = 5;

const operation = fc.record({
  type: fc.constantFrom('reserve', 'reserve', 'cancel', 'wait'),
  riderIndex: fc.nat(RIDER_COUNT - 1),
  weekdays: fc.subarray([1, 2], { minLength: 1 }),
});

async function performOperation(rider, route, { type, weekdays }) {
  const trips = await rider.call(listUpcomingTrips);
  const confirmed = trips.find((trip) => trip.status === 'confirmed');
  const refused = trips.find((trip) => trip.cancel_reason === 'run_full');
  try {
    if (type === 'reserve') await reserveTrips(rider, route, { weekdays, end_date: '2027-03-02' });
    if (type === 'cancel' && confirmed) await rider.call(cancelTrip, { params: confirmed });
    if (type === 'wait' && refused) {
      await rider.call(joinWaitlist, {
        params: refused,
        body: { expected_price_cents: refused.price_cents },
      });
    }
  } catch (error) {
    if (error.code !== 'no_dates') throw error;
  }
}

test('concurrent reservations, cancellations and waits keep every seat count true', async ({
  server,
}) => {
  const concurrentBatches = fc.array(fc.array(operation, { minLength: 3 }), {
    minLength: 3,
    maxLength: 5,
  });

  await fc.assert(
    fc.asyncProperty(concurrentBatches, async (batches) => {
      const route = await createRoute(server, { capacity: 2 });
      const riders = await createRiders(server, RIDER_COUNT);
      for (const batch of batches) {
        await Promise.all(
          batch.map((step) => performOperation(riders[step.riderIndex], route, step)),
        );
      }

      const invalidRuns = await server.runAsOperator(`
        select id from run
        where seats_taken <> (select count(*) from booking where run_id = run.id and status = 'confirmed')
          or (seats_taken < vehicle_capacity and exists (select from waitlist_entry where run_id = run.id))`);
      expect(invalidRuns).toEqual([]);
    }),
    { numRuns: 12 },
  );
});
