import type { Availability } from '@shuttle/domain/contract/routes';
import { formatDate } from '@shuttle/domain/format';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Detail, Label } from '../../ui/text';
import { MARGIN, usePalette } from '../../ui/theme';
import type { StatusStyle } from '../../ui/figures';
import { SKIP_REASON_LABELS } from '../bookings/trip-status';

const FEW_SEATS = 3;

type BookingDate = Availability['dates'][number];

function describeSeats({ skip_reason, seats_left }: BookingDate): StatusStyle {
  if (skip_reason) return { label: SKIP_REASON_LABELS[skip_reason], tone: 'muted' };
  if (seats_left === 0) return { label: 'Full', tone: 'negative' };
  return { label: `${seats_left} left`, tone: seats_left <= FEW_SEATS ? 'accent' : 'positive' };
}

export function DateGrid({ dates }: { dates: BookingDate[] }) {
  const { rule } = usePalette();
  return (
    <Row wrap gap={0} style={[styles.grid, { borderColor: rule }]}>
      {dates.map((date) => {
        const { label, tone } = describeSeats(date);
        return (
          <Column
            key={date.date}
            accessible
            role="group"
            aria-label={`${formatDate(date.date)}: ${label}`}
            gap={0}
            style={styles.cell}
          >
            <Detail tone={date.skip_reason ? 'muted' : 'text'}>{formatDate(date.date)}</Detail>
            <Label tone={tone}>{label}</Label>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignItems: 'flex-start',
    paddingHorizontal: MARGIN,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
  cell: { minWidth: '33.3%', paddingVertical: 6, paddingRight: 8 },
});
