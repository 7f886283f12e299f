import type * as contract from '@shuttle/domain/contract/routes';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import type { RequestContext } from '../http/route';

export async function loadRoute({ db, params }: RequestContext<typeof contract.getRoute>) {
  const routes = await db.query<contract.Route>(sql`
    select
      id, name, active, rate_cents_per_km, shape,
      (select currency from setting),
      to_json(array(select stop from stop where route_id = route.id order by seq)) as stops,
      to_json(array(
        select json_build_object('id', id, 'depart_time', to_char(depart_time, 'HH24:MI'), 'weekdays', weekdays)
        from schedule
        where route_id = route.id and schedule.active
        order by depart_time, id
      )) as schedules
    from route
    where id = ${params.id}`);
  return requireFound(routes, 'route');
}

export async function loadAvailability({
  db,
  user,
  params,
}: RequestContext<typeof contract.getAvailability>) {
  const rows = await db.query<contract.Availability>(sql`
    select
      today,
      (
        select json_agg(json_build_object('date', date, 'seats_left', seats_left, 'skip_reason', skip_reason) order by date)
        from app.list_booking_dates(schedule.id, ${user.id}, today, app.get_horizon_date(route.time_zone))
      ) as dates,
      to_json(array(select measured from app.list_punctuality(schedule.id) measured)) as punctuality
    from schedule
    join route on route.id = schedule.route_id
    cross join app.get_local_date(route.time_zone) today
    where schedule.id = ${params.id}`);
  return requireFound(rows, 'departure');
}
