import { Command, InvalidArgumentError } from 'commander';
import { runWithDatabase } from '../cli/cli-database';
import { DATE } from './feed/cell-formats';
import { readArchive } from './feed/read-archive';
import { readFeed } from './feed/read-feed';
import { importFeed } from './import-feed';
import { renderReport } from './render-report';

type CommandOptions = { rateCentsPerKm: number; route?: string[]; asOf?: string; dryRun?: boolean };

const MAX_RATE_CENTS_PER_KM = 100_000;

function parseRate(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= MAX_RATE_CENTS_PER_KM) return Number(text);
  throw new InvalidArgumentError(
    `Expected whole cents from 0 to ${MAX_RATE_CENTS_PER_KM}: 25 means 0.25 per km.`,
  );
}

function parseAsOf(text: string): string {
  const date = DATE.parse(text);
  if (!date) throw new InvalidArgumentError('Expected a date such as 2027-01-31.');
  return date;
}

function collectIds(id: string, previousIds: string[] | undefined): string[] {
  return [...(previousIds ?? []), id];
}

async function runImportGtfs(path: string, options: CommandOptions): Promise<void> {
  const { rateCentsPerKm, route: lineIds = [], asOf, dryRun: isDryRun = false } = options;
  const onProgress = (message: string) => console.error(`${message}…`);
  onProgress(`Reading ${path}`);
  const feed = readFeed(await readArchive(path));
  const result = await runWithDatabase((db) =>
    importFeed(db, feed, { rateCentsPerKm, lineIds, asOf, isDryRun, onProgress }),
  );
  console.log(renderReport(result));
}

export function createImportGtfsCommand(): Command {
  return new Command('import-gtfs')
    .description('create or update routes and departures from a GTFS feed')
    .argument('<feed.zip>', 'the zipped feed')
    .requiredOption('--rate-cents-per-km <cents>', 'price per kilometre', parseRate)
    .option('--route <id>', 'import only this route_id (repeatable)', collectIds)
    .option(
      '--as-of <date>',
      'use the weekly service in force on this date (default: today)',
      parseAsOf,
    )
    .option('--dry-run', 'report what would change, and save nothing')
    .action(runImportGtfs);
}
