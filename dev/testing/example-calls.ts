import { randomUUID } from 'node:crypto';
import type { InputArguments } from '@shuttle/domain/api-client';
import * as accounts from '@shuttle/domain/contract/accounts';
import * as bookings from '@shuttle/domain/contract/bookings';
import * as commute from '@shuttle/domain/contract/commute';
import { getConfig } from '@shuttle/domain/contract/config';
import type { Endpoint } from '@shuttle/domain/contract/endpoint';
import * as notices from '@shuttle/domain/contract/notices';
import * as payments from '@shuttle/domain/contract/payments';
import * as requests from '@shuttle/domain/contract/requests';
import * as routes from '@shuttle/domain/contract/routes';
import * as runs from '@shuttle/domain/contract/runs';
import * as tracking from '@shuttle/domain/contract/tracking';
import { issueTestCard } from '../stand-ins/test-cards';
import { buildRouteRequest, createCommuterResources } from './commuter';
import { createDriver, createRider, signInDirectly, type Person } from './people';
import { getOperationName, type RawInput } from './raw-client';
import { buildReservation, getPointAtKm } from './rides';
import { STOPS } from './routes';
import type { TestServer } from './test-server';

type ExampleCall = { endpoint: Endpoint; token: string | undefined; input: RawInput };

function defineCall<E extends Endpoint>(
  caller: Pick<Person, 'token'> | null,
  endpoint: E,
  ...[input]: InputArguments<E>
): ExampleCall {
  return { endpoint, token: caller?.token, input: input ?? {} };
}

function toParams({ id }: { id: string }) {
  return { params: { id } };
}

/** A valid call of every endpoint, by the owner of its resource. Each succeeds once, in any order. */
export async function createExampleCalls(server: TestServer) {
  const rider = await createRider(server, { name: 'Iracema Quintana' });
  const driver = await createDriver(server, { name: 'Ubirajara Fontoura' });
  const resources = await createCommuterResources(server, rider, driver);
  const { route, currentTrip, movableTrip, waitlistedTrip, middayStanding, notice } = resources;

  const { email } = rider;
  await server.call(accounts.requestCode, { body: { email } });
  const code = server.mailCatcher.getLatestCode(email);

  const now = server.clock.getInstant();
  const run = toParams({ id: currentTrip.run_id });
  const price = { expected_price_cents: currentTrip.price_cents };
  const awayDates = { start_date: '2027-03-19', end_date: '2027-03-20' };
  const idempotencyIds = { reservation: randomUUID(), move: randomUUID(), action: randomUUID() };
  const card = { ...issueTestCard(), brand: 'Elo', last4: '7391' };
  const pushToken = 'ExponentPushToken[iracemas-phone]';

  const calls = [
    defineCall(null, getConfig),
    defineCall(null, accounts.requestCode, { body: { email: 'newcomer@example.com' } }),
    defineCall(null, accounts.verifyCode, { body: { email, code } }),
    defineCall(await signInDirectly(server, rider.id), accounts.signOut, {
      body: { everywhere: false },
    }),
    defineCall(rider, accounts.getAccount),
    defineCall(rider, accounts.updateAccount, {
      body: { name: 'Iracema Valadares', reminders_enabled: true },
    }),
    defineCall(await createRider(server), accounts.deleteAccount),

    defineCall(rider, routes.listPlaces),
    defineCall(rider, routes.searchRoutes, {
      query: {
        origin_lat: STOPS[0].lat,
        origin_lng: STOPS[0].lng,
        dest_lat: STOPS[3].lat,
        dest_lng: STOPS[3].lng,
      },
    }),
    defineCall(rider, routes.getRoute, toParams(route)),
    defineCall(rider, routes.getAvailability, toParams({ id: route.scheduleId })),

    defineCall(rider, bookings.reserveSeats, {
      body: buildReservation(route, {
        id: idempotencyIds.reservation,
        start_date: '2027-03-08',
        keep_seat: false,
      }),
    }),
    defineCall(rider, bookings.listUpcomingTrips),
    defineCall(rider, bookings.listPastTrips, { query: { after: undefined } }),
    defineCall(rider, bookings.getTrip, toParams(currentTrip)),
    defineCall(rider, bookings.cancelTrip, toParams(resources.cancellableTrip)),
    defineCall(rider, bookings.getSavings),

    defineCall(rider, commute.getCommute),
    defineCall(rider, commute.changeStandingDays, {
      ...toParams(middayStanding),
      body: { weekdays: [4] },
    }),
    defineCall(rider, commute.resumeStanding, { ...toParams(middayStanding), body: price }),
    defineCall(rider, commute.endStanding, {
      ...toParams(resources.eveningStanding),
      body: { cancel_trips: true },
    }),
    defineCall(rider, commute.previewAway, { query: awayDates }),
    defineCall(rider, commute.addAwayPeriod, { body: awayDates }),
    defineCall(rider, commute.removeAwayPeriod, toParams(resources.awayPeriod)),
    defineCall(rider, commute.joinWaitlist, { ...toParams(waitlistedTrip), body: price }),
    defineCall(rider, commute.leaveWaitlist, toParams(waitlistedTrip)),
    defineCall(rider, commute.listAlternatives, toParams(movableTrip)),
    defineCall(rider, commute.moveTrip, {
      ...toParams(movableTrip),
      body: {
        ...price,
        reservation_id: idempotencyIds.move,
        run_id: resources.alternativeRunId,
        pickup_stop_id: movableTrip.pickup_stop_id,
        dropoff_stop_id: movableTrip.dropoff_stop_id,
      },
    }),
    defineCall(rider, commute.setNotComing, {
      ...toParams(resources.imminentTrip),
      body: { is_not_coming: true },
    }),
    defineCall(rider, commute.createCalendarFeed),
    defineCall(await createRider(server), commute.revokeCalendarFeed),
    defineCall(null, commute.getCalendar, { params: { token: resources.calendarToken } }),

    defineCall(rider, payments.saveCard, { body: card }),
    defineCall(rider, payments.payOwedCharges),
    defineCall(rider, payments.listReceipts, { query: { after: undefined } }),
    defineCall(rider, payments.getStatement, { params: { month: '2027-03' } }),

    defineCall(rider, notices.listNotices, { query: { after: undefined } }),
    defineCall(rider, notices.getUnreadNotices),
    defineCall(rider, notices.markNoticesRead, { body: { id: notice.id, include_earlier: true } }),
    defineCall(rider, notices.savePushToken, { body: { token: pushToken } }),

    defineCall(rider, requests.listRouteRequests),
    defineCall(rider, requests.createRouteRequest, { body: buildRouteRequest() }),
    defineCall(rider, requests.withdrawRouteRequest, toParams(resources.routeRequest)),

    defineCall(driver, runs.listRuns),
    defineCall(driver, runs.getManifest, run),
    defineCall(driver, runs.lookUpTicket, toParams(currentTrip)),
    defineCall(driver, runs.sendDriverActions, {
      ...run,
      body: {
        actions: [
          {
            id: idempotencyIds.action,
            occurred_at: now,
            type: 'mark',
            booking_id: currentTrip.id,
            status: 'boarded',
          },
        ],
      },
    }),
    defineCall(driver, tracking.sendPositions, {
      ...run,
      body: { sent_at: now, fixes: [{ ...getPointAtKm(1.1), heading: 90, recorded_at: now }] },
    }),
    defineCall(rider, tracking.getTracking, run),
  ];

  function getCall(operationName: string): ExampleCall {
    const call = calls.find(({ endpoint }) => getOperationName(endpoint) === operationName);
    if (!call) throw new Error(`Add ${operationName} to dev/testing/example-calls.ts.`);
    return call;
  }

  return { calls, getCall, rider, driver, card, pushToken, idempotencyIds, ...resources };
}
