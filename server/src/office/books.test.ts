import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { PIN } from '../../../sandbox/src/testing/client';
import { readBooks } from '../books/readBooks';
import { useShop } from '../fulfilment/testing/useShop';
import { signInToOffice } from './testing/staffClient';

const { sandbox, user, sent } = await useShop();

it('gives a period’s figures alike on the page, in the CSV and to the command', async () => {
  const { db } = sandbox.context;
  await db
    .updateTable('categories')
    .set({ name: '=SUM(A1)' })
    .where('code', '=', 'data')
    .execute();
  await sandbox.advanceToMidnight(-1);
  await sandbox.sendResult((await sent()).id, 'success', { cost: 24_000 });
  await sandbox.advance(1);
  await sandbox.sendResult((await sent()).id, 'success', { cost: 25_300 });
  await sandbox.sendResult(
    (await sent({ productCode: 'PLN20', destination: '14000000001' })).id,
    'failed'
  );
  const pending = await sent({
    productCode: 'PLN20',
    destination: '14000000002',
  });
  await sandbox.call('POST', '/sandbox/payments', {
    method: 'bank_bca',
    amount: 40_001,
  });
  const leaver = await sandbox.signUp({ balance: 30_000 });
  await leaver.call('DELETE', '/me', { pin: PIN, acknowledgedBalance: 30_000 });
  const office = await signInToOffice(sandbox.url);
  await office.act(`/users/${(await user.me()).id}`, 'balance adjusted', {
    direction: 'subtract',
    amount: '1000',
  });

  const { text, markup } = await office.open('/books');
  expect(text).toContain(
    '2027-01-05 1 Rp25,000 Rp24,000 Rp1,000 2027-01-06 1 Rp25,000 Rp25,300 -Rp300 Total 2 Rp50,000 Rp49,300 Rp700'
  );
  expect(text).toContain(
    'BCA Rp40,001 QRIS Rp130,000 Total Rp170,001 Of it, not yet credited Rp40,001'
  );
  expect(markup.match(/<rect/g)).toHaveLength(2);
  expect(
    (await office.open('/books?from=2027-01-06&to=2027-01-05')).text
  ).toContain('is after the last');

  const csv = (await office.open('/books.csv?from=2027-01-06&to=2027-01-06'))
    .markup;
  const amount = (...names) => [
    ...names.slice(0, 2),
    '',
    '',
    '',
    '',
    String(names[2]),
  ];
  expect(parse(csv, { bom: true })).toEqual(
    expect.arrayContaining([
      ['By category', "'=SUM(A1)", '1', '25000', '25300', '-300', ''],
      ['By supplier', 'main', '1', '25000', '25300', '-300', ''],
      amount('Beside the margin', 'Added to balances by staff, net', -1000),
      amount('Money in', 'Total', 70_001),
      amount('Owed to users now', 'Pending orders', pending.price),
      amount('Owed to users now', 'Unpaid payouts', 30_000),
      amount('Owed to users now', 'Total', 130_000 - 50_000 - 1000),
    ])
  );

  const decades = { from: new Date('2000-01-01'), to: new Date('2040-01-01') };
  expect(await readBooks(db, decades)).toMatchObject({
    sales: 50_000,
    margin: 700,
    days: [{ day: '2027-01-05' }, { day: '2027-01-06' }],
  });
});
