import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, countDays, getWeekday } from './calendar-date';

const calendarDate = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString().slice(0, 10));

afterEach(() => {
  vi.unstubAllEnvs();
});

test.for([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('moves %s by %i days to %s', ([date, dayCount, expected]) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('counts both ends of a range', () => {
  fc.assert(
    fc.property(calendarDate, fc.nat(1000), (date, dayCount) => {
      expect(countDays(date, addDays(date, dayCount))).toBe(dayCount + 1);
    }),
  );
});

test('numbers the weekdays from Monday 1 to Sunday 7', () => {
  const monday = '2027-03-01';
  fc.assert(
    fc.property(fc.nat(10_000), (dayCount) => {
      expect(getWeekday(addDays(monday, dayCount))).toBe((dayCount % 7) + 1);
    }),
  );
});

test.for(['America/Los_Angeles', 'Europe/Berlin'])(
  'ignores daylight saving time on a device in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(addDays('2027-03-01', 30)).toBe('2027-03-31');
    expect(countDays('2027-03-01', '2027-03-31')).toBe(31);
    expect(getWeekday('2027-03-01')).toBe(1);
  },
);
