import type { Trip } from '@shuttle/domain/contract/bookings';
import type { getCalendar } from '@shuttle/domain/contract/commute';
import ical, { ICalEventStatus } from 'ical-generator';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import type { RequestContext } from '../http/route';

const REFRESH_SECONDS = 3600;

/** Cancelled trips are left out, because many calendar apps still display a cancelled event. */
export async function buildCalendar({ db, clock, params }: RequestContext<typeof getCalendar>) {
  const feeds = await db.query<{ rider_id: string }>(sql`
    select rider_id from calendar_feed where token = ${params.token}`);
  const trips = await db.query<Trip>(sql`
    select * from app.trip
    where rider_id = ${requireFound(feeds, 'calendar').rider_id}
      and pickup_at > get_current_time() - interval '30 days'
      and status <> 'cancelled'
    order by pickup_at`);

  const events = trips.map((trip) => ({
    id: trip.id,
    stamp: new Date(clock()),
    start: new Date(trip.pickup_at),
    end: new Date(trip.dropoff_at),
    summary: `Van to ${trip.dropoff_name}`,
    location: trip.pickup_name,
    description: [trip.route_name, trip.vehicle_plate].filter(Boolean).join(', van '),
    status: trip.status === 'requested' ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
  }));
  return ical({
    name: 'Shuttle trips',
    prodId: '//Shuttle//Trips//EN',
    ttl: REFRESH_SECONDS,
    events,
  }).toString();
}
