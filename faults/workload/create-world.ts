import { createDriver, createRider } from '@shuttle/dev/testing/people';
import { STOPS } from '@shuttle/dev/testing/routes';
import { sql } from '@shuttle/server/database/database';
import pMap from 'p-map';
import type { Profile } from '../profiles';
import type { Random } from '../random';
import type { Records } from '../records';
import type { System } from '../system/start-system';
import { createClient, type Client } from './client';
import { DEPARTURES, listDates, type Step } from './timetable';

const MAIL_SIGN_UP_PERCENT = 10;

export type Context = { system: System; records: Records; profile: Profile; random: Random };

/** `id` is empty until a rider who signs up by mail has done so. */
export type Rider = { id: string; email: string; routeId: string; client: Client };
type Driver = { id: string; client: Client };
export type Run = {
  id: string;
  date: string;
  departTime: string;
  driver: Driver;
  /** May be cancelled or left unfinished. The other runs guarantee charges in each arrival step. */
  isDisruptable: boolean;
};

export type World = { riders: Rider[]; drivers: Driver[]; runs: Run[] };

/** What one task receives. Its `random` is its own. */
export type TaskContext = Context & World & { step: Step };
export type Task = (context: TaskContext) => Promise<unknown>;

/** The fixtures' own HTTP clients are not used, so they get no URL. */
function toFixtureServer({ db, settings }: System) {
  return { db, settings, url: '' };
}

async function openRoute({ system, records, profile, random }: Context, routeIndex: number) {
  const account = await createDriver(toFixtureServer(system));
  const driver = { id: account.id, client: createClient(system, records, random.createChild()) };
  driver.client.token = account.token;

  // About 2 km apart, which is too far to walk from one route to the next.
  const stops = STOPS.map((stop) => ({ ...stop, lng: stop.lng + routeIndex * 0.02 }));
  const rate = random.pickInteger(20, 40);
  const capacity = random.pickInteger(16, 20);
  const { id } = await system.operatorDb.queryOne<{ id: string }>(sql`
    select ops.open_route(${`Line ${routeIndex + 1}`}, ${rate}, ${JSON.stringify(stops)}) as id`);
  await system.operatorDb.query(sql`
    insert into schedule (route_id, depart_time, vehicle_capacity, driver_id, vehicle_plate)
    select ${id}, unnest(${DEPARTURES}::time[]), ${capacity}, ${driver.id}, ${`VAN${routeIndex}`}`);
  records.operatorNotices.push({ userId: driver.id, kind: 'run_assigned' });

  const rows = await system.operatorDb.query<Pick<Run, 'id' | 'date' | 'departTime'>>(sql`
    select run.id, date, to_char(depart_time, 'HH24:MI') as "departTime"
    from run
    join schedule on schedule.id = run.schedule_id
    where run.route_id = ${id} and date = any (${listDates(profile.dayCount)})
    order by departs_at`);
  for (const row of rows) records.runCapacities.set(row.id, capacity);
  const isDisruptable = routeIndex % 3 === 0;
  return { id, driver, runs: rows.map((row) => ({ ...row, driver, isDisruptable })) };
}

async function addRider(context: Context, email: string, routeId: string): Promise<Rider> {
  const { system, records, random } = context;
  const client = createClient(system, records, random.createChild());
  if (random.pickBoolean(MAIL_SIGN_UP_PERCENT)) return { id: '', email, routeId, client };

  const { id, token } = await createRider(toFixtureServer(system), { email, card: null });
  client.token = token;
  return { id, email, routeId, client };
}

/** Sets up the routes, drivers and riders before any fault is injected. */
export async function createWorld(context: Context): Promise<World> {
  const { profile, random } = context;
  const routes = await pMap(
    Array(profile.routeCount).keys(),
    (index) => openRoute(context, index),
    {
      concurrency: 1,
    },
  );
  const riders = await pMap(
    Array(profile.riderCount).keys(),
    (index) => addRider(context, `rider-${index}@example.com`, random.pickItem(routes).id),
    { concurrency: 4 },
  );
  return {
    riders,
    drivers: routes.map((route) => route.driver),
    runs: routes.flatMap((route) => route.runs),
  };
}
