import { addDays, getWeekday } from '@shuttle/domain/calendar-date';

/** Open-ended weekdays (1 is Monday), and the dates that differ from them. */
export type Calendar = { weekdays: number[]; exceptions: Map<string, boolean> };

export function isRunningOn({ weekdays, exceptions }: Calendar, date: string): boolean {
  return exceptions.get(date) ?? weekdays.includes(getWeekday(date));
}

/** Records an exception for each of `dates` on which `isRunning` disagrees with `weekdays`. */
export function createCalendar(
  weekdays: number[],
  dates: string[],
  isRunning: (date: string) => boolean,
): Calendar {
  const exceptionDates = dates.filter(
    (date) => isRunning(date) !== weekdays.includes(getWeekday(date)),
  );
  return {
    weekdays: [...new Set(weekdays)].sort((a, b) => a - b),
    exceptions: new Map(exceptionDates.map((date) => [date, isRunning(date)])),
  };
}

export function shiftCalendar(calendar: Calendar, dayCount: number): Calendar {
  if (dayCount === 0) return calendar;
  return createCalendar(
    calendar.weekdays.map((weekday) => ((weekday - 1 + dayCount) % 7) + 1),
    [...calendar.exceptions.keys()].map((date) => addDays(date, dayCount)),
    (date) => isRunningOn(calendar, addDays(date, -dayCount)),
  );
}

export function mergeCalendars(first: Calendar, second: Calendar): Calendar {
  return createCalendar(
    [...first.weekdays, ...second.weekdays],
    [...first.exceptions.keys(), ...second.exceptions.keys()],
    (date) => isRunningOn(first, date) || isRunningOn(second, date),
  );
}
