import type { Reservation, Trip } from '@shuttle/domain/contract/bookings';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Board, Row, Rule } from '../../ui/layout';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { MARGIN } from '../../ui/theme';
import { PaymentBanner } from '../payments/payment-banner';
import { openSearch } from '../routes/search-draft';
import { useLatestReservation } from './latest-reservation';
import { ReservationOutcome } from './reservation-outcome';
import { usePastTrips, useUpcomingTrips } from './trip-queries';
import { TripRow } from './trip-row';

function renderTrip(trip: Trip) {
  return <TripRow trip={trip} />;
}

function NoTrips({ title }: { title: string }) {
  return (
    <EmptyState icon="ticket" title={title}>
      <Button variant="primary" label="Find a route" onPress={openSearch} />
    </EmptyState>
  );
}

function UpcomingTrips() {
  const { query, trips } = useUpcomingTrips();
  const header = (
    <>
      <ReservationOutcome upcomingTrips={trips ?? []} />
      <PaymentBanner />
      <Row spread style={{ paddingHorizontal: MARGIN }}>
        <Button
          variant="link"
          icon="repeat"
          label="My commute"
          onPress={() => router.push('/commute')}
        />
        <Button variant="link" icon="away" label="I'm away" onPress={() => router.push('/away')} />
      </Row>
      <Rule />
    </>
  );
  return (
    <QueryList
      query={query}
      items={trips}
      renderItem={renderTrip}
      header={header}
      emptyState={<NoTrips title="No upcoming trips" />}
    />
  );
}

function PastTrips() {
  const query = usePastTrips();
  return (
    <QueryList
      query={query}
      items={query.data}
      renderItem={renderTrip}
      emptyState={<NoTrips title="No past trips" />}
    />
  );
}

function TripTabs() {
  const [isShowingPast, setIsShowingPast] = useState(false);
  return (
    <>
      <Board padded style={{ paddingTop: 0 }}>
        <Row role="tablist" gap={0}>
          <Chip
            role="tab"
            label="Upcoming"
            isSelected={!isShowingPast}
            onPress={() => setIsShowingPast(false)}
          />
          <Chip
            role="tab"
            label="Past"
            isSelected={isShowingPast}
            onPress={() => setIsShowingPast(true)}
          />
        </Row>
      </Board>
      {isShowingPast ? <PastTrips /> : <UpcomingTrips />}
    </>
  );
}

function getFirstTripId({ reservation }: { reservation: Reservation | null }) {
  return reservation?.trips[0]?.id;
}

export function MyTripsScreen() {
  // A new reservation resets the tab and the scroll position, so that its outcome is in view.
  const resetKey = useLatestReservation(getFirstTripId);
  return (
    <Screen
      kind="tab"
      title="My Trips"
      headerActions={<IconButton icon="search" label="Search routes" onPress={openSearch} />}
    >
      <TripTabs key={resetKey} />
    </Screen>
  );
}
