import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/phone/**', 'test/acceptance/**'],
    globalSetup: 'test/support/databases.ts',
    setupFiles: 'test/support/seed-properties.ts',
    // Tests share no state but their own databases, and loading the server once a worker saves minutes.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    teardownTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
  },
});
