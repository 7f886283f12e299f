/** The size of a run. The audit fails if fewer riders, bookings or faults took part. */
export type Profile = {
  dayCount: number;
  routeCount: number;
  riderCount: number;
  minBookingCount: number;
  riderActionsPerStep: number;
  operatorActionsPerStep: number;
  faultsPerKind: number;
  concurrency: number;
};

export const FULL_PROFILE: Profile = {
  dayCount: 5,
  routeCount: 52,
  riderCount: 2000,
  minBookingCount: 20_000,
  riderActionsPerStep: 100,
  operatorActionsPerStep: 8,
  faultsPerKind: 14,
  concurrency: 32,
};

export const SHORT_PROFILE: Profile = {
  dayCount: 2,
  routeCount: 3,
  riderCount: 120,
  minBookingCount: 400,
  riderActionsPerStep: 16,
  operatorActionsPerStep: 2,
  faultsPerKind: 2,
  concurrency: 16,
};
