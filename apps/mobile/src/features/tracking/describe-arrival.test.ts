import { describeArrival } from './describe-arrival';

const FIX_MS = Date.parse('2027-03-01T11:00:00Z');
const tracking = {
  run_status: 'in_progress',
  position: { recorded_at: new Date(FIX_MS).toISOString(), recorded_time: '08:00' },
  pickup_eta_seconds: 720,
  dropoff_eta_seconds: 1800,
};

test.each([
  [0, 12],
  [120, 10],
  [121, 'Location unavailable — last seen 08:00'],
])('describes a fix that is %i seconds old as %s', (ageSeconds, expected) => {
  expect(describeArrival(tracking, false, FIX_MS + ageSeconds * 1000)).toBe(expected);
});

test('never counts below zero', () => {
  expect(describeArrival({ ...tracking, pickup_eta_seconds: 5 }, false, FIX_MS + 110_000)).toBe(0);
});

test('counts to the drop-off once the rider is aboard', () => {
  expect(describeArrival({ ...tracking, pickup_eta_seconds: null }, true, FIX_MS)).toBe(30);
});
