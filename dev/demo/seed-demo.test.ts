import { getSavings, listPastTrips } from '@shuttle/domain/contract/bookings';
import { getUnreadNotices } from '@shuttle/domain/contract/notices';
import { listReceipts } from '@shuttle/domain/contract/payments';
import { getAvailability } from '@shuttle/domain/contract/routes';
import { sql } from '@shuttle/server/database/database';
import { beforeAll, describe, expect, it } from 'vitest';
import { signInByEmail } from '../testing/http-client';
import { bookTrip, reloadTrip } from '../testing/rides';
import { test } from '../testing/server-test';
import { startTestServer } from '../testing/test-server';
import { DEMO_RIDER } from './people';
import { seedDemo } from './seed-demo';
import { listProblems, searchDemoCommute } from './test-helpers';

function countRows({ db }) {
  return db.queryOne(sql`
    select
      (select count(*) from route) as routes, (select count(*) from schedule) as schedules,
      (select count(*) from place) as places, (select count(*) from profile) as profiles,
      (select count(*) from booking) as bookings, (select count(*) from notice) as notices,
      (select count(*) from audit_log) as edits`);
}

describe('a seeded demo', () => {
  let server, rider, availability;

  beforeAll(async () => {
    server = await startTestServer();
    return server.stop;
  });

  beforeAll(async () => {
    await seedDemo(server);
    rider = await signInByEmail(server, DEMO_RIDER.email);
    const { departures } = await searchDemoCommute(rider);
    availability = await rider.call(getAvailability, { params: { id: departures[0].schedule_id } });
  });

  it('is unchanged by a second seed', async () => {
    const expected = await countRows(server);
    await seedDemo(server);
    expect(await countRows(server)).toEqual(expected);
  });

  it('gives the rider three weeks of trips, one of them cancelled', async () => {
    const { items } = await rider.call(listPastTrips, { query: {} });
    expect(items.filter(({ status }) => status === 'completed')).toHaveLength(17);
    expect(items.filter(({ status }) => status === 'cancelled')).toHaveLength(1);
  });

  it('has paid for every completed trip', async () => {
    const { items } = await rider.call(listReceipts, { query: {} });
    expect(items.map(({ status }) => status)).toEqual(Array(17).fill('succeeded'));
  });

  it('shows savings', async () => {
    expect((await rider.call(getSavings)).saved_cents).toBeGreaterThan(0);
  });

  it('leaves the rider no unread notice', async () => {
    expect((await rider.call(getUnreadNotices)).count).toBe(0);
  });

  it('has one full date on the commute', () => {
    const fullDates = availability.dates.filter((date) => !date.skip_reason && !date.seats_left);
    expect(fullDates).toMatchObject([{ date: '2027-03-02' }]);
  });

  it('has punctuality at every stop of the commute', () => {
    expect(availability.punctuality).toHaveLength(7);
  });

  it('has measured a route on each estimator', async () => {
    const rows = await server.runAsOperator(
      'select distinct in_use from ops.eta_accuracy where runs_measured >= 10 order by 1',
    );
    expect(rows).toEqual([{ in_use: 'formula' }, { in_use: 'learned' }]);
  });

  it('needs no attention from the operator', async () => {
    expect(await listProblems(server)).toEqual([]);
  });
});

test('a seed that fails midway leaves nothing behind', async ({ server }) => {
  const expected = await countRows(server);
  await server.db.query(sql`alter table charge add constraint injected_failure check (false)`);

  await expect(seedDemo(server)).rejects.toThrow('injected_failure');

  expect(await countRows(server)).toEqual(expected);
});

test('seeding keeps an existing booking as it was', async ({ server, rider, route }) => {
  const trip = await bookTrip(rider, route);
  await server.jobs.run('confirm_booking');
  const expected = await reloadTrip(rider, trip);

  await seedDemo(server);

  expect(await reloadTrip(rider, trip)).toEqual(expected);
});
