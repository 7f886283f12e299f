import { addDays, getWeekday } from '@shuttle/domain/calendar-date';
import { MAX_RESERVATION_DAYS } from '@shuttle/domain/contract/bookings';
import type { Availability, Schedule } from '@shuttle/domain/contract/routes';
import { WORKING_DAYS } from '../../ui/chip';
import { useSearchDraft } from './search-draft';

const DEFAULT_SPAN_DAYS = 14;

type Departure = { schedule: Schedule; availability: Availability; requestedDays?: number[] };

export function getRunningDays({ schedule, availability }: Departure): number[] {
  const runDays = availability.dates
    .filter((date) => date.skip_reason !== 'not_running')
    .map(({ date }) => getWeekday(date));
  return [1, 2, 3, 4, 5, 6, 7].filter(
    (day) => schedule.weekdays.includes(day) || runDays.includes(day),
  );
}

export function getInitialChoices(departure: Departure) {
  const { today } = departure.availability;
  const returnPlan = departure.requestedDays ? null : useSearchDraft.getState().returnPlan;
  const runningDays = getRunningDays(departure);
  const preferredDays = departure.requestedDays ?? returnPlan?.weekdays ?? WORKING_DAYS;
  const weekdays = runningDays.filter((day) => preferredDays.includes(day));
  return {
    weekdays: weekdays.length > 0 ? weekdays : runningDays,
    start_date: returnPlan?.start_date ?? today,
    end_date: returnPlan?.end_date ?? addDays(today, DEFAULT_SPAN_DAYS - 1),
    keep_seat: returnPlan?.keep_seat ?? false,
  };
}

export type Choices = ReturnType<typeof getInitialChoices>;

/** A kept seat books eight weeks at once, so the dates and the total must show them all. */
export function extendKeptSeat(choices: Choices, today: string): Choices {
  const lastKeptDate = addDays(today, MAX_RESERVATION_DAYS - 1);
  return choices.keep_seat && choices.end_date < lastKeptDate
    ? { ...choices, end_date: lastKeptDate }
    : choices;
}
