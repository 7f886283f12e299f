import { expect, test } from 'vitest';
import { buildForecast } from './forecast';
import { getBenchmarkAccuracy, getMeanErrorSeconds, scoreRun, sumScores } from './score-eta';
import { createEastboundLine, createFix } from './test-fixtures';

/** The formula's score for a run whose only sample has the given estimate and outcome. */
function scoreSample(etaSeconds, actualSeconds) {
  const stopMeters = 1000 + etaSeconds * 10;
  const run = { line: createEastboundLine([0, stopMeters]), scheduledDepartureMs: null };
  const localDeparture = { minuteOfDay: 480, weekday: 1 };
  const forecast = buildForecast({ ...run, offsetsMin: [0, 10], localDeparture, history: [] });
  const fixes = [
    createFix([0, 0], 0),
    createFix([1000, 0], 100),
    createFix([stopMeters - 29.9999, 0], 100 + actualSeconds),
  ];
  return scoreRun({ ...run, fixes, forecast }).formula;
}

test.each([
  { eta: 100, actual: 70, accuracy: 1 },
  { eta: 100, actual: 69, accuracy: 0 },
  { eta: 60, actual: 150, accuracy: 1 },
  { eta: 60, actual: 151, accuracy: 0 },
  { eta: 60, actual: 180, accuracy: 1 },
  { eta: 300, actual: 510, accuracy: 1 },
  { eta: 300, actual: 511, accuracy: 0 },
  { eta: 690, actual: 600, accuracy: 1 },
  { eta: 691, actual: 600, accuracy: 0 },
])('an ETA of $eta s for an arrival in $actual s scores $accuracy', ({ eta, actual, accuracy }) => {
  expect(getBenchmarkAccuracy(scoreSample(eta, actual))).toBe(accuracy);
});

test('the mean error counts early and late arrivals alike', () => {
  expect(getMeanErrorSeconds(sumScores([scoreSample(100, 80), scoreSample(100, 140)]))).toBe(30);
});

test('buckets have equal weight, whatever their sample counts', () => {
  const accurate = scoreSample(100, 100);
  const total = sumScores([accurate, accurate, accurate, scoreSample(100, 500)]);
  expect(getBenchmarkAccuracy(total)).toBe(0.5);
});

test('a score without samples has no figures', () => {
  expect(getMeanErrorSeconds(sumScores([]))).toBeNull();
  expect(getBenchmarkAccuracy(sumScores([]))).toBeNull();
});
