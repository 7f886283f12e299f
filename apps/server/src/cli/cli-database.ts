import { runWithConnection } from '../database/connect';
import { createDatabase, type Database } from '../database/database';
import { readDatabaseSettings } from '../settings';
import { InputError } from './input-error';

export const DEVELOPMENT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/shuttle_dev';

/** Outside production, commands default to the database of `npm run dev`. */
export function readCliSettings() {
  const defaultUrl = process.env.NODE_ENV === 'production' ? undefined : DEVELOPMENT_DATABASE_URL;
  return readDatabaseSettings({
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || defaultUrl,
  });
}

export async function runWithDatabase<Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const url = readCliSettings().DATABASE_URL;
  const { rowCount: isMigrated } = await runWithConnection(url, (client) =>
    client.query(`select where to_regnamespace('app') is not null`),
  );
  if (!isMigrated)
    throw new InputError('The database has no tables yet. Run: npm run ops -- migrate');

  const db = createDatabase({ url, poolSize: 2 });
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}
