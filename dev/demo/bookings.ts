import { randomUUID } from 'node:crypto';
import { getWeekday } from '@shuttle/domain/calendar-date';
import { reserveSeats, type Trip } from '@shuttle/domain/contract/bookings';
import { calculateFare } from '@shuttle/domain/price';
import type { Direction } from './corridors';
import type { DemoTransaction } from './demo-transaction';
import { findEligibleRiderId, type Commuter } from './people';
import type { DemoRoute } from './routes';

export type Departure = { route: DemoRoute; direction: Direction; scheduleId: string };

type Dates = { weekdays: number[]; start_date: string; end_date: string };

export function selectDate(date: string): Dates {
  return { weekdays: [getWeekday(date)], start_date: date, end_date: date };
}

/** Books nothing for an account that was deleted or may not book. */
export async function reserveTrips(
  { db, createClient }: DemoTransaction,
  commuter: Commuter,
  { route, direction, scheduleId }: Departure,
  dates: Dates,
): Promise<Trip[]> {
  const riderId = await findEligibleRiderId(db, commuter);
  if (!riderId) return [];

  const isMorning = direction === 'morning';
  const pickup = route.stops.at(isMorning ? commuter.homeStopIndex : 0)!;
  const dropoff = route.stops.at(isMorning ? -1 : -1 - commuter.homeStopIndex)!;
  const { trips } = await createClient(riderId)(reserveSeats, {
    body: {
      ...dates,
      id: randomUUID(),
      schedule_id: scheduleId,
      pickup_stop_id: pickup.id,
      dropoff_stop_id: dropoff.id,
      expected_price_cents: calculateFare(pickup, dropoff, route.rate_cents_per_km).price_cents,
    },
  });
  return trips;
}
