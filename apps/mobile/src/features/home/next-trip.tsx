import type { Trip } from '@shuttle/domain/contract/bookings';
import { router } from 'expo-router';
import { Button } from '../../ui/button';
import { FlapFigure, Status } from '../../ui/figures';
import { formatDate } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Label } from '../../ui/text';
import { StopTimes } from '../bookings/stop-times';
import { getTripStatusStyle } from '../bookings/trip-status';
import { Arrival } from '../tracking/arrival';
import { useIsTrackable } from '../tracking/use-tracking';

export function NextTrip({ trip }: { trip: Trip }) {
  const isTrackable = useIsTrackable(trip);
  return (
    <Column role="region" aria-label="Next trip" padded style={{ paddingTop: 8 }}>
      <Row spread>
        <Label tone="text">
          {[formatDate(trip.date), trip.vehicle_plate].filter(Boolean).join(' · Van ')}
        </Label>
        <Status {...getTripStatusStyle(trip)} />
      </Row>
      {isTrackable ? <Arrival trip={trip} /> : <FlapFigure value={trip.pickup_time} />}
      <StopTimes {...trip} />
      <Row gap={8} wrap style={{ marginTop: 4 }}>
        <Button
          grow
          variant="primary"
          icon="ticket"
          label="Show ticket"
          onPress={() => router.push(`/ticket/${trip.id}`)}
        />
        {isTrackable && (
          <Button grow icon="van" label="Track" onPress={() => router.push(`/track/${trip.id}`)} />
        )}
      </Row>
    </Column>
  );
}
