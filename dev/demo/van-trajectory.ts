import { createHash } from 'node:crypto';
import type { Manifest } from '@shuttle/domain/contract/runs';
import type { ReportedFix } from '@shuttle/domain/contract/tracking';
import { getMetersPerDegreeLng, METERS_PER_DEGREE, type LatLng } from '@shuttle/domain/geo';
import { interpolateSeries } from '@shuttle/domain/tracking/interpolate';
import { buildRouteLine, getPointAtMeters } from '@shuttle/domain/tracking/route-line';
import { createRandom } from '@shuttle/server/planner/search/random';

const DWELL_MS = 20_000;
const MAX_LEG_DELAY_MS = 150_000;

function getHeading(from: LatLng, to: LatLng): number | null {
  const eastMeters = (to.lng - from.lng) * getMetersPerDegreeLng(from.lat);
  const northMeters = (to.lat - from.lat) * METERS_PER_DEGREE;
  if (eastMeters === 0 && northMeters === 0) return null;
  return Math.round((Math.atan2(eastMeters, northMeters) * 180) / Math.PI + 360) % 360;
}

/** Where a run's van is at any time. It is deterministic, so a restarted simulation resumes it. */
export function buildTrajectory({ stops, shape, departs_at }: Manifest, startMs: number) {
  const line = buildRouteLine(stops, shape);
  const random = createRandom(createHash('sha256').update(departs_at).digest().readInt32BE());
  // Cubed, so that most runs are nearly on time and a few are minutes late.
  const congestion = random() ** 3;

  const arrivalMsByStopId = new Map<string, number>();
  const timesMs: number[] = [];
  let delayMs = 0;
  for (const [index, stop] of stops.entries()) {
    const departureMs = index === 0 ? startMs : Date.parse(stop.scheduled_at) + delayMs;
    arrivalMsByStopId.set(stop.id, departureMs - DWELL_MS);
    timesMs.push(departureMs - DWELL_MS, departureMs);
    delayMs += Math.round(congestion * random() * MAX_LEG_DELAY_MS);
  }
  const distancesMeters = line.stopMeters.flatMap((meters) => [meters, meters]);

  function getFix(timeMs: number): ReportedFix {
    const meters = interpolateSeries(timesMs, distancesMeters, timeMs);
    const point = getPointAtMeters(line, meters);
    return {
      ...point,
      heading: getHeading(point, getPointAtMeters(line, meters + 1)),
      recorded_at: new Date(timeMs).toISOString(),
    };
  }

  return { arrivalMsByStopId, endMs: Math.max(startMs, ...timesMs), getFix };
}
export type Trajectory = ReturnType<typeof buildTrajectory>;
