import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateSavings } from './savings';

test('saves 2,463 cents over ten trips of 500 cents', () => {
  expect(calculateSavings({ km: 200, price_cents: 10 * 500 })).toEqual({
    km: 200,
    saved_cents: 2463,
    co2_kg: 19.2,
  });
});

test('saves nothing before the first trip', () => {
  expect(calculateSavings({ km: 0, price_cents: 0 })).toEqual({ km: 0, saved_cents: 0, co2_kg: 0 });
});

test('saves the whole number of cents nearest to 33/67 of the fares', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), (price_cents) => {
      expect(calculateSavings({ km: 0, price_cents }).saved_cents).toBe(
        Math.round((price_cents * 33) / 67),
      );
    }),
  );
});

test('avoids 96 g of CO2 per km, to the nearest 10 g', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (hundredthsOfKm) => {
      const { co2_kg } = calculateSavings({ km: hundredthsOfKm / 100, price_cents: 0 });

      expect(co2_kg).toBe(Math.floor((hundredthsOfKm * 96 + 500) / 1000) / 100);
    }),
  );
});
