import type * as contract from '@shuttle/domain/contract/commute';
import { sql } from '../database/database';
import type { RequestContext } from '../http/route';

export function loadCommute({ db, user }: RequestContext<typeof contract.getCommute>) {
  return db.queryOne<contract.Commute>(sql`
    with standing_details as (
      select
        standing.id, standing.weekdays, price_cents, accepted_price_cents,
        (select currency from setting),
        pickup.name as pickup_name,
        dropoff.name as dropoff_name,
        to_char(depart_time + pickup.offset_min * interval '1 minute', 'HH24:MI') as pickup_time,
        schedule.weekdays as schedule_weekdays,
        app.get_pause_reason(standing) as pause_reason
      from standing_reservation standing
      join schedule on schedule.id = standing.schedule_id
      join stop pickup on pickup.id = standing.pickup_stop_id
      join stop dropoff on dropoff.id = standing.dropoff_stop_id
      where rider_id = ${user.id}
    )
    select
      to_json(array(select standing_details from standing_details order by pickup_time)) as standing_reservations,
      to_json(array(
        select away_period from away_period
        where rider_id = ${user.id} and end_date >= app.get_accounting_date()
        order by start_date
      )) as away_periods,
      (select token from calendar_feed where rider_id = ${user.id}) as calendar_token`);
}
