import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '@shuttle/dev/testing/temporary-database';
import { toApiError } from '../http/errors';
import { createLogger } from '../logger';
import { createDatabase, sql } from './database';

async function openDatabase(queryString = '') {
  const database = await createTemporaryDatabase();
  const url = new URL(database.url);
  url.search += `&${queryString}`;
  const db = createDatabase({ url: url.href, poolSize: 6 });
  onTestFinished(async () => {
    await db.close();
    await database.drop();
  });
  return db;
}

test('reads instants in UTC although the URL sets another time zone', async () => {
  const db = await openDatabase('options=-c%20TimeZone%3DAsia/Tokyo');

  const row = await db.queryOne(sql`select timestamptz '2027-03-01 08:00Z' as instant`);

  expect(row).toEqual({ instant: '2027-03-01T08:00:00Z' });
});

test('reads a view whose columns a migration has changed', async () => {
  const db = await openDatabase();
  const readView = () => db.queryOne(sql`select * from example`);
  await db.query(sql`create view example as select 1 as first`);
  await Promise.all(Array.from({ length: 6 }, readView));

  await db.query(sql`create or replace view example as select 1 as first, 2 as second`);

  expect(await readView()).toEqual({ first: 1, second: 2 });
});

test('reports a lock timeout as a temporary failure', async () => {
  const db = await openDatabase();

  const error = await db.runTransaction(async (holder) => {
    await holder.query(sql`select pg_advisory_xact_lock(1)`);
    return db
      .query(sql`select set_config('lock_timeout', '1ms', true), pg_advisory_xact_lock(1)`)
      .catch((lockError) => lockError);
  });

  expect(toApiError(error, createLogger('silent'))).toMatchObject({ status: 503 });
});
