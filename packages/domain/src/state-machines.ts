// The app's mirror of the transitions that the database enforces. A test compares the two.
import { createMachine, transition } from 'xstate';
import type { BookingStatus, RunStatus } from './contract/fields';

type BookingEvent = 'confirm' | 'cancel' | 'board' | 'markNoShow' | 'undoMark' | 'complete';
type RunEvent = 'start' | 'finish' | 'cancel';

export const bookingMachine = createMachine({
  id: 'booking',
  types: { events: {} as { type: BookingEvent } },
  initial: 'requested',
  states: {
    requested: { on: { confirm: 'confirmed', cancel: 'cancelled' } },
    confirmed: { on: { board: 'boarded', markNoShow: 'no_show', cancel: 'cancelled' } },
    boarded: {
      on: {
        undoMark: 'confirmed',
        markNoShow: 'no_show',
        complete: 'completed',
        cancel: 'cancelled',
      },
    },
    no_show: { on: { undoMark: 'confirmed', board: 'boarded', cancel: 'cancelled' } },
    cancelled: {},
    completed: {},
  },
});

export const runMachine = createMachine({
  id: 'run',
  types: { events: {} as { type: RunEvent } },
  initial: 'scheduled',
  states: {
    scheduled: { on: { start: 'in_progress', cancel: 'cancelled' } },
    in_progress: { on: { finish: 'finished', cancel: 'cancelled' } },
    finished: {},
    cancelled: {},
  },
});

/** Returns `status` itself if it does not accept the event. */
export function getNextBookingStatus(status: BookingStatus, type: BookingEvent): BookingStatus {
  const [next] = transition(bookingMachine, bookingMachine.resolveState({ value: status }), {
    type,
  });
  return next.value as BookingStatus;
}

/** Returns `status` itself if it does not accept the event. */
export function getNextRunStatus(status: RunStatus, type: RunEvent): RunStatus {
  const [next] = transition(runMachine, runMachine.resolveState({ value: status }), { type });
  return next.value as RunStatus;
}

export function canTransitionBooking(status: BookingStatus, event: BookingEvent): boolean {
  return getNextBookingStatus(status, event) !== status;
}

export function canTransitionRun(status: RunStatus, event: RunEvent): boolean {
  return getNextRunStatus(status, event) !== status;
}
