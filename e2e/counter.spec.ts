import { readFile } from 'node:fs/promises';
import { expect, test } from './testing/fixtures';
import { paperOf, printedBy, sell } from './testing/shop';

test.use({ startingBalance: 1_000_000 });

const DATA = /^Telkomsel Internet 4 GB/;
const rupiah = (amount) => `Rp${amount.toLocaleString('en')}`;

/** Every click that the page gets while `steps` run, apart from the PIN's digits. */
async function tapsIn({ page }, steps) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= ({ target }) => {
      window.taps += /^\d$/.test(target.textContent) ? 0 : 1;
    };
    document.addEventListener('click', window.countTap, true);
  });
  await steps();
  return page.evaluate(() => window.taps);
}

/** The number goes wherever the focus is. */
async function typeAndBuy(app, destination, product, result = 'Success') {
  await expect(app.field(/./).first()).toBeFocused();
  await app.page.keyboard.type(destination);
  await app.tap(product);
  await app.enterPin();
  await expect(app.heading(result)).toBeVisible();
}

async function saveDialog(app, button = 'Save') {
  await app.tap(button);
  await expect(app.button('Cancel')).toHaveCount(0);
}

async function setPrices(app) {
  await app.tap('Profile');
  await app.tap('Selling prices');
  await app.tap(/^All products/);
  await app.expectAccessible();
  await saveDialog(app);
  await expect(app.text('+Rp2,000, rounded up to Rp500')).toBeVisible();

  await app.tap('Mark-up for a category');
  await app.option('Electricity Token').click();
  await app.field('Add').fill('1.000');
  await app.field('And a percentage of the cost').fill('7,5');
  await app.option('1,000').click();
  await saveDialog(app);
  await app.expectAccessible();

  await app.field('Find a product').fill('telkomsel internet 4 gb');
  await app.tap(DATA);
  await app.field('Selling price').fill('28');
  await app.tap('Save');
  await expect(app.text('Did you mean Rp28,000?')).toBeVisible();
  await app.tap('Use Rp28,000');
  await expect(app.text('Profit Rp3,000')).toBeVisible();
  await app.goHome();
}

test('a shop sets its prices, makes 20 sales in few taps, and closes the day', async ({
  app,
  page,
  customer,
}) => {
  test.slow();
  await setPrices(app);

  const fromHome = async (category, ...sale) => {
    await app.goHome();
    return tapsIn(app, async () => {
      await app.tap(category);
      await typeAndBuy(app, ...sale);
    });
  };
  const next = async (...sale) => {
    expect(await tapsIn(app, () => app.tap('New order'))).toBe(1);
    await typeAndBuy(app, ...sale);
  };

  expect(await fromHome('Data', '081234560001', DATA)).toBe(2);
  let paper;
  expect(
    await tapsIn(app, async () => (paper = await printedBy(app, 'Print')))
  ).toBe(1);
  expect(paper.match(/Rp[\d,]+/g)).toEqual(['Rp28,000']);
  await app.tap('Add the customer’s name');
  await app.field('Customer’s name').fill('Bu Ani');
  await saveDialog(app);
  const unpaid = page.getByRole('checkbox', { name: /has not paid/ });
  await unpaid.click();
  await expect(unpaid).toBeChecked();
  await app.expectAccessible();

  expect(await tapsIn(app, () => app.tap('Receipt'))).toBe(1);
  await expect(paperOf(app)).toContainText('TotalRp28,000');
  for (let n = 2; n <= 7; n += 1) await next(`08123456000${n}`, DATA);
  await next('081234599901', DATA, 'Failed, balance refunded');
  await expect(app.button('New order')).toBeVisible();

  const TOKEN = /^Token PLN 20.000/;
  expect(await fromHome('Electricity Token', '14000007351', TOKEN)).toBe(2);
  for (const meter of ['14000007352', '14000007353']) await next(meter, TOKEN);
  expect(await fromHome('E-Wallet', '081234560008', /^DANA 10.000/)).toBe(2);
  await next('081234560009', /^OVO 10.000/);
  expect(await fromHome('Game Voucher', '123456789', /^Free Fire 70 /)).toBe(2);

  await app.goHome();
  await app.tap('Bills');
  await app.tap(/^PLN Pascabayar/);
  await app.field(/./).first().fill('530000011111');
  await page.keyboard.press('Enter');
  await app.tap(/^Pay Rp/);
  await app.enterPin();
  await expect(app.heading('Success')).toBeVisible();
  const [bill] = (await customer.call('GET', '/transactions')).items;

  await app.goHome();
  await app.tap('Voucher Activation');
  await app.tap(/Aktivasi Telkomsel 1,5 GB/);
  await app.option('Range').click();
  await app.field('First serial').fill('001234500001');
  await app.field('Last serial').fill('001234500005');
  await app.tap('Continue');
  await app.enterPin();
  await expect(app.text('5 of 5 activated')).toBeVisible();

  const sold = [
    [7, 25_000, 28_000],
    [3, 20_500, 24_000],
    [2, 10_800, 13_000],
    [1, 9500, 11_500],
    [1, bill.price, bill.price + 2000],
    [5, 9000, 11_000],
  ];
  const [cost, sales] = [1, 2].map((column) =>
    sold.reduce((sum, row) => sum + row[0] * row[column], 0)
  );
  expect((await customer.call('GET', '/transactions')).items).toHaveLength(20);
  expect(await customer.balance()).toBe(1_000_000 - cost);

  await app.goHome();
  await app.tap('History');
  await expect(app.button(/Aktivasi Telkomsel/)).toHaveCount(1);
  await expect(app.button(/Aktivasi Telkomsel/)).toContainText(
    'Rp55,0005 vouchers'
  );
  await app.field(/^Number, name/).fill('ani');
  await expect(app.button(/081234560001 · Bu Ani/)).toContainText('Unpaid');
  await expect(app.button(/Aktivasi Telkomsel/)).toHaveCount(0);

  await app.tap('Day close');
  await expect(page.getByTestId('trade')).toHaveText(
    `19 successful salesSales${rupiah(sales)}Cost-${rupiah(cost)}Profit${rupiah(sales - cost)}` +
      `Paid by customers${rupiah(sales - 28_000)}UnpaidRp28,000`
  );
  await expect(page.getByTestId('movements')).toHaveText(
    `Opening balanceRp0Deposits+Rp1,000,000Cost-${rupiah(cost)}Closing balance${rupiah(1_000_000 - cost)}`
  );
  await app.expectAccessible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tap('Export sales (CSV)'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^sales_\d{4}-\d\d-\d\d\.csv$/);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\ufeffTime,Reference(.*\r\n){21}$/);

  await app.tap('Unpaid sales');
  await app.expectAccessible();
  await app.tap('All paid: Bu Ani');
  await saveDialog(app, 'All paid');
  await expect(app.heading('Nobody owes you')).toBeVisible();
  await app.tap('Back');
  await expect(page.getByTestId('trade')).toContainText('UnpaidRp0');
});

test('with costs hidden, no screen of a sale shows one', async ({
  app,
  page,
  customer,
}) => {
  await customer.call('PUT', '/selling-rules/all', { amount: 2111 });
  await sell(customer, { destination: '081234599901' });
  await page.reload();
  await app.tap('Data');
  await app.field('Phone number').fill('081234567890');
  await expect(app.button(DATA)).toContainText(/Rp27,111.*Your cost Rp25,000/);
  await app.goHome();
  await app.tap('Profile');
  await app.tap('Selling prices');
  await page.getByRole('checkbox', { name: /Hide my costs/ }).click();
  await app.goHome();

  // Every selling price here ends in 111, and no cost or balance does.
  async function expectOnlySellingPrices() {
    const figures = page.getByText(/Rp\d/).filter({ visible: true });
    await expect(figures.first()).toBeVisible();
    expect(
      (await figures.allTextContents()).filter(
        (text) => !/Rp[\d,]*111$/.test(text)
      )
    ).toEqual([]);
  }
  await app.tap('Data');
  await app.field('Phone number').fill('081234567890');
  await expectOnlySellingPrices();
  await app.tap(DATA);
  await expect(app.text('Enter your PIN to pay')).toBeVisible();
  await expectOnlySellingPrices();
  await app.enterPin();
  await expect(app.heading('Success')).toBeVisible();
  await expectOnlySellingPrices();
  await app.tap('Edit selling price');
  await expectOnlySellingPrices();
  await app.tap('Cancel');
  await app.goHome();
  await app.tap('History');
  await expect(app.text('1 successful sale')).toBeVisible();
  await expectOnlySellingPrices();
  await app.tap(/081234599901/);
  await expect(app.heading('Failed, balance refunded')).toBeVisible();
  await expectOnlySellingPrices();
});
