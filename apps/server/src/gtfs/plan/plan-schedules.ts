import { randomUUID } from 'node:crypto';
import { clamp } from '@shuttle/domain/tracking/interpolate';
import { mergeValue } from '../store/import-keys';
import type { ScheduleRow, StoredSchedule } from '../store/load-routes';
import { isRunningOn, type Calendar } from '../timetable/calendar';
import { MINUTES_PER_DAY, type Departure, type Pattern } from '../timetable/timetable-types';
import { compareStops } from './align-stops';
import type { AssignedDeparture, Assignment } from './assign-routes';
import type { SchedulePlan } from './plan-types';

/** Plans the feed's exceptions, plus one for each booked date that would otherwise be cancelled. */
function planExceptions(
  { id, weekdays }: ScheduleRow,
  feedExceptions: Calendar['exceptions'],
  stored: StoredSchedule | undefined,
) {
  const storedExceptions = new Map(
    stored?.exceptions.map((exception) => [exception.date, exception]),
  );
  const isOperatorDate = (date: string) => storedExceptions.get(date)?.is_imported === false;
  const keptDates = (stored?.bookedDates ?? []).filter(
    (date) => !isOperatorDate(date) && !isRunningOn({ weekdays, exceptions: feedExceptions }, date),
  );
  const exceptions = new Map(feedExceptions);
  for (const date of keptDates) exceptions.set(date, true);

  return {
    keptDates,
    savedExceptions: [...exceptions]
      .filter(
        ([date, isRunning]) =>
          !isOperatorDate(date) && storedExceptions.get(date)?.is_running !== isRunning,
      )
      .map(([date, is_running]) => ({ schedule_id: id, date, is_running })),
    deletedExceptions: [...storedExceptions.values()].filter(
      ({ date, is_imported }) => is_imported && !exceptions.has(date),
    ),
  };
}

/** The time to leave on `routePattern` so as to be at the first shared stop when the feed says. */
function getPinnedMinute(departure: Departure, routePattern: Pattern): number {
  const offsetChange = compareStops(routePattern.stops, departure.pattern.stops)?.offsetChange ?? 0;
  return clamp(departure.minuteOfDay + offsetChange, 0, MINUTES_PER_DAY - 1);
}

function planDeparture(
  { routeId, pattern }: Assignment,
  { departure, schedule, predecessor }: AssignedDeparture,
  today: string,
): SchedulePlan {
  const isPinned = departure.pattern !== pattern;
  const minuteOfDay = isPinned ? getPinnedMinute(departure, pattern) : departure.minuteOfDay;
  const { weekdays, exceptions } = departure.calendar;
  const previous = (predecessor?.schedule ?? schedule)?.row;
  const isDeactivated = [previous, predecessor?.route.row].some(
    (row) => row && !row.active && !row.key.isWithdrawn,
  );
  const after: ScheduleRow = {
    id: schedule?.row.id ?? randomUUID(),
    route_id: routeId,
    minute_of_day: previous
      ? mergeValue(previous.minute_of_day, previous.key.minuteOfDay, minuteOfDay)
      : minuteOfDay,
    weekdays: previous ? mergeValue(previous.weekdays, previous.key.weekdays, weekdays) : weekdays,
    active: schedule?.row.active || !isDeactivated,
    key: {
      departureKey: departure.key,
      tripIdHash: departure.tripIdHash,
      minuteOfDay,
      weekdays,
      isWithdrawn: false,
    },
  };
  const upcomingExceptions = new Map([...exceptions].filter(([date]) => date >= today));
  return {
    before: schedule?.row,
    after,
    predecessorId: predecessor?.schedule.row.id,
    isPinned,
    ...planExceptions(after, upcomingExceptions, schedule),
  };
}

/** A schedule that left the feed is deactivated, or if it has riders, runs on their dates only. */
export function planScheduleWithdrawal(schedule: StoredSchedule): SchedulePlan {
  const { row } = schedule;
  const unchanged = {
    before: row,
    after: row,
    savedExceptions: [],
    deletedExceptions: [],
    keptDates: [],
    isPinned: false,
  };
  // A withdrawn schedule that is active again was restored by the operator.
  if (row.key.isWithdrawn) return unchanged;
  // Its replacement on another route may now have the same departureKey.
  if (!row.active)
    return { ...unchanged, after: { ...row, key: { ...row.key, departureKey: '' } } };
  if (schedule.bookedDates.length === 0) {
    return {
      ...unchanged,
      after: { ...row, active: false, key: { ...row.key, isWithdrawn: true } },
    };
  }
  const after = { ...row, weekdays: [], key: { ...row.key, weekdays: [] } };
  return { ...unchanged, after, ...planExceptions(after, new Map(), schedule) };
}

export function planSchedules(assignment: Assignment, today: string): SchedulePlan[] {
  const assignedSchedules = new Set(assignment.departures.map(({ schedule }) => schedule));
  const removedSchedules =
    assignment.stored?.schedules.filter((schedule) => !assignedSchedules.has(schedule)) ?? [];
  return [
    ...assignment.departures.map((departure) => planDeparture(assignment, departure, today)),
    ...removedSchedules.map(planScheduleWithdrawal),
  ];
}
