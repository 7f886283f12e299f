import * as contract from '@shuttle/domain/contract/notices';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import { PAGE_QUERY_LIMIT, toPage } from '../http/page';
import { defineRoute } from '../http/route';

export const noticeRoutes = [
  defineRoute(contract.listNotices, async ({ db, user, query }) => {
    const afterCursor = query.after
      ? sql`sequence_number < (select sequence_number from notice where id = ${query.after} and user_id = ${user.id})`
      : sql`true`;
    return toPage(
      await db.query<contract.Notice>(sql`
        select * from app.inbox
        where user_id = ${user.id} and ${afterCursor}
        order by sequence_number desc
        limit ${PAGE_QUERY_LIMIT}`),
    );
  }),

  defineRoute(contract.getUnreadNotices, ({ db, user }) =>
    db.queryOne<{ count: number; trip_changes: contract.Notice[] }>(sql`
      select
        (select count(*) from notice where user_id = ${user.id} and read_at is null),
        to_json(array(
          select inbox from app.inbox
          where user_id = ${user.id} and is_trip_change and not is_read
          order by sequence_number desc
          limit 3
        )) as trip_changes`),
  ),

  defineRoute(contract.markNoticesRead, async ({ db, user, body }) => {
    const notices = await db.query<{ sequence_number: number }>(sql`
      select sequence_number from notice where id = ${body.id} and user_id = ${user.id}`);
    const last = requireFound(notices, 'notice').sequence_number;
    await db.query(sql`
      update notice set read_at = get_current_time()
      where user_id = ${user.id}
        and read_at is null
        and sequence_number between ${body.include_earlier ? 0 : last} and ${last}`);
  }),

  defineRoute(contract.savePushToken, async ({ db, user, body }) => {
    await db.query(
      sql`delete from push_token where session_id = ${user.sessionId} and token <> ${body.token}`,
    );
    // A device belongs to whoever signed in on it last.
    await db.query(
      sql`delete from push_token where token = ${body.token} and session_id <> ${user.sessionId}`,
    );
    await db.query(sql`
      insert into push_token (token, user_id, session_id)
      values (${body.token}, ${user.id}, ${user.sessionId})
      on conflict do nothing`);
  }),
];
