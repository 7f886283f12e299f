import type { LatLng } from '@shuttle/domain/geo';
import { MAX_FREQUENCY_TRIPS, MAX_POINTS_PER_SHAPE } from '../limits';
import {
  createReferenceFormat,
  ID,
  LATITUDE,
  LONGITUDE,
  NAME,
  TIME,
  TIME_ZONE,
  WHOLE_NUMBER,
} from './cell-formats';
import type { Feed, Line, Service, Shape, Trip } from './feed-types';
import type { FeedFiles } from './read-archive';
import { readServices } from './read-services';
import { attachStopTimes } from './read-stop-times';
import { readTable, readTableById, type Row } from './read-table';

function readAgencies(files: FeedFiles) {
  const agencyNames = new Map<string, string>();
  let timeZone = '';
  readTable(
    files,
    { name: 'agency', requiredColumns: ['agency_name', 'agency_timezone'] },
    (row) => {
      const agencyTimeZone = row.readRequired('agency_timezone', TIME_ZONE);
      timeZone ||= agencyTimeZone;
      if (agencyTimeZone !== timeZone) {
        throw row.createError(`agency_timezone must be ${timeZone} for every agency of the feed.`);
      }
      agencyNames.set(
        row.readOptional('agency_id', ID) ?? '',
        row.readRequired('agency_name', NAME),
      );
    },
  );
  return { agencyNames, timeZone };
}

function parseLineName(row: Row): string {
  const shortName = row.readOptional('route_short_name', NAME) ?? '';
  const longName = row.readOptional('route_long_name', NAME) ?? '';
  if (!shortName && !longName)
    throw row.createError('route_short_name and route_long_name are both empty.');
  if (` ${longName} `.includes(` ${shortName} `)) return longName;
  if (` ${shortName} `.includes(` ${longName} `)) return shortName;
  return `${shortName} ${longName}`.trim();
}

function readLines(files: FeedFiles, agencyNames: Map<string, string>): Map<string, Line> {
  const agencyFormat = createReferenceFormat(agencyNames, 'agency.txt');
  const [onlyAgencyName] = agencyNames.size === 1 ? agencyNames.values() : [];
  return readTableById(files, { name: 'routes', requiredColumns: ['route_id'] }, (row, id) => ({
    id,
    name: parseLineName(row),
    agencyName: onlyAgencyName ?? row.readRequired('agency_id', agencyFormat),
  }));
}

function readShapes(files: FeedFiles): Map<string, Shape> {
  const pointsByShape = new Map<string, (LatLng & { sequence: number })[]>();

  function addPoint(row: Row): void {
    const id = row.readRequired('shape_id', ID);
    const points = pointsByShape.get(id) ?? [];
    if (points.length === MAX_POINTS_PER_SHAPE) {
      throw row.createError(`shape "${id}" exceeds the limit of ${MAX_POINTS_PER_SHAPE} points.`);
    }
    points.push({
      lat: row.readRequired('shape_pt_lat', LATITUDE),
      lng: row.readRequired('shape_pt_lon', LONGITUDE),
      sequence: row.readRequired('shape_pt_sequence', WHOLE_NUMBER),
    });
    pointsByShape.set(id, points);
  }

  readTable(
    files,
    {
      name: 'shapes',
      requiredColumns: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
      isOptional: true,
    },
    addPoint,
  );
  const shapes = new Map<string, Shape>();
  for (const [id, points] of pointsByShape) {
    points.sort((a, b) => a.sequence - b.sequence);
    shapes.set(id, { id, points: points.map(({ lat, lng }) => ({ lat, lng })) });
  }
  return shapes;
}

function readTrips(files: FeedFiles, lines: Map<string, Line>, services: Map<string, Service>) {
  const shapes = readShapes(files);
  const lineFormat = createReferenceFormat(lines, 'routes.txt');
  const serviceFormat = createReferenceFormat(services, 'calendar.txt or calendar_dates.txt');
  const shapeFormat = createReferenceFormat(shapes, 'shapes.txt');
  return readTableById(
    files,
    { name: 'trips', requiredColumns: ['trip_id', 'route_id', 'service_id'] },
    (row, id): Trip => ({
      id,
      line: row.readRequired('route_id', lineFormat),
      service: row.readRequired('service_id', serviceFormat),
      // Removing shapes.txt is the usual way to shrink a feed, and leaves shape_id dangling.
      shape: shapes.size > 0 ? row.readOptional('shape_id', shapeFormat) : undefined,
      stopTimes: [],
      frequencies: [],
      isOnDemand: false,
    }),
  );
}

function attachFrequencies(files: FeedFiles, trips: Map<string, Trip>): void {
  const tripFormat = createReferenceFormat(trips, 'trips.txt');
  let tripCount = 0;

  function addFrequency(row: Row): void {
    const startSeconds = row.readRequired('start_time', TIME);
    const endSeconds = row.readRequired('end_time', TIME);
    const headwaySeconds = row.readRequired('headway_secs', WHOLE_NUMBER);
    if (endSeconds <= startSeconds) throw row.createError('end_time must be after start_time.');
    if (headwaySeconds < 60)
      throw row.createError(`headway_secs is ${headwaySeconds}. Expected at least 60.`);
    tripCount += Math.ceil((endSeconds - startSeconds) / headwaySeconds);
    if (tripCount > MAX_FREQUENCY_TRIPS) {
      throw row.createError(`the file exceeds the limit of ${MAX_FREQUENCY_TRIPS} trips.`);
    }
    const trip = row.readRequired('trip_id', tripFormat);
    trip.frequencies.push({ startSeconds, endSeconds, headwaySeconds });
  }

  readTable(
    files,
    {
      name: 'frequencies',
      requiredColumns: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
      isOptional: true,
    },
    addFrequency,
  );
}

/** Parses and cross-checks the files. Throws an `InputError` at the first invalid row. */
export function readFeed(files: FeedFiles): Feed {
  const { agencyNames, timeZone } = readAgencies(files);
  const lines = readLines(files, agencyNames);
  const services = readServices(files);
  const trips = readTrips(files, lines, services);
  attachStopTimes(files, trips);
  attachFrequencies(files, trips);
  return {
    timeZone,
    lines: [...lines.values()],
    services: [...services.values()],
    trips: [...trips.values()],
  };
}
