import type { Route } from '@shuttle/domain/contract/routes';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryFallback, SavedDataBanner } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ReservationForm } from './reservation-form';
import { useAvailabilityQuery, useRouteQuery } from './route-queries';

type Params = {
  id: string;
  schedule?: string;
  pickup?: string;
  dropoff?: string;
  weekdays?: string;
};

/** The link's choices or, where they are missing, the first departure from end to end. */
function resolveSelection({ active, schedules, stops }: Route, params: Params) {
  const schedule = schedules.find(({ id }) => id === params.schedule) ?? schedules[0];
  const pickups = stops.filter((stop) => stop.pickup_allowed);
  const pickup = pickups.find(({ id }) => id === params.pickup) ?? pickups[0];
  const dropoffs = pickup
    ? stops.slice(stops.indexOf(pickup) + 1).filter((stop) => stop.dropoff_allowed)
    : [];
  const dropoff = dropoffs.find(({ id }) => id === params.dropoff) ?? dropoffs.at(-1);
  return active && schedule && pickup && dropoff ? { schedule, pickup, dropoff } : null;
}

export function RouteDetailScreen() {
  const params = useLocalSearchParams<Params>();
  const route = useRouteQuery(params.id);
  const selection = route.data && resolveSelection(route.data, params);
  const availability = useAvailabilityQuery(selection?.schedule.id ?? params.schedule);

  // Keeps the form, and what was entered, on screen while another departure loads or fails to.
  const [lastLoaded, setLastLoaded] = useState(availability.data);
  if (availability.data && availability.data !== lastLoaded) setLastLoaded(availability.data);

  function renderContent() {
    if (!route.data) return <QueryFallback query={route} />;
    if (!selection) {
      return (
        <EmptyState icon="route" title="This route is not running">
          <Button label="Find another route" onPress={() => router.replace('/search')} />
        </EmptyState>
      );
    }
    if (!lastLoaded) return <QueryFallback query={availability} />;
    return (
      <ReservationForm
        {...selection}
        route={route.data}
        availability={lastLoaded}
        pendingQuery={availability.data ? undefined : availability}
        requestedDays={params.weekdays?.split(',').map(Number)}
      />
    );
  }

  return (
    <Screen title={route.data?.name ?? 'Route'}>
      <SavedDataBanner query={route} />
      {renderContent()}
    </Screen>
  );
}
