import { expect, test } from './testing/fixtures';
import {
  openReceipt,
  paperOf,
  printedBy,
  sell,
  sharedBy,
} from './testing/shop';

/** Each group of the SN: its text, type size and box. */
function measureGroups(app) {
  return app.serial.evaluate((serial) =>
    [...serial.children].map((group) => {
      const range = document.createRange();
      range.selectNodeContents(group);
      const { left, right } = range.getBoundingClientRect();
      return {
        text: group.textContent,
        size: parseFloat(getComputedStyle(group).fontSize),
        lines: range.getClientRects().length,
        left,
        right,
      };
    })
  );
}

for (const [productCode, destination, sn, groups] of [
  [
    'PLN20',
    '14000000001',
    '0234-5678-9012-3456-7890/SITI/R1/450/109,6',
    /^0234 5678 9012 3456 7890$/,
  ],
  [
    'TSELDATA25',
    '081234560000',
    'SITI/150000/7abC5DEfx8G0HI6jKLWWWWMMMM',
    /^S.*M$/,
  ],
]) {
  test(`the large SN of ${productCode} is twice the size, whole at 320 dp, and remembered`, async ({
    app,
    page,
    customer,
    sandbox,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await sandbox.setSupplier('hold');
    const order = await customer.buy({ productCode, destination });
    await sandbox.sendResult(order.id, 'success', { sn });
    await openReceipt(app, order);
    await expect(paperOf(app)).toBeVisible();
    const normal = await measureGroups(app);

    await page.getByRole('checkbox', { name: 'SN large' }).click();
    await openReceipt(app, order);
    await expect(
      page.getByRole('checkbox', { name: 'SN large' })
    ).toBeChecked();
    const large = await measureGroups(app);
    const paper = await paperOf(app).boundingBox();

    await expect(app.serial).toBeInViewport({ ratio: 1 });
    expect(large.map(({ text }) => text).join(' ')).toMatch(groups);
    expect(large.map(({ size }) => size)).toEqual(
      normal.map(({ size }) => 2 * size)
    );
    const clipped = large.filter(
      ({ lines, left, right }) =>
        lines > 1 || left < paper.x || right > paper.x + paper.width
    );
    expect(clipped).toEqual([]);
  });
}

test('"SN large" groups a credit sale’s SN in the shared text and doubles it on paper', async ({
  app,
  page,
  customer,
  sandbox,
}) => {
  await sandbox.setSupplier('hold');
  const order = await customer.buy({ productCode: 'TSEL10' });
  await sandbox.sendResult(order.id, 'success', { sn: '04250000000211122233' });
  await openReceipt(app, order);
  expect(await sharedBy(app, 'Share as text')).toContain(
    '04250000000211122233'
  );

  await page.getByRole('checkbox', { name: 'SN large' }).click();
  expect(await sharedBy(app, 'Share as text')).toContain(
    '0425 0000 0002 1112 2233'
  );
  expect(await printedBy(app, 'Print')).toMatch(
    /^Purchase receipt\n.*\nSN\n0425 0000 0002\n1112 2233\n.*\nThank you$/s
  );
  await expect(page.locator('#slip').getByText('1112 2233')).toHaveAttribute(
    'style',
    /font-size: 2em/
  );

  // The next customer's print must not be this one's.
  await app.tap('Back');
  await expect(page.locator('#slip')).toHaveCount(0);
});

test('the paper width is kept, and a footer of two lines stays two', async ({
  app,
  page,
  customer,
}) => {
  const footer = 'Jl. Melati 3\nBandung';
  const sale = await sell(customer, {});
  await openReceipt(app, sale);
  await app.tap('Shop details');
  await app.field('Receipt footer').fill(' Jl. Melati  3 \n\nBandung\n');
  expect(await paperOf(app).innerText()).toContain(footer);
  expect(await printedBy(app, 'Test print')).toMatch(/^\|={30}\|$/m);
  await app.option('80 mm paper').click();
  expect(await printedBy(app, 'Test print')).toMatch(/^\|={46}\|$/m);
  await app.tap('Save');
  await expect(app.heading('Receipt')).toBeVisible();
  expect((await customer.call('GET', '/me')).receiptFooter).toBe(footer);

  await openReceipt(app, sale);
  expect(await paperOf(app).innerText()).toContain(footer);
  expect(await printedBy(app, 'Print')).toContain(
    `\n${'-'.repeat(48)}\n${footer}`
  );
  await app.tap('Shop details');
  await expect(page.getByLabel('Receipt footer')).toHaveValue(footer);
});

test('an electricity SN without 20 digits waits for the token', async ({
  app,
  page,
  customer,
  sandbox,
}) => {
  await sandbox.setSupplier('hold');
  const order = await customer.buy({
    productCode: 'PLN20',
    destination: '14000000002',
  });
  await sandbox.sendResult(order.id, 'success', { sn: 'SITI/R1/450/109,6' });
  await page.reload();
  await app.tap(/14000000002/);
  async function expectWaiting() {
    await expect(app.text(/^Waiting for the token/)).toBeVisible();
    await expect(app.text(/into the meter/)).toBeHidden();
    await expect(app.serial).toBeHidden();
  }
  await expectWaiting();
  await app.tap('Receipt');
  await expect(paperOf(app)).toBeVisible();
  await expectWaiting();
  await expect(app.button('Share as text')).toBeDisabled();
  await expect(app.button('Print')).toBeDisabled();

  await sandbox.sendResult(order.id, 'success', {
    sn: '0234-5678-9012-3456-7891/SITI/R1/450/109,6',
  });
  await expect(paperOf(app)).toContainText(/into the meter/);
  expect(await printedBy(app, 'Print')).toContain('0234 5678 9012 3456 7891');
});

test('a starter SIM’s number is a phone number, and a serial that looks like one is not', async ({
  app,
  customer,
}) => {
  for (const [productCode, destination, label] of [
    ['TSELPERDANA20', '081234560001', 'Phone number'],
    ['TSELVOUCHER', '081234560002', 'Voucher serial'],
  ]) {
    await openReceipt(app, await sell(customer, { productCode, destination }));
    await expect(paperOf(app)).toContainText(label + destination);
  }
});

async function restartWithoutServer(page) {
  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? route.abort()
      : route.continue()
  );
  await page.reload();
}

test('after a restart with no server, a recent sale is found and its receipt shared', async ({
  app,
  page,
  customer,
}) => {
  const token = await sell(customer, {
    productCode: 'PLN20',
    destination: '14000004242',
  });
  const other = await sell(customer, {});
  await app.tap('History');
  await expect(app.button(/14000004242/)).toBeVisible();

  await restartWithoutServer(page);
  await app.tap('History');
  await app.field(/^Number, name/).fill(token.token.slice(-8));
  await expect(
    app.text('Only the recent sales on this phone were searched.')
  ).toBeVisible();
  await expect(app.button(new RegExp(other.destination))).toHaveCount(0);
  await app.tap(/14000004242/);
  await app.tap('Receipt');
  expect(await sharedBy(app, 'Share as text')).toContain(
    token.token.match(/\d{4}/g).join(' ')
  );
});

test('a voucher code is not kept, so its receipt waits for the network', async ({
  app,
  page,
  customer,
}) => {
  const voucher = await sell(customer, {
    productCode: 'AXISKODE14',
    destination: '083812345678',
  });
  await openReceipt(app, voucher);
  await expect(paperOf(app)).toContainText(voucher.sn);

  await restartWithoutServer(page);
  await app.tap(/083812345678/);
  await app.tap('Receipt');
  await expect(
    app.text(/^Voucher codes are not kept on this phone/)
  ).toBeVisible();
  await expect(app.button('Share as text')).toBeDisabled();

  await page.unrouteAll();
  await expect(paperOf(app)).toContainText(voucher.sn);
  await expect(app.button('Share as text')).toBeEnabled();
});
