import { expect, test } from 'vitest';
import { DEFAULT_RULES } from '../plan-rules';
import { buildRanking, summarizePlan } from './plan-report';

const proposal = {
  departMinutes: 455,
  weekdays: [1, 2, 3],
  stops: [{ kmFromStart: 0 }, { kmFromStart: 2.5 }, { kmFromStart: 10 }],
  riders: [
    {
      pickupIndex: 0,
      dropoffIndex: 2,
      weekdays: [1, 2, 3],
      pickupWalkMeters: 100,
      detourRatio: 1.12,
    },
    { pickupIndex: 1, dropoffIndex: 2, weekdays: [1, 2], pickupWalkMeters: 400, detourRatio: 1 },
  ],
};
const report = {
  proposals: [proposal],
  rules: DEFAULT_RULES,
  rateCentsPerKm: 25,
  journeyCount: 5,
  requestCount: 5,
  alreadyServedCount: 0,
};

test('computes the figures of a ranking row', () => {
  const { titles, rows } = buildRanking(report);
  expect(Object.fromEntries(titles.map((title, index) => [title, rows[0][index]]))).toEqual({
    Rank: '1',
    Departs: '07:35',
    Days: 'Mon-Wed',
    Stops: '3',
    Riders: '2',
    Km: '10.0',
    'Median walk': '250 m',
    'Worst detour': '+12%',
    'Weekly revenue': '11.26', // 3 × 2.50 + 2 × 1.88
  });
});

test('accounts for repeated and already served requests', () => {
  expect(summarizePlan({ ...report, requestCount: 6, alreadyServedCount: 3 })).toEqual([
    'Seated 2 of 5 requests on 1 route.',
    'Merged 1 repeated request.',
    'Set aside 3 requests that an existing departure already serves.',
  ]);
});

test('says what to try when no route was found', () => {
  expect(summarizePlan({ ...report, proposals: [] })[0]).toContain('Try a lower --min-riders');
});
