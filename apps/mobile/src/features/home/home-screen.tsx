import { Pressable, StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Board, SectionHeading } from '../../ui/layout';
import { QueryFallback, SavedDataBanner } from '../../ui/query-state';
import { Screen, ScrollArea } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useInputStyle } from '../../ui/text-field';
import { MARGIN } from '../../ui/theme';
import { useUpcomingTrips } from '../bookings/trip-queries';
import { TripRow } from '../bookings/trip-row';
import { InboxButton } from '../notices/inbox-button';
import { NotificationPrompt } from '../notices/notification-permission';
import { TripChanges } from '../notices/trip-changes';
import { PaymentBanner } from '../payments/payment-banner';
import { openSearch } from '../routes/search-draft';
import { NextTrip } from './next-trip';
import { SavingsPanel } from './savings-panel';

function SearchBar() {
  const inputStyle = useInputStyle();
  return (
    <Pressable
      role="button"
      onPress={openSearch}
      style={({ pressed }) => [inputStyle, styles.searchBar, pressed && styles.pressed]}
    >
      <Icon name="search" tone="muted" />
      <Text variant="strong">Find a route</Text>
    </Pressable>
  );
}

export function HomeScreen() {
  const { query, trips } = useUpcomingTrips();
  const [nextTrip, followingTrip] = trips?.filter((trip) => trip.status !== 'cancelled') ?? [];

  function renderBoard() {
    if (!trips) return <QueryFallback query={query} />;
    if (nextTrip) return <NextTrip trip={nextTrip} />;
    return (
      <EmptyState
        icon="van"
        title="No trips yet — find a route"
        detail="Your next ticket and its van will show here."
      />
    );
  }

  return (
    <Screen kind="tab" title="Your next van" headerActions={<InboxButton />}>
      <SavedDataBanner query={query} />
      <ScrollArea>
        <Board>{renderBoard()}</Board>
        <PaymentBanner />
        <TripChanges />
        <SearchBar />
        {followingTrip && (
          <>
            <SectionHeading title="After that" />
            <TripRow trip={followingTrip} />
          </>
        )}
        {nextTrip && <NotificationPrompt />}
        <SavingsPanel />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    margin: MARGIN,
    marginBottom: 0,
  },
  pressed: { opacity: 0.6 },
});
