import { getDistanceMeters } from '@shuttle/domain/geo';
import { expect, test } from 'vitest';
import { planRoutes } from './plan-routes';
import { DEFAULT_RULES } from './plan-rules';
import { createRequests, HOME, OFFICE, offsetLocation } from './testing/create-requests';

function getProposals(requests, vanCount, rules = {}) {
  return planRoutes(requests, vanCount, { ...DEFAULT_RULES, ...rules }).proposals;
}

function getRiderCounts(requests, vanCount, rules = {}) {
  return getProposals(requests, vanCount, rules).map((proposal) => proposal.riders.length);
}

function createCorridorRequests() {
  return createRequests(12, (index) => ({ origin: offsetLocation(HOME, (index % 4) * 2000, 0) }));
}

test('collects the neighbourhoods along a corridor with one van', () => {
  expect(getRiderCounts(createCorridorRequests(), 1)).toEqual([12]);
});

test('gives each stop its road distance and its minutes from departure', () => {
  const [{ stops }] = getProposals(createRequests(6), 1);
  const roadKm = (getDistanceMeters(stops[0], stops[1]) * 1.3) / 1000;

  expect(stops).toMatchObject([
    { kmFromStart: 0, offsetMin: 0 },
    { kmFromStart: expect.closeTo(roadKm, 2), offsetMin: Math.round((roadKm / 25) * 60) },
  ]);
});

test('puts a stop between homes that are too far apart to share a stop at either', () => {
  const requests = createRequests(6, (index) => ({
    origin: offsetLocation(HOME, 0, (index % 2) * 1550),
  }));
  expect(getRiderCounts(requests, 1, { maxStops: 2 })).toEqual([6]);
});

test('proposes no route below the minimum number of riders', () => {
  const requests = createRequests(6, (index) => ({ arriveByMinutes: index < 5 ? 510 : 1200 }));
  expect(getRiderCounts(requests, 2)).toEqual([]);
});

test('moves riders off a full van so that a second van reaches the minimum', () => {
  expect(getRiderCounts(createRequests(23), 2)).toEqual([17, 6]);
});

test('leaves spare vans unused', () => {
  expect(getRiderCounts(createRequests(18), 3)).toEqual([18]);
});

test('runs a route on every weekday that its riders need', () => {
  const requests = createRequests(6, (index) => ({ weekdays: index < 3 ? [1, 3] : [3, 5] }));
  expect(getProposals(requests, 1)[0].weekdays).toEqual([1, 3, 5]);
});

test('keeps riders with no weekday in common on separate routes', () => {
  const requests = createRequests(13, (index) => ({ weekdays: index < 7 ? [1, 2] : [6] }));
  expect(getProposals(requests, 2).map((proposal) => proposal.weekdays)).toEqual([[1, 2], [6]]);
});

test('gives a repeated request one seat that lists every id', () => {
  const requests = createRequests(2, () => ({ riderId: 'ana' }));
  const [{ riders }] = getProposals(requests, 1, { minRiders: 1 });
  expect(riders).toMatchObject([{ requestIds: ['request-0', 'request-1'] }]);
});

test("keeps a single rider's stops about 100 m from both addresses", () => {
  const [{ stops }] = getProposals(createRequests(1), 1, { minRiders: 1 });
  expect(getDistanceMeters(HOME, stops[0])).toBeCloseTo(100, -1);
  expect(getDistanceMeters(OFFICE, stops[1])).toBeCloseTo(100, -1);
});

test('seats nobody who already lives at their destination', () => {
  expect(
    getRiderCounts(
      createRequests(6, () => ({ origin: OFFICE })),
      1,
    ),
  ).toEqual([]);
});

test('plans two distant cities in one run', () => {
  const origin = { lat: -36.85, lng: 174.76 };
  const destination = offsetLocation(origin, 0, 6000);
  const requests = createRequests(15, (index) => (index < 7 ? { origin, destination } : {}));
  expect(getRiderCounts(requests, 2)).toEqual([8, 7]);
});

test('fills every van when thousands make the same journey', () => {
  expect(getRiderCounts(createRequests(3000), 2)).toEqual([20, 20]);
});
