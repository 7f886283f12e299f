import type { Trip } from '@shuttle/domain/contract/bookings';
import { joinWaitlist, leaveWaitlist } from '@shuttle/domain/contract/commute';
import { formatMoney } from '@shuttle/domain/money';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { Detail, ErrorText, Text } from '../../ui/text';
import { useCurrentPrice } from '../routes/route-queries';

function JoinButton({ trip }: { trip: Trip }) {
  const joining = useApiMutation(joinWaitlist, 'bookings');
  const priceCents = useCurrentPrice(trip);
  const price = formatMoney(priceCents, trip.currency);
  return (
    <>
      <ErrorText message={joining.error?.message} />
      <Button
        variant="primary"
        label={trip.waitlist ? `Accept ${price}` : `Join the waitlist at ${price}`}
        isBusy={joining.isPending}
        onPress={() =>
          joining.mutate({ params: { id: trip.id }, body: { expected_price_cents: priceCents } })
        }
      />
    </>
  );
}

export function WaitlistActions({ trip }: { trip: Trip }) {
  const leaving = useApiMutation(leaveWaitlist, 'bookings');
  const wasFull = trip.cancel_reason === 'run_full' || trip.cancel_reason === 'smaller_van';
  if (!wasFull || trip.run_status !== 'scheduled') return null;

  const { waitlist } = trip;
  return (
    <>
      {waitlist && (
        <Text
          variant="title"
          aria-live="polite"
        >{`You are number ${waitlist.position} on the waitlist`}</Text>
      )}
      <Detail>
        {waitlist?.is_paused
          ? 'The price has gone up, so your place is paused. Accept the new price to keep waiting.'
          : `If a seat comes free before ${trip.cancellation_closes_time} that day, we book it for you and tell you.`}
      </Detail>
      {(!waitlist || waitlist.is_paused) && <JoinButton trip={trip} />}
      <ErrorText message={leaving.error?.message} />
      {waitlist && (
        <Button
          label="Leave the waitlist"
          isBusy={leaving.isPending}
          onPress={() => leaving.mutate({ params: { id: trip.id } })}
        />
      )}
    </>
  );
}
