import AxeBuilder from '@axe-core/playwright';
import { DEMO_STAFF } from '../sandbox/src/demoStaff';
import { serveLocally } from '../sandbox/src/serveLocally';
import { MENU_STRINGS } from '../server/src/office/strings/menu';
import { expect, test } from './testing/fixtures';

const MINUTE = 60;

test.use({ viewport: { width: 1200, height: 800 } });

async function givePassword(page) {
  await page.getByLabel('Username').fill(DEMO_STAFF.username);
  await page.getByLabel('Password').fill(DEMO_STAFF.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function signIn(page) {
  await page.goto('/office');
  await givePassword(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
}

async function send(page, button, fields = {}) {
  const form = page.getByRole('form', { name: button });
  const typed = { Reason: 'Checked by phone', ...fields };
  for (const [label, value] of Object.entries(typed)) {
    await form.getByLabel(label, { exact: true }).fill(value);
  }
  await form.getByRole('button').click();
}

test('staff credit a late payment once, even from two tabs', async ({
  page,
  context,
  sandbox,
}) => {
  const user = await sandbox.signUp();
  const deposit = await user.deposit(73_000, 'qris');
  await sandbox.advance(31 * MINUTE);
  await sandbox.pay(deposit);
  expect(await user.balance()).toBe(0);

  await signIn(page);
  await page.getByRole('link', { name: 'Unmatched payments' }).click();
  await page.getByRole('link', { name: 'Rp73,000' }).click();
  await expect(page.getByText('Paid after expiry')).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());

  await send(page, 'Credit Rp73,000');
  await expect(page.getByRole('status')).toHaveText('Payment credited.');
  await send(otherTab, 'Credit Rp73,000');
  await expect(otherTab.getByRole('alert')).toContainText(
    'already been dealt with'
  );
  await page.reload();
  expect(await user.balance()).toBe(73_000);

  await page.goto(`/office/audit?user=${deposit.userId}`);
  await expect(
    page.getByRole('row', { name: /demo Payment credited.*Checked by phone/ })
  ).toHaveCount(1);
});

test('staff settle one flagged order and refund another', async ({
  page,
  sandbox,
}) => {
  await sandbox.setSupplier('hold');
  const user = await sandbox.signUp({ balance: 100_000 });
  const [delivered, lost] = [await user.buy(), await user.buy()];
  await sandbox.advance(31 * MINUTE);
  await signIn(page);
  const open = async ({ reference }) => {
    await page.getByRole('link', { name: 'Orders', exact: true }).click();
    await page.getByRole('link', { name: reference }).click();
  };

  await open(delivered);
  await expect(page.getByText('akan diproses').first()).toBeVisible();
  await send(page, 'Settle as successful', { SN: '0412700001' });
  await expect(page.getByRole('status')).toHaveText(
    'Order settled as successful.'
  );
  await open(lost);
  await send(page, 'Refund');
  await expect(page.getByText('Failed, refunded')).toBeVisible();

  expect(await user.transaction(delivered.id)).toMatchObject({
    status: 'success',
    sn: '0412700001',
  });
  expect((await user.transaction(lost.id)).status).toBe('refunded');
  expect(await user.balance()).toBe(75_000);
});

test('a user’s token opens nothing', async ({ page, context, sandbox }) => {
  const user = await sandbox.signUp();
  await context.setExtraHTTPHeaders({ authorization: `Bearer ${user.token}` });
  await context.addCookies([
    { name: 'office_session', value: user.token, url: sandbox.url },
  ]);
  for (const path of [
    '',
    `/users/${(await user.me()).id}`,
    '/price-list.csv',
  ]) {
    await page.goto(`/office${path}`);
    await expect(page.getByRole('heading')).toHaveText('Staff sign-in');
  }
});

test('another site cannot post a form, even with every field of a real one', async ({
  page,
  sandbox,
}) => {
  const user = await sandbox.signUp();
  const address = `${sandbox.url}/office/users/${(await user.me()).id}`;
  await signIn(page);
  await page.goto(address);
  const form = await page
    .getByRole('form', { name: 'Adjust the balance' })
    .innerHTML();
  // Another port of the same host, so the browser does send the session's cookie.
  const otherSite = await serveLocally(() => ({
    text: `<!doctype html><form method="post" action="${address}" aria-label="Adjust the balance">${form}</form>`,
  }));
  const adjustFrom = async (url) => {
    await page.goto(url);
    await page.getByLabel('Direction').selectOption('add');
    await send(page, 'Adjust the balance', {
      'Amount': '5.000',
      'Explanation for the user': 'Koreksi',
    });
  };

  await adjustFrom(otherSite.url).finally(() => otherSite.setOpen(false));
  await expect(page.getByRole('alert')).toContainText('Nothing was changed');
  expect(await user.balance()).toBe(0);

  await adjustFrom(address);
  await expect(page.getByRole('status')).toHaveText('Balance adjusted.');
  expect(await user.balance()).toBe(5000);
});

test('a name, a payer, an SN, a search and a reason stay text', async ({
  page,
  sandbox,
}) => {
  const markup = '"><script>alert(1)</script><img src=x>';
  await sandbox.setSupplier('hold');
  const user = await sandbox.signUp({ name: markup, balance: 100_000 });
  const order = await user.buy();
  await sandbox.sendResult(order.id, 'success', { sn: markup });
  await sandbox.call('POST', '/sandbox/payments', {
    method: 'bank_bri',
    amount: 1234,
    payer: markup,
  });
  await signIn(page);
  await page.goto(`/office/users/${order.userId}`);
  await page.getByLabel('Direction').selectOption('add');
  await send(page, 'Adjust the balance', {
    'Amount': '1',
    'Explanation for the user': markup,
    'Reason': markup,
  });

  for (const path of [
    `/users?q=${encodeURIComponent(markup)}`,
    `/users/${order.userId}`,
    `/orders/${order.reference}`,
    '/payments',
    '/audit',
  ]) {
    await page.goto(`/office${path}`);
    await expect(page.getByRole('main')).toContainText(markup);
    await expect(page.locator('script, img')).toHaveCount(0);
  }
});

test('staff preview a price list and apply it', async ({ page, sandbox }) => {
  const user = await sandbox.signUp({ balance: 100_000 });
  await signIn(page);
  await page.getByRole('link', { name: 'Price list' }).click();
  await page.getByLabel('File').setInputFiles({
    name: 'harga.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'Kode;Kategori;Operator;Nama;Modal\nOFFICE7;Pulsa;XL;XL 7.000;Rp 7.100'
    ),
  });
  await page.getByLabel('Mark-up').fill('400');
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(
    page.getByRole('row', { name: /OFFICE7 Added.*price 7500/ })
  ).toBeVisible();
  await send(page, 'Apply the changes');
  await expect(page.getByRole('status')).toHaveText('Price list applied.');
  expect((await user.buy({ productCode: 'OFFICE7' })).price).toBe(7500);
});

test('a form keeps its typing through a sign-in', async ({ page, sandbox }) => {
  const user = await sandbox.signUp();
  await signIn(page);
  await page.getByRole('searchbox').fill(user.phone);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('link', { name: 'Siti Contoh' }).click();
  await page.getByLabel('Direction').selectOption('add');
  await sandbox.advance(12 * 60 * MINUTE);
  await send(page, 'Adjust the balance', { Amount: '7.500' });

  await expect(page.getByRole('status')).toContainText('was not saved');
  await givePassword(page);
  await expect(page.getByLabel('Amount')).toHaveValue('7.500');
  expect(await user.balance()).toBe(0);
  await page.getByRole('button', { name: 'Adjust the balance' }).click();
  await expect(page.getByRole('status')).toHaveText('Balance adjusted.');
  expect(await user.balance()).toBe(7500);
});

test('every page of the menu fits 360 px in Indonesian, and passes the accessibility rules', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await signIn(page);
  await page.getByRole('link', { name: 'Indonesia' }).click();
  await expect(page.getByRole('heading', { name: 'Hari ini' })).toBeVisible();
  const links = await page.getByRole('navigation').getByRole('link').all();
  expect(links).toHaveLength(Object.keys(MENU_STRINGS.id).length);
  for (const link of links) {
    await page.goto(await link.getAttribute('href'));
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id }) => `${page.url()} ${id}`)).toEqual([]);
    const width = await page.evaluate('document.documentElement.scrollWidth');
    expect([page.url(), width]).toEqual([page.url(), 360]);
  }
});
