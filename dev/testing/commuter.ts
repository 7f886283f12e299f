import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { addDays } from '@shuttle/domain/calendar-date';
import * as commute from '@shuttle/domain/contract/commute';
import { createRouteRequest } from '@shuttle/domain/contract/requests';
import { getNotices, type Caller } from './people';
import { bookTrip, createRunControls, driveTrip, fillSeats, getPointAtKm } from './rides';
import { addDeparture, createRoute, getRunId } from './routes';
import { MONDAY, type TestServer } from './test-server';

export function buildRouteRequest() {
  return {
    id: randomUUID(),
    origin_lat: -29.912345,
    origin_lng: -51.054321,
    origin_label: 'Rua das Acácias 17',
    dest_lat: -29.876543,
    dest_lng: -51.098765,
    dest_label: 'Clínica Horizonte',
    arrive_by: '08:30',
    weekdays: [1, 3],
    note: 'I travel with a guide dog',
  };
}

/**
 * Gives `rider` one of each resource, on a new route of `driver`'s. The clock ends on Tuesday
 * morning: Monday's trip is paid, and the van of `currentTrip` is on its way.
 */
export async function createCommuterResources(
  server: TestServer,
  rider: Caller,
  driver: Caller & { id: string },
) {
  const route = await createRoute(server, { driverId: driver.id });
  const bookInDays = (dayCount: number, departure = route) =>
    bookTrip(rider, departure, { start_date: addDays(MONDAY, dayCount) });

  const pastTrip = await bookInDays(0);
  await driveTrip(server, driver, pastTrip);

  const currentTrip = await bookInDays(1);
  const imminentTrip = await bookInDays(1, await addDeparture(server, route, { time: '08:30' }));
  const controls = createRunControls(server, driver, currentTrip.run_id);
  server.clock.set(currentTrip.pickup_at);
  await controls.startRun();
  await controls.sendFix(getPointAtKm(1));
  server.clock.advance({ seconds: 10 });

  const fullDeparture = await addDeparture(server, route, { time: '09:00', capacity: 1 });
  await fillSeats(server, fullDeparture, 1, { start_date: addDays(MONDAY, 4) });
  const waitlistedTrip = await bookInDays(4, fullDeparture);
  await rider.call(commute.joinWaitlist, {
    params: { id: waitlistedTrip.id },
    body: { expected_price_cents: waitlistedTrip.price_cents },
  });

  for (const time of ['12:00', '18:00']) {
    const departure = await addDeparture(server, route, { time, weekdays: [4, 5] });
    await bookTrip(rider, departure, { start_date: addDays(MONDAY, 4), keep_seat: true });
  }

  const routeRequest = buildRouteRequest();
  const awayDate = addDays(MONDAY, 30);
  await rider.call(createRouteRequest, { body: routeRequest });
  await rider.call(commute.addAwayPeriod, { body: { start_date: awayDate, end_date: awayDate } });
  await rider.call(commute.createCalendarFeed);

  const [notice] = await getNotices(rider);
  const {
    standing_reservations: [middayStanding, eveningStanding],
    away_periods: [awayPeriod],
    calendar_token: calendarToken,
  } = await rider.call(commute.getCommute);
  assert(notice && middayStanding && eveningStanding && awayPeriod && calendarToken);

  return {
    route,
    pastTrip,
    currentTrip,
    imminentTrip,
    waitlistedTrip,
    cancellableTrip: await bookInDays(2),
    movableTrip: await bookInDays(3),
    alternativeRunId: await getRunId(server, fullDeparture, addDays(MONDAY, 3)),
    middayStanding,
    eveningStanding,
    awayPeriod,
    calendarToken,
    routeRequest,
    notice,
  };
}
