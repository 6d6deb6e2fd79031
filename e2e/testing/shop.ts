import type { OrderRequest, Transaction } from '@topup/contract';
import type { Customer } from '../../sandbox/src/testing/client';
import type { AppDriver } from './appDriver';

export const paperOf = (app: AppDriver) =>
  app.page.getByTestId('paper').filter({ visible: true });

/** Through the API, up to its result. */
export async function sell(customer: Customer, order: Partial<OrderRequest>) {
  return customer.settled((await customer.buy(order)).id);
}

/** Restarts the app and opens one of Home's recent sales. */
export async function openReceipt(
  app: AppDriver,
  { destination }: Transaction
) {
  await app.page.reload();
  await app.tap(new RegExp(destination));
  await app.tap('Receipt');
}

/** The text that this button hands to the share sheet. */
export async function sharedBy(app: AppDriver, button: string | RegExp) {
  await app.tap(button);
  const text = await app.page.locator('dialog pre').textContent();
  await app.tap('Close');
  return text;
}

/** All that the browser would put on paper after this button, line by line. */
export async function printedBy(app: AppDriver, button: string | RegExp) {
  const { page } = app;
  await page.evaluate(`
    window.printCount = 0;
    window.print = () => void (window.printCount += 1);
  `);
  await app.tap(button);
  await page.waitForFunction('window.printCount === 1');
  await page.emulateMedia({ media: 'print' });
  const text = await page.locator('body').innerText();
  await page.emulateMedia({ media: 'screen' });
  return text;
}
