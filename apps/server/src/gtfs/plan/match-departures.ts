import { getWeekday } from '@shuttle/domain/calendar-date';
import { groupBy } from '../group-by';
import type { StoredRoute, StoredSchedule } from '../store/load-routes';
import type { Calendar } from '../timetable/calendar';
import type { Departure } from '../timetable/timetable-types';
import { compareStops } from './align-stops';

export type Match = { route: StoredRoute; schedule: StoredSchedule; departure: Departure };

const MAX_SHIFT_MINUTES = 30;
/** An equal trip_id is a hint, not proof: some publishers renumber trips in every export. */
const SAME_TRIP_ID_SHIFT_WEIGHT = 1 / 3;
// Costs are in minutes of shift.
const DIFFERENT_STOPS_COST = 30;
const DIFFERENT_DAYS_COST = 60;

/** A calendar of single dates counts the weekdays of those dates. */
function listRunningWeekdays({ weekdays, exceptions }: Calendar): number[] {
  return weekdays.length > 0 ? weekdays : [...new Set([...exceptions.keys()].map(getWeekday))];
}

function getSharedDayRatio({ row, exceptions }: StoredSchedule, departure: Departure): number {
  const before = listRunningWeekdays({
    weekdays: row.key.weekdays,
    exceptions: new Map(exceptions.map(({ date, is_running }) => [date, is_running])),
  });
  const after = listRunningWeekdays(departure.calendar);
  return before.filter((weekday) => after.includes(weekday)).length / Math.max(1, before.length);
}

function* generateCandidates(
  route: StoredRoute,
  schedules: StoredSchedule[],
  departures: Departure[],
): Generator<Match & { cost: number }> {
  if (schedules.length === 0) return;
  for (const [pattern, patternDepartures] of groupBy(departures, ({ pattern }) => pattern)) {
    const comparison =
      pattern.key === route.row.key.patternKey
        ? { sharedRatio: 1, offsetChange: 0 }
        : compareStops(route.stops, pattern.stops);
    if (!comparison) continue;
    for (const schedule of schedules) {
      const { minuteOfDay, tripIdHash } = schedule.row.key;
      for (const departure of patternDepartures) {
        const weight = departure.tripIdHash === tripIdHash ? SAME_TRIP_ID_SHIFT_WEIGHT : 1;
        const shift =
          weight * Math.abs(departure.minuteOfDay + comparison.offsetChange - minuteOfDay);
        if (shift > MAX_SHIFT_MINUTES) continue;
        const sharedDayRatio = getSharedDayRatio(schedule, departure);
        if (sharedDayRatio === 0) continue;
        const cost =
          shift +
          DIFFERENT_STOPS_COST * (1 - comparison.sharedRatio) +
          DIFFERENT_DAYS_COST * (1 - sharedDayRatio);
        yield { route, schedule, departure, cost };
      }
    }
  }
}

/** Pairs one line's schedules with its departures: identical ones first, then the most similar. */
export function matchDepartures(routes: StoredRoute[], departures: Departure[]): Match[] {
  const matches = new Map<StoredSchedule, Match>();
  const unmatchedDepartures = new Map(departures.map((departure) => [departure.key, departure]));
  const listUnmatchedSchedules = (route: StoredRoute) =>
    route.schedules.filter((schedule) => !schedule.row.key.isWithdrawn && !matches.has(schedule));

  function acceptMatch(match: Match): void {
    if (matches.has(match.schedule) || !unmatchedDepartures.has(match.departure.key)) return;
    matches.set(match.schedule, match);
    unmatchedDepartures.delete(match.departure.key);
  }

  for (const route of routes) {
    for (const schedule of listUnmatchedSchedules(route)) {
      const departure = unmatchedDepartures.get(schedule.row.key.departureKey);
      if (departure) acceptMatch({ route, schedule, departure });
    }
  }

  const changedDepartures = [...unmatchedDepartures.values()];
  routes
    .flatMap((route) => [
      ...generateCandidates(route, listUnmatchedSchedules(route), changedDepartures),
    ])
    .sort((a, b) => a.cost - b.cost)
    .forEach(acceptMatch);
  return [...matches.values()];
}
