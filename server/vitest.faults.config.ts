import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

/** Fault tests start the built server as a process of its own, and need pg_dump and pg_restore. */
export default defineConfig({
  test: { ...baseConfig.test, include: ['test/faults/*.test.ts'], exclude: [], testTimeout: 90_000 },
});
