import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { estimateEtaSeconds } from './eta';
import { buildForecast } from './forecast';
import { summarizeRun } from './run-summary';
import {
  createEastboundLine,
  createFix,
  DEPARTURE_MS,
  getFinalProgress,
  MINUTE_MS,
  simulateDrive,
} from './test-fixtures';

// The timetable implies 5 m/s.
const line = createEastboundLine([0, 3000, 6000, 12_000]);
const origin = [0, 0];
const end = [12_000, 0];
const mondayMorning = { minuteOfDay: 8 * 60, weekday: 1 };
const route = {
  line,
  offsetsMin: [0, 10, 20, 40],
  scheduledDepartureMs: DEPARTURE_MS,
  localDeparture: mondayMorning,
};

const createSummary = (path, metersPerSecond, overrides = {}) =>
  summarizeRun({ ...route, fixes: simulateDrive(path, { metersPerSecond }), ...overrides });
const repeatSummary = (summary, length = 10) => Array.from({ length }, () => summary);
const createForecast = (history, overrides = {}) =>
  buildForecast({ ...route, history, ...overrides });
const getTravelMinutes = (history, overrides?) =>
  createForecast(history, overrides).stops.at(-1).travelSeconds / 60;

function estimateMinutes(forecast, path, { delayMinutes = 0, metersPerSecond = 5 } = {}) {
  const startMs = DEPARTURE_MS + delayMinutes * MINUTE_MS;
  const progress = getFinalProgress(line, simulateDrive(path, { startMs, metersPerSecond }));
  return estimateEtaSeconds(line, progress, forecast).map((seconds) =>
    seconds === null ? null : Math.round(seconds / 60),
  );
}

const twentyMinuteRun = createSummary([origin, end], 10);

describe('forecast', () => {
  test('is the timetable without history', () => {
    expect(estimateMinutes(createForecast([]), [origin])).toEqual([0, 10, 20, 40]);
  });

  test('moves from the timetable to the observed time as runs accumulate', () => {
    expect(getTravelMinutes([twentyMinuteRun])).toBeCloseTo(25, 0);
    expect(getTravelMinutes(repeatSummary(twentyMinuteRun, 100))).toBeCloseTo(20, 0);
  });

  test.each([
    { name: 'time of day', localDeparture: { minuteOfDay: 17 * 60, weekday: 1 } },
    { name: 'type of day', localDeparture: { minuteOfDay: 8 * 60, weekday: 7 } },
  ])('prefers runs of the same $name', ({ localDeparture }) => {
    const fiftyMinuteRun = createSummary([origin, end], 4, { localDeparture });
    const history = repeatSummary([twentyMinuteRun, fiftyMinuteRun]).flat();
    expect(getTravelMinutes(history)).toBeLessThan(27);
    expect(getTravelMinutes(history, { localDeparture })).toBeGreaterThan(43);
  });

  test('moves by under a minute after one breakdown of an hour', () => {
    const history = repeatSummary(twentyMinuteRun);
    const breakdown = createSummary([origin, [8020, 0], { dwellSeconds: 3600 }, end], 10);
    expect(getTravelMinutes([breakdown, ...history]) - getTravelMinutes(history)).toBeLessThan(1);
  });

  test('ignores summaries from before a stop was moved', () => {
    const moved = { line: createEastboundLine([0, 3500, 6000, 12_000]) };
    expect(createForecast([twentyMinuteRun], moved)).toEqual(createForecast([], moved));
  });

  test('learns only the observed part of a run that ended early', () => {
    const firstHalf = createSummary([origin, [6000, 0]], 10);
    expect(getTravelMinutes(repeatSummary(firstHalf, 100))).toBeCloseTo(30, 0);
  });

  test('has no summary for a van that never left the depot', () => {
    expect(createSummary([[0, 5000], { dwellSeconds: 600 }], 10)).toBeNull();
  });
});

describe('an early van', () => {
  const waitingRun = createSummary(
    [origin, [3000, 0], { dwellSeconds: 300 }, [6000, 0], { dwellSeconds: 300 }, end],
    10,
  );
  const toFirstPickup = [origin, [2400, 0]];

  test('waits at the first stop after a Start 60 minutes early', () => {
    const minutes = estimateMinutes(createForecast([]), [origin], { delayMinutes: -60 });
    expect(minutes).toEqual([0, 70, 80, 100]);
  });

  test('waits where earlier runs waited', () => {
    const forecast = createForecast(repeatSummary(waitingRun, 100));
    // At 08:04 it is 1 minute from a stop that it will leave at 08:10, for a leg of 5 minutes.
    const minutes = estimateMinutes(forecast, toFirstPickup, { metersPerSecond: 10 });
    expect(minutes).toEqual([null, 1, 11, 26]);
  });

  test('does not wait where earlier runs left early', () => {
    const forecast = createForecast(repeatSummary(twentyMinuteRun, 100));
    const minutes = estimateMinutes(forecast, toFirstPickup, { metersPerSecond: 10 });
    expect(minutes).toEqual([null, 1, 6, 16]);
  });

  test('does not pass its waits on to the travel time of later runs', () => {
    expect(getTravelMinutes(repeatSummary(waitingRun, 100))).toBeCloseTo(20, 0);
  });
});

describe('estimate', () => {
  const unscheduled = createForecast([], { scheduledDepartureMs: null });

  test('grows by a quarter after a 10-minute leg took 20', () => {
    expect(estimateMinutes(unscheduled, [origin, [6000, 0]], { metersPerSecond: 2.5 })[3]).toBe(25);
  });

  test('expects a late van to recover part of its delay', () => {
    expect(estimateMinutes(createForecast([]), [origin], { delayMinutes: 9 })[3]).toBe(37);
  });

  test('is 20 s short of a travel time of 5 minutes', () => {
    const progress = getFinalProgress(line, simulateDrive([origin, [1470, 0]]));
    expect(estimateEtaSeconds(line, progress, unscheduled)[1]).toBe(280);
  });

  test('falls back to the formula when a stop is added during the run', () => {
    const changed = createEastboundLine([0, 3000, 6000, 9000, 12_000]);
    const progress = getFinalProgress(line, simulateDrive([origin, [1000, 0]]));
    expect(estimateEtaSeconds(changed, progress, unscheduled)).toEqual([null, 200, 500, 800, 1100]);
  });

  test('is never negative and never decreases along the route', () => {
    const forecasts = fc.constantFrom(createForecast([]), createForecast([twentyMinuteRun]));
    const startSeconds = fc.integer({ min: -3600, max: 3600 });
    fc.assert(
      fc.property(forecasts, startSeconds, fc.nat(11_000), (forecast, seconds, meters) => {
        const fixes = [createFix(origin, seconds), createFix([meters, 0], seconds + 600)];
        const estimates = estimateEtaSeconds(line, getFinalProgress(line, fixes), forecast);
        const ahead = estimates.filter((estimate) => estimate !== null);
        expect(ahead[0]).toBeGreaterThanOrEqual(0);
        expect(ahead).toEqual(ahead.toSorted((a, b) => a - b));
      }),
    );
  });
});
