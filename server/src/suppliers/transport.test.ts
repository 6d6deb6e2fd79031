import { expect, onTestFinished, test } from 'vitest';
import { demoSettings } from '../../../sandbox/src/demoSettings';
import { serveLocally } from '../../../sandbox/src/serveLocally';
import { Supplier } from './transport';

const ORDER = {
  productCode: 'S10',
  destination: '081200000001',
  reference: 700001,
  isCheck: false,
};

test('a call that times out may have arrived, and one that cannot connect has not', async () => {
  const silent = await serveLocally(() => new Promise(() => {}));
  const supplier = new Supplier(
    demoSettings({ supplierUrl: silent.url }).supplier
  );
  onTestFinished(() => supplier.close());

  await silent.setOpen(false);
  expect(await supplier.call(ORDER)).toEqual({ kind: 'never_sent' });
  await silent.setOpen(true);
  onTestFinished(() => silent.setOpen(false));
  expect(await supplier.call(ORDER, 50)).toEqual({ kind: 'unanswered' });
});
