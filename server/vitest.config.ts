import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    exclude: ['test/faults/**'],
    globalSetup: './test/support/globalSetup.ts',
    // Each file has its own database and server, so workers can reuse loaded modules.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
