import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateFare } from './price';

const hundredthsOfKm = fc.nat(400_000);
const rate = fc.nat(10_000);

function createStop(hundredths) {
  return { km_from_start: hundredths / 100 };
}

test('rounds the 222.5 cents from km 2.30 to km 11.20 up to 223', () => {
  expect(calculateFare({ km_from_start: 2.3 }, { km_from_start: 11.2 }, 25)).toEqual({
    km: 8.9,
    price_cents: 223,
  });
});

test('agrees with integer arithmetic, wherever on the route the trip starts', () => {
  fc.assert(
    fc.property(hundredthsOfKm, hundredthsOfKm, rate, (start, length, centsPerKm) => {
      expect(calculateFare(createStop(start), createStop(start + length), centsPerKm)).toEqual({
        km: length / 100,
        price_cents: Math.floor((length * centsPerKm + 50) / 100),
      });
    }),
    { numRuns: 2000 },
  );
});
