import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { replayRun } from './replay-run';
import {
  createEastboundLine,
  createFix,
  createLine,
  createPoint,
  DEPARTURE_MS,
  getFinalProgress,
  simulateDrive,
} from './test-fixtures';
import { advanceProgress } from './van-progress';

const origin = [0, 0];
const road = createEastboundLine([0, 1000, 3000, 5000]);
const loopPath = [origin, [1500, 0], [1500, 1000], [0, 1000], origin];
const loop = createLine([origin, [1000, 0], [500, 1000], origin], loopPath);
const outAndBackPath = [origin, [2000, 0], [2000, 10], [0, 10]];
const outAndBack = createLine([origin, [1500, 0], [500, 10], [0, 10]], outAndBackPath);

describe('fix order', () => {
  const progress = getFinalProgress(road, simulateDrive([origin, [3000, 0]]));

  test('stays at the 08:05 fix when the 08:03 fix arrives after it', () => {
    const next = advanceProgress(road, progress, createFix([1800, 0], 180));
    expect(next.lastFix.recordedAtMs).toBe(DEPARTURE_MS + 300_000);
    expect(next.meters).toBeCloseTo(3000);
  });

  test('ignores a repeated fix', () => {
    expect(advanceProgress(road, progress, progress.lastFix)).toBe(progress);
  });
});

describe('noise and jumps', () => {
  const toSecondStop = simulateDrive([origin, [1000, 0]]);

  test('ignores a fix that implies an impossible speed', () => {
    const progress = getFinalProgress(road, toSecondStop);
    expect(advanceProgress(road, progress, createFix([4000, 0], 110))).toBe(progress);
  });

  test('reverts one outlier past a stop', () => {
    const fixes = [...toSecondStop, createFix([1300, 0], 110), createFix([1000, 0], 120)];
    const progress = getFinalProgress(road, fixes);
    expect(progress.departedStopCount).toBe(1);
    expect(progress.meters).toBeCloseTo(1000);
  });

  test('does not depart a stop while the van dwells there with noise', () => {
    const noise = fc.integer({ min: -50, max: 50 });
    fc.assert(
      fc.property(fc.array(fc.tuple(noise, noise), { minLength: 30 }), (errors) => {
        const dwell = errors.map(([east, north], index) =>
          createFix([1000 + east, north], 110 + index * 10),
        );
        expect(getFinalProgress(road, [...toSecondStop, ...dwell]).departedStopCount).toBe(1);
      }),
    );
  });

  test('recovers from a first fix that is far away', () => {
    const fixes = [
      createFix([0, 20_000], -70),
      ...simulateDrive([origin, { dwellSeconds: 60 }, [1500, 0]], {
        startMs: DEPARTURE_MS - 60_000,
      }),
    ];
    expect(getFinalProgress(road, fixes).meters).toBeCloseTo(1500);
  });
});

describe('arrivals and departures', () => {
  test('interpolates the arrival 30 m short of each stop', () => {
    const fixes = simulateDrive([origin, [3600, 0]], { intervalSeconds: 120 });
    expect(getFinalProgress(road, fixes).stopArrivalsMs).toEqual([
      DEPARTURE_MS,
      DEPARTURE_MS + 97_000,
      DEPARTURE_MS + 297_000,
      null,
    ]);
  });

  test('departs the stops passed in a tunnel at the first fix after it', () => {
    const fixes = [...simulateDrive([origin, [500, 0]]), createFix([3500, 0], 350)];
    expect(getFinalProgress(road, fixes).departedStopCount).toBe(3);
  });

  test('records no arrival within a gap of half an hour', () => {
    const fixes = [createFix(origin, 0), createFix([3500, 0], 1800)];
    expect(getFinalProgress(road, fixes).stopArrivalsMs).toEqual([DEPARTURE_MS, null, null, null]);
  });

  test('does not depart a pickup that the route passes long before it serves it', () => {
    const fixes = simulateDrive([origin, [500, 10], [1200, 10]]);
    expect(getFinalProgress(outAndBack, fixes).departedStopCount).toBe(1);
  });

  test('follows a road that bends away from a straight leg', () => {
    const line = createLine([origin, [3000, 0]]);
    const progress = getFinalProgress(line, simulateDrive([origin, [1500, 700]]));
    expect(progress.isOffRoute).toBe(false);
    expect(progress.meters).toBeCloseTo(1500);
  });

  test('does not depart a stop that the road overshoots before it turns in', () => {
    const line = createLine([origin, [2000, 0], [4000, 0]]);
    const fixes = simulateDrive([origin, [2300, 500], [2000, 0]]);
    expect(getFinalProgress(line, fixes).departedStopCount).toBe(1);
  });

  test.each([
    { name: 'a loop', line: loop, path: loopPath },
    { name: 'a road used twice', line: outAndBack, path: outAndBackPath },
  ])('departs every stop of $name, and none early, at any fix rate', ({ line, path }) => {
    const noise = fc.integer({ min: -20, max: 20 });
    const errorLists = fc.array(fc.tuple(noise, noise).map(createPoint), { minLength: 20 });
    fc.assert(
      fc.property(fc.constantFrom(1, 10, 30, 60), errorLists, (intervalSeconds, errors) => {
        const exact = simulateDrive([...path, { dwellSeconds: 60 }], { intervalSeconds });
        const fixes = exact.map((fix, index) => {
          const error = errors[index % errors.length];
          return { ...fix, lat: fix.lat + error.lat, lng: fix.lng + error.lng };
        });
        const steps = replayRun({ line, fixes, scheduledDepartureMs: DEPARTURE_MS });
        for (const [index, stopMeters] of line.stopMeters.entries()) {
          const departure = steps.find(({ progress }) => progress.departedStopCount > index);
          const drivenMeters = (departure.fix.recordedAtMs - DEPARTURE_MS) / 100;
          expect(drivenMeters).toBeGreaterThanOrEqual(Math.floor(stopMeters) - 50);
          expect(drivenMeters).toBeLessThan(stopMeters + 200 + 20 * intervalSeconds);
        }
      }),
    );
  });
});

describe('state', () => {
  test('stays under 2 kB of JSON after an hour of fixes every second', () => {
    const fixes = simulateDrive([origin, [3600, 0]], { metersPerSecond: 1, intervalSeconds: 1 });
    expect(JSON.stringify(getFinalProgress(road, fixes)).length).toBeLessThan(2000);
  });

  test('survives JSON and never reverts a departure, for any fixes', () => {
    const anyFix = fc.tuple(fc.tuple(fc.nat(2000), fc.nat(150)), fc.nat(1200));
    fc.assert(
      fc.property(fc.array(anyFix, { minLength: 20 }), (inputs) => {
        let progress = advanceProgress(outAndBack, null, createFix(origin, 0));
        for (const [coordinates, seconds] of inputs) {
          const next = advanceProgress(outAndBack, progress, createFix(coordinates, seconds));
          expect(next.departedStopCount).toBeGreaterThanOrEqual(progress.departedStopCount);
          progress = JSON.parse(JSON.stringify(next));
          expect(progress).toEqual(next);
        }
      }),
    );
  });
});
