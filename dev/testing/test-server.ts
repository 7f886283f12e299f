import { connectClient } from '@shuttle/server/database/connect';
import { columnTypes } from '@shuttle/server/database/database';
import { createLogger } from '@shuttle/server/logger';
import { startLocalServer } from '../stand-ins/local-server';
import { createTestClock } from '../stand-ins/test-clock';
import { createHttpClient } from './http-client';
import { createTemporaryDatabase } from './temporary-database';

/** Tests start on this Monday at 05:00 in São Paulo, which has no daylight saving time. */
export const MONDAY = '2027-03-01';

export function toInstant(time: string, date = MONDAY): string {
  return new Date(`${date}T${time}-03:00`).toISOString();
}

/** A server on its own database, with a test clock. Jobs run only when a test or a request asks. */
export async function startTestServer(environment: Record<string, string> = {}) {
  const database = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE);
  const clock = createTestClock(toInstant('05:00'));
  const logLines: string[] = [];
  const server = await startLocalServer({
    environment: { DATABASE_URL: database.url, PORT: '0', DATABASE_POOL_SIZE: '6', ...environment },
    clock: clock.now,
    prepareConnection: clock.prepareConnection,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
  });

  const operatorClient = await connectClient(database.url);
  await operatorClient.query(`set role shuttle_operator; set time zone 'UTC'`);

  /** Runs SQL as an operator would in the console, and returns the last statement's rows. */
  async function runAsOperator<Row = Record<string, unknown>>(text: string, values?: unknown[]) {
    await clock.prepareConnection(operatorClient);
    const results = [await operatorClient.query({ text, values, types: columnTypes })].flat();
    return (results.at(-1)?.rows ?? []) as Row[];
  }

  async function stop(): Promise<void> {
    await operatorClient.end();
    await server.stop();
    await database.drop();
  }

  return { ...server, clock, logLines, call: createHttpClient(server.url), runAsOperator, stop };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
