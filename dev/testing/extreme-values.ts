import fc from 'fast-check';

/** JSON text that JSON.stringify cannot produce. `stringifyExtremeJson` substitutes it for its key. */
const RAW_JSON_BY_PLACEHOLDER = {
  '<infinite number>': '1e999',
  '<nested arrays>': '['.repeat(20_000) + ']'.repeat(20_000),
  '<nested objects>': '{"a":'.repeat(9000) + '1' + '}'.repeat(9000),
};

export const EXTREME_VALUES: unknown[] = [
  undefined,
  null,
  true,
  {},
  [],
  [null],
  0,
  -1,
  0.5,
  90,
  -180,
  2 ** 31 - 1,
  2 ** 31,
  1e308,
  1e-200,
  Number.MIN_VALUE,
  '',
  ' ',
  'a\0b',
  'a\ud800b',
  '🚐'.repeat(20),
  'x'.repeat(5000),
  `'); drop table profile; --`,
  '00000000-0000-0000-0000-000000000000',
  '0000-01-01',
  '2027-02-30',
  '2999-12-31',
  '2999-12',
  '24:00',
  '1900-01-01T00:00:00+14:00',
  '2999-12-31T23:59:59.999999999-14:00',
  ...Object.keys(RAW_JSON_BY_PLACEHOLDER),
];

export const arbitraryValue = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.double({ min: -180, max: 360, noNaN: true }),
  fc.maxSafeInteger(),
  fc.uuid(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

export function stringifyExtremeJson(value: unknown): string {
  let text = JSON.stringify(value) ?? '';
  for (const [placeholder, rawJson] of Object.entries(RAW_JSON_BY_PLACEHOLDER)) {
    text = text.replaceAll(`"${placeholder}"`, rawJson);
  }
  return text;
}

/** The path of every property and array element in `value`, at any depth. */
export function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

export function replaceField(target: unknown, [key, ...path]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = structuredClone(target) as Record<string, unknown>;
  copy[key] = replaceField(copy[key], path, value);
  return copy;
}
