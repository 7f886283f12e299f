import type { Role } from '@shuttle/domain/contract/accounts';
import DataLoader from 'dataloader';
import { sql, type Queryable } from '../database/database';
import { createUnauthenticatedError, type Claims } from './tokens';

export type User = { id: string; role: Role; sessionId: string };

const NEW_EXPIRY = sql`get_current_time() + interval '90 days'`;

export function createSession(db: Queryable, userId: string): Promise<Claims> {
  return db.queryOne<Claims>(sql`
    insert into session (user_id, expires_at) values (${userId}, ${NEW_EXPIRY})
    returning id as sid, user_id as sub, (select role from profile where id = user_id)`);
}

type Session = { id: string; role: Role; needs_extension: boolean };

async function loadSessions(db: Queryable, sessionIds: readonly string[]) {
  const sessions = await db.query<Session>(sql`
    select session.id, role, expires_at < ${NEW_EXPIRY} - interval '7 days' as needs_extension
    from session
    join profile on profile.id = session.user_id
    where session.id = any (${sessionIds}) and expires_at > get_current_time()`);
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return sessionIds.map((id) => sessionsById.get(id));
}

const sessionLoaders = new WeakMap<Queryable, DataLoader<string, Session | undefined>>();

/** Requests that arrive in one turn of the event loop share a query. Nothing is cached. */
function loadSession(db: Queryable, sessionId: string): Promise<Session | undefined> {
  let loader = sessionLoaders.get(db);
  if (!loader) {
    loader = new DataLoader((sessionIds) => loadSessions(db, sessionIds), {
      cache: false,
      batchScheduleFn: setImmediate,
    });
    sessionLoaders.set(db, loader);
  }
  return loader.load(sessionId);
}

/** The session row and the profile's current role decide; the token only identifies them. */
export async function authenticateSession(db: Queryable, claims: Claims): Promise<User> {
  const session = await loadSession(db, claims.sid);
  if (!session) throw createUnauthenticatedError();

  if (session.needs_extension) {
    await db.query(sql`update session set expires_at = ${NEW_EXPIRY} where id = ${claims.sid}`);
  }
  return { id: claims.sub, role: session.role, sessionId: claims.sid };
}
