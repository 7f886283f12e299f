import {
  BOARDING_TYPE,
  createReferenceFormat,
  LATITUDE,
  LONGITUDE,
  NAME,
  TIME,
  WHOLE_NUMBER,
  type CellFormat,
} from './cell-formats';
import type { FeedStop, StopTime, Trip } from './feed-types';
import type { FeedFiles } from './read-archive';
import { createRowError, readTable, readTableById, type Row } from './read-table';

const SECONDS_PER_DAY = 86_400;
const LAST_STOP_LOCATION_TYPE = 1;
const ON_DEMAND_COLUMNS = ['location_id', 'location_group_id', 'start_pickup_drop_off_window'];

/** Returns null for entrances and other parts of a station, which may lack a name and position. */
function parseStop(row: Row, id: string): FeedStop | null {
  if ((row.readOptional('location_type', WHOLE_NUMBER) ?? 0) > LAST_STOP_LOCATION_TYPE) return null;
  return {
    id,
    name: row.readRequired('stop_name', NAME),
    lat: row.readRequired('stop_lat', LATITUDE),
    lng: row.readRequired('stop_lon', LONGITUDE),
  };
}

function parseStopTime(row: Row, stopFormat: CellFormat<FeedStop | null>): StopTime {
  const stop = row.readRequired('stop_id', stopFormat);
  if (!stop) throw row.createError('stop_id names a part of a station where no vehicle stops.');
  const arrivalSeconds = row.readOptional('arrival_time', TIME);
  const departureSeconds = row.readOptional('departure_time', TIME);
  return {
    lineNumber: row.lineNumber,
    sequence: row.readRequired('stop_sequence', WHOLE_NUMBER),
    stop,
    arrivalSeconds: arrivalSeconds ?? departureSeconds,
    departureSeconds: departureSeconds ?? arrivalSeconds,
    isPickupAllowed: row.readOptional('pickup_type', BOARDING_TYPE) ?? true,
    isDropoffAllowed: row.readOptional('drop_off_type', BOARDING_TYPE) ?? true,
  };
}

/** Sorts a trip's stop times, and checks that both ends have a time and that times never decrease. */
function orderStopTimes(trip: Trip, fileName: string): StopTime[] {
  const createError = ({ lineNumber }: StopTime, cause: string) =>
    createRowError(fileName, lineNumber, `trip "${trip.id}" ${cause}`);
  let latestSeconds = 0;

  function advanceTime(stopTime: StopTime, seconds: number | undefined): number | undefined {
    if (seconds === undefined) return undefined;
    // Spreadsheets, and some publishers, write 24:10 as 00:10.
    const hasWrapped = latestSeconds - seconds > SECONDS_PER_DAY * 0.75;
    const unwrappedSeconds = hasWrapped ? seconds + SECONDS_PER_DAY : seconds;
    if (unwrappedSeconds < latestSeconds) {
      throw createError(stopTime, `goes back in time at "${stopTime.stop.name}".`);
    }
    latestSeconds = unwrappedSeconds;
    return unwrappedSeconds;
  }

  const stopTimes = trip.stopTimes.toSorted((a, b) => a.sequence - b.sequence);
  return stopTimes.map((stopTime, index) => {
    if (stopTime.sequence === stopTimes[index - 1]?.sequence) {
      throw createError(stopTime, `has stop_sequence ${stopTime.sequence} twice.`);
    }
    const isEnd = index === 0 || index === stopTimes.length - 1;
    if (isEnd && stopTime.arrivalSeconds === undefined) {
      throw createError(stopTime, 'needs a time at its first and last stops.');
    }
    return {
      ...stopTime,
      arrivalSeconds: advanceTime(stopTime, stopTime.arrivalSeconds),
      departureSeconds: advanceTime(stopTime, stopTime.departureSeconds),
    };
  });
}

export function attachStopTimes(files: FeedFiles, trips: Map<string, Trip>): void {
  const stops = readTableById(
    files,
    { name: 'stops', requiredColumns: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'] },
    parseStop,
  );
  const stopFormat = createReferenceFormat(stops, 'stops.txt');
  const tripFormat = createReferenceFormat(trips, 'trips.txt');
  readTable(
    files,
    { name: 'stop_times', requiredColumns: ['trip_id', 'stop_id', 'stop_sequence'] },
    (row) => {
      const trip = row.readRequired('trip_id', tripFormat);
      if (ON_DEMAND_COLUMNS.some((column) => row.hasValue(column))) trip.isOnDemand = true;
      else trip.stopTimes.push(parseStopTime(row, stopFormat));
    },
  );

  const { fileName } = files.get('stop_times')!;
  for (const trip of trips.values()) {
    if (!trip.isOnDemand) trip.stopTimes = orderStopTimes(trip, fileName);
  }
}
