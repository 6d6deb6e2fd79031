import { bcaStatement } from '../sandbox/src/bank/transfers';
import { DEMO_STAFF } from '../sandbox/src/demoStaff';
import { expect, test } from './testing/fixtures';

test.describe('on a small phone, in Indonesian', () => {
  test.use({
    locale: 'id-ID',
    viewport: { width: 320, height: 568 },
    startingBalance: 0,
  });

  test('a short payment is shown, also after expiry, and nobody is asked to pay again', async ({
    app,
    customer,
    sandbox,
  }) => {
    // An earlier test's unpaid deposit may have left the listener quiet.
    await sandbox.signUp({ balance: 10_000 });
    await app.tap('Isi Saldo');
    await app.field('Jumlah').fill('10.000.000');
    await app.option(/^QRIS/).click();
    await app.tap('Lanjut');
    await expect(app.text('Saldo bertambah otomatis.')).toBeVisible();
    const [deposit] = (await customer.call('GET', '/deposits')).items;

    await sandbox.pay(deposit, { amount: 9_999_000 });
    await expect(
      app.text('Rp9.999.000 menunggu diperiksa admin')
    ).toBeVisible();
    await expect(app.text('Cara membayar')).toBeHidden();
    await app.expectAccessible();
    await app.tap('Selesai');
    await expect(app.button(/Pembayaran diperiksa/)).toBeVisible();

    await sandbox.advance(31 * 60);
    await app.tap('Isi Saldo');
    await app.tap('Deposit');
    await app.tap(/Diperiksa/);
    await expect(
      app.text('Jumlahnya berbeda dari yang diminta.')
    ).toBeVisible();
    await expect(app.button('Buat deposit baru')).toBeHidden();
  });

  test('when no total is free, the nearest amount is one tap away', async ({
    app,
    customer,
  }) => {
    // Filling a bank's totals takes a thousand deposits, which the server's tests make.
    await app.page.route(
      '**/deposits',
      (route) =>
        route.fulfill({
          status: 422,
          headers: { 'x-server-time': new Date().toISOString() },
          json: {
            error: {
              code: 'no_unique_code',
              message: '',
              nearestAmount: 101_000,
            },
          },
        }),
      { times: 1 }
    );
    await app.tap('Isi Saldo');
    await app.field('Jumlah').fill('100.000');
    await app.option('BCA').click();
    await app.tap('Lanjut');
    await app.tap('Ganti jadi Rp101.000');
    await expect(app.page.getByTestId('pay-amount')).toHaveText(
      /^Rp101\.\d{3}$/
    );
    expect((await customer.call('GET', '/deposits')).items).toHaveLength(1);
  });
});

test('staff load a statement, follow a suggestion, and move the credit', async ({
  app,
  page,
  sandbox,
}) => {
  await page.setViewportSize({ width: 1200, height: 800 });
  const exact = await sandbox.signUp();
  const rounder = await sandbox.signUp({ name: 'Wati Lestari' });
  const owner = await sandbox.signUp({ name: 'Wati Rahayu' });
  const { accountNumber, payAmount } = await exact.deposit(120_000);
  await rounder.deposit(130_000);
  await owner.deposit(130_000);
  const paidAt = await sandbox.now();
  async function send(button, fields = {}) {
    const form = page.getByRole('form', { name: button });
    for (const [label, value] of Object.entries({
      Reason: 'Checked',
      ...fields,
    })) {
      await form.getByLabel(label, { exact: true }).fill(value);
    }
    await form.getByRole('button').click();
  }
  const open = (name) => page.getByRole('link', { name, exact: true }).click();

  await page.goto('/office');
  await page.getByLabel('Username').fill(DEMO_STAFF.username);
  await page.getByLabel('Password').fill(DEMO_STAFF.password);
  await app.tap('Sign in');
  await open('Statements');
  const rows = [
    { amount: payAmount, paidAt },
    { amount: 130_000, paidAt, payer: 'W LESTARI <b>' },
  ];
  await page.getByLabel('File').setInputFiles({
    name: 'mutasi.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(bcaStatement(accountNumber, rows)),
  });
  await app.tap('Preview');
  await expect(
    page.getByRole('row', { name: /W LESTARI <b>.*Left for staff/ })
  ).toBeVisible();
  await app.expectAccessible();
  await send('Import the statement');
  await expect(page.getByText('1 credited, 1 left for staff')).toBeVisible();
  expect(await exact.balance()).toBe(payAmount);

  await open('Payments');
  await app.expectAccessible();
  await open('Rp130,000');
  await app.expectAccessible();
  await page.getByRole('link', { name: 'Choose' }).first().click();
  await send('Credit Rp130,000');
  expect(await rounder.balance()).toBe(130_000);

  await send('Move Rp130,000', {
    'Deposit reference or phone number': owner.phone,
  });
  await expect(page.getByRole('alert')).toContainText('belongs to Wati Rahayu');
  await send('Move Rp130,000');
  await expect(page.getByRole('status')).toHaveText('Credit moved.');
  expect([await rounder.balance(), await owner.balance()]).toEqual([
    0, 130_000,
  ]);

  await open('Deposits');
  await expect(
    page.getByRole('row', { name: /Wati Rahayu.*Paid/ })
  ).toBeVisible();
  await app.expectAccessible();
  await page.goto('/office/payments/sources');
  await expect(page.getByText('Never forward SMS')).toBeVisible();
  await app.expectAccessible();
});
