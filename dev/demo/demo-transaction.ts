import type { ApiClient } from '@shuttle/domain/api-client';
import type { Endpoint } from '@shuttle/domain/contract/endpoint';
import { createMailer } from '@shuttle/server/accounts/mailer';
import { createTokenCodec } from '@shuttle/server/accounts/tokens';
import { API_ROUTES } from '@shuttle/server/app';
import { sql, type Database, type Queryable } from '@shuttle/server/database/database';
import { createMetrics } from '@shuttle/server/http/metrics';
import { createJobRunner } from '@shuttle/server/jobs/job-runner';
import { createPushService } from '@shuttle/server/notices/push-service';
import type { Dependencies, JobName } from '@shuttle/server/services';
import type { LocalServer } from '../stand-ins/local-server';

/** The server's request handlers and jobs, bound to one transaction with its own clock. */
export type DemoTransaction = {
  db: Queryable;
  getTime: () => number;
  setTime: (timeMs: number) => Promise<void>;
  createClient: (userId: string) => ApiClient;
  runJob: (name: JobName) => Promise<void>;
};

/** The server's time in epoch milliseconds, whether its clock is real or handed in. */
export async function readServerTime(db: Queryable): Promise<number> {
  const { now } = await db.queryOne<{ now: string }>(sql`select get_current_time() as now`);
  return Date.parse(now);
}

/** Jobs query concurrently and open transactions. On one connection they queue and share its own. */
function toDatabase(transaction: Queryable): Database {
  let lastResult: Promise<unknown> = Promise.resolve();

  function enqueueQuery<Result>(runQuery: () => Promise<Result>): Promise<Result> {
    const result = lastResult.then(runQuery);
    lastResult = result;
    return result;
  }

  const db: Database = {
    query: (statement) => enqueueQuery(() => transaction.query(statement)),
    queryOne: (statement) => enqueueQuery(() => transaction.queryOne(statement)),
    runTransaction: (work) => work(db),
    close: () => Promise.resolve(),
  };
  return db;
}

async function bindServer(server: LocalServer, db: Database): Promise<DemoTransaction> {
  const { settings, logger, processor } = server;
  let nowMs = await readServerTime(db);
  const dependencies: Dependencies = {
    settings,
    logger,
    db,
    clock: () => nowMs,
    payments: processor,
    mailer: createMailer(settings),
    push: await createPushService(settings.EXPO_ACCESS_TOKEN),
  };

  async function setTime(timeMs: number): Promise<void> {
    nowMs = timeMs;
    await db.query(sql`select set_config('shuttle.now', ${new Date(timeMs).toISOString()}, true)`);
  }

  const { run: runJob } = createJobRunner(dependencies, createMetrics());
  const services = {
    ...dependencies,
    tokens: createTokenCodec(settings.SESSION_SECRET),
    // A job in the background could outlive the transaction, so `wake` starts none.
    jobs: { run: runJob, wake: () => {} },
  };

  function createClient(userId: string): ApiClient {
    function callHandler(endpoint: Endpoint, input: { body?: unknown } = {}) {
      const route = API_ROUTES.find((candidate) => candidate.endpoint === endpoint);
      if (!route) throw new Error(`No handler for ${endpoint.method} ${endpoint.path}.`);
      const body = endpoint.body?.parse(input.body);
      return route.handler({ ...services, ...input, body, user: { id: userId } } as never);
    }
    return callHandler as ApiClient;
  }

  return { db, getTime: dependencies.clock, setTime, createClient, runJob };
}

/** Commits all of `work` or none of it, which requests over HTTP could not. */
export function runDemoTransaction<Result>(
  server: LocalServer,
  work: (transaction: DemoTransaction) => Promise<Result>,
): Promise<Result> {
  return server.db.runTransaction(async (transaction) => {
    await transaction.query(sql`select pg_advisory_xact_lock(hashtext('demo'))`);
    return work(await bindServer(server, toDatabase(transaction)));
  });
}
