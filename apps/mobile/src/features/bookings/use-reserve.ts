import { reserveSeats, type Reservation } from '@shuttle/domain/contract/bookings';
import type { ParsedInput } from '@shuttle/domain/contract/endpoint';
import type { Stop } from '@shuttle/domain/contract/routes';
import { getDistanceMeters, MAX_WALK_METERS } from '@shuttle/domain/geo';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { callApi } from '../../api/client';
import { useRequestId } from '../../api/queries';
import { refreshTopic } from '../../api/query-client';
import { useAccount } from '../../api/session';
import { openPath } from '../../navigation/navigate';
import { useSearchDraft, type ChosenPlace } from '../routes/search-draft';
import type { StopPair } from '../routes/stop-list';
import { useLatestReservation, type ReturnSearch } from './latest-reservation';
import { storeTrips } from './trip-queries';

type ReservationRequest = Omit<ParsedInput<typeof reserveSeats>['body'], 'id'>;

/** The place that the rider searched for, if it led to this stop, or else the stop itself. */
function getJourneyEnd(stop: Stop, searched: ChosenPlace | null): ChosenPlace {
  const isSearched = searched && getDistanceMeters(searched, stop) <= MAX_WALK_METERS;
  return isSearched ? searched : { lat: stop.lat, lng: stop.lng, address: stop.name };
}

function buildReturnSearch(
  request: ReservationRequest,
  stops: StopPair,
  { trips: [firstTrip] }: Reservation,
): ReturnSearch | null {
  const draft = useSearchDraft.getState();
  if (draft.returnPlan || !firstTrip) return null;
  const { weekdays, start_date, end_date, keep_seat } = request;
  return {
    origin: getJourneyEnd(stops.dropoff, draft.destination),
    destination: getJourneyEnd(stops.pickup, draft.origin),
    returnPlan: {
      weekdays,
      start_date,
      end_date,
      keep_seat,
      outbound_time: firstTrip.dropoff_time,
    },
  };
}

export function useReserve() {
  const account = useAccount();
  const { getRequestId } = useRequestId();
  const mutation = useMutation({
    mutationFn: ({ request }: { request: ReservationRequest; stops: StopPair }) =>
      callApi(reserveSeats, { body: { ...request, id: getRequestId(request) } }),
    onSuccess: (reservation, { request, stops }) => {
      storeTrips(reservation.trips);
      useLatestReservation.setState({
        reservation,
        returnSearch: buildReturnSearch(request, stops, reservation),
      });
      openPath('/trips');
    },
    onError: (error) => {
      if (error.code === 'price_changed' || error.code === 'invalid_stops')
        void refreshTopic('routes');
      if (error.code === 'payment_failed' || error.code === 'card_required')
        void refreshTopic('account');
    },
  });

  function sendReservation(request: ReservationRequest, stops: StopPair): void {
    if (account?.card) mutation.mutate({ request, stops });
    else router.push('/payment?from=reserve');
  }

  return {
    sendReservation,
    isPending: mutation.isPending,
    isBlocked: account?.is_blocked,
    errorMessage: mutation.error?.message,
  };
}
