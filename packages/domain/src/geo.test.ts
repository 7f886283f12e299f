import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDistanceMeters, getMetersPerDegreeLng } from './geo';

function createDegreesArbitrary(limit) {
  return fc
    .integer({ min: -limit * 1e6, max: limit * 1e6 })
    .map((microdegrees) => microdegrees / 1e6);
}

const point = fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) });

test.for([
  ['a degree of latitude', { lat: 10, lng: 20 }, { lat: 11, lng: 20 }, 111_195],
  ['a degree of longitude at 60° north', { lat: 60, lng: 0 }, { lat: 60, lng: 1 }, 55_597],
  ['a degree across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
  ['the way to the antipode', { lat: 30, lng: 10 }, { lat: -30, lng: -170 }, 20_015_087],
])('measures %s', ([, from, to, expectedMeters]) => {
  expect(Math.round(getDistanceMeters(from, to))).toBe(expectedMeters);
});

test('measures the same distance in both directions', () => {
  fc.assert(
    fc.property(point, point, (from, to) => {
      expect(getDistanceMeters(from, to)).toBeCloseTo(getDistanceMeters(to, from));
    }),
  );
});

test('satisfies the triangle inequality', () => {
  const toleranceMeters = 1;
  fc.assert(
    fc.property(point, point, point, (from, via, to) => {
      const detourMeters = getDistanceMeters(from, via) + getDistanceMeters(via, to);

      expect(getDistanceMeters(from, to)).toBeLessThanOrEqual(detourMeters + toleranceMeters);
    }),
  );
});

test('scales longitude as the haversine formula does over short distances', () => {
  fc.assert(
    fc.property(point, ({ lat, lng }) => {
      const meters = getDistanceMeters({ lat, lng }, { lat, lng: lng + 0.01 });

      expect(getMetersPerDegreeLng(lat) * 0.01).toBeCloseTo(meters);
    }),
  );
});
