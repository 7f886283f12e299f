import { describe, expect, test } from 'vitest';
import { replayRun } from './replay-run';
import {
  createEastboundLine,
  createLine,
  DEPARTURE_MS,
  getFinalProgress,
  MINUTE_MS,
  simulateDrive,
} from './test-fixtures';

const origin = [0, 0];
const midRoute = [2000, 0];
const road = createEastboundLine([0, 1000, 3000, 5000]);
const loop = createLine(
  [origin, [2000, 0], [1000, 600], origin],
  [origin, [3000, 0], [3000, 600], [0, 600], origin],
);

describe('on the way to the first stop', () => {
  const startMs = DEPARTURE_MS - 20 * MINUTE_MS;

  describe.each([1, 10, 120])('with a fix every %i s', (intervalSeconds) => {
    test.each([
      { name: 'along the end of the route', path: [[3000, 600], [0, 600], origin] },
      { name: 'against the route', path: [[2500, 0], origin] },
      { name: 'across the route', path: [[1000, 900], [1000, -400], [0, -400], origin] },
      { name: 'away from it and back', path: [origin, [0, 600], [900, 600], [0, 600], origin] },
    ])('driving $name departs no stop', ({ path }) => {
      const progress = getFinalProgress(loop, simulateDrive(path, { startMs, intervalSeconds }));
      expect(progress).toMatchObject({ departedStopCount: 0, isOffRoute: false });
    });
  });

  test('a depot beside a long straight leg is not the first stop', () => {
    const depot = [0, 900];
    const fixes = simulateDrive([depot, [600, 900]], { startMs });
    const progress = getFinalProgress(createLine([origin, [5000, 0]]), fixes);
    expect(progress).toMatchObject({ departedStopCount: 0, stopArrivalsMs: [null, null] });
  });
});

describe('a late Start', () => {
  const startMs = DEPARTURE_MS + 5 * MINUTE_MS;

  test('joins mid-route, with no arrival times for the stops behind', () => {
    const progress = getFinalProgress(road, simulateDrive([midRoute, [2300, 0]], { startMs }));
    expect(progress.departedStopCount).toBe(2);
    expect(progress.stopArrivalsMs).toEqual([null, null, null, null]);
  });

  test('joins the pass of a road used twice that matches the direction', () => {
    const path = [origin, [2500, 0], origin];
    const fixes = simulateDrive([midRoute, [300, 0]], { startMs });
    expect(getFinalProgress(createLine(path, path), fixes).meters).toBeCloseTo(4700);
  });

  test('departs no stop on the way to the first one along the end of a loop', () => {
    const path = [[800, 600], [0, 600], origin];
    const fixes = simulateDrive(path, { startMs: DEPARTURE_MS + 10 * MINUTE_MS });
    expect(getFinalProgress(loop, fixes).departedStopCount).toBe(0);
  });

  test('needs 1.5 km on the route when there is no scheduled departure', () => {
    const fixes = simulateDrive([midRoute, [4000, 0]], { intervalSeconds: 20 });
    const steps = replayRun({ line: road, fixes, scheduledDepartureMs: null });
    expect(steps.find(({ progress }) => !progress.isOffRoute).progress.meters).toBeCloseTo(3600);
  });
});

describe('a detour', () => {
  const aroundSecondStop = [origin, [500, 0], [500, 400], [2000, 400]];

  test('departs no stop while it lasts', () => {
    const progress = getFinalProgress(road, simulateDrive(aroundSecondStop));
    expect(progress).toMatchObject({ isOffRoute: true, departedStopCount: 1 });
  });

  test('still advances the approximate position', () => {
    expect(getFinalProgress(road, simulateDrive(aroundSecondStop)).meters).toBeCloseTo(2000);
  });

  test('departs the bypassed stop once the van has rejoined', () => {
    const fixes = simulateDrive([...aroundSecondStop, midRoute, [2400, 0]]);
    expect(getFinalProgress(road, fixes)).toMatchObject({
      isOffRoute: false,
      departedStopCount: 2,
    });
  });

  test('does not join a later part of the route by crossing it', () => {
    const path = [origin, [500, 0], [500, 900], [1500, 900], [1500, 0], [1900, 0]];
    const progress = getFinalProgress(loop, simulateDrive(path));
    expect(progress.meters).toBeCloseTo(1900);
    expect(progress.departedStopCount).toBe(1);
  });
});
