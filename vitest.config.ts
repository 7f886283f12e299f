import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,dev,bench,faults,scripts}/**/*.test.ts'],
    globalSetup: ['dev/testing/create-template-database.ts'],
    // Each worker holds about ten of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    // Tests are isolated by their databases, so a worker loads the server's modules only once.
    isolate: false,
    unstubEnvs: true,
    setupFiles: ['dev/testing/configure-fast-check.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
