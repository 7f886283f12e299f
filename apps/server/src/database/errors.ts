import pg from 'pg';

/** The connection failed or was lost. The statement may or may not have been committed. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    const { code, message } = cause as NodeJS.ErrnoException;
    super(`The database is unavailable: ${message || code}`, { cause });
  }
}

export function hasSqlState(error: unknown, sqlState: string): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

/** An error raised by app.refuse. */
export function isRefusal(error: unknown): error is pg.DatabaseError {
  return hasSqlState(error, 'SH001');
}

export function isDeadlock(error: unknown): boolean {
  return hasSqlState(error, '40P01');
}

export function isLockTimeout(error: unknown): boolean {
  return hasSqlState(error, '55P03');
}

/** Another server's migration replaced a view or function that this connection had cached. */
export function isStaleSchemaError(error: unknown): boolean {
  if (hasSqlState(error, '0A000')) return error.routine === 'RevalidateCachedQuery';
  return (
    hasSqlState(error, 'XX000') && /^(cache lookup|could not open relation)/.test(error.message)
  );
}

/**
 * A lost connection (08), a shutdown (57P), a primary that became read-only (25006), and every
 * error that PostgreSQL did not send itself.
 */
export function isConnectionError(error: unknown): boolean {
  return !(error instanceof pg.DatabaseError) || /^(08|57P|25006)/.test(error.code ?? '');
}
