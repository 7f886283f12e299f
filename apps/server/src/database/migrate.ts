import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import Postgrator from 'postgrator';
import { InputError } from '../cli/input-error';
import { SERVER_DIRECTORY } from '../paths';
import { runWithConnection } from './connect';
import { isDeadlock, isLockTimeout } from './errors';
import { readCustomGrants, refuseDependentObjects, restoreCustomGrants } from './operator-objects';
import { ROUTINE_FILES } from './routine-files';

type MigrationOptions = {
  timeZone?: string;
  currency?: string;
  /** Reapplying routines locks every table briefly, which a restarting server avoids. */
  skipUnchangedRoutines?: boolean;
  /** Requests queue behind a migration that waits for a lock, so it backs off after this long. */
  lockTimeoutMs?: number;
};

type Deployment = { time_zone: string; currency: string };

const DEFAULT_LOCK_TIMEOUT_MS = 3000;
const MAX_ATTEMPTS = 10;

function readRoutines(): Promise<string[]> {
  return Promise.all(
    ROUTINE_FILES.map((file) => readFile(path.join(SERVER_DIRECTORY, 'src', file), 'utf8')),
  );
}

async function migrateTables(postgrator: Postgrator): Promise<void> {
  try {
    await postgrator.migrate();
  } catch (error) {
    const { message } = error as Error;
    if (!message.startsWith('MD5 checksum failed')) throw error;
    throw new InputError(
      `${message}: the file changed after it was applied. ` +
        'Restore it and add a new migration, or start from an empty database.',
    );
  }
}

async function upgradeSchema(client: pg.Client, options: MigrationOptions): Promise<void> {
  const postgrator = new Postgrator({
    driver: 'pg',
    migrationPattern: path.join(SERVER_DIRECTORY, 'migrations', '*.sql'),
    schemaTable: 'schema_version',
    newline: 'LF',
    execQuery: (query) => client.query(query),
  });
  const serverVersion = await postgrator.getMaxVersion();
  const databaseVersion = await postgrator.getDatabaseVersion();
  if (databaseVersion > serverVersion) {
    throw new InputError(
      `The database has schema version ${databaseVersion}, and this release knows only ${serverVersion}. ` +
        'Run the newer release, or restore a backup from before the upgrade.',
    );
  }

  const routines = await readRoutines();
  const label = `Internal routines, version ${serverVersion}-${hash('sha256', routines.join(''))}`;
  const { rowCount: isCurrent } = await client.query(
    `select where obj_description(to_regnamespace('app'), 'pg_namespace') = $1`,
    [label],
  );
  if (isCurrent && options.skipUnchangedRoutines) return;

  await refuseDependentObjects(client);
  const customGrants = await readCustomGrants(client);
  await client.query('drop schema if exists app, ops cascade');
  await migrateTables(postgrator);
  await client.query(`
    create schema app;
    comment on schema app is ${client.escapeLiteral(label)};
    create schema ops;
    comment on schema ops is 'Functions and views for the operator.'`);
  for (const routine of routines) await client.query(routine);
  await restoreCustomGrants(client, customGrants);
}

/** Applies pending table migrations and reapplies the routines, in one transaction under a lock. */
export async function migrateDatabase(
  url: string,
  options: MigrationOptions = {},
): Promise<Deployment> {
  const { timeZone, currency, lockTimeoutMs = DEFAULT_LOCK_TIMEOUT_MS } = options;

  async function runTransaction(client: pg.Client): Promise<Deployment> {
    await client.query(`begin; select pg_advisory_xact_lock(hashtext('migrate'))`);
    await client.query(`select set_config('lock_timeout', $1, true)`, [lockTimeoutMs]);
    await upgradeSchema(client, options);
    const { rows } = await client.query<Deployment>(
      `update setting set time_zone = coalesce($1, time_zone), currency = coalesce($2, currency)
       returning time_zone, currency`,
      [timeZone, currency],
    );
    await client.query('commit');
    return rows[0] as Deployment;
  }

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPTS; attemptCount++) {
    try {
      return await runWithConnection(url, runTransaction);
    } catch (error) {
      if (!isDeadlock(error) && !isLockTimeout(error)) throw error;
      await sleep(lockTimeoutMs);
    }
  }
  throw new InputError(
    'Migration could not lock the tables, and changed nothing. ' +
      'End open transactions (see pg_stat_activity) or wait for the backup, and try again.',
  );
}
