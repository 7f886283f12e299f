import { ApiError } from '@shuttle/domain/contract/errors';
import type { RunStatus } from '@shuttle/domain/contract/fields';
import type { Tracking, VanPosition } from '@shuttle/domain/contract/tracking';
import { sql, type Queryable } from '../database/database';
import { requireFound } from '../http/errors';

/** A van's newest position, with the seconds from it to each booked stop. */
export type VanState = { position: VanPosition | null; eta_seconds: Record<string, number | null> };

/** One user's permission to watch one run. A driver has no stops. */
export type TrackingGrant = VanState & {
  run_id: string;
  run_status: RunStatus;
  pickup_stop_id: string | null;
  dropoff_stop_id: string | null;
};

/** The one access rule for the socket and for polling. */
export async function authorizeTracking(
  db: Queryable,
  userId: string,
  runId: string,
): Promise<TrackingGrant> {
  const rows = await db.query<TrackingGrant & { is_enabled: boolean }>(sql`
    select
      run.id as run_id, run.status as run_status, pickup_stop_id, dropoff_stop_id, position,
      coalesce(eta_seconds, '{}') as eta_seconds,
      (select live_tracking_enabled from setting) as is_enabled
    from run
    left join booking
      on booking.run_id = run.id and booking.rider_id = ${userId} and app.holds_seat(booking.status)
    left join run_tracking on run_tracking.run_id = run.id and run.status = 'in_progress'
    where run.id = ${runId} and (run.driver_id = ${userId} or booking.id is not null)`);
  const grant = requireFound(rows, 'van among your trips');
  if (!grant.is_enabled)
    throw new ApiError(403, 'tracking_disabled', 'Live tracking is switched off.');
  return grant;
}

export function toTracking(grant: TrackingGrant, van: VanState): Tracking {
  const getEtaSeconds = (stopId: string | null) =>
    stopId === null ? null : (van.eta_seconds[stopId] ?? null);
  return {
    run_id: grant.run_id,
    run_status: grant.run_status,
    position: van.position,
    pickup_eta_seconds: getEtaSeconds(grant.pickup_stop_id),
    dropoff_eta_seconds: getEtaSeconds(grant.dropoff_stop_id),
  };
}
