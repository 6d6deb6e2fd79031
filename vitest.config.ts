import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], exclude: string[] = []) => ({
  test: { name, include, exclude, testTimeout: 120_000, hookTimeout: 120_000 },
});

export default defineConfig({
  test: {
    projects: [
      // Needs only Node. With TEST_DATABASE_URL it runs on that PostgreSQL instead.
      project(
        'node',
        ['{contract,server,sandbox,cli}/**/*.test.ts'],
        ['**/node_modules/**']
      ),
      // Needs PostgreSQL and other programs: races, kills, live mode, the package.
      project('system', ['system/**/*.test.ts']),
    ],
  },
});
