import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Tests often wait for the database, so three fill two cores. More could exceed its default of 100 connections.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['core/src/**/*.test.ts', 'test/{unit,conformance}/**/*.test.ts'],
          isolate: false,
          setupFiles: ['test/support/seed-properties.ts'],
          testTimeout: 30_000,
          hookTimeout: 60_000,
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
          env: {
            // A zone far from every test venue exposes any use of the server's own zone.
            TZ: 'Pacific/Auckland',
            // Commits do not wait for the disk. Only a crash of PostgreSQL itself could tell the difference.
            PGOPTIONS: '-c synchronous_commit=off',
          },
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
    ],
  },
});
