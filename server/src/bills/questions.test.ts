import { expect, test } from 'vitest';
import { eventually } from '../../../sandbox/src/testing/client';
import {
  FAITHFUL,
  sendCallback,
} from '../../../sandbox/src/testing/supplierLink';
import { held, useShop } from '../fulfilment/testing/useShop';
import { signInToOffice } from '../office/testing/staffClient';

const { link, sandbox, user, alertsFor } = await useShop();

const BILL = [
  '/inquiries',
  { billerCode: 'PLNBILL', customerId: '530000000001' },
];
const METER = [
  '/lookups',
  { categoryCode: 'electricity_token', destination: '53000000001' },
];
const ask = (question = BILL) =>
  user.send('POST', ...question, { prefer: 'respond-async' });
const answered = (question) =>
  eventually(() =>
    ask(question).then((answer) => answer.status !== 202 && answer)
  );

test.each([[BILL], [METER]])(
  'a slow reply to %j is waited for, and asked for once',
  async (question) => {
    const slow = held();
    link.meddle = (_, deliver) => slow.promise.then(deliver);
    const waiting = await Promise.all([ask(question), ask(question)]);
    expect(waiting).toMatchObject(
      Array(2).fill({ status: 202, body: { status: 'asking' } })
    );
    await sandbox.advance(55);
    slow.release();
    expect((await answered(question)).body.customerName).toMatch(/CONTOH/);
    expect(link.calls).toHaveLength(1);
  }
);

test('a pending inquiry is answered by its callback', async () => {
  let callback;
  link.meddle = async ({ refID }, deliver) => {
    callback = { refid: refID, message: await deliver() };
    return `R#${refID} akan diproses`;
  };
  expect((await ask()).status).toBe(202);
  await sendCallback(sandbox.url, await eventually(() => callback));
  expect((await ask()).body.total).toBeGreaterThan(60_000);
});

test('a client that does not repeat gets the answer that a check brings', async () => {
  link.meddle = ({ refID, check }, deliver) =>
    check ? deliver() : `R#${refID} akan diproses`;
  expect((await user.call('POST', ...BILL)).total).toBeGreaterThan(60_000);
});

test('after a minute the inquiry is given up, and the next one asks anew', async () => {
  link.meddle = ({ refID }) => `R#${refID} akan diproses`;
  expect((await ask()).status).toBe(202);
  await sandbox.advance(60);
  expect((await ask()).code).toBe('service_busy');
  link.meddle = FAITHFUL;
  expect((await answered()).status).toBe(200);
});

test('a bill with only RP is refused until staff say whether that holds the fee', async () => {
  link.meddle = ({ refID }) =>
    `R#${refID} SUKSES. SN: YUDA/RP:876000/PERIODE:JAN27/ADMIN:5000`;
  expect((await answered()).code).toBe('service_busy');
  expect(await alertsFor()).toEqual(['bill_unreadable']);
  const office = await signInToOffice(sandbox.url);
  await office.act('/products/PLNBILL', 'product saved', {
    rpIncludesFee: 'no',
  });
  expect((await answered()).body).toMatchObject({
    amount: 876_000,
    total: 881_000,
  });
});
