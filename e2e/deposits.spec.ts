import { expect, test } from './testing/fixtures';
import { crcOf, readQr, tagsOf } from './testing/qris';

test.use({ startingBalance: 0 });

const HOUR_MS = 3_600_000;
const rupiah = (amount) => `Rp${amount.toLocaleString('en-US')}`;
const depositsOf = async (customer) =>
  (await customer.call('GET', '/deposits')).items;

async function fillIn(app, amount, method) {
  await app.tap('Top Up Balance');
  await app.field('Amount').fill(amount);
  await app.option(method).click();
}

async function startDeposit(app, customer, amount, method) {
  await fillIn(app, amount, method);
  await app.tap('Continue');
  await expect(app.heading('Deposit detail')).toBeVisible();
  return (await depositsOf(customer))[0];
}

async function expectPaid(app, balance) {
  await expect(app.text('Deposit paid')).toBeVisible();
  await expect(app.page.getByTestId('balance-now')).toContainText(
    rupiah(balance)
  );
  await app.expectAccessible();
  await app.tap('Done');
  await expect(app.balance).toHaveText(rupiah(balance));
  await expect(app.button(/Waiting for payment/)).toHaveCount(0);
}

test('a bank transfer goes from amount to paid', async ({
  app,
  page,
  customer,
  sandbox,
}) => {
  const deposit = await startDeposit(app, customer, 'Rp 50.000,00', 'Mandiri');
  await expect(page.getByRole('timer')).toHaveText('24h');
  await expect(page.getByTestId('pay-amount')).toHaveText(
    /^Rp50,(?!000)\d{3}$/
  );
  await expect(app.text('Do not round this amount')).toBeVisible();
  await expect(
    app.text(`In the name of ${deposit.accountHolder}`)
  ).toBeVisible();
  await app.expectAccessible();

  await app.tap('Copy account number');
  expect(await app.clipboard()).toBe(deposit.accountNumber);
  await app.tap('Copy amount');
  const copied = await app.clipboard();
  expect(copied).toMatch(/^50\d{3}$/);

  await app.goHome();
  await app.tap(
    new RegExp(`Waiting for payment.*${rupiah(deposit.payAmount)}`)
  );
  await sandbox.call('POST', '/sandbox/payments', {
    method: 'bank_mandiri',
    amount: Number(copied),
  });
  await expectPaid(app, deposit.payAmount);
});

test('a screenshot of the QRIS code holds a valid payment, which is then paid', async ({
  app,
  page,
  customer,
  sandbox,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await startDeposit(app, customer, '100,000', /^QRIS/);
  await expect(app.text('TOKO CONTOH')).toBeVisible();
  await app.expectAccessible();

  const payload = readQr(await page.screenshot());
  const tags = tagsOf(payload);
  expect(tags).toMatchObject({
    '00': '01',
    '01': '12',
    '53': '360',
    '54': '100000',
    '58': 'ID',
    '59': 'TOKO CONTOH',
  });
  expect(crcOf('123456789')).toBe('29B1');
  expect(payload.slice(-8)).toBe(`6304${crcOf(payload.slice(0, -4))}`);

  await sandbox.call('POST', '/sandbox/payments', {
    method: 'qris',
    amount: Number(tags['54']),
    reference: tagsOf(tags['62'])['05'],
  });
  await expectPaid(app, 100_000);
});

test('store cash goes from amount to paid, and shows in the statement', async ({
  app,
  customer,
}) => {
  await app.tap('Top Up Balance');
  await app.option('200,000').click();
  await app.option(/^Store cash/).click();
  await app.expectAccessible();
  await app.tap('Continue');
  await app.tap('Copy payment code');
  expect(await app.clipboard()).toBe((await depositsOf(customer))[0].payCode);
  await expect(app.text(/^Tell the cashier at Contoh Mart/)).toBeVisible();
  await app.tap('Pay with play money');
  await expectPaid(app, 200_000);

  await customer.settled(
    (await customer.buy({ destination: '081234599901' })).id
  );
  await app.tap('Statement');
  await expect(app.button(/Balance Rp/)).toHaveText([
    /^Refund: .*\+Rp25,000.*Balance Rp200,000$/,
    /-Rp25,000.*Balance Rp175,000$/,
    /^Deposit: Store cash\+Rp200,000.*Balance Rp200,000$/,
  ]);
  await app.expectAccessible();
  await app.tap(/^Deposit: /);
  await expect(app.text('Deposit paid')).toBeVisible();
  await app.tap('Back');
  await app.tap(/^Refund: /);
  await expect(app.text('Failed, balance refunded')).toBeVisible();
});

test('an expired deposit hides its code, and says what to do after a late payment', async ({
  app,
  page,
  customer,
  sandbox,
}) => {
  const deposit = await startDeposit(app, customer, '30000', /^QRIS/);
  await expect(page.getByRole('img', { name: 'QRIS code' })).toBeVisible();
  await sandbox.advance(30 * 60);

  await expect(app.text('Deposit expired')).toBeVisible();
  await expect(page.getByRole('img', { name: 'QRIS code' })).toHaveCount(0);
  await expect(
    app.text(new RegExp(`reference ${deposit.reference} to support`))
  ).toBeVisible();
  await app.expectAccessible();
  await app.tap('Make a new deposit');
  await expect(app.field('Amount')).toBeVisible();
});

test('a deposit is cancelled only after a question', async ({
  app,
  page,
  customer,
}) => {
  await startDeposit(app, customer, '75.000', 'BSI');
  await app.tap('Cancel deposit');
  await app.tap('Keep it');
  expect((await depositsOf(customer))[0].status).toBe('waiting');

  await app.tap('Cancel deposit');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel deposit' })
    .click();
  await expect(app.text('Deposit cancelled')).toBeVisible();
  await expect(app.button('Copy account number')).toHaveCount(0);
  await app.goHome();
  await app.tap('Deposits');
  await expect(app.button(/^BSI transfer.*Cancelled$/)).toBeVisible();
  await app.expectAccessible();
});

for (const hours of [-1, 1]) {
  test(`the countdown is right with the phone's clock ${hours} h off`, async ({
    app,
    page,
    customer,
    sandbox,
  }) => {
    await page.clock.setSystemTime(
      (await sandbox.now()).getTime() + hours * HOUR_MS
    );
    await page.reload();
    await startDeposit(app, customer, '20000', /^QRIS/);
    await expect(page.getByRole('timer')).toHaveText(/^29:\d\d$/);
  });
}

test('a retry after a lost reply finds the same deposit', async ({
  app,
  page,
  customer,
}) => {
  await fillIn(app, '60000', 'BCA');
  await page.route(
    '**/deposits',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await app.tap('Continue');
  await expect(
    app.text(/Trying again will not make a second deposit/)
  ).toBeVisible();
  await app.tap('Continue');

  await expect(app.heading('Deposit detail')).toBeVisible();
  const deposits = await depositsOf(customer);
  expect(deposits).toHaveLength(1);
  await expect(page.getByTestId('pay-amount')).toHaveText(
    rupiah(deposits[0].payAmount)
  );
});

test('an unclear or out-of-range amount is explained, and makes no deposit', async ({
  app,
  customer,
}) => {
  await fillIn(app, '12.500,75', 'BCA');
  await app.tap('Continue');
  await expect(app.text('Enter whole rupiah, such as 50,000.')).toBeVisible();
  for (const amount of ['9999', '10.000.001']) {
    await app.field('Amount').fill(amount);
    await app.tap('Continue');
    await expect(
      app.text('Enter an amount from Rp10,000 to Rp10,000,000.')
    ).toBeVisible();
  }
  expect(await depositsOf(customer)).toEqual([]);
});

test('offline, a waiting deposit can be read but none made or cancelled', async ({
  app,
  context,
  customer,
}) => {
  await startDeposit(app, customer, '50000', 'BRI');
  await app.goHome();
  await app.tap('Top Up Balance');
  await context.setOffline(true);
  await expect(app.button('Continue')).toBeDisabled();
  await app.goHome();
  await app.tap(/Waiting for payment/);
  await expect(app.button('Copy account number')).toBeEnabled();
  await expect(app.button('Cancel deposit')).toBeDisabled();
});
