import { readFile } from 'node:fs/promises';

/** Text that only dev/ contains. String literals survive minification and Hermes bytecode. */
const STAND_IN_MARKERS = [
  'tok_test_',
  'Test wallet',
  'local-development-secret',
  'No sign-in code was sent',
  'dead-receipt',
  "set_config('shuttle.now'",
];

/** Returns one line for each marker found in a file. */
export async function findStandIns(files: string[]): Promise<string[]> {
  const findings: string[] = [];
  for (const file of files) {
    const bytes = await readFile(file);
    for (const marker of STAND_IN_MARKERS) {
      if (bytes.includes(marker)) findings.push(`${file} contains "${marker}"`);
    }
  }
  return findings;
}
