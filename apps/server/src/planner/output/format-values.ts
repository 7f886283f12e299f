const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function formatTimeOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** `weekdays` must be ascending. Three or more consecutive days are shown as a range. */
export function formatWeekdays(weekdays: number[]): string {
  const labels = weekdays.map((weekday) => WEEKDAY_LABELS[weekday - 1]);
  const isRange = weekdays.length > 2 && weekdays.at(-1)! - weekdays[0]! === weekdays.length - 1;
  return isRange ? `${labels[0]}-${labels.at(-1)}` : labels.join(' ');
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
