import { expect, test } from './testing/fixtures';

async function askAmount(app, number) {
  await app.tap('E-Wallet');
  await app.field('Wallet phone number').fill(number);
  await app.option('DANA').click();
}

test('a wallet is topped up with an odd amount, after its owner is named', async ({
  app,
  customer,
}) => {
  await askAmount(app, '0812 3456 7890');
  await expect(app.text(/^\w+ CONTOH$/)).toBeVisible();
  const owner = await app.text(/^\w+ CONTOH$/).textContent();
  await app.tap(/^DANA Bebas Nominal/);
  await expect(app.text(`081234567890 · ${owner}`)).toBeVisible();
  await app.field('Amount').fill('9.999');
  await app.tap('Continue');
  await expect(app.text('From Rp10,000 to Rp2,000,000')).toBeVisible();
  await app.expectAccessible();

  await app.field('Amount').fill('Rp 37.501');
  await app.tap('Continue');
  await expect(app.heading('Confirm')).toBeVisible();
  for (const shown of [owner, 'Rp37,501', 'Rp1,000', 'Rp38,501']) {
    await expect(app.text(shown)).toBeVisible();
  }
  await app.enterPin();
  await expect(app.heading('Success')).toBeVisible();
  await expect(app.text('DANA Bebas Nominal 37.501')).toBeVisible();
  expect(await customer.balance()).toBe(100_000 - 38_501);

  await app.tap('Buy again');
  await expect(app.text('Rp37,501')).toBeVisible();
});

test('a name check that is down does not stop the sale', async ({
  app,
  customer,
}) => {
  await askAmount(app, '081234599909');
  await expect(app.text(/^We cannot check the owner’s name/)).toBeVisible();
  await app.tap(/^DANA 20\.000/);
  await app.enterPin();
  await expect(app.heading('Success')).toBeVisible();
  expect(await customer.balance()).toBe(100_000 - 20_800);
});
