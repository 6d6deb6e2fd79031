import { expect, test } from './testing/fixtures';

const NUMBER = '081234567890';

async function openPackages(app) {
  await app.tap('Call/SMS');
  await app.field(/./).first().fill(NUMBER);
}

test('packages are filtered, sorted and bought, and the receipt says what they hold', async ({
  app,
  customer,
}) => {
  const rows = app.button(/^Telkomsel .*Rp/);
  await openPackages(app);
  await app.option('Calls').click();
  await expect(rows).toContainText([
    '110 Menit',
    '330 Menit',
    '200 Menit',
    '1100 Menit',
  ]);
  await expect(rows).toHaveCount(4);
  await app.expectAccessible();

  await app.option('8+ days').click();
  await expect(rows).toHaveText([/200 Menit/, /1100 Menit/]);
  await app.page.getByRole('checkbox', { name: /per minute/ }).click();
  await expect(rows).toHaveText([/1100 Menit.*Rp55/, /200 Menit.*Rp225/]);

  const contents = '1,000 min same network, 100 min all networks, 30 days';
  await rows.first().click();
  await expect(app.text(contents)).toBeVisible();
  await app.enterPin();
  await app.tap('Receipt');
  await expect(app.heading('Receipt')).toBeVisible();
  await expect(app.text(contents)).toBeVisible();
  expect(await customer.balance()).toBe(40_000);
});

test('packages are sorted by the shop’s own prices', async ({
  app,
  page,
  customer,
}) => {
  await customer.call('PUT', '/selling-rules/all', { amount: 20_000 });
  await page.reload();
  await openPackages(app);
  await app.option('Calls').click();
  await page.getByRole('checkbox', { name: /per minute/ }).click();
  await expect(app.button(/^Telkomsel .*Rp/)).toHaveText([
    /1100 Menit.*Rp73 a minute/,
    /330 Menit.*Rp106 a minute/,
    /110 Menit.*Rp218 a minute/,
    /200 Menit.*Rp325 a minute/,
  ]);
});

test('filters that match nothing can be cleared, and a package with only a description sells', async ({
  app,
  customer,
}) => {
  await openPackages(app);
  await app.option('Calls + SMS').click();
  await app.option('1 day').click();
  await app.tap('Show all packages');
  await app.tap(/Nelpon Malam/);
  await expect(app.text(/^Bebas nelpon ke sesama/)).toBeVisible();
  await app.enterPin();

  await expect(app.heading('Success')).toBeVisible();
  expect(await customer.balance()).toBe(93_000);
});

test.describe('at 320 dp in Indonesian', () => {
  test.use({ locale: 'id-ID', viewport: { width: 320, height: 568 } });

  test('every filter is in view, shows that it is set, and no figures collide', async ({
    app,
    page,
    customer,
  }) => {
    await app.tap('Telepon/SMS');
    await app.field(/./).first().fill(NUMBER);
    const filters = page.getByRole('radiogroup').getByRole('radio');
    await expect(filters).toHaveCount(8);
    for (const filter of await filters.all()) {
      await expect(filter).toBeInViewport({ ratio: 1 });
    }
    await app.option('8+ hari').click();
    await expect(filters.and(page.locator('[aria-checked="true"]'))).toHaveText(
      ['Semua', '8+ hari']
    );

    const figures = page.getByRole('img', { name: /^1.500 mnt sesama/ });
    const columns = await figures.evaluate((row) =>
      [...row.children].map((column) => {
        const range = document.createRange();
        range.selectNodeContents(column);
        return range.getBoundingClientRect().toJSON();
      })
    );
    expect(columns).toHaveLength(4);
    columns.slice(1).forEach(({ left, top }, before) => {
      expect(top).toBe(columns[0].top);
      expect(left - columns[before].right).toBeGreaterThanOrEqual(8);
    });

    await figures.click();
    await app.enterPin();
    await expect.poll(customer.balance).toBe(5000);
  });
});

test('a number from another operator warns before the PIN', async ({
  app,
  customer,
}) => {
  await openPackages(app);
  await app.option('XL').click();
  await app.tap(/XL SMS 200/);

  await expect(app.text(/^Enter your PIN/)).toBeVisible();
  await expect(
    app.text('This number looks like Telkomsel, but the product is for XL.')
  ).toBeVisible();
  expect(await customer.balance()).toBe(100_000);
});
