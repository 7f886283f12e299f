import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getDistanceMeters } from '../geo';
import { getPointAtMeters } from './route-line';
import { createLine, createPoint } from './test-fixtures';

const getStopMeters = (stops, shape?) => createLine(stops, shape).stopMeters.map(Math.round);

const origin = [0, 0];
const east = [1000, 0];
const northEast = [1000, 1000];
const north = [0, 1000];

describe('buildRouteLine', () => {
  test('joins stops by straight lines without a shape', () => {
    expect(getStopMeters([origin, northEast, north])).toEqual([0, 1414, 2414]);
  });

  test('measures along the shape', () => {
    expect(getStopMeters([origin, northEast], [origin, east, northEast])).toEqual([0, 2000]);
  });

  test('puts the last stop of a loop at its end', () => {
    const shape = [origin, east, northEast, north, origin];
    expect(getStopMeters([origin, northEast, origin], shape)).toEqual([0, 2000, 4000]);
  });

  test('uses stop order to choose the pass of a road used twice', () => {
    const stops = [origin, [800, 0], [300, 0], origin];
    expect(getStopMeters(stops, [origin, east, origin])).toEqual([0, 800, 1700, 2000]);
  });

  test('drops shape beyond the end stops', () => {
    expect(getStopMeters([[200, 10], east], [origin, east, northEast])).toEqual([0, 800]);
  });

  test('replaces only the legs next to a stop that is off the shape', () => {
    const line = createLine([origin, [500, -1200], east, north], [origin, east, northEast, north]);
    expect(line.isStraightLeg).toEqual([true, true, false]);
    expect(line.stopMeters.map(Math.round)).toEqual([0, 1300, 2600, 4600]);
  });

  test('keeps every stop in order and near the line, for any shape', () => {
    const coordinates = fc.tuple(fc.nat(2000), fc.nat(2000));
    fc.assert(
      fc.property(
        fc.array(coordinates, { minLength: 2 }),
        fc.array(coordinates),
        (stops, shape) => {
          const line = createLine(stops, shape);
          expect(line.stopMeters).toEqual(line.stopMeters.toSorted((a, b) => a - b));
          for (const [index, stop] of stops.entries()) {
            const point = getPointAtMeters(line, line.stopMeters[index]);
            expect(getDistanceMeters(point, createPoint(stop))).toBeLessThan(151);
          }
        },
      ),
    );
  });
});

describe('getPointAtMeters', () => {
  test.each([
    { meters: -50, expected: origin },
    { meters: 1250, expected: [1000, 250] },
    { meters: 9000, expected: northEast },
  ])('finds the point at $meters m', ({ meters, expected }) => {
    const point = getPointAtMeters(createLine([origin, east, northEast]), meters);
    expect(getDistanceMeters(point, createPoint(expected))).toBeLessThan(0.1);
  });
});
