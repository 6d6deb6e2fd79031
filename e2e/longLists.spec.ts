import { expect, test } from './testing/fixtures';

test('a game is found among many, by its initials', async ({
  app,
  page,
  customer,
}) => {
  await page.route('**/catalogue?category=game_voucher', async (route) => {
    const response = await route.fetch();
    const { products } = await response.json();
    const others = Array.from({ length: 60 }, (_, number) => ({
      ...products[0],
      code: `ARCADE${number}`,
      operator: `Arcade ${number}`,
    }));
    await route.fulfill({
      response,
      json: { products: [...others, ...products] },
    });
  });
  await app.tap('Game Voucher');
  await app.field('Game user ID').fill('123456789');
  await expect(app.option(/./)).toHaveCount(3);
  await app.tap(/^Search all 6\d$/);
  await expect(app.field('Search by name')).toBeFocused();
  await app.expectAccessible();
  await app.field('Search by name').fill('zz');
  await expect(app.text(/^None has that name/)).toBeVisible();
  await app.field('Search by name').fill('ff');
  await app.option('Free Fire').click();

  await expect(app.option('Free Fire')).toBeChecked();
  await app.tap(/^Free Fire .*Rp/);
  await app.enterPin();
  await expect(app.heading('Success')).toBeVisible();
  const { items } = await customer.call('GET', '/transactions');
  expect(items).toMatchObject([{ operator: 'Free Fire' }]);
});

test('a biller is found by its kind', async ({ app, sandbox }) => {
  await app.openAs(await sandbox.signUp());
  await app.tap('Bills');
  await app.field('Search billers').fill('water');
  await expect(app.button('PLN Pascabayar')).toBeHidden();
  await expect(app.button(/^PDAM/).first()).toBeVisible();
  await app.tap('Clear search');
  await expect(app.button('PLN Pascabayar')).toBeVisible();
});
