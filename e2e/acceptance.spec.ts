import { PIN, randomPhone } from '../sandbox/src/testing/client';
import { expect, test } from './testing/fixtures';

const NUMBER = '081234567890';
const DATA_25 = /Telkomsel Internet 4 GB.*Rp25,000/;

async function latest(customer, list) {
  return (await customer.call('GET', list)).items[0];
}

/** Buys through the screens, and stops on the pending status. */
async function buyPending(app, sandbox, customer) {
  await sandbox.setSupplier('hold');
  await app.buy('Data', NUMBER, DATA_25);
  await expect(app.heading('Pending')).toBeVisible();
  return latest(customer, '/transactions');
}

async function depositByBank(app) {
  await app.tap('Top Up Balance');
  await app.field('Amount').fill('50,000');
  await app.option(/BCA/).click();
  await app.tap('Continue');
  await expect(app.text(/^Waiting/)).toBeVisible();
}

test('1. a new number signs up and sees Rp0 with an empty history', async ({
  app,
  page,
  sandbox,
}) => {
  const phone = randomPhone();
  await page.goto('/');
  await app.field('Mobile number').fill(`+62 ${phone.slice(1)}`);
  await app.tap('Send code');
  await expect(app.field('Code')).toBeVisible();
  await app.field('Code').fill(await sandbox.codeFor(phone));
  await app.field('Your name').fill('Siti');
  await app.field('6-digit PIN').fill(PIN);
  await app.field('Repeat the PIN').fill(PIN);
  await app.tap('Continue');

  await expect(app.balance).toHaveText('Rp0');
  await expect(app.text('No transactions yet')).toBeVisible();
});

test.describe('with an empty balance', () => {
  test.use({ startingBalance: 0 });

  test('2. a 50,000 bank deposit waits for a unique amount for 24h', async ({
    app,
    customer,
  }) => {
    await depositByBank(app);

    const { payAmount, status } = await latest(customer, '/deposits');
    expect(status).toBe('waiting');
    expect(payAmount).toBeGreaterThanOrEqual(50_001);
    expect(payAmount).toBeLessThanOrEqual(50_999);
    await expect(app.text(`Rp${payAmount.toLocaleString('en')}`)).toBeVisible();
    await expect(app.text(/^24h\b/)).toBeVisible();
  });

  test('3. a matching payment marks the deposit paid and credits payAmount', async ({
    app,
    sandbox,
    customer,
  }) => {
    await depositByBank(app);
    const deposit = await latest(customer, '/deposits');
    await sandbox.pay(deposit);

    await expect(app.text('Deposit paid')).toBeVisible();
    await app.goHome();
    await expect(app.balance).toHaveText(
      `Rp${deposit.payAmount.toLocaleString('en')}`
    );
  });
});

test('4. buying a 25,000 package from 100,000 leaves 75,000 and is pending', async ({
  app,
  sandbox,
  customer,
}) => {
  const order = await buyPending(app, sandbox, customer);

  expect(order).toMatchObject({
    status: 'pending',
    destination: NUMBER,
    price: 25_000,
  });
  await app.goHome();
  await expect(app.balance).toHaveText('Rp75,000');
  await expect(app.button(new RegExp(`${NUMBER}.*Pending`))).toBeVisible();
});

test('5. a success shows its SN on the receipt, and the toggle enlarges it', async ({
  app,
  page,
  sandbox,
  customer,
}) => {
  const sn = '04250000000211122233';
  const { id } = await buyPending(app, sandbox, customer);
  await sandbox.sendResult(id, 'success', { sn });
  await expect(app.heading('Success')).toBeVisible();

  await app.tap('Receipt');
  await expect(app.heading('Receipt')).toBeVisible();
  await expect(app.serial).toHaveText(sn);
  const firstGroup = app.serial.getByText('0425');
  await expect(firstGroup).toHaveCSS('font-size', '16px');
  await page.getByRole('checkbox', { name: 'SN large' }).click();
  await expect(firstGroup).toHaveCSS('font-size', '32px');
});

test('6. a failure is refunded and the balance returns', async ({
  app,
  sandbox,
  customer,
}) => {
  const { id } = await buyPending(app, sandbox, customer);
  expect(await customer.balance()).toBe(75_000);
  await sandbox.sendResult(id, 'failed');

  await expect(app.heading('Failed, balance refunded')).toBeVisible();
  await app.goHome();
  await expect(app.balance).toHaveText('Rp100,000');
});

test('7. a selling price of 27,000 shows on the receipt and leaves the balance alone', async ({
  app,
  customer,
}) => {
  await app.buy('Data', NUMBER, DATA_25);
  await app.tap('Edit selling price');
  await app.field('Selling price').fill('27000');
  await app.tap('Save');
  await expect(app.field('Selling price')).toBeHidden();

  await app.tap('Receipt');
  await expect(app.heading('Receipt')).toBeVisible();
  await expect(app.text('Rp27,000')).toBeVisible();
  await expect(app.text('Rp25,000')).toBeHidden();
  await app.goHome();
  await expect(app.balance).toHaveText('Rp75,000');
  expect(await customer.balance()).toBe(75_000);
});

test('8. a failed transaction has no selling-price control', async ({
  app,
  sandbox,
  customer,
}) => {
  const { id } = await buyPending(app, sandbox, customer);
  await sandbox.sendResult(id, 'failed');
  await app.goHome();
  await app.tap(/Failed, balance refunded/);

  await expect(app.heading('Failed, balance refunded')).toBeVisible();
  await expect(app.text(/selling price/i)).toBeHidden();
  await expect(app.button(/edit/i)).toBeHidden();
});

test('9. after three wrong PINs a fourth attempt is told of 15 minutes', async ({
  app,
  customer,
}) => {
  const lockMessage = app.text('Too many wrong PINs. Try again in 15 minutes.');
  await app.choose('Data', NUMBER, DATA_25);
  for (const answer of [
    app.text('Wrong PIN. 2 tries left.'),
    app.text('Wrong PIN. 1 try left.'),
    lockMessage,
  ]) {
    await app.enterPin('000000');
    await expect(answer).toBeVisible();
  }

  await app.goHome();
  await app.choose('Credit', NUMBER, /Telkomsel 10\.000/);
  await expect(lockMessage).toBeVisible();
  await expect(app.button('1')).toBeHidden();
  expect(await customer.balance()).toBe(100_000);
});

test.describe('with enough for a bill', () => {
  test.use({ startingBalance: 1_000_000 });

  test('10. paying an inquiry older than 10 minutes asks for a new one and debits nothing', async ({
    app,
    sandbox,
    customer,
  }) => {
    await app.tap('Bills');
    await app.tap('PLN Pascabayar');
    await app.field('Customer ID').fill('530000000001');
    await app.tap('Check bill');
    await expect(app.button(/^Pay Rp/)).toBeVisible();
    await sandbox.advance(10 * 60 + 1);
    await app.tap(/^Pay Rp/);

    await expect(app.text(/inquiry has expired/)).toBeVisible();
    await expect(app.button('New inquiry')).toBeVisible();
    expect(await customer.balance()).toBe(1_000_000);
    expect(await latest(customer, '/transactions')).toBeUndefined();
  });
});

test('11. offline, Home shows the banner and the cached balance, and Buy is disabled', async ({
  app,
  context,
  customer,
}) => {
  await expect(app.button('Buy')).toBeEnabled();
  await expect(app.button('Data')).toBeEnabled();
  await context.setOffline(true);
  // Money that the phone cannot have heard of.
  await customer.fund(10_000);

  await expect(app.text(/^You are offline/)).toBeVisible();
  await expect(app.balance).toHaveText('Rp100,000');
  for (const name of ['Buy', 'Data', 'Top Up Balance']) {
    await expect(app.button(name)).toBeDisabled();
  }

  await context.setOffline(false);
  await expect(app.balance).toHaveText('Rp110,000');
  await expect(app.button('Buy')).toBeEnabled();
});

test('12. deleting the account is refused, with the reason, while an order is pending', async ({
  app,
  page,
  sandbox,
  customer,
}) => {
  await buyPending(app, sandbox, customer);
  await app.goHome();
  await app.tap('Profile');
  await app.tap('Delete account');
  await page.getByRole('checkbox').click();
  await app.tap('Delete account');
  await app.enterPin();

  await expect(app.text(/You have a pending transaction/)).toBeVisible();
  expect(await customer.balance()).toBe(75_000);
});
