import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SERVER_DIRECTORY } from '@shuttle/server/paths';
import { build } from 'esbuild';
import serverPackage from '../apps/server/package.json' with { type: 'json' };

export const SERVER_BUNDLE = path.join(SERVER_DIRECTORY, 'dist/main.js');

/** A server that starts during a build never reads a partial file. */
async function writeAtomically(filePath: string, contents: Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, filePath);
}

/** Bundles the server with the domain package. Other dependencies load from node_modules. */
export async function buildServer(): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [path.join(SERVER_DIRECTORY, 'src/main.ts')],
    outfile: SERVER_BUNDLE,
    write: false,
    bundle: true,
    sourcemap: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(serverPackage.dependencies).filter(
      (name) => !name.startsWith('@shuttle/'),
    ),
  });
  for (const file of outputFiles) await writeAtomically(file.path, file.contents);
}
