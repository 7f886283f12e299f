import { FIX_INTERVAL_MS } from '@shuttle/domain/contract/tracking';
import { readCliSettings } from '@shuttle/server/cli/cli-database';
import { runEntryPoint } from '@shuttle/server/cli/run-entry-point';
import closeWithGrace from 'close-with-grace';
import { DEV_APP_DIRECTORY, preparePublicDirectory } from '../scripts/prepare-public-directory';
import { seedDemo } from './demo/seed-demo';
import { startSimulation } from './demo/simulation';
import { listAppOrigins, readAddresses, requireFreePorts } from './launch/addresses';
import { startExpoServer } from './launch/expo-server';
import { prepareDatabase } from './launch/prepare-database';
import { repeatTask } from './launch/repeat-task';
import { printInstructions, printMail } from './launch/terminal';
import { warmWebBundle } from './launch/warm-bundle';
import { startLocalServer } from './stand-ins/local-server';

// Empty during start-up, when exiting at once is safe: PostgreSQL rolls back an unfinished seed.
const runningServices: { stop: () => Promise<void> }[] = [];

// npm and tsx may each forward the same Ctrl-C, so a second signal is not an error.
closeWithGrace({ delay: 5000, onSecondSignal: () => process.exit(0) }, async ({ err }) => {
  if (err) console.error(err);
  for (const service of runningServices) await service.stop();
});

await runEntryPoint(async () => {
  const addresses = readAddresses();
  await requireFreePorts(addresses);
  const server = await startLocalServer({
    environment: {
      ...(await prepareDatabase(readCliSettings())),
      HOST: addresses.host,
      PORT: String(addresses.apiPort),
      CORS_ORIGINS: listAppOrigins(addresses).join(','),
      MAP_STYLE_URL: process.env.MAP_STYLE_URL,
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    },
    onMail: printMail,
  });

  console.log('Preparing the demo and bundling the app…');
  await preparePublicDirectory(DEV_APP_DIRECTORY);
  const expoServer = startExpoServer(addresses);
  expoServer.onUnexpectedExit(() => {
    console.error(
      'The Expo dev server exited. For its full output, run "npx expo start" in dev/app.',
    );
    process.exit(1);
  });

  await seedDemo(server);
  // Before the sweeps, which would cancel the runs that were due while the server was stopped.
  const simulation = await startSimulation(server);
  server.jobs.startSweeps();
  const simulationTimer = repeatTask(simulation.advance, FIX_INTERVAL_MS, (error) =>
    server.logger.error({ err: error }, 'simulation step failed'),
  );
  runningServices.push(expoServer, simulationTimer, server);

  const isBundled = await warmWebBundle(expoServer.url);
  if (!isBundled) console.error('The web bundle failed to build. Open the app to see the error.');
  printInstructions(expoServer.url, addresses);
});
