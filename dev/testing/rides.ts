import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { getWeekday } from '@shuttle/domain/calendar-date';
import { getTrip, reserveSeats, type Trip } from '@shuttle/domain/contract/bookings';
import type { EndpointInput } from '@shuttle/domain/contract/endpoint';
import { sendDriverActions, type DriverAction } from '@shuttle/domain/contract/runs';
import { sendPositions } from '@shuttle/domain/contract/tracking';
import { METERS_PER_DEGREE, type LatLng } from '@shuttle/domain/geo';
import { calculateFare } from '@shuttle/domain/price';
import { createRiders, type Caller } from './people';
import { STOPS, type TestRoute } from './routes';
import { MONDAY, type TestServer } from './test-server';

type ReservationBody = EndpointInput<typeof reserveSeats>['body'];
type ReservationOptions = Partial<ReservationBody> & {
  pickupIndex?: number;
  dropoffIndex?: number;
};

/** By default: Monday only, from the second stop to the last, at the current price. */
export function buildReservation(
  route: TestRoute,
  options: ReservationOptions = {},
): ReservationBody {
  const { pickupIndex = 1, dropoffIndex = -1, start_date = MONDAY, ...overrides } = options;
  const pickup = route.stops.at(pickupIndex);
  const dropoff = route.stops.at(dropoffIndex);
  assert(
    pickup && dropoff,
    `pickupIndex ${pickupIndex} or dropoffIndex ${dropoffIndex} is out of range.`,
  );
  return {
    id: randomUUID(),
    schedule_id: route.scheduleId,
    pickup_stop_id: pickup.id,
    dropoff_stop_id: dropoff.id,
    expected_price_cents: calculateFare(pickup, dropoff, route.rate).price_cents,
    weekdays: [getWeekday(start_date)],
    start_date,
    end_date: start_date,
    ...overrides,
  };
}

export function reserveTrips(rider: Caller, route: TestRoute, options?: ReservationOptions) {
  return rider.call(reserveSeats, { body: buildReservation(route, options) });
}

export async function bookTrip(rider: Caller, route: TestRoute, options?: ReservationOptions) {
  const [trip] = (await reserveTrips(rider, route, options)).trips;
  assert(trip, 'The reservation has no trips.');
  return trip;
}

export function reloadTrip(rider: Caller, trip: { id: string }): Promise<Trip> {
  return rider.call(getTrip, { params: { id: trip.id } });
}

/** Books one seat each for `count` new riders, in order. */
export async function fillSeats(
  server: TestServer,
  route: TestRoute,
  count: number,
  options?: ReservationOptions,
) {
  const passengers = [];
  for (const rider of await createRiders(server, count)) {
    passengers.push({ rider, trip: await bookTrip(rider, route, options) });
  }
  return passengers;
}

/** A driver's calls on one run, stamped with the test clock. */
export function createRunControls(
  { clock }: Pick<TestServer, 'clock'>,
  driver: Caller,
  runId: string,
) {
  const params = { id: runId };
  const createStamp = () => ({ id: randomUUID(), occurred_at: clock.getInstant() });
  const sendActions = (...actions: DriverAction[]) =>
    driver.call(sendDriverActions, { params, body: { actions } });

  return {
    createStamp,
    sendActions,
    startRun: () => sendActions({ ...createStamp(), type: 'start' }),
    finishRun: () => sendActions({ ...createStamp(), type: 'finish' }),
    markRider: (trip: { id: string }, status: 'boarded' | 'no_show' | 'confirmed') =>
      sendActions({ ...createStamp(), type: 'mark', booking_id: trip.id, status }),
    sendFix: ({ lat, lng }: LatLng, recorded_at = clock.getInstant()) =>
      driver.call(sendPositions, {
        params,
        body: { sent_at: clock.getInstant(), fixes: [{ lat, lng, recorded_at }] },
      }),
  };
}

/** The point this far along the line of STOPS. */
export function getPointAtKm(km: number): LatLng {
  return { lat: STOPS[0].lat + (km * 1000) / METERS_PER_DEGREE, lng: STOPS[0].lng };
}

/** Moves the clock to the trip, drives its run to the end and runs the charge job. */
export async function driveTrip(
  server: TestServer,
  driver: Caller,
  trip: Trip,
  mark: 'boarded' | 'no_show' = 'boarded',
) {
  const controls = createRunControls(server, driver, trip.run_id);
  server.clock.set(trip.pickup_at);
  await controls.startRun();
  await controls.markRider(trip, mark);
  server.clock.set(trip.dropoff_at);
  await controls.finishRun();
  await server.jobs.run('collect_charges');
}
