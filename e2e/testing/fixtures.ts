import { test as base, expect } from '@playwright/test';
import type { Customer } from '../../sandbox/src/testing/client';
import { launchSandbox } from '../../sandbox/src/testing/launch';
import type { LaunchedSandbox } from '../../sandbox/src/testing/launch';
import { appDriver } from './appDriver';
import type { AppDriver } from './appDriver';

interface TestFixtures {
  /** Drives the screens. The page is blank until it is opened. */
  app: AppDriver;
  /** What `customer` starts with; change it with `test.use`. */
  startingBalance: number;
  /** A new funded user, with Home open. */
  customer: Customer;
}

export const test = base.extend<TestFixtures, { sandbox: LaunchedSandbox }>({
  // The clock and the supplier's mode belong to a sandbox, so workers cannot share one.
  sandbox: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const sandbox = await launchSandbox();
      await use(sandbox);
      await sandbox.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ sandbox }, use) => use(sandbox.url),

  async app({ page, sandbox }, use) {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await sandbox.setSupplier('auto');
    await sandbox.avoidMidnight();
    await use(appDriver(page));
    expect(crashes).toEqual([]);
  },

  startingBalance: [100_000, { option: true }],

  async customer({ app, sandbox, startingBalance }, use) {
    const customer = await sandbox.signUp({ balance: startingBalance });
    await app.openAs(customer);
    await use(customer);
  },
});

export { expect };
