import { createDatabaseIfMissing, runWithConnection } from '@shuttle/server/database/connect';
import { migrateDatabase } from '@shuttle/server/database/migrate';
import { LOCAL_ENVIRONMENT } from '../stand-ins/local-environment';

type DatabaseSettings = { DATABASE_URL: string; TIME_ZONE?: string; CURRENCY?: string };

/**
 * Creates and migrates the database, and completes `settings` for the server. A database that has
 * routes keeps its time zone and currency, because its rates and bookings are in that currency.
 */
export async function prepareDatabase(
  settings: DatabaseSettings,
): Promise<Required<DatabaseSettings>> {
  const url = settings.DATABASE_URL;
  await createDatabaseIfMissing(url);
  const { time_zone, currency } = await migrateDatabase(url, { skipUnchangedRoutines: true });
  const { rowCount: hasRoutes } = await runWithConnection(url, (client) =>
    client.query('select from route limit 1'),
  );

  const defaults = hasRoutes ? { TIME_ZONE: time_zone, CURRENCY: currency } : LOCAL_ENVIRONMENT;
  return {
    DATABASE_URL: url,
    TIME_ZONE: settings.TIME_ZONE ?? defaults.TIME_ZONE,
    CURRENCY: settings.CURRENCY ?? defaults.CURRENCY,
  };
}
