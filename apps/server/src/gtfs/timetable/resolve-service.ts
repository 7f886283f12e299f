import { addDays, countDays, getWeekday } from '@shuttle/domain/calendar-date';
import type { DateRange, Service } from '../feed/feed-types';
import { groupBy } from '../group-by';
import { createCalendar, isRunningOn, type Calendar } from './calendar';

export type ReferenceDates = { asOf: string; today: string };

/** Long enough that a school holiday does not outvote the term. */
const WEEKLY_SAMPLE_RADIUS_DAYS = 182;
/** Five weeks in all, so that Christmas and New Year do not outvote their weekday. */
const DATED_SAMPLE_RADIUS_DAYS = 17;
const EXCEPTION_HORIZON_DAYS = 730;

export function getFeedRange(services: Service[]): DateRange {
  const dates = services
    .flatMap(({ weekly, exceptions }) =>
      weekly ? [weekly.startDate, weekly.endDate] : [...exceptions.keys()],
    )
    .sort();
  return { startDate: dates[0] ?? '', endDate: dates.at(-1) ?? '' };
}

function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** The dates from `firstDate` to `lastDate` that are within `range`. */
function listDates(firstDate: string, lastDate: string, range: DateRange): string[] {
  const startDate = firstDate > range.startDate ? firstDate : range.startDate;
  const endDate = lastDate < range.endDate ? lastDate : range.endDate;
  return Array.from({ length: countDays(startDate, endDate) }, (_, index) =>
    addDays(startDate, index),
  );
}

/** The weekdays on which `calendar` runs on most of `dates`, and at least `minRunCount` times. */
function findUsualWeekdays(calendar: Calendar, dates: string[], minRunCount: number): number[] {
  return [...groupBy(dates, getWeekday)].flatMap(([weekday, weekdayDates]) => {
    const runCount = weekdayDates.filter((date) => isRunningOn(calendar, date)).length;
    return runCount >= minRunCount && runCount * 2 >= weekdayDates.length ? [weekday] : [];
  });
}

/**
 * The open-ended calendar of `service`, or undefined if it has no day to run. Weekdays come from
 * the dates on which it runs: some feeds flag all seven days and remove six of them every week.
 */
export function resolveService(
  service: Service,
  feedRange: DateRange,
  { asOf, today }: ReferenceDates,
): Calendar | undefined {
  const { weekly, exceptions } = service;
  const range = weekly ?? feedRange;
  const isInForce = isInRange(asOf, range);
  if (weekly && !isInForce) return undefined;

  const published = { weekdays: weekly?.weekdays ?? [], exceptions };
  const radius = weekly ? WEEKLY_SAMPLE_RADIUS_DAYS : DATED_SAMPLE_RADIUS_DAYS;
  const sampleDates = isInForce
    ? listDates(addDays(asOf, -radius), addDays(asOf, radius), range)
    : [];
  // In a current feed, a single listed date is an event and does not repeat.
  const minRunCount = weekly || range.endDate < today ? 1 : 2;
  const weekdays = findUsualWeekdays(published, sampleDates, minRunCount);

  // Yesterday's service includes today's departures past 24:00.
  const yesterday = addDays(today, -1);
  const dates = [
    ...listDates(yesterday, addDays(today, EXCEPTION_HORIZON_DAYS), range),
    ...[...exceptions.keys()].filter((date) => date >= yesterday),
  ];
  const calendar = createCalendar(weekdays, dates, (date) => isRunningOn(published, date));
  return weekdays.length > 0 || calendar.exceptions.size > 0 ? calendar : undefined;
}
