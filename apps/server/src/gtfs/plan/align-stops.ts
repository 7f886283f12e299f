import { getDistanceMeters } from '@shuttle/domain/geo';
import type { PatternStop } from '../timetable/timetable-types';

const MAX_MOVED_STOP_METERS = 2000;
const MAX_RENAMED_STOP_METERS = 150;

/** Zero for different stops. Otherwise higher for an equal name, and then for a shorter distance. */
function scoreStopPair(before: PatternStop, after: PatternStop): number {
  const meters = getDistanceMeters(before, after);
  const hasSameName = before.name === after.name;
  if (meters > (hasSameName ? MAX_MOVED_STOP_METERS : MAX_RENAMED_STOP_METERS)) return 0;
  return (hasSameName ? 3 : 2) - meters / MAX_MOVED_STOP_METERS;
}

/**
 * Pairs the stops of two versions of a route as a weighted longest common subsequence. Pairs never
 * cross, so a booked pickup stays before its drop-off, on loops too.
 */
export function alignStops<Before extends PatternStop>(
  before: Before[],
  after: PatternStop[],
): [Before, PatternStop][] {
  // scores[row][column] is the best total for before.slice(row) and after.slice(column).
  const scores = Array.from(
    { length: before.length + 1 },
    () => new Float64Array(after.length + 1),
  );
  const getScore = (row: number, column: number) => scores[row]![column]!;
  for (let row = before.length - 1; row >= 0; row--) {
    for (let column = after.length - 1; column >= 0; column--) {
      scores[row]![column] = Math.max(
        getScore(row + 1, column),
        getScore(row, column + 1),
        getScore(row + 1, column + 1) + scoreStopPair(before[row]!, after[column]!),
      );
    }
  }

  const pairs: [Before, PatternStop][] = [];
  let row = 0;
  let column = 0;
  while (row < before.length && column < after.length) {
    if (getScore(row, column) === getScore(row + 1, column)) row++;
    else if (getScore(row, column) === getScore(row, column + 1)) column++;
    else pairs.push([before[row++]!, after[column++]!]);
  }
  return pairs;
}

/**
 * `sharedRatio` is the share of the longer list that is in both. `offsetChange` is the change in
 * offset_min at the first shared stop. Undefined if the lists are not versions of one route.
 */
export function compareStops(before: PatternStop[], after: PatternStop[]) {
  const pairs = alignStops(before, after);
  if (pairs.length < Math.max(2, Math.min(before.length, after.length) / 2)) return undefined;
  const [firstBefore, firstAfter] = pairs[0]!;
  return {
    sharedRatio: pairs.length / Math.max(before.length, after.length),
    offsetChange: firstAfter.offset_min - firstBefore.offset_min,
  };
}
