// Arithmetic on "hh:mm" text.

export const MINUTES_PER_DAY = 24 * 60;

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function formatTimeOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function addMinutes(time: string, minutes: number): string {
  return formatTimeOfDay((toMinuteOfDay(time) + minutes) % MINUTES_PER_DAY);
}
