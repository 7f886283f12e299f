import { createDriver } from '@shuttle/dev/testing/people';
import { startTestServer } from '@shuttle/dev/testing/test-server';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { sql } from '../database/database';
import { getRowVersions, importTables } from './testing/import-tables';
import { buildTables } from './testing/sample-feed';

const NORTH_TRIP = 'A 8:00, B 8:05, C 8:20';
const SOUTH_TRIP = { line: 'S', stops: 'C 17:00, A 17:20' };
const HOLIDAY = 'service_id,date,exception_type\nweekday,20270302,2\nweekday,20270306,1';
const TABLES = buildTables([NORTH_TRIP, SOUTH_TRIP], { calendar_dates: HOLIDAY });

const server = await startTestServer();
const { db } = server;
beforeEach(() => db.query(sql`delete from route`));
afterAll(server.stop);

async function listActiveRouteNames(db) {
  const routes = await db.query(sql`select name from route where active order by name`);
  return routes.map(({ name }) => name);
}

async function listFirstWeekdays(db) {
  const runs = await db.query(sql`
    select distinct extract(isodow from date)::int as weekday from run
    where date < '2027-03-08' and status = 'scheduled' order by 1`);
  return runs.map(({ weekday }) => weekday);
}

test('creates runs on the dates of the feed', async () => {
  await importTables(db, TABLES);

  expect(await listFirstWeekdays(db)).toEqual([1, 3, 4, 5, 6]);
});

test('names routes by what tells them apart', async () => {
  await importTables(
    db,
    buildTables(['A 8:00, C 8:20', 'A 9:00, C 9:25', 'B 7:00, C 7:15', 'A 6:00, C, A 6:40']),
  );

  expect(await listActiveRouteNames(db)).toEqual([
    'North loop from Alder',
    'North to Cedar (from Alder, 20 min)',
    'North to Cedar (from Alder, 25 min)',
    'North to Cedar (from Birch)',
  ]);
});

test('writes nothing in a dry run', async () => {
  const rowVersions = await getRowVersions(db);

  const report = await importTables(db, TABLES, { isDryRun: true });

  expect(report).toContain('Routes: 2 created.');
  expect(await getRowVersions(db)).toEqual(rowVersions);
});

test('rolls back when the import fails after saving routes', async () => {
  const rowVersions = await getRowVersions(db);
  await db.query(sql`alter table schedule_exception add constraint reject_all check (false)`);
  onTestFinished(() => db.query(sql`alter table schedule_exception drop constraint reject_all`));

  await expect(importTables(db, TABLES)).rejects.toThrow('reject_all');

  expect(await getRowVersions(db)).toEqual(rowVersions);
});

test('creates each route once when two imports run concurrently', async () => {
  await Promise.all([importTables(db, TABLES), importTables(db, TABLES)]);

  expect(await listActiveRouteNames(db)).toEqual(['North to Cedar', 'South to Alder']);
});

test('leaves other lines alone when one is selected', async () => {
  await importTables(db, TABLES, { lineIds: ['N'] });

  const report = await importTables(db, TABLES, { lineIds: ['S'] });

  expect(report).toContain('Routes: 1 created.');
  expect(await listActiveRouteNames(db)).toEqual(['North to Cedar', 'South to Alder']);
});

test("leaves another agency's feed alone, even with the same ids", async () => {
  const agency = 'agency_name,agency_timezone\nHill Vans,America/Sao_Paulo';
  await importTables(db, TABLES);

  await importTables(db, buildTables([NORTH_TRIP], { agency }));

  expect(await listActiveRouteNames(db)).toEqual([
    'North to Cedar',
    'North to Cedar #2',
    'South to Alder',
  ]);
});

test("leaves the same agency's other feed alone", async () => {
  await importTables(
    db,
    buildTables([{ line: 'E', stops: 'A 9:00, D 9:30' }], {
      routes: 'route_id,route_long_name\nE,East',
    }),
  );

  await importTables(db, buildTables([NORTH_TRIP]));

  expect(await listActiveRouteNames(db)).toEqual(['East to Dogwood', 'North to Cedar']);
});

test('deactivates a line that left the feed', async () => {
  await importTables(db, TABLES);

  await importTables(
    db,
    buildTables([NORTH_TRIP], { routes: 'route_id,route_long_name\nN,North' }),
  );

  expect(await listActiveRouteNames(db)).toEqual(['North to Cedar']);
});

test('reactivates a line that returns to the feed', async () => {
  const selectRuns = sql`select schedule_id, date from run order by 1, 2`;
  await importTables(db, TABLES);
  const runs = await db.query(selectRuns);
  await importTables(db, buildTables([NORTH_TRIP]));

  await importTables(db, TABLES);

  expect(await db.query(selectRuns)).toEqual(runs);
});

test('applies a new rate', async () => {
  await importTables(db, TABLES);

  await importTables(db, TABLES, { rateCentsPerKm: 30 });

  expect(await db.query(sql`select distinct rate_cents_per_km from route`)).toEqual([
    { rate_cents_per_km: 30 },
  ]);
});

test("keeps the operator's name, rate and deactivation of a route", async () => {
  await importTables(db, buildTables([NORTH_TRIP]));
  await server.runAsOperator(
    `update route set name = 'Express', rate_cents_per_km = 40, active = false`,
  );

  const report = await importTables(db, buildTables(['A 8:02, B 8:07, C 8:25']));

  expect(await server.runAsOperator('select * from route')).toMatchObject([
    { name: 'Express', rate_cents_per_km: 40, active: false },
  ]);
  expect(report).toContain('Express: the rate stays 40, not 25.');
});

test("keeps the operator's time, driver and van on a departure", async () => {
  const driver = await createDriver(server);
  await importTables(db, buildTables([NORTH_TRIP]));
  await server.runAsOperator(
    `update schedule set depart_time = '07:50', driver_id = $1, vehicle_plate = 'VAN1', vehicle_capacity = 12`,
    [driver.id],
  );

  await importTables(db, buildTables(['A 8:02, B 8:07, C 8:25']));

  expect(await server.runAsOperator('select * from schedule')).toMatchObject([
    { depart_time: '07:50:00', driver_id: driver.id, vehicle_plate: 'VAN1', vehicle_capacity: 12 },
  ]);
});

test("removes the feed's old exceptions but not the operator's", async () => {
  await importTables(db, TABLES);
  await server.runAsOperator(`
    insert into schedule_exception (schedule_id, date, is_running)
    select id, '2027-03-04', false from schedule`);

  await importTables(db, { ...TABLES, calendar_dates: undefined });

  expect(await listFirstWeekdays(db)).toEqual([1, 2, 3, 5]);
});

test('carries vans and cancellations to a departure that changes route', async () => {
  await importTables(db, buildTables(['A 8:00, C 8:20', 'A 9:00, C 9:20']));
  await server.runAsOperator(`
    update schedule set vehicle_plate = 'USUAL';
    update run set status = 'cancelled' where date = '2027-03-02';
    update run set vehicle_plate = 'SPARE' where date = '2027-03-03'`);

  await importTables(db, buildTables(['A 8:00, C 8:20', 'A 9:00, C 9:30']));

  const runs = await server.runAsOperator(`
    select date, vehicle_plate from run
    where schedule_id = ops.find_schedule('North to Cedar (30 min)', '09:00')
    order by date limit 2`);
  expect(runs).toEqual([
    { date: '2027-03-01', vehicle_plate: 'USUAL' },
    { date: '2027-03-03', vehicle_plate: 'SPARE' },
  ]);
});
