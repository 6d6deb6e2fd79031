import { beforeEach, describe, expect, test } from 'vitest';
import { PIN } from '../../../sandbox/src/testing/client';
import { readBooks } from '../books/readBooks';
import { signInToOffice } from '../office/testing/staffClient';
import { later } from '../util/time';
import { activate } from './testing/activate';
import { useShop } from './testing/useShop';

const { sandbox, user, sent, stateOf, alertsFor } = await useShop();

let office;
beforeEach(async () => {
  office = await signInToOffice(sandbox.url);
});

const pageOf = ({ reference }) => `/orders/${reference}`;
const act = (sale, ...action) => office.act(pageOf(sale), ...action);

function todaysBooks() {
  const { db, now } = sandbox.context;
  return readBooks(db, { from: later(now(), -3_600_000), to: later(now(), 1) });
}

async function ended(status, result, fields) {
  const sale = await sent(fields);
  await sandbox.sendResult(sale.id, status, result);
  return sale;
}

/** Refunded, the refund spent but for Rp10,000, and then found delivered. */
async function inDebt() {
  const sale = await ended('failed');
  await ended('success', {}, { productCode: 'TSELDATA100' });
  await user.fund(10_000);
  await act(sale, 'late success accepted');
  expect(await user.me()).toMatchObject({ balance: 0, owed: 15_000 });
  return sale;
}

describe('a success that the supplier takes back', () => {
  test('is put right in one action, and its bill can be paid again', async () => {
    await user.fund(400_000);
    const customer = { billerCode: 'PLNBILL', customerId: '530000000001' };
    const pay = async () => {
      const { id } = await user.call('POST', '/inquiries', customer);
      const fields = {
        productCode: 'PLNBILL',
        destination: customer.customerId,
        inquiryId: id,
      };
      return ended('success', {}, fields);
    };
    const sale = await pay();
    await sandbox.sendResult(sale.id, 'failed');
    expect((await user.send('POST', '/inquiries', customer)).code).toBe(
      'bill_already_paid'
    );

    await act(sale, 'later report accepted');
    expect(await stateOf(sale)).toEqual(['refunded', 500_000, 1]);
    expect(await alertsFor(sale)).toEqual([]);
    expect((await user.call('GET', '/overview')).corrected).toMatchObject([
      { id: sale.id, sn: null, correctedAt: expect.any(String) },
    ]);
    expect((await user.call('GET', '/reports/sales')).count).toBe(0);
    expect((await todaysBooks()).sales).toBe(0);
    expect((await stateOf(await pay()))[0]).toBe('success');
  });

  test('stays, once staff reject the report, however often it comes again', async () => {
    const sale = await ended('success');
    await sandbox.sendResult(sale.id, 'failed');
    await act(sale, 'alert closed');
    await sandbox.sendResult(sale.id, 'failed');
    expect(await alertsFor(sale)).toEqual([]);
    expect(await stateOf(sale)).toEqual(['success', 75_000, 1]);
  });
});

test('on a complaint, two members reverse a success once, which frees its serial', async () => {
  const [serial] = await activate(user, 1);
  await sandbox.sendResult(serial.id, 'success');
  const fill = () => office.fill(pageOf(serial), 'success reversed');
  const [first, second, stale] = [await fill(), await fill(), await fill()];
  const answers = await Promise.all(
    [first, second].map((form) => office.post(pageOf(serial), form))
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(await stateOf(serial)).toEqual(['refunded', 100_000, 1]);
  const batch = {
    productCode: 'TSELVOUCHER',
    destinations: [serial.destination],
  };
  expect(await user.call('POST', '/orders/batch/check', batch)).toEqual({
    problems: [],
  });

  await act(serial, 'late success accepted');
  expect((await office.post(pageOf(serial), stale)).status).toBe(422);
  expect(await stateOf(serial)).toEqual(['success', 91_000, 1]);
});

describe('a late success', () => {
  test.each(['later report accepted', 'late success accepted'])(
    'is charged again, with its SN and cost, by "%s"',
    async (action) => {
      const sale = await ended('failed');
      const sn = `LATE${sale.reference}`;
      await sandbox.sendResult(sale.id, 'success', { sn: '' });
      await sandbox.sendResult(sale.id, 'success', { sn, cost: 24_100 });
      expect(await alertsFor(sale)).toEqual(['contradiction']);
      await act(sale, action);
      expect(await user.transaction(sale.id)).toMatchObject({
        status: 'success',
        sn,
        failReason: null,
      });
      expect(await user.me()).toMatchObject({ balance: 75_000, owed: 0 });
      expect(await todaysBooks()).toMatchObject({
        sales: 25_000,
        cost: 24_100,
      });
      expect(await alertsFor(sale)).toEqual([]);
    }
  );

  test('is owed where the balance falls short, and taken from the next credits', async () => {
    await inDebt();
    await user.fund(10_000);
    expect(await user.me()).toMatchObject({ balance: 0, owed: 5000 });
    const { id } = await user.me();
    await office.act(`/users/${id}`, 'balance adjusted', {
      direction: 'add',
      amount: '7.000',
    });
    expect(await user.me()).toMatchObject({ balance: 2000, owed: 0 });
  });

  test('that is reversed again gives back only what was taken', async () => {
    await act(await inDebt(), 'success reversed');
    expect(await user.me()).toMatchObject({ balance: 10_000, owed: 0 });
  });

  test("that is still owed at deletion is the seller's loss, and a later refund is paid out", async () => {
    const sale = await inDebt();
    expect(await user.call('DELETE', '/me', { pin: PIN })).toEqual({
      payout: null,
    });
    expect(await alertsFor(sale)).toEqual(['debt_written_off']);
    expect((await todaysBooks()).writtenOff).toBe(15_000);

    await act(sale, 'success reversed');
    expect((await todaysBooks()).writtenOff).toBe(0);
    expect((await office.open('/payouts')).text).toContain('Rp10,000');
  });
});

describe('SNs', () => {
  const TOKEN = { productCode: 'PLN20', destination: '14000000001' };

  test('another spelling of one is no news, another SN is, and staff can replace it', async () => {
    const sale = await ended('success', { sn: 'AB12-3456' });
    for (const sn of ['ab12 3456', 'AB123456/SITI'])
      await sandbox.sendResult(sale.id, 'success', { sn });
    expect(await alertsFor(sale)).toEqual([]);
    await sandbox.sendResult(sale.id, 'success', { sn: 'AB12-34567' });
    await act(sale, 'later report accepted');
    expect((await user.transaction(sale.id)).sn).toBe('AB12-34567');
    await act(sale, 'SN replaced', { sn: 'ZQ-999' });
    expect(
      (await user.call('GET', '/transactions?q=zq999')).items
    ).toHaveLength(1);
    expect(await user.balance()).toBe(75_000);
  });

  test('two sales with one token are raised to staff', async () => {
    await ended(
      'success',
      { sn: '1111-2222-3333-4444-5555/SITI/R1/900' },
      TOKEN
    );
    const other = { ...TOKEN, destination: '14000000002' };
    const second = await ended(
      'success',
      { sn: '11112222333344445555' },
      other
    );
    expect(await alertsFor(second)).toEqual(['sn_repeated']);
  });

  test.each(['', 'SITI/R1/900VA'])(
    'a token sale whose SN is %j is flagged 30 minutes after its success, until the token comes',
    async (sn) => {
      const sale = await sent(TOKEN);
      await sandbox.advance(600);
      await sandbox.sendResult(sale.id, 'success', { sn });
      await sandbox.advance(29 * 60);
      expect(await user.transaction(sale.id)).toMatchObject({
        awaitsCode: true,
        flaggedAt: null,
      });
      await sandbox.advance(60);
      expect((await user.transaction(sale.id)).flaggedAt).not.toBeNull();
      expect((await office.open('/orders')).text).toMatch(`${sale.reference} `);

      const token = sale.reference.padStart(20, '0');
      await sandbox.sendResult(sale.id, 'success', { sn: token });
      expect(await user.transaction(sale.id)).toMatchObject({
        token,
        awaitsCode: false,
        flaggedAt: null,
      });
    }
  );
});

describe('after an outage, staff settle flagged sales together', () => {
  const ACTION = 'flagged orders settled';
  const tick = ({ reference }) => ({ [`ticked:${reference}`]: 'on' });
  const statuses = (sales) =>
    Promise.all(
      sales.map(async ({ id }) => (await user.transaction(id)).status)
    );

  test('some as delivered with their SNs, and the rest as refunded', async () => {
    const sales = await activate(user, 4);
    await sandbox.advance(30 * 60);
    const sn = { [`sn:${sales[0].reference}`]: 'BY-HAND' };
    await office.act('/orders', ACTION, {
      verdict: 'success',
      ...tick(sales[0]),
      ...sn,
    });
    await office.act('/orders', ACTION, {
      verdict: 'failed',
      which: 'unticked',
      ...tick(sales[1]),
    });
    expect(await statuses(sales)).toEqual([
      'success',
      'pending',
      'refunded',
      'refunded',
    ]);
    expect((await user.transaction(sales[0].id)).sn).toBe('BY-HAND');
    expect(await user.balance()).toBe(82_000);
  });

  test('none of them, if the supplier has settled one meanwhile', async () => {
    const sales = await activate(user, 2);
    await sandbox.advance(30 * 60);
    const form = await office.fill('/orders', ACTION, {
      verdict: 'failed',
      which: 'unticked',
    });
    await sandbox.sendResult(sales[1].id, 'success');
    expect((await office.post('/orders', form)).text).toContain(
      `Order ${sales[1].reference} has already been settled`
    );
    expect(await statuses(sales)).toEqual(['pending', 'success']);
  });
});
