import { defineConfig } from 'vitest/config';

const patience = { expect: { poll: { timeout: 15_000 } }, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    globalSetup: 'test/support/templateDatabase.ts',
    // Each test file runs a server of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...patience,
          name: 'server',
          include: ['{contract,server,dev}/**/*.test.ts', 'test/api/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          ...patience,
          name: 'journeys',
          globalSetup: 'test/support/browserBuild.ts',
          include: ['test/journeys/**/*.test.ts'],
          testTimeout: 180_000,
        },
      },
      {
        test: {
          ...patience,
          name: 'faults',
          fileParallelism: false,
          include: ['test/faults/**/*.test.ts'],
          testTimeout: 300_000,
        },
      },
    ],
  },
});
