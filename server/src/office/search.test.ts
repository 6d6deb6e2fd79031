import { expect, it } from 'vitest';
import { PIN } from '../../../sandbox/src/testing/client';
import { useShop } from '../fulfilment/testing/useShop';
import { signInToOffice } from './testing/staffClient';

const { sandbox, user, sent } = await useShop();

async function expectFound(searches) {
  const office = await signInToOffice(sandbox.url);
  for (const [q, ...wanted] of searches) {
    const { markup } = await office.open(`/search?q=${encodeURIComponent(q)}`);
    const main = markup.slice(markup.indexOf('<main'));
    expect([q, wanted.filter((text) => !main.includes(text))]).toEqual([q, []]);
  }
}

async function sold(sn, fields) {
  const { id, reference } = await sent(fields);
  await sandbox.sendResult(id, 'success', { sn });
  return `/orders/${reference}"`;
}

it('finds a user by phone or by the starts of their names, even once deleted', async () => {
  await user.call('PATCH', '/me', {
    name: 'H.Ahmad Ma’ruf',
    shopName: '🌟Berkah Cell 99',
  });
  const page = `/users/${(await user.me()).id}`;
  await expectFound([
    [`\u2068+62 ${user.phone.slice(1, 4)}-${user.phone.slice(4)}\u2069`, page],
    [user.phone.slice(1), page],
    ['AHMAD', page],
    ['ma’ruf h.ahm', page],
    ["ma'ruf", page],
    ['berkah 99', page],
    ['ahmad zulkifli', 'Nothing matches'],
    ['%', 'Nothing matches'],
  ]);
  const { payout } = await user.call('DELETE', '/me', {
    pin: PIN,
    acknowledgedBalance: 100_000,
  });
  await expectFound([
    [user.phone, page],
    [payout.reference.toLowerCase(), page],
  ]);
});

it('finds an order by its destination, SN or any of its references', async () => {
  await user.fund(100_000);
  const data = await sold('0412ABC77', { destination: '081234567890' });
  const again = await sold('0412ABC77');
  const token = await sold('1111-2222-3333-4444-5555/SITI/R1/900/15,2', {
    productCode: 'PLN20',
    destination: '14000000001',
  });
  const voucher = await sold('KODE: XY77ZZ/REF:9988776655');
  const { id, reference } = await sent();
  const { db } = sandbox.context;
  const attempt = await db
    .selectFrom('attempts')
    .select('reference')
    .where('saleId', '=', id)
    .executeTakeFirst();
  await db
    .updateTable('sales')
    .set({ supplierRef: 'T-5501' })
    .where('id', '=', id)
    .execute();
  const pending = `/orders/${reference}"`;
  await expectFound([
    ['+62 812-3456-7890', data],
    ['1400 0000 001', token],
    ['0412abc77', data, again],
    ['1111 2222 3333 4444 5555', token],
    ['9988776655', voucher],
    [`#${reference}`, pending],
    [`R#${attempt.reference}`, pending],
    ['T-5501', pending],
    [id, pending],
  ]);
});

it('finds a deposit with its payment, and a payment by the bank’s reference', async () => {
  const deposit = await user.deposit(31_000, 'qris');
  await sandbox.pay(deposit);
  await sandbox.call('POST', '/sandbox/payments', {
    method: 'bank_bca',
    amount: 47_123,
    reference: 'FT27004X',
  });
  await expectFound([
    [
      ` ${deposit.reference.toLowerCase()}`,
      '<h2>Deposits',
      '<h2>Payments',
      'Rp31,000',
    ],
    ['ft27004x', 'Rp47,123'],
  ]);
});
