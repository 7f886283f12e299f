import { getFraction, interpolate } from './interpolate';

/** The van was `meters` along the line at `atMs`. */
export type TrailPoint = { atMs: number; meters: number };

/** How far back a trail reaches, which is the formula's averaging window. */
export const TRAIL_MS = 5 * 60_000;

const MIN_SPACING_MS = 15_000;
const MAX_INTERPOLATION_MS = 10 * 60_000;

/** Adds `point`, and drops old and closely spaced points so that the length stays bounded. */
export function extendTrail(trail: TrailPoint[], point: TrailPoint): TrailPoint[] {
  const recent = trail.filter(({ atMs }) => atMs >= point.atMs - TRAIL_MS);
  const [secondLast, last] = recent.slice(-2);
  if (secondLast && last && last.atMs - secondLast.atMs < MIN_SPACING_MS) recent.pop();
  return [...recent, point];
}

/** When the van passed `meters`, or null if the gap between the points is too long to tell. */
export function getPassingTimeMs(from: TrailPoint, to: TrailPoint, meters: number): number | null {
  if (to.atMs - from.atMs > MAX_INTERPOLATION_MS) return null;
  return Math.round(interpolate(from.atMs, to.atMs, getFraction(from.meters, to.meters, meters)));
}
