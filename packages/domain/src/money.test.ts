import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDecimalAmount, formatMoney } from './money';

test.for([
  [223, 'USD', '$2.23'],
  [5, 'EUR', '€0.05'],
  [123_456, 'BRL', 'R$1,234.56'],
  [223, 'JPY', '¥223'],
  [-150, 'USD', '-$1.50'],
])('formats %i minor units of %s as %s', ([minorUnits, currency, expected]) => {
  expect(formatMoney(minorUnits, currency)).toBe(expected);
});

test.for([
  ['JPY', 0],
  ['USD', 2],
  ['KWD', 3],
])('writes every %s amount exactly, with %i decimals', ([currency, digitCount]) => {
  fc.assert(
    fc.property(fc.integer(), (minorUnits) => {
      const [whole, decimals = ''] = formatDecimalAmount(minorUnits, currency).split('.');

      expect(decimals).toHaveLength(digitCount);
      expect(Number(whole + decimals)).toBe(minorUnits);
    }),
  );
});
