import { ApiError } from '@shuttle/domain/contract/errors';
import type { FastifyInstance } from 'fastify';
import { sql } from '../database/database';
import type { EventListener } from '../live/event-listener';
import type { Services } from '../services';

export function registerHealthChecks(
  app: FastifyInstance,
  { db }: Services,
  eventListener: EventListener,
): void {
  app.get('/healthz', { schema: { hide: true } }, () => ({ status: 'alive' }));

  app.get('/readyz', { schema: { hide: true } }, async () => {
    await db.query(sql`select`);
    if (!eventListener.isConnected()) {
      throw new ApiError(503, 'unavailable', 'The database event listener is reconnecting.');
    }
    return { status: 'ready' };
  });
}
