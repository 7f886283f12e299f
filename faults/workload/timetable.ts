import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';
import { addDays } from '@shuttle/domain/calendar-date';

export const MORNING_DEPARTURES = ['06:00', '08:00'];
export const EVENING_DEPARTURES = ['16:00', '18:00'];
export const DEPARTURES = [...MORNING_DEPARTURES, ...EVENING_DEPARTURES];

const MS_PER_MINUTE = 60_000;

/** A moment of the week, named after the next or current departure. The clock jumps between steps. */
export type Step = {
  phase: 'evening_before' | 'boarding' | 'arrival';
  date: string;
  departTime: string;
  timeMs: number;
};

const MINUTES_AFTER_DEPARTURE = { evening_before: -10 * 60, boarding: -10, arrival: 40 };

function createStep(phase: Step['phase'], date: string, departTime: string): Step {
  const departureMs = Date.parse(toInstant(departTime, date));
  const timeMs = departureMs + MINUTES_AFTER_DEPARTURE[phase] * MS_PER_MINUTE;
  return { phase, date, departTime, timeMs };
}

export const START_TIME_MS = Date.parse(toInstant('19:00', addDays(MONDAY, -1)));

export function listDates(dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(MONDAY, index));
}

/** Ends 80 minutes before the last departure, so the audit sees open waitlists and due reminders. */
export function listSteps(dayCount: number): Step[] {
  const steps = listDates(dayCount).flatMap((date) =>
    DEPARTURES.flatMap((departTime, index) => [
      ...(index === 0 ? [createStep('evening_before', date, departTime)] : []),
      createStep('boarding', date, departTime),
      createStep('arrival', date, departTime),
    ]),
  );
  return steps.slice(0, -2);
}
