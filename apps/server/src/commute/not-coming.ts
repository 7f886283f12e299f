import { setNotComing } from '@shuttle/domain/contract/not-coming';
import { loadTrip } from '../bookings/load-trips';
import { sql } from '../database/database';
import type { RequestContext } from '../http/route';

export { setNotComing };

export async function updateNotComing(context: RequestContext<typeof setNotComing>) {
  const { db, user, params, body } = context;
  await db.query(sql`select app.set_not_coming(${params.id}, ${user.id}, ${body.is_not_coming})`);
  return loadTrip(db, user.id, params.id);
}
