import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import { expect, onTestFinished, test } from 'vitest';
import { listFiles } from './build-app';
import { findStandIns } from './find-stand-ins';

test('detects every stand-in in a minified bundle', async () => {
  const outdir = await mkdtemp(path.join(tmpdir(), 'stand-ins-'));
  onTestFinished(() => rm(outdir, { recursive: true }));
  const entryPoints = (await listFiles('dev/stand-ins')).filter(
    (file) => !file.endsWith('.test.ts'),
  );
  await build({
    entryPoints,
    outdir,
    bundle: true,
    minify: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });

  const bundles = await listFiles(outdir);

  expect(bundles).toHaveLength(entryPoints.length);
  for (const bundle of bundles) expect(await findStandIns([bundle]), bundle).not.toEqual([]);
});
