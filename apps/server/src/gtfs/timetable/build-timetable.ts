import { isDeepStrictEqual } from 'node:util';
import { InputError } from '../../cli/input-error';
import type { Feed, Line, Service, Trip } from '../feed/feed-types';
import { hashValue } from '../hash-value';
import { MAX_DEPARTURES, MAX_STOPS_PER_TRIP } from '../limits';
import { createPatternBuilder } from './build-pattern';
import { mergeCalendars, shiftCalendar, type Calendar } from './calendar';
import { getFeedRange, resolveService, type ReferenceDates } from './resolve-service';
import {
  MINUTES_PER_DAY,
  type Departure,
  type Omission,
  type Pattern,
  type Timetable,
} from './timetable-types';

/** An empty `lineIds` selects every line. */
type Selection = ReferenceDates & { lineIds: string[] };

const MAX_ROUTE_KM = 9999;
const MAX_LISTED_LINES = 20;
const MAX_LISTED_REASONS = 5;

function selectTrips({ lines, trips }: Feed, lineIds: string[]): Trip[] {
  const knownIds = lines.map(({ id }) => id);
  const unknownId = lineIds.find((id) => !knownIds.includes(id));
  if (unknownId !== undefined) {
    throw new InputError(
      `--route "${unknownId}" is not a route_id in routes.txt. Its ids include: ${knownIds.slice(0, MAX_LISTED_LINES).join(', ')}.`,
    );
  }
  // Sorted, so that the order of rows in the feed has no effect.
  return trips
    .filter(({ line }) => lineIds.length === 0 || lineIds.includes(line.id))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** These may be typing errors: a holiday under a misspelt service_id has no effect. */
function listUnusedRows({ lines, services, trips }: Feed): Omission[] {
  const usedRows = new Set(trips.flatMap(({ line, service }) => [line, service]));
  const listUnused = (kind: Omission['kind'], rows: (Line | Service)[]) =>
    rows
      .filter((row) => !usedRows.has(row))
      .map(({ id }) => ({ kind, id, reason: 'not used by any trip' }));
  return [...listUnused('route', lines), ...listUnused('service', services)];
}

function explainInactiveService({ weekly }: Service): string {
  return weekly
    ? `the service (${weekly.startDate} to ${weekly.endDate}) is not in force`
    : 'the service has no date to come';
}

function findTripProblem({ isOnDemand, stopTimes }: Trip): string | undefined {
  if (isOnDemand) return 'on-demand service has no fixed stops and times';
  if (stopTimes.length < 2) return 'fewer than 2 stops';
  if (stopTimes.length > MAX_STOPS_PER_TRIP) return `more than ${MAX_STOPS_PER_TRIP} stops`;
  const pickupIndex = stopTimes.findIndex((stopTime) => stopTime.isPickupAllowed);
  const dropoffIndex = stopTimes.findLastIndex((stopTime) => stopTime.isDropoffAllowed);
  return pickupIndex < 0 || dropoffIndex <= pickupIndex
    ? 'no pickup is followed by a drop-off'
    : undefined;
}

function findPatternProblem({ stops }: Pattern): string | undefined {
  const lastStop = stops.at(-1)!;
  if (lastStop.offset_min >= MINUTES_PER_DAY) return 'the running time is 24 hours or more';
  return lastStop.km_from_start > MAX_ROUTE_KM ? `longer than ${MAX_ROUTE_KM} km` : undefined;
}

/** Minutes from the start of the service day, which may exceed 24 hours. */
function* generateStartMinutes({ frequencies, stopTimes }: Trip): Generator<number> {
  if (frequencies.length === 0) yield Math.floor(stopTimes[0]!.departureSeconds! / 60);
  for (const { startSeconds, endSeconds, headwaySeconds } of frequencies) {
    for (let seconds = startSeconds; seconds < endSeconds; seconds += headwaySeconds) {
      yield Math.floor(seconds / 60);
    }
  }
}

/** Trips with one pattern and time share a departure. Returns false if `trip` adds no run. */
function addDepartures(
  departures: Map<string, Departure>,
  trip: Trip,
  pattern: Pattern,
  serviceCalendar: Calendar,
): boolean {
  let hasAddedRuns = false;
  for (const startMinute of generateStartMinutes(trip)) {
    const minuteOfDay = startMinute % MINUTES_PER_DAY;
    const tripCalendar = shiftCalendar(serviceCalendar, Math.floor(startMinute / MINUTES_PER_DAY));
    const timeKey = `${pattern.key} ${minuteOfDay}`;
    const existing = departures.get(timeKey);
    const calendar = existing ? mergeCalendars(existing.calendar, tripCalendar) : tripCalendar;
    if (isDeepStrictEqual(calendar, existing?.calendar)) continue;

    const key = hashValue([timeKey, calendar.weekdays]);
    const tripIdHash = existing?.tripIdHash ?? hashValue(trip.id);
    departures.set(timeKey, { key, pattern, minuteOfDay, calendar, tripIdHash });
    hasAddedRuns = true;
    if (departures.size > MAX_DEPARTURES) {
      throw new InputError(
        `The feed exceeds the limit of ${MAX_DEPARTURES} departures. Import part of it with --route.`,
      );
    }
  }
  return hasAddedRuns;
}

export function buildTimetable(feed: Feed, selection: Selection): Timetable {
  const trips = selectTrips(feed, selection.lineIds);
  const services = new Set(trips.map(({ service }) => service));
  const feedRange = getFeedRange(feed.services);
  const calendars = new Map(
    [...services].map((service) => [service, resolveService(service, feedRange, selection)]),
  );
  const buildPattern = createPatternBuilder();
  const departures = new Map<string, Departure>();

  /** Returns the reason if `trip` is left out. */
  function addTrip(trip: Trip): string | undefined {
    const calendar = calendars.get(trip.service);
    if (!calendar) return explainInactiveService(trip.service);
    const tripProblem = findTripProblem(trip);
    if (tripProblem) return tripProblem;
    const pattern = buildPattern(trip);
    const patternProblem = findPatternProblem(pattern);
    if (patternProblem) return patternProblem;
    const hasAddedRuns = addDepartures(departures, trip, pattern, calendar);
    return hasAddedRuns ? undefined : 'another trip has the same stops, times and days';
  }

  const omissions = listUnusedRows(feed);
  for (const trip of trips) {
    const reason = addTrip(trip);
    if (reason) omissions.push({ kind: 'trip', id: trip.id, reason });
  }

  // Importing an empty timetable would withdraw everything that the feed brought before.
  if (departures.size === 0) {
    const reasons = [...new Set(omissions.map(({ reason }) => reason))].slice(
      0,
      MAX_LISTED_REASONS,
    );
    throw new InputError(
      `No trip can be imported as of ${selection.asOf}: ${reasons.join('; ') || 'the route has no trips'}. ` +
        'To use the timetable of another date, give --as-of.',
    );
  }
  return {
    departures: [...departures.values()].sort((a, b) => a.minuteOfDay - b.minuteOfDay),
    omissions,
  };
}
