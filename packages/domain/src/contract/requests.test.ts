import fc from 'fast-check';
import { expect, test } from 'vitest';
import { requestDetails } from './requests';

function parseArrivalTime(text) {
  return requestDetails.shape.arrive_by.safeParse(text);
}

function padNumber(value) {
  return String(value).padStart(2, '0');
}

test.for([
  ['8', '08:00'],
  ['17', '17:00'],
  ['8h', '08:00'],
  [' 08:30:00 ', '08:30'],
  ['12 am', '00:00'],
  ['12 P.M.', '12:00'],
])('reads the arrival time "%s" as %s', ([text, expected]) => {
  expect(parseArrivalTime(text).data).toBe(expected);
});

test('reads any time on the 24-hour or 12-hour clock, with any usual separator', () => {
  fc.assert(
    fc.property(
      fc.nat(23),
      fc.nat(59),
      fc.constantFrom(':', '.', ',', 'h', ' ', ''),
      (hour, minute, separator) => {
        const expected = `${padNumber(hour)}:${padNumber(minute)}`;
        const suffix = separator + padNumber(minute);

        expect(parseArrivalTime(`${hour}${suffix}`).data).toBe(expected);
        expect(parseArrivalTime(`${padNumber(hour)}${suffix}`).data).toBe(expected);
        expect(
          parseArrivalTime(`${hour % 12 || 12}${suffix} ${hour < 12 ? 'am' : 'PM'}`).data,
        ).toBe(expected);
      },
    ),
    { numRuns: 500 },
  );
});

test.for(['', 'soon', '24:00', '8:60', '8:5', '12345'])(
  'says how to correct the arrival time "%s"',
  (text) => {
    expect(parseArrivalTime(text).error.issues).toMatchObject([
      { message: 'Enter a time like 08:30.' },
    ]);
  },
);

test('limits the note to 300 characters after trimming', () => {
  const { note } = requestDetails.shape;

  expect(note.safeParse(` ${'a'.repeat(300)} `).success).toBe(true);
  expect(note.safeParse('a'.repeat(301)).success).toBe(false);
});

test('sorts weekdays and drops repeats', () => {
  expect(requestDetails.shape.weekdays.parse([5, 1, 5, 3])).toEqual([1, 3, 5]);
});
