import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    exclude: ['test/faults/**'],
    globalSetup: './test/support/globalSetup.ts',
    // Each file has its own database and server, so workers can reuse loaded modules.
    isolate: false,
    // Capped, so that the workers' pools stay within PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
