import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { isDeepStrictEqual } from 'node:util';
import { InputError } from '../../cli/input-error';
import { readCsv, type CsvRecord } from '../../cli/read-csv';
import type { JourneyRequest } from '../plan-types';
import { parseDegrees } from '../../cli/parse-degrees';
import { parseTimeOfDay, parseWeekdays } from './parse-cells';

type CellFormat<Value> = { parse(text: string): Value | undefined; description: string };

const MAX_FILE_MEGABYTES = 20;
const MAX_REQUEST_COUNT = 50_000;
const MAX_REQUESTS_PER_RIDER = 100;
const MAX_QUOTED_LENGTH = 60;
const REQUIRED_COLUMNS = ['id', 'origin_lat', 'origin_lng', 'dest_lat', 'dest_lng', 'arrive_by'];

const TEXT: CellFormat<string> = { parse: (text) => text, description: 'a number or a code' };
const LATITUDE: CellFormat<number> = {
  parse: (text) => parseDegrees(text, 90),
  description: 'a latitude from -90 to 90, such as -30.0346',
};
const LONGITUDE: CellFormat<number> = {
  parse: (text) => parseDegrees(text, 180),
  description: 'a longitude from -180 to 180, such as -51.2177',
};
const TIME: CellFormat<number> = {
  parse: parseTimeOfDay,
  description: 'a time of day, such as 08:15 or 8:15 AM',
};
const WEEKDAYS: CellFormat<number[]> = {
  parse: parseWeekdays,
  description: 'days of the week, such as Mon-Fri, Tue Thu or 1-5 (1 is Monday)',
};

function parseRequest(record: CsvRecord, location: string): JourneyRequest {
  function parseCell<Value>(column: string, format: CellFormat<Value>): Value {
    const text = record[column];
    const value = text === undefined ? undefined : format.parse(text);
    if (value !== undefined) return value;
    const actual = text === undefined ? 'empty' : JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
    throw new InputError(`${location}: ${column} is ${actual}. Expected ${format.description}.`);
  }

  const id = parseCell('id', TEXT);
  return {
    id,
    // The prefixes keep a row without rider_id apart from a rider whose rider_id equals its id.
    riderId: record.rider_id ? `rider:${record.rider_id}` : `request:${id}`,
    origin: { lat: parseCell('origin_lat', LATITUDE), lng: parseCell('origin_lng', LONGITUDE) },
    destination: { lat: parseCell('dest_lat', LATITUDE), lng: parseCell('dest_lng', LONGITUDE) },
    arriveByMinutes: parseCell('arrive_by', TIME),
    weekdays: record.weekdays ? parseCell('weekdays', WEEKDAYS) : [1, 2, 3, 4, 5],
  };
}

export function parseRequests(fileName: string, bytes: Uint8Array): JourneyRequest[] {
  const rowById = new Map<string, { request: JourneyRequest; lineNumber: number }>();
  const countByRider = new Map<string, number>();

  readCsv({ fileName, bytes, requiredColumns: REQUIRED_COLUMNS }, (record, lineNumber) => {
    const location = `${fileName}, line ${lineNumber}`;
    const request = parseRequest(record, location);
    const duplicate = rowById.get(request.id);
    if (duplicate) {
      if (isDeepStrictEqual(duplicate.request, request)) return;
      throw new InputError(
        `${location}: id "${request.id}" is also on line ${duplicate.lineNumber}, with other ` +
          'values. Give each request its own id.',
      );
    }
    rowById.set(request.id, { request, lineNumber });
    if (rowById.size > MAX_REQUEST_COUNT) {
      throw new InputError(
        `${fileName}: more than ${MAX_REQUEST_COUNT} requests. Split the file by area or by shift.`,
      );
    }
    const riderRequestCount = (countByRider.get(request.riderId) ?? 0) + 1;
    countByRider.set(request.riderId, riderRequestCount);
    if (riderRequestCount > MAX_REQUESTS_PER_RIDER) {
      throw new InputError(
        `${location}: rider_id "${record.rider_id}" has more than ${MAX_REQUESTS_PER_RIDER} ` +
          'requests. Give each person their own rider_id, or remove the column.',
      );
    }
  });

  if (rowById.size === 0) throw new InputError(`${fileName}: no requests below the header.`);
  return [...rowById.values()].map((row) => row.request);
}

export async function readRequests(path: string): Promise<JourneyRequest[]> {
  const maxBytes = MAX_FILE_MEGABYTES * 1_000_000;
  // `end` is inclusive, so an oversized file or pipe is read to one byte past the limit.
  const bytes = await buffer(createReadStream(path, { end: maxBytes })).catch((error: Error) => {
    throw new InputError(`Cannot read ${path}: ${error.message}`);
  });
  if (bytes.length > maxBytes) {
    throw new InputError(
      `${path}: larger than ${MAX_FILE_MEGABYTES} MB. Remove unused columns or split the file.`,
    );
  }
  return parseRequests(path, bytes);
}
