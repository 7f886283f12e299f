import { searchRoutes } from '@shuttle/domain/contract/routes';
import { MAX_WALK_METERS, type LatLng } from '@shuttle/domain/geo';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { callApi } from '../../api/client';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryList } from '../../ui/query-list';
import { Screen, ScrollArea } from '../../ui/screen';
import { JourneyFields } from './journey-fields';
import { JourneyRow } from './journey-row';
import { toJourneyCoordinates, useSearchDraft } from './search-draft';

function SearchResults({ origin, destination }: { origin: LatLng; destination: LatLng }) {
  const query = toJourneyCoordinates(origin, destination);
  const journeys = useQuery({
    queryKey: ['routes', 'search', query],
    queryFn: () => callApi(searchRoutes, { query }),
  });

  return (
    <QueryList
      query={journeys}
      items={journeys.data?.map((journey) => ({ id: journey.route_id, journey }))}
      renderItem={({ journey }) => <JourneyRow journey={journey} />}
      header={<JourneyFields />}
      emptyState={
        <EmptyState
          icon="route"
          title="No van goes that way yet"
          detail={`No route stops within ${MAX_WALK_METERS} m of both places. We open new routes where riders ask for them.`}
        >
          <Button
            variant="primary"
            label="Request this route"
            onPress={() => router.push('/request?from=search')}
          />
        </EmptyState>
      }
    />
  );
}

export function RouteSearchScreen() {
  const { origin, destination, returnPlan } = useSearchDraft();
  return (
    <Screen title={returnPlan ? 'The way home' : 'Route Search'}>
      {origin && destination ? (
        <SearchResults origin={origin} destination={destination} />
      ) : (
        <ScrollArea>
          <JourneyFields />
          <EmptyState
            icon="search"
            title="Choose both ends"
            detail={`We look for vans that stop within ${MAX_WALK_METERS} m of each.`}
          />
        </ScrollArea>
      )}
    </Screen>
  );
}
