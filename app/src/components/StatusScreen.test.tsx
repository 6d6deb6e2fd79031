import { screen } from '@testing-library/react-native';
import {
  enterPin,
  openAs,
  restartApp,
  see,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import { hang, intercept, rewrite, setOnline } from '../testing/network';
import { phone } from '../testing/phone';

const sandbox = withSandbox();

async function openOrder(fields) {
  const customer = await sandbox.signUp({ balance: 100_000 });
  const order = await customer.buy(fields);
  await openAs(customer);
  await tap(new RegExp(order.destination));
  return { customer, order };
}

test('a failure gives its reason and the refund, and can be tried again', async () => {
  await sandbox.setSupplier('hold');
  const { customer, order } = await openOrder();
  await sandbox.sendResult(order.id, 'failed');
  await see(/Rp25,000 is back in your balance/);

  await sandbox.setSupplier('auto');
  await tap('Try again');
  await enterPin();
  await see('Success');
  expect(await customer.balance()).toBe(75_000);
});

test.each([
  ['081234599901', /The destination is wrong or not active/],
  ['081234599902', /The product ran out of stock/],
])(
  'the failure of %s is explained in our own words',
  async (destination, reason) => {
    await openOrder({ destination });
    expect(await see(reason)).toBeOnTheScreen();
  }
);

test('a wrong number is corrected in place, not sent again', async () => {
  const { customer } = await openOrder({ destination: '081234599901' });
  await tap('Change order');
  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue(
    '081234599901'
  );

  await type('Phone number', '081234599910');
  await tap(/Telkomsel Internet 1 GB/);
  await enterPin();
  await see('Success');
  expect(await customer.balance()).toBe(95_000);
});

test('after 30 minutes an order stays pending, flagged, and names whom to contact', async () => {
  const { customer, order } = await openOrder({ destination: '081234599903' });
  await sandbox.advance(31 * 60);

  await see('This is taking longer than usual');
  await see(new RegExp(`reference ${order.reference}`));
  const { supportContact } = await customer.call('GET', '/catalogue');
  await see(`Contact: ${supportContact}`);
  expect(screen.getByRole('heading', { name: 'Pending' })).toBeOnTheScreen();
});

test('an SN that comes after the success appears by itself, and copies without its grouping', async () => {
  await sandbox.setSupplier('hold');
  const { order } = await openOrder();
  await sandbox.sendResult(order.id, 'success', { sn: '' });
  await see(/The SN has not arrived yet/);

  await sandbox.sendResult(order.id, 'success', { sn: '0425000000021112' });
  await tap('Copy SN');
  expect(phone.clipboard).toBe('0425000000021112');
});

test('a sale in a hidden category keeps its notice, and is not offered again', async () => {
  await sandbox.setSupplier('auto');
  intercept(
    'GET /catalogue',
    rewrite(({ categories, ...rest }) => ({
      ...rest,
      categories: [],
      hiddenCategories: categories,
    }))
  );
  await openOrder({ productCode: 'BRIZZI20', destination: '6013500000000001' });
  await see(/tap the card on an NFC phone/);
  expect(screen.queryByRole('button', { name: 'Buy again' })).toBeNull();
});

test('a redeemable code is shown, but never kept on the phone', async () => {
  const { customer, order } = await openOrder({ productCode: 'TSELKODE14' });
  const { sn } = await customer.settled(order.id);
  await screen.findByLabelText(sn);
  const stored = [...phone.storage.values()].join();
  expect(stored).toContain(order.id);
  expect(stored).not.toContain(sn);

  await setOnline(false);
  await restartApp();
  await tap(new RegExp(order.destination));
  await see(/This code is not kept on the phone/);
  await setOnline(true);
  expect(await screen.findByLabelText(sn)).toBeOnTheScreen();
});

test('a pending sale says that it cannot be refreshed while the link stalls', async () => {
  await sandbox.setSupplier('hold');
  const { order } = await openOrder();
  await see(/on its way/);
  let release;
  const stall = new Promise((resolve) => (release = resolve));
  intercept(`GET /transactions?ids=${order.id}&limit=100`, (send) =>
    stall.then(send)
  );
  hang('GET /overview', `GET /transactions/${order.id}`);
  await see('Cannot refresh right now');
  expect(screen.queryByText(/on its way/)).toBeNull();

  await sandbox.sendResult(order.id, 'success');
  release();
  await see('Success');
  expect(screen.queryByText('Cannot refresh right now')).toBeNull();
});
