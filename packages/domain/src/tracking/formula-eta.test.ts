import { expect, test } from 'vitest';
import { estimateEtaSeconds } from './eta';
import { createEastboundLine, createFix, getFinalProgress, simulateDrive } from './test-fixtures';

const origin = [0, 0];
const line = createEastboundLine([0, 2000, 6000]);
const estimateAfter = (fixes) => estimateEtaSeconds(line, getFinalProgress(line, fixes), null);

test('divides the remaining distance by the average speed', () => {
  expect(estimateAfter(simulateDrive([origin, [1000, 0]]))).toEqual([null, 100, 500]);
});

test('averages only the last 5 minutes', () => {
  const fixes = simulateDrive([origin, { dwellSeconds: 600 }, [3000, 0]]);
  expect(estimateAfter(fixes)).toEqual([null, null, 300]);
});

test('uses 25 km/h with a single fix', () => {
  expect(estimateAfter([createFix(origin, 0)])).toEqual([0, 288, 864]);
});

test('gives 12 minutes when the van has stood still for 5 minutes, 5 km away', () => {
  const fixes = simulateDrive([origin, [1000, 0], { dwellSeconds: 300 }]);
  expect(estimateAfter(fixes)[2]).toBe(12 * 60);
});

test.each([
  { kmh: 4, expected: 144 },
  { kmh: 6, expected: 600 },
])('gives $expected s for 1 km at an average of $kmh km/h', ({ kmh, expected }) => {
  const fixes = simulateDrive([origin, [1000, 0]], { metersPerSecond: kmh / 3.6 });
  expect(estimateAfter(fixes)[1]).toBe(expected);
});

test('gives 0 just past a stop that is not yet departed', () => {
  expect(estimateAfter(simulateDrive([origin, [2040, 0]]))[1]).toBe(0);
});

test('adds the distance from the depot to the first stop', () => {
  expect(estimateAfter([createFix([0, 2500], -600)])).toEqual([360, 648, 1224]);
});

test('counts from where the van stands if its first fixes are mid-route', () => {
  const fixes = [0, 100, 200, 300].map((seconds) => createFix([1000, 0], seconds));

  expect(estimateAfter(fixes).at(-1)).toBe(12 * 60);
});

test('counts via the first stop while the van drives against the route', () => {
  const fixes = simulateDrive([
    [1500, 0],
    [1000, 0],
  ]);

  expect(estimateAfter(fixes).at(-1)).toBe(1008);
});
