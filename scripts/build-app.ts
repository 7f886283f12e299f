import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { execa } from 'execa';
import { generateSW } from 'workbox-build';
import { preparePublicDirectory } from './prepare-public-directory';

async function runExpoExport(appDirectory: string, outputDirectory: string, platforms: string[]) {
  const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
  await execa('expo', ['export', ...platformOptions, '--output-dir', outputDirectory], {
    cwd: appDirectory,
    preferLocal: true,
    env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

export function getWebDirectory(appDirectory: string): string {
  return path.join(appDirectory, 'dist/web');
}

/** Exports the web app, with the service worker that starts it offline and gzipped copies to serve. */
export async function buildWebApp(appDirectory: string): Promise<string> {
  const outputDirectory = getWebDirectory(appDirectory);
  await preparePublicDirectory(appDirectory);
  await runExpoExport(appDirectory, outputDirectory, ['web']);
  await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,mjs,css,ttf,wasm}', 'manifest.json', 'icon.png'],
    // The default would skip the fonts, whose exported paths contain "node_modules".
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    swDest: path.join(outputDirectory, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/\.\w+$/, /^\/(config|healthz|readyz|metrics)$/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });

  for (const file of await listFiles(outputDirectory)) {
    if (/\.(js|mjs|css|ttf|wasm)$/.test(file))
      await writeFile(`${file}.gz`, gzipSync(await readFile(file), { level: 9 }));
  }
  return outputDirectory;
}

/** Exports the iOS and Android Hermes bundles. */
export async function buildNativeBundles(appDirectory: string): Promise<string> {
  const outputDirectory = path.join(appDirectory, 'dist/native');
  await runExpoExport(appDirectory, outputDirectory, ['ios', 'android']);
  return outputDirectory;
}
