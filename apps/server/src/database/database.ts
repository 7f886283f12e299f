import pg from 'pg';
import type { Sql } from 'sql-template-tag';

export { default as sql } from 'sql-template-tag';

export type Queryable = {
  query: <Row = unknown>(statement: Sql) => Promise<Row[]>;
  /** Runs a statement that always returns a row. */
  queryOne: <Row>(statement: Sql) => Promise<Row>;
};

export type Database = Queryable & {
  /** Runs `work` again after a deadlock, so `work` must have no effect outside the database. */
  transaction: <Result>(work: (transaction: Queryable) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
};

export type DatabaseOptions = {
  url: string;
  poolSize?: number;
  /** Runs on a connection before each use. An entry point with its own clock sets shuttle.now. */
  prepareConnection?: (client: pg.ClientBase) => Promise<unknown>;
};

const DEADLOCK_DETECTED = '40P01';
const MAX_DEADLOCK_RETRIES = 4;
export const CONNECTION_TIMEOUT_MS = 10_000;

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
// Sessions use UTC, so an instant arrives as "2027-03-26 07:00:00+00".
types.setTypeParser(
  builtins.TIMESTAMPTZ,
  (text: string) => `${text.slice(0, 10)}T${text.slice(11, -3)}Z`,
);

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once per connection. */
function getStatementName(text: string): string {
  let name = statementNames.get(text);
  if (name === undefined) {
    name = `statement_${statementNames.size}`;
    statementNames.set(text, name);
  }
  return name;
}

function createQueryable(query: Queryable['query']): Queryable {
  async function queryOne<Row>(statement: Sql): Promise<Row> {
    const [row] = await query<Row>(statement);
    if (row === undefined) throw new Error(`Expected one row from: ${statement.text}`);
    return row;
  }
  return { query, queryOne };
}

async function execute<Row>(client: pg.ClientBase, { text, values }: Sql): Promise<Row[]> {
  const result = await client.query({ name: getStatementName(text), text, values });
  return result.rows as Row[];
}

/** A lost connection also rejects its pending query, which is where the error is handled. */
export function ignoreConnectionError(): void {}

export function createDatabase({
  url,
  poolSize = 10,
  prepareConnection,
}: DatabaseOptions): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    types,
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 10 * 60_000,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  // Console edits lock bookings before runs, the reverse of the server's order.
  async function runWithClient<Result>(work: (client: pg.PoolClient) => Promise<Result>) {
    for (let retryCount = 0; ; retryCount++) {
      const client = await pool.connect();
      try {
        await prepareConnection?.(client);
        return await work(client);
      } catch (error) {
        const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
        if (!isDeadlock || retryCount === MAX_DEADLOCK_RETRIES) throw error;
      } finally {
        client.release();
      }
    }
  }

  function transaction<Result>(work: (transaction: Queryable) => Promise<Result>) {
    return runWithClient(async (client) => {
      await client.query('begin');
      try {
        const result = await work(createQueryable((statement) => execute(client, statement)));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(ignoreConnectionError);
        throw error;
      }
    });
  }

  return {
    ...createQueryable((statement) => runWithClient((client) => execute(client, statement))),
    transaction,
    close: () => pool.end(),
  };
}
