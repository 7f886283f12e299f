import { sql, type Queryable } from '@shuttle/server/database/database';
import { reserveTrips, type Departure } from './bookings';
import { CORRIDORS, DIRECTIONS, type Corridor } from './corridors';
import type { DemoTransaction } from './demo-transaction';
import { findDriverId, PASSENGERS, type Commuter } from './people';
import { openRoute, VAN_CAPACITY } from './routes';

const PASSENGERS_PER_DEPARTURE = 6;

/** Few people go to the office every day, which makes the seats left differ by date. */
const OFFICE_WEEKDAYS = [
  [1, 2, 3, 4, 5],
  [2, 3, 4],
  [1, 3],
  [1, 2, 3, 4, 5],
  [2, 4],
  [1, 2, 3],
  [3, 5],
];

/** A weekly departure that has no schedule yet. */
export type PlannedDeparture = Omit<Departure, 'scheduleId'> & {
  corridor: Corridor;
  time: string;
  hasHistory: boolean;
  passengers: Commuter[];
};

/** Opens every route. Each pair of departures gets its own regular passengers. */
export async function openRoutes(db: Queryable): Promise<PlannedDeparture[]> {
  const plannedDepartures: PlannedDeparture[] = [];
  const unassignedPassengers = [...PASSENGERS];
  for (const corridor of CORRIDORS) {
    const routes = {
      morning: await openRoute(db, corridor, 'morning'),
      evening: await openRoute(db, corridor, 'evening'),
    };
    for (const [index, times] of corridor.departures.entries()) {
      const passengers = unassignedPassengers.splice(0, PASSENGERS_PER_DEPARTURE);
      for (const direction of DIRECTIONS) {
        plannedDepartures.push({
          corridor,
          direction,
          route: routes[direction],
          time: times[direction],
          hasHistory: index === 0,
          passengers,
        });
      }
    }
  }
  return plannedDepartures;
}

/** Saves the schedule, and books its regular passengers between the dates of `range`. */
export async function scheduleDeparture(
  transaction: DemoTransaction,
  { corridor, direction, route, time, passengers }: PlannedDeparture,
  range: { start_date: string; end_date: string },
): Promise<Departure> {
  const { db } = transaction;
  const driverId = await findDriverId(db, corridor.driver);
  const schedule = await db.queryOne<{ id: string }>(sql`
    insert into schedule (route_id, depart_time, vehicle_capacity, driver_id, vehicle_plate)
    values (${route.id}, ${time}, ${VAN_CAPACITY}, ${driverId}, ${corridor.plate})
    returning id`);

  const departure = { route, direction, scheduleId: schedule.id };
  for (const passenger of passengers) {
    const weekdays = OFFICE_WEEKDAYS[PASSENGERS.indexOf(passenger) % OFFICE_WEEKDAYS.length]!;
    await reserveTrips(transaction, passenger, departure, { ...range, weekdays });
  }
  return departure;
}
