import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        // Needs only Node.
        test: {
          ...patient,
          name: 'node',
          include: ['{contract,server,sandbox,cli}/**/*.test.ts'],
        },
      },
      {
        test: {
          ...patient,
          name: 'postgres',
          include: ['server/**/*.test.ts'],
          globalSetup: 'system/testing/postgresForTests.ts',
        },
      },
      {
        // Runs the Android bundle that `npm run bundle -w app` last made.
        test: { ...patient, name: 'phone', include: ['phone/*.test.js'] },
      },
      {
        // Races, kills, live mode and the package. Each file starts several processes.
        test: {
          ...patient,
          name: 'system',
          include: ['system/**/*.test.ts'],
          fileParallelism: false,
        },
      },
    ],
  },
});
