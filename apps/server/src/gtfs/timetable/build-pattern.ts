import { getFraction, interpolate } from '@shuttle/domain/tracking/interpolate';
import { buildRouteLine } from '@shuttle/domain/tracking/route-line';
import type { StopTime, Trip } from '../feed/feed-types';
import { hashValue } from '../hash-value';
import type { Pattern, PatternStop } from './timetable-types';

/** Each stop's departure time, or arrival at the last. Blank times are filled by distance. */
function listStopSeconds(stopTimes: StopTime[], stopMeters: number[]): number[] {
  let previousIndex = 0;
  let nextIndex = 0;
  return stopTimes.map(({ arrivalSeconds, departureSeconds }, index) => {
    const seconds = index === stopTimes.length - 1 ? arrivalSeconds : departureSeconds;
    if (seconds !== undefined) {
      previousIndex = index;
      return seconds;
    }
    while (nextIndex < index || stopTimes[nextIndex]!.arrivalSeconds === undefined) nextIndex++;
    return interpolate(
      stopTimes[previousIndex]!.departureSeconds!,
      stopTimes[nextIndex]!.arrivalSeconds!,
      getFraction(stopMeters[previousIndex]!, stopMeters[nextIndex]!, stopMeters[index]!),
    );
  });
}

function buildStops(stopTimes: StopTime[], stopMeters: number[]): PatternStop[] {
  const stopSeconds = listStopSeconds(stopTimes, stopMeters).map(Math.round);
  return stopTimes.map(({ stop, isPickupAllowed, isDropoffAllowed }, index) => ({
    name: stop.name,
    lat: stop.lat,
    lng: stop.lng,
    km_from_start: Math.round(stopMeters[index]! / 10) / 100,
    offset_min: Math.round((stopSeconds[index]! - stopSeconds[0]!) / 60),
    pickup_allowed: isPickupAllowed,
    dropoff_allowed: isDropoffAllowed,
  }));
}

/** The returned function gives the same `Pattern` object for every trip that shares it. */
export function createPatternBuilder(): (trip: Trip) => Pattern {
  const stopMetersByPath = new Map<string, number[]>();
  const patternsByKey = new Map<string, Pattern>();

  return function buildPattern({ line, stopTimes, shape: tripShape }) {
    const shape = tripShape && tripShape.points.length >= 2 ? tripShape.points : null;
    const feedStops = stopTimes.map(({ stop }) => stop);
    const stopIds = feedStops.map(({ id }) => id);
    const pathKey = hashValue([tripShape?.id, stopIds]);
    const stopMeters = stopMetersByPath.get(pathKey) ?? buildRouteLine(feedStops, shape).stopMeters;
    stopMetersByPath.set(pathKey, stopMeters);

    const stops = buildStops(stopTimes, stopMeters);
    const stopRules = stops.map((stop) => [
      stop.offset_min,
      stop.pickup_allowed,
      stop.dropoff_allowed,
    ]);
    const key = hashValue([line.id, stopIds, stopRules]);
    const pattern = patternsByKey.get(key) ?? { key, line, stops, shape };
    patternsByKey.set(key, pattern);
    return pattern;
  };
}
