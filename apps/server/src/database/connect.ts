import pg from 'pg';
import { InputError } from '../cli/input-error';
import { CONNECTION_TIMEOUT_MS, ignoreConnectionError } from './database';

/** Opens one connection outside the pool, or throws an InputError that says what to do. */
export async function connectClient(url: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  client.on('error', ignoreConnectionError);
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new InputError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:5432/database.',
      { cause: error },
    );
  }
  return client;
}

export async function runWithConnection<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(url);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** The URL of another database on the same server. */
export function replaceDatabaseName(url: string, name: string): string {
  const replaced = new URL(url);
  replaced.pathname = `/${name}`;
  return replaced.href;
}

const UNKNOWN_DATABASE = '3D000';

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runWithConnection(url, (client) => client.query('select'));
  } catch (error) {
    if (((error as Error).cause as pg.DatabaseError | undefined)?.code !== UNKNOWN_DATABASE)
      throw error;
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await runWithConnection(replaceDatabaseName(url, 'postgres'), (client) =>
      client.query(
        `create database ${client.escapeIdentifier(name)} encoding 'UTF8' template template0`,
      ),
    );
  }
}
