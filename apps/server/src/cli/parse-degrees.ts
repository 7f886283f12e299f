const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** A coordinate as a spreadsheet saves it. Undefined if it is invalid. */
export function parseDegrees(text: string, maxDegrees: number): number | undefined {
  const decimal = text.replace(',', '.').replace('−', '-').replace(/\s*°$/, '');
  if (!DECIMAL_PATTERN.test(decimal)) return undefined;
  const degrees = Number(decimal);
  return Math.abs(degrees) <= maxDegrees ? degrees : undefined;
}
