import { cancelTrip, type Trip } from '@shuttle/domain/contract/bookings';
import { setNotComing } from '@shuttle/domain/contract/commute';
import { canTransitionBooking } from '@shuttle/domain/state-machines';
import { formatDate } from '@shuttle/domain/format';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { callApi } from '../../api/client';
import { useHasPassed } from '../../api/server-clock';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ConfirmSheet } from '../../ui/sheet';
import { Detail, ErrorText, Text } from '../../ui/text';
import { WaitlistActions } from '../commute/waitlist-actions';
import { storeTrips } from './trip-queries';

type Props = { trip: Trip };

function CancelSheet({ trip, onClose }: Props & { onClose: () => void }) {
  const cancellation = useMutation({
    mutationFn: () => callApi(cancelTrip, { params: { id: trip.id } }),
    onSuccess: (cancelledTrip) => {
      storeTrips([cancelledTrip]);
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title="Cancel this trip?"
      message={`You give up your seat at ${trip.pickup_time} on ${formatDate(trip.date)}. There is no charge.`}
      error={cancellation.error}
      actions={[
        {
          label: 'Cancel trip',
          variant: 'danger',
          isBusy: cancellation.isPending,
          onPress: cancellation.mutate,
        },
      ]}
      onClose={onClose}
    />
  );
}

function NotComingToggle({ trip }: Props) {
  const report = useMutation({
    mutationFn: () =>
      callApi(setNotComing, {
        params: { id: trip.id },
        body: { is_not_coming: !trip.is_not_coming },
      }),
    onSuccess: (changedTrip) => storeTrips([changedTrip]),
  });
  return (
    <>
      {trip.is_not_coming && (
        <Text aria-live="polite">
          We told the driver not to wait for you. You pay only if you ride.
        </Text>
      )}
      <ErrorText message={report.error?.message} />
      <Button
        label={trip.is_not_coming ? "I'm coming after all" : "I'm not coming"}
        isBusy={report.isPending}
        onPress={report.mutate}
      />
    </>
  );
}

function AnotherVanButton({ trip }: Props) {
  return <Button grow label="Take another van" onPress={() => router.push(`/move/${trip.id}`)} />;
}

export function TicketActions({ trip }: Props) {
  const isPastCutoff = useHasPassed(trip.cancellation_closes_at);
  const isOver = useHasPassed(trip.dropoff_at);
  const [isConfirming, setIsConfirming] = useState(false);

  if (trip.status === 'cancelled') {
    if (isOver || trip.cancel_reason === 'moved') return null;
    return (
      <Column padded>
        {!isPastCutoff && <WaitlistActions trip={trip} />}
        <AnotherVanButton trip={trip} />
      </Column>
    );
  }

  const isMarkedByDriver = canTransitionBooking(trip.status, 'undoMark');
  if (!canTransitionBooking(trip.status, 'cancel') || isMarkedByDriver) return null;
  return (
    <Column padded>
      {isPastCutoff && <NotComingToggle trip={trip} />}
      <Row gap={8} wrap>
        {!isPastCutoff && <AnotherVanButton trip={trip} />}
        <Button
          grow
          variant="danger"
          label="Cancel"
          isDisabled={isPastCutoff}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <Detail style={{ textAlign: 'center' }}>
        {isPastCutoff
          ? 'Free cancellation closed'
          : `Free cancellation until ${trip.cancellation_closes_time}`}
      </Detail>
      {isConfirming && <CancelSheet trip={trip} onClose={() => setIsConfirming(false)} />}
    </Column>
  );
}
