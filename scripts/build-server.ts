import path from 'node:path';
import { SERVER_DIRECTORY } from '@shuttle/server/paths';
import { build } from 'esbuild';
import serverPackage from '../apps/server/package.json' with { type: 'json' };

export const SERVER_BUNDLE = path.join(SERVER_DIRECTORY, 'dist/main.js');

/** Bundles the server with the domain package. Other dependencies load from node_modules. */
export async function buildServer(): Promise<void> {
  await build({
    entryPoints: [path.join(SERVER_DIRECTORY, 'src/main.ts')],
    outfile: SERVER_BUNDLE,
    bundle: true,
    sourcemap: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(serverPackage.dependencies).filter(
      (name) => !name.startsWith('@shuttle/'),
    ),
  });
}
