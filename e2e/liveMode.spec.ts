import { json } from 'node:stream/consumers';
import { test as base, expect } from '@playwright/test';
import { WORDING_NAMES } from '../sandbox/src/supplier/h2h/wordings';
import { randomPhone } from '../sandbox/src/testing/client';
import { spawnTopup } from '../sandbox/src/testing/launch';
import { startLiveShop, waitOutMidnight } from '../system/testing/liveShop';
import { startPostgres } from '../system/testing/postgres';
import { appDriver } from './testing/appDriver';

const test = base.extend({
  shop: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const postgres = await startPostgres();
      const shop = await startLiveShop(await postgres.createDatabase());
      await use(shop);
      await shop.stop();
      postgres.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ shop }, use) => use(shop.url),
});

const plain = (text) => text.replace(/[\s-]/g, '');
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

async function books({ env }) {
  const run = spawnTopup(['books', '--from', '2020-01-01', '--json'], env);
  const printed = json(run.child.stdout);
  expect(await run.exited).toBe(0);
  return printed;
}

for (const [turn, wording] of WORDING_NAMES.entries()) {
  test(`topup serve sells credit, a token, a batch and a bill in the ${wording} wording`, async ({
    page,
    shop,
  }) => {
    test.slow();
    await shop.supplier.set({ wording });
    const user = await shop.signUp(1_000_000);
    const deposited = await user.balance();
    const app = appDriver(page);
    const delivered = async () => (await shop.supplier.purchases()).at(-1);
    const expectSuccess = async () => {
      await expect(app.heading('Success')).toBeVisible();
      await expect(page.locator('body')).not.toContainText(
        /\b(saldo|sld|stok|m-bal|trxid|trx ke)\b/i,
        { useInnerText: true }
      );
    };
    await app.openAs(user);

    await app.buy('Credit', randomPhone(), /Telkomsel 10\.000/);
    await expectSuccess();
    await expect(app.serial).toHaveText((await delivered()).sn);

    await app.goHome();
    await app.buy('Electricity Token', `1400000000${turn}`, /PLN 20\.000/);
    await expectSuccess();
    const [token] = (await delivered()).sn.split('/');
    expect(plain(await app.serial.textContent())).toBe(plain(token));

    await app.goHome();
    await app.tap('Voucher Activation');
    await app.tap(/Aktivasi Telkomsel 1,5 GB/);
    await app.option('Range').click();
    await app.field('First serial').fill(`10${turn}000099900`);
    await app.field('Last serial').fill(`10${turn}000099901`);
    await app.tap('Continue');
    await app.enterPin();
    await expect(app.text('1 of 2 activated')).toBeVisible();
    await expect(app.text('1 failed')).toBeVisible();

    await app.goHome();
    await waitOutMidnight();
    await app.tap('Bills');
    await app.tap('PLN Pascabayar');
    await app.field('Customer ID').fill(`53000${turn}099908`);
    await app.tap('Check bill');
    await app.tap(/^Pay Rp/);
    await app.enterPin();
    await expectSuccess();

    const { items } = await user.call('GET', '/transactions?status=success');
    expect(items).toHaveLength(4);
    const { bill, price: paid } = items[0];
    expect(bill).toMatchObject({ months: 3, penalty: 6000, adminFee: 9000 });
    expect((await delivered()).sn).toContain(String(paid));
    const left = deposited - sum(items.map(({ price }) => price));
    await app.goHome();
    await expect(app.balance).toHaveText(`Rp${left.toLocaleString('en')}`);

    const charged = (await shop.supplier.purchases()).filter(
      ({ status }) => status === 'success'
    );
    expect(await books(shop)).toMatchObject({
      orders: charged.length,
      cost: sum(charged.map(({ cost }) => cost)),
      ordersAtListedCost: 0,
    });
  });
}
