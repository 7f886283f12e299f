import {
  getDriveMinutes,
  getEarliestDeparture,
  getLatestDeparture,
  getOffsetMinutes,
  type PlanRules,
} from '../plan-rules';
import { MIN_LEG_METERS } from './build-route';
import { findGaps, findTargets, type Gap, type Target } from './insertion-targets';
import { getChordMeters, interpolatePoint, jitterPoint, type Point } from './point';
import { pickIndex, pickItem } from './random';
import { LENGTH_PENALTY_PER_METER } from './score-route';
import type { Route, SearchContext } from './search-types';

type Insertion = { point: Point; index: number; gain: number };

const MAX_GLOBAL_SAMPLE_COUNT = 40;
const LOCAL_SAMPLE_COUNT = 20;

/** Estimates how many `targets` a stop at `point` in `gap` seats; 0 if it would unseat a rider. */
function estimateGain(route: Route, gap: Gap, point: Point, targets: Target[], rules: PlanRules) {
  const inboundMeters = gap.previous ? getChordMeters(gap.previous, point) : 0;
  const outboundMeters = gap.next ? getChordMeters(point, gap.next) : 0;
  const addedMeters = inboundMeters + outboundMeters - gap.legMeters;
  if (addedMeters > gap.slackMeters) return 0;
  if (gap.previous && inboundMeters < MIN_LEG_METERS) return 0;
  if (gap.next && outboundMeters < MIN_LEG_METERS) return 0;

  const delayMinutes = getDriveMinutes(addedMeters, rules) + rules.dwellMinutes;
  let earliest = Math.max(gap.upstream.earliest, gap.downstream.earliest - delayMinutes);
  let latest = Math.min(gap.upstream.latest, gap.downstream.latest - delayMinutes);
  if (earliest > latest) return 0;

  const newStopMeters = gap.startMeters + inboundMeters;
  let riderCount = 0;
  for (const { journey, stopIndex, needsPickup } of targets) {
    const precedesStop = gap.index <= stopIndex;
    if (needsPickup !== precedesStop) continue;
    const stopMeters = route.metersFromStart[stopIndex]!;
    const pickupMeters = needsPickup ? newStopMeters : stopMeters;
    const dropoffMeters = needsPickup ? stopMeters + addedMeters : newStopMeters;
    const directMeters = getChordMeters(point, route.stops[stopIndex]!.point);
    if (dropoffMeters - pickupMeters > directMeters * rules.maxDetourRatio) continue;

    const offset = getOffsetMinutes(dropoffMeters, needsPickup ? stopIndex + 1 : gap.index, rules);
    const riderEarliest = getEarliestDeparture(journey.arriveByMinutes, offset, rules);
    const riderLatest = getLatestDeparture(journey.arriveByMinutes, offset, rules);
    if (riderEarliest > latest || riderLatest < earliest) continue;
    earliest = Math.max(earliest, riderEarliest);
    latest = Math.min(latest, riderLatest);
    riderCount++;
  }
  return riderCount - addedMeters * LENGTH_PENALTY_PER_METER;
}

function filterTargetsNear(targets: Target[], point: Point, marginMeters: number): Target[] {
  return targets.filter(
    (target) => getChordMeters(target.center, point) <= target.radiusMeters + marginMeters,
  );
}

/** Samples locations for one more stop, first along the whole route and then near the best one. */
export function findInsertion(route: Route, context: SearchContext): Insertion | undefined {
  const { rules, random } = context;
  const gaps = findGaps(route);
  const targets = findTargets(route, gaps, context);
  if (targets.length === 0) return undefined;
  const best: Insertion = { point: targets[0]!.center, index: 0, gain: 0 };

  function evaluatePoint(point: Point, candidates: Target[]) {
    const covered = filterTargetsNear(candidates, point, 0);
    if (covered.length <= best.gain) return;
    for (const gap of gaps) {
      const gain = estimateGain(route, gap, point, covered, rules);
      if (gain > best.gain) Object.assign(best, { point, index: gap.index, gain });
    }
  }

  // A varying sample count keeps the search from always restoring the stop that it just removed.
  const globalSampleCount =
    1 + pickIndex(Math.min(targets.length, MAX_GLOBAL_SAMPLE_COUNT), random);
  for (let sample = 0; sample < globalSampleCount; sample++) {
    const { center, radiusMeters } = pickItem(targets, random);
    evaluatePoint(jitterPoint(center, radiusMeters * 0.8, random), targets);
  }
  if (best.gain === 0) return undefined;

  const nearby = filterTargetsNear(targets, best.point, rules.maxPickupWalkMeters);
  for (let sample = 0; sample < LOCAL_SAMPLE_COUNT; sample++) {
    const { center, radiusMeters } = pickItem(nearby, random);
    const point = jitterPoint(best.point, radiusMeters * random() * 0.5, random);
    const fraction = Math.min(1, (radiusMeters - 1) / getChordMeters(center, point));
    evaluatePoint(interpolatePoint(center, point, fraction), nearby);
  }
  return best;
}
