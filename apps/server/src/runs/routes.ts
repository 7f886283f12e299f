import * as contract from '@shuttle/domain/contract/runs';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';
import { findManifest, listRuns } from './load-runs';

export const runRoutes = [
  defineRoute(contract.listRuns, ({ db, user }) => listRuns(db, user.id)),

  defineRoute(contract.getManifest, async ({ db, user, params }) =>
    requireFound(await findManifest(db, user.id, params.id), 'run among yours'),
  ),

  defineRoute(contract.sendDriverActions, async ({ db, jobs, user, params, body }) => {
    const results = await db.query<{ action_id: string; outcome: contract.ActionOutcome }>(sql`
      select * from app.apply_driver_actions(${params.id}, ${user.id}, ${JSON.stringify(body.actions)})`);
    if (body.actions.some((action) => action.type === 'finish')) jobs.wake('collect_charges');

    const [manifest = null] = await findManifest(db, user.id, params.id);
    return { results, manifest };
  }),

  defineRoute(contract.lookUpTicket, async ({ db, params }) => {
    const tickets = await db.query<contract.TicketLookup>(sql`
      select date, pickup_time, status = 'cancelled' as is_cancelled from app.trip where id = ${params.id}`);
    return requireFound(tickets, 'ticket');
  }),
];
