import { createRider, getNotices } from '@shuttle/dev/testing/people';
import { bookTrip, reloadTrip } from '@shuttle/dev/testing/rides';
import { MONDAY, startTestServer, toInstant } from '@shuttle/dev/testing/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { sql } from '../database/database';
import { importTables } from './testing/import-tables';
import { buildTables, SAMPLE_STOPS } from './testing/sample-feed';

const BOOKED_TRIP = 'A 8:00, B 8:05, D 8:30';
const LATER_TRIP = 'A 9:00, B 9:05, D 9:30';

const server = await startTestServer();
const { db } = server;
let rider;
let ticket;

/** Books Monday's run from Birch to Dogwood. */
async function bookDeparture(time) {
  const stops = await db.query(sql`select * from stop order by seq`);
  const { id } = await db.queryOne(sql`select id from schedule where depart_time = ${time}`);
  return bookTrip(rider, { rate: 25, stops, scheduleId: id });
}

beforeEach(async () => {
  server.clock.set(toInstant('05:00'));
  await db.query(sql`truncate route cascade`);
  await importTables(db, buildTables([BOOKED_TRIP, LATER_TRIP]));
  rider = await createRider(server);
  ticket = await bookDeparture('08:00');
});
afterAll(server.stop);

test.for([
  {
    change: 'a shifted time',
    tables: buildTables(['A 8:04, B 8:09, D 8:34', LATER_TRIP]),
    expected: { pickup_time: '08:09', dropoff_time: '08:34' },
  },
  {
    change: 'new running times on its own trip',
    tables: buildTables(['A 8:00, B 8:07, D 8:40', LATER_TRIP]),
    expected: { pickup_time: '08:07', dropoff_time: '08:40' },
  },
  {
    change: 'new running times on another trip',
    tables: buildTables([BOOKED_TRIP, 'A 9:00, B 9:07, D 9:40']),
    expected: { pickup_time: '08:05', dropoff_time: '08:30' },
  },
  {
    change: 'an added stop',
    tables: buildTables(['A 8:00, B 8:05, C 8:20, D 8:32']),
    expected: { dropoff_name: 'Dogwood', dropoff_time: '08:32' },
  },
  {
    change: 'a new first stop',
    tables: buildTables([{ id: 'new', stops: 'C 7:10, A 8:00, B 8:06, D 8:30' }]),
    expected: { pickup_time: '08:06' },
  },
  {
    change: 'a renamed stop',
    tables: buildTables([BOOKED_TRIP], { stops: SAMPLE_STOPS.replace('Birch', 'Library') }),
    expected: { pickup_name: 'Library' },
  },
  {
    change: 'swapped trip ids',
    tables: buildTables(['A 9:02, B 9:07, D 9:32', 'A 8:02, B 8:07, D 8:32']),
    expected: { pickup_time: '08:07' },
  },
  {
    change: 'regenerated route, trip and stop ids',
    tables: buildTables([{ id: 'new', line: 'N2', stops: 'A 8:02, B2 8:07, D 8:32' }], {
      routes: 'route_id,route_long_name\nN2,North',
      stops: SAMPLE_STOPS.replace('B,', 'B2,'),
    }),
    expected: { pickup_time: '08:07' },
  },
])('a ticket matches the feed after $change', async ({ tables, expected }) => {
  await importTables(db, tables);

  expect(await reloadTrip(rider, ticket)).toMatchObject({
    status: 'confirmed',
    price_cents: 125,
    ...expected,
  });
});

test('tells a rider once that their stop moved', async () => {
  const stops = SAMPLE_STOPS.replace('-30.091007', '-30.088');

  await importTables(db, buildTables([BOOKED_TRIP], { stops }));

  expect(await db.queryOne(sql`select lat from stop where id = ${ticket.pickup_stop_id}`)).toEqual({
    lat: -30.088,
  });
  expect(await getNotices(rider, 'trip_changed')).toMatchObject([
    { body: expect.stringContaining('Your stop has moved') },
  ]);
});

test('keeps a removed stop for its riders, closed to new bookings', async () => {
  const report = await importTables(db, buildTables(['A 8:00, D 8:28']));

  expect(await reloadTrip(rider, ticket)).toMatchObject({
    status: 'confirmed',
    pickup_time: '08:05',
  });
  expect(await db.query(sql`select name from stop where not pickup_allowed`)).toEqual([
    { name: 'Birch' },
  ]);
  expect(report).toContain('the feed no longer serves "Birch"');
});

test('runs a dropped trip on its booked dates only', async () => {
  const report = await importTables(db, buildTables([LATER_TRIP]));

  const runs = await db.query(sql`
    select id, status, seats_taken from run
    where schedule_id = ops.find_schedule('North to Dogwood', '08:00')`);
  expect(runs).toEqual([{ id: ticket.run_id, status: 'scheduled', seats_taken: 1 }]);
  expect(report).toContain(`North to Dogwood, 08:00: still runs on ${MONDAY}`);
});

test('withdraws a dropped trip after its last booked run', async () => {
  await importTables(db, buildTables([LATER_TRIP]));
  server.clock.set(toInstant('08:10'));

  const report = await importTables(db, buildTables([LATER_TRIP]));

  expect(report).toContain('Departures: 1 withdrawn, 1 unchanged.');
  expect((await reloadTrip(rider, ticket)).status).toBe('confirmed');
});

test('keeps a booked run on a new holiday', async () => {
  const calendar_dates = 'service_id,date,exception_type\nweekday,20270301,2';

  await importTables(db, buildTables([BOOKED_TRIP, LATER_TRIP], { calendar_dates }));

  expect(await db.query(sql`select id, status from run where date = ${MONDAY}`)).toEqual([
    { id: ticket.run_id, status: 'scheduled' },
  ]);
});

test('reports a booked departure that diverges from another booked one', async () => {
  const laterTicket = await bookDeparture('09:00');

  const report = await importTables(db, buildTables([BOOKED_TRIP, 'A 9:02, B 9:07, D 9:45']));

  expect(await reloadTrip(rider, ticket)).toMatchObject({
    status: 'confirmed',
    dropoff_time: '08:30',
  });
  expect(await reloadTrip(rider, laterTicket)).toMatchObject({
    status: 'confirmed',
    pickup_time: '09:07',
  });
  expect(report).toContain('09:02: the feed gives it other stops or running times');
});
