import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type pg from 'pg';
import Postgrator from 'postgrator';
import { InputError } from '../cli/input-error';
import { SERVER_DIRECTORY } from '../paths';
import { runWithConnection } from './connect';
import { ROUTINE_FILES } from './routine-files';

type MigrationOptions = {
  timeZone?: string;
  currency?: string;
  /** Reapplying routines locks every table briefly, which a restarting server avoids. */
  skipUnchangedRoutines?: boolean;
};

type Deployment = { time_zone: string; currency: string };

/** Dropping the routine schemas cascades, and would silently take an operator's own views along. */
async function refuseDependentViews(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ name: string }>(`
    select distinct view_schema || '.' || view_name as name
    from information_schema.view_table_usage
    where table_schema in ('app', 'ops') and view_schema not in ('app', 'ops')`);
  if (rows.length > 0) {
    const names = rows.map((row) => row.name).join(', ');
    throw new InputError(
      `Migration recreates the app and ops schemas, which these views use: ${names}. ` +
        'Drop them, migrate, and create them again.',
    );
  }
}

/** Applies pending table migrations and reapplies the routines, in one transaction under a lock. */
export async function migrate(url: string, options: MigrationOptions = {}): Promise<Deployment> {
  const routines = await Promise.all(
    ROUTINE_FILES.map((file) => readFile(path.join(SERVER_DIRECTORY, 'src', file), 'utf8')),
  );

  return runWithConnection(url, async (client) => {
    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: path.join(SERVER_DIRECTORY, 'migrations', '*.sql'),
      schemaTable: 'schema_version',
      newline: 'LF',
      execQuery: (query) => client.query(query),
    });
    const digest = createHash('sha256').update(routines.join('')).digest('hex');
    const version = `Internal routines, version ${await postgrator.getMaxVersion()}-${digest}`;

    await client.query(`begin; select pg_advisory_xact_lock(hashtext('migrate'))`);
    const { rowCount: isCurrent } = await client.query(
      `select where obj_description(to_regnamespace('app'), 'pg_namespace') = $1`,
      [version],
    );
    if (!isCurrent || !options.skipUnchangedRoutines) {
      await refuseDependentViews(client);
      await client.query('drop schema if exists app, ops cascade');
      await postgrator.migrate();
      await client.query(`
        create schema app;
        comment on schema app is ${client.escapeLiteral(version)};
        create schema ops;
        comment on schema ops is 'Functions and views for the operator.'`);
      for (const routine of routines) await client.query(routine);
    }

    const { rows } = await client.query<Deployment>(
      `update setting set time_zone = coalesce($1, time_zone), currency = coalesce($2, currency)
       returning time_zone, currency`,
      [options.timeZone, options.currency],
    );
    await client.query('commit');
    return rows[0] as Deployment;
  });
}
