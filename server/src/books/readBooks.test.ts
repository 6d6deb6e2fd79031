import { expect, test } from 'vitest';
import { useShop } from '../fulfilment/testing/useShop';
import { signInToOffice } from '../office/testing/staffClient';
import { later } from '../util/time';
import { readBooks } from './readBooks';

const { link, sandbox, user, sent } = await useShop();

function books() {
  const { db, now } = sandbox.context;
  return readBooks(db, { from: now(), to: later(now(), 1) });
}

test('the books use what was charged, or else the listed cost, and count what inquiries cost', async () => {
  await sandbox.sendResult((await sent()).id, 'success', { cost: 24_900 });
  await sandbox.sendResult((await sent()).id, 'failed');
  await sent();
  link.meddle = ({ refID }) => `R#${refID} SUKSES. SN: 1`;
  await sent();
  link.meddle = ({ refID }) =>
    `R#${refID} SUKSES. SN: SITI/TAG:9000. Sldo 900 - 50 = 850`;
  await user.call('POST', '/inquiries', {
    billerCode: 'PLNBILL',
    customerId: '530000000001',
  });
  expect(await books()).toMatchObject({
    orders: 2,
    sales: 50_000,
    cost: 24_900 + 24_625,
    margin: 475,
    ordersAtListedCost: 1,
    inquiryFees: 50,
  });
});

test('a product that is charged above its price is paused, and staff see the loss', async () => {
  await sandbox.sendResult((await sent()).id, 'success', { cost: 26_000 });
  expect(await user.balance()).toBe(75_000);
  expect((await user.order()).code).toBe('out_of_stock');
  expect((await books()).margin).toBe(-1000);
  const office = await signInToOffice(sandbox.url);
  expect((await office.open('/alerts')).text).toContain(
    'TSELDATA25 cost Rp26,000 at main and sold for Rp25,000'
  );
});
