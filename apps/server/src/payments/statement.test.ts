import { getStatement } from '@shuttle/domain/contract/payments';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { bookTrip, driveTrip, reserveTrips } from '@shuttle/dev/testing/rides';
import { createRoute } from '@shuttle/dev/testing/routes';
import { test } from '@shuttle/dev/testing/server-test';

async function readStatement(rider, month) {
  return parse(await rider.call(getStatement, { params: { month } }), { bom: true, columns: true });
}

test("lists only the month's trips", async ({ server, rider, driver, route }) => {
  const { trips } = await reserveTrips(rider, route, {
    weekdays: [3, 4],
    start_date: '2027-03-31',
    end_date: '2027-04-01',
  });
  for (const trip of trips) await driveTrip(server, driver, trip);

  expect(await readStatement(rider, '2027-03')).toMatchObject([
    {
      Date: '2027-03-31',
      From: 'Praça São João',
      Km: '8.90',
      Paid: '2.23',
      Currency: 'BRL',
      Status: 'Paid',
    },
  ]);
});

test('subtracts a refund from what was paid', async ({ server, rider, driver, route }) => {
  await driveTrip(server, driver, await bookTrip(rider, route));

  await server.runAsOperator(`select ops.record_refund(id, 100, 're_1') from charge`);

  expect(await readStatement(rider, '2027-03')).toMatchObject([
    { Price: '2.23', Refunded: '1.00', Paid: '1.23' },
  ]);
});

test('keeps a name that looks like a formula as text', async ({ server, rider, driver }) => {
  const route = await createRoute(server, { name: '=SUM(1,"2")', driverId: driver.id });
  await driveTrip(server, driver, await bookTrip(rider, route));

  expect(await readStatement(rider, '2027-03')).toMatchObject([{ Route: `'=SUM(1,"2")` }]);
});
