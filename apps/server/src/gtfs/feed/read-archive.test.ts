import { truncate } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { buildTables, SAMPLE_STOPS, writeTemporaryFile, zipTables } from '../testing/sample-feed';
import { readArchive } from './read-archive';

// Offsets in a zip's central directory header.
const CHECKSUM_OFFSET = 16;
const UNCOMPRESSED_SIZE_OFFSET = 24;

async function writeZipWithHeaderField(offset, value) {
  const bytes = await zipTables({ stops: SAMPLE_STOPS });
  bytes.writeUInt32LE(value, bytes.lastIndexOf('PK\x01\x02') + offset);
  return writeTemporaryFile(bytes);
}

test('finds the files in a directory, beside macOS metadata', async () => {
  const bytes = await zipTables(buildTables([]), ['export/', '__MACOSX/export/._']);

  const files = await readArchive(await writeTemporaryFile(bytes));

  expect(files.get('stops').bytes.toString()).toBe(SAMPLE_STOPS);
});

test('rejects a zip with two feeds', async () => {
  const path = await writeTemporaryFile(await zipTables(buildTables([]), ['bus/', 'rail/']));

  await expect(readArchive(path)).rejects.toThrow('both bus/agency.txt and rail/agency.txt');
});

test('rejects a file that is not a zip', async () => {
  const path = await writeTemporaryFile(Buffer.from(SAMPLE_STOPS));

  await expect(readArchive(path)).rejects.toThrow(`Cannot read ${path} as a zip file`);
});

test('rejects an oversized zip', async () => {
  const path = await writeTemporaryFile(Buffer.alloc(0));
  await truncate(path, 51e6);

  await expect(readArchive(path)).rejects.toThrow('is 51 MB, and the limit is 50 MB');
});

test('rejects a zip that declares oversized contents', async () => {
  const path = await writeZipWithHeaderField(UNCOMPRESSED_SIZE_OFFSET, 2e9);

  await expect(readArchive(path)).rejects.toThrow('is 2000 MB, and the limit is 100 MB');
});

test('rejects an entry that inflates past its declared size', async () => {
  const path = await writeZipWithHeaderField(UNCOMPRESSED_SIZE_OFFSET, 10);

  await expect(readArchive(path)).rejects.toThrow('too many bytes');
});

test('rejects an entry with a wrong checksum', async () => {
  const path = await writeZipWithHeaderField(CHECKSUM_OFFSET, 0);

  await expect(readArchive(path)).rejects.toThrow('stops.txt is corrupt');
});
