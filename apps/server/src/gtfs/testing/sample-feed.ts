import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { ZipFile } from 'yazl';
import type { TableName } from '../feed/read-archive';
import { readFeed } from '../feed/read-feed';

type Tables = Partial<Record<TableName, string>>;

/** `stops` lists stop ids, each with an optional time: "A 8:00, B, C 8:20". */
type SampleTrip = { stops: string; id?: string; line?: string; service?: string; shape?: string };

/** On one meridian: A, B, C and D are at 0, 1, 4 and 6 km. */
export const SAMPLE_STOPS = `stop_id,stop_name,stop_lat,stop_lon
A,Alder,-30.1,-51.2
B,Birch,-30.091007,-51.2
C,Cedar,-30.064027,-51.2
D,Dogwood,-30.046041,-51.2`;

/** A feed for 2027, as the text of each file. */
export function buildTables(trips: (string | SampleTrip)[], overrides: Tables = {}): Tables {
  const tripRows = ['trip_id,route_id,service_id,shape_id'];
  const stopTimeRows = ['trip_id,arrival_time,departure_time,stop_id,stop_sequence'];
  for (const [tripIndex, trip] of trips.entries()) {
    const details: SampleTrip = typeof trip === 'string' ? { stops: trip } : trip;
    const {
      stops,
      id = `T${tripIndex + 1}`,
      line = 'N',
      service = 'weekday',
      shape = '',
    } = details;
    tripRows.push([id, line, service, shape].join());
    for (const [stopIndex, stop] of stops.split(', ').entries()) {
      const [stopId, time] = stop.split(' ');
      const timeCell = time ? `${time}:00` : '';
      stopTimeRows.push([id, timeCell, timeCell, stopId, stopIndex + 1].join());
    }
  }
  return {
    agency: 'agency_name,agency_timezone\nValley Vans,America/Sao_Paulo',
    routes: 'route_id,route_long_name\nN,North\nS,South',
    stops: SAMPLE_STOPS,
    calendar: `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
      weekday,1,1,1,1,1,0,0,20270101,20271231
      weekend,0,0,0,0,0,1,1,20270101,20271231`,
    trips: tripRows.join('\n'),
    stop_times: stopTimeRows.join('\n'),
    ...overrides,
  };
}

function listFiles(tables: Tables) {
  return Object.entries(tables).flatMap(([name, text]) =>
    text === undefined
      ? []
      : [{ name: name as TableName, fileName: `${name}.txt`, bytes: Buffer.from(text) }],
  );
}

export function readTables(tables: Tables) {
  return readFeed(new Map(listFiles(tables).map((file) => [file.name, file])));
}

export function zipTables(tables: Tables, directories = ['']): Promise<Buffer> {
  const zip = new ZipFile();
  for (const directory of directories) {
    for (const { fileName, bytes } of listFiles(tables)) zip.addBuffer(bytes, directory + fileName);
  }
  zip.end();
  return buffer(zip.outputStream);
}

/** Returns the path of a file that is deleted after the test. */
export async function writeTemporaryFile(bytes: Buffer): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'gtfs-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'feed.zip');
  await writeFile(path, bytes);
  return path;
}
