import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDays } from '@shuttle/domain/calendar-date';
import { saveCard } from '@shuttle/domain/contract/payments';
import { expect } from 'vitest';
import { issueTestCard } from '@shuttle/dev/stand-ins/test-cards';
import { createRider, signInDirectly } from '@shuttle/dev/testing/people';
import { bookTrip, createRunControls } from '@shuttle/dev/testing/rides';
import { test } from '@shuttle/dev/testing/server-test';
import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';
import { runWithConnection } from '../database/connect';
import { sql } from '../database/database';
import { saveProposals } from '../requests/plan-store';
import { requestRoute } from './test-fixtures';

const guide = await readFile(new URL('../../../../docs/operating.md', import.meta.url), 'utf8');

const [loginSection, ...operatorSections] = guide
  .split(/^#+ /m)
  .map((text) => ({
    heading: text.split('\n', 1)[0],
    statements: [...text.matchAll(/^```sql\n(.*?)^```/gms)].flatMap(([, block]) =>
      block.trim().split(/(?<=;)\n+/),
    ),
  }))
  .filter(({ statements }) => statements.length > 0);

async function createProposal(server) {
  const stops = [
    { lat: -30.2, lng: -51.1, kmFromStart: 0, offsetMin: 0 },
    { lat: -30.15, lng: -51.1, kmFromStart: 7.23, offsetMin: 18 },
  ];
  await requestRoute(await createRider(server), stops[1], stops[0]);
  await server.db.query(sql`update route_request set arrive_by = '04:30'`);
  const rider = await createRider(server);
  await requestRoute(rider, stops[0], stops[1]);
  const request = await server.db.queryOne(
    sql`select id from route_request where rider_id = ${rider.id}`,
  );
  await saveProposals(server.db, [
    { departMinutes: 8 * 60 + 20, weekdays: [1, 3], stops, riders: [{ requestIds: [request.id] }] },
  ]);
}

async function signInAs(server, email) {
  const { id } = await server.db.queryOne(sql`select ops.find_person(${email}) as id`);
  return signInDirectly(server, id);
}

/** Books the riders that the guide names on its 07:45 of next Monday. */
async function bookNamedRiders(server) {
  const route = await server.db.queryOne(sql`
    select
      rate_cents_per_km as rate,
      ops.find_schedule(name, '07:45') as "scheduleId",
      ops.find_date('Monday') as date,
      (select json_agg(stop order by seq) from stop where route_id = route.id) as stops
    from route where name = 'North Line'`);
  const ana = await signInAs(server, 'ana@example.com');
  await ana.call(saveCard, { body: issueTestCard() });
  const riders = [
    ana,
    await createRider(server, { email: 'caio@example.com', card: 'refuse' }),
    await createRider(server, { email: 'duda@example.com', card: 'timeout' }),
    await createRider(server, { name: 'Edu Prado' }),
  ];
  const trips = await Promise.all(
    riders.map((rider) => bookTrip(rider, route, { start_date: route.date })),
  );
  await server.jobs.run('confirm_booking');
  return { stops: route.stops, trips };
}

/** Leaves a measured run that the job closed, a late mark, and a paid, a failed and an unknown charge. */
async function driveUnfinishedRun(server) {
  const { stops, trips } = await bookNamedRiders(server);
  const controls = createRunControls(
    server,
    await signInAs(server, 'bia@example.com'),
    trips[0].run_id,
  );
  const departsAt = toInstant('07:45', trips[0].date);
  server.clock.set(departsAt);
  await controls.startRun();
  for (const trip of trips.slice(0, -1)) await controls.markRider(trip, 'boarded');
  for (const stop of stops) {
    server.clock.set(departsAt);
    server.clock.advance({ minutes: stop.offset_min });
    await controls.sendFix(stop);
  }

  for (const hours of [4, 6, 6, 8]) {
    server.clock.advance({ hours });
    for (const job of ['finish_run', 'summarize_runs', 'collect_charges'])
      await server.jobs.run(job);
  }
  await controls.markRider(trips.at(-1), 'boarded');
  await server.db.query(
    sql`update charge set processor_ref = 'ch_2093' where status = 'succeeded'`,
  );
}

/** What riders and drivers do before the section with this heading. */
const ACTIVITY_BY_HEADING = {
  'Read and decline requests': createProposal,
  "See today's runs": driveUnfinishedRun,
};

/** Sends one statement at a time, as psql does, and returns those that matched nothing. */
function executeGuide(server, activityByHeading) {
  return runWithConnection(server.settings.DATABASE_URL, async (client) => {
    const unmatched = [];
    await client.query('set role shuttle_operator');
    for (const { heading, statements } of operatorSections) {
      await activityByHeading[heading]?.(server);
      await server.clock.prepareConnection(client);
      for (const statement of statements) {
        const { rowCount, rows } = await client.query(statement).catch((cause) => {
          throw new Error(`"${heading}" failed at: ${statement}`, { cause });
        });
        if (rowCount === 0 || /Told 0 |for 0 of/.test(JSON.stringify(rows)))
          unmatched.push({ heading, statement });
      }
    }
    return unmatched;
  });
}

test("the guide's login is a member of the operator role", async ({ server }) => {
  // Roles belong to the whole PostgreSQL server, so this one has a unique name and is never committed.
  const login = `operator_${randomBytes(6).toString('hex')}`;

  const { rows } = await runWithConnection(server.settings.DATABASE_URL, async (client) => {
    await client.query(`begin; ${loginSection.statements.join('').replace('maria', login)}`);
    return client.query(
      `select rolcanlogin, pg_has_role(oid, 'shuttle_operator', 'usage') from pg_roles where rolname = $1`,
      [login],
    );
  });

  expect(rows).toEqual([{ rolcanlogin: true, pg_has_role: true }]);
});

test.for(
  ['05:00', '08:00', '23:30', '12:00', '07:50', '23:30', '00:10'].map((time, index) => [
    addDays(MONDAY, index),
    time,
  ]),
)(
  'every statement of the guide matches something when pasted on %s at %s',
  async ([date, time], { server }) => {
    server.clock.set(toInstant(time, date));

    expect(await executeGuide(server, ACTIVITY_BY_HEADING)).toEqual([]);
  },
);

test('the guide runs on an empty database, and matches until it needs riders', async ({
  server,
}) => {
  const unmatched = await executeGuide(server, {});

  expect(unmatched[0].heading).toBe('Read and decline requests');
});
