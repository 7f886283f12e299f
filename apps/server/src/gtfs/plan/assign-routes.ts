import { randomUUID } from 'node:crypto';
import { groupBy } from '../group-by';
import type { StoredRoute, StoredSchedule } from '../store/load-routes';
import type { Departure, Pattern } from '../timetable/timetable-types';
import { compareStops } from './align-stops';
import { matchDepartures, type Match } from './match-departures';

export type AssignedDeparture = {
  departure: Departure;
  /** Its existing schedule on the assigned route. */
  schedule?: StoredSchedule;
  /** Its existing, unbooked schedule on another route. */
  predecessor?: Match;
};

/** A route, existing or new, with the pattern and departures that it has after the import. */
export type Assignment = {
  routeId: string;
  stored: StoredRoute | undefined;
  pattern: Pattern;
  departures: AssignedDeparture[];
};

function isBooked(schedule: StoredSchedule): boolean {
  return schedule.bookedDates.length > 0;
}

/** A booking cannot change route, so a route whose departures diverge follows its riders. */
function choosePattern(route: StoredRoute, matches: Match[]): Pattern {
  const options = [...groupBy(matches, ({ departure }) => departure.pattern)].map(
    ([pattern, group]) => {
      const bookedRunCount = group.flatMap(({ schedule }) => schedule.bookedDates).length;
      const isCurrent = pattern.key === route.row.key.patternKey;
      const priority = (bookedRunCount > 0 ? 2 : 0) + (isCurrent ? 1 : 0);
      return { pattern, priority, bookedRunCount, departureCount: group.length };
    },
  );
  options.sort(
    (a, b) =>
      b.priority - a.priority ||
      b.bookedRunCount - a.bookedRunCount ||
      b.departureCount - a.departureCount,
  );
  return options[0]!.pattern;
}

function findReusableRoute(routes: StoredRoute[], pattern: Pattern): StoredRoute | undefined {
  return (
    routes.find(({ row }) => row.key.patternKey === pattern.key) ??
    routes.find(
      ({ schedules, stops }) =>
        !schedules.some(isBooked) && compareStops(stops, pattern.stops)?.sharedRatio === 1,
    )
  );
}

/** Gives each departure of one line a route. Any of `routes` left without one is not returned. */
export function assignRoutes(routes: StoredRoute[], departures: Departure[]): Assignment[] {
  const matches = matchDepartures(routes, departures);
  const assignments: Assignment[] = [];
  const unassignedRoutes = new Set(routes);

  function addAssignment(pattern: Pattern, stored: StoredRoute | undefined): Assignment {
    const assignment = { routeId: stored?.row.id ?? randomUUID(), stored, pattern, departures: [] };
    assignments.push(assignment);
    if (stored) unassignedRoutes.delete(stored);
    return assignment;
  }

  for (const [route, routeMatches] of groupBy(matches, (match) => match.route)) {
    addAssignment(choosePattern(route, routeMatches), route);
  }

  const matchesByDeparture = new Map(matches.map((match) => [match.departure, match]));
  for (const departure of departures) {
    const { pattern } = departure;
    const match = matchesByDeparture.get(departure);
    const current = match && assignments.find(({ stored }) => stored === match.route);
    if (current && (current.pattern === pattern || isBooked(match.schedule))) {
      current.departures.push({ departure, schedule: match.schedule });
      continue;
    }
    const target =
      assignments.find((assignment) => assignment.pattern === pattern) ??
      addAssignment(pattern, findReusableRoute([...unassignedRoutes], pattern));
    const withdrawnSchedule = target.stored?.schedules.find(
      ({ row }) => row.key.isWithdrawn && row.key.minuteOfDay === departure.minuteOfDay,
    );
    target.departures.push({ departure, schedule: withdrawnSchedule, predecessor: match });
  }
  return assignments;
}
