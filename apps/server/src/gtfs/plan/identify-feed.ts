import { randomUUID } from 'node:crypto';
import type { Line } from '../feed/feed-types';
import { hashValue } from '../hash-value';
import type { RouteRow } from '../store/load-routes';

export function hashLine({ agencyName, id, name }: Line) {
  const agency = agencyName.toLowerCase();
  return { lineIdHash: hashValue([agency, id]), lineNameHash: hashValue([agency, name]) };
}

/**
 * Finds the routes that earlier versions of this feed made. GTFS has no feed id, and one agency may
 * publish several feeds, so a feed is recognised by sharing a line with an earlier import.
 */
export function identifyFeed(importedRoutes: RouteRow[], lines: Line[], selectedLineIds: string[]) {
  const linesById = new Map(lines.map((line) => [hashLine(line).lineIdHash, line]));
  const linesByName = new Map(lines.map((line) => [hashLine(line).lineNameHash, line]));
  const findLine = ({ key }: RouteRow) =>
    linesById.get(key.lineIdHash) ?? linesByName.get(key.lineNameHash);

  const feedIds = new Set(importedRoutes.filter(findLine).map(({ key }) => key.feedId));
  const routes = importedRoutes.filter((route) =>
    selectedLineIds.length > 0
      ? selectedLineIds.some((id) => id === findLine(route)?.id)
      : feedIds.has(route.key.feedId),
  );
  return { feedId: [...feedIds].sort()[0] ?? randomUUID(), routes, findLine };
}
