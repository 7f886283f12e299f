import { Command } from 'commander';
import { createDatabaseIfMissing } from '../database/connect';
import { migrateDatabase } from '../database/migrate';
import { createImportGtfsCommand } from '../gtfs/import-gtfs-command';
import { createPlanRoutesCommand } from '../planner/plan-routes-command';
import { loadOpenRequests, saveProposals } from '../requests/plan-store';
import { readCliSettings, runWithDatabase } from './cli-database';
import { runEntryPoint } from './run-entry-point';

const program = new Command('npm run ops --').description(
  'Operator commands. DATABASE_URL names the database.',
);

program
  .command('migrate')
  .description('create or upgrade the tables, functions and views')
  .action(async () => {
    const { DATABASE_URL, TIME_ZONE, CURRENCY } = readCliSettings();
    await createDatabaseIfMissing(DATABASE_URL);
    const deployment = await migrateDatabase(DATABASE_URL, {
      timeZone: TIME_ZONE,
      currency: CURRENCY,
    });
    console.log(
      `The database is up to date, with TIME_ZONE=${deployment.time_zone} and CURRENCY=${deployment.currency}.`,
    );
  });

program.addCommand(createImportGtfsCommand());

program.addCommand(
  createPlanRoutesCommand({
    loadOpenRequests: () => runWithDatabase(loadOpenRequests),
    saveProposals: (proposals) => runWithDatabase((db) => saveProposals(db, proposals)),
  }),
);

await runEntryPoint(() => program.parseAsync());
