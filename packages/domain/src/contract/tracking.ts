import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { coordinates, id, idParams, instant, localTime, runStatus } from './fields';

export const FIX_INTERVAL_MS = 10_000;
export const MAX_FIX_AGE_MS = 2 * 60_000;
export const MAX_FIXES_PER_REQUEST = 360;

const fix = coordinates.extend({
  heading: z.number().min(0).max(360).nullable().default(null),
  recorded_at: instant,
});
export type ReportedFix = z.infer<typeof fix>;

export const sendPositions = defineEndpoint({
  method: 'POST',
  path: '/runs/:id/positions',
  access: 'driver',
  summary: 'Upload position fixes of a run in progress',
  params: idParams,
  body: z.object({
    sent_at: instant.optional().describe("The device's clock, so that a wrong one is corrected."),
    fixes: z.array(fix).min(1).max(MAX_FIXES_PER_REQUEST),
  }),
});

const vanPosition = fix.extend({
  recorded_time: localTime,
  route_meters: z.number().nullable().describe('Distance along the route; null while off it.'),
});
export type VanPosition = z.infer<typeof vanPosition>;

const etaSeconds = z
  .int()
  .nullable()
  .describe('Counted from `position.recorded_at`. Null with no position, or once departed.');

export const tracking = z.object({
  run_id: id,
  run_status: runStatus,
  position: vanPosition.nullable(),
  pickup_eta_seconds: etaSeconds,
  dropoff_eta_seconds: etaSeconds,
});
export type Tracking = z.infer<typeof tracking>;

export const getTracking = defineEndpoint({
  method: 'GET',
  path: '/runs/:id/tracking',
  access: 'user',
  summary: "Poll a van's position and ETA, as its driver or a rider who holds a seat",
  params: idParams,
  response: tracking,
});
