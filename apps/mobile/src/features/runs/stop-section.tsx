import type { Manifest, Passenger, RunStop } from '@shuttle/domain/contract/runs';
import { canTransitionBooking } from '@shuttle/domain/state-machines';
import { Button } from '../../ui/button';
import { Status } from '../../ui/figures';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Detail, Text } from '../../ui/text';
import { LARGE_TARGET } from '../../ui/theme';
import { TimetableRow } from '../../ui/timetable-row';
import { BOOKING_STATUS_STYLES } from '../bookings/trip-status';
import { markPassenger } from './driver-actions';

type Props = { manifest: Manifest; stop: RunStop };

function PassengerRow({
  manifest,
  passenger,
  isAtNextStop,
}: {
  manifest: Manifest;
  passenger: Passenger;
  isAtNextStop: boolean;
}) {
  const { name, status, booking_id } = passenger;
  const isEditable = manifest.status === 'in_progress';
  const isMarked = canTransitionBooking(status, 'undoMark');

  return (
    <ListRow>
      <Row fill spread>
        <Column gap={2} style={{ flexGrow: 1, flexBasis: 120 }}>
          <Text variant={isAtNextStop ? 'title' : 'body'}>{name}</Text>
          {status !== 'confirmed' && <Status {...BOOKING_STATUS_STYLES[status]} />}
          {status === 'confirmed' && passenger.is_not_coming && (
            <Status label="Not coming" tone="accent" />
          )}
        </Column>
        {isEditable && (
          <Row gap={8} style={{ minHeight: LARGE_TARGET }}>
            {isMarked ? (
              <Button
                grow
                icon="undo"
                label="Undo"
                accessibleLabel={`Undo ${name}`}
                onPress={() => markPassenger(manifest.id, booking_id, 'confirmed')}
              />
            ) : (
              <>
                <Button
                  grow
                  label="No-show"
                  accessibleLabel={`No-show ${name}`}
                  onPress={() => markPassenger(manifest.id, booking_id, 'no_show')}
                />
                <Button
                  grow
                  variant={isAtNextStop ? 'primary' : 'secondary'}
                  label="Board"
                  accessibleLabel={`Board ${name}`}
                  onPress={() => markPassenger(manifest.id, booking_id, 'boarded')}
                />
              </>
            )}
          </Row>
        )}
      </Row>
    </ListRow>
  );
}

export function listStopPassengers({ manifest: { passengers }, stop }: Props) {
  const boarding = passengers.filter((passenger) => passenger.pickup_stop_id === stop.id);
  const alighting = passengers.filter(
    (passenger) => passenger.dropoff_stop_id === stop.id && passenger.status !== 'no_show',
  );
  return { boarding, alighting, summary: `${boarding.length} on · ${alighting.length} off` };
}

/** Who gets on and off at a stop. The next stop has its heading on the board instead. */
export function StopSection({
  manifest,
  stop,
  isNextStop = false,
}: Props & { isNextStop?: boolean }) {
  const { boarding, alighting, summary } = listStopPassengers({ manifest, stop });
  const isUsed = boarding.length + alighting.length > 0;

  return (
    <Column role="group" aria-label={stop.name} gap={0}>
      {!isNextStop && (
        <TimetableRow
          time={stop.scheduled_time}
          title={stop.name}
          isInactive={!isUsed}
          detail={isUsed ? summary : undefined}
        />
      )}
      {alighting.length > 0 && (
        <ListRow>
          <Text>
            <Detail>Getting off: </Detail>
            {alighting.map((passenger) => passenger.name).join(', ')}
          </Text>
        </ListRow>
      )}
      {boarding.map((passenger) => (
        <PassengerRow
          key={passenger.booking_id}
          manifest={manifest}
          passenger={passenger}
          isAtNextStop={isNextStop}
        />
      ))}
    </Column>
  );
}
