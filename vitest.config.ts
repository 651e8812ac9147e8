import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    projects: [
      {
        test: {
          name: 'unit',
          include: ['core/src/**/*.test.ts', 'test/{unit,conformance}/**/*.test.ts'],
          isolate: false,
          setupFiles: ['test/support/seed-properties.ts'],
          testTimeout: 30_000,
        },
      },
      // Isolated, because Expo's SDK reads the mock's address once, at import.
      { test: { name: 'adapters', include: ['test/adapters/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          name: 'api',
          include: ['test/api/**/*.test.ts'],
          isolate: false,
          globalSetup: ['test/support/create-template-database.ts'],
          setupFiles: ['test/support/seed-properties.ts'],
          // A zone far from every test venue exposes any use of the server's own zone.
          env: { TZ: 'Pacific/Auckland' },
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
    ],
  },
});
