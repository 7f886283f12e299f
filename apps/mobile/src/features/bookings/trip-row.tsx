import type { Trip } from '@shuttle/domain/contract/bookings';
import { formatMoney } from '@shuttle/domain/money';
import { formatDate, formatStops } from '@shuttle/domain/format';
import { router } from 'expo-router';
import { memo } from 'react';
import { TimetableRow } from '../../ui/timetable-row';
import { getTripStatusStyle } from './trip-status';

export const TripRow = memo(function TripRow({ trip }: { trip: Trip }) {
  return (
    <TimetableRow
      time={trip.pickup_time}
      isInactive={trip.status === 'cancelled'}
      title={formatDate(trip.date)}
      figure={formatMoney(trip.price_cents, trip.currency)}
      detail={formatStops(trip)}
      status={getTripStatusStyle(trip)}
      onPress={() => router.push(`/ticket/${trip.id}`)}
    />
  );
});
