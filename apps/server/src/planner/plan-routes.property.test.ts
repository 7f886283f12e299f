import fc from 'fast-check';
import { expect, test } from 'vitest';
import { renderJson } from './output/render-json';
import { planRoutes } from './plan-routes';
import { DEFAULT_RULES } from './plan-rules';
import { createRequests, offsetLocation } from './testing/create-requests';
import { findRuleViolations } from './testing/find-rule-violations';

const rulesArbitrary = fc.oneof(
  fc.constant({ ...DEFAULT_RULES, minRiders: 1 }),
  fc.record({
    minRiders: fc.integer({ min: 1, max: 3 }),
    seats: fc.integer({ min: 3, max: 8 }),
    maxStops: fc.integer({ min: 2, max: 10 }),
    maxPickupWalkMeters: fc.integer({ min: 50, max: 1500 }),
    maxDropoffWalkMeters: fc.integer({ min: 50, max: 800 }),
    maxDetourRatio: fc.constantFrom(1, 1.05, 1.2, 2),
    arrivalWindowMinutes: fc.integer({ min: 4, max: 40 }),
    roadFactor: fc.constantFrom(1, 1.3, 1.8),
    speedKmh: fc.integer({ min: 10, max: 60 }),
    dwellMinutes: fc.constantFrom(0, 0.5, 1, 3),
  }),
);

const centerArbitrary = fc.record({
  lat: fc.integer({ min: -85, max: 85 }),
  lng: fc.oneof(fc.constant(180), fc.integer({ min: -180, max: 180 })),
});

const journeyArbitrary = fc.record({
  origin: fc.tuple(fc.integer({ min: -6000, max: 2000 }), fc.integer({ min: -1500, max: 1500 })),
  destination: fc.tuple(fc.integer({ min: -900, max: 900 }), fc.integer({ min: -600, max: 600 })),
  delayMinutes: fc.integer({ min: 0, max: 45 }),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
});

const requestsArbitrary = fc
  .tuple(
    centerArbitrary,
    fc.constantFrom(0, 480, 1394),
    fc.array(journeyArbitrary, { maxLength: 30, size: 'max' }),
  )
  .map(([center, firstArrivalMinutes, journeys]) =>
    createRequests(journeys.length, (index) => ({
      origin: offsetLocation(center, ...journeys[index].origin),
      destination: offsetLocation(center, ...journeys[index].destination),
      arriveByMinutes: firstArrivalMinutes + journeys[index].delayMinutes,
      weekdays: journeys[index].weekdays,
    })),
  );

const vanCountArbitrary = fc.integer({ min: 1, max: 5 });

test('every printed plan keeps the rules', () => {
  let seatedCount = 0;
  fc.assert(
    fc.property(
      requestsArbitrary,
      vanCountArbitrary,
      rulesArbitrary,
      (requests, vanCount, rules) => {
        const { proposals } = planRoutes(requests, vanCount, rules);
        seatedCount += proposals.flatMap((proposal) => proposal.riders).length;
        expect(findRuleViolations(renderJson(proposals), requests, vanCount, rules)).toEqual([]);
      },
    ),
    { numRuns: 40 },
  );
  // Empty plans would satisfy the property.
  expect(seatedCount).toBeGreaterThan(100);
});

test('the order of the requests does not change the plan', () => {
  fc.assert(
    fc.property(
      requestsArbitrary,
      vanCountArbitrary,
      rulesArbitrary,
      (requests, vanCount, rules) => {
        expect(planRoutes(requests.toReversed(), vanCount, rules)).toEqual(
          planRoutes(requests, vanCount, rules),
        );
      },
    ),
    { numRuns: 5 },
  );
});
