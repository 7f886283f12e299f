import { formatTimeOfDay } from '@shuttle/domain/time-of-day';
import { randomUUID } from 'node:crypto';
import { createRider } from '@shuttle/dev/testing/people';
import { bookTrip, reloadTrip } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/server-test';
import fc from 'fast-check';
import { expect } from 'vitest';
import { sql } from '../database/database';
import { getRowVersions, importTables } from './testing/import-tables';
import { buildTables } from './testing/sample-feed';

const tripArbitrary = fc
  .record({
    stopIds: fc.constantFrom('ABCD', 'ABCD', 'ABD', 'BCD', 'ABC', 'ACBD', 'ABCA', 'DCBA'),
    startMinute: fc.constantFrom(480, 483, 500, 540, 1438, 1442),
    legMinutes: fc.constantFrom(5, 7),
    service: fc.constantFrom('weekday', 'weekday', 'weekend'),
  })
  .map(({ stopIds, startMinute, legMinutes, service }) => ({
    service,
    stops: Array.from(
      stopIds,
      (id, index) => `${id} ${formatTimeOfDay(startMinute + index * legMinutes)}`,
    ).join(', '),
  }));

const versionArbitrary = fc.record({
  trips: fc.array(tripArbitrary, { minLength: 1, maxLength: 5 }),
  bookedRunIndexes: fc.array(fc.nat(), { minLength: 1, maxLength: 2 }),
});

async function bookRun(server, lineName, runIndex) {
  const runs = await server.db.query(sql`
    select run.* from run join route on route.id = route_id
    where starts_with(name, ${lineName}) and date < '2027-03-09'
    order by departs_at, name`);
  const run = runs[runIndex % runs.length];
  const stops = await server.db.query(sql`
    select * from stop where route_id = ${run.route_id} and pickup_allowed order by seq`);
  const rider = await createRider(server);
  const route = { rate: 25, stops, scheduleId: run.schedule_id };
  return { rider, ticket: await bookTrip(rider, route, { pickupIndex: 0, start_date: run.date }) };
}

test('any sequence of feeds keeps every booking, and repeating one writes nothing', async ({
  server,
}) => {
  const property = fc.asyncProperty(
    fc.array(versionArbitrary, { minLength: 3, maxLength: 4 }),
    async (versions) => {
      // A unique agency isolates each case within the shared database.
      const name = randomUUID();
      const overrides = {
        agency: `agency_name,agency_timezone\n${name},America/Sao_Paulo`,
        routes: `route_id,route_long_name\nN,${name}`,
        calendar_dates: 'service_id,date,exception_type\nweekday,20270303,2\nweekend,20270303,1',
      };
      const bookings = [];

      for (const { trips, bookedRunIndexes } of versions) {
        const tables = buildTables(trips, overrides);
        await importTables(server.db, tables);
        for (const { rider, ticket } of bookings) {
          const { pickup_name, dropoff_name, price_cents } = ticket;
          expect(await reloadTrip(rider, ticket)).toMatchObject({
            status: 'confirmed',
            pickup_name,
            dropoff_name,
            price_cents,
          });
        }

        const rowVersions = await getRowVersions(server.db);
        expect(await importTables(server.db, tables)).toContain('Nothing changed.');
        expect(await getRowVersions(server.db)).toEqual(rowVersions);

        for (const index of bookedRunIndexes) bookings.push(await bookRun(server, name, index));
      }
    },
  );

  await fc.assert(property, { numRuns: 8 });
});
