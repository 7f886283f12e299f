import { expect, test } from 'vitest';
import { mergeRepeatedRequests } from './merge-repeated-requests';
import { createRequests, HOME, OFFICE, offsetLocation } from './testing/create-requests';

const [original] = createRequests(1, () => ({ id: '9', weekdays: [3] }));

test('merges a near-identical request into the lowest id, with the weekdays of both', () => {
  const repeat = {
    ...original,
    id: '10',
    origin: offsetLocation(HOME, 80, 0),
    arriveByMinutes: 515,
    weekdays: [1],
  };
  expect(mergeRepeatedRequests([repeat, original])).toEqual([
    { ...original, weekdays: [1, 3], repeatIds: ['10'] },
  ]);
});

test.each([
  ['rider', { riderId: 'other' }],
  ['origin', { origin: offsetLocation(HOME, 400, 0) }],
  ['destination', { destination: offsetLocation(OFFICE, 400, 0) }],
  ['time', { arriveByMinutes: 540 }],
])('keeps a request with a different %s', (_, difference) => {
  expect(mergeRepeatedRequests([original, { ...original, id: '10', ...difference }])).toHaveLength(
    2,
  );
});
