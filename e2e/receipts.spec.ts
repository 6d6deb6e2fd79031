import { expect, test } from './testing/fixtures';
import { openReceipt, paperOf, sell, sharedBy } from './testing/shop';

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
  await app.field('Search number or SN').fill(token.token.slice(-8));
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
