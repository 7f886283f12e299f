import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');
export const DEV_APP_DIRECTORY = path.join(import.meta.dirname, '../dev/app');

/** Files that libraries load by URL, and would otherwise fetch from a CDN. */
const VENDOR_FILES = [
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'zxing-wasm/reader/zxing_reader.wasm',
];

/** Fills an Expo workspace's public/ directory, which its web app serves unchanged. */
export async function preparePublicDirectory(appDirectory: string): Promise<void> {
  const publicDirectory = path.join(appDirectory, 'public');
  await cp(path.join(MOBILE_DIRECTORY, 'web'), publicDirectory, { recursive: true });
  await cp(path.join(MOBILE_DIRECTORY, 'assets/icon.png'), path.join(publicDirectory, 'icon.png'));

  const mobileRequire = createRequire(path.join(MOBILE_DIRECTORY, 'package.json'));
  for (const file of VENDOR_FILES) {
    await cp(
      mobileRequire.resolve(file),
      path.join(publicDirectory, 'vendor', path.basename(file)),
    );
  }
}
