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

/** SQLSTATE classes 08 and 57P, and every error that PostgreSQL did not send itself. */
export function isConnectionError(error: unknown): boolean {
  return !(error instanceof pg.DatabaseError) || /^(08|57P)/.test(error.code ?? '');
}
