import type { CancelReason, Trip } from '@shuttle/domain/contract/bookings';
import type { BookingStatus } from '@shuttle/domain/contract/fields';
import type { SkipReason } from '@shuttle/domain/contract/routes';
import type { StatusStyle } from '../../ui/figures';

export const BOOKING_STATUS_STYLES: Record<BookingStatus, StatusStyle> = {
  requested: { label: 'Requested', tone: 'accent' },
  confirmed: { label: 'Confirmed', tone: 'positive' },
  boarded: { label: 'Boarded', tone: 'positive' },
  completed: { label: 'Completed', tone: 'muted' },
  no_show: { label: 'No-show', tone: 'negative' },
  cancelled: { label: 'Cancelled', tone: 'negative' },
};

export const CANCEL_REASON_TEXTS: Record<CancelReason, string> = {
  rider: 'You cancelled this trip.',
  moved: 'You moved this trip to another van.',
  standing_changed: 'You took this date out of your commute.',
  run_full: 'We could not confirm a seat: run full.',
  run_started: 'The van left before we could confirm a seat.',
  run_cancelled: 'We cancelled this van.',
  smaller_van: 'A smaller van is running, and we had to cancel your seat.',
  operator: 'We cancelled this booking.',
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  departed: 'Already left',
  not_running: 'No service',
  already_held: 'Already yours',
  not_open_yet: 'Not open yet',
};

export function getTripStatusStyle(trip: Trip): StatusStyle {
  if (trip.waitlist?.is_paused) return { label: 'Waitlist paused', tone: 'accent' };
  if (trip.waitlist) return { label: `Waitlist · no. ${trip.waitlist.position}`, tone: 'accent' };
  if (trip.cancel_reason === 'run_full') return { label: 'Cancelled · run full', tone: 'negative' };
  return BOOKING_STATUS_STYLES[trip.status];
}

export function hasValidTicket(trip: Trip): boolean {
  return trip.status === 'confirmed' || trip.status === 'boarded';
}
