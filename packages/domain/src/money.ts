import Big from 'big.js';

// Constructing a NumberFormat is slow on Hermes.
const formatsByCurrency = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(currency: string): Intl.NumberFormat {
  const format =
    formatsByCurrency.get(currency) ?? new Intl.NumberFormat('en', { style: 'currency', currency });
  formatsByCurrency.set(currency, format);
  return format;
}

/** An amount in minor units as plain decimal text: "2.23" for USD, "223" for JPY. */
export function formatDecimalAmount(minorUnits: number, currency: string): string {
  const digitCount = getCurrencyFormat(currency).resolvedOptions().maximumFractionDigits ?? 2;
  return new Big(minorUnits).div(10 ** digitCount).toFixed(digitCount);
}

export function formatMoney(minorUnits: number, currency: string): string {
  return getCurrencyFormat(currency).format(Number(formatDecimalAmount(minorUnits, currency)));
}
