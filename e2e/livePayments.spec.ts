import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startSnapStandIn } from '../sandbox/src/bank/snapStandIn';
import {
  bcaStatement,
  forwardNotice,
  NOTIFICATIONS,
} from '../sandbox/src/bank/transfers';
import { spawnTopup } from '../sandbox/src/testing/launch';
import { startLiveShop, waitOutMidnight } from '../system/testing/liveShop';
import { startPostgres } from '../system/testing/postgres';
import { appDriver } from './testing/appDriver';

const BRI = '000001004417503';
const AUTOMATIC = 'Your balance goes up automatically.';
const BY_STAFF = 'Our staff will credit this deposit';

async function startShop(databaseUrl, folder) {
  const bank = await startSnapStandIn('bri', () => new Date());
  bank.vault.accounts.set(BRI, []);
  const { statements, qris, inbound, ...snap } = bank.settings;
  const file = (name, text) => {
    writeFileSync(join(folder, name), text);
    return join(folder, name);
  };
  const shop = await startLiveShop(databaseUrl, {
    BANK_BCA_2_ACCOUNT: '0007770001',
    BANK_BCA_2_HOLDER: 'PT TOKO CONTOH',
    BANK_BRI_ACCOUNT: BRI,
    BANK_BRI_HOLDER: 'PT TOKO CONTOH',
    BANK_BNI_ACCOUNT: '0005550001',
    BANK_BNI_HOLDER: 'PT TOKO CONTOH',
    NOTICE_HOOK_SECRET: randomBytes(32).toString('hex'),
    NOTICE_APPS: 'com.bca.mybca.omni.android, com.gojek.gopaymerchant',
    SNAP_BRI_URL: snap.url,
    SNAP_BRI_CLIENT_ID: snap.clientId,
    SNAP_BRI_CLIENT_SECRET: snap.clientSecret,
    SNAP_BRI_PRIVATE_KEY_FILE: file('ours.pem', snap.privateKey),
    SNAP_BRI_STATEMENT_PARTNER_ID: statements.partnerId,
    SNAP_BRI_STATEMENT_CHANNEL_ID: statements.channelId,
    SNAP_BRI_QRIS_MERCHANT_ID: qris.merchantId,
    SNAP_BRI_QRIS_TERMINAL_ID: qris.terminalId,
    SNAP_BRI_QRIS_CHANNEL_ID: qris.channelId,
    SNAP_BRI_NOTIFY_KEY_FILE: file('bank.pem', inbound.publicKey),
    SNAP_BRI_NOTIFY_CLIENT_ID: inbound.clientId,
    SNAP_BRI_NOTIFY_CLIENT_SECRET: inbound.clientSecret,
  });
  return { ...shop, bank, file };
}

const test = base.extend({
  shop: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'topup-bank-'));
      const postgres = await startPostgres();
      const shop = await startShop(await postgres.createDatabase(), folder);
      await use(shop);
      expect(await spawnTopup(['audit'], shop.env).exited).toBe(0);
      await shop.stop();
      shop.bank.stop();
      postgres.stop();
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ shop }, use) => use(shop.url),
});
test.describe.configure({ mode: 'default' });

const notify = ({ url, env }, { method }, paid) =>
  forwardNotice(url, env.NOTICE_HOOK_SECRET, NOTIFICATIONS[method](paid));

async function load({ env, file }, text) {
  const run = spawnTopup(['payments', 'import', file('mutasi.csv', text)], env);
  expect(await run.exited).toBe(0);
}

const WAYS = [
  ['a transfer', 'a notification', 'BCA', AUTOMATIC, notify],
  [
    'a transfer',
    'a statement',
    'BCA',
    AUTOMATIC,
    (shop, { accountNumber }, paid) =>
      load(shop, bcaStatement(accountNumber, [paid])),
  ],
  [
    'a transfer to a bank with no source',
    'a statement',
    'BNI',
    BY_STAFF,
    (shop, _, { amount, paidAt }) => {
      const at = paidAt.toLocaleString('en-GB', { timeZone: 'Asia/Jakarta' });
      const heading =
        'Post Date,Value Date,Branch,Journal No.,Description,Debit,Credit';
      return load(
        shop,
        `${heading}\n"${at}","${at}",0996,1,TRANSFER DARI,.00,${amount}.00`
      );
    },
  ],
  ['QRIS', 'a notification', /^QRIS/, AUTOMATIC, notify],
  [
    'QRIS',
    'SNAP',
    /^QRIS/,
    AUTOMATIC,
    ({ bank, url }, { qrString }) => bank.notify(url, bank.payCode(qrString)),
  ],
  [
    'a transfer',
    'SNAP',
    'BRI',
    AUTOMATIC,
    ({ bank }, _, paid) => bank.vault.accounts.get(BRI).push(paid),
  ],
];

for (const [what, source, method, promise, report] of WAYS) {
  test(`topup serve credits ${what} from ${source}, on the open screen`, async ({
    page,
    shop,
  }) => {
    test.slow();
    await waitOutMidnight();
    const user = await shop.signUp(10_000);
    const before = await user.balance();
    const app = appDriver(page);
    await app.openAs(user);
    await app.tap('Top Up Balance');
    await app.field('Amount').fill('150000');
    await app.option(method).click();
    await app.tap('Continue');
    await expect(app.text(promise)).toBeVisible();
    await expect(
      app.text(promise === BY_STAFF ? AUTOMATIC : BY_STAFF)
    ).toBeHidden();

    const [deposit] = (await user.call('GET', '/deposits')).items;
    await report(shop, deposit, {
      amount: deposit.payAmount,
      paidAt: new Date(),
    });
    await expect(app.text('Deposit paid')).toBeVisible({ timeout: 60_000 });
    await expect(page.getByTestId('balance-now')).toContainText(
      `Rp${(before + deposit.payAmount).toLocaleString('en')}`
    );
  });
}
