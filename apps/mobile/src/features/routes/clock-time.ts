const MINUTES_PER_DAY = 24 * 60;

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function addMinutes(time: string, minutes: number): string {
  const minuteOfDay = (toMinuteOfDay(time) + minutes) % MINUTES_PER_DAY;
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
}
