import { expect, test } from './testing/fixtures';
import { printedBy } from './testing/shop';

const START = 1_000_000;
const PRICE = 9000;
test.use({ startingBalance: START });

const serial = (number) => `0012345${String(number).padStart(5, '0')}`;

async function openSerials(app, mode) {
  await app.tap('Voucher Activation');
  await app.tap(/Aktivasi Telkomsel 1,5 GB/);
  await app.option(mode).click();
}

async function enterRange(app, first, last) {
  await app.field('First serial').fill(first);
  await app.field('Last serial').fill(last);
}

async function ordersOf(customer) {
  return (await customer.call('GET', '/transactions?limit=100')).items;
}

async function expectNothingCharged(customer) {
  expect(await ordersOf(customer)).toEqual([]);
  expect(await customer.balance()).toBe(START);
}

test('a range of 50 takes one PIN; three fail, are refunded, and are retried alone', async ({
  app,
  page,
  sandbox,
  customer,
}) => {
  await sandbox.setSupplier('hold');
  await openSerials(app, 'Range');
  await enterRange(app, serial(1), serial(50));
  await expect(app.text('50 vouchers')).toBeVisible();
  await expect(app.text('Rp450,000')).toBeVisible();
  await expect(app.text('Rp550,000')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Continue');
  await app.enterPin();
  await expect(app.text('0 of 50 activated')).toBeVisible();

  const polls = [];
  page.on('request', (request) => polls.push(new URL(request.url()).pathname));
  const failing = [serial(7), serial(23), serial(50)];
  const placed = await ordersOf(customer);
  await Promise.all(
    placed.map(({ id, destination }) =>
      sandbox.sendResult(
        id,
        failing.includes(destination) ? 'failed' : 'success'
      )
    )
  );
  await expect(app.text('47 of 50 activated')).toBeVisible();
  await expect(app.text('3 failed')).toBeVisible();
  await expect(app.text('Rp27,000')).toBeVisible();
  expect(await customer.balance()).toBe(START - 47 * PRICE);
  expect(polls).toContain(`/batches/${placed[0].batchId}`);
  expect(polls.filter((path) => path.startsWith('/transactions'))).toEqual([]);
  await app.expectAccessible();

  await sandbox.setSupplier('auto');
  await app.tap('Retry 3 failed');
  await app.enterPin();
  await expect(app.text('50 of 50 activated')).toBeVisible();
  const retried = (await ordersOf(customer)).filter(
    ({ id }) => !placed.some((earlier) => earlier.id === id)
  );
  expect(retried.map(({ destination }) => destination).sort()).toEqual(failing);
  expect(await customer.balance()).toBe(START - 50 * PRICE);

  await app.goHome();
  await expect(app.balance).toHaveText('Rp550,000');
  await expect(app.button(/vouchers/)).toHaveText(
    /Rp450,00050 vouchers.*Success/
  );
});

test('a batch takes one selling price, shares a summary, and reopens from History', async ({
  app,
  page,
  customer,
}) => {
  await openSerials(app, 'List');
  await app
    .field('Serial numbers')
    .fill(`1. ${serial(101)}\n2. 0012 3450 0102`);
  await app.tap('Continue');
  await app.enterPin();
  await expect(app.text('2 of 2 activated')).toBeVisible();

  await app.tap('Edit selling price');
  await page.getByRole('dialog').getByRole('textbox').fill('11.000');
  await app.tap('Save');
  await expect(app.text('Rp11,000')).toBeVisible();
  expect((await ordersOf(customer)).map(({ sellPrice }) => sellPrice)).toEqual([
    11_000, 11_000,
  ]);

  await app.tap('Done');
  await app.tap('History');
  await app.field(/^Number, name/).fill(serial(102));
  await app.tap(new RegExp(serial(102)));
  await app.tap('See the whole batch');
  expect(await printedBy(app, 'Print')).toMatch(
    new RegExp(`${serial(101)}\n${serial(102)}\n-+\nTotal +Rp22,000$`)
  );
  await app.tap('Share summary');
  await expect(page.locator('pre')).toContainText(
    `Total: Rp22,000\n\nActivated (2):\n${serial(101)}\n${serial(102)}`
  );
});

test('a batch that the balance cannot cover says how much is missing', async ({
  app,
  customer,
}) => {
  await openSerials(app, 'Range');
  await enterRange(app, serial(1), serial(200));
  await expect(app.text('Rp800,000 short')).toBeVisible();
  await app.tap('Continue');

  await expect(app.text('Your balance is Rp800,000 short.')).toBeVisible();
  await expect(app.button('1')).toBeHidden();
  await expectNothingCharged(customer);
});

test('bad, repeated and used serials are named before the PIN', async ({
  app,
  page,
  sandbox,
  customer,
}) => {
  await customer.settled(
    (
      await customer.buy({
        productCode: 'TSELVOUCHER',
        destination: serial(201),
      })
    ).id
  );
  await sandbox.setSupplier('hold');
  await customer.buy({ productCode: 'TSELVOUCHER', destination: serial(202) });
  await openSerials(app, 'List');
  await app
    .field('Serial numbers')
    .fill([201, 202, 203, 204, 203].map(serial).join(', ') + '\n12345');
  await app.tap('Continue');

  for (const [name, listed] of [
    ['Not a valid serial', '12345'],
    ['Entered more than once', serial(203)],
    ['Already activated', serial(201)],
    ['Already ordered, still pending', serial(202)],
  ]) {
    await expect(page.getByRole('group', { name })).toHaveText(name + listed);
  }
  expect(await customer.balance()).toBe(START - 2 * PRICE);
  await app.tap('Continue with the other 2');
  await expect(app.text('Enter your PIN to pay Rp18,000')).toBeVisible();
});

test('a reversed, uneven or huge range is refused without asking the server', async ({
  app,
  page,
  customer,
}) => {
  await openSerials(app, 'Range');
  const asked = [];
  page.on(
    'request',
    (request) => request.url().includes('/orders') && asked.push(request)
  );
  for (const [last, reason] of [
    ['001234500001', /comes before the first/],
    ['00123450060', /same number of digits/],
    ['002234500050', /more than 200 serials/],
  ]) {
    await enterRange(app, '001234500050', last);
    await app.tap('Continue');
    await expect(app.text(reason)).toBeVisible();
  }
  expect(asked).toEqual([]);
  await expectNothingCharged(customer);
});

test('a pasted line that reads two ways is named, and nothing is ordered', async ({
  app,
  customer,
}) => {
  await app.tap('Voucher Activation');
  await app.field('Search vouchers').fill('axis');
  await expect(app.button(/^Aktivasi Telkomsel/)).toHaveCount(0);
  await app.tap(/^Aktivasi Axis/);
  await app.option('List').click();
  const list = app.field('Serial numbers');
  await list.fill(`1-${serial(301)}\n2-${serial(302)} (10 pcs)`);
  await app.tap('Continue');
  await expect(
    app.text(/^Line 2, “2-\d+302 \(10 pcs\)”: The count does not match/)
  ).toBeInViewport();
  expect(await ordersOf(customer)).toEqual([]);

  await list.fill(`1-${serial(301)}\n2-${serial(302)} 3 GB`);
  await app.tap('Continue');
  await app.enterPin();
  await expect(app.text('2 of 2 activated')).toBeVisible();
  const orders = await ordersOf(customer);
  expect(orders.map(({ destination }) => destination).sort()).toEqual([
    serial(301),
    serial(302),
  ]);
});

test('going back asks before typed serials are lost', async ({
  app,
  customer,
}) => {
  await openSerials(app, 'List');
  await app.field('Serial numbers').fill(serial(1));
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.field('Serial numbers')).toHaveValue(serial(1));
  await expectNothingCharged(customer);
});

for (const [fate, deliver] of [
  ['whose reply is lost', (route) => route.fetch().then(() => route.abort())],
  [
    'that is sent twice',
    async (route) => {
      const [, response] = await Promise.all([route.fetch(), route.fetch()]);
      await route.fulfill({ response });
    },
  ],
] as const) {
  test(`a batch ${fate} is placed once`, async ({ app, page, customer }) => {
    await page.route('**/orders/batch', deliver);
    await openSerials(app, 'Range');
    await enterRange(app, serial(301), serial(310));
    await app.tap('Continue');
    await app.enterPin();

    await expect(app.text('10 of 10 activated')).toBeVisible();
    expect(await ordersOf(customer)).toHaveLength(10);
    expect(await customer.balance()).toBe(START - 10 * PRICE);
  });
}

test('a starter SIM is activated by its phone number', async ({
  app,
  customer,
}) => {
  await customer.buy({ productCode: 'TSELVOUCHER', destination: serial(401) });
  const recents = app.page.waitForResponse('**/recent-destinations*');
  await app.tap('Voucher Activation');
  await app.expectAccessible();
  await app.option('Starter SIM').click();
  await (await recents).finished();
  await app.expectAccessible();
  await expect(app.button(new RegExp(serial(401)))).toBeHidden();
  await app.field('Starter SIM number').fill('+62 857-1234-5678');
  await app.tap(/Perdana Indosat 3 GB/);
  await app.enterPin();

  await expect(app.heading('Success')).toBeVisible();
  const [order] = await ordersOf(customer);
  expect(order).toMatchObject({
    productCode: 'ISATPERDANA20',
    destination: '085712345678',
  });
  expect(await customer.balance()).toBe(START - PRICE - 17_600);
});
