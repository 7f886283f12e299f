import { getWeekdayName } from '@shuttle/domain/format';

/** ASCII that an operator can type, such as "Mon-Fri" or "Mon Wed". `weekdays` must be ascending. */
export function formatWeekdayRange(weekdays: number[]): string {
  const labels = weekdays.map(getWeekdayName);
  const isRange = weekdays.length > 2 && weekdays.at(-1)! - weekdays[0]! === weekdays.length - 1;
  return isRange ? `${labels[0]}-${labels.at(-1)}` : labels.join(' ');
}
