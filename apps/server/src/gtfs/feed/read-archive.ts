import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';
import { InputError } from '../../cli/input-error';
import { MAX_ARCHIVE_ENTRIES, MAX_ARCHIVE_MEGABYTES, MAX_UNCOMPRESSED_MEGABYTES } from '../limits';

const TABLE_NAMES = [
  'agency',
  'routes',
  'stops',
  'calendar',
  'calendar_dates',
  'shapes',
  'trips',
  'stop_times',
  'frequencies',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];
export type FeedFiles = Map<TableName, { fileName: string; bytes: Buffer }>;

const openZip = promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer);

function validateSize(subject: string, byteCount: number, maxMegabytes: number): void {
  const megabytes = Math.ceil(byteCount / 1e6);
  if (megabytes > maxMegabytes) {
    throw new InputError(
      `${subject} is ${megabytes} MB, and the limit is ${maxMegabytes} MB. Export a feed with fewer routes.`,
    );
  }
}

async function listEntries(zip: ZipFile): Promise<Entry[]> {
  if (zip.entryCount > MAX_ARCHIVE_ENTRIES) {
    throw new InputError(
      `The zip has ${zip.entryCount} entries, and the limit is ${MAX_ARCHIVE_ENTRIES}.`,
    );
  }
  const entries: Entry[] = [];
  zip.on('entry', (entry: Entry) => {
    entries.push(entry);
    zip.readEntry();
  });
  const end = once(zip, 'end');
  zip.readEntry();
  await end;
  return entries;
}

function selectTableEntries(entries: Entry[]): Map<TableName, Entry> {
  const entriesByTable = new Map<TableName, Entry>();
  for (const entry of entries) {
    const baseName = posix.basename(entry.fileName).toLowerCase();
    const table = TABLE_NAMES.find((name) => [`${name}.txt`, `${name}.csv`].includes(baseName));
    if (!table) continue;
    const duplicate = entriesByTable.get(table);
    if (duplicate) {
      throw new InputError(
        `The zip has both ${duplicate.fileName} and ${entry.fileName}. Keep one of them.`,
      );
    }
    entriesByTable.set(table, entry);
  }
  return entriesByTable;
}

async function extractFiles(path: string): Promise<FeedFiles> {
  validateSize(path, (await stat(path)).size, MAX_ARCHIVE_MEGABYTES);
  // With validateEntrySizes, an entry that inflates past its declared size is aborted.
  const zip = await openZip(await readFile(path), { lazyEntries: true, validateEntrySizes: true });
  const entries = selectTableEntries(await listEntries(zip));
  const byteCount = [...entries.values()].reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  validateSize('The unzipped feed', byteCount, MAX_UNCOMPRESSED_MEGABYTES);

  const openReadStream = promisify<Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
  const files: FeedFiles = new Map();
  for (const [table, entry] of entries) {
    if (entry.isEncrypted()) throw new InputError(`${path} has a password. Zip it without one.`);
    const bytes = await buffer(await openReadStream(entry));
    if (crc32(bytes) !== entry.crc32) {
      throw new InputError(
        `${entry.fileName} is corrupt: its checksum is wrong. Download the feed again.`,
      );
    }
    files.set(table, { fileName: entry.fileName, bytes });
  }
  return files;
}

/** Reads the timetable's files, from any directory of the zip, into memory. */
export async function readArchive(path: string): Promise<FeedFiles> {
  try {
    return await extractFiles(path);
  } catch (error) {
    if (error instanceof InputError || !(error instanceof Error)) throw error;
    throw new InputError(`Cannot read ${path} as a zip file: ${error.message}`);
  }
}
