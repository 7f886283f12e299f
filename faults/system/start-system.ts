import { LOCAL_ENVIRONMENT } from '@shuttle/dev/stand-ins/local-environment';
import { startMailCatcher } from '@shuttle/dev/stand-ins/mail-catcher';
import { startPushServer } from '@shuttle/dev/stand-ins/push-server';
import { createTemporaryDatabase } from '@shuttle/dev/testing/temporary-database';
import { createDatabase } from '@shuttle/server/database/database';
import { readSettings } from '@shuttle/server/settings';
import { bundleServer, createBundleDirectory } from './bundle-server';
import { OffsetClock } from './clock';
import { startProcessorServer } from './processor-server';
import { ServerProcess } from './server-process';
import { startTcpProxy } from './tcp-proxy';

const SERVER_COUNT = 2;
const POSTGRES_PORT = 5432;

type AddCleanup = (cleanup: () => unknown) => void;

type Options = {
  startTimeMs: number;
  dropIdempotencyKey: boolean;
  onServerError: (description: string) => void;
  /** The caller runs the cleanups in reverse order, even if the start fails halfway. */
  addCleanup: AddCleanup;
};

/** The harness's and the operator's connections bypass the proxy, so their outcomes are known. */
function connectDirectly(url: string, clock: OffsetClock, addCleanup: AddCleanup) {
  const db = createDatabase({ url, poolSize: 4, prepareConnection: clock.prepareConnection });
  addCleanup(db.close);
  const operatorDb = createDatabase({
    url,
    poolSize: 8,
    prepareConnection: async (client) => {
      await client.query('set role shuttle_operator');
      await clock.prepareConnection(client);
    },
  });
  addCleanup(operatorDb.close);
  return { db, operatorDb };
}

async function startExternalServices(databaseUrl: string, addCleanup: AddCleanup) {
  const processor = await startProcessorServer();
  addCleanup(processor.stop);
  const mailCatcher = await startMailCatcher();
  addCleanup(mailCatcher.stop);
  const pushServer = await startPushServer();
  const proxies = {
    database: await startTcpProxy(databaseUrl, POSTGRES_PORT),
    mail: await startTcpProxy(mailCatcher.url),
    push: await startTcpProxy(pushServer.url),
  };
  for (const proxy of Object.values(proxies)) addCleanup(proxy.stop);
  return { processor, mailCatcher, pushServer, proxies };
}

/** Starts the server processes on a temporary database, with everything that they talk to. */
export async function startSystem(options: Options) {
  const { startTimeMs, dropIdempotencyKey, onServerError, addCleanup } = options;
  const clock = new OffsetClock();
  clock.offsetMs = startTimeMs - Date.now();

  const database = await createTemporaryDatabase();
  addCleanup(database.drop);
  const bundleDirectory = await createBundleDirectory();
  addCleanup(bundleDirectory.remove);
  const bundlePath = await bundleServer(bundleDirectory.path);
  const services = await startExternalServices(database.url, addCleanup);

  const environment = {
    ...LOCAL_ENVIRONMENT,
    PORT: '0',
    DATABASE_URL: services.proxies.database.url,
    SMTP_URL: services.proxies.mail.url,
    EXPO_BASE_URL: services.proxies.push.url,
  };
  const getEntryOptions = () => ({
    clockOffsetMs: clock.offsetMs,
    processorUrl: services.processor.url,
    dropIdempotencyKey,
  });
  const servers = Array.from(
    { length: SERVER_COUNT },
    () => new ServerProcess({ bundlePath, environment, getEntryOptions, onError: onServerError }),
  );
  addCleanup(() => Promise.all(servers.map((server) => server.stop())));
  await Promise.all(servers.map((server) => server.waitUntilListening()));

  /** Moves every process's clock forward to `timeMs`. */
  async function advanceClocks(timeMs: number): Promise<void> {
    clock.offsetMs = Math.max(clock.offsetMs, timeMs - Date.now());
    await Promise.all(servers.map((server) => server.setClockOffset(clock.offsetMs)));
  }

  return {
    ...services,
    ...connectDirectly(database.url, clock, addCleanup),
    settings: readSettings(environment),
    clock,
    servers,
    advanceClocks,
  };
}
export type System = Awaited<ReturnType<typeof startSystem>>;
