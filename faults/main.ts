import { waitForInterruption } from '@shuttle/dev/testing/wait-for-interruption';
import { runEntryPoint } from '@shuttle/server/cli/run-entry-point';
import { Command, InvalidArgumentError } from 'commander';
import { runAudit } from './audit/run-audit';
import { FULL_PROFILE, SHORT_PROFILE } from './profiles';
import { MAX_SEED, Random } from './random';
import { Records } from './records';
import { runWeek } from './run-week';
import { startSystem } from './system/start-system';
import { createWorld, type Context } from './workload/create-world';
import { START_TIME_MS } from './workload/timetable';

function parseSeed(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= MAX_SEED) return Number(text);
  throw new InvalidArgumentError(`Expected an integer from 0 to ${MAX_SEED}.`);
}

const options = new Command('npm run test:faults --')
  .description('Drives two servers through a working week with injected faults, then audits it.')
  .option('--seed <number>', 'seed of the workload and the fault plan', parseSeed, 1)
  .option('--short', 'a small workload, for CI', false)
  .option('--drop-idempotency-key', 'charge without the key, which must fail the audit', false)
  .parse()
  .opts<{ seed: number; short: boolean; dropIdempotencyKey: boolean }>();

/** Resolves to the exit code. */
async function runFaultTest(context: Context): Promise<number> {
  const world = await createWorld(context);
  await runWeek(context, world);
  const hasPassed = await runAudit(context, world);
  const verdict = hasPassed ? 'passed' : 'failed';
  console.log(`\nSeed ${options.seed} ${verdict} in ${Math.round(process.uptime())} s.`);
  return hasPassed ? 0 : 1;
}

const interruption = waitForInterruption();

await runEntryPoint(async () => {
  const records = new Records();
  const cleanups: (() => unknown)[] = [];
  try {
    const system = await startSystem({
      startTimeMs: START_TIME_MS,
      dropIdempotencyKey: options.dropIdempotencyKey,
      onServerError: (description) => records.serverErrors.push(description),
      addCleanup: (cleanup) => cleanups.push(cleanup),
    });
    const profile = options.short ? SHORT_PROFILE : FULL_PROFILE;
    const context = { system, records, profile, random: new Random(options.seed) };
    process.exitCode = await Promise.race([interruption, runFaultTest(context)]);
  } catch (error) {
    if (records.serverErrors.length > 0) console.error(records.serverErrors[0]);
    throw error;
  } finally {
    for (const cleanup of cleanups.toReversed()) await cleanup();
  }
});
// After an interruption, clients would keep retrying until their timeout.
process.exit();
