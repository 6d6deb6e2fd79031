import { beforeEach, expect, test } from 'vitest';
import { eventually } from '../sandbox/src/testing/client';
import { useSandbox } from '../sandbox/src/testing/useSandbox';
import {
  androidPhone,
  cut,
  loseReply,
  NO_SIGNAL,
  OFFLINE,
} from './testing/androidPhone';

const sandbox = useSandbox();
beforeEach(() => sandbox.setSupplier('auto'));

test('sign in, buy, lose a reply, re-create the Activity, restart, and read offline', async () => {
  const phone = androidPhone(sandbox);
  const customer = await phone.open();
  await phone.buyData('081200000001');
  await phone.see('Success');
  await phone.goHome();

  phone.meddlers.set('POST /orders', loseReply);
  phone.meddlers.set('POST /orders/resolve', cut);
  await phone.buyData('081200000002');
  await phone.see(/^Checking your order/);
  await phone.recreateActivity();
  await phone.see(/^Hello/);
  await phone.see(/^Checking your order/);
  phone.launch();
  await phone.see(/^Checking your order/);

  const [lost] = (await customer.call('GET', '/transactions')).items;
  const { sn } = await customer.settled(lost.id);
  phone.meddlers.clear();
  await phone.seeNo(/^Checking your order/);
  await phone.see('Rp50,000');

  phone.setNetwork(NO_SIGNAL);
  phone.launch();
  await phone.see(OFFLINE);
  await phone.see('Rp50,000');
  await phone.tap(/081200000002.*Success/);
  await phone.see(sn.slice(0, 4));
  expect(phone.count('POST /orders')).toBe(2);
  expect(await customer.balance()).toBe(50_000);
});

test('an order on its way outlives the Activity, and is followed to its end', async () => {
  const phone = androidPhone(sandbox);
  const customer = await phone.open();
  await sandbox.setSupplier('hold');
  let letThrough;
  phone.meddlers.set('POST /orders', (send) =>
    new Promise((resolve) => (letThrough = resolve)).then(send)
  );
  await phone.buyData('081200000003');
  await eventually(() => letThrough);

  await phone.recreateActivity();
  await phone.see(/^Sending your order/);
  letThrough();
  await phone.see('Rp75,000');
  const [order] = (await customer.call('GET', '/transactions')).items;
  await sandbox.sendResult(order.id, 'success');
  await phone.find('button', /081200000003.*Success/);
  expect(phone.count('POST /orders/resolve')).toBe(0);
});

test('buying works while Android finds no internet but the API answers', async () => {
  const phone = androidPhone(sandbox);
  await phone.open();
  await phone.chooseData('081200000004');
  await phone.find('button', '0');
  await phone.finishRequests();

  phone.setNetwork({ isInternetReachable: false });
  await phone.finishRequests();
  expect(phone.texts()).not.toContain(OFFLINE);
  await phone.enterPin();
  await phone.see('Success');
});

test('a silent API is offline whatever Android finds, until it answers again', async () => {
  const phone = androidPhone(sandbox);
  await phone.open();
  phone.meddlers.set('*', cut);
  await phone.tap('History');
  await phone.see(OFFLINE);
  phone.setNetwork({ type: 'wifi' });
  await phone.finishRequests();
  expect(phone.texts()).toContain(OFFLINE);

  phone.meddlers.clear();
  await phone.seeNo(OFFLINE);
});
