import { expect, test } from './testing/fixtures';

test('the browser’s Back button steps back through the screens', async ({
  app,
  page,
  customer,
}) => {
  await app.choose('Data', customer.phone, /Internet 4 GB/);
  await expect(app.heading('Confirm')).toBeVisible();

  await page.goBack();
  await expect(app.field('Phone number')).toHaveValue(customer.phone);
  await page.goBack();
  await expect(app.balance).toBeVisible();
});

test('the app asks nothing of any other host', async ({
  app,
  page,
  sandbox,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const customer = await sandbox.signUp({ balance: 100_000 });
  await app.openAs(customer);
  await app.buy('Data', customer.phone, /Internet 4 GB/);
  await expect(app.serial).toBeVisible();

  expect([...origins]).toEqual([sandbox.url]);
});
