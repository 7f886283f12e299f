import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { ROUTINE_FILES } from '@shuttle/server/database/routine-files';
import { SERVER_DIRECTORY } from '@shuttle/server/paths';
import { build } from 'esbuild';
import serverPackage from '../../apps/server/package.json' with { type: 'json' };

/** Inside the server workspace, so that a bundle in it resolves the server's dependencies. */
export async function createBundleDirectory() {
  const cacheDirectory = path.join(SERVER_DIRECTORY, '.cache');
  await mkdir(cacheDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(cacheDirectory, 'faults-'));
  return { path: directory, remove: () => rm(directory, { recursive: true }) };
}

/** Copies the server's code and SQL, so that every restart is quick and runs the same version. */
export async function bundleServer(outputDirectory: string): Promise<string> {
  for (const file of ['migrations', ...ROUTINE_FILES.map((routine) => `src/${routine}`)]) {
    await cp(path.join(SERVER_DIRECTORY, file), path.join(outputDirectory, file), {
      recursive: true,
    });
  }
  const bundlePath = path.join(outputDirectory, 'dist/main.js');
  await build({
    entryPoints: [path.join(import.meta.dirname, 'server-entry.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(serverPackage.dependencies).filter(
      (name) => !name.startsWith('@shuttle/'),
    ),
  });
  return bundlePath;
}
