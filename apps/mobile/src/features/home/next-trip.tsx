import type { Trip } from '@shuttle/domain/contract/bookings';
import { formatDate } from '@shuttle/domain/format';
import { MINUTES_PER_DAY, toMinuteOfDay } from '@shuttle/domain/time-of-day';
import { router } from 'expo-router';
import { useServerTime } from '../../api/server-clock';
import { Button } from '../../ui/button';
import { FlapFigure, Status } from '../../ui/figures';
import { Column, Row } from '../../ui/layout';
import { Label } from '../../ui/text';
import { StopTimes } from '../bookings/stop-times';
import { getTripStatusStyle } from '../bookings/trip-status';
import { Arrival } from '../tracking/arrival';
import { useIsTrackable } from '../tracking/use-tracking';

/** The pickup's instant and local time together tell when its local day began. */
function describeDay(trip: Trip, nowMs: number): string {
  const minutesUntilDay =
    (Date.parse(trip.pickup_at) - nowMs) / 60_000 - toMinuteOfDay(trip.pickup_time);
  return (
    ['Today', 'Tomorrow'][Math.ceil(minutesUntilDay / MINUTES_PER_DAY)] ?? formatDate(trip.date)
  );
}

export function NextTrip({ trip }: { trip: Trip }) {
  const isTrackable = useIsTrackable(trip);
  const day = useServerTime((nowMs) => describeDay(trip, nowMs));
  return (
    <Column role="region" aria-label="Next trip" padded style={{ paddingTop: 8 }}>
      <Row spread>
        <Label tone="text">{[day, trip.vehicle_plate].filter(Boolean).join(' · Van ')}</Label>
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
