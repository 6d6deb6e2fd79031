import { expect, test } from './testing/fixtures';
import {
  openReceipt,
  paperOf,
  printedBy,
  sell,
  sharedBy,
} from './testing/shop';

test.use({ startingBalance: 1_000_000 });

const DATA_PACKAGE = /^Telkomsel Internet 4 GB/;

async function savePrice(app, typed) {
  await app.field('Selling price').fill(typed);
  await app.tap('Save');
  await expect(app.field('Selling price')).toHaveCount(0);
}

test("a shop's day: prices, receipts, a search and the totals", async ({
  app,
  page,
  customer,
}) => {
  const token = await sell(customer, {
    productCode: 'PLN20',
    destination: '14000007351',
  });
  await customer.call('PATCH', `/transactions/${token.id}`, {
    sellPrice: 23_000,
  });
  await sell(customer, { destination: '081234599901' });

  await app.buy('Data', '081234567890', DATA_PACKAGE);
  await app.tap('Edit selling price');
  await app.field('Selling price').fill('24.000');
  await expect(app.text('Loss Rp1,000')).toBeVisible();
  await app.option('+2,000').click();
  await expect(app.text('Profit Rp2,000')).toBeVisible();
  await page
    .getByRole('checkbox', { name: 'Use this price from now on' })
    .click();
  await app.expectAccessible();
  await app.tap('Save');
  await expect(app.field('Selling price')).toHaveCount(0);

  await app.goHome();
  await app.buy('Data', '081298760000', DATA_PACKAGE);
  await app.tap('Receipt');
  await expect(paperOf(app)).toContainText('TotalRp27,000');
  await app.tap('Shop details');
  await app.field('Shop name').fill('  Konter   Bu Sri ');
  await app.field('Receipt footer').fill('Jl. Melati 3\nBandung');
  await app.expectAccessible();
  await app.tap('Save');
  await expect(app.heading('Receipt')).toBeVisible();
  await app.expectAccessible();

  const [latest] = (await customer.call('GET', '/transactions')).items;
  const chat = await sharedBy(app, 'Share as text');
  const printed = await printedBy(app, 'Print');
  for (const text of [chat, printed]) {
    for (const part of [
      'Konter Bu Sri',
      '081298760000',
      latest.sn,
      latest.reference,
      'Jl. Melati 3\nBandung',
    ]) {
      expect(text).toContain(part);
    }
    expect(text.match(/Rp[\d,]+/g)).toEqual(['Rp27,000']);
  }
  expect(printed).toMatch(/^([ -~]{0,32}(\n|$))+$/);

  await app.goHome();
  await expect(app.balance).toHaveText('Rp929,500');
  await app.tap('History');
  await app.tap('Dates');
  await app.option('Today').click();
  // Cost 20,500 + 2 × 25,000; sales 23,000 + 2 × 27,000. The refunded order is in neither.
  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText(
    'Today3 successful salesCostRp70,500SalesRp77,000ProfitRp6,500'
  );
  await app.expectAccessible();

  await app.field(/^Number, name/).fill('7351');
  await expect(app.button(/081298760000/)).toHaveCount(0);
  await app.tap(/14000007351/);
  await expect(app.serial).toHaveText(token.token);
});

test('a selling price is read in any spelling, and 0 is Rp0', async ({
  app,
  customer,
}) => {
  const sale = await sell(customer, {});
  await openReceipt(app, sale);
  for (const typed of ['27.000', '27,000', 'Rp 27.000']) {
    await app.tap('Edit price');
    await savePrice(app, typed);
    await expect(paperOf(app)).toContainText('TotalRp27,000');
    expect((await customer.transaction(sale.id)).sellPrice).toBe(27_000);
    await app.tap('Edit price');
    await savePrice(app, '0');
    await expect(paperOf(app)).toContainText('TotalRp0');
  }

  await app.tap('Edit price');
  await app.field('Selling price').fill('100.000.001');
  await app.tap('Save');
  await expect(app.text('The most is Rp100,000,000.')).toBeVisible();
  expect((await customer.transaction(sale.id)).sellPrice).toBe(0);
  expect(await customer.balance()).toBe(975_000);
});

test('pending and refunded transactions offer no selling price', async ({
  app,
  page,
  customer,
  sandbox,
}) => {
  await sandbox.setSupplier('hold');
  const order = await customer.buy();
  await page.reload();
  await app.tap(new RegExp(order.destination));
  await expect(app.button('Back to Home')).toBeVisible();
  await expect(app.button('Edit selling price')).toHaveCount(0);
  await sandbox.sendResult(order.id, 'failed');
  await expect(app.text('Failed, balance refunded')).toBeVisible();
  await expect(app.button('Edit selling price')).toHaveCount(0);
});

test("a biller keeps the shop's fee, until it is removed", async ({
  app,
  page,
  customer,
}) => {
  async function payBill(customerId) {
    const { id } = await customer.call('POST', '/inquiries', {
      billerCode: 'PLNBILL',
      customerId,
    });
    return sell(customer, {
      productCode: 'PLNBILL',
      destination: customerId,
      inquiryId: id,
    });
  }
  await openReceipt(app, await payBill('530000011111'));
  await app.tap('Edit price');
  await app.option('+2,000').click();
  await page.getByRole('checkbox', { name: /Add this Rp2,000 fee/ }).click();
  await app.tap('Save');
  await expect(app.field('Selling price')).toHaveCount(0);

  const next = await payBill('530000022222');
  await openReceipt(app, next);
  const figures = (await sharedBy(app, 'Share as text')).match(/Rp[\d,]+/g);
  expect(figures.map((figure) => Number(figure.replace(/\D/g, '')))).toEqual([
    next.bill.amount,
    next.bill.adminFee + 2000,
    next.price + 2000,
  ]);

  await app.goHome();
  await app.tap('Profile');
  await app.tap('Selling prices');
  await expect(app.text('Your fee on each sale')).toBeVisible();
  await app.expectAccessible();
  await app.tap(/^PLN Pascabayar/);
  await app.tap('Remove this price');
  await expect(app.text(/^Find a product to give it/)).toBeVisible();
  const last = await payBill('530000033333');
  expect(last.sellPrice).toBe(last.price);
});

test('a failed save keeps what was typed, and says which part was saved', async ({
  app,
  page,
  customer,
}) => {
  await openReceipt(app, await sell(customer, {}));
  await page.route('**/selling-prices/*', (route) => route.abort(), {
    times: 1,
  });
  await app.tap('Edit price');
  await page
    .getByRole('checkbox', { name: 'Use this price from now on' })
    .click();
  await app.field('Selling price').fill('28000');
  await app.tap('Save');
  await expect(
    app.text('Saved for this sale, but not for later ones')
  ).toBeVisible();
  await expect(app.field('Selling price')).toHaveValue('28000');
  await app.tap('Save');
  await expect(app.field('Selling price')).toHaveCount(0);
  expect((await sell(customer, {})).sellPrice).toBe(28_000);
});
