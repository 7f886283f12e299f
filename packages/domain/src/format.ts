import { getWeekday } from '@shuttle/domain/calendar-date';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

function getMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "1 Mar" */
export function formatDayAndMonth(date: string): string {
  return `${Number(date.slice(8))} ${getMonthName(date).slice(0, 3)}`;
}

/** "Mon 1 Mar" */
export function formatDate(date: string): string {
  return `${getWeekdayName(getWeekday(date))} ${formatDayAndMonth(date)}`;
}

/** "March 2027" */
export function formatMonth(date: string): string {
  return `${getMonthName(date)} ${date.slice(0, 4)}`;
}

export function formatWeekdays(weekdays: number[]): string {
  return weekdays.join() === '1,2,3,4,5' ? 'Mon–Fri' : weekdays.map(getWeekdayName).join(', ');
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatStops(journey: { pickup_name: string; dropoff_name: string }): string {
  return `${journey.pickup_name} to ${journey.dropoff_name}`;
}
