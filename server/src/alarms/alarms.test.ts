import { sql } from 'kysely';
import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';
import { randomPhone } from '../../../sandbox/src/testing/client';
import { serveLocally } from '../../../sandbox/src/serveLocally';
import { HOUR, useCounter } from '../payments/testing/useCounter';
import { createLog } from '../util/log';
import { DatabaseAlarm } from './databaseAlarm';
import { deliver, enrol } from './deliver';
import { keepWatch } from './keepWatch';
import { recipientsOf } from './recipients';
import { startReceiver } from './testing/startReceiver';

const OWNER = '+6281200000001';
const MINUTE = 60;
const FULL = 1_000_000_000;

const hook = await startReceiver();
const { sandbox, office, pageOf } = useCounter({
  log: createLog('silent'),
  adjust: (settings) => ({
    ...settings,
    alarms: { phones: [OWNER], webhook: hook, language: 'id' },
  }),
});
afterAll(() => hook.setOpen(false));

/** In steps, since a trouble is timed from when it is first seen. */
async function pass(...steps) {
  for (const seconds of [11, ...steps, 6, 1]) await sandbox.advance(seconds);
}

let earlier = 0;
const allTexts = () => sandbox.world.sms.textsTo(OWNER);
const texts = () =>
  allTexts()
    .slice(earlier)
    .map((text) => text.replace(/11:0\d WIB/, '11:00 WIB'));
const posts = () => hook.received.map((it) => `${it.type} ${it.data.cause}`);

beforeEach(async () => {
  await pass(2 * HOUR);
  earlier = allTexts().length;
  hook.received.length = 0;
});
afterEach(async () => {
  await sandbox.setSupplier('auto', { balance: FULL });
  await pass();
});

test('a supplier’s outage is one SMS, one signed post, and one all-clear of each', async () => {
  await sandbox.setSupplier('down');
  await pass(MINUTE, 20 * MINUTE);
  await sandbox.setSupplier('auto');
  await pass(MINUTE);
  await sandbox.setSupplier('down');
  await pass(MINUTE);
  expect(texts()).toEqual([
    'Toko Contoh: Supplier main gangguan: tidak tersambung.',
  ]);

  await sandbox.setSupplier('auto');
  await pass(6 * MINUTE);
  expect(texts().slice(1)).toEqual([
    'Toko Contoh: PULIH: Supplier main normal lagi (masalah sejak 11:00 WIB).',
  ]);
  expect(hook.received).toMatchObject([
    {
      type: 'alert.raised',
      text: texts()[0],
      data: {
        cause: 'supplier_down',
        subject: 'main',
        detail: 'no_connection',
      },
    },
    { type: 'alert.cleared', data: { since: hook.received[0].data.since } },
  ]);
});

test('a balance that runs low, then out, and is only partly refilled', async () => {
  for (const balance of [600_000, 20_000, FULL / 2000]) {
    await sandbox.setSupplier('auto', { balance });
    await pass(MINUTE);
  }
  expect(texts()).toEqual([
    'Toko Contoh: Saldo di supplier main menipis (Rp600.000).',
    'Toko Contoh: Saldo di supplier main tidak cukup (Rp20.000). Isi sekarang.',
    expect.stringContaining('PULIH: Saldo di supplier main ada lagi'),
  ]);
});

test('one refused login is told, and only an order that goes through clears it', async () => {
  const user = await sandbox.signUp({ balance: 100_000 });
  await user.settled((await user.buy()).id);
  await sandbox.setSupplier('refuse_login');
  await user.settled((await user.buy()).id);
  await pass(MINUTE);
  await sandbox.setSupplier('auto');
  // As after a restart, this process no longer knows of the fault.
  sandbox.context.suppliers[0].health.trouble = undefined;
  await pass(HOUR);
  expect(texts()).toEqual([
    'Toko Contoh: Supplier main gangguan: login ditolak.',
  ]);

  await user.settled((await user.buy()).id);
  await pass(6 * MINUTE);
  expect(posts()).toEqual([
    'alert.raised supplier_down',
    'alert.cleared supplier_down',
  ]);
});

test('flagged sales and held payments are counted, with nothing personal', async () => {
  const user = await sandbox.signUp({ balance: 100_000 });
  await sandbox.setSupplier('hold');
  const sales = [await user.buy(), await user.buy()];
  await pass(28 * MINUTE);
  const deposit = await user.deposit(77_000, 'qris');
  await sandbox.pay(deposit, { amount: 76_000, payer: 'BUDI CONTOH' });
  await sandbox.advance(2 * MINUTE);
  await pass();
  expect(texts()).toEqual([
    'Toko Contoh: 2 transaksi tertahan lebih dari 30 menit. 1 pembayaran menunggu diperiksa.',
  ]);
  expect(JSON.stringify(hook.received)).not.toMatch(/BUDI|Siti|0812|\+62/);

  for (const { id } of sales) await sandbox.sendResult(id, 'success');
  await (await office()).act(await pageOf(76_000), 'payment dismissed');
  await pass(2 * MINUTE, 1);
  expect(posts().slice(2).sort()).toEqual([
    'alert.cleared payments_held',
    'alert.cleared sales_flagged',
  ]);
});

test('the audit runs by itself', async () => {
  const user = await sandbox.signUp({ balance: 50_000 });
  const { id } = await user.me();
  const add = (amount) =>
    sql`update users set balance = balance + ${amount} where id = ${id}`.execute(
      sandbox.context.db
    );
  await add(1);
  await pass(10 * MINUTE);
  await add(-1);
  await pass(10 * MINUTE, 2 * MINUTE);
  expect(texts()).toEqual([
    'Toko Contoh: Audit menemukan 1 selisih. Jalankan topup audit.',
    expect.stringContaining('PULIH: Audit bersih lagi'),
  ]);
});

test('a held price feed is told', async () => {
  const { db, now, suppliers } = sandbox.context;
  await sql`
    insert into feeds (supplier_id, documents, digest, state, received_at)
    values (${suppliers[0].id}, '{}', '', 'held', ${now()})
  `.execute(db);
  await pass();
  await db.deleteFrom('feeds').execute();
  expect(texts()).toEqual([
    'Toko Contoh: Daftar harga main ditahan, perlu diperiksa.',
  ]);
});

test('a spent SMS budget is told, by SMS', async () => {
  const { sms } = sandbox.context.settings;
  const askCode = async () =>
    (await sandbox.send('POST', '/auth/otp', { phone: randomPhone() })).code;
  sms.dailyBudget = 1;
  expect([await askCode(), await askCode()]).toEqual(['ok', 'rate_limited']);
  await pass();
  sms.dailyBudget = null;
  expect(texts()).toEqual([expect.stringContaining('terpakai 100%')]);
});

test('at night a PIN reset waits, one unpaid deposit is nothing, and three wake the owner', async () => {
  await sandbox.advanceToMidnight(-2 * HOUR);
  const user = await sandbox.signUp({ balance: 10_000 });
  await sandbox.advance(MINUTE);
  await user.call('POST', '/me/pin-reset', {});
  await user.deposit(20_000, 'store_cash');
  await pass(2 * HOUR);
  expect(texts()).toEqual([]);

  const others = [await sandbox.signUp(), await sandbox.signUp()];
  const [deposit] = await Promise.all(
    others.map((other) => other.deposit(20_000, 'store_cash'))
  );
  await pass(HOUR + MINUTE);
  expect(texts()).toEqual([
    'Toko Contoh: Sumber pembayaran hook store_cash tidak melapor.',
  ]);
  await sandbox.pay(deposit);
  await pass(2 * MINUTE);
  await pass(6 * HOUR);
  expect(texts().slice(1)).toEqual([
    expect.stringContaining('melapor lagi'),
    'Toko Contoh: 1 permintaan reset PIN menunggu.',
  ]);
  await sandbox.context.db
    .updateTable('users')
    .set({ pinResetRequestedAt: null })
    .execute();
});

test('what happens while the gateway and the webhook are down comes afterwards, once', async () => {
  await sandbox.world.sms.setOpen(false);
  hook.behaviour.status = 503;
  await sandbox.setSupplier('down');
  await pass(MINUTE, 10 * MINUTE);
  await sandbox.setSupplier('auto', { balance: 0 });
  await pass(6 * MINUTE, HOUR);
  const triedIds = new Set(hook.received.splice(0).map(({ id }) => id));

  await sandbox.world.sms.setOpen(true);
  hook.behaviour.status = 200;
  await pass(MINUTE, MINUTE, HOUR);
  expect(texts()).toEqual([
    'Toko Contoh: Saldo di supplier main tidak cukup (Rp0). Isi sekarang. PULIH: Supplier main normal lagi (masalah sejak 11:00 WIB).',
  ]);
  expect(posts()).toEqual([
    'alert.raised supplier_down',
    'alert.raised supplier_empty',
    'alert.cleared supplier_down',
  ]);
  expect([...triedIds]).toEqual([hook.received[0].id]);
});

test('a new number hears what is open, and a gateway that never answers gets few copies', async () => {
  await sandbox.setSupplier('auto', { balance: 0 });
  await pass();
  const copies = [];
  const gateway = await serveLocally(
    ({ searchParams }) => void copies.push(searchParams.get('text'))
  );
  const { context } = sandbox;
  const [newcomer] = recipientsOf(
    { ...context.settings, sms: { ...context.settings.sms, url: gateway.url } },
    { phones: ['+6281200000002'], language: 'en' }
  );
  await enrol(context, newcomer);
  const startMs = +context.now();
  for (let minute = 0; minute < 120; minute += 1) {
    const parts = {
      ...context,
      now: () => new Date(startMs + minute * 60_000),
    };
    await Promise.all([deliver(parts, newcomer), deliver(parts, newcomer)]);
  }
  await gateway.setOpen(false);
  expect(copies).toEqual(
    Array(4).fill(
      'Toko Contoh: The balance at main has run out (Rp0). Top it up now.'
    )
  );
});

test('a second process leaves the watch to the first', async () => {
  expect(await keepWatch(sandbox.context, crypto.randomUUID())).toBeNull();
});

test('a database that is down is told from memory, and cleared once it is back', async () => {
  const { context } = sandbox;
  const alarm = new DatabaseAlarm(
    context,
    recipientsOf(context.settings, context.settings.alarms)
  );
  for (const seconds of [0, 30, 31, HOUR]) {
    await sandbox.advance(seconds);
    await alarm.noteDown();
  }
  await alarm.tryDatabase(async () => {});
  await pass(6 * MINUTE);
  expect(texts()).toEqual([
    'Toko Contoh: Database tidak menjawab, penjualan berhenti.',
    expect.stringContaining('PULIH: Database menjawab lagi'),
  ]);
});
