import { expect, test } from './testing/fixtures';

const NOT_CHARGED = 'Service busy, your balance was not charged';
const CHECKING = 'Checking your order';

const buy = (app) => app.buy('Data', '081234567890', /Telkomsel Internet 4 GB/);
const cut = (page, path) => page.route(`**${path}`, (route) => route.abort());

/** Lets the order commit, then ends the phone's request as `finish` says. */
function afterCommit(page, finish) {
  return page.route('**/orders', async (route) => {
    await route.fetch();
    await finish(route);
  });
}

async function expectDebits(customer, count) {
  const { items } = await customer.call('GET', '/ledger');
  expect(items.filter(({ type }) => type === 'purchase')).toHaveLength(count);
  expect(await customer.balance()).toBe(100_000 - count * 25_000);
}

test('cut before sending: nothing leaves the phone, and it says so', async ({
  app,
  page,
  customer,
}) => {
  const sent = [];
  page.on(
    'request',
    (request) => request.url().includes('/orders') && sent.push(request)
  );
  await app.choose('Data', '081234567890', /Telkomsel Internet 4 GB/);
  await app.enterPin('48291');
  await cut(page, '/health');
  await app.tap('3');

  await expect(app.text(NOT_CHARGED)).toBeVisible();
  expect(sent).toEqual([]);
  await expectDebits(customer, 0);
});

test('cut on the way: "not charged" waits until a late arrival can no longer order', async ({
  app,
  page,
  customer,
}) => {
  await cut(page, '/orders');
  await cut(page, '/orders/resolve');
  const lost = page.waitForRequest('**/orders');
  await buy(app);
  await expect(app.text(CHECKING)).toBeVisible();
  await expect(app.text(NOT_CHARGED)).toBeHidden();

  await page.unrouteAll();
  await expect(app.text(NOT_CHARGED)).toBeVisible();
  const request = await lost;
  const late = await customer.order(
    request.postDataJSON(),
    request.headers()['idempotency-key']
  );
  expect(late.code).toBe('key_abandoned');
  await expectDebits(customer, 0);

  await app.enterPin();
  await expect(app.heading('Success')).toBeVisible();
  await expectDebits(customer, 1);
});

for (const [fate, finish] of [
  ['is cut', (route) => route.abort()],
  ['never comes', () => {}],
  [
    'is a proxy’s error page',
    (route) => route.fulfill({ status: 502, body: 'Bad gateway' }),
  ],
  [
    'is the 503 of a resent request',
    (route) =>
      route.fulfill({
        status: 503,
        headers: { 'x-server-time': new Date().toISOString() },
        json: { error: { code: 'service_busy', message: 'Busy' } },
      }),
  ],
] as const) {
  test(`committed, but the reply ${fate}: the order is found and charged once`, async ({
    app,
    page,
    customer,
  }) => {
    await afterCommit(page, finish);
    await buy(app);

    await expect(app.heading('Success')).toBeVisible({ timeout: 40_000 });
    await expectDebits(customer, 1);
  });
}

test('committed, cut and reloaded: the check resumes and finds the order', async ({
  app,
  page,
  customer,
}) => {
  await afterCommit(page, (route) => route.abort());
  await cut(page, '/orders/resolve');
  await buy(app);
  await expect(app.text(CHECKING)).toBeVisible();

  await page.reload();
  await expect(app.text(CHECKING)).toBeVisible();
  await page.unrouteAll();
  await expect(app.text('Your order was placed')).toBeVisible();
  await expect(app.balance).toHaveText('Rp75,000');
  await app.tap('See the order');
  await expect(app.heading('Success')).toBeVisible();
  await expectDebits(customer, 1);
});

test('reloaded while the request hangs: nothing is resent, and "not charged" is true', async ({
  app,
  page,
  customer,
}) => {
  const hanging = [];
  await page.route('**/orders', (route) => hanging.push(route));
  await buy(app);
  await expect.poll(() => hanging.length).toBe(1);

  await page.reload();
  await expect(app.text(NOT_CHARGED)).toBeVisible();
  expect(hanging).toHaveLength(1);
  await expectDebits(customer, 0);

  await app.tap('OK');
  await page.reload();
  await expect(app.balance).toHaveText('Rp100,000');
  await expect(app.text(/Checking your order|not charged/)).toBeHidden();
});

test('the network goes after the commit: the check resumes when it returns', async ({
  app,
  page,
  context,
  customer,
}) => {
  await afterCommit(page, async (route) => {
    await context.setOffline(true);
    await route.abort();
  });
  await buy(app);
  await expect(app.text(/^You are offline/)).toBeVisible();
  await expect(app.text(CHECKING)).toBeVisible();

  await context.setOffline(false);
  await expect(app.heading('Success')).toBeVisible();
  await expectDebits(customer, 1);
});

test('with the supplier down, nothing is charged', async ({
  app,
  sandbox,
  customer,
}) => {
  await sandbox.setSupplier('down');
  await buy(app);

  await expect(app.text(NOT_CHARGED)).toBeVisible();
  await expectDebits(customer, 0);
});
