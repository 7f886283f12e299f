import type { Trip } from '@shuttle/domain/contract/bookings';
import { useServerTime } from '../../api/server-clock';
import { FlapFigure } from '../../ui/figures';
import { Column } from '../../ui/layout';
import { Label, Text } from '../../ui/text';
import { describeArrival } from './describe-arrival';
import { useTrackingQuery } from './use-tracking';

/** The live ETA. Without one it shows the timetabled time and says why. */
export function Arrival({ trip }: { trip: Trip }) {
  const { data: tracking, error } = useTrackingQuery(trip.run_id);
  const isAboard = trip.status === 'boarded';
  const arrival = useServerTime((nowMs) =>
    tracking ? describeArrival(tracking, isAboard, nowMs) : (error?.message ?? 'Finding your van…'),
  );

  return (
    <Column role="status" aria-live="polite" gap={6}>
      {typeof arrival === 'number' ? (
        <>
          <Label>{isAboard ? 'You arrive in' : 'Your van arrives in'}</Label>
          <FlapFigure value={String(arrival)} unit="min" />
        </>
      ) : (
        <>
          <FlapFigure value={isAboard ? trip.dropoff_time : trip.pickup_time} />
          <Text variant="strong" tone="accent">
            {arrival}
          </Text>
        </>
      )}
    </Column>
  );
}
