import { PIN } from '../sandbox/src/testing/client';
import { expect, test } from './testing/fixtures';

const DATA_25 = /Telkomsel Internet 4 GB/;

test.use({ startingBalance: 1_000_000 });

async function orders(customer) {
  return (await customer.call('GET', '/transactions')).items;
}

/** The one order is on screen with its SN, and was debited once. */
async function expectSold(app, customer, expected) {
  await expect(app.heading('Success')).toBeVisible();
  await expect(app.serial).toBeVisible();
  const [order, ...others] = await orders(customer);
  expect(others).toEqual([]);
  expect(order).toMatchObject({ status: 'success', ...expected });
  const serial = order.token ?? order.sn;
  await expect(app.serial).toHaveText(serial.replace(/\s/g, ''));
  await app.tap(/^Copy /);
  expect(await app.clipboard()).toBe(serial);
  expect(await customer.balance()).toBe(1_000_000 - order.price);
  return order;
}

for (const [category, typed, destination, product, productCode] of [
  ['Data', '+62 812-3456-7890', '081234567890', DATA_25, 'TSELDATA25'],
  ['Credit', '6281712345678', '081712345678', /^XL 10\.000/, 'XL10'],
  [
    'Credit Transfer',
    '0857 1234 5678',
    '085712345678',
    /Indosat 25\.000/,
    'ISATTF25',
  ],
  [
    'Internet Voucher',
    '\u202a0838-1234-5678\u202c',
    '083812345678',
    /Axis 3 GB/,
    'AXISKODE14',
  ],
  ['Call/SMS', '(0896) 1234.5678', '089612345678', /Tri SMS 200/, 'TRICALL2'],
] as const) {
  test(`${category} is bought through to its SN, from a number in any spelling`, async ({
    app,
    customer,
  }) => {
    await app.buy(category, typed, product);
    await expectSold(app, customer, { destination, productCode });
  });
}

test('Voucher Activation is bought through to its SN', async ({
  app,
  customer,
}) => {
  await app.tap('Voucher Activation');
  await app.option('Telkomsel').click();
  await app.tap(/Aktivasi Telkomsel 1,5 GB/);
  await app.field('Serial number').fill('0012 3456 7890');
  await app.tap('Continue');
  await app.enterPin();
  await expectSold(app, customer, {
    destination: '001234567890',
    productCode: 'TSELVOUCHER',
  });
});

test('Electricity Token names the meter’s owner first, and shows the token in five groups', async ({
  app,
  customer,
}) => {
  const { customerName } = await customer.call('POST', '/lookups', {
    categoryCode: 'electricity_token',
    destination: '14012345678',
  });
  await app.choose('Electricity Token', '1401 2345 678', /PLN 20\.000/);
  await expect(app.heading('Confirm')).toBeVisible();
  await expect(app.text(customerName)).toBeVisible();
  await app.enterPin();

  await expectSold(app, customer, { productCode: 'PLN20' });
  await expect(app.serial.getByText(/^\d{4}$/)).toHaveCount(5);
});

test('E-Wallet is bought through to its SN', async ({ app, customer }) => {
  await app.tap('E-Wallet');
  await app.field('Wallet phone number').fill('+6281234567890');
  await app.option('GoPay').click();
  await app.tap(/GoPay 20\.000/);
  await app.enterPin();
  await expectSold(app, customer, {
    destination: '081234567890',
    productCode: 'GOPAY20',
  });
});

test('E-Money is bought through to its SN, and says to tap the card', async ({
  app,
  customer,
}) => {
  await app.tap('E-Money');
  await app.field('Card number').fill('6032 9800 1234 5678');
  await app.option('BRIZZI').click();
  await app.tap(/BRIZZI 50\.000/);
  await app.enterPin();
  await expectSold(app, customer, { destination: '6032980012345678' });
  await expect(app.text(/tap the card/)).toBeVisible();
});

test('Game Voucher is bought through to its SN, from a pasted ID and zone', async ({
  app,
  customer,
}) => {
  await app.tap('Game Voucher');
  await app.option('Mobile Legends').click();
  await app.field('Game user ID').fill('12345678 (2041)');
  await expect(app.field('Zone ID')).toHaveValue('2041');
  await app.tap(/86 Diamonds/);
  await app.enterPin();
  await expectSold(app, customer, { destination: '12345678', zoneId: '2041' });
});

test('Bills pays three months of arrears with their penalty, and only once', async ({
  app,
  customer,
}) => {
  await app.tap('Bills');
  await app.tap('PLN Pascabayar');
  await app.field('Customer ID').fill('5300 0009 9908');
  await app.tap('Check bill');
  for (const shown of [
    '3 months unpaid',
    'Penalty',
    'Admin fee',
    /^Valid for (10:00|9:\d\d)$/,
  ]) {
    await expect(app.text(shown)).toBeVisible();
  }
  const quoted = await app.button(/^Pay Rp/).innerText();
  await app.tap(/^Pay Rp/);
  await app.enterPin();

  const { bill, price } = await expectSold(app, customer, {
    productCode: 'PLNBILL',
  });
  expect(quoted).toBe(`Pay Rp${price.toLocaleString('en')}`);
  expect(bill.months).toBe(3);
  await expect(
    app.text(`Rp${bill.penalty.toLocaleString('en')}`)
  ).toBeVisible();

  await app.goHome();
  await app.tap('Bills');
  await app.tap(/^530000099908/);
  await expect(app.text('This bill has already been paid.')).toBeVisible();
});

test('the last product sells again to a recent number in three taps and the PIN', async ({
  app,
  sandbox,
  customer,
}) => {
  const first = await customer.buy({
    productCode: 'TSELDATA100',
    destination: '081298765432',
  });
  await customer.settled(first.id);
  await sandbox.advance(3 * 60);

  await app.tap('Data');
  await app.tap('081298765432');
  // Dearest of its list, yet in view without scrolling.
  await expect(app.button(/30 GB/)).toBeInViewport({ ratio: 1 });
  await app.tap(/30 GB/);
  await app.enterPin();

  await expect(app.heading('Success')).toBeVisible();
  const sale = { productCode: 'TSELDATA100', destination: '081298765432' };
  expect(await orders(customer)).toMatchObject([sale, sale]);
});

test('a computer’s keyboard types the PIN, and typing it twice sends once', async ({
  app,
  page,
  customer,
}) => {
  await app.choose('Data', '081234567890', DATA_25);
  await expect(app.button('1')).toBeEnabled();
  let release;
  const typedTwice = new Promise((resolve) => (release = resolve));
  await page.route('**/orders', (route) =>
    typedTwice.then(() => route.continue())
  );
  const sent = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/orders') && sent.push(request)
  );
  await page.keyboard.type(PIN + PIN);
  release();

  await expectSold(app, customer, { productCode: 'TSELDATA25' });
  expect(sent).toHaveLength(1);
});
