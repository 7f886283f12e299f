import * as contract from '@shuttle/domain/contract/requests';
import { limitUserAction } from '../accounts/rate-limits';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import { defineRoute } from '../http/route';

// Without a limit, asking and withdrawing could map other riders' journeys through the count.
const MAX_REQUESTS_PER_HOUR = 20;

export const requestRoutes = [
  defineRoute(contract.listRouteRequests, ({ db, user }) =>
    db.query<contract.RouteRequest>(sql`
      select
        id, origin_label, dest_label, weekdays, note, status,
        to_char(arrive_by, 'HH24:MI') as arrive_by,
        case when status in ('open', 'planned') then app.count_similar_riders(route_request) end
          as similar_rider_count,
        app.get_request_link(route_request) as link
      from route_request
      where rider_id = ${user.id}
      order by created_at desc, id`),
  ),

  defineRoute(contract.createRouteRequest, async (context) => {
    const { db, user, body } = context;
    await limitUserAction(context, 'route_request', MAX_REQUESTS_PER_HOUR);
    await db.query(sql`
      insert into route_request (
        id, rider_id, arrive_by, weekdays, note,
        origin_lat, origin_lng, origin_label, dest_lat, dest_lng, dest_label
      )
      values (
        ${body.id}, ${user.id}, ${body.arrive_by}, ${body.weekdays}, nullif(${body.note}, ''),
        ${body.origin_lat}, ${body.origin_lng}, ${body.origin_label},
        ${body.dest_lat}, ${body.dest_lng}, ${body.dest_label}
      )
      on conflict (id) do nothing`);
  }),

  defineRoute(contract.withdrawRouteRequest, async ({ db, user, params }) => {
    const withdrawn = await db.query(sql`
      delete from route_request where id = ${params.id} and rider_id = ${user.id} returning id`);
    requireFound(withdrawn, 'request');
  }),
];
