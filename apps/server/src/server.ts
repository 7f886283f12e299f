import type { ServerPaymentProvider } from '@shuttle/domain/payment-provider';
import type { Logger } from 'pino';
import { createMailer } from './accounts/mailer';
import { buildApp } from './app';
import { InputError } from './cli/input-error';
import { createDatabase, type DatabaseOptions } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createLogger } from './logger';
import { createPushService } from './notices/push-service';
import type { Clock } from './services';
import type { Settings } from './settings';

type ServerOptions = Pick<DatabaseOptions, 'prepareConnection'> & {
  settings: Settings;
  payments: ServerPaymentProvider;
  clock?: Clock;
  logger?: Logger;
};

function explainListenError(error: NodeJS.ErrnoException, { HOST, PORT }: Settings): Error {
  if (error.code === 'EADDRINUSE') {
    return new InputError(`Port ${PORT} is in use. Stop the program that uses it, or set PORT.`);
  }
  if (error.syscall === 'listen' || error.syscall === 'getaddrinfo') {
    return new InputError(`Cannot listen on HOST=${HOST} and PORT=${PORT} (${error.code}).`);
  }
  return error;
}

/** Migrates the database, builds the real parts and listens. The caller starts the job sweeps. */
export async function startServer({
  settings,
  payments,
  prepareConnection,
  clock = Date.now,
  logger = createLogger(settings.LOG_LEVEL),
}: ServerOptions) {
  await migrateDatabase(settings.DATABASE_URL, {
    timeZone: settings.TIME_ZONE,
    currency: settings.CURRENCY,
    skipUnchangedRoutines: true,
  });

  const db = createDatabase({
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    prepareConnection,
  });
  const mailer = createMailer(settings);
  const push = await createPushService(settings.EXPO_ACCESS_TOKEN);
  const { app, jobs } = await buildApp({ settings, db, clock, mailer, push, payments, logger });

  /** Waits for requests and job passes in flight. */
  async function stop() {
    await app.close();
    mailer.close();
    await db.close();
  }

  try {
    const url = await app.listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 });
    logger.info({ url }, 'listening');
    return { url, db, jobs, logger, stop };
  } catch (error) {
    await stop();
    throw explainListenError(error as NodeJS.ErrnoException, settings);
  }
}
