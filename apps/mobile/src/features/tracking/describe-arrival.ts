import { MAX_FIX_AGE_MS, type Tracking } from '@shuttle/domain/contract/tracking';

/** Whole minutes until the van reaches the rider's next stop, or the reason why there are none. */
export function describeArrival(
  tracking: Tracking,
  isAboard: boolean,
  nowMs: number,
): number | string {
  if (tracking.run_status === 'scheduled') return 'Your van has not set off yet';
  if (tracking.run_status !== 'in_progress') return 'This run has ended';
  if (!tracking.position) return "Waiting for the van's location";

  const ageMs = Math.max(0, nowMs - Date.parse(tracking.position.recorded_at));
  if (ageMs > MAX_FIX_AGE_MS)
    return `Location unavailable — last seen ${tracking.position.recorded_time}`;

  const etaSeconds = isAboard ? tracking.dropoff_eta_seconds : tracking.pickup_eta_seconds;
  if (etaSeconds === null) return isAboard ? 'Arrived' : 'Departed';
  return Math.max(0, Math.round((etaSeconds - ageMs / 1000) / 60));
}
