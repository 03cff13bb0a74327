import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    // Each integration test file opens up to 23 of PostgreSQL's default 100 connections.
    maxWorkers: 4,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,dev,scripts}/**/*.spec.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'integration',
          include: ['test/**/*.spec.ts'],
          globalSetup: 'test/support/template-database.ts',
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
