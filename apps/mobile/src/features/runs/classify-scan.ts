import { isPermanentRefusal } from '@shuttle/domain/contract/errors';
import { id as idSchema } from '@shuttle/domain/contract/fields';
import { lookUpTicket, type Manifest } from '@shuttle/domain/contract/runs';
import { canTransitionBooking } from '@shuttle/domain/state-machines';
import { formatDate } from '@shuttle/domain/format';
import { callApi } from '../../api/client';

export type ScanResult = {
  kind: 'boarded' | 'already_boarded' | 'cancelled' | 'other_run' | 'not_a_ticket';
  detail: string;
  bookingId?: string;
};

const CANCELLED: ScanResult = { kind: 'cancelled', detail: 'This rider has no seat.' };
const NOT_A_TICKET: ScanResult = {
  kind: 'not_a_ticket',
  detail: 'Ask the rider to open their ticket in the app.',
};

/** A camera reports a code many times while it is in view. */
const REPEAT_WINDOW_MS = 3000;

/** Returns a filter that passes a code again only after it has been out of view for a while. */
export function createRepeatFilter(): (code: string) => boolean {
  const lastSeenMsByCode = new Map<string, number>();
  return (code) => {
    const isNew = Date.now() - (lastSeenMsByCode.get(code) ?? -Infinity) > REPEAT_WINDOW_MS;
    lastSeenMsByCode.set(code, Date.now());
    return isNew;
  };
}

/** Decides from the saved passenger list alone, so it works with no signal. */
export function classifyScan(manifest: Manifest, code: string): ScanResult {
  const { data: bookingId } = idSchema.safeParse(code.trim().toLowerCase());
  if (!bookingId) return NOT_A_TICKET;
  if (manifest.cancelled_booking_ids.includes(bookingId)) return CANCELLED;

  const passenger = manifest.passengers.find(({ booking_id }) => booking_id === bookingId);
  if (!passenger)
    return { kind: 'other_run', detail: 'This ticket is not on your list.', bookingId };
  return {
    kind: canTransitionBooking(passenger.status, 'board') ? 'boarded' : 'already_boarded',
    detail: passenger.name,
    bookingId,
  };
}

/** With a signal, tells the driver more about a ticket that is not on this run. */
export async function explainScan(result: ScanResult): Promise<ScanResult> {
  if (result.kind !== 'other_run' || !result.bookingId) return result;
  try {
    const ticket = await callApi(lookUpTicket, { params: { id: result.bookingId } });
    return ticket.is_cancelled
      ? CANCELLED
      : { ...result, detail: `It is for ${ticket.pickup_time} on ${formatDate(ticket.date)}.` };
  } catch (error) {
    return isPermanentRefusal(error) ? NOT_A_TICKET : result;
  }
}
