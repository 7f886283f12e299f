import type { Trip } from '@shuttle/domain/contract/bookings';
import { listAlternatives, moveTrip, type Alternative } from '@shuttle/domain/contract/commute';
import { formatMoney } from '@shuttle/domain/money';
import { formatCount, formatDate, formatStops } from '@shuttle/domain/format';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { callApi } from '../../api/client';
import { useRequestId } from '../../api/queries';
import { refreshTopic } from '../../api/query-client';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SectionHeading } from '../../ui/layout';
import { QueryList } from '../../ui/query-list';
import { QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ConfirmSheet } from '../../ui/sheet';
import { TimetableRow } from '../../ui/timetable-row';
import { storeTrips, useScreenTrip } from '../bookings/trip-queries';
import { openSearch } from '../routes/search-draft';

function MoveSheet({
  trip,
  target,
  onClose,
}: {
  trip: Trip;
  target: Alternative;
  onClose: () => void;
}) {
  const { getRequestId } = useRequestId();
  const { run_id, pickup_stop_id, dropoff_stop_id, price_cents } = target;
  const move = useMutation({
    mutationFn: () =>
      callApi(moveTrip, {
        params: { id: trip.id },
        body: {
          run_id,
          pickup_stop_id,
          dropoff_stop_id,
          expected_price_cents: price_cents,
          reservation_id: getRequestId(target),
        },
      }),
    onSuccess: (newTrip) => {
      storeTrips([newTrip]);
      onClose();
      router.dismissTo(`/ticket/${newTrip.id}`);
    },
    onError: () => void refreshTopic('bookings'),
  });

  const journey = `${formatStops(target)}, for ${formatMoney(price_cents, trip.currency)}.`;
  return (
    <ConfirmSheet
      title={`Take the ${target.pickup_time}?`}
      message={
        trip.status === 'cancelled'
          ? journey
          : `${journey} You give up your ${trip.pickup_time} seat only once this one is yours.`
      }
      error={move.error}
      actions={[
        {
          label: 'Take this van',
          variant: 'primary',
          isBusy: move.isPending,
          onPress: move.mutate,
        },
      ]}
      onClose={onClose}
    />
  );
}

function Alternatives({ trip }: { trip: Trip }) {
  const [target, setTarget] = useState<Alternative | null>(null);
  const alternatives = useQuery({
    queryKey: ['bookings', 'alternatives', trip.id],
    queryFn: () => callApi(listAlternatives, { params: { id: trip.id } }),
  });

  return (
    <>
      <QueryList
        query={alternatives}
        items={alternatives.data?.map((alternative) => ({
          ...alternative,
          id: alternative.run_id,
        }))}
        header={
          <SectionHeading title={`${formatDate(trip.date)}, instead of ${trip.pickup_time}`} />
        }
        renderItem={(alternative) => (
          <TimetableRow
            time={alternative.pickup_time}
            title={`Arrives ${alternative.dropoff_time}`}
            figure={formatMoney(alternative.price_cents, trip.currency)}
            detail={formatStops(alternative)}
            status={{
              label: `${formatCount(alternative.seats_left, 'seat')} left`,
              tone: 'positive',
            }}
            onPress={() => setTarget(alternative)}
          />
        )}
        emptyState={
          <EmptyState icon="van" title="No other van has a seat that day">
            <Button label="Search other stops" onPress={openSearch} />
          </EmptyState>
        }
      />
      {target && <MoveSheet trip={trip} target={target} onClose={() => setTarget(null)} />}
    </>
  );
}

export function MoveTripScreen() {
  const query = useScreenTrip();
  return (
    <Screen title="Take another van">
      {query.data ? <Alternatives trip={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
