import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { PIN } from '../../../sandbox/src/testing/client';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { recordAudit } from '../staff/auditLog';

const sandbox = useSandbox();
const remove = (user, more) =>
  user.send('DELETE', '/me', { pin: PIN, ...more });

async function dumpDatabase() {
  const { db } = sandbox.context;
  const tables =
    await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
      db
    );
  const dumps = [];
  for (const { tablename } of tables.rows) {
    dumps.push(
      (await sql`select t::text from ${sql.table(tablename)} t`.execute(db))
        .rows
    );
  }
  return JSON.stringify(dumps);
}

test('deletion waits for pending orders, then turns the balance into a payout', async () => {
  await sandbox.setSupplier('hold');
  const user = await sandbox.signUp({ balance: 100_000 });
  const order = await user.buy();
  const deposit = await user.deposit(50_000);
  expect((await remove(user, { acknowledgedBalance: 75_000 })).code).toBe(
    'transactions_pending'
  );
  await sandbox.sendResult(order.id, 'failed');
  expect(
    (await remove(user, { acknowledgedBalance: 75_000 })).body.error
  ).toMatchObject({ code: 'balance_remaining', balance: 100_000 });

  const { body } = await remove(user, { acknowledgedBalance: 100_000 });
  expect(body.payout).toMatchObject({
    amount: 100_000,
    reference: expect.stringMatching(/^P/),
  });
  expect((await user.send('GET', '/me')).status).toBe(401);
  expect(await sandbox.pay(deposit)).toEqual({ status: 'unmatched' });

  await sandbox.advance(61);
  const again = await sandbox.signUp({ phone: user.phone });
  expect(await again.balance()).toBe(0);
  expect((await again.call('GET', '/transactions')).items).toEqual([]);
});

test('by day 28 no table holds anything personal, and the ledger stays', async () => {
  const user = await sandbox.signUp({
    phone: '081377770001',
    name: 'Rahasia Sekali',
  });
  await user.call('PATCH', '/me', {
    shopName: 'Konter Rahasia',
    receiptFooter: 'Jalan Rahasia',
  });
  await sandbox.pay(await user.deposit(900_000, 'qris'), {
    payer: 'PEMBAYAR RAHASIA',
  });
  const inquiry = await user.call('POST', '/inquiries', {
    billerCode: 'PLNBILL',
    customerId: '537777000002',
  });
  const orders = [
    await user.buy({ destination: '081377770003' }),
    await user.buy({
      productCode: 'ML28',
      destination: '77770004',
      zoneId: '77775',
    }),
    await user.buy({
      productCode: 'PLNBILL',
      destination: inquiry.customerId,
      inquiryId: inquiry.id,
    }),
  ];
  for (const { id } of orders)
    await sandbox.sendResult(id, 'success', { sn: 'SNRAHASIA/1' });
  await user.call('PUT', '/selling-prices/TSELDATA25', { sellPrice: 27_000 });
  const { id, balance } = await user.me();
  await remove(user, { acknowledgedBalance: balance });

  const personal = [
    '81377770001',
    'Rahasia Sekali',
    'Konter Rahasia',
    'Jalan Rahasia',
    'PEMBAYAR',
    '537777000002',
    '81377770003',
    '77770004,',
    ',77775,',
    'SNRAHASIA',
    inquiry.customerName,
  ];
  const found = async () => {
    const dump = await dumpDatabase();
    return personal.filter((text) => dump.includes(text));
  };
  expect(await found()).toEqual(personal);
  await sandbox.advance(28 * 86_400);
  expect(await found()).toEqual([]);

  const { db } = sandbox.context;
  expect(
    await db
      .selectFrom('users')
      .select('pinHash')
      .where('id', '=', id)
      .execute()
  ).toEqual([{ pinHash: null }]);
  expect(await db.selectFrom('savedPrices').selectAll().execute()).toEqual([]);
  expect(
    await db
      .selectFrom('ledgerEntries')
      .selectAll()
      .where('userId', '=', id)
      .execute()
  ).toHaveLength(5);

  const note = {
    actor: 'owner',
    action: 'payout paid',
    userId: id,
    reason: 'Paid to Rahasia Sekali',
  };
  await recordAudit(db, note, sandbox.context.now());
  await sandbox.advance(3600);
  expect(await found()).toEqual([]);

  await sandbox.sendResult(orders[0].id, 'success', { sn: 'SNRAHASIA/2' });
  const kept = await db
    .selectFrom('supplierMessages')
    .innerJoin('sales', 'sales.id', 'saleId')
    .select('text')
    .where('userId', '=', id)
    .execute();
  expect(kept).toEqual([]);
});
