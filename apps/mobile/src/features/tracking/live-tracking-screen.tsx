import type { Trip } from '@shuttle/domain/contract/bookings';
import type { Route } from '@shuttle/domain/contract/routes';
import type { RouteLine } from '@shuttle/domain/tracking/route-line';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LabelledFigure } from '../../ui/figures';
import { Board, Column, Row } from '../../ui/layout';
import { LabelMarker, MapPanel } from '../../ui/map';
import { QueryFallback, SavedDataBanner } from '../../ui/query-state';
import { Footer, Screen } from '../../ui/screen';
import { StopTimes } from '../bookings/stop-times';
import { useScreenTrip } from '../bookings/trip-queries';
import { hasValidTicket } from '../bookings/trip-status';
import { useRouteLine, useRouteQuery } from '../routes/route-queries';
import { Arrival } from './arrival';
import { useIsTrackingEnabled } from './use-tracking';
import { VanMarker } from './van-marker';

/** The stretch that matters now: up to just past the pickup or, once aboard, the ride itself. */
function selectFramedPoints(line: RouteLine, firstStopIndex: number, lastStopIndex: number) {
  const startMeters = line.stopMeters[firstStopIndex] ?? 0;
  const endMeters = line.stopMeters[lastStopIndex] ?? Infinity;
  return line.points.filter((_, index) => {
    const meters = line.pointMeters[index] ?? 0;
    return meters >= startMeters && meters <= endMeters;
  });
}

function TrackingMap({ trip, route }: { trip: Trip; route: Route }) {
  const line = useRouteLine(route);
  const pickupIndex = route.stops.findIndex((stop) => stop.id === trip.pickup_stop_id);
  const dropoffIndex = route.stops.findIndex((stop) => stop.id === trip.dropoff_stop_id);
  const pickup = route.stops[pickupIndex];
  const dropoff = route.stops[dropoffIndex];
  const [firstIndex, lastIndex] =
    trip.status === 'boarded' ? [pickupIndex, dropoffIndex] : [0, pickupIndex + 1];
  const framedPoints = useMemo(
    () => selectFramedPoints(line, firstIndex, lastIndex),
    [line, firstIndex, lastIndex],
  );
  return (
    <MapPanel
      style={styles.map}
      isInteractive
      framedPoints={framedPoints}
      line={line.points}
      stops={route.stops}
      unavailableText="The map is not available. The time above is still live."
    >
      {pickup && <LabelMarker point={pickup} label="Pickup" />}
      {dropoff && <LabelMarker point={dropoff} label="Drop-off" />}
      <VanMarker runId={trip.run_id} line={line} />
    </MapPanel>
  );
}

function LiveTrip({ trip }: { trip: Trip }) {
  const route = useRouteQuery(trip.route_id);
  return (
    <>
      <ScrollView tabIndex={0} style={styles.summary}>
        <Board padded style={styles.board}>
          <Row spread style={styles.arrival}>
            <Arrival trip={trip} />
            {trip.vehicle_plate ? <LabelledFigure label="Van" value={trip.vehicle_plate} /> : null}
          </Row>
          <StopTimes {...trip} />
        </Board>
      </ScrollView>
      {route.data ? (
        <TrackingMap trip={trip} route={route.data} />
      ) : (
        <QueryFallback query={route} />
      )}
    </>
  );
}

export function LiveTrackingScreen() {
  const query = useScreenTrip();
  const trip = query.data;
  const isEnabled = useIsTrackingEnabled();

  function renderContent() {
    if (!trip) return <QueryFallback query={query} />;
    if (!isEnabled)
      return (
        <EmptyState
          icon="van"
          title="Live tracking is off"
          detail={`Your pickup is at ${trip.pickup_time}.`}
        />
      );
    if (!hasValidTicket(trip)) return <EmptyState icon="van" title="This trip has ended" />;
    return <LiveTrip trip={trip} />;
  }

  return (
    <Screen title="Live Tracking">
      <SavedDataBanner query={query} />
      <Column fill gap={0}>
        {renderContent()}
      </Column>
      {trip && (
        <Footer>
          <Button
            variant="primary"
            icon="ticket"
            label="Show ticket"
            onPress={() => router.dismissTo(`/ticket/${trip.id}`)}
          />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Scrolls only with large text, so that the map keeps some room.
  summary: { flexGrow: 0, maxHeight: '70%' },
  board: { paddingTop: 8 },
  arrival: { alignItems: 'flex-start', rowGap: 12 },
  map: { flex: 1 },
});
