// Arithmetic on "YYYY-MM-DD" text. It parses as UTC midnight, so no time zone is involved.

const MS_PER_DAY = 86_400_000;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Both ends included. */
export function countDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY + 1;
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}
