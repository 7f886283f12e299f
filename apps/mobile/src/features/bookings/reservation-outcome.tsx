import type { Trip } from '@shuttle/domain/contract/bookings';
import { formatCount, formatDate } from '@shuttle/domain/format';
import { router } from 'expo-router';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Detail } from '../../ui/text';
import { useSearchDraft } from '../routes/search-draft';
import { useLatestReservation, type ReturnSearch } from './latest-reservation';
import { getTripStatusStyle, SKIP_REASON_LABELS } from './trip-status';

function openReturnSearch(returnSearch: ReturnSearch): void {
  useSearchDraft.setState(returnSearch);
  router.push('/search');
}

function getTitle(trips: Trip[]): string {
  if (trips.length === 0) return 'We will keep your seat';
  if (trips.some((trip) => trip.status === 'requested')) return 'Confirming your seats…';
  const confirmedCount = trips.filter((trip) => trip.status !== 'cancelled').length;
  return confirmedCount > 0
    ? `${formatCount(confirmedCount, 'trip')} confirmed`
    : 'No seat was booked';
}

/** What happened to each date of the latest reservation. */
export function ReservationOutcome({ upcomingTrips }: { upcomingTrips: Trip[] }) {
  const { reservation, returnSearch } = useLatestReservation();
  if (!reservation) return null;

  // A request that was still unsettled in the response takes its outcome from the live list.
  const trips = reservation.trips.map((trip) =>
    trip.status === 'requested' ? (upcomingTrips.find(({ id }) => id === trip.id) ?? trip) : trip,
  );
  const exceptions = [
    ...trips
      .filter((trip) => trip.status === 'cancelled')
      .map((trip) => ({ date: trip.date, label: getTripStatusStyle(trip).label })),
    ...reservation.skipped_dates.map(({ date, reason }) => ({
      date,
      label: SKIP_REASON_LABELS[reason],
    })),
  ];
  const labels = [...new Set(exceptions.map(({ label }) => label))];
  const hasRefusal = trips.some((trip) => trip.status === 'cancelled');

  return (
    <Banner
      icon={hasRefusal ? 'warning' : 'check'}
      tone={hasRefusal ? 'accent' : 'positive'}
      title={getTitle(trips)}
      onDismiss={() => useLatestReservation.setState({ reservation: null })}
    >
      {labels.map((label) => {
        const dates = exceptions
          .filter((exception) => exception.label === label)
          .map(({ date }) => formatDate(date));
        return <Detail key={label} tone="text">{`${label}: ${dates.join(', ')}`}</Detail>;
      })}
      {returnSearch && (
        <Button
          variant="primary"
          icon="swap"
          label="Book the way home"
          onPress={() => openReturnSearch(returnSearch)}
        />
      )}
    </Banner>
  );
}
