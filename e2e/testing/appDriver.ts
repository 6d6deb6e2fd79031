import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { PIN } from '../../sandbox/src/testing/client';
import type { Customer } from '../../sandbox/src/testing/client';

type Name = string | RegExp;

export type AppDriver = ReturnType<typeof appDriver>;

/** Earlier screens stay hidden in the page, so every locator asks for what is visible. */
export function appDriver(page: Page) {
  const role = (kind: Parameters<Page['getByRole']>[0], name: Name) =>
    page.getByRole(kind, { name, exact: true }).filter({ visible: true });
  const button = (name: Name) => role('button', name);
  const tap = (name: Name) => button(name).first().click();
  const text = (words: Name) =>
    page.getByText(words, { exact: true }).filter({ visible: true }).first();
  const field = (label: Name) =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator('input, textarea'))
      .filter({ visible: true });
  const testId = (id: string) => page.getByTestId(id).filter({ visible: true });

  async function enterPin(pin = PIN) {
    for (const digit of pin) await tap(digit);
  }

  /** From Home to Confirm. */
  async function choose(category: Name, destination: string, product: Name) {
    await tap(category);
    await field(/./).first().fill(destination);
    await tap(product);
  }

  return {
    page,
    button,
    tap,
    text,
    field,
    enterPin,
    choose,
    /** A chip or segment. */
    option: (name: Name) => role('radio', name),
    heading: (name: Name) => role('heading', name),
    balance: testId('balance'),
    serial: testId('serial-number'),
    clipboard: () => page.evaluate('navigator.clipboard.readText()'),

    /** Opens Home with this customer's session, as a phone that signed in earlier. */
    async openAs({ token }: Pick<Customer, 'token'>) {
      await page.goto('/health');
      await page.evaluate(`
        localStorage.setItem('topup.session', ${JSON.stringify(token)});
        localStorage.setItem('user:stage', '"signedIn"');
      `);
      await page.goto('/');
      await expect(testId('balance')).toBeVisible();
    },

    /** From Home, through the PIN. */
    async buy(category: Name, destination: string, product: Name) {
      await choose(category, destination, product);
      await enterPin();
    },

    async goHome() {
      while (!(await testId('balance').isVisible()))
        await tap(/^(Back|Kembali)$/);
    },

    /** Fails on any serious or critical violation on the screen in view. */
    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => ({ id, at: nodes.map(({ html }) => html) }));
      expect(serious).toEqual([]);
    },
  };
}
