import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { customerClient } from '../sandbox/src/testing/client';
import { launchSandbox, spawnTopup } from '../sandbox/src/testing/launch';
import { sendCallback } from '../sandbox/src/testing/supplierLink';
import { activate } from '../server/src/fulfilment/testing/activate';
import { signInToOffice } from '../server/src/office/testing/staffClient';
import { checkOldPayments, payInEveryWay } from './testing/oldPayments';
import { usePostgres } from './testing/usePostgres';

const FORMAT_1 = '27d4c04';
const READS = [
  '/me',
  '/transactions',
  '/ledger',
  '/deposits',
  '/selling-prices',
  '/catalogue?category=credit',
  '/catalogue?category=electricity_token',
  '/catalogue?category=bills',
  '/reports/sales',
];
const BILL = { billerCode: 'PLNBILL', customerId: '530000000001' };

const postgres = usePostgres();
const folder = mkdtempSync(join(tmpdir(), 'topup-upgrade-'));
const release = join(folder, 'release');

beforeAll(() => {
  // The release gets today's libraries, and its own contract.
  mkdirSync(join(release, 'node_modules/@topup'), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  symlinkSync(
    join(release, 'contract'),
    join(release, 'node_modules/@topup/contract')
  );
  const archive = join(folder, 'release.tar');
  execFileSync('git', ['archive', '-o', archive, FORMAT_1]);
  execFileSync('tar', ['-xf', archive, '-C', release]);
});
afterAll(() => rmSync(folder, { recursive: true }));

async function launch(env, cwd) {
  const sandbox = await launchSandbox({ env, cwd });
  onTestFinished(() => sandbox.stop('SIGKILL'));
  return sandbox;
}

const via = ({ url }, { token, phone }) => customerClient(url, token, phone);
const readAll = (user) =>
  Promise.all(READS.map((path) => user.call('GET', path)));

/** Sales in every state, written by the release itself. */
async function trade(env) {
  const old = await launch(env, release);
  await old.setSupplier('hold');
  const payments = await payInEveryWay(old);
  const user = await old.signUp({ balance: 1_000_000 });
  async function sell(fields, ...results) {
    const sale = await user.buy(fields);
    for (const result of results) await old.sendResult(sale.id, ...result);
    return sale;
  }
  const flagged = await sell();
  await old.advance(31 * 60);
  await user.call('PUT', '/selling-prices/TSELDATA25', { sellPrice: 27_000 });
  await user.deposit(50_000);
  const { id: inquiryId } = await user.call('POST', '/inquiries', BILL);
  const bill = {
    productCode: 'PLNBILL',
    destination: BILL.customerId,
    inquiryId,
  };
  const token = { productCode: 'PLN20', destination: '14000000001' };
  const serials = await activate(user, 3);
  await old.sendResult(serials[0].id, 'success');
  await old.sendResult(serials[1].id, 'failed');
  const sales = {
    flagged,
    pending: await sell(),
    unheard: await sell({}, ['success', { sn: 'UNHEARD', notify: false }]),
    success: await sell({}, ['success', { sn: 'FIRST-SN' }]),
    refunded: await sell({}, ['failed']),
    contradicted: await sell({}, ['success'], ['failed']),
    tokenless: await sell(token, ['success', { sn: '' }]),
    bill: await sell(bill, ['success']),
  };
  await old.advance(0);
  await old.stop();

  const idle = await launch({ ...env, WORKERS: 'off' }, release);
  sales.unsent = await via(idle, user).buy();
  const stored = await readAll(via(idle, user));
  await idle.stop();
  return { user, sales, stored, payments };
}

test('the embedded database is the one that the release wrote its folders with', () => {
  const versionIn = (root) =>
    JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')).dependencies[
      '@electric-sql/pglite'
    ];
  expect(versionIn('.')).toBe(versionIn(release));
});

test.each([
  ['database', async () => ({ DATABASE_URL: await postgres.createDatabase() })],
  ['sandbox folder', () => ({ DATA_DIR: join(folder, 'data') })],
])(
  'a %s of format 1 opens whole, and its sales end by their old references',
  { timeout: 240_000 },
  async (_, store) => {
    const env = await store();
    const { sales, stored, ...earlier } = await trade(env);
    const sandbox = await launch(env);
    const user = via(sandbox, earlier.user);
    expect(stored[1].items).toHaveLength(12);
    expect(await readAll(user)).toMatchObject(stored);
    expect((await user.send('POST', '/inquiries', BILL)).code).toBe(
      'bill_already_paid'
    );

    const meter = {
      categoryCode: 'electricity_token',
      destination: '14000000001',
    };
    expect((await user.send('POST', '/lookups', meter)).code).toBe('ok');

    const office = await signInToOffice(sandbox.url);
    const pageOf = ({ reference }) => `/orders/${reference}`;
    expect((await office.open(pageOf(sales.success))).text).toContain('SUKSES');
    await office.act(pageOf(sales.contradicted), 'later report accepted');
    await office.act(pageOf(sales.flagged), 'order refunded');
    await sendCallback(sandbox.url, {
      refid: sales.pending.reference,
      message: 'SUKSES. SN: FIRST-SN',
    });
    expect((await office.open('/alerts')).text).toContain(
      'Two orders got one SN'
    );
    await sandbox.sendResult(sales.unsent.id, 'success');
    await sandbox.advance(31 * 60);

    const ends = {};
    for (const [name, { id }] of Object.entries(sales)) {
      const { status, flaggedAt } = await user.transaction(id);
      ends[name] = flaggedAt ? `${status}, flagged` : status;
    }
    expect(ends).toEqual({
      flagged: 'refunded',
      pending: 'success',
      unheard: 'success',
      success: 'success',
      refunded: 'refunded',
      contradicted: 'refunded',
      tokenless: 'success, flagged',
      bill: 'success',
      unsent: 'success',
    });
    expect(await user.balance()).toBe(stored[0].balance + 2 * 25_000);
    const purchases = await sandbox.purchases();
    expect(
      purchases.map(({ reference, sends }) => [reference, sends]).sort()
    ).toEqual(stored[1].items.map(({ reference }) => [reference, 1]).sort());

    await checkOldPayments(sandbox, earlier.payments, env);

    const fresh = await user.buy();
    expect(Number(fresh.reference)).toBe(Number(sales.unsent.reference) + 1);
    await sandbox.stop();
    expect(await spawnTopup(['audit'], env).exited).toBe(0);
  }
);
